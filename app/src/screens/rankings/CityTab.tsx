import { ratingText } from '@squash/core/rankings/rating';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { HeadlineCard } from '../../components/Card';
import { CitySheet } from '../../components/fields/CityField';
import { Section } from '../../components/layout';
import { PagedList } from '../../components/PagedList';
import { Loaded } from '../../components/states';
import { Text } from '../../components/Text';
import { useUser } from '../../context/session';
import { openPath } from '../../navigation/navigate';
import { useCityTable, useRatingHistory } from '../../services/rankings';
import { RankedRow } from './RankedRow';
import { RatingChart } from './RatingChart';
import type { RankingTabProps } from './tabs';

export default function CityTab({ header }: RankingTabProps): ReactNode {
  const user = useUser();
  const [city, setCity] = useState(user.city);
  const [choosing, setChoosing] = useState(false);
  const table = useCityTable(city);
  const history = useRatingHistory();
  return (
    <>
      <PagedList
        query={{ ...table, refetch: () => Promise.all([table.refetch(), history.refetch()]) }}
        keyOf={({ player }) => player.id}
        renderItem={(entry) => <RankedRow entry={entry} />}
        header={
          <>
            {header}
            <Loaded query={history} skeletonRows={1}>
              {({ rating, rank, points }) => (
                <HeadlineCard overline="Your rating" title={ratingText(rating)}>
                  <Text tone="quiet">
                    {rank
                      ? `No. ${rank} in ${user.city}`
                      : 'You join the table with your first confirmed match.'}
                  </Text>
                  <RatingChart points={points} />
                </HeadlineCard>
              )}
            </Loaded>
            <Section
              title={`${city} table`}
              action={<Button kind="link" label="Change city" onPress={() => setChoosing(true)} />}
            >
              {null}
            </Section>
          </>
        }
        empty={{
          icon: 'podium-outline',
          title: `Nobody in ${city} is rated yet`,
          message: 'The table is built from confirmed matches.',
          action: { label: 'Record match', onPress: () => openPath('/record-match') },
        }}
      />
      {choosing && (
        <CitySheet
          country={user.countryCode}
          city={city}
          onPick={setCity}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
