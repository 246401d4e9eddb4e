import type { z } from 'zod';
import type { UserAccess } from '../permissions.ts';

export const API_PREFIX = '/api';

export type Access = 'public' | 'trainee' | UserAccess;

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** Relative to `API_PREFIX`. Each `:name` segment is a key of `input`. */
  path: string;
  summary: string;
  access: Access;
  /** One object holding the path parameters and the query or JSON body. */
  input: z.ZodType<object, object>;
  /** The JSON response, `'file'` for a download, or `'none'` for 204 No Content. */
  output: z.ZodType | 'file' | 'none';
  /** The body is `multipart/form-data` with one part, `file`. */
  isUpload?: true;
}

/** Routes without a JSON body take their input from the query string. */
export function hasJsonBody(route: Route): boolean {
  return (route.method === 'POST' || route.method === 'PUT') && !route.isUpload;
}

export interface RouteRequest {
  method: Route['method'];
  /** Path and query string, including `API_PREFIX`. */
  url: string;
  body?: object;
}

/** Distributes `input` over the route's path parameters and its query string or JSON body. */
export function buildRouteRequest(route: Route, input: object): RouteRequest {
  const values = new Map<string, unknown>(Object.entries(input));
  const path =
    API_PREFIX +
    route.path.replace(/:(\w+)/g, (_segment, name: string) => {
      const value = String(values.get(name));
      values.delete(name);
      return encodeURIComponent(value);
    });
  if (hasJsonBody(route))
    return { method: route.method, url: path, body: Object.fromEntries(values) };

  const query = [...values]
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .join('&');
  return { method: route.method, url: query ? `${path}?${query}` : path };
}
