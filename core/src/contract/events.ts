import { z } from 'zod';
import { API_PREFIX } from './route.ts';

/** Realtime events. They carry ids only; clients read the records over the API. */
export type RealtimeEvent =
  | { type: 'message.new'; threadId: string; messageId: string }
  | { type: 'message.read'; threadId: string }
  | { type: 'timecard.updated'; timecardId: string }
  | { type: 'notification.new'; notificationId: string };

export const SOCKET_PATH = `${API_PREFIX}/socket`;
export const MAX_SOCKET_FRAME_BYTES = 16 * 1024;
export const SOCKET_HEARTBEAT_MS = 20_000;
export const SOCKET_UNAUTHENTICATED_CODE = 4401;

/** The first frame must be `authenticate`: browsers cannot set headers on a socket. */
export const clientFrameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('authenticate'), token: z.string() }),
  z.object({ type: z.literal('ping') }),
]);
export type ClientFrame = z.infer<typeof clientFrameSchema>;

/** `ready` means that events may have been missed before it, so the client refetches. */
export type ServerFrame = RealtimeEvent | { type: 'ready' } | { type: 'pong' };
