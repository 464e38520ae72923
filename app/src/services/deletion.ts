import { deletionApi } from '@squash/core/deletion/api';
import { callApi } from '../api/client';
import { credentials } from '../api/credentials';
import { usePhoneMatches } from './scoring/hooks';
import { matchStore } from './scoring/phone';
import { isDelivered } from './scoring/uploadState';
import { discardKeptVideosOf } from './videos/keptVideos';

/** How many of the account's matches exist only on this device, in whole or in part. */
export const useUnsentMatchCount = (userId: string): number =>
  usePhoneMatches().filter((match) => match.ownerId === userId && !isDelivered(match)).length;

/** Unlike signing out, this takes the account's matches and unsent videos off the device. */
export async function requestDeletion(userId: string): Promise<void> {
  await callApi(deletionApi.request, {});
  credentials.set(null);
  await matchStore.settled();
  const own = matchStore.all().filter(({ ownerId }) => ownerId === userId);
  await Promise.allSettled([
    discardKeptVideosOf(userId),
    ...own.map(({ id }) => matchStore.remove(id)),
  ]);
}
