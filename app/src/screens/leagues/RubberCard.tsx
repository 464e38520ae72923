import { objectionTo } from '@squash/core/leagues/permissions';
import type { RubberDetail, TieDetail } from '@squash/core/leagues/tie';
import { pairRubber } from '@squash/core/leagues/tieSheet';
import { MATCH_STATUS_LABELS } from '@squash/core/matches/match';
import { PLAYER_KEYS } from '@squash/core/scoring/format';
import { gamesText } from '@squash/core/scoring/resultText';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { keepScoresWhole } from '../../components/keepScoresWhole';
import { Column, Row } from '../../components/layout';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/navigate';
import { useViewer } from '../../services/leagues';
import type { UnsentResult } from '../../services/leaguesOutbox';
import { usualFormat } from '../../services/scoring/usualFormat';
import { openConsole } from '../scoring/openConsole';
import { nameIn, opponentsText } from './leagueWording';
import { UnsentResultCard } from './UnsentResultCard';

interface RubberCardProps {
  tie: TieDetail;
  rubber: RubberDetail;
  now: number;
  unsent: UnsentResult | undefined;
  /** This phone's console holds a match for it that the server has yet to get in full. */
  onConsole: boolean;
}

export function RubberCard({ tie, rubber, now, unsent, onConsole }: RubberCardProps): ReactNode {
  const navigation = useAppNavigation();
  const { state, playerAId, playerBId, result } = pairRubber(tie, rubber, now);
  const { order, match, matchId } = rubber;
  const mayEnter = !objectionTo.enterResults(tie, useViewer()) && state === 'paired' && !unsent;
  const playerOf = (userId: string | null): { userId: string | null; name: string } => ({
    userId,
    name: userId ? nameIn(tie, userId) : state === 'unpaired' ? 'To be named' : 'No player',
  });
  const players = { A: playerOf(playerAId), B: playerOf(playerBId) };
  const score = result ?? (match && { games: match.games, winner: null, ending: null });
  const flagged = match && ['live', 'unfinished', 'disputed'].includes(match.status);

  const mark = (): Promise<void> =>
    openConsole({
      players,
      format: { ...usualFormat.get(), bestOf: tie.league.bestOf },
      label: `${opponentsText(tie)}, rubber ${order}`,
      fixture: { kind: 'rubber', id: rubber.id },
    });

  return (
    <Card role="group" aria-label={`Rubber ${order}`}>
      <Row spread>
        <Text variant="label" tone="accent">
          Rubber {order}
        </Text>
        {flagged && (
          <Pill
            label={MATCH_STATUS_LABELS[match.status]}
            tone={match.status === 'live' ? 'live' : 'warning'}
          />
        )}
      </Row>
      <Column gap="xs">
        {PLAYER_KEYS.map((key) => (
          <Row key={key}>
            <Column grow>
              <Text
                variant={result?.winner === key ? 'strong' : 'body'}
                tone={players[key].userId ? 'text' : 'quiet'}
              >
                {players[key].name}
              </Text>
            </Column>
            {result?.winner === key && (
              <Text variant="mono" tone="accent">
                Won
              </Text>
            )}
          </Row>
        ))}
      </Column>
      {score && (
        <Text variant="mono" tone="quiet">
          {keepScoresWhole(gamesText(score, 'A'))}
        </Text>
      )}
      {unsent && <UnsentResultCard entry={unsent} />}
      {onConsole && !result && (
        <Text variant="small" tone="quiet">
          Marked on this phone’s console. Its result has not reached the server.
        </Text>
      )}
      {(mayEnter || matchId) && (
        <Row wrap>
          {mayEnter && (
            <Button
              kind="raised"
              label={result ? 'Correct' : 'Enter result'}
              onPress={() => navigation.navigate('RubberForm', { id: tie.id, rubberId: rubber.id })}
            />
          )}
          {mayEnter && !result && (
            <Button
              kind="outline"
              label={onConsole ? 'Open console' : 'Mark live'}
              onPress={mark}
            />
          )}
          {matchId && (
            <Button
              kind="link"
              label="View match"
              onPress={() => navigation.navigate('MatchPage', { id: matchId })}
            />
          )}
        </Row>
      )}
    </Card>
  );
}
