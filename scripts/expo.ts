import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));
export const APP = fileURLToPath(new URL('../app', import.meta.url));

export const EXPO_CLI = createRequire(`${APP}/`).resolve('expo/bin/cli');
/** No account, and no calls to Expo. */
export const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Starts Expo's command line in the app's folder. */
export const startExpo = (args: string[], settings: NodeJS.ProcessEnv = {}): ChildProcess =>
  spawn(process.execPath, [EXPO_CLI, ...args], {
    cwd: APP,
    stdio: 'inherit',
    env: { ...process.env, ...OFFLINE, ...settings },
  });

export async function runExpo(args: string[], settings?: NodeJS.ProcessEnv): Promise<void> {
  const [code] = await once(startExpo(args, settings), 'exit');
  if (code !== 0) throw new Error(`expo ${args.join(' ')} failed`);
}
