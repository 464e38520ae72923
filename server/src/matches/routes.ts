import { matchesApi } from '@squash/core/matches/api';
import type { RegisterRoute } from '../platform/route';
import { disputeMatch, settleDispute } from './disputes';
import {
  disputedMatches,
  headToHead,
  matchHistory,
  recentOpponents,
  resultsToConfirm,
} from './history';
import { presentMatch, readMatch } from './presentation';
import { confirmMatch, recordMatch, withdrawMatch } from './recordedMatches';

export function matchRoutes(route: RegisterRoute): void {
  route(matchesApi.read, ({ context, user, params }) => readMatch(context, user, params.id));
  route(matchesApi.record, async ({ context, user, body }) =>
    presentMatch(context, user, await recordMatch(context, user, body)),
  );
  route(matchesApi.confirm, async ({ context, user, params }) =>
    presentMatch(context, user, await confirmMatch(context, user, params.id)),
  );
  route(matchesApi.dispute, async ({ context, user, params, body }) =>
    presentMatch(context, user, await disputeMatch(context, user, params.id, body.reason)),
  );
  route(matchesApi.withdraw, async ({ context, user, params }) =>
    presentMatch(context, user, await withdrawMatch(context, user, params.id)),
  );
  route(matchesApi.settle, async ({ context, user, params, body }) =>
    presentMatch(context, user, await settleDispute(context, user, params.id, body)),
  );

  route(matchesApi.history, ({ context, user, query }) => matchHistory(context, user, query));
  route(matchesApi.toConfirm, ({ context, user, query }) => resultsToConfirm(context, user, query));
  route(matchesApi.disputes, ({ context, user, query }) => disputedMatches(context, user, query));
  route(matchesApi.recentOpponents, ({ context, user }) => recentOpponents(context, user.id));
  route(matchesApi.headToHead, ({ context, user, params }) =>
    headToHead(context, user.id, params.id),
  );
}
