import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ReminderCard } from '../../components/Card';
import { Text } from '../../components/Text';
import { type Calendar, reloadCalendar } from '../../services/tournamentsCalendar';
import type { SeasonView } from '../../services/tournamentsSeason';
import { space } from '../../theme/theme';

export const ageText = ({ ageMs }: SeasonView): string =>
  ageMs < 60_000 ? 'just now' : `${formatDistanceStrict(ageMs, 0)} ago`;

/** Above a list that could not be brought up to date. */
export function SeasonNotice({ calendar }: { calendar: Calendar }): ReactNode {
  const { error, season, fromServer, partial } = calendar;
  const cause = error?.status === null ? 'Offline' : 'Could not refresh';
  return (
    <ReminderCard
      title={fromServer ? cause : `${cause} · calendar saved ${ageText(season)}`}
      message={`${partial ? 'Some events may be missing. ' : ''}Tap to try again.`}
      onPress={() => void reloadCalendar()}
    />
  );
}

export function SeasonAge({ season }: { season: SeasonView }): ReactNode {
  return (
    <Text variant="small" tone="quiet" style={styles.age}>
      Calendar updated {ageText(season)}
    </Text>
  );
}

const styles = StyleSheet.create({
  age: { paddingVertical: space.sm, textAlign: 'center' },
});
