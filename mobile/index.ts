import { registerRootComponent } from 'expo';
import { createApp } from './src/create-app';
import { buildConfig } from './src/services/build-config';
import { StripeCardSheet } from './src/services/card-sheet/StripeCardSheet';
import { openReconnectingSocket } from './src/services/socket/reconnecting-socket';

registerRootComponent(
  createApp({
    apiUrl: buildConfig.apiUrl,
    CardSheet: StripeCardSheet,
    openSocket: openReconnectingSocket,
  }),
);
