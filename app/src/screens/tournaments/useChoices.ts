import {
  ADDRESS_KEYS,
  type Choices,
  fromAddress,
  plainChoices,
  toAddress,
} from '@squash/core/tournaments/choices';
import { HOME_COUNTRY } from '@squash/core/places/countries';
import { useEffect, useMemo, useRef, useState } from 'react';
import { GUEST } from '../../api/storedReplies';
import { afterPaint } from '../../components/afterPaint';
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

  const saved = useMemo((): Choices | undefined => {
    const address = inAddress ?? remembered;
    if (address === undefined) return undefined;
    if (address === null) return { ...plainChoices(country), category: user?.categories ?? [] };
    const given = fromAddress(address);
    return given.view === 'watching' && !user ? { ...given, view: 'all' } : given;
  }, [inAddress, remembered, country, user]);

  // A new address draws every navigator again, so the change is shown first.
  const [unsaved, setUnsaved] = useState<Choices | null>(null);
  useEffect(() => {
    if (!unsaved) return undefined;
    return afterPaint(() => {
      const address = toAddress(unsaved);
      navigation.setParams(address);
      // A search is for the moment: it would puzzle on the next visit.
      rememberAddress(owner, { ...address, q: undefined });
      setUnsaved(null);
    });
  }, [unsaved, navigation, owner]);

  // A guest's plain list stays out of the address, so that signing in starts from the profile.
  const isPersonal = Boolean(remembered ?? user?.complete);
  useEffect(() => {
    if (saved && !inAddress && isPersonal) navigation.setParams(toAddress(saved));
  }, [saved, inAddress, isPersonal, navigation]);

  // Signing out takes that account's filters out of the address.
  const lastOwner = useRef(owner);
  useEffect(() => {
    if (lastOwner.current !== owner && owner === GUEST) navigation.replaceParams({});
    lastOwner.current = owner;
  }, [owner, navigation]);

  const choices = unsaved ?? saved;
  if (!choices) return undefined;
  const choose = (change: Partial<Choices>): void => setUnsaved({ ...choices, ...change });
  return { choices, choose, reset: () => choose(plainChoices(country)) };
}
