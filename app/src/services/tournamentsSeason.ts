import { useNavigation } from '@react-navigation/native';
import { type Season, tournamentsApi } from '@squash/core/tournaments/api';
import { byCalendarOrder, type Listing, toListing } from '@squash/core/tournaments/filter';
import { useQuery } from '@tanstack/react-query';
import { lightFormat } from 'date-fns/lightFormat';
import { useEffect, useState } from 'react';
import type { ApiError } from '../api/ApiError';
import { callApi } from '../api/client';
import { queryKeyOf } from '../api/hooks';
import { persisterFor } from '../api/storedReplies';

const MINUTE_MS = 60_000;

interface SavedSeason extends Season {
  /** By the phone's clock, which may differ from the server's. */
  receivedAt: number;
}

export interface SeasonView {
  /** In calendar order. Undefined until a season has been loaded once. */
  listings: Listing[] | undefined;
  complete: boolean;
  /** The server's time, carried forward by the phone's clock. */
  now: number;
  today: string;
  ageMs: number;
  /** Why the last attempt to load it failed. */
  error: ApiError | null;
}

const indexes = new WeakMap<Season['items'], Listing[]>();

/** A reload that changes nothing keeps the same array, and so its index. */
function listingsOf(items: Season['items']): Listing[] {
  const listings = indexes.get(items) ?? items.map(toListing).sort(byCalendarOrder);
  indexes.set(items, listings);
  return listings;
}

function useMinuteClock(): number {
  const [time, setTime] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setTime(Date.now()), MINUTE_MS);
    return () => clearInterval(timer);
  }, []);
  return time;
}

/** Every tournament to come, kept on the phone so that it opens and filters with no network. */
export function useSeason(): SeasonView {
  const { data, error, isStale, refetch } = useQuery<SavedSeason, ApiError>({
    queryKey: queryKeyOf(tournamentsApi.season, {}),
    queryFn: async () => ({
      ...(await callApi(tournamentsApi.season, {})),
      receivedAt: Date.now(),
    }),
    persister: persisterFor(tournamentsApi.season),
    staleTime: MINUTE_MS,
  });
  // A tab stays mounted, so coming back to it must ask again.
  const navigation = useNavigation();
  useEffect(() => {
    if (!isStale) return undefined;
    return navigation.addListener('focus', () => void refetch({ cancelRefetch: false }));
  }, [navigation, isStale, refetch]);

  const phoneTime = useMinuteClock();
  const ageMs = data ? Math.max(0, phoneTime - data.receivedAt) : 0;
  const now = data ? Date.parse(data.now) + ageMs : phoneTime;
  return {
    listings: data && listingsOf(data.items),
    complete: data?.complete ?? true,
    now,
    today: lightFormat(now, 'yyyy-MM-dd'),
    ageMs,
    error,
  };
}
