import { playersApi } from '@squash/core/players/api';
import { roundedLocation, type Coordinates } from '@squash/core/players/location';
import { useQuery } from '@tanstack/react-query';
import {
  Accuracy,
  getCurrentPositionAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { callApi } from '../api/client';

const FRESH_FOR_MS = 10 * 60_000;

export type Whereabouts =
  { state: 'found'; coordinates: Coordinates } | { state: 'locating' | 'denied' | 'unavailable' };

async function locate(): Promise<Whereabouts> {
  const { status } = await requestForegroundPermissionsAsync();
  if (status !== PermissionStatus.GRANTED) {
    // Permission that is taken back takes the stored location with it, at the next try if not now.
    callApi(playersApi.forgetLocation, {}).catch(() => undefined);
    return { state: 'denied' };
  }
  const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.Low });
  const coordinates = roundedLocation({ lat: coords.latitude, lng: coords.longitude });
  return { state: 'found', coordinates };
}

/** Asks for permission on first use. The exact position never leaves the device. */
export function useWhereabouts(userId: string): { whereabouts: Whereabouts; retry: () => void } {
  const { data, isError, refetch } = useQuery({
    queryKey: [userId, 'whereabouts'],
    queryFn: locate,
    // Someone who said no is asked again only when they choose to be.
    staleTime: ({ state }) => (state.data?.state === 'found' ? FRESH_FOR_MS : 'static'),
  });
  return {
    whereabouts: data ?? { state: isError ? 'unavailable' : 'locating' },
    retry: () => void refetch(),
  };
}
