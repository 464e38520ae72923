import type { AreaRoutes } from '../../navigation/areaRoutes';

declare module '../../navigation/params' {
  interface ScreenParams {
    LiveSetUp: { tournamentId?: string } | undefined;
    CourtStreamForm: { tournamentId: string; court: string };
  }
}

export const routes: AreaRoutes = {
  screens: {
    LiveSetUp: {
      title: 'Live scores',
      path: 'staff/live',
      access: 'staff',
      load: () => import('./LiveSetUp'),
    },
    CourtStreamForm: {
      title: 'Livestream',
      path: 'staff/live/:tournamentId/courts/:court',
      access: 'staff',
      load: () => import('./CourtStreamForm'),
    },
  },
  staffTools: [
    {
      label: 'Live scores and streams',
      detail: 'The Squore feed, and a livestream link for each court',
      icon: 'radio-outline',
      path: '/staff/live',
      order: 20,
    },
  ],
};
