import { countDaysBetween } from '../calendar.ts';
import { formatCount } from '../format.ts';

export const DELETION_DEADLINE_DAYS = 30;

export function describeDeletionDeadline(requestedOn: string, today: string): string {
  const remainingDays = DELETION_DEADLINE_DAYS - countDaysBetween(requestedOn, today);
  if (remainingDays === 0) return 'Due today.';
  return remainingDays > 0
    ? `${formatCount(remainingDays, 'day')} left.`
    : `${formatCount(-remainingDays, 'day')} overdue.`;
}

export const DELETION_SCOPE = {
  erased:
    'Sign-ins, names and contact details, license files, messages, photos, notifications and the saved card.',
  kept: 'Invoices, with the business name and address on them; the signed agreement, with the name, email and IP address of its signer; and time and pay records, with job titles, sites and dispute notes. These are tax and employment records.',
};
