import { organises } from '@squash/core/leagues/league';
import { objectionTo } from '@squash/core/leagues/permissions';
import { decideTie, otherSide, SIDES } from '@squash/core/leagues/tally';
import type { TieDetail } from '@squash/core/leagues/tie';
import {
  hasBegun,
  lineUpsClosed,
  openRubbers,
  pairRubber,
  sheetTally,
} from '@squash/core/leagues/tieSheet';
import { scoreText } from '@squash/core/scoring/game';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/navigate';
import { useTieChange, useViewer } from '../../services/leagues';
import { ActionButton } from './ActionButton';
import { opponentsText } from './leagueWording';

interface TieActionsProps {
  tie: TieDetail;
  now: number;
}

/** What moves the tie on: schedule, line-up, results, finalise, and the organiser's casting vote. */
export function TieSteps({
  tie,
  now,
  unsentIds,
}: TieActionsProps & { unsentIds: string[] }): ReactNode {
  const navigation = useAppNavigation();
  const viewer = useViewer();
  const [finalise, award] = [useTieChange('finalise'), useTieChange('award')];
  const params = { id: tie.id };
  const open = openRubbers(tie, now);
  const toEnter = tie.rubbers.find(
    (rubber) =>
      open.includes(rubber.order) &&
      !unsentIds.includes(rubber.id) &&
      pairRubber(tie, rubber, now).state === 'paired',
  );
  const entering = toEnter && !objectionTo.enterResults(tie, viewer);
  const awardable =
    tie.finalised &&
    organises(tie.league, viewer) &&
    decideTie(tie.stage, tie.tally, 'home')?.by === 'organiser';
  return (
    <>
      {!tie.scheduledAt && !hasBegun(tie) && !objectionTo.schedule(tie, viewer) && (
        <Button
          kind={entering ? 'raised' : 'primary'}
          icon="calendar-outline"
          label="Schedule tie"
          onPress={() => navigation.navigate('ScheduleForm', params)}
        />
      )}
      {SIDES.filter((side) => !objectionTo.setLineUp(tie, viewer, side, now)).map((side) => (
        <Button
          key={side}
          kind={tie.scheduledAt && !tie[side].lineUp ? 'primary' : 'raised'}
          icon="people-outline"
          label={tie[side].lineUp ? 'Change line-up' : 'Set line-up'}
          onPress={() => navigation.navigate('LineUpForm', { ...params, side })}
        />
      ))}
      {entering && (
        <Button
          icon="create-outline"
          label="Enter results"
          onPress={() => navigation.navigate('RubberForm', { ...params, rubberId: toEnter.id })}
        />
      )}
      {!entering && !objectionTo.enterResults(tie, viewer) && !lineUpsClosed(tie, now) && (
        <Text variant="small" tone="quiet">
          Results can be entered once both line-ups are set, or from the tie’s start time.
        </Text>
      )}
      {!tie.finalised && unsentIds.length > 0 && (
        <Text variant="small" tone="quiet">
          The tie can be finalised once the results on this phone have been sent.
        </Text>
      )}
      {!tie.finalised && unsentIds.length === 0 && !objectionTo.finalise(tie, viewer, now) && (
        <ActionButton
          label="Finalise tie"
          question={`Finalise at ${scoreText(sheetTally(tie, now).rubbers)}?`}
          consequence={`${opponentsText(tie)} then counts in the league and in ratings. Only the organiser can change it afterwards.`}
          answer="Finalise"
          act={() => finalise.mutateAsync({ params })}
        />
      )}
      {awardable &&
        SIDES.filter((side) => side !== tie.winner).map((winner) => (
          <ActionButton
            key={winner}
            kind="raised"
            label={`Award to ${tie[winner].name}`}
            question={`Award the tie to ${tie[winner].name}?`}
            consequence="Both teams are told."
            answer="Award"
            act={() => award.mutateAsync({ params, body: { winner } })}
          />
        ))}
    </>
  );
}

/** For when things do not go to plan. */
export function TieRemedies({ tie, now }: TieActionsProps): ReactNode {
  const navigation = useAppNavigation();
  const viewer = useViewer();
  const concede = useTieChange('concede');
  const { id } = tie;
  return (
    <>
      {(tie.scheduledAt !== null || hasBegun(tie)) && !objectionTo.schedule(tie, viewer) && (
        <Button
          kind="outline"
          label="Change time or venue"
          onPress={() => navigation.navigate('ScheduleForm', { id })}
        />
      )}
      {!objectionTo.correctLineUp(tie, viewer, now) &&
        SIDES.map((side) => (
          <Button
            key={side}
            kind="outline"
            label={`Correct who played for ${tie[side].name}`}
            onPress={() => navigation.navigate('LineUpForm', { id, side })}
          />
        ))}
      {SIDES.filter((side) => !objectionTo.concede(tie, viewer, side)).map((side) => (
        <ActionButton
          key={side}
          kind="danger"
          label={`Concede for ${tie[side].name}`}
          question="Concede this tie?"
          consequence={`Every rubber goes to ${tie[otherSide(side)].name} as a walkover, and the tie is finalised.`}
          answer="Concede"
          act={() => concede.mutateAsync({ params: { id, side } })}
        />
      ))}
    </>
  );
}
