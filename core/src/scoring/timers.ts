import { z } from 'zod';

export const timerKind = z.enum([
  'warmUp',
  'interval',
  'selfInflictedInjury',
  'bleeding',
  'contributedInjury',
]);
export type TimerKind = z.infer<typeof timerKind>;

/** Only the start is kept, so a timer keeps time while the app is asleep or closed. */
export const courtTimer = z.object({ kind: timerKind, startedAt: z.number() });
export type CourtTimer = z.infer<typeof courtTimer>;

const MINUTE = 60_000;

/** Each phase counts down to zero in turn. */
export const TIMER_PHASES: Record<TimerKind, { label: string; minutes: number }[]> = {
  warmUp: [
    { label: 'Warm-up, first half', minutes: 2 },
    { label: 'Half-time: change sides', minutes: 2 },
    { label: 'Get ready to play', minutes: 1 },
  ],
  interval: [{ label: 'Between games', minutes: 2 }],
  selfInflictedInjury: [{ label: 'Self-inflicted injury', minutes: 3 }],
  bleeding: [{ label: 'Bleeding', minutes: 5 }],
  contributedInjury: [{ label: 'Injury involving the opponent', minutes: 15 }],
};

/** The running phase and what is left of it. After the last phase it reads "Time". */
export function readTimer(
  { kind, startedAt }: CourtTimer,
  now: number,
): { label: string; remainingMs: number } {
  let elapsed = Math.max(0, now - startedAt);
  for (const { label, minutes } of TIMER_PHASES[kind]) {
    if (elapsed < minutes * MINUTE) return { label, remainingMs: minutes * MINUTE - elapsed };
    elapsed -= minutes * MINUTE;
  }
  return { label: 'Time', remainingMs: 0 };
}

/** "31:08", or "1:02:08" from an hour on. */
export function clockText(ms: number): string {
  const seconds = Math.max(0, Math.round(ms / 1000));
  const twoDigits = (count: number): string => String(count).padStart(2, '0');
  const hours = Math.floor(seconds / 3600);
  const minutes = Math.floor(seconds / 60) % 60;
  const lead = hours > 0 ? `${hours}:${twoDigits(minutes)}` : String(minutes);
  return `${lead}:${twoDigits(seconds % 60)}`;
}
