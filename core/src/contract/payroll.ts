import { z } from 'zod';
import { MEAL_VIOLATIONS } from '../statuses.ts';
import { fileReferenceSchema, timestampSchema } from './common.ts';
import {
  createCentsField,
  createTextField,
  dateField,
  idField,
  reasonField,
  weekStartField,
} from './fields.ts';
import { invoiceSummarySchema } from './invoices.ts';
import type { Route } from './route.ts';

const weekSchema = z.object({ weekStart: weekStartField });

const traineePaySchema = z.object({
  traineeId: z.uuid(),
  traineeName: z.string(),
  minutes: z.object({ regular: z.int(), overtime: z.int(), doubleTime: z.int() }),
  /** Wages for the week's decided hours, plus adjustments. */
  grossCents: z.int(),
  dueCents: z.int(),
  overpaidCents: z.int(),
  undecidedCardCount: z.int(),
  undecidedMinutes: z.int(),
  mealFlags: z.array(
    z.object({
      workDate: z.iso.date(),
      violation: z.enum(MEAL_VIOLATIONS),
      hasPremium: z.boolean(),
    }),
  ),
  adjustments: z.array(
    z.object({ id: z.uuid(), amountCents: z.int(), reason: z.string(), isPaid: z.boolean() }),
  ),
  payouts: z.array(
    z.object({
      id: z.uuid(),
      grossCents: z.int(),
      isTopUp: z.boolean(),
      paidAt: timestampSchema.nullable(),
      reference: z.string().nullable(),
    }),
  ),
});
export type TraineePay = z.infer<typeof traineePaySchema>;

const payrollWeekSchema = z.object({
  weekStart: z.iso.date(),
  isClosed: z.boolean(),
  /** What building the batch now would create or change. */
  preview: z.object({
    invoiceCount: z.int(),
    invoiceTotalCents: z.int(),
    payoutCount: z.int(),
    needsBuild: z.boolean(),
  }),
  /** For the hours worked in this week, whichever invoice they are on. Includes the fee. */
  billedCents: z.int(),
  wagesCents: z.int(),
  marginCents: z.int(),
  invoices: z.array(invoiceSummarySchema),
  trainees: z.array(traineePaySchema),
  csv: fileReferenceSchema,
});
export type PayrollWeek = z.infer<typeof payrollWeekSchema>;

export const payrollRoutes = {
  getPayrollWeek: {
    method: 'GET',
    path: '/payroll/:weekStart',
    summary: "Read a week's invoices, wages and batch preview",
    access: 'admin',
    input: weekSchema,
    output: payrollWeekSchema,
  },
  buildPayrollBatch: {
    method: 'POST',
    path: '/payroll/:weekStart/batch',
    summary: 'Create the invoices and payouts of a closed week',
    access: 'admin',
    input: weekSchema,
    output: z.object({ invoiceCount: z.int(), payoutCount: z.int() }),
  },
  downloadPayroll: {
    method: 'GET',
    path: '/payroll/:weekStart/csv',
    summary: 'Export gross pay, one row per payout',
    access: 'admin',
    input: weekSchema,
    output: 'file',
  },
  addPayAdjustment: {
    method: 'POST',
    path: '/payroll/:weekStart/adjustments',
    summary: "Adjust a trainee's pay for a week",
    access: 'admin',
    input: weekSchema.extend({
      adjustmentId: idField,
      traineeId: idField,
      amountCents: createCentsField(-500_000, 500_000).refine(
        (cents) => cents !== 0,
        'Enter an amount other than zero.',
      ),
      reason: reasonField,
    }),
    output: 'none',
  },
  addMealPremium: {
    method: 'POST',
    path: '/meal-premiums',
    summary: 'Add one hour of pay for a flagged meal period',
    access: 'admin',
    input: z.object({ traineeId: idField, workDate: dateField }),
    output: 'none',
  },
  removePayAdjustment: {
    method: 'DELETE',
    path: '/pay-adjustments/:adjustmentId',
    summary: 'Remove an adjustment that has not been paid',
    access: 'admin',
    input: z.object({ adjustmentId: idField }),
    output: 'none',
  },
  markPayoutsPaid: {
    method: 'POST',
    path: '/payout-payments',
    summary: 'Mark payouts as paid',
    access: 'admin',
    input: z.object({
      payoutIds: z.array(idField).min(1).max(20_000),
      reference: createTextField({
        maxLength: 100,
        requiredMessage: "Enter the payroll provider's reference.",
      }),
    }),
    output: 'none',
  },
} as const satisfies Record<string, Route>;
