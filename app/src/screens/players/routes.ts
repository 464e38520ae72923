import type { AreaRoutes } from '../../navigation/areaRoutes';

declare module '../../navigation/params' {
  interface ScreenParams {
    PlayerPage: { id: string };
    AskToPlay: { id: string };
    ReportPlayer: { id: string };
    RequestInbox: { box?: string } | undefined;
    RequestChat: { id: string };
    PostOpenGame: undefined;
    BlockedPlayers: undefined;
    PlayerReports: undefined;
  }
}

const access = 'user';

export const routes: AreaRoutes = {
  screens: {
    PlayerPage: {
      title: 'Player',
      path: 'players/:id',
      access,
      load: () => import('./PlayerPage'),
    },
    AskToPlay: {
      title: 'Ask to play',
      path: 'players/:id/ask',
      access,
      load: () => import('./AskToPlay'),
    },
    ReportPlayer: {
      title: 'Report player',
      path: 'players/:id/report',
      access,
      load: () => import('./ReportPlayer'),
    },
    RequestInbox: {
      title: 'Requests',
      path: 'requests',
      access,
      load: () => import('./RequestInbox'),
    },
    RequestChat: {
      title: 'Chat',
      path: 'requests/:id',
      access,
      load: () => import('./RequestChat'),
    },
    PostOpenGame: {
      title: 'Post open game',
      path: 'open-games/new',
      access,
      load: () => import('./PostOpenGame'),
    },
    BlockedPlayers: {
      title: 'Blocked players',
      path: 'blocked',
      access,
      load: () => import('./BlockedPlayers'),
    },
    PlayerReports: {
      title: 'Reports',
      path: 'staff/reports',
      access: 'staff',
      load: () => import('./PlayerReports'),
    },
  },
  tabs: { Play: { access, load: () => import('./PlayTab') } },
  homeSections: [{ order: 21, access, load: () => import('./WaitingRequests') }],
  menu: [
    { label: 'Requests and chats', icon: 'chatbubbles-outline', path: '/requests', order: 50 },
  ],
  staffTools: [
    {
      label: 'Reports',
      detail: 'Read what players have reported',
      icon: 'warning-outline',
      path: '/staff/reports',
      order: 45,
    },
  ],
  background: [{ access, load: () => import('./RequestUpdates') }],
};
