import type { PlayerNames } from '@squash/core/scoring/format';
import type { MatchState } from '@squash/core/scoring/replay';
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
import { colors, radius, space } from '../../theme/theme';
import { SheetLine, useMarksAcross } from './SheetLine';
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

function RunningSheet({ state, names }: { state: MatchState; names: PlayerNames }): ReactNode {
  const [across, onLayout] = useMarksAcross();
  const marks = scoreSheet(state).at(-1)?.marks ?? [];
  return (
    <View onLayout={onLayout}>
      <SheetLine marks={marks.slice(-across)} names={names} />
    </View>
  );
}

interface CourtBoardProps {
  matchId: string;
  state: MatchState;
  names: PlayerNames;
  timer: CourtTimer | null;
}

/** One box of fixed height for the warm-up, a timer or the latest marks. It never covers a target. */
export const CourtBoard = memo(function CourtBoard({
  matchId,
  state,
  names,
  timer,
}: CourtBoardProps) {
  let content = <RunningSheet state={state} names={names} />;
  if (timer) {
    content = (
      <Countdown key={timer.startedAt} timer={timer} onStop={() => setTimer(matchId, null)} />
    );
  } else if (state.games.length === 0 && !state.winner && countRallies(state) === 0) {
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
