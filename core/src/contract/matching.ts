import { z } from 'zod';
import { createPageSchema } from './common.ts';
import { idField, pageFields, searchField } from './fields.ts';
import { jobSummarySchema } from './jobs.ts';
import type { Route } from './route.ts';

export const offerAnswerSchema = z.object({
  assignmentId: idField,
  answer: z.enum(['accepted', 'declined']),
});

const candidateSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  hourlyPayRateCents: z.int(),
  isRequested: z.boolean(),
  pastJobCount: z.int(),
  /** Scheduled minutes on other jobs in the first remaining week of this job. */
  bookedMinutes: z.int(),
  /** Why the trainee cannot be offered this job. Null when available. */
  blocker: z.string().nullable(),
  warning: z.string().nullable(),
});
export type Candidate = z.infer<typeof candidateSchema>;

export const matchingRoutes = {
  listMatchingJobs: {
    method: 'GET',
    path: '/matching/jobs',
    summary: 'List live jobs with an empty seat, soonest first',
    access: 'admin',
    input: z.object(pageFields),
    output: createPageSchema(jobSummarySchema.extend({ offerCount: z.int() })),
  },
  listCandidates: {
    method: 'GET',
    path: '/jobs/:jobId/candidates',
    summary: 'List eligible trainees with their availability for a job',
    access: 'admin',
    input: z.object({ ...pageFields, jobId: idField, search: searchField }),
    output: createPageSchema(candidateSchema),
  },
  offerJob: {
    method: 'POST',
    path: '/jobs/:jobId/offers',
    summary: 'Offer a seat to a trainee',
    access: 'admin',
    input: z.object({ jobId: idField, traineeId: idField }),
    output: z.object({ assignmentId: z.uuid() }),
  },
  withdrawOffer: {
    method: 'POST',
    path: '/assignments/:assignmentId/withdrawal',
    summary: 'Withdraw an unanswered offer',
    access: 'admin',
    input: z.object({ assignmentId: idField }),
    output: 'none',
  },
  recordOfferAnswer: {
    method: 'POST',
    path: '/assignments/:assignmentId/answer',
    summary: "Record a trainee's answer to an offer",
    access: 'admin',
    input: offerAnswerSchema,
    output: 'none',
  },
} as const satisfies Record<string, Route>;
