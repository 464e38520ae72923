import { eq } from 'drizzle-orm';
import { uuid } from '@squash/core/api/fields';
import { nextPlace, positionKey } from '@squash/core/draws/bracket';
import { playedResult } from '@squash/core/draws/wording';
import type { SquoreReply } from '@squash/core/live/api';
import { readSquorePost, type SquorePost, type SquoreReport } from '@squash/core/live/squorePost';
import { isSameResult, type FinalResult } from '@squash/core/matches/result';
import { entrantsOf } from '../draws/entrants';
import { storeLiveScore } from '../draws/liveScore';
import { hasBegun } from '../draws/settle';
import { findDrawMatch, lockDraws, readSheet, storeResult } from '../draws/sheet';
import type { DrawMatchRow } from '../draws/tables';
import { possibleResult } from '../matches/lifecycle';
import { MINUTE_MS } from '../platform/clock';
import type { Context } from '../platform/context';
import { Refusal } from '../platform/refusal';
import { tournamentOfSecret } from './feed';
import { squoreResults } from './tables';

/** How long Squore can change a result that it gave. */
const CHANGE_MINUTES = 10;

const SCORE_TAKEN: SquoreReply = {
  result: 'OK',
  title: 'Score received',
  message: 'The match is still in play.',
  sourceFeedbackState: 'SourceAcceptedIntermediateResult',
};
const RESULT_TAKEN: SquoreReply = {
  result: 'OK',
  title: 'Result received',
  message: 'The result is in the draw.',
  sourceFeedbackState: 'SourceAcceptedFinalResult',
};

interface Posting {
  tournamentId: string;
  post: SquorePost;
  /** Sent as the result, not as a live score. */
  submitted: boolean;
}

async function readPosting(
  context: Context,
  { tournamentId, post, submitted }: Posting,
): Promise<{ match: DrawMatchRow; report: SquoreReport }> {
  const id = uuid.safeParse(post.metadata?.sourceID).data;
  const match = id && (await findDrawMatch(context, id));
  if (!match || match.tournamentId !== tournamentId) {
    throw new Refusal(404, 'This match is not in the tournament. Pick it from the feed.');
  }
  const entrant = await entrantsOf(context, [match]);
  const [a, b] = [entrant(match.entryAId), entrant(match.entryBId)];
  if (!a || !b) throw new Refusal(409, 'The draw does not have two players for this match.');
  // Unlocking a finished match without undoing a point must not reopen it.
  const report = readSquorePost(
    post,
    { A: a.name, B: b.name },
    submitted || match.status === 'done',
  );
  if (!report) throw new Refusal(409, `The draw has ${a.name} against ${b.name} in this match.`);
  return { match, report };
}

/** Squore may change only its own result, soon after, and before the winner plays again. */
async function requireChangeable(
  context: Context,
  match: DrawMatchRow,
  submitted: boolean,
): Promise<void> {
  const held = playedResult(match);
  const [own] = await context.db
    .select()
    .from(squoreResults)
    .where(eq(squoreResults.drawMatchId, match.id));
  const next = positionKey(nextPlace(match));
  const changeable =
    held &&
    own &&
    isSameResult(held, own.result) &&
    (submitted || !own.submitted) &&
    context.clock.now().getTime() - own.at.getTime() <= CHANGE_MINUTES * MINUTE_MS &&
    !(await readSheet(context, match)).some((row) => positionKey(row) === next && hasBegun(row));
  if (!changeable) throw new Refusal(409, 'This match has a result. Ask staff to correct it.');
}

async function takeResult(
  context: Context,
  match: DrawMatchRow,
  result: FinalResult,
  submitted: boolean,
): Promise<void> {
  const held = playedResult(match);
  if (held && isSameResult(held, result)) {
    const thisMatch = eq(squoreResults.drawMatchId, match.id);
    if (submitted) await context.db.update(squoreResults).set({ submitted }).where(thisMatch);
    return;
  }
  if (match.status === 'done') await requireChangeable(context, match, submitted);
  await storeResult(context, match.id, result, null);
  const own = { result, submitted, at: context.clock.now() };
  await context.db
    .insert(squoreResults)
    .values({ drawMatchId: match.id, ...own })
    .onConflictDoUpdate({ target: squoreResults.drawMatchId, set: own });
}

/** A post that ends a match, or reopens one after an undo. */
async function changeOutcome(context: Context, posting: Posting): Promise<SquoreReply> {
  await lockDraws(context, posting.tournamentId);
  const { match, report } = await readPosting(context, posting);
  if (report.result) {
    await takeResult(
      context,
      match,
      possibleResult(report.result, match.bestOf),
      posting.submitted,
    );
    return RESULT_TAKEN;
  }
  if (match.status === 'done') {
    await requireChangeable(context, match, false);
    await storeResult(context, match.id, null, null);
  }
  await storeLiveScore(context, match.id, report);
  return SCORE_TAKEN;
}

async function takePosting(context: Context, posting: Posting): Promise<SquoreReply> {
  const { match, report } = await readPosting(context, posting);
  // An ordinary point takes no lock, so that courts never wait for each other.
  if (!report.result && (await storeLiveScore(context, match.id, report))) return SCORE_TAKEN;
  return context.transaction((context) => changeOutcome(context, posting));
}

export async function takeScorePost(
  context: Context,
  secret: string,
  post: SquorePost,
): Promise<SquoreReply> {
  const tournamentId = await tournamentOfSecret(context, secret);
  return takePosting(context, { tournamentId, post, submitted: false });
}

/** Squore shows the referee the message of a reply, so a refusal is worded as one. */
export async function takeResultPost(
  context: Context,
  secret: string,
  post: SquorePost,
): Promise<SquoreReply> {
  const tournamentId = await tournamentOfSecret(context, secret);
  try {
    return await takePosting(context, { tournamentId, post, submitted: true });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return {
      result: 'NOK',
      title: 'Result not stored',
      message: error.message,
      sourceFeedbackState: 'SourceRejectedResult',
    };
  }
}
