import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds the settings of one build to app.json. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const { API_URL: apiUrl, ANDROID_MAPS_API_KEY: androidGoogleMapsApiKey } = process.env as Record<
    string,
    string | undefined
  >;
  return {
    ...config,
    plugins: [...(config.plugins ?? []), ['react-native-maps', { androidGoogleMapsApiKey }]],
    extra: { apiUrl, hasAndroidMapsKey: Boolean(androidGoogleMapsApiKey) },
  };
}
