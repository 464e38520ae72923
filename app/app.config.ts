import type { ExpoConfig } from 'expo/config';

const PAGE_COLOUR = '#2b0540';
const APP_ID = 'app.squashsocial';

const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY;
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_KEY;

const config: ExpoConfig = {
  name: 'Squash Social',
  slug: 'squash-social',
  scheme: 'squashsocial',
  version: '0.1.0',
  orientation: 'default',
  icon: './assets/icon.png',
  backgroundColor: PAGE_COLOUR,
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/logo.png', backgroundColor: PAGE_COLOUR },
  },
  web: { output: 'single', favicon: './assets/icon.png', themeColor: PAGE_COLOUR, lang: 'en' },
  experiments: { baseUrl: process.env.WEB_BASE_PATH },
  // Google's map crashes an app that has no key, so the app must know before it draws one.
  extra: {
    hasMapsKey: { android: Boolean(androidGoogleMapsApiKey), ios: Boolean(iosGoogleMapsApiKey) },
  },
  plugins: [
    'expo-font',
    'expo-image',
    'expo-notifications',
    '@react-native-community/datetimepicker',
    ['expo-splash-screen', { image: './assets/logo.png', backgroundColor: PAGE_COLOUR }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose a profile photo, a club photo or a match video.',
        cameraPermission: 'Film a match.',
        microphonePermission: 'Record the sound of a match that you film.',
      },
    ],
    ['expo-location', { locationWhenInUsePermission: 'Find squash players near you.' }],
    ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
  ],
};

export default config;
