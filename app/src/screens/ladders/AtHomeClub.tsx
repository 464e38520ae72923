import { useState, type ComponentType, type ReactNode } from 'react';
import { Chips } from '../../components/Chips';
import { Page } from '../../components/Page';
import { EmptyState } from '../../components/states';
import { useUser } from '../../context/session';
import { openPath } from '../../navigation/navigate';
import type { RankingTabProps } from '../rankings/tabs';
import type { ClubViewProps } from './clubView';

/** Shows a view for one of the reader's home clubs, with a choice among them. */
export function AtHomeClub({
  header,
  View,
}: RankingTabProps & { View: ComponentType<ClubViewProps> }): ReactNode {
  const { homeClubs } = useUser();
  const [chosen, setChosen] = useState<string>();
  const club = homeClubs.find(({ id }) => id === chosen) ?? homeClubs[0];
  if (!club) {
    return (
      <Page>
        {header}
        <EmptyState
          icon="business-outline"
          title="No home club yet"
          message="Choose where you play to see its rankings and ladder."
          action={{ label: 'Choose home clubs', onPress: () => openPath('/me/edit') }}
        />
      </Page>
    );
  }
  const options = homeClubs.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <View
      key={club.id}
      clubId={club.id}
      header={
        <>
          {header}
          <Chips label="Home club" options={options} value={club.id} onChange={setChosen} />
        </>
      }
    />
  );
}
