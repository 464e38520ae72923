import { playerNamesOf, type Match } from '@squash/core/matches/match';
import { ratingChangeText } from '@squash/core/rankings/rating';
import { scoreOf } from '@squash/core/scoring/game';
import { gamesText, resultHeadline } from '@squash/core/scoring/resultText';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { keepScoresWhole } from '../../components/keepScoresWhole';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { useUser } from '../../context/session';
import { useAppNavigation } from '../../navigation/navigate';
import { occasionOf, sideOf } from './matchWording';
import { StatusPills } from './StatusPills';

export function MatchCard({ match }: { match: Match }): ReactNode {
  const navigation = useAppNavigation();
  const own = sideOf(match, useUser().id);
  const scores = gamesText(match);
  return (
    <Card onPress={() => navigation.push('MatchPage', { id: match.id })}>
      <Text variant="strong">{keepScoresWhole(resultHeadline(match, playerNamesOf(match)))}</Text>
      {scores ? <Text variant="mono">{keepScoresWhole(scores)}</Text> : null}
      <Text variant="small" tone="quiet">
        {occasionOf(match)}
      </Text>
      <StatusPills match={match}>
        {match.can.confirm && <Pill tone="accent" label="Needs your answer" />}
        {own && match.ratingChange && (
          <Pill mono label={ratingChangeText(scoreOf(match.ratingChange, own))} />
        )}
      </StatusPills>
    </Card>
  );
}
