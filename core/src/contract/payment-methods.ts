import { z } from 'zod';
import { emptySchema } from './common.ts';
import type { Route } from './route.ts';

/** What the processor's sheet needs to act on one setup or payment intent. */
export const intentCredentialsSchema = z.object({
  publishableKey: z.string(),
  clientSecret: z.string(),
});
export type IntentCredentials = z.infer<typeof intentCredentialsSchema>;

export const paymentMethodRoutes = {
  getPaymentMethod: {
    method: 'GET',
    path: '/payment-method',
    summary: 'Read the card on file',
    access: 'owner',
    input: emptySchema,
    output: z.object({ card: z.object({ brand: z.string(), lastFour: z.string() }).nullable() }),
  },
  startCardSetup: {
    method: 'POST',
    path: '/payment-method/setups',
    summary: "Create a setup intent for the processor's sheet",
    access: 'owner',
    input: emptySchema,
    output: intentCredentialsSchema.extend({ setupId: z.string() }),
  },
  completeCardSetup: {
    method: 'PUT',
    path: '/payment-method',
    summary: 'Confirm a setup with the processor and put its card on file',
    access: 'owner',
    input: z.object({ setupId: z.string().regex(/^\w{1,200}$/, 'Add the card again.') }),
    output: 'none',
  },
} as const satisfies Record<string, Route>;
