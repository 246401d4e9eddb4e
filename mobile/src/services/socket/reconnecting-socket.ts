import './message-event-polyfill';
import type { ServerFrame } from '@wirehand/core';
import ReconnectingWebSocket from 'partysocket/ws';
import type { RealtimeSocket, SocketHandlers } from './socket';

export function openReconnectingSocket(
  url: string,
  { onOpen, onFrame, onClose }: SocketHandlers,
): RealtimeSocket {
  const socket = new ReconnectingWebSocket(url, [], {
    // The random part keeps clients from reconnecting in step after a server restart.
    minReconnectionDelay: 500 + Math.random() * 1500,
    maxReconnectionDelay: 20_000,
    reconnectionDelayGrowFactor: 1.6,
    maxEnqueuedMessages: 0,
  });
  socket.onopen = onOpen;
  socket.onclose = onClose;
  socket.onmessage = ({ data }): void => {
    onFrame(JSON.parse(data as string) as ServerFrame);
  };
  return {
    send: (frame): void => {
      socket.send(JSON.stringify(frame));
    },
    reconnect: () => socket.reconnect(),
    close: (): void => {
      socket.onclose = null;
      socket.close();
    },
  };
}
