import type { PlayerKey, PlayerNames } from '@squash/core/scoring/format';
import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, column, space } from '../../theme/theme';
import { CallLine } from './CallLine';
import { CourtBoard } from './CourtBoard';
import { AppealButtons, RallyButtons, type RallyButtonsProps } from './DecisionButtons';
import { GamesStrip } from './GamesStrip';
import { PlayerPanel } from './PlayerPanel';
import { SavingBanner } from './SavingBanner';

/** Below this height the captions go and the gaps close, so that every control stays in view. */
const ROOMY_HEIGHT = 700;

interface ConsoleLayoutProps extends RallyButtonsProps {
  names: PlayerNames;
  label: string | null;
}

/** Places the boards and the controls, in portrait or landscape. */
export const ConsoleLayout = memo(function ConsoleLayout(props: ConsoleLayoutProps) {
  const { names, label, ...controls } = props;
  const { over, onMark } = controls;
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const compact = height < ROOMY_HEIGHT;
  const landscape = compact && width > height;

  const gap = compact ? 6 : space.sm;
  const side = (player: PlayerKey): ReactNode => (
    <View style={[styles.fill, { gap }]}>
      <PlayerPanel player={player} name={names[player]} compact={compact} onMark={onMark} />
      <AppealButtons player={player} name={names[player]} disabled={over} onMark={onMark} />
    </View>
  );
  const boards = (
    <>
      <GamesStrip label={landscape ? null : label} />
      <CourtBoard names={names} />
      <CallLine names={names} compact={compact} />
    </>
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
      <SavingBanner />
      <ScrollView bounces={false} contentContainerStyle={styles.grow}>
        {landscape ? (
          <View style={[styles.row, styles.grow, margins]}>
            {side('A')}
            <View style={[styles.middle, { gap }]}>
              {boards}
              <RallyButtons {...controls} />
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
            <RallyButtons {...controls} />
          </View>
        )}
      </ScrollView>
    </View>
  );
});

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  middle: { flex: 1.4, justifyContent: 'space-between' },
});
