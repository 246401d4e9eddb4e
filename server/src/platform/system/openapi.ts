import { API_PREFIX, errorBodySchema, hasJsonBody, type Route, routes } from '@wirehand/core';
import { z } from 'zod';

type JsonObject = Record<string, unknown>;

const BINARY_SCHEMA = { type: 'string', format: 'binary' };

function toJsonSchema(schema: z.ZodType, io: 'input' | 'output'): z.core.JSONSchema.BaseSchema {
  return z.toJSONSchema(schema, { io, target: 'openapi-3.0', unrepresentable: 'any' });
}

function describeRequest(route: Route): JsonObject {
  const { properties = {}, required = [] } = toJsonSchema(route.input, 'input');
  const isInPath = (name: string): boolean => route.path.split('/').includes(`:${name}`);
  const isInBody = (name: string): boolean => hasJsonBody(route) && !isInPath(name);

  const parameters = Object.entries(properties)
    .filter(([name]) => !isInBody(name))
    .map(([name, schema]) => ({
      name,
      schema,
      in: isInPath(name) ? 'path' : 'query',
      required: required.includes(name),
    }));
  if (route.isUpload) {
    const schema = { type: 'object', properties: { file: BINARY_SCHEMA }, required: ['file'] };
    return {
      parameters,
      requestBody: { required: true, content: { 'multipart/form-data': { schema } } },
    };
  }

  const bodyProperties = Object.entries(properties).filter(([name]) => isInBody(name));
  if (bodyProperties.length === 0) return { parameters };
  const requiredInBody = required.filter(isInBody);
  const schema = {
    type: 'object',
    properties: Object.fromEntries(bodyProperties),
    required: requiredInBody.length > 0 ? requiredInBody : undefined,
  };
  return {
    parameters,
    requestBody: { required: true, content: { 'application/json': { schema } } },
  };
}

function describeSuccess({ output }: Route): JsonObject {
  if (output === 'none') return { 204: { description: 'Success' } };
  const content =
    output === 'file'
      ? { '*/*': { schema: BINARY_SCHEMA } }
      : { 'application/json': { schema: toJsonSchema(output, 'output') } };
  return { 200: { description: 'Success', content } };
}

export function buildOpenApiDocument(): JsonObject {
  const paths: Record<string, JsonObject> = {};
  for (const [operationId, route] of Object.entries<Route>(routes)) {
    const operations = (paths[API_PREFIX + route.path.replace(/:(\w+)/g, '{$1}')] ??= {});
    operations[route.method.toLowerCase()] = {
      operationId,
      summary: route.summary,
      tags: [route.access === 'trainee' ? 'Companion' : 'App'],
      security: route.access === 'public' ? [] : [{ bearer: [] }],
      ...describeRequest(route),
      responses: { ...describeSuccess(route), default: { $ref: '#/components/responses/Error' } },
    };
  }
  return {
    openapi: '3.0.3',
    info: { title: 'Wirehand API', version: '1' },
    paths,
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      responses: {
        Error: {
          description: 'Error',
          content: { 'application/json': { schema: toJsonSchema(errorBodySchema, 'output') } },
        },
      },
    },
  };
}
