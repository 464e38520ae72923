import { playerNamesOf, type Match } from '@squash/core/matches/match';
import type { RallyEvent } from '@squash/core/scoring/events';
import { replayMatch } from '@squash/core/scoring/replay';
import { gamesText } from '@squash/core/scoring/resultText';
import type { ReactNode } from 'react';
import { Section } from '../../components/layout';
import { Text } from '../../components/Text';
import { MatchStatistics } from '../scoring/MatchStatistics';
import { ScoreSheet } from '../scoring/ScoreSheet';

/** What the marker saw: the figures and the score sheet. */
export function MatchLog({ match, events }: { match: Match; events: RallyEvent[] }): ReactNode {
  const state = replayMatch(match, events);
  const names = playerNamesOf(match);
  const differs =
    events.length === match.eventCount && gamesText(state, 'A') !== gamesText(match, 'A');
  return (
    <>
      <Section title="Score sheet">
        {differs && (
          <Text tone="quiet">
            These are the rallies as marked. The result on record differs from them.
          </Text>
        )}
        <ScoreSheet state={state} names={names} />
      </Section>
      <Section title="Statistics">
        <MatchStatistics state={state} names={names} />
      </Section>
    </>
  );
}
