/** Addresses of the screens that notifications, emails and Attention rows link to. */
export const appPaths = {
  home: '/',
  jobs: '/jobs',
  job: (jobId: string): string => `/jobs/${jobId}`,
  activityMap: '/map',
  timecards: '/timecards',
  timecard: (timecardId: string): string => `/timecards/${timecardId}`,
  invoices: '/invoices',
  invoice: (invoiceId: string): string => `/invoices/${invoiceId}`,
  messages: '/messages',
  thread: (threadId: string): string => `/messages/${threadId}`,
  notifications: '/notifications',
  settings: '/settings',
  license: '/settings/license',
  paymentMethod: '/settings/payment-method',
  notificationPreferences: '/settings/notifications',
  dataDeletion: '/settings/data-deletion',
  queue: '/queue',
  contractor: (contractorId: string): string => `/queue/${contractorId}`,
  matching: '/matching',
  jobMatching: (jobId: string): string => `/matching/${jobId}`,
  trainees: '/trainees',
  trainee: (traineeId: string): string => `/trainees/${traineeId}`,
  payroll: '/payroll',
  payrollWeek: (weekStart: string): string => `/payroll?weekStart=${weekStart}`,
  deletionRequest: (userId: string): string => `/deletion-requests/${userId}`,
};

/** Pages that the server renders for anyone, outside the app. */
export const publicPaths = { help: '/help', privacy: '/privacy', deletion: '/delete-account' };
