import type { Locator, Page } from '@playwright/test';

/** Text on the screen in front. It leaves out the toast, which can repeat an alert at any moment. */
export const shown = (page: Page, text: string | RegExp, options?: { exact: boolean }): Locator =>
  page
    .getByText(text, options)
    .filter({ visible: true })
    .and(page.locator(':not([role=status] *)'));
