import { type BadgeCounts, getLockReason, type Session } from '@wirehand/core';
import type { IconName } from '../components/ui/Icon';
import type { TabName } from './param-lists';

interface Tab {
  name: TabName;
  icon: IconName;
  badge?: keyof BadgeCounts;
}

const HOME_TAB: Tab = { name: 'Home', icon: 'home' };
const MESSAGES_TAB: Tab = { name: 'Messages', icon: 'chatbubbles', badge: 'messages' };

const CONTRACTOR_TABS: Tab[] = [
  HOME_TAB,
  { name: 'Jobs', icon: 'briefcase' },
  { name: 'Timecards', icon: 'time', badge: 'timecards' },
  { name: 'Invoices', icon: 'receipt', badge: 'invoices' },
  MESSAGES_TAB,
];

const ADMIN_TABS: Tab[] = [
  HOME_TAB,
  { name: 'Queue', icon: 'business', badge: 'queue' },
  { name: 'Matching', icon: 'people', badge: 'matching' },
  { name: 'Payroll', icon: 'cash' },
  MESSAGES_TAB,
];

/** A shop behind the access gate has no tab bar: its status screen links to what it may use. */
export function listVisibleTabs({ contractor }: Session): Tab[] {
  if (!contractor) return ADMIN_TABS;
  return getLockReason(contractor) ? [] : CONTRACTOR_TABS;
}
