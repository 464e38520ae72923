import { useState, type ReactNode } from 'react';
import { Chips } from '../../components/Chips';
import { optionsFrom } from '../../components/option';
import { PagedList } from '../../components/PagedList';
import type { EmptyStateProps } from '../../components/states';
import { useLeagueTies } from '../../services/leagues';
import type { LeagueTabProps } from './leagueTab';
import { TieCard } from './TieCard';

const VIEWS = optionsFrom({ fixtures: 'To play', results: 'Results', mine: 'My team' });
type View = (typeof VIEWS)[number]['value'];

const NOTHING: Record<View, Omit<EmptyStateProps, 'icon'>> = {
  fixtures: { title: 'Nothing left to play', message: 'Every tie so far is under Results.' },
  results: { title: 'No results yet', message: 'A tie appears here once a captain finalises it.' },
  mine: { title: 'Your team has no ties' },
};

export function TiesTab({ league, header }: LeagueTabProps): ReactNode {
  const { id, myTeamId, phase } = league;
  const [view, setView] = useState<View>(phase === 'finished' ? 'results' : 'fixtures');
  const query = useLeagueTies(
    id,
    view === 'mine' ? { teamId: myTeamId ?? undefined } : { show: view },
  );
  return (
    <PagedList
      query={query}
      renderItem={(tie) => (
        <TieCard tie={tie} highlighted={[tie.home.id, tie.away.id].includes(myTeamId ?? '')} />
      )}
      empty={{ icon: 'calendar-outline', ...NOTHING[view] }}
      header={
        <>
          {header}
          <Chips
            label="Ties to show"
            options={VIEWS.filter(({ value }) => myTeamId || value !== 'mine')}
            value={view}
            onChange={setView}
          />
        </>
      }
    />
  );
}
