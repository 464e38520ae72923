import { useRef, useState, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { messageOf } from '../api/ApiError';
import { Button } from './Button';
import { confirm } from './confirm';
import { Page } from './Page';
import { ErrorText } from './states';
import { useLeaveGuard } from './useLeaveGuard';

interface FormPageProps<Values extends FieldValues, Checked> {
  form: UseFormReturn<Values, unknown, Checked>;
  submitLabel: string;
  /** Saves, and may then navigate. If it rejects, its message is shown and the form stays. */
  onSubmit: (values: Checked) => Promise<unknown>;
  /** Holds the button back, for instance while a photo uploads. */
  busy?: boolean;
  children: ReactNode;
}

/** A light page with one gold button. It asks before anything typed is lost. */
export function FormPage<Values extends FieldValues, Checked>({
  form,
  submitLabel,
  onSubmit,
  busy,
  children,
}: FormPageProps<Values, Checked>): ReactNode {
  const { isDirty, isSubmitting, errors } = useFormState({ control: form.control });
  const [failure, setFailure] = useState<string>();
  const saving = useRef(false);

  useLeaveGuard(
    isDirty,
    async () =>
      saving.current ||
      (await confirm({
        title: 'Discard your changes?',
        message: 'What you entered has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        destructive: true,
      })),
  );

  async function save(values: Checked): Promise<void> {
    saving.current = true;
    try {
      await onSubmit(values);
      form.reset(form.getValues());
    } catch (error) {
      setFailure(messageOf(error));
    } finally {
      saving.current = false;
    }
  }

  const submit = (): void => {
    setFailure(undefined);
    void form.handleSubmit(save)();
  };
  const invalid = Object.keys(errors).length > 0;

  return (
    <Page
      surface="light"
      footer={
        <>
          <ErrorText error={invalid ? 'Check the marked fields.' : failure} />
          <Button label={submitLabel} busy={isSubmitting || busy} onPress={submit} />
        </>
      }
    >
      {children}
    </Page>
  );
}
