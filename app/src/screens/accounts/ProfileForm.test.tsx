import { accountsApi } from '@squash/core/accounts/api';
import { mediaApi } from '@squash/core/media/api';
import { placesApi } from '@squash/core/places/api';
import { venuesApi } from '@squash/core/venues/api';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fakeApi, refusal } from '../../testing/fakeApi';
import { aUser, renderApp } from '../../testing/render';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: async () => ({ assets: [{ uri: 'file:///IMG_1.HEIC', width: 4032 }] }),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      resize: () => undefined,
      renderAsync: async () => ({
        saveAsync: async ({ format }) => ({ uri: `file:///converted.${format}` }),
      }),
    }),
  },
}));

const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
// Home loads again after a save, and here nothing answers it.
const backOnHome = async () => {
  await screen.findByText(/Could not load your next match/);
  await screen.findByText('Could not load this');
};
const saved = () => fakeApi.callsTo(accountsApi.editProfile).map(({ body }) => body);

test('a new player needs a name and a city, may type an unlisted town, and lands on Home', async () => {
  const user = aUser({ complete: false, name: '', city: '' });
  fakeApi
    .on(placesApi.cities, { items: [], nextCursor: null })
    .on(accountsApi.editProfile, ({ body }) => {
      const edited = { ...user, ...body, complete: true };
      fakeApi.on(accountsApi.me, edited);
      return edited;
    });
  await renderApp('/me', { user });
  await press('Save and continue');
  expect(await screen.findByText('Name is needed')).toBeOnTheScreen();
  expect(screen.getByText('City is needed')).toBeOnTheScreen();
  expect(saved()).toEqual([]);

  fireEvent.changeText(screen.getByLabelText('Name'), 'Nandini Joshi');
  await press(/^City/);
  fireEvent.changeText(await screen.findByLabelText('Search cities'), 'Kamshet');
  await press(/Use “Kamshet”/, 'radio');
  await press('Under 18', 'switch');
  await press('Save and continue');

  expect(await screen.findByText('Kamshet · rating 1,500')).toBeOnTheScreen();
  expect(saved()).toMatchObject([{ name: 'Nandini Joshi', city: 'Kamshet', under18: true }]);
  await backOnHome();
});

test('a fourth home club is refused until another is dropped', async () => {
  const clubs = ['One', 'Two', 'Three', 'Four'].map((name, index) => ({
    id: `00000000-0000-4000-8000-00000000001${index}`,
    name,
    city: 'Pune',
  }));
  const homeClubs = clubs.slice(0, 3);
  const user = aUser({ homeClubs, homeClubIds: homeClubs.map(({ id }) => id) });
  fakeApi
    .on(venuesApi.list, { items: clubs, nextCursor: null, total: 4 })
    .on(accountsApi.editProfile, user);
  await renderApp('/me/edit', { user });
  await press(/^Home clubs/);
  await press(/^Four/, 'checkbox');
  expect(screen.getByText('Up to 3 home clubs')).toBeOnTheScreen();

  await press(/^One/, 'checkbox');
  await press(/^Four/, 'checkbox');
  await press('Done');
  await press('Save profile');
  await screen.findByText('Profile saved');
  await backOnHome();
  expect(saved()[0].homeClubIds).toEqual(clubs.slice(1).map(({ id }) => id));
});

test('a HEIC photo is sent as a JPEG, and can be sent again after a failure', async () => {
  const url = '/media/00000000-0000-4000-8000-000000000009.jpg';
  const append = jest.spyOn(FormData.prototype, 'append');
  fakeApi.on(accountsApi.editProfile, aUser());
  await renderApp('/me/edit', { user: aUser() });
  await press('Add a photo');
  await screen.findByText(/Cannot reach the server/);

  fakeApi.on(mediaApi.upload, { url });
  await press('Retry upload');
  await screen.findByRole('button', { name: 'Change photo' });
  await press('Save profile');

  await waitFor(() => expect(saved()).toMatchObject([{ photoUrl: url }]));
  await backOnHome();
  expect(append).toHaveBeenLastCalledWith(
    'file',
    expect.objectContaining({ uri: 'file:///converted.jpeg', type: 'image/jpeg' }),
  );
});

test('a refused save shows the server’s words and keeps the form', async () => {
  fakeApi.on(accountsApi.editProfile, () => Promise.reject(refusal(400, 'Too few digits')));
  await renderApp('/me/edit', { user: aUser() });
  fireEvent.changeText(await screen.findByLabelText('Phone'), '123456');
  await press('Save profile');

  expect(await screen.findByText('Too few digits')).toBeOnTheScreen();
  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('123456');
});
