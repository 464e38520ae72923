import { countryName } from '@squash/core/places/countries';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { useHeader } from '../../navigation/navigate';
import type { ScreenProps } from '../../navigation/params';
import { showCourtsIn } from './courtFilter';
import { TopCities } from './TopCities';

export default function CountryCourts({ route }: ScreenProps<'CountryCourts'>): ReactNode {
  const country = route.params.country.toUpperCase();
  const name = countryName(country);
  useHeader({ title: name });
  return (
    <TopCities
      country={country}
      header={<Button label={`All venues in ${name}`} onPress={() => showCourtsIn({ country })} />}
    />
  );
}
