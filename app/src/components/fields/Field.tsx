import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme/theme';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Column, Row } from '../layout';
import { ErrorText } from '../states';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { useInputLook } from '../TextBox';

interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A label above an input, and its hint or error below. */
export function Field({ label, hint, error, children }: FieldFrameProps): ReactNode {
  return (
    <Column gap="xs">
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
      {children}
      <ErrorText error={error} />
      {hint && !error ? (
        <Text variant="small" tone="quiet">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

interface ChooserProps {
  label: string;
  /** What is chosen now, in words. */
  text: string | null | undefined;
  placeholder: string;
  onPress: () => void;
  icon?: IconName;
  invalid?: boolean;
  /** Offers to clear the choice, while there is one. */
  onClear?: () => void;
}

/** Looks like an input, and opens a sheet or a picker. */
export function Chooser({
  label,
  text,
  placeholder,
  onPress,
  icon = 'chevron-down',
  invalid,
  onClear,
}: ChooserProps): ReactNode {
  return (
    <Row>
      <Tappable
        aria-label={`${label}: ${text || placeholder}`}
        onPress={onPress}
        style={[useInputLook(invalid), styles.chooser]}
      >
        <Text tone={text ? 'text' : 'quiet'} style={styles.text}>
          {text || placeholder}
        </Text>
        <Icon name={icon} size={18} />
      </Tappable>
      {onClear && text ? (
        <IconButton icon="close" label={`Clear ${label}`} onPress={onClear} />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { fontSize: 14 },
  chooser: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
  },
  text: { flex: 1, fontSize: 16 },
});
