import { CATEGORY_GROUPS, categoryLabel, sortCategories } from '@squash/core/categories/categories';
import { cityKey, citySearch } from '@squash/core/places/cityKey';
import { countryName } from '@squash/core/places/countries';
import { MAX_FILTER_CITIES, type OptionCounts } from '@squash/core/tournaments/api';
import type { Choices } from '@squash/core/tournaments/choices';
import { memo, type ReactNode, useCallback, useMemo, useState } from 'react';
import { Chooser, Field } from '../../components/fields/Field';
import { type Option, toggled } from '../../components/option';
import { OptionSheet } from '../../components/OptionSheet';
import { ErrorText } from '../../components/states';
import { useSession } from '../../context/session';
import { type Calendar, useOptionCounts } from '../../services/tournamentsCalendar';
import { tournamentCount } from './NothingFound';

export interface FilterSheetProps {
  calendar: Calendar;
  choose: (change: Partial<Choices>) => void;
  onClose: () => void;
}

const ANYWHERE = 'anywhere';

const showLabel = ({ total }: Calendar): string =>
  total ? `Show ${tournamentCount(total)}` : 'Done';

function CountrySheet({ calendar, choose, onClose }: FilterSheetProps): ReactNode {
  const { country } = calendar.choices;
  const counts = useOptionCounts(calendar);
  const listed = counts?.countries ?? [];
  const isListed = !country || listed.some(({ countryCode }) => countryCode === country);
  const options = [
    ...(isListed ? [] : [{ countryCode: country, count: counts && 0 }]),
    ...listed,
  ].map(({ countryCode, count }) => ({
    value: countryCode,
    label: countryName(countryCode),
    count,
  }));
  return (
    <OptionSheet
      title="Country"
      searchLabel="Search countries"
      options={[{ value: ANYWHERE, label: 'Anywhere', count: counts?.anywhere }, ...options]}
      selected={[country ?? ANYWHERE]}
      onPick={(code) => choose({ country: code === ANYWHERE ? undefined : code, city: [] })}
      onClose={onClose}
    />
  );
}

/** By city key: the pinned cities, even with nothing on, then the busiest. */
function cityOptions(
  pinned: string[],
  counts: OptionCounts | undefined,
  ownCity: string | undefined,
): Map<string, Option> {
  const ownKey = ownCity && cityKey(ownCity);
  const rows = [...pinned.map((city) => ({ city, count: counts && 0 })), ...(counts?.cities ?? [])];
  return new Map(
    rows.map(({ city, count }) => {
      const value = cityKey(city);
      return [
        value,
        { value, label: city, count, detail: value === ownKey ? 'Your city' : undefined },
      ];
    }),
  );
}

const CountryField = memo(function CountryField(props: { country?: string; onPress: () => void }) {
  return (
    <Field label="Country">
      <Chooser
        label="Country"
        text={props.country ? countryName(props.country) : 'Anywhere'}
        placeholder="Anywhere"
        onPress={props.onPress}
      />
    </Field>
  );
});

function CitySheet({
  calendar,
  choose,
  onClose,
  onChangeCountry,
}: FilterSheetProps & { onChangeCountry: () => void }): ReactNode {
  const { city: chosen, country } = calendar.choices;
  const { user } = useSession();
  const counts = useOptionCounts(calendar);
  const [search, setSearch] = useState('');
  // Fixed as the sheet opens, so that no row moves under the finger.
  const [pinned] = useState(() => {
    const atHome = user?.city && (country ?? user.countryCode) === user.countryCode;
    return atHome ? [user.city, ...chosen] : chosen;
  });

  const ownCity = user?.city;
  const cities = useMemo(() => cityOptions(pinned, counts, ownCity), [pinned, counts, ownCity]);
  const options = useMemo(() => {
    const matches = citySearch(search);
    return [...cities.values()].filter(({ value }) => matches(value));
  }, [cities, search]);

  const selected = chosen.map(cityKey);
  const full = selected.length >= MAX_FILTER_CITIES;
  const pick = (key: string): void => {
    if (selected.includes(key)) choose({ city: chosen.filter((name) => cityKey(name) !== key) });
    else if (!full) choose({ city: [...chosen, cities.get(key)?.label ?? key] });
  };

  return (
    <OptionSheet
      multiple
      title="City"
      header={<CountryField country={country} onPress={onChangeCountry} />}
      searchLabel="Search cities"
      onSearch={setSearch}
      options={options}
      selected={selected}
      emptyText="No city of that name has a tournament with these filters."
      footer={<ErrorText error={full ? `Choose up to ${MAX_FILTER_CITIES} cities` : null} />}
      doneLabel={showLabel(calendar)}
      onPick={pick}
      onClose={onClose}
    />
  );
}

/** Cities, with the country one step behind them. */
export function PlaceSheet(props: FilterSheetProps): ReactNode {
  const [choosingCountry, setChoosingCountry] = useState(false);
  const changeCountry = useCallback(() => setChoosingCountry(true), []);
  return choosingCountry ? (
    <CountrySheet {...props} onClose={() => setChoosingCountry(false)} />
  ) : (
    <CitySheet {...props} onChangeCountry={changeCountry} />
  );
}

export function CategorySheet({ calendar, choose, onClose }: FilterSheetProps): ReactNode {
  const { category: chosen } = calendar.choices;
  const counts = useOptionCounts(calendar);
  const options = useMemo(
    () =>
      CATEGORY_GROUPS.flatMap(({ title, categories }) =>
        categories.map((value) => ({
          value,
          label: categoryLabel(value),
          group: title,
          count: counts && (counts.categories[value] ?? 0),
        })),
      ),
    [counts],
  );
  return (
    <OptionSheet
      multiple
      title="Category"
      options={options}
      selected={chosen}
      doneLabel={showLabel(calendar)}
      onPick={(code) => choose({ category: sortCategories(toggled(chosen, code)) })}
      onClose={onClose}
    />
  );
}
