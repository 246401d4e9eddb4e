import {
  applyDecorators,
  createParamDecorator,
  type ExecutionContext,
  HttpCode,
  RequestMapping,
  RequestMethod,
  SetMetadata,
  UseInterceptors,
} from '@nestjs/common';
import {
  API_PREFIX,
  hasJsonBody,
  type Route,
  type RouteName,
  type RouteOutput,
  routes,
} from '@wirehand/core';
import type { FastifyRequest } from 'fastify';
import { DownloadInterceptor } from './download.interceptor.ts';
import { InvalidInputError, parseInput } from './errors.ts';

const ROUTE_METADATA = Symbol('Route');

type EndpointDecorator<Name extends RouteName> = <
  Handler extends (...args: never[]) => Promise<RouteOutput<Name>> | RouteOutput<Name>,
>(
  target: object,
  propertyKey: string,
  descriptor: TypedPropertyDescriptor<Handler>,
) => void;

/** Binds a handler to a route of the contract: method, path, access, input and return type. */
export function Endpoint<Name extends RouteName>(name: Name): EndpointDecorator<Name> {
  const route: Route = routes[name];
  return applyDecorators(
    SetMetadata(ROUTE_METADATA, route),
    RequestMapping({ method: RequestMethod[route.method], path: API_PREFIX + route.path }),
    HttpCode(route.output === 'none' ? 204 : 200),
    ...(route.output === 'file' ? [UseInterceptors(new DownloadInterceptor())] : []),
  );
}

export function getDeclaredRoute(context: ExecutionContext): Route | undefined {
  return Reflect.getOwnMetadata(ROUTE_METADATA, context.getHandler()) as Route | undefined;
}

/** Injects the path parameters merged with the query or JSON body, validated by the route's schema. */
export const Input = createParamDecorator((_data: unknown, context): object => {
  const route = getDeclaredRoute(context);
  if (!route) throw new Error(`@Input() requires @Endpoint() on ${context.getHandler().name}`);
  const request = context
    .switchToHttp()
    .getRequest<FastifyRequest<{ Params: Record<string, string> }>>();
  const payload = (hasJsonBody(route) ? request.body : request.query) ?? {};
  if (typeof payload !== 'object' || Array.isArray(payload)) {
    throw new InvalidInputError({ body: 'The request body must be a JSON object.' });
  }
  return parseInput(route.input, { ...payload, ...request.params });
});
