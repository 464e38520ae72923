import { DONE } from '@squash/core/api/fields';
import { federationApi as api } from '@squash/core/federation/api';
import type { RegisterRoute } from '../platform/route';
import { decideClaim, listClaims } from './claims';
import {
  listFollowedPlayers,
  readFederationPlayer,
  searchFederationPlayers,
  verifiedRecordOf,
} from './directory';
import { followPlayer, unfollowPlayer } from './follows';
import { listFollowedMatches, listPlayerMatches } from './playerMatches';
import { readRanking } from './records';

export function federationRoutes(route: RegisterRoute): void {
  route(api.search, ({ context, user, query }) => searchFederationPlayers(context, user.id, query));
  route(api.player, ({ context, user, params }) =>
    readFederationPlayer(context, user.id, params.id),
  );
  route(api.playerMatches, ({ context, params, query }) =>
    listPlayerMatches(context, params.id, query),
  );
  route(api.ofAccount, async ({ context, user, params }) => ({
    player: await verifiedRecordOf(context, user.id, params.id),
  }));
  route(api.follow, ({ context, user, params }) =>
    followPlayer(context, user.id, params.id).then(() => DONE),
  );
  route(api.unfollow, ({ context, user, params }) =>
    unfollowPlayer(context, user.id, params.id).then(() => DONE),
  );
  route(api.followed, ({ context, user, query }) => listFollowedPlayers(context, user.id, query));
  route(api.followedMatches, ({ context, user, query }) =>
    listFollowedMatches(context, user.id, query),
  );
  route(api.rankings, ({ context, user, query }) => readRanking(context, user.id, query));
  route(api.claims, ({ context, query }) => listClaims(context, query));
  route(api.decideClaim, ({ context, params, body }) =>
    decideClaim(context, params.id, body).then(() => DONE),
  );
}
