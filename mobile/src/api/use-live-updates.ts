import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { getAppServices } from '../services/app-services';
import type { Credentials } from '../stores/auth-store';
import { useIsOnline } from '../stores/connectivity-store';
import { callApi } from './client';
import { refetchVisibleQueries } from './query-client';
import { connectRealtime } from './realtime-connection';

/** Events come in bursts, such as one per card of a bulk approval. One refetch serves a burst. */
const REFETCH_DELAY_MS = 100;
const RECONNECT_PROBE_MS = 3000;

async function pushNotification(userId: string, notificationId: string): Promise<void> {
  const { pushGateway } = getAppServices();
  if (!pushGateway) return;
  const { items } = await callApi('listNotifications', { filter: 'unread' });
  const notification = items.find(({ id }) => id === notificationId);
  if (notification) await pushGateway.notify(userId, notification);
}

function useSocketUpdates({ token, userId }: Credentials): void {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return;
    let refetchTimer: ReturnType<typeof setTimeout> | undefined;
    const disconnect = connectRealtime(token, {
      onFrame: (frame) => {
        refetchTimer ??= setTimeout(() => {
          refetchTimer = undefined;
          void refetchVisibleQueries(queryClient);
        }, REFETCH_DELAY_MS);
        // The notification is stored and emailed, so a failed push loses nothing.
        if (frame.type === 'notification.new')
          pushNotification(userId, frame.notificationId).catch(() => undefined);
      },
      // This request tells a revoked session and a lost connection from a brief drop.
      onClose: () => void queryClient.invalidateQueries({ queryKey: ['getSession'] }),
    });
    return () => {
      clearTimeout(refetchTimer);
      disconnect();
    };
  }, [token, userId, isOnline, queryClient]);
}

function useReconnectProbe(): void {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isOnline) return;
    const probe = setInterval(
      () => void callApi('getHealth', {}).catch(() => undefined),
      RECONNECT_PROBE_MS,
    );
    return () => {
      clearInterval(probe);
      void queryClient.invalidateQueries();
    };
  }, [isOnline, queryClient]);
}

/** Keeps visible data fresh: on server events, on returning to the app, and after being offline. */
export function useLiveUpdates(credentials: Credentials): void {
  useSocketUpdates(credentials);
  useReconnectProbe();

  useEffect(() => {
    void getAppServices().pushGateway?.register();
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
