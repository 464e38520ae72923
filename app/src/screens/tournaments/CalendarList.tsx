import { monthHeading, sameMonth } from '@squash/core/tournaments/days';
import type { StoredTournament } from '@squash/core/tournaments/tournament';
import { type ReactElement, type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { usePageMargins, usePullToRefresh } from '../../components/pageFrame';
import { ErrorState, Loading, Skeleton } from '../../components/states';
import { Text } from '../../components/Text';
import { useSession } from '../../context/session';
import { type Calendar, reloadCalendar } from '../../services/tournamentsCalendar';
import { space } from '../../theme/theme';
import { SeasonAge, SeasonNotice } from './SeasonNotice';
import { TournamentCard } from './TournamentCard';

/** A new filter paints one screenful first, however many rows the last one had drawn. */
const FIRST_ROWS = 5;
const MORE_ROWS = 10;

interface CalendarListProps {
  calendar: Calendar;
  /** Shown only once it is certain that nothing matches. */
  empty: ReactElement;
}

/** Cards under month headings, with endless scroll and pull to refresh. */
export function CalendarList({ calendar, empty }: CalendarListProps): ReactNode {
  const { choices, tournaments, error, season, viewpoint, hasMore } = calendar;
  const { user } = useSession();
  const margins = usePageMargins();
  const refreshControl = usePullToRefresh(reloadCalendar);
  const list = useRef<FlatList<StoredTournament>>(null);

  const filterKey = JSON.stringify(choices);
  const [reach, setReach] = useState({ filterKey, rows: FIRST_ROWS });
  if (reach.filterKey !== filterKey) setReach({ filterKey, rows: FIRST_ROWS });
  useLayoutEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [filterKey]);

  const rows = tournaments?.slice(0, reach.rows) ?? [];
  const allDrawn = rows.length === (tournaments?.length ?? 0);
  const showMore = (): void => {
    if (rows.length === 0 || (allDrawn && !hasMore)) return;
    setReach({ filterKey, rows: rows.length + MORE_ROWS });
    if (allDrawn) calendar.loadMore();
  };

  let blank = empty;
  if (!tournaments) {
    blank = error ? <ErrorState error={error} onRetry={reloadCalendar} /> : <Skeleton rows={5} />;
  }

  let footer: ReactNode = null;
  if (allDrawn && hasMore) {
    footer = error ? (
      <Button kind="link" label="Could not load more. Try again" onPress={calendar.loadMore} />
    ) : (
      <Loading />
    );
  } else if (allDrawn && tournaments && !calendar.fromServer)
    footer = <SeasonAge season={season} />;

  const preferred = choices.category.length > 0 || !user ? choices.category : user.categories;
  return (
    <FlatList
      ref={list}
      testID="tournament-list"
      data={rows}
      // By place, so that a new filter refills the cards on screen instead of building new ones.
      keyExtractor={(_, place) => `${place}`}
      renderItem={({ item, index }) => (
        <>
          {!sameMonth(item.startDate, rows[index - 1]?.startDate ?? '') && (
            <Text variant="heading" role="heading" aria-level={2} style={styles.month}>
              {monthHeading(item.startDate)}
            </Text>
          )}
          <TournamentCard
            tournament={item}
            now={viewpoint.now}
            watched={viewpoint.watched.has(item.id)}
            preferred={preferred}
            country={choices.country ?? user?.countryCode}
          />
        </>
      )}
      ListHeaderComponent={tournaments && error ? <SeasonNotice calendar={calendar} /> : null}
      ListEmptyComponent={blank}
      ListFooterComponent={<>{footer}</>}
      initialNumToRender={FIRST_ROWS}
      maxToRenderPerBatch={FIRST_ROWS}
      windowSize={7}
      onEndReached={showMore}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[margins, styles.list]}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: 10, paddingTop: space.xs },
  month: { marginBottom: space.sm },
});
