import { notificationCentre } from '../testing/fakeNotifications';
import { deliverAlerts, forgetDeliveries, scheduleReminders } from './alertDelivery';

const setNow = (instant) => jest.spyOn(Date, 'now').mockReturnValue(Date.parse(instant));
const shownKeys = () => notificationCentre.shown.map(({ identifier }) => identifier);

const reminder = (key, at) => ({ key, at, text: 'Entries close soon', link: '/tournaments/1' });
const alert = (key, createdAt, changes = {}) => ({
  id: key,
  key,
  kind: 'entry_deadline',
  text: `About ${key}`,
  link: null,
  read: false,
  createdAt,
  ...changes,
});

const WEEK_BEFORE = '2027-03-03T09:00:00+05:30';
const inApp = jest.fn();

beforeEach(async () => {
  inApp.mockClear();
  setNow('2027-03-01T00:00:00Z');
  await deliverAlerts([], [], inApp);
});
afterEach(() => jest.restoreAllMocks());

test('a new alert is shown once, however often the list is loaded', async () => {
  const list = [alert('draw', '2027-03-01T00:00:00Z')];
  await Promise.all([deliverAlerts(list, [], inApp), deliverAlerts(list, [], inApp)]);
  expect(shownKeys()).toEqual(['draw']);
});

test('alerts from before signing in are not replayed', async () => {
  await forgetDeliveries();
  const old = alert('old', '2027-02-01T00:00:00Z');
  await deliverAlerts([old], [], inApp);
  await deliverAlerts([alert('new', '2027-03-01T00:00:00Z'), old], [], inApp);
  expect(shownKeys()).toEqual(['new']);
});

test('a reminder that the phone fired is not shown again when the server raises it', async () => {
  await scheduleReminders([reminder('week', WEEK_BEFORE)], []);
  expect(notificationCentre.scheduled.get('week').trigger.date).toEqual(new Date(WEEK_BEFORE));

  setNow('2027-03-04T00:00:00Z');
  await scheduleReminders([], []);
  await deliverAlerts([alert('week', WEEK_BEFORE)], [], inApp);
  expect(shownKeys()).toEqual([]);
});

test('nor when the server raises it a moment before the phone does', async () => {
  await scheduleReminders([reminder('week', WEEK_BEFORE)], []);
  await deliverAlerts([alert('week', WEEK_BEFORE)], [], inApp);
  expect(shownKeys()).toEqual([]);
  expect([...notificationCentre.scheduled.keys()]).toEqual(['week']);
});

test('a new plan replaces the old, and leaves out what is past', async () => {
  await scheduleReminders([reminder('unwatched', WEEK_BEFORE)], []);
  await scheduleReminders(
    [reminder('past', '2027-02-01T00:00:00Z'), reminder('next', WEEK_BEFORE)],
    [],
  );
  expect([...notificationCentre.scheduled.keys()]).toEqual(['next']);
});

test('a muted kind is neither scheduled nor shown', async () => {
  await scheduleReminders([reminder('week', WEEK_BEFORE)], ['entry_deadline']);
  await deliverAlerts(
    [alert('week', WEEK_BEFORE), alert('result', WEEK_BEFORE, { kind: 'result' })],
    ['entry_deadline'],
    inApp,
  );
  expect(notificationCentre.scheduled.size).toBe(0);
  expect(shownKeys()).toEqual(['result']);
});

test('without permission the alert is shown inside the app', async () => {
  notificationCentre.granted = false;
  await scheduleReminders([reminder('week', WEEK_BEFORE)], []);
  setNow('2027-03-04T00:00:00Z');
  await deliverAlerts([alert('week', WEEK_BEFORE)], [], inApp);
  expect(shownKeys()).toEqual([]);
  expect(inApp).toHaveBeenCalledWith(expect.objectContaining({ text: 'About week' }));
});

test('signing out cancels the reminders', async () => {
  await scheduleReminders([reminder('week', WEEK_BEFORE)], []);
  await forgetDeliveries();
  expect(notificationCentre.scheduled.size).toBe(0);
});
