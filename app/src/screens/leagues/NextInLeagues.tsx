import type { ReactNode } from 'react';
import { Section } from '../../components/layout';
import { MissingNote } from '../../components/states';
import { useNextSteps } from '../../services/leagues';
import { useUnsentResults } from '../../services/leaguesOutbox';
import { NextStepCard } from './NextStepCard';
import { UnsentResultCard } from './UnsentResultCard';

export default function NextInLeagues(): ReactNode {
  const query = useNextSteps();
  const { data } = query;
  const unsent = useUnsentResults();
  const steps = data?.items ?? [];
  if (steps.length + unsent.length === 0) return <MissingNote what="your leagues" query={query} />;
  return (
    <Section title="Next in your leagues">
      {unsent.map((entry) => (
        <UnsentResultCard key={entry.rubberId} entry={entry} />
      ))}
      {steps.map((step) => (
        <NextStepCard key={step.league.id} step={step} onHome />
      ))}
    </Section>
  );
}
