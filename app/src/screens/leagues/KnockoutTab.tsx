import { positionKey } from '@squash/core/draws/bracket';
import type { KnockoutPlace } from '@squash/core/leagues/api';
import { knockoutTieCount } from '@squash/core/leagues/knockouts';
import { KNOCKOUT_NAMES, type Knockout } from '@squash/core/leagues/league';
import { SIDES, type TieSide } from '@squash/core/leagues/tally';
import type { ReactNode } from 'react';
import { Bracket } from '../../components/Bracket';
import type { BracketCell, BracketLine } from '../../components/BracketBox';
import { showToast } from '../../components/toast';
import { useAppNavigation } from '../../navigation/navigate';
import type { LeagueTabProps } from './leagueTab';
import { hasScore, whenText } from './leagueWording';

const VACANCIES = { bye: 'Bye', undecided: 'To be decided' };
const QUALIFIERS: Record<Knockout, string> = { cup: 'top 2', plate: '3rd and 4th' };

function lineOf({ tie, ...place }: KnockoutPlace, side: TieSide): BracketLine {
  const team = place[side];
  if (typeof team === 'string') return { name: VACANCIES[team], vacant: true };
  const score = tie && hasScore(tie) ? tie.tally.rubbers[side === 'home' ? 'a' : 'b'] : null;
  return { name: team.name, score, won: tie?.winner === side };
}

function cellOf(place: KnockoutPlace, myTeamId: string | null): BracketCell {
  const { round, slot, tie } = place;
  const level = tie?.status === 'complete' && !tie.winner;
  return {
    id: tie?.id ?? positionKey(place),
    round,
    slot,
    lines: [lineOf(place, 'home'), lineOf(place, 'away')],
    note: level ? 'Organiser to decide' : tie && !tie.winner ? whenText(tie) : null,
    live: tie?.status === 'in_play',
    highlighted: SIDES.some((side) => tie?.[side].id === myTeamId),
  };
}

export function KnockoutTab({
  league,
  query,
  header,
  knockout,
}: LeagueTabProps & { knockout: Knockout }): ReactNode {
  const navigation = useAppNavigation();
  const { places } = league.knockouts[knockout];
  const name = KNOCKOUT_NAMES[knockout];
  const contested =
    knockoutTieCount(
      knockout,
      league.groups.map(({ standings }) => standings),
    ) > 0;
  const open = (id: string): void =>
    places.some(({ tie }) => tie?.id === id)
      ? navigation.navigate('TiePage', { id })
      : showToast('This becomes a tie when it has two teams.');
  return (
    <Bracket
      query={query}
      cells={places.map((place) => cellOf(place, league.myTeamId))}
      currentRound={places.find(({ tie }) => tie && !tie.winner)?.round}
      onOpen={open}
      header={header}
      empty={{
        icon: 'trophy-outline',
        title: contested ? `The ${name} is not drawn yet` : `This league has no ${name}`,
        message: contested
          ? `The ${QUALIFIERS[knockout]} of each group go in, once every group tie is finalised.`
          : `It takes the ${QUALIFIERS[knockout]} of each group, and needs at least two teams.`,
      }}
    />
  );
}
