// Adds what comes from the environment to app.json.
import type { ConfigContext, ExpoConfig } from 'expo/config';

const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY;
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_KEY;

export default ({ config }: ConfigContext): Partial<ExpoConfig> => ({
  ...config,
  experiments: { baseUrl: process.env.WEB_BASE_PATH },
  // Google's map crashes an app that has no key, so the app must know before it draws one.
  extra: {
    hasMapsKey: { android: Boolean(androidGoogleMapsApiKey), ios: Boolean(iosGoogleMapsApiKey) },
  },
  plugins: [
    ...(config.plugins ?? []),
    ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
  ],
});
