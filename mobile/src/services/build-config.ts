import Constants from 'expo-constants';

interface BuildSettings {
  apiUrl?: string;
  hasAndroidMapsKey?: boolean;
}

export const buildConfig = {
  version: Constants.expoConfig?.version ?? '',
  ...(Constants.expoConfig?.extra as BuildSettings | undefined),
};
