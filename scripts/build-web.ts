import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { APP, ROOT, runExpo } from './expo';
import { splitSharedCode } from './split-shared-code';

const BASE_PATH = '/app';
const DIST = join(APP, 'dist');
/** Built aside and then moved, so that a failed build leaves the last good one in place. */
const DRAFT = join(APP, '.expo', 'web-draft');
const STAMP = '.sources';

const SOURCE_FOLDERS = ['app/src', 'app/assets', 'app/public', 'core/src'];
const SOURCE_FILES = [
  'app/index.ts',
  'app/app.json',
  'app/app.config.ts',
  'app/babel.config.js',
  'app/metro.config.js',
  'package-lock.json',
  'scripts/build-web.ts',
  'scripts/split-shared-code.ts',
];

async function filesIn(folder: string): Promise<string[]> {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => join(parentPath, name));
}

async function fingerprintSources(): Promise<string> {
  const found = await Promise.all(SOURCE_FOLDERS.map((folder) => filesIn(join(ROOT, folder))));
  const sources = [...SOURCE_FILES.map((file) => join(ROOT, file)), ...found.flat()];
  const hash = createHash('sha256');
  for (const file of sources.filter((name) => !/\.test\.tsx?$/.test(name)).sort()) {
    hash.update(relative(ROOT, file)).update(await readFile(file));
  }
  return hash.digest('hex');
}

async function writeServiceWorker(): Promise<void> {
  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    swDest: join(DRAFT, 'sw.js'),
    globDirectory: DRAFT,
    globPatterns: ['**/*.{html,js,css,ttf,png,ico}'],
    // The default leaves out node_modules, which is in the path of the fonts.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 5 * 1024 * 1024,
    dontCacheBustURLsMatching: /[\da-f]{32}/,
    navigateFallback: `${BASE_PATH}/index.html`,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    clientsClaim: true,
    skipWaiting: true,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

async function writeCompressedTwins(file: string): Promise<void> {
  const content = await readFile(file);
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content, { params }));
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
}

const fingerprint = await fingerprintSources();
const stamp = join(DIST, STAMP);

if (!existsSync(stamp) || (await readFile(stamp, 'utf8')) !== fingerprint) {
  console.log('Building the browser app…');
  await runExpo(['export', '--platform', 'web', '--output-dir', DRAFT], {
    WEB_BASE_PATH: BASE_PATH,
  });
  await splitSharedCode(DRAFT, BASE_PATH);
  await writeServiceWorker();
  const compressible = (await filesIn(DRAFT)).filter((file) => /\.(html|js|css|ttf)$/.test(file));
  await Promise.all(compressible.map(writeCompressedTwins));
  await writeFile(join(DRAFT, STAMP), fingerprint);
  await rm(DIST, { recursive: true, force: true });
  await rename(DRAFT, DIST);
}
