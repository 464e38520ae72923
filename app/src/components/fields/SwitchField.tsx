import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { SwitchRow } from '../SwitchRow';
import type { FieldProps } from './form';

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  ...words
}: FieldProps<Values>): ReactNode {
  const { field } = useController({ control, name });
  return <SwitchRow {...words} value={Boolean(field.value)} onChange={field.onChange} />;
}
