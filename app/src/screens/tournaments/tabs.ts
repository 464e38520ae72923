import type { RecordedChange, StoredTournament } from '@squash/core/tournaments/tournament';
import type { ReactNode } from 'react';
import type { LazyPart } from '../../navigation/areaRoutes';

export interface TournamentTabProps {
  tournament: StoredTournament;
  changes: RecordedChange[];
  /** The top of the page, with the tab strip. The tab owns the scroller and puts this first. */
  header: ReactNode;
}

export interface TournamentTab extends LazyPart<TournamentTabProps> {
  /** Its name in the address: `/tournaments/<id>?tab=info`. */
  value: string;
  label: string;
}

/** The parts of a tournament's page. The first opens by default, under the full summary. */
export const TOURNAMENT_TABS: [TournamentTab, ...TournamentTab[]] = [
  { value: 'info', label: 'Info', access: 'public', load: () => import('./InfoTab') },
  { value: 'draws', label: 'Draws', access: 'user', load: () => import('../draws/DrawsTab') },
  {
    value: 'schedule',
    label: 'Schedule',
    access: 'user',
    load: () => import('../draws/ScheduleTab'),
  },
  { value: 'players', label: 'Players', access: 'user', load: () => import('../draws/PlayersTab') },
  { value: 'matches', label: 'Matches', access: 'user', load: () => import('../draws/MatchesTab') },
  { value: 'results', label: 'Results', access: 'user', load: () => import('../draws/ResultsTab') },
];
