import type { MatchStatus } from '@squash/core/matches/match';
import type { PhoneMatch } from './phoneMatch';
import type { UploadActivity } from './uploadQueue';
import { nextStep } from './uploadSteps';

export interface UploadState {
  kind: MatchStatus | 'saved' | 'uploading' | 'refused' | 'unsaved';
  detail: string | null;
}

export interface Circumstances {
  userId: string | null;
  online: boolean;
  activity: UploadActivity;
  unsaved: boolean;
}

const EXPLANATIONS: Partial<Record<MatchStatus, string>> = {
  pending: 'The server has the result, and it waits to be confirmed.',
  withdrawn: 'This result had already been entered, or it was voided.',
};

function whyWaiting(match: PhoneMatch, { userId, online, activity }: Circumstances): string | null {
  if (!match.ownerId) {
    return userId ? 'Marked signed out. Accept it to upload it.' : 'Sign in to upload it.';
  }
  if (match.ownerId !== userId) return 'Uploads when the account that marked it signs in.';
  if (!online) return 'Uploads when you are back online.';
  return activity === 'retrying' ? 'The server did not answer. Trying again shortly.' : null;
}

/** Whether the server holds everything that the phone does, and has taken it as final. */
export const isDelivered = (match: PhoneMatch): boolean =>
  match.finalisedAt !== null && !match.receipt.problem && nextStep(match) === null;

/** The true state of a match. It takes the server's word only once nothing is left to send. */
export function uploadState(match: PhoneMatch, circumstances: Circumstances): UploadState {
  const { status, problem } = match.receipt;
  if (circumstances.unsaved && !isDelivered(match)) {
    return { kind: 'unsaved', detail: 'This phone could not save it. Keep the app open.' };
  }
  const settledSince = problem?.kind === 'disputed' && status !== 'disputed';
  if (problem && !settledSince) return { kind: problem.kind, detail: problem.reason };
  if (!nextStep(match))
    return { kind: status ?? 'saved', detail: (status && EXPLANATIONS[status]) ?? null };
  const reason = whyWaiting(match, circumstances);
  return { kind: reason ? 'saved' : 'uploading', detail: reason };
}
