import type {
  AssignmentStatus,
  ContractorStatus,
  InvoiceStatus,
  JobStatus,
  TimecardStatus,
} from './statuses.ts';

/** Maps each status to the statuses that may follow it. */
export type TransitionTable<Status extends string> = Record<Status, readonly Status[]>;

export function canTransition<Status extends string>(
  table: TransitionTable<Status>,
  from: Status,
  to: Status,
): boolean {
  return table[from].includes(to);
}

export const CONTRACTOR_TRANSITIONS: TransitionTable<ContractorStatus> = {
  onboarding: ['pending_review'],
  pending_review: ['approved', 'changes_requested', 'suspended'],
  changes_requested: ['pending_review', 'suspended'],
  approved: ['pending_review', 'changes_requested', 'suspended'],
  suspended: ['approved', 'pending_review', 'changes_requested'],
};

export const JOB_TRANSITIONS: TransitionTable<JobStatus> = {
  draft: ['open'],
  open: ['partially_filled', 'filled', 'in_progress', 'cancelled'],
  partially_filled: ['open', 'filled', 'in_progress', 'cancelled'],
  filled: ['open', 'partially_filled', 'in_progress', 'cancelled'],
  in_progress: ['completed', 'cancelled'],
  completed: [],
  // A job that closed as unfilled reopens when late punches show that work was done.
  cancelled: ['in_progress'],
};

export const ASSIGNMENT_TRANSITIONS: TransitionTable<AssignmentStatus> = {
  offered: ['accepted', 'declined', 'cancelled'],
  accepted: ['active', 'declined', 'cancelled'],
  active: ['completed', 'cancelled'],
  declined: [],
  completed: [],
  // Likewise for an assignment that lapsed with the job before its punches arrived.
  cancelled: ['completed'],
};

export const TIMECARD_TRANSITIONS: TransitionTable<TimecardStatus> = {
  pending: ['approved', 'disputed'],
  approved: ['disputed', 'invoiced'],
  disputed: ['resolved'],
  resolved: ['disputed', 'invoiced'],
  invoiced: [],
};

export const INVOICE_TRANSITIONS: TransitionTable<InvoiceStatus> = {
  open: ['paying', 'paid'],
  paying: ['open', 'paid', 'failed'],
  failed: ['paying', 'paid'],
  paid: [],
};
