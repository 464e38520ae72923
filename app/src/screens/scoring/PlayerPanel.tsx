import {
  gamesToWin,
  serviceBox,
  type PlayerKey,
  type ServiceBox,
} from '@squash/core/scoring/format';
import { scoreOf } from '@squash/core/scoring/game';
import { isLoveAll } from '@squash/core/scoring/position';
import type { MatchState } from '@squash/core/scoring/replay';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { Button } from '../../components/Button';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { colors, fonts, radius, space } from '../../theme/theme';
import type { OnMark } from './useMarker';

const BOX_NAMES: Record<ServiceBox, string> = { L: 'Left box', R: 'Right box' };
/** Two digits of IBM Plex Mono are 1.2 em wide. */
const EMS_ACROSS = 1.35;

const BoxChooser = memo(function BoxChooser(props: { side: ServiceBox; onMark: OnMark }) {
  return (
    <View role="radiogroup" aria-label="Service box" style={styles.boxes}>
      {serviceBox.options.map((side) => (
        <Tappable
          key={side}
          role="radio"
          aria-label={BOX_NAMES[side]}
          aria-checked={side === props.side}
          onPress={() => props.onMark({ outcome: 'serve', side })}
          style={[styles.box, side === props.side && styles.chosenBox]}
        >
          <Text
            maxFontSizeMultiplier={1.3}
            style={[styles.boxLetter, side === props.side && styles.chosenLetter]}
          >
            {side}
          </Text>
        </Tappable>
      ))}
    </View>
  );
});

const GameDots = memo(function GameDots({ won, needed }: { won: number; needed: number }) {
  return (
    <View style={styles.dots}>
      {Array.from({ length: needed }, (_, game) => (
        <View key={game} style={[styles.dot, game < won && styles.wonDot]} />
      ))}
    </View>
  );
});

/** As large as its room allows. */
function Points({ player, points }: { player: PlayerKey; points: number }): ReactNode {
  const [fontSize, setFontSize] = useState(56);
  const fit = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    // A screen that is covered by another measures nothing.
    if (layout.height > 0)
      setFontSize(Math.floor(Math.min(layout.width / EMS_ACROSS, layout.height / 1.1)));
  };
  return (
    <View onLayout={fit} style={styles.pointsRoom}>
      <Text
        testID={`score-${player}`}
        allowFontScaling={false}
        style={[styles.points, { fontSize, lineHeight: fontSize * 1.1 }]}
      >
        {points}
      </Text>
    </View>
  );
}

interface PlayerPanelProps {
  player: PlayerKey;
  name: string;
  state: MatchState;
  compact: boolean;
  onMark: OnMark;
}

/** The point target. The foot lies outside it, so a near miss on a box awards nothing. */
export const PlayerPanel = memo(function PlayerPanel(props: PlayerPanelProps) {
  const { player, name, state, compact, onMark } = props;
  const over = state.winner !== null;
  const serving = !over && state.server === player;
  const shown = (over && state.games.at(-1)) || state.score;
  const points = scoreOf(shown, player);
  const games = scoreOf(state.gamesWon, player);
  const caption = serving ? 'Serving · tap for point' : 'Tap for point';

  let foot: ReactNode = null;
  if (serving) foot = <BoxChooser side={state.side} onMark={onMark} />;
  else if (state.winner === player)
    foot = (
      <Text variant="strong" tone="accent" style={styles.centred}>
        Winner
      </Text>
    );
  else if (!over && isLoveAll(state)) {
    foot = (
      <Button
        kind="outline"
        label="Give serve"
        aria-label={`Give serve to ${name}`}
        onPress={() => onMark({ outcome: 'serve', server: player })}
        style={styles.giveServe}
      />
    );
  }

  return (
    <View style={[styles.panel, (serving || state.winner === player) && styles.lit]}>
      <Tappable
        aria-label={`Point ${player}, ${name}: ${points}. ${caption}. Games won: ${games}`}
        disabled={over}
        onPress={() => onMark({ outcome: `point${player}` })}
        style={[styles.target, !foot && styles.overFoot]}
      >
        <Text
          variant={compact ? 'strong' : 'heading'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
        >
          {name}
        </Text>
        <GameDots won={games} needed={gamesToWin(state.format)} />
        <Points player={player} points={points} />
        {!compact && (
          <Text variant="small" tone="quiet" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {over ? ' ' : caption}
          </Text>
        )}
      </Tappable>
      {foot && <View style={styles.foot}>{foot}</View>}
    </View>
  );
});

const FOOT_HEIGHT = 66;

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    borderRadius: radius.hero,
    borderWidth: 2,
    borderColor: colors.cardEdge,
    backgroundColor: colors.card,
  },
  lit: { borderColor: colors.accent },
  target: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingTop: space.sm,
    paddingHorizontal: space.xs,
    userSelect: 'none',
  },
  overFoot: { paddingBottom: FOOT_HEIGHT },
  foot: { height: FOOT_HEIGHT, justifyContent: 'center', paddingHorizontal: 10 },
  giveServe: { paddingHorizontal: 0 },
  centred: { textAlign: 'center' },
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
  boxes: { flexDirection: 'row', gap: 6 },
  box: {
    flex: 1,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  chosenBox: { backgroundColor: colors.accent, borderColor: colors.accent },
  boxLetter: { fontFamily: fonts.mono, fontSize: 20, lineHeight: 26 },
  chosenLetter: { color: colors.onAccent },
});
