import {
  type CalendarView,
  categoriesLabel,
  datesLabel,
  placeLabel,
} from '@squash/core/tournaments/choices';
import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FilterStrip } from '../../components/FilterStrip';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/layout';
import { Page } from '../../components/Page';
import { PageFrame } from '../../components/pageFrame';
import { Skeleton } from '../../components/states';
import { SearchBox } from '../../components/TextBox';
import { useAfterSignIn } from '../../navigation/afterSignIn';
import { useHeader } from '../../navigation/navigate';
import type { TabProps } from '../../navigation/params';
import { useCalendar } from '../../services/tournamentsCalendar';
import { column, space } from '../../theme/theme';
import { CalendarList } from './CalendarList';
import { DateSheet } from './DateSheet';
import { FeedSheet } from './FeedSheet';
import { CategorySheet, PlaceSheet } from './FilterSheets';
import { NothingFound } from './NothingFound';
import { type ChoiceControls, useChoices } from './useChoices';
import { ViewChips } from './ViewChips';

const SHEETS = { place: PlaceSheet, category: CategorySheet, date: DateSheet, feed: FeedSheet };

function FilteredCalendar({ choices, choose, reset }: ChoiceControls): ReactNode {
  const calendar = useCalendar(choices);
  const afterSignIn = useAfterSignIn();
  const [sheet, setSheet] = useState<keyof typeof SHEETS | null>(null);
  const [searching, setSearching] = useState(false);

  useHeader({
    right: useMemo(
      () => (
        <>
          <IconButton
            icon="calendar-outline"
            label="Subscribe to this list"
            onPress={() => setSheet('feed')}
          />
          <IconButton icon="search" label="Search" onPress={() => setSearching(true)} />
        </>
      ),
      [],
    ),
  });

  const changeView = (view: CalendarView): void =>
    view === 'watching' ? afterSignIn(() => choose({ view })) : choose({ view });
  const endSearch = (): void => {
    setSearching(false);
    choose({ q: '' });
  };
  const open = useMemo(
    () => ({
      place: () => setSheet('place'),
      category: () => setSheet('category'),
      date: () => setSheet('date'),
    }),
    [],
  );
  const closeSheet = useCallback(() => setSheet(null), []);
  const OpenSheet = sheet && SHEETS[sheet];

  return (
    <PageFrame>
      <View style={styles.filters}>
        {(searching || choices.q !== '') && (
          <Row style={styles.search}>
            <SearchBox
              label="Search by name"
              autoFocus={searching}
              value={choices.q}
              onFocus={() => setSearching(true)}
              onChangeText={(q) => choose({ q })}
              style={styles.searchBox}
            />
            <IconButton icon="close" label="End search" onPress={endSearch} />
          </Row>
        )}
        <FilterStrip
          onReset={reset}
          filters={[
            {
              name: 'City',
              label: placeLabel(choices),
              active: choices.city.length > 0,
              onPress: open.place,
            },
            {
              name: 'Category',
              label: categoriesLabel(choices),
              active: choices.category.length > 0,
              onPress: open.category,
            },
            {
              name: 'Date',
              label: datesLabel(choices),
              active: choices.when !== 'any',
              onPress: open.date,
            },
          ]}
        />
        <ViewChips calendar={calendar} onChange={changeView} />
      </View>
      <CalendarList
        calendar={calendar}
        covered={sheet !== null}
        empty={<NothingFound calendar={calendar} choose={choose} />}
      />
      {OpenSheet && <OpenSheet calendar={calendar} choose={choose} onClose={closeSheet} />}
    </PageFrame>
  );
}

export default function TournamentCalendar(props: TabProps<'Tournaments'>): ReactNode {
  const controls = useChoices(props);
  if (controls) return <FilteredCalendar {...controls} />;
  return (
    <Page>
      <Skeleton rows={5} />
    </Page>
  );
}

const styles = StyleSheet.create({
  filters: { ...column, gap: space.xs, paddingHorizontal: space.lg, paddingTop: space.md },
  search: { marginBottom: space.xs },
  searchBox: { flex: 1 },
});
