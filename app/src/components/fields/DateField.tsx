import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { DateInput } from './DateInput';
import type { DateInputProps } from './dateValue';
import { Field } from './Field';
import type { FieldProps } from './form';

/** Holds `YYYY-MM-DD`, or with `mode="datetime"` an ISO instant. Cleared, it holds null. */
export function DateField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  mode = 'date',
}: FieldProps<Values> & { mode?: DateInputProps['mode'] }): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <DateInput
        label={label}
        mode={mode}
        value={field.value}
        onChange={field.onChange}
        invalid={fieldState.invalid}
      />
    </Field>
  );
}
