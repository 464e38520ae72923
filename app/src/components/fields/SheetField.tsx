import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { toggled, type Option } from '../option';
import { OptionSheet } from '../OptionSheet';
import { Chooser, Field } from './Field';
import type { FieldProps } from './form';

interface SheetFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  options: readonly Option[];
  placeholder: string;
  /** The form holds a list. */
  multiple?: boolean;
  searchLabel?: string;
}

/** One or several of many choices, in an option sheet. */
export function SheetField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  placeholder,
  ...sheet
}: SheetFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const [open, setOpen] = useState(false);
  const selected: string[] = [field.value ?? []].flat();
  const chosen = sheet.options.filter(({ value }) => selected.includes(value));
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Chooser
        label={label}
        text={chosen.map((option) => option.label).join(', ')}
        placeholder={placeholder}
        invalid={fieldState.invalid}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          {...sheet}
          title={label}
          selected={selected}
          onPick={(value) => field.onChange(sheet.multiple ? toggled(selected, value) : value)}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}
