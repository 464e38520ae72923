import type { DrawMatch } from '@squash/core/draws/drawMatch';
import { courtText } from '@squash/core/draws/wording';
import { SCORES_DELAYED, scoresDelayed, type LiveSignal } from '@squash/core/live/freshness';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { openLink } from '../../components/links';
import { Pill } from '../../components/Pill';
import { useServerClockLead } from '../../services/live';
import { useNow } from '../scoring/useNow';

function Freshness({ match }: { match: LiveSignal }): ReactNode {
  const serverNow = useNow() + useServerClockLead();
  return scoresDelayed(match, serverNow) ? (
    <Pill tone="warning" icon="time-outline" label={SCORES_DELAYED} />
  ) : (
    <Pill tone="live" icon="radio" label="Live" />
  );
}

export function LivePill({ match }: { match: LiveSignal }): ReactNode {
  return match.status === 'live' ? <Freshness match={match} /> : null;
}

export function StreamButton({
  match: { streamUrl, court },
}: {
  match: Pick<DrawMatch, 'streamUrl' | 'court'>;
}): ReactNode {
  if (!streamUrl || !court) return null;
  return (
    <Button
      kind="outline"
      icon="videocam-outline"
      label="Livestream"
      aria-label={`Livestream of ${courtText(court)}`}
      onPress={() => openLink(streamUrl)}
    />
  );
}
