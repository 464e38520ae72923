import {
  ADDRESS_KEYS,
  type Choices,
  fromAddress,
  plainChoices,
  toAddress,
} from '@squash/core/tournaments/choices';
import { HOME_COUNTRY } from '@squash/core/places/countries';
import { useEffect, useMemo, useRef } from 'react';
import { GUEST } from '../../api/storedReplies';
import { useSession } from '../../context/session';
import type { TabProps } from '../../navigation/params';
import { rememberAddress, useRememberedAddress } from '../../services/tournamentsChoices';

export interface ChoiceControls {
  choices: Choices;
  choose: (change: Partial<Choices>) => void;
  reset: () => void;
}

/**
 * The filters live in the tab's address. With none there, they are the ones last set, or else the
 * profile's country and categories. Undefined while the remembered ones are being read.
 */
export function useChoices({
  route,
  navigation,
}: TabProps<'Tournaments'>): ChoiceControls | undefined {
  const { user } = useSession();
  const owner = user?.id ?? GUEST;
  const remembered = useRememberedAddress(owner);
  const { params } = route;
  const inAddress = params && ADDRESS_KEYS.some((key) => params[key]) ? params : undefined;
  const country = user?.countryCode || HOME_COUNTRY;

  const choices = useMemo((): Choices | undefined => {
    const address = inAddress ?? remembered;
    if (address === undefined) return undefined;
    if (address === null) return { ...plainChoices(country), category: user?.categories ?? [] };
    const given = fromAddress(address);
    return given.view === 'watching' && !user ? { ...given, view: 'all' } : given;
  }, [inAddress, remembered, country, user]);

  // A guest's plain list stays out of the address, so that signing in starts from the profile.
  const isPersonal = Boolean(remembered ?? user?.complete);
  useEffect(() => {
    if (choices && !inAddress && isPersonal) navigation.setParams(toAddress(choices));
  }, [choices, inAddress, isPersonal, navigation]);

  // Signing out takes that account's filters out of the address.
  const lastOwner = useRef(owner);
  useEffect(() => {
    if (lastOwner.current !== owner && owner === GUEST) navigation.replaceParams({});
    lastOwner.current = owner;
  }, [owner, navigation]);

  if (!choices) return undefined;
  const choose = (change: Partial<Choices>): void => {
    const address = toAddress({ ...choices, ...change });
    navigation.setParams(address);
    // A search is for the moment: it would puzzle on the next visit.
    rememberAddress(owner, { ...address, q: undefined });
  };
  return { choices, choose, reset: () => choose(plainChoices(country)) };
}
