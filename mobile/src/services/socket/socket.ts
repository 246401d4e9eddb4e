import type { ClientFrame, ServerFrame } from '@wirehand/core';

export interface SocketHandlers {
  onOpen: () => void;
  onFrame: (frame: ServerFrame) => void;
  onClose: () => void;
}

/** A connection that reopens by itself until `close` is called. */
export interface RealtimeSocket {
  send: (frame: ClientFrame) => void;
  reconnect: () => void;
  close: () => void;
}

export type OpenSocket = (url: string, handlers: SocketHandlers) => RealtimeSocket;
