import type { CreditedClub } from '@squash/core/venues/venue';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { HeadlineCard } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { ErrorText } from '../../components/states';
import { showToast } from '../../components/toast';
import { useSession } from '../../context/session';
import { openPath, useAppNavigation } from '../../navigation/navigate';
import { useEditProfile } from '../../services/accounts';
import { VenueFacts } from './VenueFacts';

export function VenueSummary({ venue }: { venue: CreditedClub }): ReactNode {
  const { id, name, source, licence } = venue;
  const { user } = useSession();
  const navigation = useAppNavigation();
  const editProfile = useEditProfile();
  const isHome = user?.homeClubIds.includes(id);
  const join = (homeClubIds: string[]): void =>
    editProfile.mutate(
      { body: { homeClubIds: [...homeClubIds, id] } },
      { onSuccess: () => showToast(`${name} is now a home club`) },
    );
  return (
    <>
      <HeadlineCard overline={isHome ? 'Your home club' : undefined} title={name}>
        <VenueFacts venue={venue} />
        {source ? <Fact label="Source" value={source} /> : null}
        {licence ? <Fact label="Licence" value={licence} /> : null}
      </HeadlineCard>
      <Button
        kind="outline"
        icon="podium-outline"
        label="Ranking and ladder"
        onPress={() => openPath(`/clubs/${id}/ladder`)}
      />
      {user && !isHome && (
        <>
          <Button
            kind="outline"
            icon="home-outline"
            label="Make this a home club"
            busy={editProfile.isPending}
            onPress={() => join(user.homeClubIds)}
          />
          <ErrorText error={editProfile.error} />
        </>
      )}
      {user?.role === 'admin' && (
        <Button
          kind="outline"
          icon="create-outline"
          label="Edit venue"
          onPress={() => navigation.navigate('EditVenue', { id })}
        />
      )}
    </>
  );
}
