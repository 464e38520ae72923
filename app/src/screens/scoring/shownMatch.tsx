import { createContext, use, type Context, type ReactNode } from 'react';
import { useTrailing } from '../../components/afterPaint';
import type { PhoneMatch } from '../../services/scoring/phoneMatch';

const Latest = createContext<PhoneMatch | null>(null);
const Trailing = createContext<PhoneMatch | null>(null);

/** The match on the console. A rally draws only the parts that read it, and not the layout around them. */
export function ShownMatch(props: { match: PhoneMatch; children: ReactNode }): ReactNode {
  return (
    <Latest value={props.match}>
      <Trailing value={useTrailing(props.match)}>{props.children}</Trailing>
    </Latest>
  );
}

function useMatchIn(context: Context<PhoneMatch | null>): PhoneMatch {
  const match = use(context);
  if (!match) throw new Error('This part belongs inside the console.');
  return match;
}

/** For what the marker looks at after a tap: the score, the call, the server and the box. */
export const useShownMatch = (): PhoneMatch => useMatchIn(Latest);

/** For the rest, which is drawn once those are on screen. */
export const useTrailingMatch = (): PhoneMatch => useMatchIn(Trailing);
