import { markerCall } from '@squash/core/scoring/calls';
import type { PlayerKey } from '@squash/core/scoring/format';
import { shortNames } from '@squash/core/scoring/shortNames';
import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { useHeader } from '../../navigation/navigate';
import { noteOpenMatch } from '../../services/scoring/openMatch';
import { namesOf, stateOf, type PhoneMatch } from '../../services/scoring/phoneMatch';
import { colors, column, space } from '../../theme/theme';
import { AppealButtons, RallyButtons } from './DecisionButtons';
import { CallLine } from './CallLine';
import { ConsoleMenu } from './ConsoleMenu';
import { CourtBoard } from './CourtBoard';
import { GamesStrip } from './GamesStrip';
import { PlayerPanel } from './PlayerPanel';
import { ResultCheck } from './ResultCheck';
import { SavingBanner } from './SavingBanner';
import { useConsoleKeys } from './useConsoleKeys';
import { useMarker } from './useMarker';
import { useScreenAwake } from './useScreenAwake';

/** Below this height the captions go and the gaps close, so that every control stays in view. */
const ROOMY_HEIGHT = 700;

export function MarkerConsole({ match }: { match: PhoneMatch }): ReactNode {
  const { id, players } = match;
  const state = stateOf(match);
  const names = useMemo(() => namesOf({ players }), [players]);
  const [sheet, setSheet] = useState<'menu' | 'result' | null>(null);
  const mark = useMarker(id);
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const compact = height < ROOMY_HEIGHT;
  const landscape = compact && width > height;
  const over = state.winner !== null;

  const menuButton = useMemo(
    () => (
      <IconButton icon="ellipsis-horizontal" label="Match menu" onPress={() => setSheet('menu')} />
    ),
    [],
  );
  const game = `Game ${state.finishedGames.length + 1} · best of ${match.format.bestOf}`;
  useHeader({ title: over ? 'Match over' : game, right: menuButton });
  useScreenAwake();
  useConsoleKeys(mark, useIsFocused() && sheet === null);
  useFocusEffect(useCallback(() => noteOpenMatch(id), [id]));
  const checkResult = useCallback(() => setSheet('result'), []);
  const closeSheet = (): void => setSheet(null);

  const gap = compact ? 6 : space.sm;
  const side = (player: PlayerKey): ReactNode => (
    <View style={[styles.fill, { gap }]}>
      <PlayerPanel
        player={player}
        name={names[player]}
        state={state}
        compact={compact}
        onMark={mark}
      />
      <AppealButtons player={player} name={names[player]} disabled={over} onMark={mark} />
    </View>
  );
  const boards = (
    <>
      <GamesStrip state={state} label={landscape ? null : match.label} />
      <CourtBoard matchId={id} state={state} names={names} timer={match.timer} />
      <CallLine
        call={markerCall(state, shortNames(names))}
        turn={match.events.length}
        compact={compact}
      />
    </>
  );
  const rallyButtons = (
    <RallyButtons
      over={over}
      mayUndo={state.steps.length > 0}
      onMark={mark}
      onFinalise={checkResult}
    />
  );
  const margin = compact ? space.sm : space.md;
  const margins = {
    gap,
    paddingTop: gap,
    paddingLeft: margin + insets.left,
    paddingRight: margin + insets.right,
    paddingBottom: margin + insets.bottom,
  };

  return (
    <View style={styles.page}>
      <SavingBanner match={match} />
      <ScrollView bounces={false} contentContainerStyle={styles.grow}>
        {landscape ? (
          <View style={[styles.row, styles.grow, margins]}>
            {side('A')}
            <View style={[styles.middle, { gap }]}>
              {boards}
              {rallyButtons}
            </View>
            {side('B')}
          </View>
        ) : (
          <View style={[column, styles.grow, margins]}>
            {boards}
            <View style={[styles.row, styles.grow, { gap }]}>
              {side('A')}
              {side('B')}
            </View>
            {rallyButtons}
          </View>
        )}
      </ScrollView>
      {sheet === 'menu' && <ConsoleMenu match={match} onMark={mark} onClose={closeSheet} />}
      {sheet === 'result' && over && <ResultCheck match={match} onClose={closeSheet} />}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  middle: { flex: 1.4, justifyContent: 'space-between' },
});
