import { DONE } from '@squash/core/api/fields';
import { venuesApi } from '@squash/core/venues/api';
import { clubLifeApi } from '@squash/core/venues/clubLife';
import type { RegisterRoute } from '../platform/route';
import { directoryOf } from './directoryCopy';
import { deletePost, publishPost, readFeed } from './feed';
import { isCoach, listMembers, listVerifiedCoaches, setCoachBadge } from './members';
import { pinsInView } from './pins';
import { addVenue, editVenue, readVenue } from './records';
import { townsInView } from './towns';

export function venueRoutes(route: RegisterRoute): void {
  route(venuesApi.list, async ({ context, query }) => (await directoryOf(context)).search(query));
  route(venuesApi.map, async ({ context, query }) => ({
    ...pinsInView(await directoryOf(context), query),
    towns: townsInView(query),
  }));
  route(venuesApi.countries, async ({ context }) => ({
    items: (await directoryOf(context)).countries,
    nextCursor: null,
  }));
  route(venuesApi.cities, async ({ context, query }) =>
    (await directoryOf(context)).topCities(query),
  );
  route(venuesApi.read, ({ context, params }) => readVenue(context, params.id));
  route(venuesApi.add, ({ context, body }) => addVenue(context, body));
  route(venuesApi.edit, ({ context, params, body }) => editVenue(context, params.id, body));

  route(clubLifeApi.members, ({ context, user, params, query }) =>
    listMembers(context, user.id, params.id, query),
  );
  route(clubLifeApi.coaches, ({ context, user, params, query }) =>
    listMembers(context, user.id, params.id, query, isCoach),
  );
  route(clubLifeApi.feed, ({ context, user, params, query }) =>
    readFeed(context, user, params.id, query),
  );
  route(
    clubLifeApi.post,
    ({ context, user, params, body }) => publishPost(context, user.id, params.id, body),
    { rateLimit: { max: 30, timeWindow: '1 hour' } },
  );
  route(clubLifeApi.deletePost, async ({ context, user, params }) => {
    await deletePost(context, user, params.id);
    return DONE;
  });
  route(clubLifeApi.verifiedCoaches, ({ context, query }) => listVerifiedCoaches(context, query));
  route(clubLifeApi.setCoachBadge, ({ context, params, body }) =>
    setCoachBadge(context, params.id, body.isCoach),
  );
}
