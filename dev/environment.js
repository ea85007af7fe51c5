const apiPort = process.env.API_PORT ?? '4000';
const metroPort = process.env.METRO_PORT ?? '8081';
const previewPort = process.env.PREVIEW_PORT ?? '8082';

/** Lets Expo start without the internet or a screen. */
const expoEnvironment = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
  EXPO_PUBLIC_API_PORT: apiPort,
};

module.exports = { apiPort, metroPort, previewPort, expoEnvironment };
