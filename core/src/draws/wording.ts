import { categoryLabel, type Category } from '../categories/categories';
import type { FinalResult } from '../matches/result';
import type { PlayerKey, PlayerNames } from '../scoring/format';
import { gamesText, resultHeadline } from '../scoring/resultText';
import { dayWithWeekday } from '../tournaments/days';
import type { DrawMatch } from './drawMatch';

type Outcome = Pick<DrawMatch, 'games' | 'winner' | 'ending'>;
type Players = Pick<DrawMatch, 'byeA' | 'byeB'> &
  Record<'playerA' | 'playerB', { name: string } | null>;

/** The result between two players. A bye and a double absence are none. */
export function playedResult({ games, winner, ending }: Outcome): FinalResult | null {
  if (!winner || !ending || ending === 'bye' || ending === 'absent') return null;
  return { games, winner, ending };
}

export const playerOn = (match: DrawMatch, side: PlayerKey): DrawMatch['playerA'] =>
  side === 'A' ? match.playerA : match.playerB;

const vacancy = (bye: boolean): string => (bye ? 'Bye' : 'To be decided');

export const namesOf = (match: Players): PlayerNames => ({
  A: match.playerA?.name ?? vacancy(match.byeA),
  B: match.playerB?.name ?? vacancy(match.byeB),
});

/** "Girls U15 quarter-final" */
export const stageText = ({ category, round }: { category: Category; round: string }): string =>
  `${categoryLabel(category)} ${round.toLowerCase()}`;

/** "Court 2", but "Glass Court" as it is. */
export const courtText = (court: string): string =>
  /^(\d+\w?|\w)$/.test(court) ? `Court ${court}` : court;

/** One court has one name: "Court 02", "Ct. 2" and "2" are all "2". */
export const courtName = (typed: string): string =>
  typed.trim().replace(/^(?:(?:court|ct)\.?[ -]*(?:no\.? *|#)?)?0*(\d+\w?|\b\w)$/i, '$1');

/** "Sat 9 Jan 11:40", or as much of it as is known. */
export function whenText({ day, time }: Pick<DrawMatch, 'day' | 'time'>): string | null {
  return day && [dayWithWeekday(day), time].filter(Boolean).join(' ');
}

/** The games, and how the match ended if it was not played out. */
export function outcomeText(outcome: Outcome): string {
  if (outcome.ending === 'absent') return 'Both absent';
  return gamesText(playedResult(outcome) ?? { games: outcome.games, winner: null, ending: null });
}

/** "Rao beat Nair 3–0 (11–7, 11–5, 11–9)" */
export function resultSentence(match: Outcome & Players): string {
  const names = namesOf(match);
  const result = playedResult(match);
  if (!result) return `${names.A} and ${names.B} were both absent`;
  return `${resultHeadline(result, names)} (${gamesText(result)})`;
}

export function dayText(day: string | null, today: string): string {
  if (!day) return 'Not scheduled';
  return day === today ? 'Today' : dayWithWeekday(day);
}

/** As `whenText`, with "Today" by the venue's calendar. The match's own time gives its offset. */
export function whenFromNow(
  match: Pick<DrawMatch, 'day' | 'time' | 'scheduledAt'>,
  now: number,
): string | null {
  const { day, time, scheduledAt } = match;
  if (!day || !time || !scheduledAt) return whenText(match);
  const offset = Date.parse(`${day}T${time}:00Z`) - Date.parse(scheduledAt);
  return `${dayText(day, new Date(now + offset).toISOString().slice(0, 10))} ${time}`;
}

/** "in 2 h 10 min". Empty once the time has come: matches often start late. */
export function countdownText(ms: number): string {
  if (ms <= 0) return '';
  const minutes = Math.ceil(ms / 60_000);
  const hours = Math.floor(minutes / 60);
  if (hours >= 48) return `in ${Math.round(hours / 24)} days`;
  return ['in', hours > 0 && `${hours} h`, minutes % 60 > 0 && `${minutes % 60} min`]
    .filter(Boolean)
    .join(' ');
}
