import { usePreventRemove } from '@react-navigation/native';
import { useAppNavigation } from '../navigation/navigate';
import { useUnloadWarning } from './useUnloadWarning';

/** While something is unsaved, the screen is left only if `mayLeave` agrees. */
export function useLeaveGuard(unsaved: boolean, mayLeave: () => Promise<boolean>): void {
  const navigation = useAppNavigation();
  useUnloadWarning(unsaved);
  usePreventRemove(unsaved, async ({ data }) => {
    if (await mayLeave()) navigation.dispatch(data.action);
  });
}
