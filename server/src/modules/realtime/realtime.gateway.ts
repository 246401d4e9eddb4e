import { type OnGatewayConnection, WebSocketGateway } from '@nestjs/websockets';
import {
  type ClientFrame,
  clientFrameSchema,
  MAX_SOCKET_FRAME_BYTES,
  SOCKET_HEARTBEAT_MS,
  SOCKET_PATH,
  SOCKET_UNAUTHENTICATED_CODE,
} from '@wirehand/core';
import type { WebSocket } from 'ws';
import { SessionsService } from '../accounts/sessions.service.ts';
import { sendFrame, SocketRegistry } from './socket-registry.ts';

const AUTHENTICATION_TIMEOUT_MS = 10_000;
const IDLE_TIMEOUT_MS = 4 * SOCKET_HEARTBEAT_MS;
const POLICY_VIOLATION_CODE = 1008;

function parseFrame(data: Buffer): ClientFrame | null {
  try {
    return clientFrameSchema.parse(JSON.parse(data.toString()));
  } catch {
    return null;
  }
}

/** Terminates the socket when no frame arrives for `timeoutMs`. Returns the timer. */
function startIdleTimer(socket: WebSocket, timeoutMs: number): NodeJS.Timeout {
  const timer = setTimeout(() => {
    socket.terminate();
  }, timeoutMs);
  socket.once('close', () => {
    clearTimeout(timer);
  });
  return timer;
}

@WebSocketGateway({ path: SOCKET_PATH, maxPayload: MAX_SOCKET_FRAME_BYTES })
export class RealtimeGateway implements OnGatewayConnection<WebSocket> {
  constructor(
    private readonly sessions: SessionsService,
    private readonly registry: SocketRegistry,
  ) {}

  handleConnection(socket: WebSocket): void {
    const authenticationTimer = startIdleTimer(socket, AUTHENTICATION_TIMEOUT_MS);
    socket.once('message', (data: Buffer) => {
      clearTimeout(authenticationTimer);
      this.authenticateSocket(socket, parseFrame(data)).catch(() => {
        socket.terminate();
      });
    });
  }

  private async authenticateSocket(socket: WebSocket, frame: ClientFrame | null): Promise<void> {
    const caller =
      frame?.type === 'authenticate' ? await this.sessions.authenticateToken(frame.token) : null;
    if (!caller) socket.close(SOCKET_UNAUTHENTICATED_CODE);
    if (!caller || socket.readyState !== socket.OPEN) return;

    this.registry.addSocket(socket, caller);
    const idleTimer = startIdleTimer(socket, IDLE_TIMEOUT_MS);
    socket.on('message', (data: Buffer) => {
      idleTimer.refresh();
      if (parseFrame(data)?.type === 'ping') sendFrame(socket, { type: 'pong' });
      else socket.close(POLICY_VIOLATION_CODE, 'Expected a ping frame');
    });
    sendFrame(socket, { type: 'ready' });
  }
}
