import type { ConfigContext, ExpoConfig } from 'expo/config';

// The paths in app.json start at the repository root, so that they also resolve from dev/.
export default function createExpoConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const iosGoogleMapsApiKey = process.env.EXPO_PUBLIC_IOS_MAPS_KEY;
  const androidGoogleMapsApiKey = process.env.EXPO_PUBLIC_ANDROID_MAPS_KEY;
  return {
    ...config,
    plugins: [
      ...(config.plugins ?? []),
      ['react-native-maps', { iosGoogleMapsApiKey, androidGoogleMapsApiKey }],
    ],
  };
}
