import { z } from 'zod';
import { emptySchema } from './common.ts';
import type { Route } from './route.ts';

const statusSchema = z.object({ status: z.literal('ok') });

export const systemRoutes = {
  getHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Check that the process is up',
    access: 'public',
    input: emptySchema,
    output: statusSchema,
  },
  getReadiness: {
    method: 'GET',
    path: '/ready',
    summary: 'Check that the database answers',
    access: 'public',
    input: emptySchema,
    output: statusSchema,
  },
  getOpenApiDocument: {
    method: 'GET',
    path: '/openapi.json',
    summary: 'Read the OpenAPI description of this API',
    access: 'public',
    input: emptySchema,
    output: z.record(z.string(), z.unknown()),
  },
} as const satisfies Record<string, Route>;
