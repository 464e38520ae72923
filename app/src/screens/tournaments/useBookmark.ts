import { showError, showToast } from '../../components/toast';
import { useAfterSignIn } from '../../navigation/afterSignIn';
import { allowNotifications } from '../../services/alertDelivery';
import { setWatching } from '../../services/tournamentsWatch';

async function save(id: string, watching: boolean): Promise<void> {
  await setWatching(id, watching);
  showToast(watching ? 'Added to your watch list' : 'Removed from your watch list');
  if (watching) await allowNotifications();
}

/** Puts a tournament on the watch list or takes it off, asking a guest to sign in first. */
export function useBookmark(): (id: string, watching: boolean) => void {
  const afterSignIn = useAfterSignIn();
  return (id, watching) =>
    afterSignIn(() => {
      save(id, watching).catch(showError);
    });
}
