import type { AreaRoutes } from '../../navigation/areaRoutes';

declare module '../../navigation/params' {
  interface ScreenParams {
    TournamentPage: { id: string; tab?: string };
    WatchList: undefined;
    AddTournament: undefined;
    EditTournament: { id: string };
  }
}

export const routes: AreaRoutes = {
  tabs: { Tournaments: { access: 'public', load: () => import('./TournamentCalendar') } },
  screens: {
    TournamentPage: {
      title: 'Tournament',
      path: 'tournaments/:id',
      access: 'public',
      load: () => import('./TournamentPage'),
    },
    WatchList: {
      title: 'Watch list',
      path: 'watch-list',
      access: 'user',
      load: () => import('./WatchList'),
    },
    AddTournament: {
      title: 'Add a tournament',
      path: 'staff/tournaments/new',
      access: 'staff',
      load: () => import('./AddTournament'),
    },
    EditTournament: {
      title: 'Edit tournament',
      path: 'tournaments/:id/edit',
      access: 'staff',
      load: () => import('./EditTournament'),
    },
  },
  homeSections: [{ order: 15, access: 'user', load: () => import('./TournamentOutlook') }],
  background: [{ access: 'user', load: () => import('./DeviceReminders') }],
  menu: [{ label: 'Watch list', icon: 'bookmark-outline', path: '/watch-list', order: 45 }],
  staffTools: [
    {
      label: 'Add a tournament',
      detail: 'To edit or cancel one, open its page',
      icon: 'add-circle-outline',
      path: '/staff/tournaments/new',
      order: 15,
    },
  ],
};
