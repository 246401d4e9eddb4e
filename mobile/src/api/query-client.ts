import { QueryCache, QueryClient } from '@tanstack/react-query';
import { CACHE_LIFETIME_MS } from './cache-persistence';
import { isRefusal } from './client';

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false, gcTime: CACHE_LIFETIME_MS } },
    queryCache: new QueryCache({
      // A 403 means that the account's standing has changed since the session was read.
      onError: (error): void => {
        if (isRefusal(error) && error.status === 403)
          void queryClient.invalidateQueries({ queryKey: ['getSession'] });
      },
    }),
  });
  return queryClient;
}

/** A first load in flight may predate the change, and invalidation alone does not restart it. */
export async function refetchVisibleQueries(queryClient: QueryClient): Promise<void> {
  const hasFirstLoad =
    queryClient.isFetching({
      type: 'active',
      predicate: (query) => query.state.data === undefined,
    }) > 0;
  await queryClient.invalidateQueries();
  if (hasFirstLoad) await queryClient.invalidateQueries();
}
