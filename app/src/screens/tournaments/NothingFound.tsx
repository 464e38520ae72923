import type { Choices } from '@squash/core/tournaments/choices';
import { counted } from '@squash/core/wording/counted';
import type { ReactNode } from 'react';
import { EmptyState, Skeleton } from '../../components/states';
import { useSession } from '../../context/session';
import { mayOpen } from '../../navigation/access';
import { openPath } from '../../navigation/navigate';
import { type Calendar, useWayOut } from '../../services/tournamentsCalendar';

export const tournamentCount = (count: number): string => counted(count, 'tournament');

export function EmptyWatchList({ onBrowse }: { onBrowse: () => void }): ReactNode {
  return (
    <EmptyState
      icon="bookmark-outline"
      title="Watch list empty — browse tournaments"
      message="Bookmark a tournament to be reminded before entries close, and told if anything changes."
      action={{ label: 'Browse tournaments', onPress: onBrowse }}
    />
  );
}

interface NothingFoundProps {
  calendar: Calendar;
  choose: (change: Partial<Choices>) => void;
}

/** Offers the nearest looser filter that gives something. */
export function NothingFound({ calendar, choose }: NothingFoundProps): ReactNode {
  const staff = mayOpen('staff', useSession().user);
  const way = useWayOut(calendar);
  if (calendar.filter.watching && calendar.viewpoint.watched.size === 0) {
    return <EmptyWatchList onBrowse={() => choose({ view: 'all' })} />;
  }
  if (way === undefined) return <Skeleton rows={1} />;
  if (way === null) {
    return (
      <EmptyState
        icon="calendar-outline"
        title="No tournaments are listed yet"
        message="They appear here once the calendar is published. Check again soon."
        action={
          staff
            ? { label: 'Import the calendar', onPress: () => openPath('/staff/import') }
            : undefined
        }
      />
    );
  }
  return (
    <EmptyState
      icon="search-outline"
      title={way.describe(way.count)}
      action={{ label: `Show ${tournamentCount(way.count)}`, onPress: () => choose(way.choices) }}
    />
  );
}
