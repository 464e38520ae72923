import type { AreaRoutes } from '../../navigation/areaRoutes';

declare module '../../navigation/params' {
  interface ScreenParams {
    StaffTools: undefined;
  }
}

export const routes: AreaRoutes = {
  tabs: { Home: { access: 'public', load: () => import('./Home') } },
  screens: {
    StaffTools: {
      title: 'Staff tools',
      path: 'staff',
      access: 'staff',
      load: () => import('./StaffTools'),
    },
  },
};
