export interface Pairing<Team> {
  /** From 1. */
  round: number;
  home: Team;
  away: Team;
}

/**
 * Every team meets every other once, by the circle method. With an odd number, one team rests in
 * each round. No team has two more home ties than away ties, or the reverse.
 */
export function roundRobin<Team>(teams: readonly Team[]): Pairing<Team>[] {
  const circle = teams.length % 2 === 0 ? teams.length - 1 : teams.length;
  const pairings: Pairing<Team>[] = [];
  for (let turn = 0; turn < circle; turn += 1) {
    for (let step = 0; step < circle / 2; step += 1) {
      const one = teams[(turn + step) % circle];
      // The team at the top of the circle meets the one outside it, if there is one.
      const other = teams[step === 0 ? circle : (turn - step + circle) % circle];
      if (one === undefined || other === undefined) continue;
      const [home, away] = (step || turn) % 2 === 0 ? [one, other] : [other, one];
      pairings.push({ round: turn + 1, home, away });
    }
  }
  return pairings;
}
