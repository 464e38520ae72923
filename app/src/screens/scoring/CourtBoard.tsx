import type { PlayerNames } from '@squash/core/scoring/format';
import { scoreSheet } from '@squash/core/scoring/scoreSheet';
import { countRallies } from '@squash/core/scoring/statistics';
import { clockText, readTimer, type CourtTimer } from '@squash/core/scoring/timers';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { memo, useEffect, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { setTimer } from '../../services/scoring/actions';
import { stateOf } from '../../services/scoring/phoneMatch';
import { colors, radius, space } from '../../theme/theme';
import { SheetLine, useMarksAcross } from './SheetLine';
import { useTrailingMatch } from './shownMatch';
import { useNow } from './useNow';

/** Buzzes and speaks when the timer moves on, since the marker is not looking at it. */
function useTimerCue(label: string): void {
  const last = useRef(label);
  useEffect(() => {
    if (label === last.current) return;
    last.current = label;
    AccessibilityInfo.announceForAccessibility(label);
    notificationAsync(NotificationFeedbackType.Warning).catch(() => undefined);
  }, [label]);
}

function Countdown({ timer, onStop }: { timer: CourtTimer; onStop: () => void }): ReactNode {
  const { label, remainingMs } = readTimer(timer, useNow());
  useTimerCue(label);
  return (
    <View role="timer" style={styles.countdown}>
      <Text variant="mono" allowFontScaling={false} style={styles.remaining}>
        {clockText(remainingMs)}
      </Text>
      <Text
        variant="label"
        aria-live="polite"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={styles.phase}
      >
        {label}
      </Text>
      <IconButton icon="close" label="Stop timer" onPress={onStop} />
    </View>
  );
}

function LatestMarks({ names, across }: { names: PlayerNames; across: number }): ReactNode {
  const marks = scoreSheet(stateOf(useTrailingMatch())).at(-1)?.marks ?? [];
  return <SheetLine marks={marks.slice(-across)} names={names} />;
}

function RunningSheet({ names }: { names: PlayerNames }): ReactNode {
  const [across, onLayout] = useMarksAcross();
  return (
    <View onLayout={onLayout}>
      <LatestMarks names={names} across={across} />
    </View>
  );
}

interface BoardProps {
  matchId: string;
  names: PlayerNames;
  timer: CourtTimer | null;
  begun: boolean;
}

const Board = memo(function Board({ matchId, names, timer, begun }: BoardProps) {
  let content = <RunningSheet names={names} />;
  if (timer) {
    content = (
      <Countdown key={timer.startedAt} timer={timer} onStop={() => setTimer(matchId, null)} />
    );
  } else if (!begun) {
    content = (
      <Button
        kind="link"
        icon="timer-outline"
        label="Start warm-up"
        onPress={() => setTimer(matchId, 'warmUp')}
      />
    );
  }
  return <View style={[styles.board, timer && styles.timing]}>{content}</View>;
});

/** One box of fixed height for the warm-up, a timer or the latest marks. It never covers a target. */
export function CourtBoard({ names }: { names: PlayerNames }): ReactNode {
  const match = useTrailingMatch();
  const state = stateOf(match);
  const begun = state.games.length > 0 || state.winner !== null || countRallies(state) > 0;
  return <Board matchId={match.id} names={names} timer={match.timer} begun={begun} />;
}

const styles = StyleSheet.create({
  board: {
    height: 56,
    justifyContent: 'center',
    overflow: 'hidden',
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.cardEdge,
    backgroundColor: colors.card,
  },
  timing: { paddingRight: space.xs, borderColor: colors.accent },
  countdown: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  remaining: { fontSize: 28 },
  phase: { flex: 1 },
});
