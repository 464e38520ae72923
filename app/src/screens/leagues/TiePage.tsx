import { useIsFocused } from '@react-navigation/native';
import { decideTie, SIDES } from '@squash/core/leagues/tally';
import type { TieDetail } from '@squash/core/leagues/tie';
import { lineUpsClosed } from '@squash/core/leagues/tieSheet';
import { scoreText } from '@squash/core/scoring/game';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row, Section } from '../../components/layout';
import { Page } from '../../components/Page';
import { SampleTag } from '../../components/Pill';
import { Loaded } from '../../components/states';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/navigate';
import type { ScreenProps } from '../../navigation/params';
import { useLeagueUpdates, useTie, useViewer } from '../../services/leagues';
import { useUnsentResults } from '../../services/leaguesOutbox';
import { usePhoneMatches } from '../../services/scoring/hooks';
import { isDelivered } from '../../services/scoring/uploadState';
import { nameIn } from './leagueWording';
import { Referees } from './Referees';
import { RubberCard } from './RubberCard';
import { TieRemedies, TieSteps } from './TieActions';
import { TieLines } from './TieCard';
import { useTieTime } from './useTieTime';

/** How a finalised tie was decided, where the rubbers do not say. */
function verdictOf(tie: TieDetail): string | null {
  const decision = decideTie(tie.stage, tie.tally, tie.awardedTo);
  if (!decision)
    return tie.stage === 'group'
      ? 'Drawn, so neither team earns the bonus.'
      : 'Level on rubbers, games and points. The organiser decides.';
  const { by, winner } = decision;
  if (by === 'rubbers') return null;
  if (by === 'organiser')
    return `Level on everything. The organiser awarded it to ${tie[winner].name}.`;
  return `${tie[winner].name} won on ${by}, ${scoreText(tie.tally[by], winner === 'home' ? 'A' : 'B')}.`;
}

function notesOn(tie: TieDetail, now: number): (string | null)[] {
  if (tie.finalised) return [verdictOf(tie)];
  return SIDES.filter((side) => !tie[side].lineUp).map((side) =>
    lineUpsClosed(tie, now)
      ? `${tie[side].name} set no line-up, so the top of their roster plays.`
      : `${nameIn(tie, tie[side].captainId)}, as captain, sets the line-up for ${tie[side].name}.`,
  );
}

function TieDetails({ tie }: { tie: TieDetail }): ReactNode {
  const navigation = useAppNavigation();
  const viewer = useViewer();
  const now = useTieTime(tie);
  const unsent = useUnsentResults().filter(({ tieId }) => tieId === tie.id);
  const onConsole = usePhoneMatches(useIsFocused()).filter(
    (match) => match.ownerId === viewer.id && !isDelivered(match),
  );
  return (
    <>
      <Card>
        <Row wrap spread>
          <Text variant="label" tone="accent" role="heading" aria-level={2}>
            {tie.title}
          </Text>
          {tie.league.sample && <SampleTag />}
        </Row>
        <TieLines tie={tie} />
        {notesOn(tie, now).map(
          (note) =>
            note && (
              <Text key={note} variant="small">
                {note}
              </Text>
            ),
        )}
      </Card>
      <TieSteps tie={tie} now={now} unsentIds={unsent.map(({ rubberId }) => rubberId)} />
      <Section title={`Rubbers, best of ${tie.league.bestOf}`}>
        {tie.rubbers.map((rubber) => (
          <RubberCard
            key={rubber.id}
            tie={tie}
            rubber={rubber}
            now={now}
            unsent={unsent.find(({ rubberId }) => rubberId === rubber.id)}
            onConsole={onConsole.some(({ fixture }) => fixture?.id === rubber.id)}
          />
        ))}
      </Section>
      <Referees tie={tie} />
      <Button
        kind="raised"
        icon="shield-outline"
        label={tie.league.name}
        onPress={() => navigation.navigate('LeaguePage', { id: tie.league.id }, { pop: true })}
      />
      <TieRemedies tie={tie} now={now} />
    </>
  );
}

export default function TiePage({ route }: ScreenProps<'TiePage'>): ReactNode {
  const query = useTie(route.params.id);
  useLeagueUpdates(query.data?.league.id);
  return (
    <Page onRefresh={query.refetch}>
      <Loaded query={query}>{(tie) => <TieDetails tie={tie} />}</Loaded>
    </Page>
  );
}
