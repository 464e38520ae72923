interface SplitBuild {
  /** Metro calls this for the script behind an `import()`. Expo's version loads each one once. */
  __loadBundleAsync: (url: string) => Promise<void>;
  /** The shared pieces that each lazy script needs, listed by `scripts/split-shared-code.ts`. */
  __sharedPieces?: Record<string, string[]>;
}

export function loadSharedCodeWithScreens(): void {
  const build = globalThis as unknown as SplitBuild;
  const load = build.__loadBundleAsync;
  build.__loadBundleAsync = async (url) => {
    // Pieces go first: once a screen's module is defined, another `import()` may run it at once.
    await Promise.all((build.__sharedPieces?.[url] ?? []).map((piece) => load(piece)));
    await load(url);
  };
}
