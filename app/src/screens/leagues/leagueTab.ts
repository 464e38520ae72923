import type { LeagueOverview } from '@squash/core/leagues/api';
import type { ReactNode } from 'react';
import type { Loadable } from '../../components/states';

/** A tab is the page's one scrolling list, and draws `header` first. */
export interface LeagueTabProps {
  league: LeagueOverview;
  query: Loadable<LeagueOverview>;
  header: ReactNode;
}
