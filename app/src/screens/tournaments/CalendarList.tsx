import { toAddress } from '@squash/core/tournaments/choices';
import {
  createContext,
  memo,
  type ReactElement,
  type ReactNode,
  type Ref,
  use,
  useState,
} from 'react';
import {
  FlatList,
  type ScrollViewProps,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useTrailing } from '../../components/afterPaint';
import { NextPage, nextPageLoader, useEndlessScroll } from '../../components/endlessScroll';
import { usePageMargins, usePullToRefresh } from '../../components/pageFrame';
import { ErrorState, Skeleton } from '../../components/states';
import { type Calendar, reloadCalendar } from '../../services/tournamentsCalendar';
import { stacked } from '../../theme/stacked';
import { space } from '../../theme/theme';
import { CalendarRow } from './CalendarRow';
import { SeasonAge, SeasonNotice } from './SeasonNotice';
import { useRewind } from './useRewind';

/** These fill a phone's screen, and are drawn at once. The rest follow. */
const FIRST_PLACES = [0, 1, 2, 3, 4];
const FIRST_REACH = 12;
const MORE_ROWS = 10;
/** The least that the header, the filters and the tab bar take of the screen. */
const BARS_HEIGHT = 220;

/** Lets the top of the list change without the list around it being drawn again. */
const Top = createContext<ReactNode>(null);
const TopSlot = (): ReactNode => use(Top);

const filterKeyOf = ({ choices }: Calendar): string => JSON.stringify(toAddress(choices));

function ListEnd({ calendar }: { calendar: Calendar }): ReactNode {
  const { tournaments, fromServer, paging, season } = calendar;
  if (fromServer) return <NextPage paging={paging} />;
  return tournaments && <SeasonAge season={season} />;
}

interface ScrollerProps {
  ref: Ref<FlatList>;
  calendar: Calendar;
  onScroll: ScrollViewProps['onScroll'];
}

const Scroller = memo(function Scroller({ ref, calendar, onScroll }: ScrollerProps) {
  const { tournaments = [], paging } = calendar;
  // However far the last filter was scrolled, a new one starts with a few rows.
  const filterKey = filterKeyOf(calendar);
  const [reach, setReach] = useState({ filterKey, rows: FIRST_REACH });
  if (reach.filterKey !== filterKey) setReach({ filterKey, rows: FIRST_REACH });
  const allDrawn = reach.rows >= tournaments.length;
  const drawMore = (): void => setReach({ filterKey, rows: reach.rows + MORE_ROWS });
  const rows = tournaments.slice(FIRST_PLACES.length, reach.rows);
  const endless = useEndlessScroll(rows.length, allDrawn ? nextPageLoader(paging) : drawMore);
  return (
    <FlatList
      ref={ref}
      testID="tournament-list"
      data={rows}
      // By place, so that a new filter refills the cards instead of building new ones.
      keyExtractor={(_, index) => `${index}`}
      renderItem={({ index }) => (
        <CalendarRow calendar={calendar} place={FIRST_PLACES.length + index} />
      )}
      ListHeaderComponent={TopSlot}
      ListHeaderComponentStyle={stacked}
      ListFooterComponent={allDrawn ? <ListEnd calendar={calendar} /> : null}
      maxToRenderPerBatch={5}
      windowSize={7}
      {...endless}
      onEndReachedThreshold={1}
      onScroll={onScroll}
      refreshControl={usePullToRefresh(reloadCalendar)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={styles.scroller}
      contentContainerStyle={[usePageMargins(), stacked, styles.list]}
    />
  );
});

interface CalendarListProps {
  calendar: Calendar;
  /** Shown only once it is certain that nothing matches. */
  empty: ReactElement;
  /** A sheet hides all but the first card, so the others can wait. */
  covered?: boolean;
}

/** Cards under month headings, with endless scroll and pull to refresh. */
export function CalendarList({ calendar, empty, covered }: CalendarListProps): ReactNode {
  const { tournaments, error } = calendar;
  const trailing = useTrailing(calendar);
  const { height } = useWindowDimensions();
  const filterKey = filterKeyOf(calendar);
  const rewinding = useRewind(filterKey);

  let rows: ReactNode = FIRST_PLACES.map((place) => (
    <CalendarRow key={place} calendar={covered && place > 0 ? trailing : calendar} place={place} />
  ));
  if (tournaments?.length === 0) rows = empty;
  else if (!tournaments) {
    rows = error ? <ErrorState error={error} onRetry={reloadCalendar} /> : <Skeleton rows={5} />;
  }

  // The last filter's later rows are kept out of sight until they are replaced.
  const outdated = !covered && filterKeyOf(trailing) !== filterKey;
  const top = (
    <View style={[stacked, outdated && { minHeight: height - BARS_HEIGHT }]}>
      {tournaments && error && (
        <View style={styles.notice}>
          <SeasonNotice calendar={calendar} />
        </View>
      )}
      {rows}
    </View>
  );
  return (
    <Top value={top}>
      <Scroller {...rewinding} calendar={trailing} />
    </Top>
  );
}

const styles = StyleSheet.create({
  // Its height is what the page leaves, so the rows need not be measured to find it.
  scroller: { flexBasis: 0 },
  list: { gap: 0, paddingTop: space.xs },
  notice: { marginBottom: space.md },
});
