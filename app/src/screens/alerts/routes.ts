import type { AreaRoutes } from '../../navigation/areaRoutes';

declare module '../../navigation/params' {
  interface ScreenParams {
    Alerts: undefined;
  }
}

export const routes: AreaRoutes = {
  screens: {
    Alerts: { title: 'Alerts', path: 'alerts', access: 'user', load: () => import('./AlertList') },
  },
  menu: [{ label: 'Alerts', icon: 'notifications-outline', path: '/alerts', order: 80 }],
  background: [{ access: 'user', load: () => import('./AlertDelivery') }],
};
