import type { PlayerKey } from '@squash/core/scoring/format';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { space } from '../../theme/theme';
import type { OnMark } from './useMarker';

interface AppealButtonsProps {
  player: PlayerKey;
  name: string;
  disabled: boolean;
  onMark: OnMark;
}

/** The answers to one player's appeal: a stroke to them, or no let and the rally to the opponent. */
export const AppealButtons = memo(function AppealButtons(props: AppealButtonsProps) {
  const { player, name, disabled, onMark } = props;
  const shared = {
    kind: 'raised',
    grow: true,
    instant: true,
    disabled,
    style: styles.appeal,
  } as const;
  return (
    <View style={styles.row}>
      <Button
        {...shared}
        label="Stroke"
        aria-label={`Stroke to ${name}`}
        onPress={() => onMark({ outcome: `stroke${player}` })}
      />
      <Button
        {...shared}
        label="No Let"
        aria-label={`No Let for ${name}`}
        onPress={() => onMark({ outcome: `noLet${player}` })}
      />
    </View>
  );
});

export interface RallyButtonsProps {
  over: boolean;
  mayUndo: boolean;
  onMark: OnMark;
  onFinalise: () => void;
}

export const RallyButtons = memo(function RallyButtons(props: RallyButtonsProps) {
  const { over, mayUndo, onMark, onFinalise } = props;
  return (
    <View style={styles.row}>
      <Button
        instant
        kind="outline"
        icon="arrow-undo"
        label="Undo"
        disabled={!mayUndo}
        onPress={() => onMark({ outcome: 'undo' })}
        style={styles.undo}
      />
      <Button
        instant
        label={over ? 'Finalise' : 'Let'}
        onPress={over ? onFinalise : () => onMark({ outcome: 'let' })}
        style={styles.main}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  appeal: { minHeight: 50, paddingHorizontal: space.xs },
  undo: { flex: 2, minHeight: 54, paddingHorizontal: space.xs },
  main: { flex: 3, minHeight: 54 },
});
