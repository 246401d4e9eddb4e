import type { PushGateway, PushPayload } from '@wirehand/mobile/src/services/push-gateway';

/** notifee has no browser build, so this uses the browser's own notifications. */
export const localPushGateway: PushGateway = {
  async register(): Promise<void> {
    await Notification.requestPermission();
  },
  notify(_userId: string, { id, title, body }: PushPayload): Promise<void> {
    if (Notification.permission === 'granted') new Notification(title, { body, tag: id });
    return Promise.resolve();
  },
};
