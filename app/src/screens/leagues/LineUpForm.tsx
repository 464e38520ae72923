import { objectionTo } from '@squash/core/leagues/permissions';
import type { TieSide } from '@squash/core/leagues/tally';
import { lineUpCorrection, lineUpEntry, type TieDetail } from '@squash/core/leagues/tie';
import { eligiblePlayers, lineUpProblem, topOfRoster } from '@squash/core/leagues/tieSheet';
import { counted } from '@squash/core/wording/counted';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { ReminderCard } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { Field } from '../../components/fields/Field';
import { useZodForm } from '../../components/fields/form';
import { FormPage } from '../../components/FormPage';
import { Icon } from '../../components/Icon';
import { Column } from '../../components/layout';
import { toggled } from '../../components/option';
import { Pill } from '../../components/Pill';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { WhenLoaded } from '../../components/WhenLoaded';
import { useAppNavigation } from '../../navigation/navigate';
import type { ScreenProps } from '../../navigation/params';
import { useTie, useTieChange, useViewer } from '../../services/leagues';
import { space } from '../../theme/theme';
import { nameIn, opponentsText } from './leagueWording';
import { useTieTime } from './useTieTime';

function PlayerTicks({ tie, side }: { tie: TieDetail; side: TieSide }): ReactNode {
  const navigation = useAppNavigation();
  const viewer = useViewer();
  const now = useTieTime(tie);
  const correcting = !objectionTo.correctLineUp(tie, viewer, now);
  const objection = correcting ? null : objectionTo.setLineUp(tie, viewer, side, now);
  const saving = useTieChange(correcting ? 'correctLineUp' : 'setLineUp');
  const { rubbersPerTie } = tie.league;
  const roster = eligiblePlayers(tie[side]);
  const schema = (correcting ? lineUpCorrection : lineUpEntry).superRefine(
    ({ playerIds }, check) => {
      const message = lineUpProblem(playerIds, roster, rubbersPerTie);
      if (message) check.addIssue({ code: 'custom', path: ['playerIds'], message });
    },
  );
  const form = useZodForm(schema, { playerIds: tie[side].lineUp ?? topOfRoster(tie, side) });
  const { field, fieldState } = useController({ control: form.control, name: 'playerIds' });
  const chosen = field.value;
  const short = rubbersPerTie - chosen.length;

  async function save(body: { playerIds: string[] }): Promise<void> {
    await saving.mutateAsync({ params: { id: tie.id, side }, body });
    navigation.popTo('TiePage', { id: tie.id });
  }

  return (
    <FormPage
      form={form}
      submitLabel={correcting ? 'Save correction' : 'Save line-up'}
      onSubmit={save}
    >
      <Fact label={tie.title} value={opponentsText(tie)} />
      {objection && (
        <ReminderCard title="You cannot change this line-up" message={objection.message} />
      )}
      <Field
        label={`${tie[side].name}: ${chosen.length} of ${rubbersPerTie} chosen`}
        hint={
          correcting
            ? 'Each rubber keeps its scores, which pass to the player now named for it.'
            : 'Players take the rubbers in team order.'
        }
        error={fieldState.error?.message}
      >
        {roster.map((id) => {
          const order = chosen.indexOf(id) + 1;
          return (
            <Tappable
              key={id}
              role="checkbox"
              aria-label={nameIn(tie, id)}
              aria-checked={order > 0}
              onPress={() =>
                field.onChange(roster.filter((player) => toggled(chosen, id).includes(player)))
              }
              style={styles.player}
            >
              <Icon name={order ? 'checkbox' : 'square-outline'} size={24} />
              <Column grow>
                <Text variant={order ? 'strong' : 'body'}>{nameIn(tie, id)}</Text>
              </Column>
              {order > 0 && (
                <Column>
                  <Pill
                    label={order > rubbersPerTie ? 'Too many' : `Rubber ${order}`}
                    tone={order > rubbersPerTie ? 'live' : 'plain'}
                  />
                </Column>
              )}
            </Tappable>
          );
        })}
      </Field>
      {short > 0 && (
        <ReminderCard
          title={`${counted(short, 'player')} short`}
          message="A rubber with no player is lost as a walkover."
        />
      )}
    </FormPage>
  );
}

export default function LineUpForm({ route: { params } }: ScreenProps<'LineUpForm'>): ReactNode {
  const side = params.side === 'away' ? 'away' : 'home';
  return (
    <WhenLoaded surface="light" query={useTie(params.id)}>
      {(tie) => <PlayerTicks tie={tie} side={side} />}
    </WhenLoaded>
  );
}

const styles = StyleSheet.create({
  player: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
});
