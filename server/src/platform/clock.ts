export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** The server's time. Tests and the demo move it; it keeps running from wherever it was set. */
export class Clock {
  private offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  /** A negative number of days gives a moment in the past. */
  daysFromNow(days: number): Date {
    return new Date(this.now().getTime() + days * DAY_MS);
  }

  set(instant: Date): void {
    this.offsetMs = instant.getTime() - Date.now();
  }
}
