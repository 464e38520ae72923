import { MAX_POST_LENGTH, postDraft } from '@squash/core/venues/clubLife';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { newId } from '../../api/newId';
import { useZodForm } from '../../components/fields/form';
import { PhotoField } from '../../components/fields/PhotoField';
import { TextField } from '../../components/fields/TextField';
import { FormPage } from '../../components/FormPage';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import type { ScreenProps } from '../../navigation/params';
import { usePublishPost, useVenue } from '../../services/venues';

export default function WritePost({ route, navigation }: ScreenProps<'WritePost'>): ReactNode {
  const { id } = route.params;
  const clubName = useVenue(id).data?.name ?? 'this club';
  const [postId] = useState(newId);
  const form = useZodForm(postDraft, { text: '', imageUrl: null });
  const { control } = form;
  const { length } = useWatch({ control, name: 'text' });
  const [uploading, setUploading] = useState(false);
  const [photoUnsent, setPhotoUnsent] = useState(false);
  const publish = usePublishPost();

  return (
    <FormPage
      form={form}
      submitLabel={publish.error?.retryable ? 'Try again' : 'Post'}
      busy={uploading}
      onSubmit={async (draft) => {
        if (photoUnsent) throw new Error('The photo is not uploaded. Retry it, or remove it.');
        await publish.mutateAsync({ params: { id }, body: { ...draft, id: postId } });
        showToast('Posted');
        navigation.popTo('VenuePage', { id });
      }}
    >
      <Text tone="quiet">Anyone who is signed in can read the feed of {clubName}.</Text>
      <TextField
        control={control}
        name="text"
        label="Your update"
        hint={`${length.toLocaleString('en')} of ${MAX_POST_LENGTH.toLocaleString('en')} characters`}
        multiline
        numberOfLines={7}
      />
      <PhotoField
        control={control}
        name="imageUrl"
        label="Photo (optional)"
        onBusy={setUploading}
        onUnsent={setPhotoUnsent}
      />
    </FormPage>
  );
}
