import { Suspense, type ReactNode } from 'react';
import { refreshQueries } from '../../api/queryClient';
import { Button } from '../../components/Button';
import { HeadlineCard } from '../../components/Card';
import { Column } from '../../components/layout';
import { Page } from '../../components/Page';
import { Skeleton } from '../../components/states';
import { Text } from '../../components/Text';
import { useSession } from '../../context/session';
import { mayOpen } from '../../navigation/access';
import { useAfterSignIn } from '../../navigation/afterSignIn';
import { useContributions } from '../../navigation/contributions';
import { LazyView } from '../../navigation/LazyView';
import { openTab } from '../../navigation/navigate';
import { Greeting } from './Greeting';
import { Shortcuts } from './Shortcuts';

function Invitation({ signedIn }: { signedIn: boolean }): ReactNode {
  const afterSignIn = useAfterSignIn();
  return (
    <HeadlineCard highlighted overline="Federation calendar" title="Find your next tournament">
      <Column gap="md">
        <Text tone="quiet">
          Filter by city, category and date. With an account, we remind you before entries close.
        </Text>
        <Button label="Browse tournaments" onPress={() => openTab('Tournaments')} />
        <Button
          kind="outline"
          label={signedIn ? 'Set up your profile' : 'Sign in or join'}
          onPress={() => afterSignIn(() => openTab('Home'))}
        />
      </Column>
    </HeadlineCard>
  );
}

export default function Home(): ReactNode {
  const { user } = useSession();
  const { homeSections } = useContributions();
  return (
    <Page onRefresh={refreshQueries}>
      <Greeting />
      {!user?.complete && <Invitation signedIn={user !== null} />}
      <Suspense fallback={<Skeleton rows={2} />}>
        {homeSections.map(
          ({ access, load }, index) =>
            mayOpen(access, user) && <LazyView key={index} load={load} props={{}} grouped />,
        )}
      </Suspense>
      <Shortcuts />
    </Page>
  );
}
