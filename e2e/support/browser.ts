import type { BrowserContext, BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';
import { accountsApi } from '@squash/core/accounts/api';
import type { TestUser } from '@squash/server/testing/apiClient';

export const PHONE: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-IN',
  timezoneId: 'Asia/Kolkata',
};

export const chromiumLaunch = (): LaunchOptions => ({
  executablePath: process.env.CHROMIUM ?? which.sync('chromium'),
  args: ['--disable-gpu', '--disable-quic'],
});

/** Stores the user's session before the first page loads. Signing out afterwards stays possible. */
export async function storeSession(browser: BrowserContext, user: TestUser): Promise<void> {
  const session = JSON.stringify({ token: user.token, user: await user.call(accountsApi.me) });
  await browser.addInitScript(
    ([session, mark]) => {
      if (!location.pathname.startsWith('/app') || localStorage.getItem(mark)) return;
      localStorage.setItem(mark, 'yes');
      localStorage.setItem('session.v1', session);
    },
    [session, `test.signed-in.${user.id}`] as const,
  );
}
