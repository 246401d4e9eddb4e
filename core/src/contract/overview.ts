import { z } from 'zod';
import { ATTENDANCE_STATES } from '../statuses.ts';
import { emptySchema, timestampSchema } from './common.ts';
import { invoiceSummarySchema } from './invoices.ts';
import { jobSummarySchema } from './jobs.ts';
import type { Route } from './route.ts';

const homeSchema = z.object({
  hasJobs: z.boolean(),
  liveJobCount: z.int(),
  emptySeatCount: z.int(),
  pendingTimecardCount: z.int(),
  unpaidCents: z.int(),
  liveJobs: z.array(jobSummarySchema),
  todaysAssignments: z.array(
    z.object({
      id: z.uuid(),
      jobId: z.uuid(),
      jobTitle: z.string(),
      traineeName: z.string(),
      dailyStart: z.string(),
      attendance: z.enum(ATTENDANCE_STATES),
      onClockSince: timestampSchema.nullable(),
    }),
  ),
  unpaidInvoices: z.array(invoiceSummarySchema),
});
export type Home = z.infer<typeof homeSchema>;

const badgeCountsSchema = z.partialRecord(
  z.enum(['notifications', 'messages', 'timecards', 'invoices', 'queue', 'matching', 'trainees']),
  z.int(),
);
export type BadgeCounts = z.infer<typeof badgeCountsSchema>;

const attentionItemSchema = z.object({
  topic: z.enum(['alert', 'account', 'job', 'trainee', 'timecard', 'money', 'deletion']),
  title: z.string(),
  detail: z.string(),
  link: z.string(),
  /** Present when the row is cleared with `markAlertSeen` instead of by settling its subject. */
  alertId: z.uuid().optional(),
});
export type AttentionItem = z.infer<typeof attentionItemSchema>;

export const overviewRoutes = {
  getHome: {
    method: 'GET',
    path: '/home',
    summary: "Read everything on a shop's Home screen",
    access: 'activeMember',
    input: emptySchema,
    output: homeSchema,
  },
  getBadgeCounts: {
    method: 'GET',
    path: '/badges',
    summary: 'Read the counts shown on tabs and tiles',
    access: 'user',
    input: emptySchema,
    output: badgeCountsSchema,
  },
  listAttention: {
    method: 'GET',
    path: '/attention',
    summary: 'List what is waiting for an admin',
    access: 'admin',
    input: emptySchema,
    output: z.array(attentionItemSchema),
  },
} as const satisfies Record<string, Route>;
