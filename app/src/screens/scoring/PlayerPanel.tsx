import { isLoveAll } from '@squash/core/scoring/position';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { stateOf } from '../../services/scoring/phoneMatch';
import { colors, radius } from '../../theme/theme';
import { BoxChooser } from './BoxChooser';
import { FOOT_HEIGHT, PointTarget, type PointTargetProps } from './PointTarget';
import { useShownMatch } from './shownMatch';

/** Covers the end of the point target, so a near miss awards nothing. Collapsed, it would cover nothing. */
function Foot({ hidden, children }: { hidden?: boolean; children: ReactNode }): ReactNode {
  return (
    <View collapsable={false} style={[styles.foot, hidden && styles.hidden]}>
      {children}
    </View>
  );
}

/** One player's side of the console. */
export function PlayerPanel(props: PointTargetProps): ReactNode {
  const { player, name, onMark } = props;
  const state = stateOf(useShownMatch());
  const over = state.winner !== null;
  const serving = !over && state.server === player;

  let foot: ReactNode = null;
  if (state.winner === player)
    foot = (
      <Text variant="strong" tone="accent" style={styles.centred}>
        Winner
      </Text>
    );
  else if (!over && !serving && isLoveAll(state)) {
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
      <PointTarget {...props} />
      {/* Hidden and not removed, since building it anew would slow every hand-out. */}
      <Foot hidden={!serving}>
        <BoxChooser side={serving ? state.side : 'R'} onMark={onMark} />
      </Foot>
      {foot && <Foot>{foot}</Foot>}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    borderRadius: radius.hero,
    borderWidth: 2,
    borderColor: colors.cardEdge,
    backgroundColor: colors.card,
  },
  lit: { borderColor: colors.accent },
  foot: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    height: FOOT_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: 10,
  },
  hidden: Platform.select({
    web: { visibility: 'hidden' },
    default: { display: 'none' },
  }) as ViewStyle,
  giveServe: { paddingHorizontal: 0 },
  centred: { textAlign: 'center' },
});
