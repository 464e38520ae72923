import { countryName } from '@squash/core/places/countries';
import type { VenueFilter } from '@squash/core/venues/api';
import { CLUB_TYPE_LABELS, type ClubType } from '@squash/core/venues/venue';
import { useState, type ReactNode } from 'react';
import { FilterStrip } from '../../components/FilterStrip';
import { optionsFrom } from '../../components/option';
import { OptionSheet } from '../../components/OptionSheet';
import { useSettled } from '../../components/useSettled';
import { useVenueCityChoices, useVenueCountries } from '../../services/venues';
import { ALL, type Place } from './courtFilter';

const TYPE_OPTIONS = optionsFrom({ [ALL]: 'Any type', ...CLUB_TYPE_LABELS });

interface PlaceSheetProps {
  place: Place;
  onPick: (place: Place) => void;
  onClose: () => void;
}

function CountryChoices({ place, onPick, onClose }: PlaceSheetProps): ReactNode {
  const query = useVenueCountries();
  const countries = query.items.map(({ countryCode, venues }) => ({
    value: countryCode,
    label: countryName(countryCode),
    count: venues,
  }));
  return (
    <OptionSheet
      title="Country"
      searchLabel="Search countries"
      query={query}
      options={[{ value: ALL, label: 'Whole world' }, ...countries]}
      selected={[place.country ?? ALL]}
      emptyText="No venues are listed in a country of that name."
      onPick={(code) => onPick({ country: code === ALL ? undefined : code })}
      onClose={onClose}
    />
  );
}

/** The country's cities that have venues. A search covers every country. */
function CityChoices({ place, onPick, onClose }: PlaceSheetProps): ReactNode {
  const [search, setSearch] = useState('');
  const typed = useSettled(search.trim());
  const query = useVenueCityChoices(typed, place.country);
  const cities = (query.data?.items ?? []).map(({ city, countryCode, venues }) => ({
    value: `${countryCode} ${city}`,
    label: city,
    detail: countryCode === place.country ? undefined : countryName(countryCode),
    count: venues,
    place: { city, country: countryCode },
  }));
  const anywhere = { value: ALL, label: 'Any city' };
  return (
    <OptionSheet
      title="City"
      searchLabel="Search cities"
      onSearch={setSearch}
      query={query}
      options={typed ? cities : [anywhere, ...cities]}
      selected={[place.city ? `${place.country} ${place.city}` : ALL]}
      emptyText="No venues are listed in a city of that name."
      onPick={(picked) =>
        onPick(cities.find(({ value }) => value === picked)?.place ?? { country: place.country })
      }
      onClose={onClose}
    />
  );
}

interface CourtFiltersProps {
  filter: VenueFilter;
  onPlace: (place: Place) => void;
  onType: (type: ClubType | undefined) => void;
  onReset: () => void;
}

export function CourtFilters({ filter, onPlace, onType, onReset }: CourtFiltersProps): ReactNode {
  const [open, setOpen] = useState<string>();
  const onClose = (): void => setOpen(undefined);
  const { country, city, type } = filter;
  const buttons = [
    { name: 'Country', chosen: country && countryName(country), any: 'World' },
    { name: 'City', chosen: city, any: 'Any city' },
    { name: 'Type', chosen: type && CLUB_TYPE_LABELS[type], any: 'Any type' },
  ];
  return (
    <>
      <FilterStrip
        filters={buttons.map(({ name, chosen, any }) => ({
          name,
          label: chosen || any,
          active: Boolean(chosen),
          onPress: () => setOpen(name),
        }))}
        onReset={onReset}
      />
      {open === 'Country' && <CountryChoices place={filter} onPick={onPlace} onClose={onClose} />}
      {open === 'City' && <CityChoices place={filter} onPick={onPlace} onClose={onClose} />}
      {open === 'Type' && (
        <OptionSheet
          title="Type"
          options={TYPE_OPTIONS}
          selected={[type ?? ALL]}
          onPick={(picked) => onType(picked === ALL ? undefined : picked)}
          onClose={onClose}
        />
      )}
    </>
  );
}
