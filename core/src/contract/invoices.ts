import { z } from 'zod';
import { INVOICE_SETTLEMENTS, INVOICE_STATUSES } from '../statuses.ts';
import {
  createPageSchema,
  emptySchema,
  fileReferenceSchema,
  historyEntrySchema,
  timestampSchema,
} from './common.ts';
import { idField, pageFields, reasonField } from './fields.ts';
import { intentCredentialsSchema } from './payment-methods.ts';
import type { Route } from './route.ts';

const invoiceIdSchema = z.object({ invoiceId: idField });

export const invoiceSummarySchema = z.object({
  id: z.uuid(),
  number: z.int(),
  billToName: z.string(),
  weekStart: z.iso.date(),
  totalCents: z.int(),
  status: z.enum(INVOICE_STATUSES),
  settlement: z.enum(INVOICE_SETTLEMENTS).nullable(),
});
export type InvoiceSummary = z.infer<typeof invoiceSummarySchema>;

const invoiceJobSchema = z.object({
  jobId: z.uuid(),
  jobTitle: z.string(),
  poNumber: z.string(),
  amountCents: z.int(),
  lines: z.array(
    z.object({
      timecardId: z.uuid(),
      workDate: z.iso.date(),
      traineeName: z.string(),
      minutesWorked: z.int(),
      rateCents: z.int(),
      amountCents: z.int(),
    }),
  ),
});
export type InvoiceJob = z.infer<typeof invoiceJobSchema>;

const invoiceDetailSchema = invoiceSummarySchema.extend({
  subtotalCents: z.int(),
  feeCents: z.int(),
  issuedAt: timestampSchema,
  paidAt: timestampSchema.nullable(),
  retryAt: timestampSchema.nullable(),
  isBlockingPosts: z.boolean(),
  /** Null for staff, whose `history` is also empty. */
  failureReason: z.string().nullable(),
  jobs: z.array(invoiceJobSchema),
  pdf: fileReferenceSchema,
  csv: fileReferenceSchema,
  history: z.array(historyEntrySchema),
});
export type InvoiceDetail = z.infer<typeof invoiceDetailSchema>;

export const invoiceRoutes = {
  listInvoices: {
    method: 'GET',
    path: '/invoices',
    summary: 'List invoices, newest first',
    access: 'invoiceViewer',
    input: z.object({ ...pageFields, filter: z.enum(['all', 'unpaid']).default('all') }),
    output: createPageSchema(invoiceSummarySchema),
  },
  getSpending: {
    method: 'GET',
    path: '/spending',
    summary: 'Read the unpaid total and the totals of recent weeks',
    access: 'invoiceViewer',
    input: emptySchema,
    output: z.object({
      unpaidCents: z.int(),
      weeks: z.array(z.object({ weekStart: z.iso.date(), totalCents: z.int() })),
    }),
  },
  getInvoice: {
    method: 'GET',
    path: '/invoices/:invoiceId',
    summary: 'Read an invoice with its lines grouped by job',
    access: 'invoiceViewer',
    input: invoiceIdSchema,
    output: invoiceDetailSchema,
  },
  downloadInvoice: {
    method: 'GET',
    path: '/invoices/:invoiceId/files/:format',
    summary: 'Download an invoice',
    access: 'invoiceViewer',
    input: invoiceIdSchema.extend({ format: z.enum(['pdf', 'csv']) }),
    output: 'file',
  },
  payInvoice: {
    method: 'POST',
    path: '/invoices/:invoiceId/payment',
    summary: 'Charge the card on file, or resume the attempt in progress',
    access: 'invoicePayer',
    input: invoiceIdSchema,
    output: z.object({
      status: z.enum(INVOICE_STATUSES),
      authentication: intentCredentialsSchema.nullable(),
    }),
  },
  refreshPayment: {
    method: 'POST',
    path: '/invoices/:invoiceId/payment-refresh',
    summary: "Read a payment's result from the processor",
    access: 'invoicePayer',
    input: invoiceIdSchema,
    output: z.object({ status: z.enum(INVOICE_STATUSES) }),
  },
  settleInvoice: {
    method: 'POST',
    path: '/invoices/:invoiceId/settlement',
    summary: 'Settle an invoice as paid another way, or write it off',
    access: 'admin',
    input: invoiceIdSchema.extend({
      settlement: z.enum(['other', 'written_off']),
      reason: reasonField,
    }),
    output: 'none',
  },
  receivePaymentWebhook: {
    method: 'POST',
    path: '/webhooks/stripe',
    summary: 'Receive a signed Stripe event',
    access: 'public',
    input: emptySchema,
    output: 'none',
  },
} as const satisfies Record<string, Route>;
