import { playerNamesOf, type Match } from '@squash/core/matches/match';
import { PLAYER_KEYS } from '@squash/core/scoring/format';
import { countGamesWon, gameWinner, LOVE_ALL, scoreOf } from '@squash/core/scoring/game';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Row } from '../../components/layout';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';

const BOXES = { L: 'left', R: 'right' } as const;

/** The game in play, for someone watching from elsewhere. */
export function LiveBoard({ match }: { match: Match }): ReactNode {
  const names = playerNamesOf(match);
  const latest = match.games.at(-1);
  const score = latest && !gameWinner(latest) ? latest : LOVE_ALL;
  const gamesWon = countGamesWon(match.games);
  return (
    <Row aria-live="polite" style={styles.board}>
      {PLAYER_KEYS.map((player) => (
        <Card
          key={player}
          testID={`live-${player}`}
          highlighted={match.server === player}
          style={styles.panel}
        >
          <Text variant="strong" numberOfLines={1}>
            {names[player]}
          </Text>
          <Text variant="small" tone="quiet">
            Games won: {scoreOf(gamesWon, player)}
          </Text>
          <Text variant="mono" maxFontSizeMultiplier={1.2} style={styles.points}>
            {scoreOf(score, player)}
          </Text>
          {match.server === player && match.side && (
            <Row>
              <Pill tone="accent" label={`Serving ${BOXES[match.side]}`} />
            </Row>
          )}
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  board: { alignItems: 'stretch' },
  panel: { flex: 1, alignItems: 'center', gap: 2 },
  points: { fontSize: 64, lineHeight: 76 },
});
