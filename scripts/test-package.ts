// Installs the package outside the checkout, from `npm pack` and from a git URL (so the last commit),
// and uses every command of each install. One is global and one is a project's dependency;
// `--swap` tries them the other way round.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { startCommand } from '../server/src/testing/serverProcess';
import { ROOT } from './expo';

const BUILD_TOOLS = /(^|\/)node_modules\/(expo|react-native|typescript|tsx|esbuild|drizzle-kit)$/;
const CALENDAR = 'Name,City,Dates\nBanyan Open,Poona,5-8 Feb 2099\n';

const swap = process.argv.includes('--swap');
const scratch = mkdtempSync(join(tmpdir(), 'squash-package-'));

function run(cwd: string, command: string, args: string[], settings?: NodeJS.ProcessEnv): string {
  const env = settings ? { PATH: process.env.PATH, ...settings } : process.env;
  return execFileSync(command, args, { cwd, env, encoding: 'utf8', stdio: ['ignore', 'pipe', 2] });
}

async function fetchText(url: string): Promise<string> {
  const response = await fetch(url);
  assert.equal(response.status, 200, url);
  return response.text();
}

async function checkServing(origin: string): Promise<void> {
  await fetchText(`${origin}/health`);
  assert.match(await fetchText(`${origin}/tournaments?city=Pune&q=Banyan`), /Banyan Open/);
  assert.match(await fetchText(`${origin}/`), /<script/);
  // The service worker lists every file of the browser app.
  const files = [...(await fetchText(`${origin}/app/sw.js`)).matchAll(/url:"([^"]+)"/g)];
  assert.ok(files.some(([, file]) => file?.endsWith('.ttf')));
  for (const [, file] of files) await fetchText(`${origin}/app/${file}`);
}

async function checkInstall(prefix: string, command: string, packageFolder: string): Promise<void> {
  const installed = readdirSync(prefix, { recursive: true, encoding: 'utf8' });
  assert.deepEqual(
    installed.filter((path) => BUILD_TOOLS.test(path)),
    [],
  );
  // Some parts load only in production or on PostgreSQL.
  const bundle = join(packageFolder, 'server/dist/bin');
  const parts = readdirSync(bundle).filter((name) => name !== 'cli.js');
  const imports = parts.map((name) => `import './${name}';`).join('');
  run(bundle, process.execPath, ['--input-type=module', '-e', imports], {});

  writeFileSync(join(prefix, 'calendar.csv'), CALENDAR);
  assert.match(run(prefix, command, ['import', 'calendar.csv', '--commit'], {}), /1 new/);
  run(prefix, command, ['backup', 'saved.tar.gz'], {});
  const settings = { DATA_DIR: join(prefix, 'restored'), PORT: '0' };
  run(prefix, command, ['restore', 'saved.tar.gz'], settings);
  const server = await startCommand(command, [], settings);
  await checkServing(server.origin).finally(() => server.stop());
}

async function installAndCheck(source: string, { global }: { global: boolean }): Promise<void> {
  const prefix = mkdtempSync(join(scratch, 'install-'));
  if (!global) writeFileSync(join(prefix, 'package.json'), '{}');
  const flags = ['--loglevel=error', '--prefer-offline', ...(global ? ['--global'] : [])];
  run(prefix, 'npm', ['install', '--prefix', prefix, ...flags, source]);
  const [bin, modules] = global
    ? ['bin', 'lib/node_modules']
    : ['node_modules/.bin', 'node_modules'];
  await checkInstall(
    prefix,
    join(prefix, bin, 'squash-social'),
    join(prefix, modules, 'squash-social'),
  );
  console.log(`Works: npm install ${global ? '--global ' : ''}${source}`);
}

try {
  const tarball = run(ROOT, 'npm', ['pack', '--silent', '--pack-destination', scratch]).trim();
  await installAndCheck(join(scratch, tarball), { global: !swap });
  await installAndCheck(`git+${pathToFileURL(ROOT).href}`, { global: swap });
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
