import { MAX_SPOTS, openGameDraft } from '@squash/core/players/openGames';
import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import { useState, type ReactNode } from 'react';
import { ChoiceField } from '../../components/fields/ChoiceField';
import { DateField } from '../../components/fields/DateField';
import { useZodForm } from '../../components/fields/form';
import { PickerField } from '../../components/fields/PickerField';
import { FormPage } from '../../components/FormPage';
import { LEVEL_OPTIONS } from '../../components/levels';
import { Page } from '../../components/Page';
import { EmptyState } from '../../components/states';
import { useUser } from '../../context/session';
import { openTab } from '../../navigation/navigate';
import type { ScreenProps } from '../../navigation/params';
import { usePostOpenGame } from '../../services/players';

const SPOT_OPTIONS = Array.from({ length: MAX_SPOTS }, (_, index) => ({
  value: index + 1,
  label: `${index + 1}`,
}));

function GameForm(): ReactNode {
  const { homeClubs, level } = useUser();
  const post = usePostOpenGame();
  const [startsAt] = useState(() => startOfHour(addHours(new Date(), 24)).toISOString());
  const form = useZodForm(openGameDraft, { clubId: homeClubs[0]?.id, startsAt, level, spots: 1 });
  const { control } = form;
  return (
    <FormPage
      form={form}
      submitLabel="Post game"
      onSubmit={async (body) => {
        await post.mutateAsync({ body });
        openTab('Play', { view: 'games' });
      }}
    >
      <ChoiceField
        control={control}
        name="clubId"
        label="Club"
        hint="Members of this club will see your game."
        options={homeClubs.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <DateField control={control} name="startsAt" label="Time" mode="datetime" />
      <PickerField control={control} name="level" label="Level" options={LEVEL_OPTIONS} />
      <PickerField control={control} name="spots" label="Players needed" options={SPOT_OPTIONS} />
    </FormPage>
  );
}

export default function PostOpenGame({ navigation }: ScreenProps<'PostOpenGame'>): ReactNode {
  if (useUser().homeClubs.length > 0) return <GameForm />;
  return (
    <Page>
      <EmptyState
        icon="business-outline"
        title="Choose a home club first"
        message="An open game is shown to the members of one of your home clubs."
        action={{ label: 'Edit profile', onPress: () => navigation.navigate('EditProfile') }}
      />
    </Page>
  );
}
