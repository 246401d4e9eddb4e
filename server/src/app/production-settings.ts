import { z } from 'zod';
import { StripeCardProcessor } from '../adapters/stripe-card-processor.ts';
import { settingsSchema } from '../platform/settings.ts';
import type { CardProcessor } from '../ports/card-processor.ts';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

function createPrefixedSetting(prefixPattern: RegExp, example: string): z.ZodString {
  return z.string(`expected a value like ${example}`).regex(prefixPattern);
}

export const stripeSettingsSchema = z.object({
  STRIPE_SECRET_KEY: createPrefixedSetting(/^[sr]k_(test|live)_/, 'sk_live_...'),
  STRIPE_PUBLISHABLE_KEY: createPrefixedSetting(/^pk_(test|live)_/, 'pk_live_...'),
  STRIPE_WEBHOOK_SECRET: createPrefixedSetting(/^whsec_/, 'whsec_...'),
});

export const productionSettingsSchema = settingsSchema.extend({
  ...stripeSettingsSchema.shape,
  PUBLIC_URL: settingsSchema.shape.PUBLIC_URL.refine(
    (url) => url.startsWith('https:') || LOOPBACK_HOSTS.includes(new URL(url).hostname),
    'expected https, because bearer tokens travel to this address',
  ),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'expected a URL like smtps://user:password@host:465',
  }),
  MAIL_FROM: z.string('expected a sender like Wirehand <mail@example.com>').includes('@'),
});

export function createCardProcessor(
  settings: z.output<typeof stripeSettingsSchema>,
): CardProcessor {
  return new StripeCardProcessor({
    secretKey: settings.STRIPE_SECRET_KEY,
    publishableKey: settings.STRIPE_PUBLISHABLE_KEY,
    webhookSecret: settings.STRIPE_WEBHOOK_SECRET,
  });
}
