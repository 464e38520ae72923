import { rankingsApi } from '@squash/core/rankings/api';
import type { Area } from '../platform/area';
import { purgeRatingMoves } from './ledger';
import { cityTable, ratingHistory } from './ratingTables';

export const rankingsArea: Area = {
  routes(route) {
    route(rankingsApi.cityTable, ({ context, user, query }) => cityTable(context, user.id, query));
    route(rankingsApi.ratingHistory, ({ context, user }) => ratingHistory(context, user.id));
  },
  purgeUser: purgeRatingMoves,
};
