export const USER_ROLES = ['owner', 'staff', 'admin'] as const;
export type UserRole = (typeof USER_ROLES)[number];

export const CONTRACTOR_STATUSES = [
  'onboarding',
  'pending_review',
  'changes_requested',
  'approved',
  'suspended',
] as const;
export type ContractorStatus = (typeof CONTRACTOR_STATUSES)[number];

export const SUSPENSION_CAUSES = ['license_expired', 'admin'] as const;
export type SuspensionCause = (typeof SUSPENSION_CAUSES)[number];

export const ELIGIBILITIES = ['pending', 'eligible', 'ineligible'] as const;
export type Eligibility = (typeof ELIGIBILITIES)[number];

export const DOCUMENT_KINDS = ['id', 'certificate', 'safety_course'] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

export const JOB_STATUSES = [
  'draft',
  'open',
  'partially_filled',
  'filled',
  'in_progress',
  'completed',
  'cancelled',
] as const;
export type JobStatus = (typeof JOB_STATUSES)[number];

/** A job that is posted and not yet closed. */
export const LIVE_JOB_STATUSES: readonly JobStatus[] = [
  'open',
  'partially_filled',
  'filled',
  'in_progress',
];

export const ASSIGNMENT_STATUSES = [
  'offered',
  'accepted',
  'declined',
  'active',
  'completed',
  'cancelled',
] as const;
export type AssignmentStatus = (typeof ASSIGNMENT_STATUSES)[number];

/** An assignment that holds a seat and the trainee's time. */
export const LIVE_ASSIGNMENT_STATUSES: readonly AssignmentStatus[] = [
  'offered',
  'accepted',
  'active',
];

/** An assignment whose trainee is expected on site. */
export const WORKING_ASSIGNMENT_STATUSES: readonly AssignmentStatus[] = ['accepted', 'active'];

export const PUNCH_KINDS = ['in', 'out', 'break_start', 'break_end'] as const;
export type PunchKind = (typeof PUNCH_KINDS)[number];

export const TIMECARD_STATUSES = [
  'pending',
  'approved',
  'disputed',
  'resolved',
  'invoiced',
] as const;
export type TimecardStatus = (typeof TIMECARD_STATUSES)[number];

export const TIMECARD_RESOLUTIONS = ['upheld', 'corrected', 'waived', 'voided'] as const;
export type TimecardResolution = (typeof TIMECARD_RESOLUTIONS)[number];

export const INVOICE_STATUSES = ['open', 'paying', 'paid', 'failed'] as const;
export type InvoiceStatus = (typeof INVOICE_STATUSES)[number];

/** How a `paid` invoice was settled. */
export const INVOICE_SETTLEMENTS = ['card', 'other', 'written_off', 'no_charge'] as const;
export type InvoiceSettlement = (typeof INVOICE_SETTLEMENTS)[number];

export const TIMECARD_FLAGS = ['over_8_hours', 'outside_fence'] as const;
export type TimecardFlag = (typeof TIMECARD_FLAGS)[number];

export const ATTENDANCE_STATES = ['expected', 'not_clocked_in', 'on_clock', 'clocked_out'] as const;
export type Attendance = (typeof ATTENDANCE_STATES)[number];

export const TRAINEE_PREFERENCES = ['requested', 'blocked'] as const;
export type TraineePreferenceKind = (typeof TRAINEE_PREFERENCES)[number];

export const MEAL_VIOLATIONS = [
  'first_missing',
  'first_late',
  'second_missing',
  'second_late',
] as const;
export type MealViolation = (typeof MEAL_VIOLATIONS)[number];
