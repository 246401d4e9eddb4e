import { z } from 'zod';

/** The injection token of `Settings`. */
export const SETTINGS = Symbol('Settings');

/** The settings that `createServer` needs. An entry point extends them with its adapters' own. */
export const settingsSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'expected a URL like postgres://user:password@host/database',
  }),
  APP_SECRET: z.string('expected a random string').min(32, 'expected at least 32 characters'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'expected the address of the web app' })
    .transform((url) => new URL(url).origin),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXIES: z.string().default('loopback'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(4).default(10),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  MAP_TILE_URL: z.url('expected a URL template with {z}, {x} and {y}').includes('{z}').optional(),
  MAP_TILE_ATTRIBUTION: z.string().default(''),
});
export type Settings = z.output<typeof settingsSchema>;

/** A start-up failure whose message tells the operator what to change. */
export class ConfigurationError extends Error {}

/** Validates environment variables, treating empty ones as unset and reporting all problems together. */
export function parseSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (result.success) return result.data;
  const problems = result.error.issues.map(
    (issue) => `  ${issue.path.join('.')}: ${issue.message}`,
  );
  throw new ConfigurationError(['Missing or invalid settings:', ...problems].join('\n'));
}
