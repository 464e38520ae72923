import { and, eq, isNull } from 'drizzle-orm';
import type { PlayerProfile } from '@squash/core/players/api';
import { toPlayerSummary } from '../accounts/playerSummaries';
import { readUser } from '../accounts/profiles';
import { users } from '../accounts/tables';
import { visibleTo } from '../accounts/visibility';
import type { Caller, Context } from '../platform/context';
import { found } from '../platform/refusal';
import { homeClubsOf } from '../venues/homeClubs';
import { between, requestsWhere, standing } from './requestRows';
import { barToAsking } from './requests';

export async function readPlayerPage(
  context: Context,
  viewer: Caller,
  id: string,
): Promise<PlayerProfile> {
  const ours = and(between(viewer.id, [id]), standing(context));
  const [request = null] = (await requestsWhere(context, viewer.id, ours)).items;
  // A hidden player is still known to those they are in touch with, and to staff who read reports.
  const shown = request || viewer.staff ? isNull(users.deletionRequestedAt) : visibleTo(viewer.id);
  const [row] = await context.db
    .select()
    .from(users)
    .where(and(eq(users.id, id), shown));
  const player = found(row, 'Player');
  const bar = await barToAsking(context, await readUser(context, viewer.id), player);
  return {
    ...toPlayerSummary(player),
    city: player.city,
    countryCode: player.countryCode,
    level: player.level,
    rating: player.rating,
    recentMatches: player.recentMatches,
    // A child's clubs would say where to find them.
    homeClubs: player.under18 && player.id !== viewer.id ? [] : await homeClubsOf(context, id),
    federationId: player.federationVerified ? player.federationId : null,
    phone: request?.phone,
    request,
    cannotAsk: bar?.message ?? null,
  };
}
