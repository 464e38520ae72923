import type { AreaRoutes } from '../../navigation/areaRoutes';

declare module '../../navigation/params' {
  interface ScreenParams {
    MyVideos: undefined;
    AddVideo: undefined;
    /** Google's answer. It has no code if the person said no. */
    YoutubeConsent: { code?: string; state?: string } | undefined;
  }
}

const access = 'user';

export const routes: AreaRoutes = {
  screens: {
    MyVideos: { title: 'My Videos', path: 'videos', access, load: () => import('./MyVideos') },
    AddVideo: {
      title: 'Add a video',
      path: 'videos/new',
      access,
      load: () => import('./AddVideo'),
    },
    YoutubeConsent: {
      title: 'Connect YouTube',
      path: 'youtube-consent',
      access,
      load: () => import('./YoutubeConsent'),
    },
  },
  menu: [{ label: 'My Videos', icon: 'videocam-outline', path: '/videos', order: 60 }],
};
