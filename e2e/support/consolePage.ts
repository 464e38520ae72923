import { expect, type Locator, type Page } from '@playwright/test';
import type { Outcome } from '@squash/core/scoring/events';

/** A little over the pause in which a tap after game point counts as a double tap. */
const BETWEEN_GAMES_MS = 1300;

/** The console as a marker uses it. */
export class ConsolePage {
  readonly page: Page;
  readonly call: Locator;
  readonly games: Locator;
  readonly banner: Locator;

  constructor(page: Page) {
    this.page = page;
    this.call = page.getByTestId('call');
    this.games = page.getByTestId('games');
    this.banner = page.getByTestId('saving-banner');
  }

  get matchId(): string {
    return this.page.url().split('/').at(-1) ?? '';
  }

  button(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  point(player: string): Locator {
    return this.button(new RegExp(`^Point ${player}`));
  }

  async choosePlayer(key: 'A' | 'B', name: string): Promise<void> {
    await this.button(new RegExp(`^Choose player ${key}`))
      .last()
      .click();
    await this.page.getByLabel('Name', { exact: true }).fill(name);
    await this.page.getByRole('dialog').last().getByText(name, { exact: true }).click();
  }

  async start(): Promise<this> {
    await this.button('Start match').click();
    await expect(this.call).toContainText('love-all');
    await expect(this.page).toHaveURL(/score\/[\da-f-]{36}$/);
    return this;
  }

  async play(points: Outcome[]): Promise<void> {
    for (const point of points) await this.point(point.slice(-1)).click();
  }

  async playGame(points: Outcome[]): Promise<void> {
    await this.play(points);
    await this.page.waitForTimeout(BETWEEN_GAMES_MS);
  }

  async chooseFromMenu(topic: string, choice?: string | RegExp): Promise<void> {
    await this.button('Match menu').click();
    await this.page.getByRole('dialog').getByText(topic, { exact: true }).click();
    if (choice) await this.button(choice).click();
  }

  async finalise(): Promise<void> {
    await this.button('Finalise').click();
    await this.button('Confirm result').click();
    await expect(this.button('Share result')).toBeVisible();
  }

  async expectScore(a: number, b: number): Promise<void> {
    await expect(this.page.getByTestId(/^score-[AB]$/)).toHaveText([`${a}`, `${b}`]);
  }

  async expectServe(player: 'A' | 'B', box: 'Left' | 'Right'): Promise<void> {
    await expect(this.point(player)).toHaveAccessibleName(/\. Serving /);
    await expect(this.page.getByRole('radio', { name: `${box} box` })).toBeChecked();
  }

  storedEvents(id: string = this.matchId): Promise<{ outcome: Outcome; synced: boolean }[]> {
    return this.page.evaluate(
      (key) => JSON.parse(localStorage.getItem(key) ?? '{}').events,
      `scoring.match.${id}`,
    );
  }
}
