import { and, eq, isNotNull, isNull, ne, or } from 'drizzle-orm';
import type { Page } from '@squash/core/api/paging';
import type { Claim, ClaimDecision, ClaimsQuery } from '@squash/core/federation/api';
import { summaryColumns, toPlayerSummary } from '../accounts/playerSummaries';
import { readUser } from '../accounts/profiles';
import { users } from '../accounts/tables';
import { reattachResults } from '../draws/fixture';
import type { Context } from '../platform/context';
import { keyset } from '../platform/keyset';
import { Refusal } from '../platform/refusal';
import { contains, takeTurn } from '../platform/sql';
import { federationPlayers } from './tables';

/** In order of ID, so that rival claims stand together. */
export async function listClaims({ db }: Context, query: ClaimsQuery): Promise<Page<Claim>> {
  const verified = query.status === 'verified';
  const paging = keyset(query, 'asc', [users.federationId, users.id]);
  const rows = await db
    .select({
      account: { ...summaryColumns, city: users.city, federationId: users.federationId },
      player: federationPlayers,
      cursor: paging.cursor,
    })
    .from(users)
    .leftJoin(federationPlayers, eq(federationPlayers.federationId, users.federationId))
    .where(
      and(
        isNotNull(users.federationId),
        isNull(users.deletionRequestedAt),
        eq(users.federationVerified, verified),
        or(contains(users.name, query.q), contains(users.federationId, query.q)),
        paging.after,
      ),
    )
    .orderBy(...paging.order)
    .limit(paging.limit);
  return paging.page(rows, ({ account, player }) => ({
    account: { ...toPlayerSummary(account), city: account.city },
    federationId: account.federationId ?? '',
    verified,
    player,
  }));
}

/** An account that is being deleted gives the ID up. Any other holder keeps it. */
async function freeId({ db }: Context, federationId: string, forUserId: string): Promise<void> {
  const heldByAnother = and(
    eq(users.federationId, federationId),
    eq(users.federationVerified, true),
    ne(users.id, forUserId),
  );
  const [holder] = await db.select(summaryColumns).from(users).where(heldByAnother);
  if (holder && !holder.deletionRequestedAt) {
    const { name } = toPlayerSummary(holder);
    throw new Refusal(
      409,
      `${federationId} is verified for ${name}. Remove that verification first.`,
    );
  }
  await db.update(users).set({ federationVerified: false }).where(heldByAnother);
}

export function decideClaim(
  context: Context,
  userId: string,
  { federationId, verified }: ClaimDecision,
): Promise<void> {
  return context.transaction(async (context) => {
    await takeTurn(context, `claim:${federationId}`);
    await readUser(context, userId);
    if (verified) await freeId(context, federationId, userId);
    const decided = await context.db
      .update(users)
      .set({ federationVerified: verified })
      .where(
        and(
          eq(users.id, userId),
          eq(users.federationId, federationId),
          isNull(users.deletionRequestedAt),
        ),
      )
      .returning({ id: users.id });
    if (decided.length === 0) {
      throw new Refusal(409, `This account no longer names ${federationId}. Refresh the list.`);
    }
    await reattachResults(context, federationId);
  });
}
