import type { ReactNode } from 'react';
import type { Option } from '../../components/option';
import type { Loader } from '../../navigation/areaRoutes';

export interface RankingTabProps {
  /** The tab strip. The tab owns the scroller and puts this first. */
  header: ReactNode;
}

type RankingTab = Option & { load: Loader<RankingTabProps> };

/** `value` is the tab's name in the address: `/rankings?tab=city`. The first opens by default. */
export const RANKING_TABS: [RankingTab, ...RankingTab[]] = [
  { value: 'city', label: 'City', load: () => import('./CityTab') },
  { value: 'federation', label: 'Federation', load: () => import('../federation/FederationTab') },
  { value: 'club', label: 'Club', load: () => import('../ladders/ClubTab') },
  { value: 'ladder', label: 'Ladder', load: () => import('../ladders/LadderTab') },
];
