import type { NotificationCategory } from '@wirehand/core';
import type { IconName } from '../../components/ui/Icon';

export const CATEGORY_DETAILS: Record<NotificationCategory, { label: string; icon: IconName }> = {
  account: { label: 'Account reviews', icon: 'business' },
  license: { label: 'License expiry', icon: 'ribbon' },
  jobs: { label: 'Jobs and trainees', icon: 'briefcase' },
  timecards: { label: 'Timecards and disputes', icon: 'time' },
  auto_approval: { label: 'Automatic approvals', icon: 'alarm' },
  invoices: { label: 'Invoices and receipts', icon: 'receipt' },
  payment_failed: { label: 'Failed payments', icon: 'card' },
  messages: { label: 'Messages', icon: 'chatbubble' },
};
