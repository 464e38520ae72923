import { alertsApi, alertsChanged } from '@squash/core/alerts/api';
import { DONE } from '@squash/core/api/fields';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { queryClient } from '../../api/queryClient';
import { fakeApi, noConnection } from '../../testing/fakeApi';
import { notificationCentre } from '../../testing/fakeNotifications';
import { serverEmits } from '../../testing/fakeSocket';
import { aUser, renderApp } from '../../testing/render';

const user = aUser();
const drawAlert = {
  id: 'a1',
  key: 'draw:1',
  kind: 'draw_published',
  text: 'The Girls U15 draw is out',
  link: '/me/edit',
  read: false,
  createdAt: '2027-03-01T10:00:00Z',
};

const serve = (...items) =>
  fakeApi.on(alertsApi.list, {
    items,
    nextCursor: null,
    unread: items.filter(({ read }) => !read).length,
  });

test('opening an alert marks it read and follows its link', async () => {
  serve(drawAlert).on(alertsApi.markRead, DONE);
  await renderApp('/', { user });
  fireEvent.press(await screen.findByRole('button', { name: 'Alerts, 1 unread' }));
  fireEvent.press(await screen.findByText(drawAlert.text));

  expect(await screen.findByRole('button', { name: 'Save profile' })).toBeOnTheScreen();
  expect(fakeApi.callsTo(alertsApi.markRead)[0].body).toEqual({ ids: ['a1'] });
});

test('a new alert reaches the list and the notifier, whose tap opens its link', async () => {
  serve();
  await renderApp('/alerts', { user });
  await screen.findByText('No alerts yet');

  serve(drawAlert);
  await serverEmits(alertsChanged, null);
  expect(await screen.findByText(drawAlert.text)).toBeOnTheScreen();
  await waitFor(() => expect(notificationCentre.shown).toHaveLength(1));

  const notification = { request: notificationCentre.shown[0] };
  await act(async () => notificationCentre.tapListeners.forEach((tap) => tap({ notification })));
  expect(await screen.findByRole('button', { name: 'Save profile' })).toBeOnTheScreen();
});

test('a failed load does not look like an empty list', async () => {
  await renderApp('/alerts', { user });
  const retry = await screen.findByRole('button', { name: 'Try again' });
  expect(screen.queryByText('No alerts yet')).toBeNull();

  serve(drawAlert);
  fireEvent.press(retry);
  expect(await screen.findByText(drawAlert.text)).toBeOnTheScreen();
});

test('the list reopens from the device with no network, and says that it is not fresh', async () => {
  serve(drawAlert);
  const first = await renderApp('/alerts', { user });
  await screen.findByText(drawAlert.text);
  first.unmount();
  queryClient.clear();

  fakeApi.on(alertsApi.list, () => Promise.reject(noConnection()));
  await renderApp('/alerts', { user });
  expect(await screen.findByText('Could not refresh. Try again')).toBeOnTheScreen();
  expect(screen.getByText(drawAlert.text)).toBeOnTheScreen();
});
