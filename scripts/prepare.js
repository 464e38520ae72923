// npm runs `prepare` after an install in a clone, and also when it makes a package of the clone:
// for `npm pack`, or to install from a git URL. Only a package needs a build.
import { existsSync } from 'node:fs';
import { installIfStale, recordInstall, runNpm } from './dependencies.js';

const { npm_package_resolved, npm_config_global, npm_config_install_links, _PACOTE_NO_PREPARE_ } =
  process.env;

if (npm_package_resolved) {
  installIfStale();
  runNpm('run build:server');
  runNpm('run build:web');
  // For a global install from git, npm links to a temporary clone and then deletes it. Leave a copy.
  if (npm_config_global && _PACOTE_NO_PREPARE_ && !npm_config_install_links) {
    runNpm('install --global --install-links --ignore-scripts .');
  }
} else if (existsSync('node_modules/tsx')) {
  // The development tools came too, so `npm start` and `npm test` need not install again.
  recordInstall();
}
