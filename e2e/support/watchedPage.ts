import { expect, type Locator, type Page } from '@playwright/test';
import { watchLoading } from './stillLoading';

/** Words that show only where a screen could not do its job. */
const TROUBLE = /Could not|could not open|is not available|is not listed$|For staff only/;
const LONG_NAME = 'Venkatanarasimharajuvaripeta Subramaniam-Krishnamurthy';

const isApiCall = ({ pathname }: URL): boolean => !/^\/(app|media|socket\.io)\b/.test(pathname);

/** A page that knows when it has finished loading, and whose server can be made awkward. */
export class WatchedPage {
  readonly page: Page;
  readonly trouble: Locator;
  private readonly stillLoading: () => Promise<string[]>;

  private constructor(page: Page, stillLoading: () => Promise<string[]>) {
    this.page = page;
    this.trouble = page.getByText(TROUBLE).filter({ visible: true });
    this.stillLoading = stillLoading;
  }

  /** Takes a blank page. */
  static async of(page: Page): Promise<WatchedPage> {
    return new WatchedPage(page, await watchLoading(page));
  }

  async failEveryCall(): Promise<void> {
    const json = { message: 'The server is busy.' };
    await this.page.route(isApiCall, (route) => route.fulfill({ status: 503, json }));
  }

  /** Gives every person, team, venue and event in a reply a name that fits no line. */
  async lengthenNames(): Promise<void> {
    await this.page.route(isApiCall, async (route) => {
      if (route.request().method() !== 'GET') return route.continue();
      try {
        const response = await route.fetch();
        const names = /"(name|\w+Name|venue|club)":"[^"]+"/g;
        const body = (await response.text()).replace(names, `"$1":"${LONG_NAME}"`);
        await route.fulfill({ response, body });
      } catch {
        // The page was left while the call was under way.
      }
    });
  }

  async settle(): Promise<void> {
    const loading = this.page.locator('[aria-label=Loading]:visible');
    await this.page.getByRole('heading').first().waitFor();
    const unfinished = async (): Promise<object> => ({
      placeholders: await loading.count(),
      requests: await this.stillLoading(),
    });
    await expect
      .poll(unfinished, { message: `${this.page.url()} finishes loading`, intervals: [100] })
      .toEqual({ placeholders: 0, requests: [] });
  }

  async open(path: string): Promise<void> {
    await this.page.goto(`/app${path}`);
    await this.settle();
  }

  async resize(width: number, height: number): Promise<void> {
    await this.page.setViewportSize({ width, height });
    // One frame to measure and one to draw what was measured.
    await this.page.evaluate(
      'new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done)))',
    );
  }
}
