import type { DrawMatchDetail } from '@squash/core/draws/api';
import { counted } from '@squash/core/wording/counted';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { confirm } from '../../components/confirm';
import { Section } from '../../components/layout';
import { ErrorText } from '../../components/states';
import { useAppNavigation } from '../../navigation/navigate';
import { useClearResult, useEnterResult } from '../../services/drawsOrganiser';

export const laterMatchesText = ({ laterMatches }: DrawMatchDetail): string =>
  laterMatches === 0
    ? ''
    : `The score of ${counted(laterMatches, 'later match', 'later matches')} will be cleared.`;

/** What staff and the organiser can do to one match. */
export function MatchCorrections({ match }: { match: DrawMatchDetail }): ReactNode {
  const params = { id: match.id };
  const navigation = useAppNavigation();
  const enter = useEnterResult();
  const clear = useClearResult();
  const ask = (title: string, effect: string, confirmLabel: string): Promise<boolean> =>
    confirm({
      title,
      message: `${effect} ${laterMatchesText(match)}`.trim(),
      confirmLabel,
      destructive: true,
    });

  async function markAbsent(): Promise<void> {
    if (
      await ask(
        'Were both players absent?',
        'Neither goes through, and their next opponent has a bye.',
        'Both were absent',
      )
    ) {
      enter.mutate({ params, body: { games: [], ending: 'absent' } });
    }
  }
  async function clearScore(): Promise<void> {
    if (
      await ask(
        'Clear this score?',
        'The match is to be played again, and leaves history and ratings.',
        'Clear it',
      )
    )
      clear.mutate({ params });
  }

  const decided = match.playerA && match.playerB;
  return (
    <Section title="Organiser">
      <Button
        kind="raised"
        label="Set time and court"
        onPress={() => navigation.navigate('MatchSlotForm', params)}
      />
      {decided && (
        <Button
          kind="raised"
          label={match.status === 'done' ? 'Correct the result' : 'Enter the result'}
          onPress={() => navigation.navigate('DrawResultForm', params)}
        />
      )}
      {decided && match.ending !== 'absent' && (
        <Button
          kind="outline"
          label="Both absent"
          busy={enter.isPending}
          onPress={() => void markAbsent()}
        />
      )}
      {match.status !== 'scheduled' && (
        <Button
          kind="danger"
          label="Clear the score"
          busy={clear.isPending}
          onPress={() => void clearScore()}
        />
      )}
      <ErrorText error={enter.error ?? clear.error} />
    </Section>
  );
}
