import type { ReactNode } from 'react';
import { Platform, StyleSheet, Switch, View } from 'react-native';
import { colors, space } from '../theme/theme';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

// The row is the control, so a browser's keyboard must skip the switch that it draws.
const drawnOnly = Platform.select({
  web: { activeThumbColor: colors.white, disabled: true },
  default: {},
});

export function SwitchRow({ label, hint, value, onChange, disabled }: SwitchRowProps): ReactNode {
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.words}>
        <Text variant="strong">{label}</Text>
        {hint ? (
          <Text variant="small" tone="quiet">
            {hint}
          </Text>
        ) : null}
      </View>
      <View aria-hidden style={styles.drawn}>
        <Switch
          value={value}
          thumbColor={colors.white}
          trackColor={{ false: colors.outline, true: colors.accent }}
          {...drawnOnly}
        />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  drawn: { pointerEvents: 'none' },
});
