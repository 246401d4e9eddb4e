import { API_PREFIX, type Route, type RouteName, routes } from '@wirehand/core';
import {
  type AxiosAdapter,
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import { DEFAULT_FIXTURES, type Fixtures } from './fixtures';

function findRouteName({ method = '', url = '' }: InternalAxiosRequestConfig): RouteName {
  const routeName = (Object.keys(routes) as RouteName[]).find((name) => {
    const pathPattern = new RegExp(
      `${API_PREFIX}${routes[name].path.replace(/:\w+/g, '[^/?]+')}(\\?|$)`,
    );
    return routes[name].method === method.toUpperCase() && pathPattern.test(url);
  });
  if (!routeName) throw new Error(`No route matches ${method} ${url}`);
  return routeName;
}

/** Answers the contract's routes from fixtures, for the app's component tests. */
export class InMemoryServer {
  readonly fixtures: Fixtures = { ...DEFAULT_FIXTURES };
  readonly refusals: Partial<Record<RouteName, { status: number; message: string }>> = {};
  readonly requests: { routeName: RouteName; body: unknown }[] = [];
  connection: 'online' | 'offline' | 'unresponsive' = 'online';

  readonly adapter: AxiosAdapter = async (config) => {
    if (this.connection === 'offline')
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (this.connection === 'unresponsive') return new Promise(() => undefined);

    const routeName = findRouteName(config);
    this.requests.push({
      routeName,
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    });
    const createResponse = (status: number, data: unknown): AxiosResponse => ({
      status,
      data,
      config,
      statusText: '',
      headers: {},
    });
    const refusal = this.refusals[routeName];
    if (refusal)
      throw new AxiosError(
        refusal.message,
        AxiosError.ERR_BAD_REQUEST,
        config,
        null,
        createResponse(refusal.status, { code: 'refused', message: refusal.message }),
      );

    const { output }: Route = routes[routeName];
    if (output === 'none') return createResponse(204, '');
    return createResponse(
      200,
      output === 'file' ? new ArrayBuffer(1) : output.parse(this.fixtures[routeName]),
    );
  };
}
