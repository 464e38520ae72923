import type { MatchStore } from './matchStore';
import type { UploadQueue } from './uploadQueue';
import { isDelivered } from './uploadState';

/** Lets a tap paint first, and gathers a point and its choice of box into one request. */
const GATHER_MS = 250;

/** Beyond these, the oldest delivered matches leave the phone. The server keeps them. */
export const DELIVERED_MATCHES_KEPT = 50;

/** Flushes the queue whenever something falls due. Returns a function that stops it. */
export function uploadAutomatically(store: MatchStore, queue: UploadQueue): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const flushWhenDue = (): void => {
    const wait = queue.nextDueIn();
    if (wait === 0) void queue.flush();
    else if (wait !== null) timer = setTimeout(flushWhenDue, wait);
  };
  // The stored matches are looked through only afterwards, so their number never slows a tap.
  const plan = (): void => {
    clearTimeout(timer);
    timer = setTimeout(flushWhenDue, GATHER_MS);
  };
  const stops = [store.subscribe(plan), queue.subscribe(plan), () => clearTimeout(timer)];
  plan();
  return () => stops.forEach((stop) => stop());
}

/** Frees the room of delivered matches: other accounts' and the oldest. Never an unsent one. */
export async function clearDelivered(store: MatchStore, userId: string | null): Promise<void> {
  await store.settled();
  const delivered = store.all().filter(isDelivered);
  const kept = delivered
    .filter(({ ownerId }) => ownerId === userId)
    .slice(0, DELIVERED_MATCHES_KEPT);
  const surplus = delivered.filter((match) => !kept.includes(match));
  await Promise.allSettled(surplus.map(({ id }) => store.remove(id)));
}
