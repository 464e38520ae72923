import type { StoredTournament, Tournament, TournamentStatus } from './tournament';

/** What a status follows from. Times are in milliseconds, and an unknown one is null. */
export interface Timeline {
  disruption: StoredTournament['disruption'];
  drawOut: boolean;
  entriesOpen: number | null;
  entriesClose: number | null;
  starts: number;
  ends: number;
}

export const timelineOf = (tournament: StoredTournament): Timeline => ({
  disruption: tournament.disruption,
  drawOut: tournament.drawOut,
  entriesOpen: tournament.entriesOpenAt === null ? null : Date.parse(tournament.entriesOpenAt),
  entriesClose: tournament.entriesCloseAt === null ? null : Date.parse(tournament.entriesCloseAt),
  starts: Date.parse(tournament.startsAt),
  ends: Date.parse(tournament.endsAt),
});

/** Entries count as open only once a day for them has been announced. */
export function statusOn(timeline: Timeline, now: number): TournamentStatus {
  const { disruption, drawOut, entriesOpen, entriesClose, starts, ends } = timeline;
  if (disruption) return disruption;
  if (now >= ends) return 'finished';
  if (now >= starts) return 'live';
  if (drawOut) return 'draw_out';
  if (entriesOpen === null && entriesClose === null) return 'upcoming';
  const open = now >= (entriesOpen ?? -Infinity) && now < (entriesClose ?? Infinity);
  return open ? 'entries_open' : 'upcoming';
}

export const statusAt = (tournament: StoredTournament, now: number): TournamentStatus =>
  statusOn(timelineOf(tournament), now);

export const withStatus = (tournament: StoredTournament, now: number): Tournament => ({
  ...tournament,
  status: statusAt(tournament, now),
});
