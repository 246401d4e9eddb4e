import { z } from 'zod';
import { emptySchema, timestampSchema } from './common.ts';
import { idField } from './fields.ts';
import type { Route } from './route.ts';

const requesterSchema = z.object({ userId: idField });

const deletionRequestSchema = z.object({
  requesterName: z.string(),
  contractorName: z.string().nullable(),
  coversShop: z.boolean(),
  requestedAt: timestampSchema,
  /** What must be settled first, each with the screen where that is done. */
  blockers: z.array(z.object({ label: z.string(), link: z.string() })),
  uninvoicedCardCount: z.int(),
});
export type DeletionRequest = z.infer<typeof deletionRequestSchema>;

export const deletionRoutes = {
  requestDeletion: {
    method: 'POST',
    path: '/user/deletion-request',
    summary: 'Request data deletion',
    access: 'member',
    input: emptySchema,
    output: 'none',
  },
  withdrawDeletion: {
    method: 'DELETE',
    path: '/user/deletion-request',
    summary: 'Withdraw the deletion request',
    access: 'member',
    input: emptySchema,
    output: 'none',
  },
  getDeletionRequest: {
    method: 'GET',
    path: '/deletion-requests/:userId',
    summary: 'Read a deletion request and what blocks it',
    access: 'admin',
    input: requesterSchema,
    output: deletionRequestSchema,
  },
  issueFinalInvoice: {
    method: 'POST',
    path: '/deletion-requests/:userId/final-invoice',
    summary: "Invoice the shop's remaining decided timecards",
    access: 'admin',
    input: requesterSchema,
    output: 'none',
  },
  completeDeletion: {
    method: 'POST',
    path: '/deletion-requests/:userId/completion',
    summary: 'Erase the data',
    access: 'admin',
    input: requesterSchema,
    output: 'none',
  },
} as const satisfies Record<string, Route>;
