import { gamesToWin, type PlayerKey } from '@squash/core/scoring/format';
import { scoreOf } from '@squash/core/scoring/game';
import type { MatchState } from '@squash/core/scoring/replay';
import { memo, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { stateOf } from '../../services/scoring/phoneMatch';
import { colors, fonts, space } from '../../theme/theme';
import { useShownMatch, useTrailingMatch } from './shownMatch';
import type { OnMark } from './useMarker';

/** Two digits of IBM Plex Mono are 1.2 em wide. */
const EMS_ACROSS = 1.35;
/** Left free at the foot of the target, for the panel's own controls. */
export const FOOT_HEIGHT = 66;

/** A finished match goes on showing its last game. */
const pointsOf = ({ winner, games, score }: MatchState, player: PlayerKey): number =>
  scoreOf((winner && games.at(-1)) || score, player);

const GameDots = memo(function GameDots({ won, needed }: { won: number; needed: number }) {
  return (
    <View style={styles.dots}>
      {Array.from({ length: needed }, (_, game) => (
        <View key={game} style={[styles.dot, game < won && styles.wonDot]} />
      ))}
    </View>
  );
});

function Figure({ player, fontSize }: { player: PlayerKey; fontSize: number }): ReactNode {
  const style = useMemo(
    () => [styles.points, { fontSize, lineHeight: fontSize * 1.1 }],
    [fontSize],
  );
  return (
    <Text testID={`score-${player}`} allowFontScaling={false} style={style}>
      {pointsOf(stateOf(useShownMatch()), player)}
    </Text>
  );
}

/** As large as its room allows. */
const Points = memo(function Points({ player }: { player: PlayerKey }) {
  const [fontSize, setFontSize] = useState(56);
  const fit = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    // A screen that is covered by another measures nothing.
    if (layout.height > 0)
      setFontSize(Math.floor(Math.min(layout.width / EMS_ACROSS, layout.height / 1.1)));
  };
  return (
    <View onLayout={fit} style={styles.pointsRoom}>
      <Figure player={player} fontSize={fontSize} />
    </View>
  );
});

export interface PointTargetProps {
  player: PlayerKey;
  name: string;
  compact: boolean;
  onMark: OnMark;
}

/** A player's name, games and points. A tap on it awards the rally. */
export const PointTarget = memo(function PointTarget(props: PointTargetProps) {
  const { player, name, compact, onMark } = props;
  const state = stateOf(useTrailingMatch());
  const over = state.winner !== null;
  const games = scoreOf(state.gamesWon, player);
  const caption = !over && state.server === player ? 'Serving · tap for point' : 'Tap for point';
  return (
    <Tappable
      aria-label={`Point ${player}, ${name}: ${pointsOf(state, player)}. ${caption}. Games won: ${games}`}
      instant
      disabled={over}
      onPress={() => onMark({ outcome: `point${player}` })}
      style={styles.target}
    >
      <Text variant={compact ? 'strong' : 'heading'} numberOfLines={1} maxFontSizeMultiplier={1.4}>
        {name}
      </Text>
      <GameDots won={games} needed={gamesToWin(state.format)} />
      <Points player={player} />
      {!compact && (
        <Text variant="small" tone="quiet" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {over ? ' ' : caption}
        </Text>
      )}
    </Tappable>
  );
});

const styles = StyleSheet.create({
  target: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingTop: space.sm,
    paddingHorizontal: space.xs,
    paddingBottom: FOOT_HEIGHT,
    userSelect: 'none',
  },
  dots: { flexDirection: 'row', gap: 6 },
  dot: { width: 12, height: 12, borderRadius: 6, borderWidth: 1.5, borderColor: colors.accent },
  wonDot: { backgroundColor: colors.accent },
  pointsRoom: {
    flexGrow: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 48,
  },
  points: { position: 'absolute', fontFamily: fonts.mono },
});
