import { categoryLabel, sortCategories } from '@squash/core/categories/categories';
import { countryName } from '@squash/core/places/countries';
import { ratingText } from '@squash/core/rankings/rating';
import type { ReactNode } from 'react';
import { refreshQueries } from '../../api/queryClient';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { LEVEL_LABELS } from '../../components/levels';
import { MenuRows } from '../../components/MenuRows';
import { Page } from '../../components/Page';
import { Pill } from '../../components/Pill';
import { ProfileBanner } from '../../components/ProfileBanner';
import { useUser } from '../../context/session';
import { useMenu } from '../../navigation/menu';
import type { TabProps } from '../../navigation/params';
import VerifiedRecord from '../federation/VerifiedRecord';
import { SignOutButton } from './SignOutButton';

export default function Me({ navigation }: TabProps<'Me'>): ReactNode {
  const user = useUser();
  const menu = useMenu();
  const clubs = user.homeClubs.map(({ name }) => name).join('\n');
  const categories = sortCategories(user.categories).map(categoryLabel).join(', ');
  const claim = user.federationVerified ? 'verified' : 'not verified yet';
  return (
    <Page onRefresh={refreshQueries}>
      <ProfileBanner player={user} detail={`${user.city}, ${countryName(user.countryCode)}`}>
        <Pill mono tone="accent" label={`Rating ${ratingText(user.rating)}`} />
        <Pill label={LEVEL_LABELS[user.level]} />
        {user.under18 && <Pill label="Under 18" />}
      </ProfileBanner>
      <Button
        label="Edit profile"
        icon="create-outline"
        onPress={() => navigation.navigate('EditProfile')}
      />
      <Card>
        <Fact label="Home clubs" value={clubs || 'None chosen'} />
        <Fact label="Categories" value={categories || 'None chosen'} />
        {user.federationId && (
          <Fact label="Federation player ID" value={`${user.federationId} · ${claim}`} />
        )}
        <Fact label="Phone (private)" value={user.phone || 'Not given'} />
        <Fact label="E-mail address" value={user.email} />
      </Card>
      {user.federationVerified && <VerifiedRecord player={user} />}
      <MenuRows entries={menu} />
      <SignOutButton />
    </Page>
  );
}
