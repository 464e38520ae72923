import { counted } from '@squash/core/wording/counted';
import type { ReactNode } from 'react';
import { useOnline } from '../../api/online';
import { Button } from '../../components/Button';
import { ReminderCard } from '../../components/Card';
import { useSession } from '../../context/session';
import { openPath } from '../../navigation/navigate';
import { acceptMatches } from '../../services/scoring/actions';
import { useLoadStatus, useUnreadableCount } from '../../services/scoring/hooks';
import { matchStore } from '../../services/scoring/phone';
import type { PhoneMatch } from '../../services/scoring/phoneMatch';

const matchesText = (count: number): string => counted(count, 'match', 'matches');

/** What stands between this phone's matches and the server. */
export function ScoreNotices({ matches }: { matches: readonly PhoneMatch[] }): ReactNode {
  const { user } = useSession();
  const online = useOnline();
  const failed = useLoadStatus() === 'failed';
  const unreadable = useUnreadableCount();
  const ownerless = matches.filter(({ ownerId }) => !ownerId);
  const unclaimed = ownerless.filter(({ events }) => events.length > 0).length;
  return (
    <>
      {!online && (
        <ReminderCard
          title="Offline"
          message="Mark as usual. Matches are saved on this phone and upload later."
        />
      )}
      {failed && (
        <ReminderCard
          role="alert"
          title="Could not read this phone’s matches"
          message="Its storage is blocked or damaged."
        >
          <Button label="Try again" onPress={() => void matchStore.load()} />
        </ReminderCard>
      )}
      {unreadable > 0 && (
        <ReminderCard
          title={`${matchesText(unreadable)} could not be opened`}
          message="They are damaged or from a newer version. They stay on the phone: update the app."
        />
      )}
      {unclaimed > 0 && user && (
        <ReminderCard
          title={`${matchesText(unclaimed)} marked while signed out`}
          message={`Uploading names ${user.name} as the marker.`}
        >
          <Button
            label="Upload from my account"
            onPress={() => acceptMatches(ownerless.map(({ id }) => id))}
          />
        </ReminderCard>
      )}
      {unclaimed > 0 && !user && online && (
        <ReminderCard title={`${matchesText(unclaimed)} only on this phone`}>
          <Button label="Sign in to upload" onPress={() => openPath('/sign-in')} />
        </ReminderCard>
      )}
    </>
  );
}
