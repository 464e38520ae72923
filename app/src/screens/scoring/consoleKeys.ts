import type { Mark } from '../../services/scoring/marking';

/** The browser's keys. The digits follow the four appeal buttons from left to right. */
export const CONSOLE_KEYS: Record<string, Mark> = {
  a: { outcome: 'pointA' },
  arrowleft: { outcome: 'pointA' },
  b: { outcome: 'pointB' },
  arrowright: { outcome: 'pointB' },
  y: { outcome: 'let' },
  1: { outcome: 'strokeA' },
  2: { outcome: 'noLetA' },
  3: { outcome: 'strokeB' },
  4: { outcome: 'noLetB' },
  l: { outcome: 'serve', side: 'L' },
  r: { outcome: 'serve', side: 'R' },
  u: { outcome: 'undo' },
};

export const KEYS_HELP =
  'Keys: ← or A and → or B for a point, Y for a let, 1 to 4 for the Stroke and No Let buttons, L and R for the box, U to undo.';
