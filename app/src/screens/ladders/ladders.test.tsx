import { laddersApi, type Ladder } from '@squash/core/ladders/api';
import { fireEvent, screen } from '@testing-library/react-native';
import { fakeApi, refusal } from '../../testing/fakeApi';
import { aUser, renderApp } from '../../testing/render';

const club = { id: '00000000-0000-4000-8000-0000000000c1', name: 'Lakeside', city: 'Pune' };
const user = aUser({ homeClubs: [club], homeClubIds: [club.id] });
const rival = { ...user, id: '00000000-0000-4000-8000-0000000000a1', name: 'Tara Gokhale' };
const own = { position: 3, player: user, engaged: false, canChallenge: false };
const target = { ...own, position: 1, player: rival, canChallenge: true };
const ladder: Ladder = {
  club,
  items: [target, { ...own, position: 2, player: null }, own],
  nextCursor: null,
  total: 3,
  joined: true,
  own,
  targets: [target],
  challenge: null,
};

test('marks whom the reader can challenge, and shows a refusal as it is', async () => {
  fakeApi.on(laddersApi.read, ladder).on(laddersApi.challenge, () => {
    throw refusal(409, 'This player has an open challenge already');
  });
  await renderApp('/rankings?tab=ladder', { user });
  expect(await screen.findByText('Position 3 of 3')).toBeOnTheScreen();
  expect(screen.getByText('Player not available')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Can challenge'));
  fireEvent.press(await screen.findByRole('button', { name: 'Send challenge' }));
  expect(await screen.findByText('This player has an open challenge already')).toBeOnTheScreen();
});

test('a hidden player is told why they sit out, and can still leave', async () => {
  fakeApi.on(laddersApi.read, { ...ladder, own: null, targets: [], items: [] });
  await renderApp(`/clubs/${club.id}/ladder`, { user: { ...user, hidden: true } });
  expect(await screen.findByText('You are sitting out')).toBeOnTheScreen();
  expect(screen.getByText(/Your profile is hidden/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Leave ladder' })).toBeOnTheScreen();
});

test('a player with no home club is asked to choose one', async () => {
  await renderApp('/rankings?tab=club', { user: aUser({ homeClubs: [], homeClubIds: [] }) });
  expect(await screen.findByRole('button', { name: 'Choose home clubs' })).toBeOnTheScreen();
});
