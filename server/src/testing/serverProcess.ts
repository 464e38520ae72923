import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { Environment } from '../platform/config';
import { overHttp, STAFF_EMAIL, testApi, type TestApi } from './apiClient';

export interface RunningProcess {
  origin: string;
  child: ChildProcess;
  /** The first megabyte that it has printed, to either stream. */
  output(): string;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

export interface ServerProcess extends RunningProcess, TestApi {}

const OUTPUT_KEPT = 1024 * 1024;

export const CLI_SCRIPT = fileURLToPath(new URL('../cli.ts', import.meta.url));

/** Runs a server, and waits until it prints its loopback address. */
export async function startCommand(
  command: string,
  args: string[],
  settings: Environment,
): Promise<RunningProcess> {
  const child = spawn(command, args, {
    env: { PATH: process.env.PATH, ...settings },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let printed = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (output: Buffer) => {
      if (printed.length < OUTPUT_KEPT) printed += output.toString();
    });
  }
  child.stderr.on('data', (output: Buffer) => process.stderr.write(output));
  const exited = once(child, 'close');
  const origin = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', (output: Buffer) => {
      const address = /http:\/\/127\.0\.0\.1:\d+/.exec(output.toString());
      if (address) resolve(address[0]);
      else if (/"level":[56]0/.test(output.toString())) process.stderr.write(output);
    });
    void exited.then(([code]) =>
      reject(new Error(`${args.at(-1) ?? command} ended with ${code} before it served`)),
    );
  });
  return {
    origin,
    child,
    output: () => printed,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exited;
    },
  };
}

export const startScript = (script: string, settings: Environment): Promise<RunningProcess> =>
  startCommand(process.execPath, ['--import', 'tsx', script], settings);

/** The real server on a free port. Unless DATA_DIR is given, its data goes when it stops. */
export async function startServerProcess(settings: Environment = {}): Promise<ServerProcess> {
  const scratch = await mkdtemp(join(tmpdir(), 'squash-run-'));
  const running = await startScript(CLI_SCRIPT, {
    PORT: '0',
    HOST: '127.0.0.1',
    DATA_DIR: scratch,
    SEED: 'none',
    RATE_LIMIT: 'off',
    ADMIN_EMAILS: STAFF_EMAIL,
    ...settings,
  });
  return {
    ...running,
    ...testApi(overHttp(running.origin)),
    stop: (signal) =>
      running.stop(signal).then(() => rm(scratch, { recursive: true, force: true })),
  };
}
