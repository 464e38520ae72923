import type { NextMatch } from '@squash/core/draws/api';
import { countdownText, playerOn, stageText, whenFromNow } from '@squash/core/draws/wording';
import { opponentOf } from '@squash/core/scoring/format';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Row } from '../../components/layout';
import { RetryLine, StaleNote } from '../../components/states';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/navigate';
import { useNextMatches } from '../../services/draws';
import { useSeason } from '../../services/tournamentsSeason';
import { GamesLine, MatchPills } from './DrawMatchCard';

function NextMatchCard({
  match,
  first,
  now,
}: {
  match: NextMatch;
  first: boolean;
  now: number;
}): ReactNode {
  const navigation = useAppNavigation();
  const opponent = playerOn(match, opponentOf(match.playingAs));
  return (
    <Card
      highlighted={first}
      onPress={() => navigation.navigate('DrawMatchPage', { id: match.id })}
    >
      <Row wrap spread>
        <Text variant="label" tone="accent">
          {first ? 'NEXT MATCH' : 'ALSO TO PLAY'}
        </Text>
        <Text variant="label" tone="accent">
          {match.status === 'scheduled' && match.scheduledAt
            ? countdownText(Date.parse(match.scheduledAt) - now)
            : ''}
        </Text>
      </Row>
      <Text variant={first ? 'title' : 'strong'}>
        {opponent ? `v ${opponent.name}` : 'Opponent to be decided'}
      </Text>
      <Text variant="small" tone="quiet">
        {match.tournamentName}
        {match.sample ? ' (Sample)' : ''} · {stageText(match)}
      </Text>
      <GamesLine match={match} />
      <MatchPills match={match} when={whenFromNow(match, now)} />
    </Card>
  );
}

/** On Home. The last reply is kept on the phone, so it shows with no signal too. */
export default function NextMatches(): ReactNode {
  const query = useNextMatches();
  const { now } = useSeason();
  const matches = query.data?.items.filter(({ endsAt }) => Date.parse(endsAt) > now) ?? [];
  if (query.error && !query.data)
    return <RetryLine problem="Could not load your next match" onRetry={query.refetch} />;
  if (matches.length === 0) return null;
  return (
    <>
      {matches.map((match, index) => (
        <NextMatchCard key={match.id} match={match} first={index === 0} now={now} />
      ))}
      <StaleNote query={query} />
    </>
  );
}
