import { gamesText, readFrom, resultHeadline } from '@squash/core/scoring/resultText';
import type { ReactNode } from 'react';
import { HeadlineCard } from '../../components/Card';
import { keepScoresWhole } from '../../components/keepScoresWhole';
import { Text } from '../../components/Text';
import { namesOf, stateOf, type PhoneMatch } from '../../services/scoring/phoneMatch';

export function ResultCard({
  match,
  children,
}: {
  match: PhoneMatch;
  children?: ReactNode;
}): ReactNode {
  const state = stateOf(match);
  const names = namesOf(match);
  return (
    <HeadlineCard
      overline={match.label ?? `Best of ${match.format.bestOf}`}
      title={keepScoresWhole(resultHeadline(state, names))}
    >
      <Text variant="mono">{keepScoresWhole(gamesText(state))}</Text>
      {readFrom(state) !== state.winner && state.games.length > 0 && (
        <Text variant="small" tone="quiet">
          {names.A}’s points come first.
        </Text>
      )}
      {children}
    </HeadlineCard>
  );
}
