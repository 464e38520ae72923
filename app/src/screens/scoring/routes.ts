import type { AreaRoutes } from '../../navigation/areaRoutes';

declare module '../../navigation/params' {
  interface ScreenParams {
    MarkedMatch: { id: string };
  }
}

export const routes: AreaRoutes = {
  tabs: { Score: { access: 'public', load: () => import('./ScoreTab') } },
  screens: {
    MarkedMatch: {
      title: 'Console',
      path: 'score/:id',
      access: 'public',
      load: () => import('./MarkedMatch'),
    },
  },
  background: [{ access: 'public', load: () => import('./ScoringBackground') }],
};
