import { serviceBox, type ServiceBox } from '@squash/core/scoring/format';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { colors, fonts, radius } from '../../theme/theme';
import type { OnMark } from './useMarker';

const BOX_NAMES: Record<ServiceBox, string> = { L: 'Left box', R: 'Right box' };

export const BoxChooser = memo(function BoxChooser(props: { side: ServiceBox; onMark: OnMark }) {
  return (
    <View role="radiogroup" aria-label="Service box" style={styles.boxes}>
      {serviceBox.options.map((side) => (
        <Tappable
          key={side}
          instant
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

const styles = StyleSheet.create({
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
