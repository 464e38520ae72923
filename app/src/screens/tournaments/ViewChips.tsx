import type { CalendarView } from '@squash/core/tournaments/choices';
import { memo, type ReactNode } from 'react';
import { useTrailing } from '../../components/afterPaint';
import { Chips } from '../../components/Chips';
import { useSteadyHandler } from '../../components/useSteadyHandler';
import { type Calendar, useViewCounts } from '../../services/tournamentsCalendar';

interface ViewChipsProps {
  calendar: Calendar;
  onChange: (view: CalendarView) => void;
}

const CountedChips = memo(function CountedChips(props: ViewChipsProps & { view: CalendarView }) {
  const { calendar, view, onChange } = props;
  const counts = useViewCounts(calendar);
  const reachesBack = ['past', 'range'].includes(calendar.choices.when);
  return (
    <Chips
      label="Show"
      value={view}
      onChange={onChange}
      options={[
        { value: 'all', label: reachesBack ? 'All' : 'Upcoming', count: counts?.all },
        { value: 'entriesOpen', label: 'Entries open', count: counts?.entriesOpen },
        { value: 'watching', label: 'Watching', count: counts?.watching },
      ]}
    />
  );
});

/** Upcoming, entries open or watching. Their counts are worked out once the new cards are on screen. */
export function ViewChips({ calendar, onChange }: ViewChipsProps): ReactNode {
  return (
    <CountedChips
      calendar={useTrailing(calendar)}
      view={calendar.choices.view}
      onChange={useSteadyHandler(onChange)}
    />
  );
}
