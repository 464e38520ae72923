import type { Endpoint, EndpointInput, EndpointReply } from '@squash/core/api/endpoint';
import { matchesApi } from '@squash/core/matches/api';
import { match as matchReply, type PlayerChoice } from '@squash/core/matches/match';
import { MAX_EVENTS_PER_UPLOAD } from '@squash/core/scoring/events';
import type { CourtPlayer, PhoneMatch, Receipt } from './phoneMatch';

/** Calls the server as one account, whoever is signed in by then. Rejects with an `ApiError`. */
export type Transport = <E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
) => Promise<EndpointReply<E>>;

export type UploadStep = 'setUp' | 'events' | 'finalise' | 'leave';

/** The next request that this match needs, or null if it needs none. */
export function nextStep(match: PhoneMatch): UploadStep | null {
  const { receipt, events } = match;
  // A casual match is not worth a record before its first event. A fixture's refusal cannot wait.
  if (receipt.problem || (events.length === 0 && !match.fixture)) return null;
  if (receipt.revision < match.revision) return 'setUp';
  if (receipt.eventCount < events.length) return 'events';
  const open = receipt.status === 'live' || receipt.status === 'unfinished';
  if (match.finalisedAt) return open ? 'finalise' : null;
  return match.leftUnfinished && receipt.status === 'live' ? 'leave' : null;
}

const news = matchReply.pick({ status: true, ratingChange: true });

/** Throws on a reply that is not a match, such as the sign-in page of a club's Wi-Fi. */
export const newsIn = (reply: unknown): Partial<Receipt> => news.parse(reply);

const choiceOf = ({ userId, name }: CourtPlayer): PlayerChoice => (userId ? { userId } : { name });

/** Sends one step and returns what its reply proves. Every step is safe to repeat. */
export async function sendStep(
  send: Transport,
  match: PhoneMatch,
  step: UploadStep,
): Promise<Partial<Receipt>> {
  const params = { id: match.id };
  if (step === 'setUp') {
    const { players, format, firstServer, fixture, revision } = match;
    const pair = { playerA: choiceOf(players.A), playerB: choiceOf(players.B) };
    const body = { ...pair, format, firstServer, fixture, revision };
    return { ...newsIn(await send(matchesApi.setUp, { params, body })), revision };
  }
  if (step === 'events') {
    const sent = match.receipt.eventCount;
    const events = match.events.slice(sent, sent + MAX_EVENTS_PER_UPLOAD);
    const reply = await send(matchesApi.addEvents, { params, body: { events } });
    return { ...newsIn(reply), eventCount: sent + events.length };
  }
  const closing = step === 'finalise' ? matchesApi.finalise : matchesApi.leaveUnfinished;
  return newsIn(await send(closing, { params }));
}
