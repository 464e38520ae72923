import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync, existsSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, expect, it } from 'vitest';
import { expo } from '../app/app.json';
import { dependencies } from '../app/package.json';
import { APP, EXPO_CLI, OFFLINE, ROOT } from './expo';

const runExpo = (args: string[], settings = {}) =>
  spawnSync(process.execPath, [EXPO_CLI, ...args], {
    cwd: APP,
    encoding: 'utf8',
    env: { PATH: process.env.PATH, EXPO_NO_DOTENV: '1', ...OFFLINE, ...settings },
  });

let android, ios;
beforeAll(() => {
  const { stdout } = runExpo(['config', '--type', 'introspect', '--json']);
  ({ android, ios } = JSON.parse(stdout)._internal.modResults);
});

/** Android's build merges these into the app's own. */
const libraryPermissions = () =>
  Object.keys(dependencies)
    .map((name) => join(ROOT, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap((file) => [
      ...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]+?android:name="([^"]+)"/g),
    ])
    .map(([, name]) => name);

it('asks Android only for the listed permissions, whatever the libraries add', () => {
  const declared = android.manifest.manifest['uses-permission'].map(({ $ }) => $);
  const blocked = declared
    .filter((entry) => entry['tools:node'])
    .map((entry) => entry['android:name']);
  const merged = new Set([
    ...declared.map((entry) => entry['android:name']),
    ...libraryPermissions(),
  ]);
  expect([...merged].filter((name) => !blocked.includes(name)).sort()).toEqual(
    expo.android.permissions,
  );
});

it('documents the reason for each', () => {
  const page = readFileSync(join(ROOT, 'docs/phones.md'), 'utf8');
  for (const name of [...expo.android.permissions, ...expo.android.blockedPermissions]) {
    expect(page).toContain(name.replace('android.permission.', ''));
  }
});

it('asks iOS for four things, in our own words, and claims no entitlement', () => {
  const reason = expect.stringMatching(/^Squash Social /);
  const asked = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  expect(Object.fromEntries(asked)).toEqual({
    NSCameraUsageDescription: reason,
    NSLocationWhenInUseUsageDescription: reason,
    NSMicrophoneUsageDescription: reason,
    NSPhotoLibraryUsageDescription: reason,
  });
  expect(ios.entitlements).toEqual({});
});

it('allows no plain HTTP', () => {
  expect(android.manifest.manifest.application[0].$['android:usesCleartextTraffic']).toBe('false');
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

it('opens our links, and has every picture that it names', () => {
  expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('squashsocial');
  expect(JSON.stringify(android.manifest)).toContain('"android:scheme":"squashsocial"');
  const named = new Set(JSON.stringify(expo).match(/(?<=\.\/assets\/)[^"]+/g));
  expect(readdirSync(join(APP, 'assets'))).toEqual(expect.arrayContaining([...named]));
});

it('raises the size of async storage with the setting that the library reads', () => {
  const key = 'AsyncStorage_db_size_in_MB';
  const library = join(ROOT, 'node_modules/@react-native-async-storage/async-storage');
  expect(readFileSync(join(library, 'android/config.gradle'), 'utf8')).toContain(`'${key}'`);
  expect(android.gradleProperties).toContainEqual({ type: 'property', key, value: '100' });
});

it.each([
  ['android', undefined, 'It is not set'],
  ['ios', 'http://squash.example', 'It is http://squash.example'],
])('makes no %s release bundle for the address %s', (platform, EXPO_PUBLIC_API_URL, message) => {
  const args = ['export', '--platform', platform, '--output-dir', '.expo/refused'];
  const { status, stderr } = runExpo(args, { EXPO_PUBLIC_API_URL });
  expect(stderr).toContain(`HTTPS address, such as https://squash.example. ${message}`);
  expect(status).toBe(1);
});
