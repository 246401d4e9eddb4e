import {
  type InfiniteData,
  type QueryClient,
  useInfiniteQuery,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Page, RouteInput, RouteName, RouteOutput } from '@wirehand/core';
import { useCallback, useContext } from 'react';
import { ScreenContext } from '../navigation/screen-context';
import { showSuccessToast } from '../services/toasts';
import { callApi, RequestError, type Upload } from './client';

type PagedRouteName = {
  [Name in RouteName]: RouteOutput<Name> extends Page<unknown> ? Name : never;
}[RouteName];
type PageItem<Name extends PagedRouteName> =
  RouteOutput<Name> extends Page<infer Item> ? Item : never;
export type PagesQuery<Item> = UseInfiniteQueryResult<Item[]>;

/** Countdowns, attendance and the date change with time alone, without an event. */
const REFRESH_INTERVAL_MS = 60_000;

// Queries subscribe only while their screen is focused, and refetch when it regains focus.

export function createQueryHook<Name extends RouteName>(
  name: Name,
): (input: RouteInput<Name>) => UseQueryResult<RouteOutput<Name>> {
  return function useRouteQuery(input) {
    const { isFocused } = useContext(ScreenContext);
    return useQuery({
      queryKey: [name, input],
      queryFn: ({ signal }) => callApi(name, input, { signal }),
      subscribed: isFocused,
      refetchInterval: REFRESH_INTERVAL_MS,
    });
  };
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

function createPagesOptions<Item>(
  name: PagedRouteName,
  input: object,
): UseInfiniteQueryOptions<Page<Item>, Error, Item[], unknown[], string | null> {
  return {
    queryKey: [name, input],
    queryFn: ({ pageParam, signal }) =>
      callApi(name, { ...input, cursor: pageParam ?? undefined }, { signal }) as Promise<
        Page<Item>
      >,
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
  };
}

export function createPagesHook<Name extends PagedRouteName>(
  name: Name,
): (input: RouteInput<Name>) => PagesQuery<PageItem<Name>> {
  return function useRoutePages(input) {
    const { isFocused } = useContext(ScreenContext);
    return useInfiniteQuery({
      ...createPagesOptions<PageItem<Name>>(name, input),
      subscribed: isFocused,
    });
  };
}

/** A failure is ignored: the list then loads when it is opened. */
export async function prefetchPages<Name extends PagedRouteName>(
  queryClient: QueryClient,
  name: Name,
  input: RouteInput<Name>,
): Promise<void> {
  await queryClient.infiniteQuery(createPagesOptions(name, input)).catch(() => undefined);
}

interface ActionOptions {
  successMessage?: string;
  /** For an action after which the screen closes, and its record may be gone. */
  leavesScreen?: boolean;
}

type Action<Name extends RouteName> = (
  input: RouteInput<Name>,
  upload?: Upload,
) => Promise<RouteOutput<Name>>;

/** Any write marks all cached reads as stale, and resolves once the visible ones are fresh. */
export function createActionHook<Name extends RouteName>(
  name: Name,
  { successMessage, leavesScreen }: ActionOptions = {},
): () => Action<Name> {
  return function useRouteAction() {
    const queryClient = useQueryClient();
    return useCallback<Action<Name>>(
      async (input, upload) => {
        try {
          const output = await callApi(name, input, { upload });
          await queryClient.invalidateQueries({ refetchType: leavesScreen ? 'none' : 'active' });
          if (successMessage) showSuccessToast(successMessage);
          return output;
        } catch (error) {
          // A refusal other than invalid input means that the screen shows an outdated record.
          if (error instanceof RequestError && error.status !== 400)
            void queryClient.invalidateQueries();
          throw error;
        }
      },
      [queryClient],
    );
  };
}
