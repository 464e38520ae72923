import { playerNamesOf, type Match } from '@squash/core/matches/match';
import { gamesText, resultHeadline, type MatchResult } from '@squash/core/scoring/resultText';
import type { ReactNode } from 'react';
import { ReminderCard } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { keepScoresWhole } from '../../components/keepScoresWhole';
import { Text } from '../../components/Text';

/** One version of a match's result, by default the one on record. */
export function ResultFact({
  label,
  match,
  result = match,
}: {
  label: string;
  match: Match;
  result?: MatchResult;
}): ReactNode {
  const headline = resultHeadline(result, playerNamesOf(match));
  return (
    <Fact
      label={label}
      value={<Text>{keepScoresWhole(`${headline} (${gamesText(result)})`)}</Text>}
    />
  );
}

export function DisputeCards({ match }: { match: Match }): ReactNode {
  return match.disputes.map(({ id, raisedBy, reason, otherResult }) => (
    <ReminderCard key={id} title={`Disputed by ${raisedBy}`} message={reason}>
      {otherResult && <ResultFact label="The other version" match={match} result={otherResult} />}
    </ReminderCard>
  ));
}
