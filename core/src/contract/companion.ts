import { z } from 'zod';
import { ASSIGNMENT_STATUSES, PUNCH_KINDS } from '../statuses.ts';
import { createPageSchema, emptySchema } from './common.ts';
import { idField, latitudeField, longitudeField, pageFields } from './fields.ts';
import { jobFieldsSchema } from './jobs.ts';
import { offerAnswerSchema } from './matching.ts';
import type { Route } from './route.ts';
import { documentInputSchema, traineeDocumentSchema } from './trainees.ts';

const MAX_PUNCHES_PER_CALL = 500;

export const punchInputSchema = z
  .object({
    assignmentId: idField,
    kind: z.enum(PUNCH_KINDS),
    at: z.iso.datetime({ offset: true, error: 'Expected an ISO 8601 instant with an offset' }),
    lat: latitudeField.nullable().default(null),
    lng: longitudeField.nullable().default(null),
  })
  .refine(({ lat, lng }) => (lat === null) === (lng === null), {
    path: ['lat'],
    error: 'Expected both lat and lng, or neither',
  });
export type PunchInput = z.output<typeof punchInputSchema>;

const punchResultSchema = z.object({
  result: z.enum(['recorded', 'duplicate', 'rejected']),
  reason: z.string().optional(),
});
export type PunchResult = z.infer<typeof punchResultSchema>;

/** What a trainee may see of a job: everything but the shop's rate and PO number. */
export const companionJobSchema = jobFieldsSchema.omit({
  rateCents: true,
  poNumber: true,
  traineesNeeded: true,
});

export const companionRoutes = {
  listOwnAssignments: {
    method: 'GET',
    path: '/companion/assignments',
    summary: "List the trainee's offers and assignments, newest first",
    access: 'trainee',
    input: z.object({ ...pageFields, status: z.enum(ASSIGNMENT_STATUSES).optional() }),
    output: createPageSchema(
      z.object({
        id: z.uuid(),
        status: z.enum(ASSIGNMENT_STATUSES),
        contractorName: z.string().nullable(),
        job: companionJobSchema,
      }),
    ),
  },
  answerOwnOffer: {
    method: 'POST',
    path: '/companion/assignments/:assignmentId/answer',
    summary: 'Accept or decline an offer',
    access: 'trainee',
    input: offerAnswerSchema,
    output: 'none',
  },
  sendPunches: {
    method: 'POST',
    path: '/companion/punches',
    summary: 'Send clock events. Each gets its own result, in request order',
    access: 'trainee',
    input: z.object({
      // `unknown` lets a malformed punch through, to be rejected alone instead of failing the batch.
      punches: z
        .array(z.union([punchInputSchema, z.unknown()]))
        .max(MAX_PUNCHES_PER_CALL, `Send at most ${MAX_PUNCHES_PER_CALL} punches per call.`),
    }),
    output: z.object({ results: z.array(punchResultSchema) }),
  },
  listOwnDocuments: {
    method: 'GET',
    path: '/companion/documents',
    summary: "List the trainee's documents",
    access: 'trainee',
    input: emptySchema,
    output: z.array(traineeDocumentSchema),
  },
  uploadOwnDocument: {
    method: 'POST',
    path: '/companion/documents',
    summary: 'Upload a document for an admin to verify',
    access: 'trainee',
    isUpload: true,
    input: documentInputSchema,
    output: z.object({ id: z.uuid() }),
  },
} as const satisfies Record<string, Route>;
