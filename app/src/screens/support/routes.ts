import type { AreaRoutes } from '../../navigation/areaRoutes';

declare module '../../navigation/params' {
  interface ScreenParams {
    SupportChat: undefined;
    SupportInbox: undefined;
    SupportAnswer: { id: string };
  }
}

export const routes: AreaRoutes = {
  screens: {
    SupportChat: {
      title: 'Support',
      path: 'support',
      access: 'user',
      load: () => import('./SupportChat'),
    },
    SupportInbox: {
      title: 'Support inbox',
      path: 'staff/support',
      access: 'staff',
      load: () => import('./SupportInbox'),
    },
    SupportAnswer: {
      title: 'Support',
      path: 'staff/support/:id',
      access: 'staff',
      load: () => import('./SupportAnswer'),
    },
  },
  menu: [{ label: 'Support', icon: 'help-buoy-outline', path: '/support', order: 90 }],
  staffTools: [
    {
      label: 'Support inbox',
      detail: 'Answer what players have written',
      icon: 'help-buoy-outline',
      path: '/staff/support',
      order: 44,
    },
  ],
};
