import type { Notice, Notifier } from './types';

const listeners = new Set<(notice: Notice) => void>();

const supported = 'Notification' in window;
const isRegistered = async (): Promise<boolean> =>
  supported && Notification.permission === 'granted';

/** A page can notify only while it is open, so it sets nothing for later. */
export const notifier: Notifier = {
  isRegistered,
  register: async () => supported && (await Notification.requestPermission()) === 'granted',

  onNotification(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },

  async show(notice) {
    if (!(await isRegistered())) return false;
    const shown = new Notification(notice.title, { body: notice.text, tag: notice.key });
    shown.onclick = () => {
      window.focus();
      listeners.forEach((listener) => listener(notice));
    };
    return true;
  },

  schedule: async () => [],
  clear: async () => undefined,
};
