import { createStore } from '../api/store';
import { useSession } from '../context/session';
import { useAppNavigation } from './navigate';

/** What the person was doing when they were asked to sign in. */
export const interruptedAction = createStore<(() => void) | null>(null);

/** Gives a function that runs an action at once, or after signing in if there is no session. */
export function useAfterSignIn(): (action: () => void) => void {
  const { user } = useSession();
  const navigation = useAppNavigation();
  return (action) => {
    if (user?.complete) return action();
    interruptedAction.set(action);
    navigation.navigate('SignIn');
  };
}
