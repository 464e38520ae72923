import type { DrawMatch } from '@squash/core/draws/drawMatch';
import { courtText, outcomeText, stageText, whenText } from '@squash/core/draws/wording';
import { PLAYER_KEYS } from '@squash/core/scoring/format';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { keepScoresWhole } from '../../components/keepScoresWhole';
import { Column, Row } from '../../components/layout';
import { Pill, SampleTag } from '../../components/Pill';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/navigate';
import { space } from '../../theme/theme';
import { LivePill, StreamButton } from '../live/LiveStatus';
import { EntrantLine } from '../../components/BracketBox';
import { lineOf } from './drawLines';

/** When and where, and whether it is live. */
export function MatchPills({
  match,
  when = whenText(match),
}: {
  match: DrawMatch;
  when?: string | null;
}): ReactNode {
  const open = match.status === 'scheduled';
  return (
    <Row wrap gap="xs">
      <LivePill match={match} />
      {when ? <Pill mono label={when} /> : open && <Pill label="Time to be announced" />}
      {match.court ? <Pill mono label={courtText(match.court)} /> : null}
    </Row>
  );
}

export function GamesLine({ match }: { match: DrawMatch }): ReactNode {
  const text = outcomeText(match);
  return text ? (
    <Text variant="mono" tone="quiet">
      {keepScoresWhole(text)}
    </Text>
  ) : null;
}

interface DrawMatchCardProps {
  match: DrawMatch;
  /** For a list that mixes tournaments. */
  showTournament?: boolean;
}

export const DrawMatchCard = memo(function DrawMatchCard({
  match,
  showTournament,
}: DrawMatchCardProps): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Card>
      <Tappable
        onPress={() => navigation.navigate('DrawMatchPage', { id: match.id })}
        style={styles.body}
      >
        <Row wrap spread gap="xs">
          <Text variant="label" tone="accent" style={styles.stage}>
            {showTournament ? `${match.tournamentName} · ` : ''}
            {stageText(match)}
          </Text>
          {showTournament && match.sample && <SampleTag />}
        </Row>
        <Column gap="xs">
          {PLAYER_KEYS.map((side) => (
            <EntrantLine key={side} large {...lineOf(match, side)} />
          ))}
        </Column>
        <GamesLine match={match} />
        <MatchPills match={match} />
      </Tappable>
      <StreamButton match={match} />
    </Card>
  );
});

const styles = StyleSheet.create({
  body: { gap: space.sm },
  stage: { flexShrink: 1 },
});
