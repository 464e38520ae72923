import type { AreaRoutes } from '../../navigation/areaRoutes';

declare module '../../navigation/params' {
  interface ScreenParams {
    MatchHistory: undefined;
    MatchPage: { id: string };
    /** With `challengeId`, the result settles that ladder challenge against `opponentId`. */
    RecordMatch: { opponentId?: string; challengeId?: string } | undefined;
    HeadToHead: { id: string };
    DisputeForm: { id: string };
    SettlementForm: { id: string };
    DisputeList: undefined;
  }
}

const access = 'user';

export const routes: AreaRoutes = {
  screens: {
    MatchHistory: {
      title: 'Match history',
      path: 'matches',
      access,
      load: () => import('./MatchHistory'),
    },
    MatchPage: { title: 'Match', path: 'matches/:id', access, load: () => import('./MatchPage') },
    RecordMatch: {
      title: 'Record match',
      path: 'record-match',
      access,
      load: () => import('./RecordMatch'),
    },
    HeadToHead: {
      title: 'Head-to-head',
      path: 'head-to-head/:id',
      access,
      load: () => import('./HeadToHead'),
    },
    DisputeForm: {
      title: 'Dispute result',
      path: 'matches/:id/dispute',
      access,
      load: () => import('./DisputeForm'),
    },
    SettlementForm: {
      title: 'Settle dispute',
      path: 'matches/:id/settle',
      access,
      load: () => import('./SettlementForm'),
    },
    DisputeList: {
      title: 'Disputes',
      path: 'disputes',
      access,
      load: () => import('./DisputeList'),
    },
  },
  homeSections: [{ order: 20, access, load: () => import('./ResultsToConfirm') }],
  menu: [
    { label: 'Match history', icon: 'time-outline', path: '/matches', order: 40, shortcut: true },
  ],
  staffTools: [
    {
      label: 'Disputes',
      detail: 'Settle contested match results',
      icon: 'flag-outline',
      path: '/disputes',
      order: 40,
    },
  ],
};
