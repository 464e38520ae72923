import type { AreaRoutes } from '../../navigation/areaRoutes';

declare module '../../navigation/params' {
  interface ScreenParams {
    MyLeagues: undefined;
    NewLeague: undefined;
    LeaguePage: { id: string; tab?: string };
    ReviseLeague: { id: string };
    NewTeam: { id: string };
    TeamPage: { id: string };
    ReviseTeam: { id: string };
    TiePage: { id: string };
    ScheduleForm: { id: string };
    LineUpForm: { id: string; side: string };
    RubberForm: { id: string; rubberId: string };
  }
}

const access = 'user';

export const routes: AreaRoutes = {
  screens: {
    MyLeagues: { title: 'Leagues', path: 'leagues', access, load: () => import('./MyLeagues') },
    NewLeague: {
      title: 'New league',
      path: 'new-league',
      access,
      load: () => import('./NewLeague'),
    },
    LeaguePage: {
      title: 'League',
      path: 'leagues/:id',
      access,
      load: () => import('./LeaguePage'),
    },
    ReviseLeague: {
      title: 'Edit league',
      path: 'leagues/:id/edit',
      access,
      load: () => import('./ReviseLeague'),
    },
    NewTeam: {
      title: 'Add team',
      path: 'leagues/:id/new-team',
      access,
      load: () => import('./NewTeam'),
    },
    TeamPage: { title: 'Team', path: 'teams/:id', access, load: () => import('./TeamPage') },
    ReviseTeam: {
      title: 'Edit team',
      path: 'teams/:id/edit',
      access,
      load: () => import('./ReviseTeam'),
    },
    TiePage: { title: 'Tie', path: 'ties/:id', access, load: () => import('./TiePage') },
    ScheduleForm: {
      title: 'Schedule tie',
      path: 'ties/:id/schedule',
      access,
      load: () => import('./ScheduleForm'),
    },
    LineUpForm: {
      title: 'Line-up',
      path: 'ties/:id/line-ups/:side',
      access,
      load: () => import('./LineUpForm'),
    },
    RubberForm: {
      title: 'Enter result',
      path: 'ties/:id/rubbers/:rubberId',
      access,
      load: () => import('./RubberForm'),
    },
  },
  homeSections: [{ order: 50, access, load: () => import('./NextInLeagues') }],
  menu: [{ label: 'Leagues', icon: 'shield-outline', path: '/leagues', order: 20, shortcut: true }],
  background: [{ access, load: () => import('./ResultUploads') }],
};
