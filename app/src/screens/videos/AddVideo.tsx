import { fullDay } from '@squash/core/tournaments/days';
import { UPLOADS_OFF, videoDetails } from '@squash/core/videos/api';
import { titleFromFileName } from '@squash/core/videos/title';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { messageOf } from '../../api/ApiError';
import type { LocalFile } from '../../api/filePart';
import { newId } from '../../api/newId';
import { Button } from '../../components/Button';
import { Field } from '../../components/fields/Field';
import { useZodForm } from '../../components/fields/form';
import { SheetField } from '../../components/fields/SheetField';
import { SwitchField } from '../../components/fields/SwitchField';
import { TextField } from '../../components/fields/TextField';
import { FormPage } from '../../components/FormPage';
import { Column, Row } from '../../components/layout';
import { Page } from '../../components/Page';
import { EmptyState, ErrorText } from '../../components/states';
import { Text } from '../../components/Text';
import { useUser } from '../../context/session';
import type { ScreenProps } from '../../navigation/params';
import { keepVideo } from '../../services/videos/keptVideos';
import { useLatestMatches } from '../../services/videos/myVideos';
import { pickVideo, VIDEO_LIMIT } from '../../services/videos/picking';
import { sendVideo } from '../../services/videos/sending';
import { useYoutubeAccess } from '../../services/videos/youtubeAccount';
import { LocalVersionNotice } from './YoutubeNotice';

const NO_MATCH = { value: '', label: 'No match' };

const videoForm = videoDetails.extend({
  file: z.custom<LocalFile>(Boolean, 'Record or choose a video'),
  matchId: z.string().transform((id) => id || null),
});

export default function AddVideo({ navigation }: ScreenProps<'AddVideo'>): ReactNode {
  const user = useUser();
  const mode = useYoutubeAccess().data?.mode;
  const matches = useLatestMatches().map(({ id, playerA, playerB, date }) => ({
    value: id,
    label: `${playerA.name} v ${playerB.name}`,
    detail: fullDay(date),
  }));
  const [id] = useState(newId);
  const form = useZodForm(videoForm, { title: '', matchId: NO_MATCH.value, consent: false });
  const { control, formState } = form;
  const { field: file, fieldState } = useController({ control, name: 'file' });
  const [pickFailure, setPickFailure] = useState<string>();

  async function pick(from: 'camera' | 'library'): Promise<void> {
    setPickFailure(undefined);
    const picked = await pickVideo(from).catch((error) => setPickFailure(messageOf(error)));
    if (!picked) return;
    file.onChange(picked);
    if (!form.getValues('title')) {
      form.setValue('title', titleFromFileName(picked.name), { shouldValidate: true });
    }
  }

  async function upload({ file, title, matchId }: z.output<typeof videoForm>): Promise<void> {
    const createdAt = new Date().toISOString();
    const kept = { id, ownerId: user.id, title, matchId, mimeType: file.mimeType, createdAt };
    await keepVideo(kept, file);
    void sendVideo(kept);
    navigation.popTo('MyVideos');
  }

  if (mode === 'off') {
    return (
      <Page>
        <EmptyState icon="videocam-off-outline" title={UPLOADS_OFF} />
      </Page>
    );
  }
  return (
    <FormPage form={form} submitLabel="Upload" onSubmit={upload}>
      {mode === 'local' && <LocalVersionNotice />}
      <Field
        label="Video"
        hint={`Up to ${VIDEO_LIMIT}. It stays on this device until the upload is done.`}
        error={pickFailure ?? fieldState.error?.message}
      >
        <Row>
          <Button
            grow
            kind="outline"
            icon="videocam"
            label="Record"
            onPress={() => pick('camera')}
          />
          <Button grow kind="outline" icon="film" label="Choose" onPress={() => pick('library')} />
        </Row>
        {file.value && <Text variant="strong">{file.value.name}</Text>}
      </Field>
      <TextField control={control} name="title" label="Title" />
      <SheetField
        control={control}
        name="matchId"
        label="Match (optional)"
        placeholder={NO_MATCH.label}
        searchLabel="Search by player"
        options={[NO_MATCH, ...matches]}
      />
      <Column gap="xs">
        <SwitchField
          control={control}
          name="consent"
          label="Upload to my YouTube channel"
          hint="It will be unlisted: anyone with the link can watch. I accept YouTube’s terms, and the people in it have agreed."
        />
        <ErrorText error={formState.errors.consent?.message} />
      </Column>
    </FormPage>
  );
}
