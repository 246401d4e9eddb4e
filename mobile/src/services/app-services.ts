import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';
import type { CardSheetProps } from './card-sheet/card-sheet';
import type { PushGateway } from './push-gateway';
import type { OpenSocket } from './socket/socket';

/** What an entry point passes to `createApp`. */
export interface AppServices {
  /** The server's origin. The web app defaults to its own. */
  apiUrl?: string;
  CardSheet: ComponentType<CardSheetProps>;
  openSocket: OpenSocket;
  pushGateway?: PushGateway;
  httpAdapter?: AxiosAdapter;
}

let appServices: AppServices | undefined;

export function setAppServices(services: AppServices): void {
  if (!services.apiUrl && Platform.OS !== 'web')
    throw new Error('API_URL must be set when building for a phone');
  appServices = services;
}

export function getAppServices(): AppServices {
  if (!appServices) throw new Error('getAppServices() was called before createApp()');
  return appServices;
}

export function getServerUrl(serverPath: string): string {
  const origin = getAppServices().apiUrl ?? window.location.origin;
  return origin.replace(/\/$/, '') + serverPath;
}
