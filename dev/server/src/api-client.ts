import { deepStrictEqual } from 'node:assert';
import {
  buildRouteRequest,
  type ErrorBody,
  errorBodySchema,
  type Route,
  type RouteInput,
  type RouteName,
  type RouteOutput,
  routes,
} from '@wirehand/core';

export class ApiResponseError extends Error {
  readonly code: string;
  readonly fieldErrors: ErrorBody['fieldErrors'];

  constructor(
    readonly routeName: string,
    readonly status: number,
    body: ErrorBody,
  ) {
    super(body.message);
    this.code = body.code;
    this.fieldErrors = body.fieldErrors;
  }
}

async function readOutput(route: Route, response: Response): Promise<unknown> {
  if (route.output === 'none') return undefined;
  if (route.output === 'file') {
    return {
      name: /filename="?([^";]+)/.exec(response.headers.get('content-disposition') ?? '')?.[1],
      contentType: response.headers.get('content-type'),
      content: Buffer.from(await response.arrayBuffer()),
    };
  }
  const body: unknown = await response.json();
  // Parsing strips undeclared properties, so a response that leaks one fails this comparison.
  deepStrictEqual(body, route.output.parse(body));
  return body;
}

/** A typed HTTP client for the seed, the dev console and tests. It checks responses against the contract. */
export class ApiClient {
  constructor(
    readonly baseUrl: string,
    readonly token?: string,
  ) {}

  async call<Name extends RouteName>(
    name: Name,
    input: RouteInput<Name>,
    file?: File,
  ): Promise<RouteOutput<Name>> {
    const route: Route = routes[name];
    const request = buildRouteRequest(route, input);
    const headers = new Headers();
    if (this.token) headers.set('authorization', `Bearer ${this.token}`);

    let body: FormData | string | undefined;
    if (file) {
      body = new FormData();
      body.set('file', file);
    } else if (request.body) {
      body = JSON.stringify(request.body);
      headers.set('content-type', 'application/json');
    }

    const response = await fetch(this.baseUrl + request.url, {
      method: request.method,
      headers,
      body,
    });
    if (!response.ok)
      throw new ApiResponseError(
        name,
        response.status,
        errorBodySchema.parse(await response.json()),
      );
    return (await readOutput(route, response)) as RouteOutput<Name>;
  }
}
