/** A phone's bundle is in one piece. */
export const loadSharedCodeWithScreens = (): void => undefined;
