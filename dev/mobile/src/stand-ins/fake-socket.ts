import type { ClientFrame, ServerFrame } from '@wirehand/core';
import type { OpenSocket, SocketHandlers } from '@wirehand/mobile/src/services/socket/socket';

/** A socket whose server side is driven by a test. */
export class FakeSocket {
  readonly sentFrames: ClientFrame[] = [];
  reconnectCount = 0;
  private handlers: SocketHandlers | null = null;

  readonly open: OpenSocket = (_url, handlers) => {
    this.handlers = handlers;
    void Promise.resolve().then(handlers.onOpen);
    return {
      send: (frame) => void this.sentFrames.push(frame),
      reconnect: (): void => {
        this.reconnectCount++;
      },
      close: (): void => {
        this.handlers = null;
      },
    };
  };

  emit(frame: ServerFrame): void {
    this.handlers?.onFrame(frame);
  }
}
