/** The phone's notification centre, built from the types of expo-notifications. */
export const notificationCentre = {
  granted: true,
  scheduled: new Map(),
  shown: [],
  tapListeners: new Set(),
  reset() {
    this.granted = true;
    this.scheduled.clear();
    this.shown = [];
  },
};

const permission = async () => ({ granted: notificationCentre.granted, canAskAgain: true });

export const fakeNotifications = {
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync: permission,
  requestPermissionsAsync: permission,
  setNotificationHandler: () => undefined,
  setNotificationChannelAsync: async () => null,
  getLastNotificationResponse: () => null,
  clearLastNotificationResponse: () => undefined,
  async scheduleNotificationAsync(request) {
    if (request.trigger?.date) notificationCentre.scheduled.set(request.identifier, request);
    else notificationCentre.shown.push(request);
    return request.identifier;
  },
  getAllScheduledNotificationsAsync: async () => [...notificationCentre.scheduled.values()],
  cancelScheduledNotificationAsync: async (id) => notificationCentre.scheduled.delete(id),
  cancelAllScheduledNotificationsAsync: async () => notificationCentre.scheduled.clear(),
  dismissAllNotificationsAsync: async () => undefined,
  addNotificationResponseReceivedListener(listener) {
    notificationCentre.tapListeners.add(listener);
    return { remove: () => notificationCentre.tapListeners.delete(listener) };
  },
};
