import { HOME_COUNTRY } from '@squash/core/places/countries';
import { levelLabel } from '@squash/core/tournaments/changes';
import { daySpan, daySpanWithWeekdays, dayWithWeekday } from '@squash/core/tournaments/days';
import { statusAt } from '@squash/core/tournaments/status';
import type { StoredTournament } from '@squash/core/tournaments/tournament';
import {
  daysToDeadline,
  deadlineCountdown,
  progressStages,
} from '@squash/core/tournaments/wording';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { HeadlineCard, ReminderCard } from '../../components/Card';
import { Row } from '../../components/layout';
import { openLink } from '../../components/links';
import { ListRow } from '../../components/ListRow';
import { SampleTag } from '../../components/Pill';
import { Text } from '../../components/Text';
import { useSession } from '../../context/session';
import { useAppNavigation } from '../../navigation/navigate';
import { calendarFileAddress } from '../../services/tournaments';
import { useWatchedIds } from '../../services/tournamentsWatch';
import { colors, radius, space } from '../../theme/theme';
import { placeLine } from './place';
import { StatusPill } from './StatusPill';
import { useBookmark } from './useBookmark';

interface AtAMoment {
  tournament: StoredTournament;
  now: number;
}

function Progress({ tournament, now }: AtAMoment): ReactNode {
  return (
    <View role="list" aria-label="Progress" style={styles.stages}>
      {progressStages(tournament, now).map(({ title, note, reached }) => (
        <View key={title} role="listitem" style={styles.stage}>
          <View style={[styles.bar, reached && styles.reached]} />
          <Text variant="label" maxFontSizeMultiplier={1.25}>
            {title}
          </Text>
          <Text variant="small" tone="quiet" maxFontSizeMultiplier={1.25}>
            {note}
          </Text>
        </View>
      ))}
    </View>
  );
}

function EntryCall({ tournament, now }: AtAMoment): ReactNode {
  const { entryClose, entryUrl, source } = tournament;
  const days = daysToDeadline(tournament, now);
  const host = source === 'local' ? 'organiser' : 'federation';
  const how = entryUrl ? `on the ${host}’s site` : `with the ${host}`;
  const by = entryClose ? ` by ${dayWithWeekday(entryClose)}` : '';
  return (
    <ReminderCard
      title={days === null ? 'Entries are open' : deadlineCountdown(days)}
      message={`Watching does not enter you. Enter ${how}${by}.`}
    >
      {entryUrl ? (
        <Button icon="open-outline" label="Open entry page" onPress={() => openLink(entryUrl)} />
      ) : null}
    </ReminderCard>
  );
}

/** The facts at a glance, what to do next, and the watch and calendar buttons. */
export function TournamentSummary({
  tournament,
  now,
  clashes,
}: AtAMoment & { clashes: StoredTournament[] }): ReactNode {
  const { id, name, source, level, startDate, endDate } = tournament;
  const { user } = useSession();
  const navigation = useAppNavigation();
  const bookmark = useBookmark();
  const watched = useWatchedIds().ids.has(id);
  const status = statusAt(tournament, now);
  const kind = source === 'local' ? 'Local tournament' : 'Federation';
  return (
    <>
      <HeadlineCard overline={level ? `${kind} · ${levelLabel(level)}` : kind} title={name}>
        <Text tone="quiet">{daySpanWithWeekdays(startDate, endDate)}</Text>
        <Text tone="quiet" selectable>
          {placeLine(tournament, user?.countryCode || HOME_COUNTRY)}
        </Text>
        {(status !== 'entries_open' || tournament.sample) && (
          <Row wrap>
            {status !== 'entries_open' && <StatusPill tournament={tournament} now={now} />}
            {tournament.sample && <SampleTag />}
          </Row>
        )}
        {!tournament.disruption && <Progress tournament={tournament} now={now} />}
      </HeadlineCard>
      {status === 'entries_open' && <EntryCall tournament={tournament} now={now} />}
      {status === 'cancelled' && (
        <ReminderCard
          title="This tournament is cancelled"
          message="No reminders are sent for it."
        />
      )}
      {status === 'postponed' && (
        <ReminderCard
          title="This tournament is postponed"
          message="The dates above no longer hold. Watch it to hear when new ones are set."
        />
      )}
      {clashes.map((other) => (
        <ListRow
          key={other.id}
          highlighted
          icon="warning-outline"
          title={`Clashes with ${other.name}`}
          detail={`On your watch list · ${daySpan(other.startDate, other.endDate)}`}
          onPress={() => navigation.push('TournamentPage', { id: other.id })}
        />
      ))}
      <Row>
        <Button
          grow
          kind="outline"
          icon={watched ? 'bookmark' : 'bookmark-outline'}
          label={watched ? 'Watching' : 'Watch'}
          onPress={() => bookmark(id, !watched)}
        />
        <Button
          grow
          kind="outline"
          icon="calendar-outline"
          label="Add to calendar"
          onPress={() => openLink(calendarFileAddress(id))}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  stages: { flexDirection: 'row', gap: space.xs, marginTop: space.sm },
  stage: { flex: 1 },
  bar: { height: 5, marginBottom: 6, borderRadius: radius.round, backgroundColor: colors.raised },
  reached: { backgroundColor: colors.accent },
});
