import { endpointUrl } from '@squash/core/api/endpoint';
import { clashesWith } from '@squash/core/tournaments/advice';
import { tournamentsApi } from '@squash/core/tournaments/api';
import { type Choices, feedQuery } from '@squash/core/tournaments/choices';
import { toListing } from '@squash/core/tournaments/filter';
import type { RecordedChange, StoredTournament } from '@squash/core/tournaments/tournament';
import { serverUrl } from '../api/client';
import { type ApiMutation, type ApiQuery, useApiMutation, useApiQuery } from '../api/hooks';
import { refreshQueries } from '../api/queryClient';
import { type SeasonView, useSeason } from './tournamentsSeason';
import { useWatchedIds } from './tournamentsWatch';

const { detail, outlook, reminders, add, edit, feed, calendarFile } = tournamentsApi;

export const useTournamentDetail = (id: string): ApiQuery<typeof detail> =>
  useApiQuery(detail, { params: { id } });

export interface TournamentView {
  /** From the server, or from the saved season until the server answers. */
  tournament: StoredTournament | undefined;
  changes: RecordedChange[];
  /** Watched tournaments that share a day with it. */
  clashes: StoredTournament[];
  /** The server knows no such tournament. */
  missing: boolean;
  season: SeasonView;
  query: ApiQuery<typeof detail>;
}

export function useTournament(id: string): TournamentView {
  const query = useTournamentDetail(id);
  const season = useSeason();
  const { ids } = useWatchedIds();
  const listings = season.listings ?? [];
  const tournament =
    query.data ?? listings.find((listing) => listing.tournament.id === id)?.tournament;
  const watched = listings.filter((listing) => ids.has(listing.tournament.id));
  const clashes = tournament ? clashesWith(toListing(tournament), watched, season.now) : [];
  return {
    tournament,
    changes: query.data?.changes ?? [],
    clashes: clashes.map((listing) => listing.tournament),
    missing: query.error?.retryable === false,
    season,
    query,
  };
}

export const reloadTournament = (): Promise<void> =>
  refreshQueries([detail, tournamentsApi.season]);

export const reloadWatched = (): Promise<void> =>
  refreshQueries([reminders, outlook, detail, tournamentsApi.season]);

export const useOutlook = (): ApiQuery<typeof outlook> =>
  useApiQuery(outlook, {}, { persist: true });

export const usePlannedReminders = (): ApiQuery<typeof reminders> => useApiQuery(reminders, {});

export const useAddTournament = (): ApiMutation<typeof add> => useApiMutation(add);

export const useEditTournament = (): ApiMutation<typeof edit> => useApiMutation(edit);

export const feedAddress = (choices: Choices): string =>
  serverUrl(endpointUrl(feed, { query: feedQuery(choices) }));

export const calendarFileAddress = (id: string): string =>
  serverUrl(endpointUrl(calendarFile, { params: { id } }));
