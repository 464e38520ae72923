// Plain JavaScript: this runs before any dependency exists.
import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

const STAMP = 'node_modules/.lockfile-hash';
const lockfileHash = () =>
  createHash('sha256').update(readFileSync('package-lock.json')).digest('hex');

/** Prints to standard error, because scripts read the result of `npm pack` from standard output. */
export const runNpm = (args) =>
  // An outer `npm install --global` or `npm pack --dry-run` hands its flags down.
  execSync(`npm --no-global --no-dry-run --loglevel=error ${args}`, { stdio: ['ignore', 2, 2] });

export const recordInstall = () => writeFileSync(STAMP, lockfileHash());

export function installIfStale() {
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === lockfileHash()) return;
  runNpm('ci --include=dev --ignore-scripts --no-audit --no-fund');
  recordInstall();
}
