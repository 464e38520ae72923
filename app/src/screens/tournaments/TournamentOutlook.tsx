import { dayWithWeekday } from '@squash/core/tournaments/days';
import { daysToDeadline, deadlineCountdown } from '@squash/core/tournaments/wording';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ReminderCard } from '../../components/Card';
import { Section } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { ErrorState, Skeleton } from '../../components/states';
import { useUser } from '../../context/session';
import { openTab, useAppNavigation } from '../../navigation/navigate';
import { useOutlook } from '../../services/tournaments';
import { useSeason } from '../../services/tournamentsSeason';
import { useWatchedIds } from '../../services/tournamentsWatch';
import { TournamentCard } from './TournamentCard';

const DEADLINES_SHOWN = 3;

/** On Home: the watched deadlines, or a suggestion when nothing is coming up. */
export default function TournamentOutlook(): ReactNode {
  const user = useUser();
  const navigation = useAppNavigation();
  const { data, error, refetch } = useOutlook();
  const { now } = useSeason();
  const { ids } = useWatchedIds();
  if (!data) return error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton rows={1} />;

  // A saved reply may hold deadlines that have passed since.
  const deadlines = data.deadlines.flatMap((tournament) => {
    const days = daysToDeadline(tournament, now);
    const { id, name, entryClose, sample } = tournament;
    if (days === null || !entryClose) return [];
    const message = `${deadlineCountdown(days)}, on ${dayWithWeekday(entryClose)}`;
    return [{ id, title: sample ? `${name} (Sample)` : name, message }];
  });

  return (
    <>
      {deadlines.length > 0 && (
        <Section title="Entry deadlines">
          {deadlines.slice(0, DEADLINES_SHOWN).map(({ id, ...words }) => (
            <ReminderCard
              key={id}
              {...words}
              onPress={() => navigation.navigate('TournamentPage', { id })}
            />
          ))}
          {deadlines.length > DEADLINES_SHOWN && (
            <Button
              kind="link"
              label={`${deadlines.length - DEADLINES_SHOWN} more on your watch list`}
              onPress={() => navigation.navigate('WatchList')}
            />
          )}
        </Section>
      )}
      {!data.suggestion && ids.size === 0 && (
        <ListRow
          icon="trophy-outline"
          title="Find your next tournament"
          detail="Watch one, and its entry deadline shows here."
          onPress={() => openTab('Tournaments')}
        />
      )}
      {data.suggestion && (
        <Section title="Suggested for you">
          <TournamentCard
            tournament={data.suggestion}
            now={now}
            watched={ids.has(data.suggestion.id)}
            preferred={user.categories}
            country={user.countryCode}
          />
        </Section>
      )}
    </>
  );
}
