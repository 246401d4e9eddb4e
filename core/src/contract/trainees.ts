import { z } from 'zod';
import { MAX_RATE_CENTS } from '../limits.ts';
import { DOCUMENT_KINDS, ELIGIBILITIES } from '../statuses.ts';
import { createPageSchema, fileReferenceSchema, historyEntrySchema } from './common.ts';
import {
  createCentsField,
  createTextField,
  dateField,
  idField,
  pageFields,
  phoneField,
  searchField,
} from './fields.ts';
import type { Route } from './route.ts';

const traineeIdSchema = z.object({ traineeId: idField });
const documentIdSchema = z.object({ documentId: idField });

const traineeInputSchema = z.object({
  firstName: createTextField({ maxLength: 50, requiredMessage: 'Enter a first name.' }),
  lastInitial: createTextField({ maxLength: 50 })
    .overwrite((text) => text.replace(/\.$/, ''))
    .toUpperCase()
    .regex(/^\p{L}$/u, 'Enter one letter.'),
  phone: phoneField.nullable().default(null),
  hourlyPayRateCents: createCentsField(100, MAX_RATE_CENTS),
  eligibility: z.enum(ELIGIBILITIES),
  safetyCourseDoneOn: dateField.nullable().default(null),
});

export const documentInputSchema = z.object({
  kind: z.enum(DOCUMENT_KINDS),
  title: createTextField({ maxLength: 80, requiredMessage: 'Name the document.' }),
  expiresOn: dateField.nullable().default(null),
});
export type DocumentInput = z.output<typeof documentInputSchema>;

export const traineeDocumentSchema = z.object({
  id: z.uuid(),
  kind: z.enum(DOCUMENT_KINDS),
  title: z.string(),
  expiresOn: z.iso.date().nullable(),
  verified: z.boolean(),
  isExpired: z.boolean(),
  /** Null when the caller may not open the file. */
  file: fileReferenceSchema.nullable(),
});
export type TraineeDocumentView = z.infer<typeof traineeDocumentSchema>;

const traineeCredentialsSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  eligibility: z.enum(ELIGIBILITIES),
  safetyCourseDoneOn: z.iso.date().nullable(),
  documents: z.array(traineeDocumentSchema),
});

const traineeSummarySchema = traineeCredentialsSchema.omit({ documents: true }).extend({
  hourlyPayRateCents: z.int(),
  certificatesValidThrough: z.iso.date().nullable(),
});
export type TraineeSummary = z.infer<typeof traineeSummarySchema>;

const traineeDetailSchema = traineeSummarySchema.extend({
  firstName: z.string(),
  lastInitial: z.string(),
  phone: z.string().nullable(),
  hasToken: z.boolean(),
  documents: z.array(traineeDocumentSchema),
  timeOff: z.array(z.object({ id: z.uuid(), startDate: z.iso.date(), endDate: z.iso.date() })),
  history: z.array(historyEntrySchema),
});
export type TraineeDetail = z.infer<typeof traineeDetailSchema>;

export const traineeRoutes = {
  listTrainees: {
    method: 'GET',
    path: '/trainees',
    summary: 'List trainees by name',
    access: 'admin',
    input: z.object({
      ...pageFields,
      search: searchField,
      eligibility: z.enum(ELIGIBILITIES).optional(),
    }),
    output: createPageSchema(traineeSummarySchema),
  },
  createTrainee: {
    method: 'POST',
    path: '/trainees',
    summary: 'Create a trainee',
    access: 'admin',
    input: traineeInputSchema,
    output: z.object({ id: z.uuid() }),
  },
  getTrainee: {
    method: 'GET',
    path: '/trainees/:traineeId',
    summary: 'Read a trainee',
    access: 'admin',
    input: traineeIdSchema,
    output: traineeDetailSchema,
  },
  updateTrainee: {
    method: 'PUT',
    path: '/trainees/:traineeId',
    summary: 'Edit or vet a trainee',
    access: 'admin',
    input: traineeInputSchema.extend(traineeIdSchema.shape),
    output: 'none',
  },
  addTimeOff: {
    method: 'POST',
    path: '/trainees/:traineeId/time-off',
    summary: 'Add time off',
    access: 'admin',
    input: traineeIdSchema
      .extend({ startDate: dateField, endDate: dateField })
      .refine(({ startDate, endDate }) => endDate >= startDate, {
        path: ['endDate'],
        error: 'The last day must be on or after the first day.',
      }),
    output: 'none',
  },
  removeTimeOff: {
    method: 'DELETE',
    path: '/time-off/:timeOffId',
    summary: 'Remove time off',
    access: 'admin',
    input: z.object({ timeOffId: idField }),
    output: 'none',
  },
  uploadTraineeDocument: {
    method: 'POST',
    path: '/trainees/:traineeId/documents',
    summary: 'Upload a document for a trainee',
    access: 'admin',
    isUpload: true,
    input: documentInputSchema.extend(traineeIdSchema.shape),
    output: z.object({ id: z.uuid() }),
  },
  verifyTraineeDocument: {
    method: 'POST',
    path: '/trainee-documents/:documentId/verification',
    summary: 'Mark a document as verified',
    access: 'admin',
    input: documentIdSchema,
    output: 'none',
  },
  deleteTraineeDocument: {
    method: 'DELETE',
    path: '/trainee-documents/:documentId',
    summary: 'Delete a document and its file',
    access: 'admin',
    input: documentIdSchema,
    output: 'none',
  },
  issueTraineeToken: {
    method: 'POST',
    path: '/trainees/:traineeId/token',
    summary: 'Issue a companion API token, replacing any earlier one',
    access: 'admin',
    input: traineeIdSchema,
    output: z.object({ token: z.string() }),
  },
  revokeTraineeToken: {
    method: 'DELETE',
    path: '/trainees/:traineeId/token',
    summary: 'Revoke the companion API token',
    access: 'admin',
    input: traineeIdSchema,
    output: 'none',
  },
  getTraineeCredentials: {
    method: 'GET',
    path: '/trainees/:traineeId/credentials',
    summary: "Read the documents of a trainee on one of the shop's jobs",
    access: 'activeMemberOrAdmin',
    input: traineeIdSchema,
    output: traineeCredentialsSchema,
  },
  downloadTraineeDocument: {
    method: 'GET',
    path: '/trainee-documents/:documentId/file',
    summary: 'Download a trainee document. Shops cannot open IDs',
    access: 'activeMemberOrAdmin',
    input: documentIdSchema,
    output: 'file',
  },
} as const satisfies Record<string, Route>;
