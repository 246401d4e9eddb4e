import { z } from 'zod';
import {
  ATTENDANCE_STATES,
  PUNCH_KINDS,
  TIMECARD_FLAGS,
  TIMECARD_RESOLUTIONS,
  TIMECARD_STATUSES,
} from '../statuses.ts';
import { createPageSchema, historyEntrySchema, timestampSchema } from './common.ts';
import {
  createTextField,
  dateField,
  idField,
  pageFields,
  reasonField,
  timeField,
  weekStartField,
} from './fields.ts';
import type { Route } from './route.ts';

export const TIMECARD_FILTERS = ['pending', 'approved', 'disputed'] as const;
export type TimecardFilter = (typeof TIMECARD_FILTERS)[number];

export const AUTO_APPROVAL_HOURS = 72;
export const MAX_BULK_APPROVALS = 200;
/** Counting stops here, so that a long history costs no more than a short one. */
export const MAX_TIMECARD_COUNT = 1000;

const timecardIdSchema = z.object({ timecardId: idField });
const timecardVersionSchema = timecardIdSchema.extend({ version: z.int() });
const timecardScopeSchema = z.object({
  jobId: idField.optional(),
  weekStart: weekStartField.optional(),
});

/** Site times on a work date. A time earlier than `clockIn` falls on the following day. */
const shiftSchema = z.object({
  clockIn: timeField.nullable().default(null),
  clockOut: timeField.nullable().default(null),
  breaks: z
    .array(z.object({ start: timeField, end: timeField }))
    .max(6, 'Enter at most 6 breaks.')
    .default([]),
});
export type Shift = z.output<typeof shiftSchema>;

const hoursSchema = z.object({
  clockInAt: timestampSchema.nullable(),
  clockOutAt: timestampSchema.nullable(),
  minutesWorked: z.int(),
  amountCents: z.int(),
});
export type TimecardHours = z.infer<typeof hoursSchema>;

const timecardSummarySchema = hoursSchema.extend({
  id: z.uuid(),
  version: z.int(),
  status: z.enum(TIMECARD_STATUSES),
  workDate: z.iso.date(),
  jobTitle: z.string(),
  traineeName: z.string(),
  flags: z.array(z.enum(TIMECARD_FLAGS)),
  isOnClock: z.boolean(),
  minutesUntilAutoApproval: z.int().nullable(),
});
export type TimecardSummary = z.infer<typeof timecardSummarySchema>;

const punchSchema = z.object({
  id: z.uuid(),
  kind: z.enum(PUNCH_KINDS),
  at: timestampSchema,
  isManual: z.boolean(),
  isSuperseded: z.boolean(),
  location: z
    .object({ lat: z.number(), lng: z.number(), distanceM: z.int(), insideFence: z.boolean() })
    .nullable(),
});
export type PunchView = z.infer<typeof punchSchema>;

export const jobSiteSchema = z.object({
  id: z.uuid(),
  title: z.string(),
  lat: z.number(),
  lng: z.number(),
  geofenceM: z.int(),
  dailyStart: z.string(),
  dailyEnd: z.string(),
});
export type JobSite = z.infer<typeof jobSiteSchema>;

const timecardDetailSchema = timecardSummarySchema.extend({
  job: jobSiteSchema,
  exactMinutes: z.int(),
  breakMinutes: z.int(),
  rateCents: z.int(),
  canDispute: z.boolean(),
  disputeReason: z.string().nullable(),
  resolution: z
    .object({ kind: z.enum(TIMECARD_RESOLUTIONS), note: z.string(), hoursBefore: hoursSchema })
    .nullable(),
  punches: z.array(punchSchema),
  history: z.array(historyEntrySchema),
});
export type TimecardDetail = z.infer<typeof timecardDetailSchema>;

const assignmentActivitySchema = z.object({
  id: z.uuid(),
  traineeName: z.string(),
  job: jobSiteSchema,
  attendance: z.enum(ATTENDANCE_STATES).nullable(),
  punches: z.array(punchSchema),
});
export type AssignmentActivity = z.infer<typeof assignmentActivitySchema>;

export const timecardRoutes = {
  listTimecards: {
    method: 'GET',
    path: '/timecards',
    summary: 'List timecards, latest work date first',
    access: 'activeMemberOrAdmin',
    input: timecardScopeSchema.extend({
      ...pageFields,
      filter: z.enum(TIMECARD_FILTERS).default('pending'),
    }),
    output: createPageSchema(timecardSummarySchema),
  },
  getTimecardTotals: {
    method: 'GET',
    path: '/timecard-totals',
    summary: 'Count timecards per filter and list the pending ones without flags',
    access: 'activeMemberOrAdmin',
    input: timecardScopeSchema,
    output: z.object({
      counts: z.record(z.enum(TIMECARD_FILTERS), z.int()),
      unflagged: z.array(timecardVersionSchema),
      unflaggedAmountCents: z.int(),
    }),
  },
  getTimecard: {
    method: 'GET',
    path: '/timecards/:timecardId',
    summary: 'Read a timecard with its punches and history',
    access: 'activeMemberOrAdmin',
    input: timecardIdSchema,
    output: timecardDetailSchema,
  },
  approveTimecard: {
    method: 'POST',
    path: '/timecards/:timecardId/approval',
    summary: 'Approve the version of a timecard that the user saw',
    access: 'activeMemberOrAdmin',
    input: timecardVersionSchema,
    output: 'none',
  },
  approveTimecards: {
    method: 'POST',
    path: '/timecard-approvals',
    summary: 'Approve several timecards, skipping those that changed',
    access: 'activeMember',
    input: z.object({ timecards: z.array(timecardVersionSchema).min(1).max(MAX_BULK_APPROVALS) }),
    output: z.object({ approvedCount: z.int() }),
  },
  disputeTimecard: {
    method: 'POST',
    path: '/timecards/:timecardId/dispute',
    summary: 'Dispute a timecard. An admin can also reopen a decided one',
    access: 'activeMemberOrAdmin',
    input: timecardIdSchema.extend({
      reason: createTextField({
        maxLength: 1000,
        minLength: 10,
        requiredMessage: 'Give a reason of at least 10 characters.',
      }),
    }),
    output: 'none',
  },
  resolveTimecard: {
    method: 'POST',
    path: '/timecards/:timecardId/resolution',
    summary: 'Resolve a dispute. The times apply only to `corrected`',
    access: 'admin',
    input: shiftSchema.extend({
      ...timecardVersionSchema.shape,
      resolution: z.enum(TIMECARD_RESOLUTIONS),
      note: reasonField,
    }),
    output: 'none',
  },
  enterPunches: {
    method: 'POST',
    path: '/assignments/:assignmentId/punches',
    summary: 'Enter punches by hand',
    access: 'admin',
    input: shiftSchema.extend({ assignmentId: idField, workDate: dateField, reason: reasonField }),
    output: 'none',
  },
  listActivity: {
    method: 'GET',
    path: '/activity',
    summary: "List a date's assignments with their punches",
    access: 'activeMemberOrAdmin',
    input: z.object({ ...pageFields, date: dateField }),
    output: createPageSchema(assignmentActivitySchema),
  },
} as const satisfies Record<string, Route>;
