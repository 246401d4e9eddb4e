import { createApp } from '@wirehand/mobile/src/create-app';
import { openReconnectingSocket } from '@wirehand/mobile/src/services/socket/reconnecting-socket';
import { registerRootComponent } from 'expo';
import { localPushGateway } from './src/local-push-gateway';
import { TestCardSheet } from './src/TestCardSheet';

registerRootComponent(
  createApp({
    apiUrl: process.env.EXPO_PUBLIC_API_URL as string | undefined,
    CardSheet: TestCardSheet,
    openSocket: openReconnectingSocket,
    pushGateway: localPushGateway,
  }),
);
