import type { AreaRoutes } from '../../navigation/areaRoutes';

declare module '../../navigation/params' {
  interface ScreenParams {
    Rankings: { tab?: string } | undefined;
  }
}

export const routes: AreaRoutes = {
  screens: {
    Rankings: {
      title: 'Rankings',
      path: 'rankings',
      access: 'user',
      load: () => import('./Rankings'),
    },
  },
  menu: [
    { label: 'Rankings', icon: 'podium-outline', path: '/rankings', order: 30, shortcut: true },
  ],
};
