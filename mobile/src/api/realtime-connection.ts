import { type ServerFrame, SOCKET_HEARTBEAT_MS, SOCKET_PATH } from '@wirehand/core';
import { getAppServices, getServerUrl } from '../services/app-services';

interface RealtimeHandlers {
  onFrame: (frame: Exclude<ServerFrame, { type: 'pong' }>) => void;
  onClose: () => void;
}

/** Opens an authenticated socket with a heartbeat. Returns the function that closes it. */
export function connectRealtime(token: string, { onFrame, onClose }: RealtimeHandlers): () => void {
  let isOpen = false;
  let isAwaitingPong = false;

  const socket = getAppServices().openSocket(getServerUrl(SOCKET_PATH).replace(/^http/, 'ws'), {
    onOpen: () => {
      isOpen = true;
      isAwaitingPong = false;
      socket.send({ type: 'authenticate', token });
    },
    onFrame: (frame) => {
      isAwaitingPong = false;
      if (frame.type !== 'pong') onFrame(frame);
    },
    onClose: () => {
      isOpen = false;
      onClose();
    },
  });

  // A connection that lost its signal stays open on this side until a ping goes unanswered.
  const heartbeat = setInterval(() => {
    if (!isOpen) return;
    if (isAwaitingPong) {
      socket.reconnect();
      return;
    }
    isAwaitingPong = true;
    socket.send({ type: 'ping' });
  }, SOCKET_HEARTBEAT_MS);

  return () => {
    clearInterval(heartbeat);
    socket.close();
  };
}
