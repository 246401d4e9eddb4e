import notifee, { type Event, EventType } from '@notifee/react-native';
import type { PushGateway, PushPayload } from '@wirehand/mobile/src/services/push-gateway';
import { createURL, openURL } from 'expo-linking';

const CHANNEL_ID = 'wirehand';

async function openPressedNotification({ type, detail }: Event): Promise<void> {
  const link = detail.notification?.data?.link;
  if (type === EventType.PRESS && typeof link === 'string') await openURL(createURL(link));
}

notifee.onBackgroundEvent(openPressedNotification);
notifee.onForegroundEvent((event) => void openPressedNotification(event));

/** Raises on-device notifications while the app is running. */
export const localPushGateway: PushGateway = {
  async register(): Promise<void> {
    await notifee.requestPermission();
    await notifee.createChannel({ id: CHANNEL_ID, name: 'Wirehand' });
  },
  async notify(userId: string, { id, title, body, link }: PushPayload): Promise<void> {
    await notifee.displayNotification({
      id,
      title,
      body,
      data: { userId, link },
      android: { channelId: CHANNEL_ID, pressAction: { id: 'default' } },
    });
  },
};
