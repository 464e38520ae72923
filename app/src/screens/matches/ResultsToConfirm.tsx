import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Section } from '../../components/layout';
import { MissingNote } from '../../components/states';
import { openPath } from '../../navigation/navigate';
import { useResultsToConfirm } from '../../services/matches';
import { MatchCard } from './MatchCard';

export default function ResultsToConfirm(): ReactNode {
  const query = useResultsToConfirm();
  const { data } = query;
  if (!data?.items.length) return <MissingNote what="results to confirm" query={query} />;
  return (
    <Section
      title="Results to confirm"
      action={
        data.nextCursor && (
          <Button kind="link" label="See all" onPress={() => openPath('/matches')} />
        )
      }
    >
      {data.items.map((match) => (
        <MatchCard key={match.id} match={match} />
      ))}
    </Section>
  );
}
