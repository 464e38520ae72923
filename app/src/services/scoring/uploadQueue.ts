import { matchesApi } from '@squash/core/matches/api';
import { ApiError, messageOf } from '../../api/ApiError';
import type { MatchStore } from './matchStore';
import { NOTHING_SENT, type PhoneMatch } from './phoneMatch';
import { newsIn, nextStep, sendStep, type Transport } from './uploadSteps';

const FIRST_RETRY_MS = 1000;
export const LONGEST_RETRY_MS = 60_000;
/** How long a finished match may keep later ones waiting. In order, ratings move as play did. */
const HEAD_START_MS = 2000;
const RECHECK_AFTER_MS = 5 * 60_000;
const RECHECKED_MATCHES = 20;

export interface Uploader {
  userId: string;
  send: Transport;
}

/** `retrying` waits out its back-off after a failure that may pass. */
export type UploadActivity = 'idle' | 'sending' | 'retrying';

/** Sends each match to the server, step by step, as the account that owns it. */
export class UploadQueue {
  private readonly store: MatchStore;
  private readonly now: () => number;
  private readonly sending = new Map<string, Promise<void>>();
  private readonly setbacks = new Map<string, { failures: number; retryAt: number }>();
  private readonly heardAt = new Map<string, number>();
  private readonly listeners = new Set<() => void>();
  private uploader: Uploader | null = null;
  private backlog: Promise<void> | null = null;

  constructor(store: MatchStore, now: () => number = Date.now) {
    this.store = store;
    this.now = now;
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Null while signed out or offline. A change also ends every back-off. */
  connect(uploader: Uploader | null): void {
    this.uploader = uploader;
    this.setbacks.clear();
    this.announce();
  }

  activityOf(id: string): UploadActivity {
    if (this.setbacks.has(id)) return 'retrying';
    return this.sending.has(id) ? 'sending' : 'idle';
  }

  /** Milliseconds until `flush` has something to start, or null if nothing waits. */
  nextDueIn(): number | null {
    const waits = this.store
      .all()
      .filter((match) => this.isWaiting(match) && !(this.backlog && match.finalisedAt))
      .map(({ id }) => this.waitFor(id));
    return waits.length > 0 ? Math.min(...waits) : null;
  }

  /** Sends whatever is due, and resolves when those requests have ended either way. */
  async flush(): Promise<void> {
    for (const match of this.due()) if (!match.finalisedAt) void this.upload(match.id);
    this.backlog ??= this.sendBacklog().finally(() => {
      this.backlog = null;
      this.announce();
    });
    await this.backlog;
    await Promise.all(this.sending.values());
  }

  /** Ends a back-off, and after a refusal offers the whole match again. */
  retry(id: string): void {
    this.setbacks.delete(id);
    if (this.store.get(id)?.receipt.problem) this.store.editReceipt(id, NOTHING_SENT);
    this.announce();
  }

  /** Asks what became of the latest uploaded results, since a player may have disputed one. */
  async recheck(): Promise<void> {
    const { uploader } = this;
    if (!uploader) return;
    const results = this.store
      .all()
      .filter((match) => match.ownerId === uploader.userId && match.finalisedAt)
      .slice(0, RECHECKED_MATCHES)
      .filter((match) => !nextStep(match) && match.receipt.problem?.kind !== 'refused');
    for (const { id } of results) {
      if (this.now() < (this.heardAt.get(id) ?? -Infinity) + RECHECK_AFTER_MS) continue;
      if (this.uploader !== uploader) return;
      this.heardAt.set(id, this.now());
      // A failed look changes nothing: the last known state stays.
      const news = await uploader
        .send(matchesApi.read, { params: { id } })
        .then(newsIn)
        .catch(() => null);
      if (news) this.store.editReceipt(id, news);
    }
  }

  private isWaiting(match: PhoneMatch): boolean {
    const owned = match.ownerId === this.uploader?.userId;
    return owned && !this.sending.has(match.id) && nextStep(match) !== null;
  }

  private waitFor(id: string): number {
    return Math.max(0, (this.setbacks.get(id)?.retryAt ?? 0) - this.now());
  }

  /** Oldest first. */
  private due(): PhoneMatch[] {
    return this.store
      .all()
      .filter((match) => this.isWaiting(match) && this.waitFor(match.id) === 0)
      .reverse();
  }

  private async sendBacklog(): Promise<void> {
    for (const { id } of this.due()) {
      await new Promise<void>((moveOn) => {
        const headStart = setTimeout(moveOn, HEAD_START_MS);
        void this.upload(id).then(() => {
          clearTimeout(headStart);
          moveOn();
        });
      });
    }
  }

  private upload(id: string): Promise<void> {
    const running = this.sending.get(id);
    if (running) return running;
    const started = this.sendSteps(id).finally(() => {
      this.sending.delete(id);
      this.announce();
    });
    this.sending.set(id, started);
    this.announce();
    return started;
  }

  private async sendSteps(id: string): Promise<void> {
    for (;;) {
      // Storage comes first, or a restart could reuse a number that the server already holds.
      const match = this.store.get(id);
      await this.store.settled();
      if (match !== this.store.get(id)) continue;
      const { uploader } = this;
      const step = match && nextStep(match);
      if (!step || !uploader || match.ownerId !== uploader.userId) return;
      try {
        const news = await sendStep(uploader.send, match, step);
        this.setbacks.delete(id);
        this.heardAt.set(id, this.now());
        this.store.editReceipt(id, news);
      } catch (error) {
        this.noteFailure(match, error);
        return;
      }
    }
  }

  private noteFailure({ id, revision, receipt }: PhoneMatch, error: unknown): void {
    // An expired session is no verdict on the match, which waits for its owner to sign in again.
    if (
      !(error instanceof ApiError) ||
      error.retryable ||
      error.status === 401 ||
      error.status === 408
    ) {
      const failures = this.setbacks.get(id)?.failures ?? 0;
      const wait = Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS);
      this.setbacks.set(id, { failures: failures + 1, retryAt: this.now() + wait });
      return;
    }
    this.setbacks.delete(id);
    // The marker has corrected the players meanwhile, so this verdict is out of date.
    if (this.store.get(id)?.revision !== revision) return;
    const reason = messageOf(error);
    if (error.status === 409) {
      this.store.editReceipt(id, { status: 'disputed', problem: { kind: 'disputed', reason } });
    } else if (error.status === 404 && receipt.revision > 0) {
      // The server has lost the match, as after a restore from a backup: start again.
      this.store.editReceipt(id, NOTHING_SENT);
    } else {
      this.store.editReceipt(id, { problem: { kind: 'refused', reason } });
    }
  }

  private announce(): void {
    this.listeners.forEach((listener) => listener());
  }
}
