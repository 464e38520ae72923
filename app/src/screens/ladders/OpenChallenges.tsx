import { challengeLabel, ladderPath } from '@squash/core/ladders/rules';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Section } from '../../components/layout';
import { MissingNote } from '../../components/states';
import { openPath } from '../../navigation/navigate';
import { useOpenChallenges } from '../../services/ladders';
import { ChallengeCard } from './ChallengeCard';

export default function OpenChallenges(): ReactNode {
  const query = useOpenChallenges();
  if (!query.data?.items.length) return <MissingNote what="ladder challenges" query={query} />;
  return query.data.items.map((challenge) => (
    <Section
      key={challenge.id}
      title={challengeLabel(challenge.club.name)}
      action={
        <Button
          kind="link"
          label="See ladder"
          onPress={() => openPath(ladderPath(challenge.club.id))}
        />
      }
    >
      <ChallengeCard challenge={challenge} />
    </Section>
  ));
}
