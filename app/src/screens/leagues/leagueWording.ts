import type { LeagueSettings } from '@squash/core/leagues/league';
import type { TieDetail, TieSummary } from '@squash/core/leagues/tie';
import { counted } from '@squash/core/wording/counted';
import { deviceTime } from '../../components/deviceTime';

export const formatText = ({ rubbersPerTie, bestOf }: LeagueSettings): string =>
  `${counted(rubbersPerTie, 'rubber')} a tie, best of ${bestOf}`;

export const opponentsText = ({ home, away }: TieSummary): string => `${home.name} v ${away.name}`;

export const whenText = ({ scheduledAt, status }: TieSummary): string | null =>
  scheduledAt ? deviceTime(scheduledAt) : status === 'complete' ? null : 'Not scheduled yet';

export const whenAndWhere = (tie: TieSummary): string =>
  [whenText(tie), tie.venue?.name].filter(Boolean).join(' · ');

export const hasScore = ({ status }: TieSummary): boolean =>
  status === 'in_play' || status === 'complete';

export const nameIn = (tie: TieDetail, id: string): string =>
  tie.players.find((player) => player.id === id)?.name ?? 'Former player';
