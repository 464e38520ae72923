import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';

test.use({ serverSettings: {} });

const YEAR = new Date().getFullYear() + 1;
const SEASON = [
  'STATE CIRCUIT;;;;',
  'S.No;Name of Tournament;Dates;Venue;Events',
  'MARCH;;;;',
  `1;Banyan Junior Open;5th - 8th Mar ${YEAR};Teak Club, Poona;U13/U15 (B&G)`,
  `2;Monsoon Masters;28-31 June ${YEAR};Indore;Men Over 45`,
  `3;Western Trophy;9-11 Jul ${YEAR};India (West);Women`,
].join('\r\n');

async function chooseFile(page: Page, content: string | Buffer): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^File:/ }).click();
  const buffer = Buffer.from(content);
  await (await chooser).setFiles({ name: 'season.csv', mimeType: 'text/csv', buffer });
  await expect(page.getByRole('button', { name: 'File: season.csv' })).toBeVisible();
}

test('staff import a calendar, then paste a change to it', async ({ server, openAs }) => {
  const page = await openAs(await server.staff(), '/staff/import');
  await chooseFile(page, SEASON);
  await page.getByRole('button', { name: 'Preview' }).click();
  await expect(page.getByText('2 new, 0 changed, 0 unchanged, 1 problem, 1 warning')).toBeVisible();
  await expect(page.getByText('Row 5')).toBeVisible();
  await expect(page.getByText(`there is no 31 June ${YEAR}`)).toBeVisible();
  await page.getByRole('radio', { name: 'Warnings 1' }).click();
  await expect(page.getByText('“India (West)” names no city')).toBeVisible();
  await page.getByRole('button', { name: 'Import 2 rows' }).click();
  await expect(page.getByRole('heading', { name: 'Imported' })).toBeVisible();

  await page.getByRole('button', { name: 'Import another file' }).click();
  await page.getByRole('radio', { name: 'Pasted cells' }).click();
  await page
    .getByRole('textbox', { name: 'Cells' })
    .fill('Tournament\tCity\tDates\nBanyan Junior Open\tPune\t12-15 Mar');
  await page.getByLabel('Year (optional)').fill(`${YEAR}`);
  await page.getByRole('button', { name: 'Preview' }).click();
  await expect(page.getByText(`Dates: 5–8 Mar ${YEAR} → 12–15 Mar ${YEAR}`)).toBeVisible();
  await page.getByRole('button', { name: 'Import 1 row' }).click();
  await page.getByRole('button', { name: 'Open the calendar' }).click();
  await expect(page.getByText('Pune · Teak Club')).toBeVisible();
});

test('a file that cannot be read is explained, and a long report stays light', async ({
  server,
  openAs,
}) => {
  const page = await openAs(await server.staff(), '/staff/import');
  await chooseFile(page, Buffer.from('Name,Dates\nCafé Open,1 May', 'latin1'));
  await page.getByRole('button', { name: 'Preview' }).click();
  await expect(page.getByText(/save it as “CSV UTF-8”/)).toBeVisible();

  const rows = Array.from({ length: 3000 }, (_, index) => `Open ${index},1 May ${YEAR}`);
  await chooseFile(page, ['Name,Dates', ...rows].join('\n'));
  await page.getByRole('button', { name: 'Preview' }).click();
  await expect(page.getByRole('button', { name: 'Import 3,000 rows' })).toBeVisible();
  await expect(page.getByText('Open 0', { exact: true })).toBeVisible();
  expect(await page.getByText(/^Row \d+$/).count()).toBeLessThan(300);
});
