import { createRequire } from 'node:module';

interface MenuEntry {
  label: string;
  path: string;
}

interface Area {
  tabs?: object;
  screens?: object;
  menu?: MenuEntry[];
  staffTools?: MenuEntry[];
}

/** What each area of the app registers. The app's package is CommonJS, so it is required. */
export const areas: Area[] = createRequire(import.meta.url)('../../app/src/navigation/areas').areas;
