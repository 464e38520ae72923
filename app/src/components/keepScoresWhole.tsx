import type { ReactNode } from 'react';

const WORD_JOINER = '\u2060';

/** For inside a `Text`: a line may not break in the middle of a score such as 11–5. */
export const keepScoresWhole = (text: string): ReactNode =>
  text.replace(/(\d–)(\d)/g, `$1${WORD_JOINER}$2`);
