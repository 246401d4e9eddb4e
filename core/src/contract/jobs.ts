import { z } from 'zod';
import { addressMatchSchema } from '../geocoder.ts';
import {
  ASSIGNMENT_STATUSES,
  ATTENDANCE_STATES,
  ELIGIBILITIES,
  JOB_STATUSES,
  TRAINEE_PREFERENCES,
} from '../statuses.ts';
import { createPageSchema, historyEntrySchema } from './common.ts';
import {
  centsField,
  createTextField,
  dateField,
  idField,
  latitudeField,
  longitudeField,
  pageFields,
  reasonField,
  searchField,
  timeField,
} from './fields.ts';
import type { Route } from './route.ts';

export const JOB_FILTERS = ['live', 'draft', 'closed'] as const;
export type JobFilter = (typeof JOB_FILTERS)[number];

export const MAX_TRAINEES_PER_JOB = 10;
export const GEOFENCE_METERS = { min: 50, default: 150, max: 1000 };

const SEAT_COUNT_MESSAGE = `Ask for 1 to ${MAX_TRAINEES_PER_JOB} trainees.`;
const GEOFENCE_MESSAGE = `The fence must be ${GEOFENCE_METERS.min} to ${GEOFENCE_METERS.max} meters.`;

const jobIdSchema = z.object({ jobId: idField });
const assignmentReasonSchema = z.object({ assignmentId: idField, reason: reasonField });

/** The per-field rules. `findJobErrors` holds those that span fields or depend on settings. */
export const jobFieldsSchema = z.object({
  title: createTextField({ maxLength: 120 }).default(''),
  address: createTextField({ maxLength: 200 }).default(''),
  lat: latitudeField.nullable().default(null),
  lng: longitudeField.nullable().default(null),
  geofenceM: z
    .int(GEOFENCE_MESSAGE)
    .min(GEOFENCE_METERS.min)
    .max(GEOFENCE_METERS.max)
    .default(GEOFENCE_METERS.default),
  startDate: dateField.nullable().default(null),
  endDate: dateField.nullable().default(null),
  dailyStart: timeField.nullable().default(null),
  dailyEnd: timeField.nullable().default(null),
  /** ISO weekdays. Null selects `getDefaultWorkDays`. */
  workDays: z.array(z.int().min(1).max(7)).max(7).nullable().default(null),
  traineesNeeded: z.int(SEAT_COUNT_MESSAGE).min(1).max(MAX_TRAINEES_PER_JOB).default(1),
  rateCents: centsField.nullable().default(null),
  details: createTextField({ maxLength: 10_000 }).default(''),
  ppe: createTextField({ maxLength: 500 }).default(''),
  notes: createTextField({ maxLength: 2000 }).default(''),
  siteContact: createTextField({ maxLength: 120 }).default(''),
  poNumber: createTextField({ maxLength: 40 }).default(''),
});
export type JobFields = z.output<typeof jobFieldsSchema>;

export const jobSummarySchema = jobFieldsSchema
  .pick({
    title: true,
    address: true,
    startDate: true,
    endDate: true,
    dailyStart: true,
    dailyEnd: true,
    traineesNeeded: true,
    rateCents: true,
  })
  .extend({
    id: z.uuid(),
    status: z.enum(JOB_STATUSES),
    isUnfilled: z.boolean(),
    filledSeatCount: z.int(),
    contractorName: z.string(),
  });
export type JobSummary = z.infer<typeof jobSummarySchema>;

const assignmentSchema = z.object({
  id: z.uuid(),
  status: z.enum(ASSIGNMENT_STATUSES),
  wasAccepted: z.boolean(),
  endReason: z.string().nullable(),
  traineeId: z.uuid(),
  traineeName: z.string(),
  eligibility: z.enum(ELIGIBILITIES),
  preference: z.enum(TRAINEE_PREFERENCES).nullable(),
  /** Null when the trainee is not expected on site today. */
  attendance: z.enum(ATTENDANCE_STATES).nullable(),
});
export type AssignmentView = z.infer<typeof assignmentSchema>;

const jobDetailSchema = jobFieldsSchema.extend({
  ...jobSummarySchema.shape,
  contractorId: z.uuid(),
  /** Whether cancelling now would be flagged to admins. */
  isCancellationLate: z.boolean(),
  assignments: z.array(assignmentSchema),
  history: z.array(historyEntrySchema),
});
export type JobDetail = z.infer<typeof jobDetailSchema>;

export const jobRoutes = {
  listJobs: {
    method: 'GET',
    path: '/jobs',
    summary: 'List jobs, newest first',
    access: 'activeMemberOrAdmin',
    input: z.object({
      ...pageFields,
      filter: z.enum(JOB_FILTERS).default('live'),
      search: searchField,
    }),
    output: createPageSchema(jobSummarySchema),
  },
  getJob: {
    method: 'GET',
    path: '/jobs/:jobId',
    summary: 'Read a job with its assignments',
    access: 'activeMemberOrAdmin',
    input: jobIdSchema,
    output: jobDetailSchema,
  },
  saveJob: {
    method: 'PUT',
    path: '/jobs/:jobId',
    summary: 'Create or edit a job under a client-generated id',
    access: 'activeMember',
    input: jobFieldsSchema.extend({ jobId: idField, status: z.enum(['draft', 'open']) }),
    output: 'none',
  },
  deleteDraftJob: {
    method: 'DELETE',
    path: '/jobs/:jobId',
    summary: 'Delete a draft',
    access: 'activeMember',
    input: jobIdSchema,
    output: 'none',
  },
  cancelJob: {
    method: 'POST',
    path: '/jobs/:jobId/cancellation',
    summary: 'Cancel a job and end its assignments',
    access: 'activeMemberOrAdmin',
    input: jobIdSchema,
    output: 'none',
  },
  reportNoShow: {
    method: 'POST',
    path: '/assignments/:assignmentId/no-show',
    summary: 'Report that a trainee did not arrive',
    access: 'activeMember',
    input: assignmentReasonSchema,
    output: 'none',
  },
  endAssignment: {
    method: 'POST',
    path: '/assignments/:assignmentId/end',
    summary: 'End one assignment and free its seat',
    access: 'activeMemberOrAdmin',
    input: assignmentReasonSchema,
    output: 'none',
  },
  setTraineePreference: {
    method: 'PUT',
    path: '/trainees/:traineeId/preference',
    summary: 'Ask for a trainee again, or never again',
    access: 'activeMember',
    input: z.object({ traineeId: idField, preference: z.enum(TRAINEE_PREFERENCES).nullable() }),
    output: 'none',
  },
  searchAddresses: {
    method: 'GET',
    path: '/addresses',
    summary: 'Suggest addresses for partially typed text',
    access: 'activeMember',
    input: z.object({
      text: createTextField({ maxLength: 200, requiredMessage: 'Enter an address.' }),
    }),
    output: z.array(addressMatchSchema),
  },
} as const satisfies Record<string, Route>;
