import { foldText } from '@squash/core/places/cityKey';
import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useOnline } from '../../api/online';
import { Column } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { SearchBox } from '../../components/TextBox';
import { useSettled } from '../../components/useSettled';
import { useSession } from '../../context/session';
import { usePlayerSearch } from '../../services/matches';
import { identityOf, useKnownPlayers } from '../../services/scoring/knownPlayers';
import type { CourtPlayer } from '../../services/scoring/phoneMatch';

/** Typing narrows the list, so it need never be longer. */
const RECENT_PLAYERS_SHOWN = 20;

interface PlayerChooserProps {
  title: string;
  onChoose: (player: CourtPlayer) => void;
  onClose: () => void;
}

/** Recent players with no signal, every member with one, and anyone at all as a guest. */
export function PlayerChooser({ title, onChoose, onClose }: PlayerChooserProps): ReactNode {
  const [typed, setTyped] = useState('');
  const name = typed.trim().replace(/\s+/g, ' ');
  const { user } = useSession();
  const online = useOnline();
  const wanted = useSettled(name);
  const search = usePlayerSearch(wanted, online && wanted !== '');

  const fits = (player: { name: string }): boolean =>
    foldText(player.name).includes(foldText(name));
  const known = useKnownPlayers()
    .filter(fits)
    .slice(0, RECENT_PLAYERS_SHOWN)
    .map((player) => {
      const member = player.userId === user?.id ? 'You' : 'Member';
      return { player, detail: player.userId ? member : 'Guest' };
    });
  const listed = new Set(known.map(({ player }) => identityOf(player)));
  const found = (name ? (search.data?.items ?? []) : [])
    .filter(({ id }) => !listed.has(id))
    .map(({ id, name, city, sample }) => ({
      player: { name, userId: id },
      detail: `${sample ? 'Sample member' : 'Member'} · ${city}`,
    }));
  const guest = { name, userId: null };
  const offersGuest = name !== '' && !listed.has(identityOf(guest));

  let hint = 'Type a name to find a member, or to add a guest.';
  if (!user) hint = 'Type a guest’s name. Sign in to choose members, whose ratings then count.';
  else if (!online || search.error)
    hint = 'Search needs a signal. Choose a recent player, or name a guest and correct it later.';

  return (
    <Sheet tall title={title} onClose={onClose}>
      <SearchBox
        label="Name"
        autoCapitalize="words"
        autoFocus={!user}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() =>
          name && known.length + found.length === 0 && !search.isFetching && onChoose(guest)
        }
      />
      <Text variant="small" tone="quiet">
        {hint}
      </Text>
      {offersGuest && (
        <ListRow
          icon="person-add-outline"
          title={`Add “${name}” as a guest`}
          detail="No rating moves"
          onPress={() => onChoose(guest)}
        />
      )}
      <ScrollView keyboardShouldPersistTaps="handled">
        <Column>
          {[...known, ...found].map(({ player, detail }) => (
            <ListRow
              key={identityOf(player)}
              icon="person-outline"
              title={player.name}
              detail={detail}
              onPress={() => onChoose(player)}
            />
          ))}
        </Column>
      </ScrollView>
    </Sheet>
  );
}
