import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Section } from '../../components/layout';
import { Loaded } from '../../components/states';
import { useVerifiedRecord } from '../../services/federation';
import { CategoryRecords } from './CategoryRecords';
import { openFederationPlayer } from './playerLine';

interface VerifiedRecordProps {
  player: { id: string; federationId: string | null };
}

function Record({ userId }: { userId: string }): ReactNode {
  return (
    <Loaded query={useVerifiedRecord(userId)} skeletonRows={1}>
      {({ player }) =>
        player && (
          <Section
            title="Federation record"
            action={
              <Button kind="link" label="Matches" onPress={() => openFederationPlayer(player)} />
            }
          >
            <CategoryRecords records={player.records} />
          </Section>
        )
      }
    </Loaded>
  );
}

/** An account's ranks and titles. The server gives none until staff have verified the ID. */
export default function VerifiedRecord({ player }: VerifiedRecordProps): ReactNode {
  return player.federationId ? <Record userId={player.id} /> : null;
}
