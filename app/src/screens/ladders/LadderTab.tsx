import type { ReactNode } from 'react';
import type { RankingTabProps } from '../rankings/tabs';
import { AtHomeClub } from './AtHomeClub';
import { ClubLadder } from './ClubLadder';

export default function LadderTab({ header }: RankingTabProps): ReactNode {
  return <AtHomeClub header={header} View={ClubLadder} />;
}
