/** One thing to tell the person. */
export interface Notice {
  /** The alert's key, which names its occasion. */
  key: string;
  title: string;
  text: string;
  /** The app path that a tap opens. */
  link: string | null;
}

export interface TimedNotice extends Notice {
  /** An ISO instant. */
  at: string;
}

/** Delivers alerts outside the app's own screens. Whatever it misses stays in the alert list. */
export interface Notifier {
  /** Asks for permission if it has not been given. Resolves to whether notices can be shown. */
  register: () => Promise<boolean>;
  /** Whether notices can be shown, without asking. */
  isRegistered: () => Promise<boolean>;
  /** Hears a notice being opened. Returns a function that stops listening. */
  onNotification: (listener: (notice: Notice) => void) => () => void;
  /** Shows a notice now. Resolves to whether it could. */
  show: (notice: Notice) => Promise<boolean>;
  /** Replaces all notices set for later. Resolves to those that fire with the app closed. */
  schedule: (notices: TimedNotice[]) => Promise<TimedNotice[]>;
  /** Removes every notice, shown or set for later. */
  clear: () => Promise<void>;
}
