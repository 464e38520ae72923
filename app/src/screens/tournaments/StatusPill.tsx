import type { StoredTournament } from '@squash/core/tournaments/tournament';
import { statusLine, type Urgency } from '@squash/core/tournaments/wording';
import type { ReactNode } from 'react';
import { Pill, type PillTone } from '../../components/Pill';

const TONES: Record<Urgency, PillTone> = {
  live: 'live',
  closing: 'warning',
  open: 'good',
  quiet: 'muted',
};

export function StatusPill({
  tournament,
  now,
}: {
  tournament: StoredTournament;
  now: number;
}): ReactNode {
  const { text, urgency } = statusLine(tournament, now);
  return (
    <Pill label={text} tone={TONES[urgency]} icon={urgency === 'live' ? 'ellipse' : undefined} />
  );
}
