import type { PlaySession } from '@squash/core/draws/api';
import { dayText, stageText } from '@squash/core/draws/wording';
import { counted } from '@squash/core/wording/counted';
import type { ReactNode } from 'react';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { useAppNavigation } from '../../navigation/navigate';
import { useSchedule } from '../../services/draws';
import { usePlayChoices } from './playChoices';
import { CategoryChips, drawnCategories, NO_DRAW, playTab, ZoneNote } from './playTab';
import { UnderHeading } from './UnderHeading';

function sessionText({ firstTime, lastTime, matches, finished }: PlaySession): string {
  const times = firstTime === lastTime ? firstTime : `${firstTime} to ${lastTime}`;
  const count = counted(matches, 'match', 'matches');
  const progress = finished === matches ? 'finished' : finished > 0 && `${finished} finished`;
  return [times, count, progress].filter(Boolean).join(' · ');
}

export default playTab(function ScheduleTab({ tournament, overview, header }): ReactNode {
  const navigation = useAppNavigation();
  const query = useSchedule(tournament.id);
  const [choices, choose] = usePlayChoices(tournament.id);
  const filter = drawnCategories(overview, choices.category);
  const items = (query.data?.items ?? []).filter(
    ({ category }) => category === (filter.value ?? category),
  );
  const open = ({ category, day }: PlaySession): void => {
    choose({ category, day: day ?? 'none' });
    navigation.setParams({ tab: 'matches' });
  };
  return (
    <PagedList
      query={{ ...query, items }}
      keyOf={({ day, category, round }) => `${day} ${category} ${round}`}
      header={
        <>
          {header}
          <CategoryChips {...filter} onChange={choose} />
          <ZoneNote tournament={tournament} overview={overview} />
        </>
      }
      renderItem={(session, index) => (
        <UnderHeading
          items={items}
          index={index}
          headingOf={({ day }) => dayText(day, overview.today)}
        >
          <ListRow
            title={stageText(session)}
            detail={sessionText(session)}
            onPress={() => open(session)}
          />
        </UnderHeading>
      )}
      empty={NO_DRAW}
    />
  );
});
