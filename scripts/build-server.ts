// Bundles the server and core into the `squash-social` command. Libraries stay outside the bundle,
// and npm installs them from the root package.json.
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import manifest from '../package.json';
import { ROOT } from './expo';

const libraries = Object.keys(manifest.dependencies);

await rm(join(ROOT, 'server/dist'), { recursive: true, force: true });
const { metafile } = await build({
  absWorkingDir: ROOT,
  entryPoints: ['server/src/cli.ts'],
  outdir: 'server/dist/bin',
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  external: libraries,
  metafile: true,
});

const unlisted = Object.keys(metafile.inputs).find((file) => file.includes('node_modules/'));
if (unlisted) throw new Error(`The server uses ${unlisted}. List its package in "dependencies".`);
