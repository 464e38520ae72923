import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { TextBox, type TextBoxProps } from '../TextBox';
import { Field } from './Field';
import type { FieldProps } from './form';

type TextFieldProps<Values extends FieldValues> = FieldProps<Values> &
  TextBoxProps & {
    /** What the form holds for the typed text. By default, the text. */
    parse?: (text: string) => unknown;
  };

/** For `parse`, where the schema wants null rather than an empty text. */
export const blankAsNull = (text: string): string | null => (text.trim() === '' ? null : text);

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  parse = (text) => text,
  ...input
}: TextFieldProps<Values>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  // "18." parses to 18, and must stay on screen as typed.
  const [typed, setTyped] = useState('');
  return (
    <Field label={label} hint={hint} error={error?.message}>
      <TextBox
        ref={ref}
        label={label}
        invalid={error !== undefined}
        value={Object.is(parse(typed), value) ? typed : `${value ?? ''}`}
        onChangeText={(text) => {
          setTyped(text);
          onChange(parse(text));
        }}
        onBlur={onBlur}
        {...input}
      />
    </Field>
  );
}

const numberOrNull = (text: string): number | null => (text.trim() === '' ? null : Number(text));

/** Holds a number, or null while it is empty. */
export function NumberField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactNode {
  return <TextField inputMode="numeric" parse={numberOrNull} {...props} />;
}
