import type { ImportKind } from '@squash/core/imports/kinds';
import type { AreaRoutes } from '../../navigation/areaRoutes';

declare module '../../navigation/params' {
  interface ScreenParams {
    SpreadsheetImport: { kind?: ImportKind; tournamentId?: string } | undefined;
    ImportReview: undefined;
  }
}

export const routes: AreaRoutes = {
  screens: {
    SpreadsheetImport: {
      title: 'Import',
      path: 'staff/import',
      access: 'staff',
      load: () => import('./SpreadsheetImport'),
    },
    ImportReview: {
      title: 'Import report',
      path: 'staff/import-report',
      access: 'staff',
      load: () => import('./ImportReview'),
    },
  },
  staffTools: [
    {
      label: 'Import a spreadsheet',
      detail: 'The tournament calendar and other federation lists',
      icon: 'cloud-upload-outline',
      path: '/staff/import',
      order: 10,
    },
  ],
};
