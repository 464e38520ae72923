import type { FederationProfile } from '@squash/core/federation/api';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Section } from '../../components/layout';
import { Page } from '../../components/Page';
import { ProfileBanner } from '../../components/ProfileBanner';
import { Loaded } from '../../components/states';
import { openPath } from '../../navigation/navigate';
import type { ScreenProps } from '../../navigation/params';
import { useFederationPlayer, useFederationPlayerMatches } from '../../services/federation';
import { CategoryRecords } from './CategoryRecords';
import { FollowButton } from './FollowButton';
import { LiveMatchList } from './LiveMatchList';

function Summary({ player }: { player: FederationProfile }): ReactNode {
  return (
    <>
      <ProfileBanner
        player={{ ...player, photoUrl: null, isCoach: false }}
        detail={player.federationId ? `Federation ID ${player.federationId}` : 'No federation ID'}
      />
      <FollowButton player={player} />
      {player.userId && (
        <Button
          kind="outline"
          icon="person-outline"
          label="Open profile"
          onPress={() => openPath(`/players/${player.userId}`)}
        />
      )}
      <Section title="Rankings and titles">
        <CategoryRecords records={player.records} />
      </Section>
      <Section title="Matches">{null}</Section>
    </>
  );
}

export default function FederationPlayerPage({
  route,
}: ScreenProps<'FederationPlayerPage'>): ReactNode {
  const player = useFederationPlayer(route.params.id);
  const matches = useFederationPlayerMatches(route.params.id);
  const summary = <Loaded query={player}>{(loaded) => <Summary player={loaded} />}</Loaded>;
  if (!player.data) return <Page>{summary}</Page>;
  return (
    <LiveMatchList
      query={{ ...matches, refetch: () => Promise.all([player.refetch(), matches.refetch()]) }}
      header={summary}
      empty={{
        icon: 'calendar-outline',
        title: 'No matches yet',
        message: 'Matches are listed here once a draw with this player is published.',
      }}
    />
  );
}
