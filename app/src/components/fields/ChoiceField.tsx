import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Chips } from '../Chips';
import type { Option } from '../option';
import { Field } from './Field';
import type { FieldProps } from './form';

/** One of a few choices, as pills. */
export function ChoiceField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  options,
}: FieldProps<Values> & { options: readonly Option<string | number>[] }): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Chips wrap label={label} options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}
