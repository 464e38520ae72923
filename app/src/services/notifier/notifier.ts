import * as Notifications from 'expo-notifications';
import type { Notice, Notifier } from './types';

const CHANNEL = 'alerts';
/** iOS keeps only the 64 soonest notifications of an app. */
const MOST_SCHEDULED = 60;

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

const isRegistered = async (): Promise<boolean> =>
  (await Notifications.getPermissionsAsync()).granted;

const openChannel = (): Promise<unknown> =>
  Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Alerts',
    importance: Notifications.AndroidImportance.HIGH,
  });

const post = (notice: Notice, trigger: Notifications.NotificationTriggerInput): Promise<string> =>
  Notifications.scheduleNotificationAsync({
    identifier: notice.key,
    content: { title: notice.title, body: notice.text, data: { ...notice } },
    trigger,
  });

export const notifier: Notifier = {
  isRegistered,

  async register() {
    // Android 13 and later ask for permission only once a channel exists.
    await openChannel();
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  onNotification(listener) {
    const opened = (response: Notifications.NotificationResponse | null): void => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data as unknown as Notice);
    };
    // The tap that started the app came before anything was listening.
    opened(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(opened);
    return () => subscription.remove();
  },

  async show(notice) {
    if (!(await isRegistered())) return false;
    await openChannel();
    await post(notice, { channelId: CHANNEL });
    return true;
  },

  async schedule(notices) {
    await Notifications.cancelAllScheduledNotificationsAsync();
    if (!(await isRegistered())) return [];
    await openChannel();
    const soonest = [...notices]
      .sort((a, b) => Date.parse(a.at) - Date.parse(b.at))
      .slice(0, MOST_SCHEDULED);
    const type = Notifications.SchedulableTriggerInputTypes.DATE;
    await Promise.all(
      soonest.map((notice) =>
        post(notice, { type, date: new Date(notice.at), channelId: CHANNEL }),
      ),
    );
    return soonest;
  },

  async clear() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
};
