import type { AreaRoutes } from '../../navigation/areaRoutes';

declare module '../../navigation/params' {
  interface ScreenParams {
    OlympicNews: undefined;
    NewsFeeds: undefined;
    AddNewsFeed: undefined;
  }
}

export const routes: AreaRoutes = {
  screens: {
    OlympicNews: {
      title: 'Olympic news',
      path: 'news',
      access: 'public',
      load: () => import('./OlympicNews'),
    },
    NewsFeeds: {
      title: 'News feeds',
      path: 'staff/news-feeds',
      access: 'staff',
      load: () => import('./NewsFeeds'),
    },
    AddNewsFeed: {
      title: 'Add a feed',
      path: 'staff/news-feeds/new',
      access: 'staff',
      load: () => import('./AddNewsFeed'),
    },
  },
  menu: [{ label: 'Olympic news', icon: 'newspaper-outline', path: '/news', order: 70 }],
  staffTools: [
    {
      label: 'News feeds',
      detail: 'The sites that Olympic news is read from',
      icon: 'logo-rss',
      path: '/staff/news-feeds',
      order: 70,
    },
  ],
};
