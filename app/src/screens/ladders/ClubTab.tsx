import type { ReactNode } from 'react';
import type { RankingTabProps } from '../rankings/tabs';
import { AtHomeClub } from './AtHomeClub';
import { ClubTable } from './ClubTable';

export default function ClubTab({ header }: RankingTabProps): ReactNode {
  return <AtHomeClub header={header} View={ClubTable} />;
}
