import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

type Reply = string | Buffer | ((response: ServerResponse) => unknown);

export interface FeedSite {
  /** Serves a reply at the path from now on, and gives its address. */
  serve(path: string, reply: Reply): string;
  requests: string[];
  stop(): void;
}

export async function startFeedSite(): Promise<FeedSite> {
  const replies = new Map<string, Reply>();
  const requests: string[] = [];
  const server = createServer(({ url = '' }, response) => {
    requests.push(url);
    const reply = replies.get(url) ?? '';
    if (typeof reply === 'function') reply(response);
    else response.end(reply);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    requests,
    serve(path, reply) {
      replies.set(path, reply);
      return `http://127.0.0.1:${(server.address() as AddressInfo).port}${path}`;
    },
    stop: () => server.close().closeAllConnections(),
  };
}

export const rssItem = (title: string, link: string, more = ''): string =>
  `<item><title>${title}</title><link>${link}</link>${more}</item>`;

export const rss = (...items: string[]): string =>
  `<rss version="2.0"><channel><title>Test Wire</title>${items.join('')}</channel></rss>`;
