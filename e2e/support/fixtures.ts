import { test as base, type BrowserContext, type Page } from '@playwright/test';
import type { TestUser } from '@squash/server/testing/apiClient';
import { startServerProcess, type ServerProcess } from '@squash/server/testing/serverProcess';
import { PHONE, storeSession } from './browser';

export { expect } from '@playwright/test';

interface WorkerFixtures {
  demoServer: ServerProcess;
}

interface Fixtures {
  /** Set with `test.use` to give each test a server of its own, as moving the clock needs. */
  serverSettings: Record<string, string> | undefined;
  /** The demo server that tests share, unless `serverSettings` is set. */
  server: ServerProcess;
  /**
   * Opens an app path, such as `/tournaments`, on a phone of its own.
   * A null user is signed out, and a null path leaves the page blank.
   */
  openAs(user: TestUser | null, path?: string | null): Promise<Page>;
}

export const test = base.extend<Fixtures, WorkerFixtures>({
  demoServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern for dependencies
    async ({}, use) => {
      const server = await startServerProcess({ SEED: 'demo' });
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  serverSettings: [undefined, { option: true }],
  server: async ({ serverSettings, demoServer }, use) => {
    const own = serverSettings && (await startServerProcess(serverSettings));
    await use(own ?? demoServer);
    await own?.stop();
  },
  baseURL: ({ server }, use) => use(server.origin),
  openAs: async ({ browser, server }, use) => {
    const phones: BrowserContext[] = [];
    const crashes: Error[] = [];
    await use(async (user, path = '/') => {
      const phone = await browser.newContext({ ...PHONE, baseURL: server.origin });
      phones.push(phone);
      if (user) await storeSession(phone, user);
      const page = await phone.newPage();
      page.on('pageerror', (error) => crashes.push(error));
      if (path !== null) await page.goto(`/app${path}`);
      return page;
    });
    await Promise.all(phones.map((phone) => phone.close()));
    if (crashes[0]) throw crashes[0];
  },
});
