import { monthHeading, sameMonth } from '@squash/core/tournaments/days';
import { memo } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { BareView } from '../../components/BareView';
import { Text } from '../../components/Text';
import { useSession } from '../../context/session';
import type { Calendar } from '../../services/tournamentsCalendar';
import { stacked } from '../../theme/stacked';
import { space } from '../../theme/theme';
import { TournamentCard } from './TournamentCard';

/** The card at one place in the calendar, under a heading if it is the first of its month. */
export const CalendarRow = memo(function CalendarRow(props: { calendar: Calendar; place: number }) {
  const { calendar, place } = props;
  const { choices, tournaments, viewpoint } = calendar;
  const { user } = useSession();
  const tournament = tournaments?.[place];
  if (!tournament) return null;
  return (
    <BareView style={[stacked, styles.row]}>
      {!sameMonth(tournament.startDate, tournaments[place - 1]?.startDate ?? '') && (
        <Text variant="heading" role="heading" aria-level={2} style={[stacked, styles.month]}>
          {monthHeading(tournament.startDate)}
        </Text>
      )}
      <TournamentCard
        tournament={tournament}
        now={viewpoint.now}
        watched={viewpoint.watched.has(tournament.id)}
        preferred={choices.category.length > 0 || !user ? choices.category : user.categories}
        country={choices.country ?? user?.countryCode}
      />
    </BareView>
  );
});

const styles = StyleSheet.create({
  // A browser can then move the row without painting it again.
  row: { paddingBottom: 10, ...Platform.select({ web: { contain: 'content' } }) },
  month: { marginBottom: space.sm },
});
