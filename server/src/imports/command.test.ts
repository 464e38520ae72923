import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { CLI_SCRIPT } from '../testing/serverProcess';

const folder = mkdtempSync(join(tmpdir(), 'squash-import-'));
const file = join(folder, 'season list.csv');
afterAll(() => rmSync(folder, { recursive: true }));

const importFile = (...args: string[]) =>
  spawnSync(process.execPath, ['--import', 'tsx', CLI_SCRIPT, 'import', ...args], {
    env: { DATA_DIR: join(folder, 'data'), SEED: 'none' },
    encoding: 'utf8',
  });

it('saves only with --commit, and prints old and new', () => {
  writeFileSync(file, 'Name,City,Dates\nBanyan Open,Pune,5-8 Feb\n,Pune,9 Feb');
  const committed = importFile('calendar', file, '--year', '2027', '--commit');
  expect(committed.stdout).toContain('Row 3: The tournament has no name');
  expect(committed.stdout).toContain('Imported: 1 new, 0 changed, 0 unchanged, 1 problem');

  writeFileSync(file, 'Name,City,Dates\nBanyan Open,Indore,5-8 Feb 2027');
  expect(importFile(file).stdout).toMatch(/City: Pune → Indore\s+Preview: 0 new, 1 changed/);
  expect(JSON.parse(importFile(file, '--json').stdout)).toMatchObject({ updated: 1 });
});

it.each([
  [[join(folder, 'absent.csv')], /^Cannot read .*absent\.csv/],
  [[file, '--year', 'soon'], /^year: Give the year/],
])('fails with a message for %j', (args, message) => {
  expect(importFile(...args)).toMatchObject({ status: 1, stderr: expect.stringMatching(message) });
});
