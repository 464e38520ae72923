import type { ComponentType, ReactNode } from 'react';
import { Page } from '../components/Page';
import { EmptyState } from '../components/states';
import { useSession } from '../context/session';
import { mayOpen } from './access';
import type { LazyPart, Loader } from './areaRoutes';
import { LazyView } from './LazyView';

const loadWelcome: Loader = () => import('../screens/accounts/Welcome');

/** A screen that first asks for whatever it lacks, a session or a profile, and then opens. */
export function guarded<Props extends object>({
  access,
  load,
}: LazyPart<Props>): ComponentType<Props> {
  return function Guarded(props: Props): ReactNode {
    const { user } = useSession();
    if (mayOpen(access, user)) return <LazyView key="screen" load={load} props={props} />;
    if (!user?.complete) return <LazyView key="welcome" load={loadWelcome} props={{}} />;
    return (
      <Page>
        <EmptyState
          icon="lock-closed-outline"
          title="For staff only"
          message="Sign in with a staff account to use this tool."
        />
      </Page>
    );
  };
}
