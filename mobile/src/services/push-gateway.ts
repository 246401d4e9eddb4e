import type { NotificationView } from '@wirehand/core';

export type PushPayload = Pick<NotificationView, 'id' | 'title' | 'body' | 'link'>;

/** Raises notifications on the device. The app feeds it each new notification. */
export interface PushGateway {
  register(): Promise<void>;
  notify(userId: string, payload: PushPayload): Promise<void>;
}
