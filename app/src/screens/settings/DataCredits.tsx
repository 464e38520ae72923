import { counted } from '@squash/core/wording/counted';
import type { ReactNode } from 'react';
import { Section } from '../../components/layout';
import { openLink } from '../../components/links';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { Text } from '../../components/Text';
import { useVenueSources } from '../../services/settings';

function BundledData(): ReactNode {
  return (
    <>
      <Section title="Cities">
        <ListRow
          icon="business-outline"
          title="GeoNames"
          detail="Names, positions and time zones, trimmed and with renamed cities updated."
          onPress={() => openLink('https://www.geonames.org/')}
        />
        <ListRow
          icon="document-text-outline"
          title="CC BY 4.0"
          detail="The licence of the GeoNames data."
          onPress={() => openLink('https://creativecommons.org/licenses/by/4.0/')}
        />
      </Section>
      <Section title="Maps">
        <ListRow
          icon="earth-outline"
          title="Natural Earth"
          detail="Land outlines on the browser’s maps. Public domain."
          onPress={() => openLink('https://www.naturalearthdata.com/')}
        />
      </Section>
      <Text variant="heading" role="heading" aria-level={2}>
        Venues
      </Text>
    </>
  );
}

export default function DataCredits(): ReactNode {
  return (
    <PagedList
      query={useVenueSources()}
      header={<BundledData />}
      keyOf={({ source, licence }) => `${source}\n${licence}`}
      renderItem={({ source, licence, venues }) => (
        <ListRow
          icon="location-outline"
          title={source}
          detail={`${counted(venues, 'venue')} · ${licence ?? 'licence not stated'}`}
        />
      )}
      empty={{
        icon: 'location-outline',
        title: 'No outside sources yet',
        message: 'When staff import a list of venues, its source and licence appear here.',
      }}
    />
  );
}
