import type { LeagueOverview } from '@squash/core/leagues/api';
import { KNOCKOUT_NAMES, KNOCKOUTS, PHASE_LABELS } from '@squash/core/leagues/league';
import { counted } from '@squash/core/wording/counted';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HeadlineCard } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { Row } from '../../components/layout';
import { Pill, SampleTag } from '../../components/Pill';
import { Text } from '../../components/Text';
import { colors, radius, space } from '../../theme/theme';
import { formatText } from './leagueWording';

export function LeagueHeadline({ league }: { league: LeagueOverview }): ReactNode {
  const { played, total } = league.progress;
  return (
    <HeadlineCard overline={`Season ${league.season}`} title={league.name}>
      <Text variant="small" tone="quiet">
        {formatText(league)} · Organised by {league.organiser.name}
      </Text>
      {total > 0 && (
        <View
          accessible
          role="progressbar"
          aria-label="Season progress"
          aria-valuemin={0}
          aria-valuemax={total}
          aria-valuenow={played}
          style={styles.track}
        >
          <View style={[styles.fill, { width: `${(100 * played) / total}%` }]} />
        </View>
      )}
      <Row wrap>
        <Pill label={PHASE_LABELS[league.phase]} tone="good" />
        {league.sample && <SampleTag />}
        {total > 0 && <Text variant="small">{`${played} of ${counted(total, 'tie')} played`}</Text>}
      </Row>
      {KNOCKOUTS.map((knockout) => {
        const { champion } = league.knockouts[knockout];
        return (
          champion && (
            <Fact
              key={knockout}
              label={`${KNOCKOUT_NAMES[knockout]} winners`}
              value={champion.name}
            />
          )
        );
      })}
    </HeadlineCard>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 8,
    marginVertical: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.raised,
    overflow: 'hidden',
  },
  fill: { height: '100%', backgroundColor: colors.accent },
});
