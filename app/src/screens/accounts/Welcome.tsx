import { useRoute } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { signOut, useSession } from '../../context/session';
import { interruptedAction } from '../../navigation/afterSignIn';
import { openTab, useAppNavigation } from '../../navigation/navigate';
import { ProfileForm } from './ProfileForm';
import { SignInCard } from './SignInCard';

/** Stands in for a screen that needs a session: sign-in, then a new player's profile. */
export default function Welcome(): ReactNode {
  const { user } = useSession();
  const wanted = useRoute().name;
  const navigation = useAppNavigation();
  // Someone who backs out has given up whatever brought them here.
  useEffect(
    () => navigation.addListener('beforeRemove', () => interruptedAction.set(null)),
    [navigation],
  );
  if (!user) return <SignInCard />;
  return (
    <ProfileForm
      user={user}
      submitLabel="Save and continue"
      onSaved={() => wanted === 'Me' && openTab('Home')}
      before={
        <>
          <Text variant="title" role="heading">
            Set up your profile
          </Text>
          <Text tone="quiet">Only your name and city are needed. The rest can wait.</Text>
        </>
      }
      after={<Button kind="link" label={`Not ${user.email}? Sign out`} onPress={signOut} />}
    />
  );
}
