import type { LadderPlace } from '@squash/core/ladders/api';
import { useState, type ReactNode } from 'react';
import { PagedList } from '../../components/PagedList';
import { useLadder } from '../../services/ladders';
import { ChallengeCard } from './ChallengeCard';
import { ChallengeSheet } from './ChallengeSheet';
import type { ClubViewProps } from './clubView';
import { LadderRow } from './LadderRow';
import { OwnStanding } from './OwnStanding';

export function ClubLadder({ clubId, header }: ClubViewProps): ReactNode {
  const query = useLadder(clubId);
  const ladder = query.firstPage;
  const [chosen, setChosen] = useState<LadderPlace | null>(null);
  return (
    <>
      <PagedList
        query={query}
        keyOf={({ position }) => `${position}`}
        renderItem={(place) => <LadderRow place={place} onChoose={setChosen} />}
        header={
          <>
            {header}
            {ladder && <OwnStanding ladder={ladder} onChoose={setChosen} />}
            {ladder?.challenge && <ChallengeCard challenge={ladder.challenge} />}
          </>
        }
        empty={{
          icon: 'trending-up-outline',
          title: 'Nobody is on this ladder yet',
          message: 'The first member to join starts it, in position 1.',
        }}
      />
      {ladder && chosen?.player && (
        <ChallengeSheet
          ladder={ladder}
          place={chosen}
          player={chosen.player}
          onClose={() => setChosen(null)}
        />
      )}
    </>
  );
}
