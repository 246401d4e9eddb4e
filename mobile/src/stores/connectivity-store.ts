import { create } from 'zustand';

/** Offline means that our own server cannot be reached, whatever the device reports. */
export const useConnectivityStore = create(() => ({ isOnline: true }));

export function useIsOnline(): boolean {
  return useConnectivityStore((state) => state.isOnline);
}
