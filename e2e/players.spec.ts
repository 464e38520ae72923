import type { Page } from '@playwright/test';
import { requestsApi } from '@squash/core/players/requests';
import { sampleId } from '@squash/server/platform/demo';
import { expect, test } from './support/fixtures';
import { shown } from './support/shown';

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

async function openPlayAt(page: Page, latitude: number, longitude: number) {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude, longitude });
  const located = page.waitForResponse(/players\/nearby\?.*lat=/);
  await page.getByRole('tab', { name: 'Play', exact: true }).click();
  await located;
}

test('acceptance 2: phone numbers show to both players after acceptance, and not before', async ({
  server,
  openAs,
}) => {
  // Their profile cities differ, so only the 8 km between them puts one in the other's list.
  const a = await server.newPlayer('Anil Bose', { city: 'Kochi', phone: '+447700900501' });
  const b = await server.newPlayer('Bela Cherian', { city: 'Indore', phone: '+447700900502' });
  const [phoneA, phoneB] = [await openAs(a), await openAs(b)];
  await openPlayAt(phoneB, 10.0, 76.3);
  await openPlayAt(phoneA, 9.93, 76.27);

  await button(phoneA, 'Ask to play: Bela Cherian').click();
  await phoneA.getByRole('textbox', { name: 'Note (optional)' }).fill('Thursday at seven?');
  await button(phoneA, 'Send request').click();
  await button(phoneA, 'Asked: Bela Cherian').click();
  await expect(shown(phoneA, /Waiting for an answer/)).toBeVisible();
  await button(phoneB, 'Requests and chats, 1 waiting').click();
  await expect(shown(phoneB, 'Thursday at seven?')).toBeVisible();
  await expect(shown(phoneB, /Accepting shares your phone numbers/)).toBeVisible();
  expect(await phoneA.content()).not.toContain('7700900502');
  expect(await phoneB.content()).not.toContain('7700900501');

  await button(phoneB, 'Accept').click();
  await expect(button(phoneB, 'Call +447700900501')).toBeVisible();
  await expect(button(phoneA, 'Call +447700900502')).toBeVisible();

  await button(phoneA, 'Open chat').click();
  await phoneB.getByRole('textbox', { name: 'Message' }).fill('See you on court 1');
  await button(phoneB, 'Send').click();
  await expect(shown(phoneA, 'See you on court 1')).toBeVisible();
  await phoneA.reload();
  await expect(shown(phoneA, 'See you on court 1')).toBeVisible();

  await button(phoneA, 'Profile, block or report').click();
  await button(phoneA, 'Block').click();
  await button(phoneA, 'Block player').click();
  await expect(button(phoneA, 'Unblock Bela Cherian')).toBeVisible();
  await expect(shown(phoneB, 'This chat has ended')).toBeVisible();
  await expect(button(phoneB, 'Call +447700900501')).toBeHidden();
});

test('acceptance 3: a declined request cannot be resent for 30 days', async ({
  server,
  openAs,
}) => {
  const a = await server.newPlayer('Chandra Das', { city: 'Bhopal' });
  const b = await server.newPlayer('Esha Fernandes', { city: 'Bhopal' });
  await a.call(requestsApi.send, { body: { toId: b.id } });

  const phoneB = await openAs(b);
  await button(phoneB, /1 request to answer/).click();
  await button(phoneB, 'Decline').click();
  await expect(shown(phoneB, 'No requests to answer')).toBeVisible();

  // With no location, Play lists the profile city.
  const phoneA = await openAs(a, '/play');
  await button(phoneA, 'Ask to play: Esha Fernandes').click();
  const notice = /cannot be resent for 30 days\. You can ask again on \d+ \w{3} \d{4}/;
  await expect(shown(phoneA, notice)).toBeVisible();
  await button(phoneA, 'Send request').click();
  await expect(phoneA.getByRole('alert').filter({ hasText: notice })).toBeVisible();
  expect((await b.call(requestsApi.waiting)).toAnswer).toBe(0);
});

test('an open game is posted from the empty list, filled and cancelled', async ({
  server,
  openAs,
}) => {
  const homeClubIds = [sampleId('Lantern School')];
  const host = await openAs(
    await server.newPlayer('Gita Hegde', { city: 'Agra', homeClubIds }),
    '/play',
  );
  await expect(shown(host, 'No players nearby yet — post an open game')).toBeVisible();
  await button(host, 'Post open game').click();
  await button(host, 'Post game').click();
  await expect(shown(host, '1 spot left')).toBeVisible();

  const guest = await openAs(
    await server.newPlayer('Imran Jafri', { homeClubIds }),
    '/play?view=games',
  );
  await button(guest, 'Join').click();
  await expect(shown(guest, 'You are in')).toBeVisible();
  await expect(shown(host, 'Filled')).toBeVisible();

  await button(host, 'Cancel game').click();
  await button(host, 'Cancel game').last().click();
  await expect(guest.getByText('Cancelled', { exact: true })).toBeVisible();
});

test('a report reaches staff, who mark it handled', async ({ server, openAs }) => {
  const [reporter, { id }] = [
    await server.newPlayer('Kiran Lal'),
    await server.newPlayer('Manu Nag'),
  ];
  const phone = await openAs(reporter, `/players/${id}`);
  await button(phone, 'Report').click();
  await phone.getByRole('radio', { name: 'Fake profile' }).click();
  await phone.getByRole('textbox', { name: 'What happened?' }).fill('Uses my photo');
  await button(phone, 'Send report').click();
  await expect(phone.getByRole('status')).toContainText('Report sent to staff');

  const staff = await openAs(await server.staff(), '/staff/reports');
  await expect(shown(staff, 'Uses my photo')).toBeVisible();
  await button(staff, 'Mark handled').first().click();
  await expect(shown(staff, 'Uses my photo')).toBeHidden();
});
