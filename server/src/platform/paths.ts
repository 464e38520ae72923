import { fileURLToPath } from 'node:url';

const inPackage = (path: string): string =>
  fileURLToPath(new URL(`../../../${path}`, import.meta.url));

export const MIGRATIONS_FOLDER = inPackage('server/migrations');
export const WEB_APP_FOLDER = inPackage('app/dist');
