import { categoryLabel, type Category } from '@squash/core/categories/categories';
import type { PlayOverview } from '@squash/core/draws/api';
import type { BestOf } from '@squash/core/draws/drawMatch';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chips } from '../../components/Chips';
import { confirm } from '../../components/confirm';
import { PlayerSheet } from '../../components/fields/PlayerField';
import { MATCH_LENGTHS } from '../../components/matchLengths';
import { ErrorText } from '../../components/states';
import { Text } from '../../components/Text';
import { showError } from '../../components/toast';
import { useAppNavigation } from '../../navigation/navigate';
import { useEntries } from '../../services/draws';
import { useInvite, useMakeDraw, useRemoveDraw } from '../../services/drawsOrganiser';
import { usePlayChoices } from './playChoices';

type CategoryDeskProps = PlayOverview['categories'][number] & { id: string };

function useCategoryTab(id: string, category: Category): (tab: 'draws' | 'players') => void {
  const navigation = useAppNavigation();
  const [, choose] = usePlayChoices(id);
  return (tab) => {
    choose({ category });
    navigation.popTo('TournamentPage', { id, tab });
  };
}

function BeforeTheDraw({ id, category, entries }: CategoryDeskProps): ReactNode {
  const show = useCategoryTab(id, category);
  const [inviting, setInviting] = useState(false);
  const [bestOf, setBestOf] = useState<BestOf>(5);
  const asked = useEntries(id, { category, q: '' }).items;
  const waiting = asked.filter(({ status }) => status === 'invited');
  const invite = useInvite();
  const make = useMakeDraw();

  async function makeDraw(): Promise<void> {
    const sure = await confirm({
      title: `Make the ${categoryLabel(category)} draw?`,
      message: `The ${entries} players are placed by your seeds, then by rating, and are told at once. Open invitations end.`,
      confirmLabel: 'Publish the draw',
    });
    if (!sure) return;
    await make.mutateAsync({ params: { id, category }, body: { bestOf } });
    show('draws');
  }

  return (
    <>
      {waiting.length > 0 && (
        <Text tone="quiet">Yet to answer: {waiting.map(({ name }) => name).join(', ')}</Text>
      )}
      <Button
        kind="raised"
        icon="person-add-outline"
        label="Invite players"
        onPress={() => setInviting(true)}
      />
      <Chips wrap label="Format" options={MATCH_LENGTHS} value={bestOf} onChange={setBestOf} />
      <Button
        label="Make the draw"
        disabled={entries < 2}
        busy={make.isPending}
        onPress={() => void makeDraw().catch(showError)}
      />
      {entries < 2 && (
        <Text variant="small" tone="quiet">
          A draw needs 2 players. To play yourself, invite yourself.
        </Text>
      )}
      <ErrorText error={invite.error} />
      {inviting && (
        <PlayerSheet
          multiple
          title={`Invite to ${categoryLabel(category)}`}
          selected={asked.flatMap(({ userId }) => userId ?? [])}
          onPick={({ id: userId }) => invite.mutate({ params: { id }, body: { userId, category } })}
          onClose={() => setInviting(false)}
        />
      )}
    </>
  );
}

export function CategoryDesk({
  local,
  ...desk
}: CategoryDeskProps & { local: boolean }): ReactNode {
  const { id, category, entries, drawn } = desk;
  const remove = useRemoveDraw();
  const show = useCategoryTab(id, category);
  async function takeDown(): Promise<void> {
    const sure = await confirm({
      title: `Take the ${categoryLabel(category)} draw down?`,
      message: 'Its times and courts go too. The entries stay.',
      confirmLabel: 'Take it down',
      destructive: true,
    });
    if (sure) remove.mutate({ params: { id, category } });
  }
  return (
    <Card role="group" aria-label={categoryLabel(category)}>
      <Text variant="strong">{categoryLabel(category)}</Text>
      <Text tone="quiet">
        {entries} entered ·{' '}
        {drawn ? 'Open a match in the draw to set its time or result' : 'No draw yet'}
      </Text>
      <Button
        kind="raised"
        label={drawn ? 'Open the draw' : 'Players and seeds'}
        onPress={() => show(drawn ? 'draws' : 'players')}
      />
      {drawn && (
        <Button
          kind="danger"
          label="Take the draw down"
          busy={remove.isPending}
          onPress={() => void takeDown()}
        />
      )}
      {!drawn && local && <BeforeTheDraw {...desk} />}
      <ErrorText error={remove.error} />
    </Card>
  );
}
