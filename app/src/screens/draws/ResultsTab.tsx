import type { ReactNode } from 'react';
import { PagedList } from '../../components/PagedList';
import { useResults } from '../../services/draws';
import { DrawMatchCard } from './DrawMatchCard';
import { usePlayChoices } from './playChoices';
import { CategoryChips, drawnCategories, playTab } from './playTab';

export default playTab(function ResultsTab({ tournament, overview, header }): ReactNode {
  const [choices, choose] = usePlayChoices(tournament.id);
  const filter = drawnCategories(overview, choices.category);
  return (
    <PagedList
      query={useResults(tournament.id, filter.value)}
      header={
        <>
          {header}
          <CategoryChips {...filter} onChange={choose} />
        </>
      }
      renderItem={(match) => <DrawMatchCard match={match} />}
      empty={{
        icon: 'trophy-outline',
        title: 'No results yet',
        message: 'They appear here as matches finish.',
      }}
    />
  );
});
