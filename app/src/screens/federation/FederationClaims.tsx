import type { Claim, ClaimsQuery } from '@squash/core/federation/api';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { confirm } from '../../components/confirm';
import { Fact } from '../../components/Fact';
import { optionsFrom } from '../../components/option';
import { PagedList } from '../../components/PagedList';
import { ErrorText } from '../../components/states';
import { TabStrip } from '../../components/TabStrip';
import { SearchBox } from '../../components/TextBox';
import { useSettled } from '../../components/useSettled';
import { useClaims, useDecideClaim } from '../../services/federation';

const STATUSES = optionsFrom({ waiting: 'Waiting', verified: 'Verified' });

function ClaimCard({ claim }: { claim: Claim }): ReactNode {
  const { account, federationId, verified, player } = claim;
  const decide = useDecideClaim();
  const label = verified ? 'Remove verification' : 'Verify';

  async function ask(): Promise<void> {
    const agreed = await confirm({
      title: verified ? `Remove ${account.name}’s verification?` : `Verify ${account.name}?`,
      message: verified
        ? `The ranks, titles and results of ${federationId} leave the profile and its rating.`
        : `The ranks, titles and results of ${federationId} join the profile and its rating.`,
      confirmLabel: label,
      destructive: verified,
    });
    const body = { federationId, verified: !verified };
    if (agreed) decide.mutate({ params: { id: account.id }, body });
  }

  return (
    <Card>
      <Fact
        label="Account"
        value={[account.name, account.city, account.sample && 'Sample'].filter(Boolean).join(' · ')}
      />
      <Fact
        label={`Federation ID ${federationId}`}
        value={player?.name ?? 'No imported list has this ID'}
      />
      <ErrorText error={decide.error} />
      <Button
        kind={verified ? 'danger' : 'raised'}
        label={label}
        aria-label={`${label}: ${account.name}`}
        busy={decide.isPending}
        onPress={() => void ask()}
      />
    </Card>
  );
}

export default function FederationClaims(): ReactNode {
  const [status, setStatus] = useState<ClaimsQuery['status']>('waiting');
  const [typed, setTyped] = useState('');
  const search = useSettled(typed.trim());
  return (
    <PagedList
      query={useClaims(status, search)}
      keyOf={({ account }) => account.id}
      header={
        <>
          <TabStrip options={STATUSES} value={status} onChange={setStatus} />
          <SearchBox label="Search by name or ID" value={typed} onChangeText={setTyped} />
        </>
      }
      renderItem={(claim) => <ClaimCard claim={claim} />}
      empty={{
        icon: 'shield-checkmark-outline',
        title: search ? 'No account matches' : `No ID is ${status}`,
        message: 'An account is listed here once its profile names a federation ID.',
      }}
    />
  );
}
