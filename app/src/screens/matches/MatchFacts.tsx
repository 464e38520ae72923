import { playerNamesOf, type Match } from '@squash/core/matches/match';
import { ratingChangeText } from '@squash/core/rankings/rating';
import { PLAYER_KEYS } from '@squash/core/scoring/format';
import { scoreOf } from '@squash/core/scoring/game';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { useUser } from '../../context/session';
import { openPath, useAppNavigation } from '../../navigation/navigate';
import { sideOf } from './matchWording';

function ratingLines(match: Match): string {
  const { ratingChange } = match;
  if (!ratingChange) return 'Unchanged. Only a match that two members play out moves ratings.';
  const names = playerNamesOf(match);
  return PLAYER_KEYS.map(
    (player) => `${names[player]} ${ratingChangeText(scoreOf(ratingChange, player))}`,
  ).join('\n');
}

export function MatchFacts({ match }: { match: Match }): ReactNode {
  const navigation = useAppNavigation();
  const own = sideOf(match, useUser().id);
  const opponentId = own && (own === 'A' ? match.playerBId : match.playerAId);
  const { fixture, venue, enteredByName } = match;
  return (
    <Card>
      {match.status === 'confirmed' && <Fact label="Ratings" value={ratingLines(match)} />}
      <Fact label="Format" value={`Best of ${match.format.bestOf}`} />
      {venue && <Fact label="Venue" value={venue.name} />}
      {enteredByName && (
        <Fact label={match.server ? 'Marked by' : 'Recorded by'} value={enteredByName} />
      )}
      {fixture && (
        <Button kind="raised" label={fixture.label} onPress={() => openPath(fixture.link)} />
      )}
      {opponentId && (
        <Button
          kind="raised"
          label="Head-to-head"
          onPress={() => navigation.navigate('HeadToHead', { id: opponentId })}
        />
      )}
    </Card>
  );
}
