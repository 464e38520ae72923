import type { DrawMatch } from '@squash/core/draws/drawMatch';
import { courtText, dayText } from '@squash/core/draws/wording';
import type { ReactNode } from 'react';
import { Chips } from '../../components/Chips';
import { Column, Row } from '../../components/layout';
import { optionsFrom } from '../../components/option';
import { PagedList } from '../../components/PagedList';
import { useOrderOfPlay } from '../../services/draws';
import { DrawMatchCard } from './DrawMatchCard';
import { usePlayChoices } from './playChoices';
import { CategoryChips, drawnCategories, NO_DRAW, playTab, ZoneNote } from './playTab';
import { UnderHeading } from './UnderHeading';

const VIEWS = optionsFrom({ time: 'List', court: 'By court' });

const HEADINGS = {
  time: ({ time }: DrawMatch): string => time ?? 'Time to be announced',
  court: ({ court }: DrawMatch): string => (court ? courtText(court) : 'Court to be announced'),
};

export default playTab(function MatchesTab({ tournament, overview, header }): ReactNode {
  const [choices, choose] = usePlayChoices(tournament.id);
  const { today, unscheduled } = overview;
  const days = [...overview.days, ...(unscheduled ? ['none'] : [])];
  const day =
    days.find((day) => day === choices.day) ?? days.find((day) => day >= today) ?? days.at(-1);
  const { by = 'time' } = choices;
  const filter = drawnCategories(overview, choices.category);
  const query = useOrderOfPlay(tournament.id, { day, by, category: filter.value });
  const options = days.map((value) => ({
    value,
    label: dayText(value === 'none' ? null : value, today),
  }));
  return (
    <PagedList
      query={query}
      header={
        <>
          {header}
          {day && (
            <Column gap="xs">
              <Chips
                label="Day"
                options={options}
                value={day}
                onChange={(day) => choose({ day })}
              />
              <CategoryChips {...filter} onChange={choose} />
              <Row wrap spread>
                <Chips
                  wrap
                  label="View"
                  options={VIEWS}
                  value={by}
                  onChange={(by) => choose({ by })}
                />
                <ZoneNote tournament={tournament} overview={overview} />
              </Row>
            </Column>
          )}
        </>
      }
      renderItem={(match, index) => (
        <UnderHeading items={query.items} index={index} headingOf={HEADINGS[by]}>
          <DrawMatchCard match={match} />
        </UnderHeading>
      )}
      empty={
        day
          ? {
              icon: 'calendar-outline',
              title: 'No matches on this day',
              message: 'Choose another day or category.',
            }
          : NO_DRAW
      }
    />
  );
});
