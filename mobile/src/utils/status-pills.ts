import type {
  AssignmentStatus,
  Attendance,
  ContractorStatus,
  Eligibility,
  InvoiceStatus,
  InvoiceSummary,
  JobStatus,
  JobSummary,
  TimecardFlag,
  TimecardStatus,
} from '@wirehand/core';
import type { PillContent } from '../components/ui/Pill';

export const CONTRACTOR_PILLS: Record<ContractorStatus, PillContent> = {
  onboarding: { label: 'Setting up', tone: 'neutral' },
  pending_review: { label: 'Pending review', tone: 'waiting' },
  changes_requested: { label: 'Changes requested', tone: 'info' },
  approved: { label: 'Approved', tone: 'good' },
  suspended: { label: 'Suspended', tone: 'bad' },
};

export const ELIGIBILITY_PILLS: Record<Eligibility, PillContent> = {
  pending: { label: 'Vetting', tone: 'waiting' },
  eligible: { label: 'Eligible', tone: 'good', icon: 'shield-checkmark' },
  ineligible: { label: 'Ineligible', tone: 'bad' },
};

const JOB_PILLS: Record<JobStatus, PillContent> = {
  draft: { label: 'Draft', tone: 'neutral' },
  open: { label: 'Awaiting trainee', tone: 'waiting' },
  partially_filled: { label: 'Partly filled', tone: 'waiting' },
  filled: { label: 'Filled', tone: 'good' },
  in_progress: { label: 'In progress', tone: 'info' },
  completed: { label: 'Completed', tone: 'good' },
  cancelled: { label: 'Canceled', tone: 'neutral' },
};

export function getJobPill({ status, isUnfilled }: JobSummary): PillContent {
  return isUnfilled ? { label: 'Unfilled', tone: 'neutral' } : JOB_PILLS[status];
}

export const ASSIGNMENT_PILLS: Record<AssignmentStatus, PillContent> = {
  offered: { label: 'Offered', tone: 'waiting' },
  accepted: { label: 'Accepted', tone: 'good' },
  declined: { label: 'Declined', tone: 'neutral' },
  active: { label: 'Active', tone: 'info' },
  completed: { label: 'Completed', tone: 'good' },
  cancelled: { label: 'Ended', tone: 'neutral' },
};

export const ATTENDANCE_PILLS: Record<Attendance, PillContent> = {
  expected: { label: 'Expected today', tone: 'neutral' },
  not_clocked_in: { label: 'Not clocked in', tone: 'bad' },
  on_clock: { label: 'On the clock', tone: 'good' },
  clocked_out: { label: 'Clocked out', tone: 'neutral' },
};

export const TIMECARD_PILLS: Record<TimecardStatus, PillContent> = {
  pending: { label: 'Pending', tone: 'waiting' },
  approved: { label: 'Approved', tone: 'good' },
  disputed: { label: 'Disputed', tone: 'bad' },
  resolved: { label: 'Resolved', tone: 'good' },
  invoiced: { label: 'Invoiced', tone: 'info' },
};

export const FLAG_PILLS: Record<TimecardFlag, PillContent> = {
  over_8_hours: { label: 'Over 8 h', tone: 'waiting', icon: 'flag' },
  outside_fence: { label: 'Outside the fence', tone: 'bad', icon: 'location' },
};

const INVOICE_PILLS: Record<InvoiceStatus, PillContent> = {
  open: { label: 'Unpaid', tone: 'waiting' },
  paying: { label: 'Processing', tone: 'info' },
  paid: { label: 'Paid', tone: 'good' },
  failed: { label: 'Failed', tone: 'bad' },
};

export function getInvoicePill({ status, settlement }: InvoiceSummary): PillContent {
  return settlement === 'written_off'
    ? { label: 'Written off', tone: 'neutral' }
    : INVOICE_PILLS[status];
}
