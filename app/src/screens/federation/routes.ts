import type { AreaRoutes } from '../../navigation/areaRoutes';

declare module '../../navigation/params' {
  interface ScreenParams {
    Following: { tab?: string } | undefined;
    FederationPlayerPage: { id: string };
    FederationClaims: undefined;
  }
}

export const routes: AreaRoutes = {
  screens: {
    Following: {
      title: 'Following',
      path: 'following',
      access: 'user',
      load: () => import('./Following'),
    },
    FederationPlayerPage: {
      title: 'Federation player',
      path: 'federation/players/:id',
      access: 'user',
      load: () => import('./FederationPlayerPage'),
    },
    FederationClaims: {
      title: 'Federation IDs',
      path: 'staff/federation-ids',
      access: 'staff',
      load: () => import('./FederationClaims'),
    },
  },
  menu: [
    { label: 'Following', icon: 'eye-outline', path: '/following', order: 10, shortcut: true },
  ],
  staffTools: [
    {
      label: 'Verify federation IDs',
      detail: 'Attach rankings and titles to a profile',
      icon: 'shield-checkmark-outline',
      path: '/staff/federation-ids',
      order: 25,
    },
  ],
};
