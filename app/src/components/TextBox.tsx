import { memo, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  type TextInputProps,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import { usePalette } from '../theme/surface';
import { colors, radius, space } from '../theme/theme';

export interface TextBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** What a screen reader calls it. */
  label: string;
  invalid?: boolean;
}

/** The outline shared by everything that takes input. */
export function useInputLook(invalid?: boolean): TextStyle & ViewStyle {
  const { card, danger } = usePalette();
  return {
    minHeight: 48,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: invalid ? danger : colors.outline,
    backgroundColor: card,
  };
}

/** A bare text input. In a form, use `TextField`. */
export function TextBox({ label, invalid, style, ...rest }: TextBoxProps): ReactNode {
  const { text, quiet } = usePalette();
  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      placeholderTextColor={quiet}
      style={[
        useInputLook(invalid),
        styles.text,
        { color: text },
        rest.multiline && styles.multiline,
        style,
      ]}
      {...rest}
    />
  );
}

export const SearchBox = memo(function SearchBox(props: TextBoxProps) {
  return (
    <TextBox
      placeholder={props.label}
      inputMode="search"
      returnKeyType="search"
      clearButtonMode="while-editing"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={80}
      {...props}
    />
  );
});

const styles = StyleSheet.create({
  // Under 16 px, Safari on a phone zooms in on the field.
  text: { fontSize: 16, minWidth: 0 },
  multiline: { minHeight: 104, paddingVertical: space.md, textAlignVertical: 'top' },
});
