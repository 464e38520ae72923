import { MATCH_STATUS_LABELS, type Match, type MatchStatus } from '@squash/core/matches/match';
import type { ReactNode } from 'react';
import { Row } from '../../components/layout';
import { Pill, SampleTag, type PillTone } from '../../components/Pill';

const TONES: Record<MatchStatus, PillTone> = {
  live: 'live',
  unfinished: 'muted',
  pending: 'warning',
  confirmed: 'good',
  disputed: 'warning',
  withdrawn: 'muted',
};

export function StatusPills({
  match,
  children,
}: {
  match: Match;
  children?: ReactNode;
}): ReactNode {
  const { status, playerA, playerB } = match;
  return (
    <Row wrap>
      <Pill
        label={MATCH_STATUS_LABELS[status]}
        tone={TONES[status]}
        icon={status === 'disputed' ? 'flag' : undefined}
      />
      {children}
      {(playerA.sample || playerB.sample) && <SampleTag />}
    </Row>
  );
}
