import { feedAddress } from '@squash/core/news/api';
import type { ReactNode } from 'react';
import { useZodForm } from '../../components/fields/form';
import { TextField } from '../../components/fields/TextField';
import { FormPage } from '../../components/FormPage';
import type { ScreenProps } from '../../navigation/params';
import { useAddFeed } from '../../services/news';

export default function AddNewsFeed({ navigation }: ScreenProps<'AddNewsFeed'>): ReactNode {
  const add = useAddFeed();
  const form = useZodForm(feedAddress, { url: '' });

  async function save(body: { url: string }): Promise<void> {
    await add.mutateAsync({ body });
    navigation.popTo('NewsFeeds');
  }

  return (
    <FormPage form={form} submitLabel="Add and check" onSubmit={save}>
      <TextField
        control={form.control}
        name="url"
        label="Feed address"
        hint="An RSS or Atom feed. Only its stories about squash at the Olympics are kept."
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormPage>
  );
}
