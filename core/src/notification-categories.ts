export const NOTIFICATION_CATEGORIES = [
  'account',
  'license',
  'jobs',
  'timecards',
  'auto_approval',
  'invoices',
  'payment_failed',
  'messages',
] as const;
export type NotificationCategory = (typeof NOTIFICATION_CATEGORIES)[number];

/** Always emailed: missing one of these costs the shop money or access. */
export const MANDATORY_EMAIL_CATEGORIES: readonly NotificationCategory[] = [
  'license',
  'auto_approval',
  'payment_failed',
];
