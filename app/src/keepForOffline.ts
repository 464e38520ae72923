/** A phone already holds the whole app. */
export const keepForOffline = (): void => undefined;
