import { alertsApi } from '@squash/core/alerts/api';
import { tournamentsApi } from '@squash/core/tournaments/api';
import { sampleTournament } from '@squash/core/tournaments/samples';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { queryClient, refreshQueries } from '../../api/queryClient';
import { signOut } from '../../context/session';
import { fakeApi, noConnection, refusal } from '../../testing/fakeApi';
import { notificationCentre } from '../../testing/fakeNotifications';
import { aUser, renderApp } from '../../testing/render';

const now = '2027-01-06T06:30:00.000Z';
const later = { startDate: '2027-02-26', endDate: '2027-03-02', entryClose: '2027-02-12' };
const marina = sampleTournament(1, { name: 'Marina Classic', city: 'Chennai', level: '3' });
const deccan = sampleTournament(2, { name: 'Deccan Juniors', source: 'local', city: null });
const masters = sampleTournament(3, { name: 'Harbour Masters', categories: ['MO45'], ...later });
const user = aUser({ categories: ['GU15'] });

const fail = (error) => () => {
  throw error;
};
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const cardOf = (name) =>
  within(screen.getAllByTestId('tournament-card').find((card) => within(card).queryByText(name)));

let watched;
beforeEach(() => {
  watched = [];
  fakeApi
    .on(tournamentsApi.detail, fail(noConnection()))
    .on(tournamentsApi.season, { now, complete: true, items: [marina, deccan, masters] })
    .on(tournamentsApi.watched, () => ({ ids: [...watched] }))
    .on(tournamentsApi.watch, ({ params }) => watched.push(params.id));
});

describe('the calendar', () => {
  it("starts from the profile's categories, and resets to everything", async () => {
    await renderApp('/tournaments', { user });
    await screen.findByText('Marina Classic');
    expect(screen.queryByText('Harbour Masters')).toBeNull();
    expect(cardOf('Marina Classic').getByText('Girls U15 and 1 more')).toBeTruthy();
    expect(cardOf('Marina Classic').getByText('Entries close in 3 days')).toBeTruthy();
    expect(cardOf('Deccan Juniors').getByText('Local')).toBeTruthy();
    expect(cardOf('Deccan Juniors').getByText('City to be announced')).toBeTruthy();

    await press('Reset filters');
    await screen.findByText('February 2027');
    expect(cardOf('Harbour Masters').getByLabelText('26 Feb – 2 Mar 2027')).toBeTruthy();
  });

  it("lets go of an account's filters when it signs out", async () => {
    await renderApp('/tournaments', { user });
    await screen.findByRole('button', { name: 'Category: Girls U15' });
    await act(async () => signOut());
    expect(await screen.findByText('Harbour Masters')).toBeTruthy();
  });

  it('shows a failed load as a failure, and recovers on a retry', async () => {
    let reachable = false;
    fakeApi.on(tournamentsApi.season, () =>
      reachable ? { now, complete: true, items: [marina] } : fail(noConnection())(),
    );
    await renderApp('/tournaments');
    await screen.findByText('Could not load this');
    expect(screen.queryByText(/^None|^No tournaments/)).toBeNull();

    reachable = true;
    await press('Try again');
    expect(await screen.findByText('Marina Classic')).toBeTruthy();
  });

  it('loads the season again when the list is pulled', async () => {
    await renderApp('/tournaments');
    await screen.findByText('Marina Classic');
    const added = sampleTournament(4, { name: 'Capital Cup' });
    fakeApi.on(tournamentsApi.season, { now, complete: true, items: [marina, added] });

    const { refreshControl } = screen.getByTestId('tournament-list').props;
    await act(async () => refreshControl.props.onRefresh());
    expect(await screen.findByText('Capital Cup')).toBeTruthy();
  });

  it('does not call the watch list empty when it could not be loaded', async () => {
    fakeApi.on(tournamentsApi.watched, fail(noConnection()));
    await renderApp('/watch-list', { user });
    await screen.findByText('Could not load this');
    expect(screen.queryByText(/Watch list empty/)).toBeNull();
  });

  it('reopens from the phone when the server cannot be reached', async () => {
    const first = await renderApp('/tournaments');
    await screen.findByText('Marina Classic');
    first.unmount();
    queryClient.clear();
    fakeApi.reset();

    await renderApp('/tournaments');
    await screen.findByText('Offline · calendar saved just now');
    expect(screen.getByText('Harbour Masters')).toBeTruthy();
  });

  it('asks the server when the season is too large to keep whole', async () => {
    fakeApi
      .on(tournamentsApi.season, { now, complete: false, items: [marina] })
      .on(tournamentsApi.list, { items: [masters], total: 1, nextCursor: null });
    await renderApp('/tournaments?category=MO45');
    await screen.findByText('Harbour Masters');
    expect(fakeApi.callsTo(tournamentsApi.list)[0].query.category).toBe('MO45');
  });

  it('says that a range reaching into the past may lack events while offline', async () => {
    await renderApp('/tournaments?from=2026-12-01&to=2027-01-31');
    await screen.findByText(/Some events may be missing/);
    expect(screen.getByText('Marina Classic')).toBeTruthy();
  });
});

describe('watching', () => {
  it('takes the bookmark back and gives the reason when the save is refused', async () => {
    fakeApi.on(tournamentsApi.watch, fail(refusal(409, 'Your watch list is full')));
    await renderApp('/tournaments', { user });
    await press('Watch Marina Classic');
    await screen.findByText('Your watch list is full');
    expect(await screen.findByRole('button', { name: 'Watch Marina Classic' })).toBeTruthy();
  });

  it('schedules the reminders on the phone, and drops them on news of a cancellation', async () => {
    const link = `/tournaments/${marina.id}`;
    const reminder = { key: 'marina:3', at: '2199-01-06T03:30:00.000Z', text: 'Enter soon', link };
    const alerts = [];
    fakeApi
      .on(alertsApi.list, () => ({ items: [...alerts], unread: alerts.length, nextCursor: null }))
      .on(tournamentsApi.reminders, () => ({
        items: watched.length > 0 && alerts.length === 0 ? [reminder] : [],
      }));
    await renderApp('/tournaments', { user });
    await press('Watch Marina Classic');
    await waitFor(() => expect([...notificationCentre.scheduled.keys()]).toEqual(['marina:3']));

    alerts.push({
      id: '1',
      key: 'off',
      kind: 'tournament_changed',
      text: 'Cancelled',
      link,
      createdAt: now,
    });
    await act(() => refreshQueries([alertsApi.list]));
    await waitFor(() => expect(notificationCentre.scheduled.size).toBe(0));
  });
});

describe('the tournament page', () => {
  it('opens from the saved season, and points out a clash', async () => {
    watched = [deccan.id, masters.id];
    await renderApp(`/tournaments/${marina.id}`, { user });
    await screen.findByText('Clashes with Deccan Juniors');
    expect(screen.getByText('Thu 21 – Mon 25 Jan 2027')).toBeTruthy();
    expect(screen.queryByText('Clashes with Harbour Masters')).toBeNull();
    expect(screen.queryByText('Edit or cancel')).toBeNull();
  });

  it('says so when the server knows no such tournament', async () => {
    fakeApi
      .on(tournamentsApi.detail, fail(refusal(404, 'Unknown')))
      .on(tournamentsApi.season, { now, complete: true, items: [marina] });
    await renderApp(`/tournaments/${marina.id}`);
    expect(await screen.findByText('This tournament is not listed')).toBeTruthy();
  });
});
