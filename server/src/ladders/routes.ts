import { DONE } from '@squash/core/api/fields';
import { laddersApi } from '@squash/core/ladders/api';
import type { RegisterRoute } from '../platform/route';
import { makeChallenge, openChallengesOf, withdrawChallenge } from './challenges';
import { joinLadder, leaveLadder } from './membership';
import { clubTable, readLadder } from './standings';

export function ladderRoutes(route: RegisterRoute): void {
  route(laddersApi.clubTable, ({ context, user, params, query }) =>
    clubTable(context, user.id, params.id, query),
  );
  route(laddersApi.read, ({ context, user, params, query }) =>
    readLadder(context, user.id, params.id, query),
  );
  route(laddersApi.join, async ({ context, user, params }) => {
    await joinLadder(context, user.id, params.id);
    return DONE;
  });
  route(laddersApi.leave, async ({ context, user, params }) => {
    await leaveLadder(context, user.id, params.id);
    return DONE;
  });
  route(laddersApi.challenge, ({ context, user, params, body }) =>
    makeChallenge(context, user.id, params.id, body.defenderId),
  );
  route(laddersApi.withdraw, async ({ context, user, params }) => {
    await withdrawChallenge(context, user.id, params.id);
    return DONE;
  });
  route(laddersApi.openChallenges, async ({ context, user }) => ({
    items: await openChallengesOf(context, user.id),
    nextCursor: null,
  }));
}
