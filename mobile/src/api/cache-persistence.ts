import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { buildConfig } from '../services/build-config';
import { useAuthStore } from '../stores/auth-store';
import { isRefusal } from './client';

export const CACHE_STORAGE_KEY = 'wirehand.cache';
export const CACHE_LIFETIME_MS = 14 * 24 * 60 * 60_000;
/** Android's AsyncStorage fails on entries of about 2 MB, and a character takes up to 3 bytes. */
export const MAX_CACHE_CHARACTERS = 600_000;
const MAX_STORED_PAGES = 2;

type StoredQuery = PersistedClient['clientState']['queries'][number];

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function trimQuery(query: StoredQuery): StoredQuery {
  const { data } = query.state;
  const storedData = isInfiniteData(data)
    ? {
        pages: data.pages.slice(0, MAX_STORED_PAGES),
        pageParams: data.pageParams.slice(0, MAX_STORED_PAGES),
      }
    : data;
  // A failed refresh is not stored: the data that preceded it is what offline use needs.
  return {
    ...query,
    state: {
      ...query.state,
      data: storedData,
      status: 'success',
      error: null,
      fetchFailureReason: null,
    },
  };
}

/** Keeps the session, then the most recently updated queries that fit. */
export function serializeCache(client: PersistedClient): string {
  const getPriority = (query: StoredQuery): number =>
    query.queryKey[0] === 'getSession' ? Number.MAX_SAFE_INTEGER : query.state.dataUpdatedAt;
  const candidates = client.clientState.queries
    .map(trimQuery)
    .sort((first, second) => getPriority(second) - getPriority(first));

  const queries: StoredQuery[] = [];
  let characterCount = 0;
  for (const query of candidates) {
    const queryLength = JSON.stringify(query).length;
    if (characterCount + queryLength > MAX_CACHE_CHARACTERS) continue;
    characterCount += queryLength;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export function createPersistOptions(
  userId: string,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  const storage = {
    getItem: (key: string) => AsyncStorage.getItem(key),
    removeItem: (key: string) => AsyncStorage.removeItem(key),
    // Writes are throttled, so one can come due after its user has signed out.
    setItem: async (key: string, value: string): Promise<void> => {
      if (useAuthStore.getState().credentials?.userId === userId)
        await AsyncStorage.setItem(key, value);
    },
  };
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: CACHE_STORAGE_KEY,
      serialize: serializeCache,
    }),
    buster: `${buildConfig.version}:${userId}`,
    maxAge: CACHE_LIFETIME_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, meta }) =>
        state.data !== undefined && !isRefusal(state.error) && !meta?.isTransient,
    },
  };
}
