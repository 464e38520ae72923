import { accountsApi, STAND_IN_CODE } from '@squash/core/accounts/api';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ApiError } from '../../api/ApiError';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useZodForm } from '../../components/fields/form';
import { TextField } from '../../components/fields/TextField';
import { Column, Row, Section } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { Logo } from '../../components/Logo';
import { Page } from '../../components/Page';
import { SampleTag } from '../../components/Pill';
import { ErrorText } from '../../components/states';
import { Text } from '../../components/Text';
import { showError, showToast } from '../../components/toast';
import { openPath } from '../../navigation/navigate';
import { requestCode, signIn, useSignInOptions } from '../../services/accounts';
import { Surface } from '../../theme/surface';
import { radius, space } from '../../theme/theme';

interface StepButtonProps {
  label: string;
  call: { error: ApiError | null; isPending: boolean };
  onPress: () => void;
}

function StepButton({ label, call, onPress }: StepButtonProps): ReactNode {
  return (
    <>
      <ErrorText error={call.error} />
      <Button
        label={call.error?.retryable ? 'Try again' : label}
        busy={call.isPending}
        onPress={onPress}
      />
    </>
  );
}

function AddressStep({
  email,
  onSent,
}: {
  email: string;
  onSent: (to: string) => void;
}): ReactNode {
  const { control, handleSubmit } = useZodForm(accountsApi.requestCode.body, { email });
  const call = useMutation<unknown, ApiError, string>({
    mutationFn: requestCode,
    onSuccess: (_, to) => onSent(to),
  });
  const submit = (): void => void handleSubmit((values) => call.mutate(values.email))();
  return (
    <>
      <TextField
        control={control}
        name="email"
        label="E-mail address"
        hint="We send you a 6-digit code. There is no password."
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      <StepButton label="Send code" call={call} onPress={submit} />
    </>
  );
}

function CodeStep({ email, onBack }: { email: string; onBack: () => void }): ReactNode {
  const { control, handleSubmit } = useZodForm(accountsApi.verify.body, { email, code: '' });
  const call = useMutation<unknown, ApiError, string>({
    mutationFn: (code) => signIn(email, code),
  });
  const submit = (): void => void handleSubmit(({ code }) => call.mutate(code))();
  const resend = (): void =>
    void requestCode(email).then(() => showToast('A new code is on its way'), showError);
  return (
    <>
      <TextField
        control={control}
        name="code"
        label="6-digit code"
        hint={`For ${email}`}
        parse={(typed) => typed.replace(/\s/g, '')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={submit}
      />
      <StepButton label="Sign in" call={call} onPress={submit} />
      <Row wrap spread>
        <Button kind="link" label="Change address" onPress={onBack} />
        <Button kind="link" label="Send a new code" onPress={resend} />
      </Row>
    </>
  );
}

export function SignInCard(): ReactNode {
  const [{ email, sent }, setStep] = useState({ email: '', sent: false });
  const options = useSignInOptions().data;
  return (
    <Page>
      <Column style={styles.narrow} gap="lg">
        <Column style={styles.brand}>
          <Logo size={64} />
          <Text variant="title" role="heading" aria-level={2}>
            Sign in or join
          </Text>
          <Text tone="quiet" style={styles.centred}>
            Watch tournaments, find partners and keep your results.
          </Text>
        </Column>
        <Surface value="light">
          <Card style={styles.card}>
            {sent ? (
              <CodeStep email={email} onBack={() => setStep({ email, sent: false })} />
            ) : (
              <AddressStep email={email} onSent={(to) => setStep({ email: to, sent: true })} />
            )}
            {options?.demo && (
              <Text variant="small" tone="quiet" style={styles.centred}>
                This is a demo. No e-mail is sent: the code is {STAND_IN_CODE} for any address.
              </Text>
            )}
          </Card>
        </Surface>
        <Button kind="link" label="What we collect" onPress={() => openPath('/privacy')} />
        {options && options.sampleAccounts.length > 0 && (
          <Section title="Or try an account" action={<SampleTag />}>
            {options.sampleAccounts.map((account) => (
              <ListRow
                key={account.email}
                icon="person-outline"
                title={account.name}
                detail={account.note}
                onPress={() => void signIn(account.email, STAND_IN_CODE).catch(showError)}
              />
            ))}
          </Section>
        )}
      </Column>
    </Page>
  );
}

const styles = StyleSheet.create({
  narrow: { width: '100%', maxWidth: 440, alignSelf: 'center' },
  brand: { alignItems: 'center', paddingTop: space.sm },
  card: { gap: space.md, padding: 20, borderRadius: radius.pill },
  centred: { textAlign: 'center' },
});
