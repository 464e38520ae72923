import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Address } from '@squash/core/tournaments/choices';
import { useQuery } from '@tanstack/react-query';
import { queryClient } from '../api/queryClient';

const storageKey = (owner: string): string => `calendar.choices.v1.${owner}`;
const queryKey = (owner: string): string[] => [owner, 'calendar choices'];

/** The filters that this account, or a guest, last set. Undefined while they are being read. */
export function useRememberedAddress(owner: string): Address | null | undefined {
  const { data, isError } = useQuery({
    queryKey: queryKey(owner),
    queryFn: async () =>
      JSON.parse((await AsyncStorage.getItem(storageKey(owner))) ?? 'null') as Address | null,
    staleTime: Infinity,
  });
  return isError ? null : data;
}

export function rememberAddress(owner: string, address: Address): void {
  queryClient.setQueryData(queryKey(owner), address);
  void AsyncStorage.setItem(storageKey(owner), JSON.stringify(address));
}
