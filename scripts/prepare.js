// npm runs `prepare` after an install in a clone, and also when it makes a package of the clone:
// for `npm pack`, or to install from a git URL. Only a package needs a build.
import { execSync } from 'node:child_process';
import { existsSync, mkdirSync, realpathSync, rmSync, unlinkSync } from 'node:fs';
import { join } from 'node:path';
import { installIfStale, recordInstall, runNpm } from './dependencies.js';

const { npm_package_resolved, npm_package_name, npm_config_global, _PACOTE_NO_PREPARE_ } =
  process.env;

function build() {
  installIfStale();
  runNpm('run build:server');
  runNpm('run build:web');
}

/**
 * To install globally from git, npm turns the package's folder into a link to a temporary clone,
 * while it is still unpacking the libraries there, and later deletes the clone.
 */
function linkToTemporaryClone() {
  if (!npm_config_global || !_PACOTE_NO_PREPARE_) return undefined;
  const folder = join(execSync('npm root --global', { encoding: 'utf8' }).trim(), npm_package_name);
  return existsSync(folder) && realpathSync(folder) === process.cwd() ? folder : undefined;
}

const link = linkToTemporaryClone();

if (link) {
  // Keep that unpacking out of the clone, then put a whole copy in place of what it left.
  unlinkSync(link);
  mkdirSync(link, { recursive: true });
  build();
  rmSync(link, { recursive: true });
  runNpm('install --global --install-links --ignore-scripts .');
} else if (npm_package_resolved) {
  build();
} else if (existsSync('node_modules/tsx')) {
  // The development tools came too, so `npm start` and `npm test` need not install again.
  recordInstall();
}
