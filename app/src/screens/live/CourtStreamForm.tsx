import { courtText } from '@squash/core/draws/wording';
import { courtStream } from '@squash/core/live/api';
import type { ReactNode } from 'react';
import { useZodForm } from '../../components/fields/form';
import { blankAsNull, TextField } from '../../components/fields/TextField';
import { FormPage } from '../../components/FormPage';
import { WhenLoaded } from '../../components/WhenLoaded';
import { useAppNavigation, useHeader } from '../../navigation/navigate';
import type { ScreenProps } from '../../navigation/params';
import { useLiveSetUp, useSetStream } from '../../services/liveSetUp';

interface StreamFieldsProps {
  tournamentId: string;
  court: string;
  streamUrl: string | null;
}

function StreamFields({ tournamentId, ...stream }: StreamFieldsProps): ReactNode {
  const navigation = useAppNavigation();
  const save = useSetStream();
  const form = useZodForm(courtStream, stream);
  return (
    <FormPage
      form={form}
      submitLabel="Save link"
      onSubmit={async (body) => {
        await save.mutateAsync({ params: { id: tournamentId }, body });
        navigation.popTo('LiveSetUp', { tournamentId });
      }}
    >
      <TextField
        control={form.control}
        name="streamUrl"
        label="Livestream link"
        hint="It shows on this court’s matches until they finish. Leave it empty for none."
        parse={blankAsNull}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormPage>
  );
}

export default function CourtStreamForm({ route }: ScreenProps<'CourtStreamForm'>): ReactNode {
  const { tournamentId, court } = route.params;
  const setUp = useLiveSetUp(tournamentId);
  useHeader({ title: courtText(court) });
  return (
    <WhenLoaded surface="light" query={setUp}>
      {({ courts }) => (
        <StreamFields
          tournamentId={tournamentId}
          court={court}
          streamUrl={courts.find((one) => one.court === court)?.streamUrl ?? null}
        />
      )}
    </WhenLoaded>
  );
}
