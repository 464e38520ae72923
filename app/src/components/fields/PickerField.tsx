import { Picker } from '@react-native-picker/picker';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';
import { usePalette } from '../../theme/surface';
import { colors, fonts, space } from '../../theme/theme';
import { Icon } from '../Icon';
import type { Option } from '../option';
import { useInputLook } from '../TextBox';
import { Field } from './Field';
import type { FieldProps } from './form';

interface PickerFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  options: readonly Option<string | number>[];
  /** Adds a first choice with this label, which holds null. */
  noneLabel?: string;
}

/** One of many choices, in the platform's own picker. */
export function PickerField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  options,
  noneLabel,
}: PickerFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { text } = usePalette();
  const choices = noneLabel ? [{ value: null, label: noneLabel }, ...options] : options;
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <View style={useInputLook(fieldState.invalid)}>
        <Picker
          aria-label={label}
          prompt={label}
          selectedValue={`${field.value ?? ''}`}
          onValueChange={(_, index) => field.onChange(choices[index]?.value)}
          style={[styles.picker, { color: text }]}
          itemStyle={[styles.wheel, { color: text }]}
        >
          {choices.map((choice) => (
            <Picker.Item key={choice.value} label={choice.label} value={`${choice.value ?? ''}`} />
          ))}
        </Picker>
        {Platform.OS === 'web' && (
          <View style={styles.arrow}>
            <Icon name="chevron-down" size={18} />
          </View>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  picker: Platform.select({
    web: {
      height: 46,
      borderWidth: 0,
      fontSize: 16,
      fontFamily: fonts.browser,
      backgroundColor: colors.clear,
      appearance: 'none',
    },
    default: {},
  }),
  arrow: { position: 'absolute', top: 14, right: space.md, pointerEvents: 'none' },
  wheel: { height: 120, fontSize: 16 },
});
