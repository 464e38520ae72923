import { getDocumentAsync } from 'expo-document-picker';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Chooser, Field } from '../../components/fields/Field';
import type { FieldProps } from '../../components/fields/form';
import { showError } from '../../components/toast';
import type { ImportFormValues } from './importForm';

export function FileField({
  control,
  label,
  hint,
}: Omit<FieldProps<ImportFormValues>, 'name'>): ReactNode {
  const { field, fieldState } = useController({ control, name: 'file' });

  async function pick(): Promise<void> {
    // Any type is offered, because devices disagree on the type of a CSV file.
    const [picked] = (await getDocumentAsync({ base64: false })).assets ?? [];
    if (!picked) return;
    const { uri, name, mimeType, size = 0 } = picked;
    field.onChange({ uri, name, size, mimeType: mimeType || 'application/octet-stream' });
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Chooser
        label={label}
        text={field.value?.name}
        placeholder="Choose a file"
        icon="document-attach-outline"
        invalid={fieldState.invalid}
        onPress={() => void pick().catch(showError)}
      />
    </Field>
  );
}
