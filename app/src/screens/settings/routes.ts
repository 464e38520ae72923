import type { AreaRoutes } from '../../navigation/areaRoutes';

declare module '../../navigation/params' {
  interface ScreenParams {
    Settings: undefined;
    NotificationKinds: undefined;
    QueuedAlerts: undefined;
    WhatWeCollect: undefined;
    DataCredits: undefined;
    DataDeletion: undefined;
  }
}

export const routes: AreaRoutes = {
  screens: {
    Settings: {
      title: 'Settings',
      path: 'settings',
      access: 'user',
      load: () => import('./Settings'),
    },
    NotificationKinds: {
      title: 'Notifications',
      path: 'settings/notifications',
      access: 'user',
      load: () => import('./NotificationKinds'),
    },
    QueuedAlerts: {
      title: 'Queued alerts',
      path: 'settings/alerts',
      access: 'user',
      load: () => import('./QueuedAlerts'),
    },
    WhatWeCollect: {
      title: 'What we collect',
      path: 'privacy',
      access: 'public',
      load: () => import('./WhatWeCollect'),
    },
    DataCredits: {
      title: 'Credits for data',
      path: 'credits',
      access: 'public',
      load: () => import('./DataCredits'),
    },
    DataDeletion: {
      title: 'Data deletion',
      path: 'settings/deletion',
      access: 'user',
      load: () => import('./DataDeletion'),
    },
  },
  menu: [{ label: 'Settings', icon: 'settings-outline', path: '/settings', order: 95 }],
};
