import { matchesApi } from '@squash/core/matches/api';
import { findMatch } from '../matches/lifecycle';
import { presentMatch } from '../matches/presentation';
import type { Area } from '../platform/area';
import { found } from '../platform/refusal';
import { seedMarkedMatch } from './demo';
import { readLog } from './eventLog';
import { addEvents, closeAbandonedMatches, finaliseMatch, leaveUnfinished } from './marking';
import { setUpMatch } from './setUp';

export const scoringArea: Area = {
  routes(route) {
    route(matchesApi.setUp, async ({ context, user, params, body }) =>
      presentMatch(context, user, await setUpMatch(context, user, params.id, body)),
    );
    route(matchesApi.addEvents, async ({ context, user, params, body }) =>
      presentMatch(context, user, await addEvents(context, user, params.id, body.events)),
    );
    route(matchesApi.finalise, async ({ context, user, params }) =>
      presentMatch(context, user, await finaliseMatch(context, user, params.id)),
    );
    route(matchesApi.leaveUnfinished, async ({ context, user, params }) =>
      presentMatch(context, user, await leaveUnfinished(context, user, params.id)),
    );
    route(matchesApi.events, async ({ context, params }) => {
      const { id } = found(await findMatch(context, params.id), 'Match');
      return { items: await readLog(context, id), nextCursor: null };
    });
  },
  jobs: { closeAbandonedMatches },
  seedDemo: seedMarkedMatch,
};
