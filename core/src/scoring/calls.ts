import { decisionOf, rallyWinner } from './events';
import { gamesToWin, opponentOf, PLAYER_KEYS, type PlayerKey, type PlayerNames } from './format';
import { addOne, gameWinner, POINTS_TO_WIN, scoreOf, scoreText, type GameScore } from './game';
import { isLoveAll } from './position';
import { endsGame, type MatchState, type Step } from './replay';

const spoken = (count: number): string => (count === 0 ? 'love' : String(count));
const gamesCount = (count: number): string => `${count} ${count === 1 ? 'game' : 'games'}`;

function scoreCall(score: GameScore, server: PlayerKey): string {
  if (score.a === score.b) return `${spoken(score.a)}-all`;
  return `${spoken(scoreOf(score, server))}–${spoken(scoreOf(score, opponentOf(server)))}`;
}

function gamesLead(gamesWon: GameScore, leader: PlayerKey): string {
  const behind = scoreOf(gamesWon, opponentOf(leader));
  return `${gamesCount(scoreOf(gamesWon, leader))} to ${spoken(behind)}`;
}

function standingCall({ gamesWon }: MatchState, names: PlayerNames): string {
  if (gamesWon.a === gamesWon.b) return `${gamesCount(gamesWon.a)} all`;
  const leader = gamesWon.a > gamesWon.b ? 'A' : 'B';
  return `${names[leader]} leads ${gamesLead(gamesWon, leader)}`;
}

/** What the next rally could settle, if anything. */
function stakesCall({ score, gamesWon, format }: MatchState): string | null {
  if (score.a === POINTS_TO_WIN - 1 && score.b === score.a) return 'a player must win by two';
  const leader = PLAYER_KEYS.find((player) => gameWinner(addOne(score, player)));
  if (!leader) return null;
  return scoreOf(gamesWon, leader) + 1 === gamesToWin(format) ? 'match ball' : 'game ball';
}

function decisionCall({ event }: Step, names: PlayerNames): string | null {
  const { action, player } = decisionOf(event.outcome);
  if (!player) return action === 'let' ? 'yes let' : null;
  const named = names[player];
  const other = names[opponentOf(player)];
  return {
    point: null,
    stroke: `stroke to ${named}`,
    noLet: 'no let',
    conductWarning: `conduct warning ${named}`,
    conductStroke: `conduct ${named}, stroke to ${other}`,
    conductGame: `conduct ${named}`,
    conductMatch: `conduct ${named}`,
    retire: `${named} retires`,
    walkover: 'walkover',
  }[action];
}

function situationCall(state: MatchState, last: Step | undefined, names: PlayerNames): string[] {
  const { winner, server } = state;
  if (winner) {
    const award = `match to ${names[winner]}`;
    return state.ending === 'played' ? [award, gamesLead(state.gamesWon, winner)] : [award];
  }
  const game = last && endsGame(last) ? state.finishedGames.at(-1) : undefined;
  const gameWonBy = game && gameWinner(game);
  if (gameWonBy) {
    return [scoreText(game, gameWonBy), `game to ${names[gameWonBy]}`, standingCall(state, names)];
  }
  if (isLoveAll(state)) return [`${names[server]} to serve`, 'love-all'];
  const handOut = last && rallyWinner(last.event.outcome) === opponentOf(last.before.server);
  const stakes = stakesCall(state);
  return [
    ...(handOut ? ['hand out'] : []),
    scoreCall(state.score, server),
    ...(stakes ? [stakes] : []),
  ];
}

/** What the marker says now, the server's score first: "Hand out, 10–9, game ball". */
export function markerCall(state: MatchState, names: PlayerNames): string {
  // Choosing a box changes nothing that is called.
  const last = state.steps.findLast(({ event }) => event.outcome !== 'serve');
  const decision = last && decisionCall(last, names);
  const call = [...(decision ? [decision] : []), ...situationCall(state, last, names)].join(', ');
  return call.charAt(0).toUpperCase() + call.slice(1);
}
