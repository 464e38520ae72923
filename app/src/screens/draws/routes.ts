import type { AreaRoutes } from '../../navigation/areaRoutes';

declare module '../../navigation/params' {
  interface ScreenParams {
    DrawMatchPage: { id: string };
    DrawResultForm: { id: string };
    MatchSlotForm: { id: string };
    OrganiserDesk: { id: string };
    LocalTournaments: undefined;
    NewLocalTournament: undefined;
    EditLocalTournament: { id: string };
  }
}

const access = 'user';

export const routes: AreaRoutes = {
  screens: {
    DrawMatchPage: {
      title: 'Match',
      path: 'draw-matches/:id',
      access,
      load: () => import('./DrawMatchPage'),
    },
    DrawResultForm: {
      title: 'Result',
      path: 'draw-matches/:id/result',
      access,
      load: () => import('./DrawResultForm'),
    },
    MatchSlotForm: {
      title: 'Time and court',
      path: 'draw-matches/:id/schedule',
      access,
      load: () => import('./MatchSlotForm'),
    },
    OrganiserDesk: {
      title: 'Organise',
      path: 'tournaments/:id/organise',
      access,
      load: () => import('./OrganiserDesk'),
    },
    LocalTournaments: {
      title: 'Local tournaments',
      path: 'local-tournaments',
      access,
      load: () => import('./LocalTournaments'),
    },
    NewLocalTournament: {
      title: 'New local tournament',
      path: 'local-tournaments/new',
      access,
      load: () => import('./NewLocalTournament'),
    },
    EditLocalTournament: {
      title: 'Edit tournament',
      path: 'local-tournaments/:id/edit',
      access,
      load: () => import('../tournaments/EditTournament'),
    },
  },
  homeSections: [{ order: 10, access, load: () => import('./NextMatches') }],
  menu: [
    {
      label: 'Local tournaments',
      icon: 'git-network-outline',
      path: '/local-tournaments',
      order: 25,
    },
  ],
};
