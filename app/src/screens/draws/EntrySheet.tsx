import type { DrawEntry } from '@squash/core/draws/drawMatch';
import { seeding } from '@squash/core/draws/organiserApi';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { useZodForm } from '../../components/fields/form';
import { NumberField } from '../../components/fields/TextField';
import { Sheet } from '../../components/Sheet';
import { ErrorText } from '../../components/states';
import { useRemoveEntry, useSeedEntry } from '../../services/drawsOrganiser';

export function EntrySheet({
  entry,
  onClose,
}: {
  entry: DrawEntry;
  onClose: () => void;
}): ReactNode {
  const params = { id: entry.id };
  const seed = useSeedEntry();
  const remove = useRemoveEntry();
  const form = useZodForm(seeding, { seed: entry.seed });
  const save = form.handleSubmit((body) => seed.mutate({ params, body }, { onSuccess: onClose }));
  return (
    <Sheet title={entry.name} onClose={onClose}>
      <NumberField
        control={form.control}
        name="seed"
        label="Seed"
        hint="Leave it empty for no seeding of your own."
      />
      <ErrorText error={seed.error ?? remove.error} />
      <Button label="Save seed" busy={seed.isPending} onPress={() => void save()} />
      <Button
        kind="danger"
        label="Remove from the tournament"
        busy={remove.isPending}
        onPress={() => remove.mutate({ params }, { onSuccess: onClose })}
      />
    </Sheet>
  );
}
