import { runExpo } from './expo';

// Bundling for the phones catches imports that only a browser accepts. It needs no platform SDK.
// Hermes' compiler is not built for every host, so the bundles stay JavaScript.
await runExpo(
  [
    'export',
    ...['--platform', 'ios', '--platform', 'android'],
    ...['--output-dir', '.expo/phones'],
    '--no-bytecode',
  ],
  // These bundles are only a check, so any HTTPS address will do.
  { EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? 'https://squash.example' },
);
