import type { Category } from '@squash/core/categories/categories';
import { leadCategory } from '@squash/core/tournaments/categorySummary';
import { levelLabel } from '@squash/core/tournaments/changes';
import { daySpan, sameMonth, shortMonth } from '@squash/core/tournaments/days';
import type { StoredTournament } from '@squash/core/tournaments/tournament';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BareView } from '../../components/BareView';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Pill, SampleTag } from '../../components/Pill';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/navigate';
import { stacked } from '../../theme/stacked';
import { colors, radius, space, TOUCH_TARGET } from '../../theme/theme';
import { placeLine } from './place';
import { StatusPill } from './StatusPill';
import { useBookmark } from './useBookmark';

function DateBlock({ startDate, endDate }: StoredTournament): ReactNode {
  const days = startDate === endDate ? [startDate] : [startDate, endDate];
  const months = sameMonth(startDate, endDate) ? [startDate] : days;
  return (
    <BareView role="img" aria-label={daySpan(startDate, endDate)} style={styles.dates}>
      <Text variant="mono" maxFontSizeMultiplier={1.4}>
        {days.map((day) => day.slice(8)).join('–')}
      </Text>
      <Text variant="mono" tone="accent" maxFontSizeMultiplier={1.4} style={styles.months}>
        {months.map(shortMonth).join('–')}
      </Text>
    </BareView>
  );
}

interface TournamentCardProps {
  tournament: StoredTournament;
  now: number;
  watched: boolean;
  /** The reader's own categories, one of which is named first. */
  preferred: readonly Category[];
  /** The country that goes without saying. */
  country: string | undefined;
}

export const TournamentCard = memo(function TournamentCard({
  tournament,
  now,
  watched,
  preferred,
  country,
}: TournamentCardProps): ReactNode {
  const navigation = useAppNavigation();
  const bookmark = useBookmark();
  const { id, name, level } = tournament;
  const lead = leadCategory(tournament.categories, preferred);
  return (
    <Card testID="tournament-card" style={styles.card}>
      <Tappable style={styles.main} onPress={() => navigation.navigate('TournamentPage', { id })}>
        <DateBlock {...tournament} />
        <BareView style={[stacked, styles.words]}>
          <Text variant="strong" style={[stacked, styles.name]}>
            {name}
          </Text>
          <Text variant="small" tone="quiet" style={[stacked, styles.line]}>
            {placeLine(tournament, country)}
          </Text>
          <Text variant="small" tone="quiet" style={[stacked, styles.line]}>
            {lead ? <Text variant="label">{lead.label}</Text> : 'Categories to be announced'}
            {lead?.others ? ` and ${lead.others} more` : null}
          </Text>
          <BareView style={styles.pills}>
            <StatusPill tournament={tournament} now={now} />
            {level ? (
              <Text variant="label" tone="accent">
                {levelLabel(level)}
              </Text>
            ) : null}
            {tournament.source === 'local' && <Pill label="Local" />}
            {tournament.sample && <SampleTag />}
          </BareView>
        </BareView>
      </Tappable>
      <IconButton
        icon={watched ? 'bookmark' : 'bookmark-outline'}
        label={`${watched ? 'Stop watching' : 'Watch'} ${name}`}
        onPress={() => bookmark(id, !watched)}
        style={styles.bookmark}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0 },
  main: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md, padding: space.md },
  dates: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 62,
    minHeight: 58,
    padding: 6,
    borderRadius: radius.control,
    backgroundColor: colors.page,
  },
  months: { fontSize: 12, textTransform: 'uppercase' },
  words: { flex: 1 },
  line: { marginTop: 1 },
  name: { paddingRight: TOUCH_TARGET - space.md },
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
    marginTop: 5,
  },
  bookmark: { position: 'absolute', top: 2, right: 2 },
});
