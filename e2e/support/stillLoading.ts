import type { Page } from '@playwright/test';

declare const stillLoading: () => string[];

/** Runs in each document before its own scripts. */
function trackLoading(): void {
  const calls = new Map<XMLHttpRequest, string>();
  window.XMLHttpRequest = class extends XMLHttpRequest {
    override open(method: string, url: string): void {
      calls.set(this, url);
      this.addEventListener('loadend', () => calls.delete(this));
      super.open(method, url);
    }
  };
  const ended = new WeakSet<object>();
  for (const end of ['load', 'error']) {
    document.addEventListener(end, ({ target }) => target && ended.add(target), true);
  }
  Object.assign(window, {
    stillLoading: () => [
      ...calls.values(),
      ...[...document.scripts].flatMap((tag) => (tag.src && !ended.has(tag) ? [tag.src] : [])),
      ...(document.fonts.status === 'loading' ? ['a font'] : []),
    ],
  });
}

/**
 * Gives a way to list the calls, scripts and fonts that the page's next documents wait for.
 * The page is asked because Playwright now and then reports no end for a request.
 */
export async function watchLoading(page: Page): Promise<() => Promise<string[]>> {
  await page.addInitScript(trackLoading);
  return () => page.evaluate(() => stillLoading());
}
