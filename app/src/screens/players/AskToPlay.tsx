import { MAX_NOTE_LENGTH, REQUEST_LIFE_DAYS, requestDraft } from '@squash/core/players/requests';
import type { ReactNode } from 'react';
import { ReminderCard } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { useZodForm } from '../../components/fields/form';
import { TextField } from '../../components/fields/TextField';
import { FormPage } from '../../components/FormPage';
import { Loaded } from '../../components/states';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import type { ScreenProps } from '../../navigation/params';
import { usePlayerProfile, useSendRequest } from '../../services/players';

export default function AskToPlay({ route, navigation }: ScreenProps<'AskToPlay'>): ReactNode {
  const { id } = route.params;
  const profile = usePlayerProfile(id);
  const send = useSendRequest();
  const form = useZodForm(requestDraft, { toId: id, note: '' });
  return (
    <FormPage
      form={form}
      submitLabel="Send request"
      onSubmit={async (body) => {
        const { player } = await send.mutateAsync({ body });
        showToast(`Request sent to ${player.name}`);
        navigation.goBack();
      }}
    >
      <Loaded query={profile} skeletonRows={1}>
        {({ name, cannotAsk }) => (
          <>
            <Fact label="To" value={name} />
            {cannotAsk && send.isIdle ? (
              <ReminderCard title="You cannot ask now" message={cannotAsk} />
            ) : null}
          </>
        )}
      </Loaded>
      <TextField
        control={form.control}
        name="note"
        label="Note (optional)"
        hint={`When and where suits you, in up to ${MAX_NOTE_LENGTH} characters.`}
        multiline
      />
      <Text tone="quiet">
        If they accept, you each see the other’s phone number and a chat opens. A request with no
        answer expires after {REQUEST_LIFE_DAYS} days.
      </Text>
    </FormPage>
  );
}
