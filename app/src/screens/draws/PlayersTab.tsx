import { categoryLabel, type Category } from '@squash/core/categories/categories';
import type { DrawEntry } from '@squash/core/draws/drawMatch';
import { useState, type ReactNode } from 'react';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/PagedList';
import { SearchBox } from '../../components/TextBox';
import { useSettled } from '../../components/useSettled';
import { useEntries } from '../../services/draws';
import { EntrySheet } from './EntrySheet';
import { Invitation } from './Invitation';
import { usePlayChoices } from './playChoices';
import { PlayerRow } from './PlayerRow';
import { CategoryChips, playTab } from './playTab';
import { UnderHeading } from './UnderHeading';

const NOTES = { entered: undefined, invited: 'Invited', declined: 'Declined' };

export default playTab(function PlayersTab({ tournament, overview, header }): ReactNode {
  const [{ category }, choose] = usePlayChoices(tournament.id);
  const [search, setSearch] = useState('');
  const [editing, setEditing] = useState<DrawEntry>();
  const q = useSettled(search.trim());
  const query = useEntries(tournament.id, { category, q });
  const isLocal = tournament.source === 'local';
  const undrawn = (entry: { category: Category }): boolean =>
    overview.categories.some(({ category, drawn }) => category === entry.category && !drawn);
  const answered = overview.own.filter(
    (entry) => isLocal && entry.status !== 'invited' && undrawn(entry),
  );
  const listed = overview.categories.filter((option) => isLocal || option.entries > 0);
  const whenEmpty = isLocal
    ? 'Players appear here when they accept the organiser’s invitation.'
    : 'The entry list appears here once it is published.';

  return (
    <>
      <PagedList
        query={query}
        header={
          <>
            {header}
            {answered.map((entry) => (
              <Invitation key={entry.id} entry={entry} />
            ))}
            <CategoryChips categories={listed} value={category} onChange={choose} />
            <SearchBox label="Search the entries" value={search} onChangeText={setSearch} />
          </>
        }
        renderItem={(entry, index) => (
          <UnderHeading
            items={query.items}
            index={index}
            headingOf={({ category }) => categoryLabel(category)}
          >
            <PlayerRow
              player={entry}
              note={NOTES[entry.status]}
              trailing={
                overview.organises &&
                undrawn(entry) && (
                  <IconButton
                    icon="ellipsis-horizontal"
                    label={`Seed or remove ${entry.name}`}
                    onPress={() => setEditing(entry)}
                  />
                )
              }
            />
          </UnderHeading>
        )}
        empty={{
          icon: 'people-outline',
          title: q ? 'Nobody entered has that name' : 'No players yet',
          message: q ? 'Check the spelling, or choose another category.' : whenEmpty,
        }}
      />
      {editing && <EntrySheet entry={editing} onClose={() => setEditing(undefined)} />}
    </>
  );
});
