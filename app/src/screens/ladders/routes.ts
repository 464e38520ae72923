import type { AreaRoutes } from '../../navigation/areaRoutes';

declare module '../../navigation/params' {
  interface ScreenParams {
    ClubStandings: { id: string; tab?: string };
  }
}

export const routes: AreaRoutes = {
  screens: {
    ClubStandings: {
      title: 'Club ladder',
      path: 'clubs/:id/ladder',
      access: 'user',
      load: () => import('./ClubStandings'),
    },
  },
  homeSections: [{ order: 25, access: 'user', load: () => import('./OpenChallenges') }],
};
