import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { FileReference } from '@wirehand/core';
import { shareLocalFile, storeLocalFile } from '../services/files/local-files';
import { CACHE_LIFETIME_MS } from './cache-persistence';
import { downloadBytes } from './client';

async function downloadFile(file: FileReference): Promise<string> {
  return storeLocalFile(file, await downloadBytes(file));
}

/** Downloads a file with the user's token and returns a local URI for it. */
export function useLocalFileUri(file: FileReference): UseQueryResult<string> {
  // Stored images never change, but an invoice's PDF follows its payment state.
  const gcTime = file.contentType.startsWith('image/') ? CACHE_LIFETIME_MS : 0;
  return useQuery({
    queryKey: ['file', file.url],
    queryFn: () => downloadFile(file),
    staleTime: ({ state }) => (state.data ? 'static' : 0),
    gcTime,
    meta: { isTransient: true },
  });
}

export async function shareFile(file: FileReference): Promise<void> {
  await shareLocalFile(await downloadFile(file), file);
}
