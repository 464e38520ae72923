import { fileURLToPath } from 'node:url';

/** This file and the installed bundle, in server/dist/bin, both lie three folders deep. */
export const inPackage = (path: string): string =>
  fileURLToPath(new URL(`../../../${path}`, import.meta.url));

export const MIGRATIONS_FOLDER = inPackage('server/migrations');
export const WEB_APP_FOLDER = inPackage('app/dist');
