import { type Choices, plainChoices } from '@squash/core/tournaments/choices';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chips } from '../../components/Chips';
import { optionsFrom } from '../../components/option';
import { PageFrame } from '../../components/pageFrame';
import { EmptyState } from '../../components/states';
import { openTab } from '../../navigation/navigate';
import { useCalendar } from '../../services/tournamentsCalendar';
import { column, space } from '../../theme/theme';
import { CalendarList } from './CalendarList';
import { EmptyWatchList } from './NothingFound';

const LISTS = {
  upcoming: { ...plainChoices(undefined), view: 'watching' },
  past: { ...plainChoices(undefined), view: 'watching', when: 'past' },
} satisfies Record<string, Choices>;

const OPTIONS = optionsFrom({ upcoming: 'Upcoming', past: 'Past' });

export default function WatchList(): ReactNode {
  const [list, setList] = useState<keyof typeof LISTS>('upcoming');
  const calendar = useCalendar(LISTS[list]);
  return (
    <PageFrame>
      <View style={styles.lists}>
        <Chips label="Show" options={OPTIONS} value={list} onChange={setList} />
      </View>
      <CalendarList
        calendar={calendar}
        empty={
          list === 'upcoming' ? (
            <EmptyWatchList onBrowse={() => openTab('Tournaments')} />
          ) : (
            <EmptyState
              icon="time-outline"
              title="Nothing has finished yet"
              message="A tournament that you watch moves here after its last day."
            />
          )
        }
      />
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  lists: { ...column, paddingHorizontal: space.lg, paddingTop: space.sm },
});
