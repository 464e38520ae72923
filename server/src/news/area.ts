import { DONE } from '@squash/core/api/fields';
import { newsApi } from '@squash/core/news/api';
import type { Area } from '../platform/area';
import { checkDueFeeds } from './checking';
import { seedNews } from './demo';
import { addFeed, checkFeedNow, listFeeds, removeFeed } from './feeds';
import { listNews } from './stories';

export const newsArea: Area = {
  routes(route) {
    route(newsApi.list, ({ context, query }) => listNews(context, query));
    route(newsApi.feeds, ({ context, query }) => listFeeds(context, query));
    route(newsApi.addFeed, ({ context, body }) => addFeed(context, body.url));
    route(newsApi.checkFeed, ({ context, params }) => checkFeedNow(context, params.id));
    route(newsApi.removeFeed, ({ context, params }) =>
      removeFeed(context, params.id).then(() => DONE),
    );
  },
  jobs: { checkDueFeeds },
  seedDemo: seedNews,
};
