import { isAhead, mergeCopies, type PhoneMatch, type Receipt } from './phoneMatch';
import { decodeMatch, encodeMatch, MATCH_KEY_PREFIX } from './storedMatch';

/** The part of async storage that the store uses. */
export interface MatchStorage {
  getAllKeys: () => Promise<readonly string[]>;
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, text: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/**
 * This phone's matches. A change shows at once and is written straight after, merged with whatever
 * another browser tab has stored for the same match.
 */
export class MatchStore {
  private readonly storage: MatchStorage;
  private readonly matches = new Map<string, PhoneMatch>();
  /** What storage last held, to spare parsing a log that nobody else has touched. */
  private readonly lastStored = new Map<string, { text: string; match: PhoneMatch }>();
  private readonly unsaved = new Set<string>();
  private readonly unreadable = new Set<string>();
  private readonly listeners = new Set<() => void>();
  private writes: Promise<void> = Promise.resolve();
  private listed: PhoneMatch[] | null = null;
  private status: 'loading' | 'ready' | 'failed' = 'loading';

  constructor(storage: MatchStorage) {
    this.storage = storage;
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  readonly loadStatus = (): MatchStore['status'] => this.status;

  /** Newest first. */
  readonly all = (): readonly PhoneMatch[] =>
    (this.listed ??= [...this.matches.values()].sort((a, b) =>
      a.createdAt < b.createdAt ? 1 : -1,
    ));

  /** How many stored matches are damaged or from a later release. They are left untouched. */
  readonly unreadableCount = (): number => this.unreadable.size;

  get(id: string): PhoneMatch | undefined {
    return this.matches.get(id);
  }

  /** Whether the last write of this match failed, so that only memory holds it. */
  isUnsaved(id: string): boolean {
    return this.unsaved.has(id);
  }

  /** Resolves once every change so far has been written, or has failed to be. */
  settled(): Promise<void> {
    return this.writes;
  }

  load(): Promise<void> {
    return this.inTurn(async () => {
      try {
        const keys = await this.storage.getAllKeys();
        const ids = keys.flatMap((key) => idInKey(key) ?? []);
        await Promise.all(ids.map((id) => this.read(id)));
        this.status = 'ready';
      } catch {
        this.status = 'failed';
      }
      this.announce();
    });
  }

  add(match: PhoneMatch): void {
    this.hold(match);
  }

  /** Applies one of the marker's changes. False if it changed nothing. */
  edit(id: string, change: (match: PhoneMatch) => PhoneMatch): boolean {
    const match = this.matches.get(id);
    const changed = match && change(match);
    if (!changed || changed === match) return false;
    this.hold({ ...changed, stamp: changed.stamp + 1 });
    return true;
  }

  editReceipt(id: string, change: Partial<Omit<Receipt, 'stamp'>>): void {
    const match = this.matches.get(id);
    if (!match) return;
    this.hold({
      ...match,
      receipt: { ...match.receipt, ...change, stamp: match.receipt.stamp + 1 },
    });
  }

  /** Rejects, and keeps the match, if storage cannot remove it. */
  remove(id: string): Promise<void> {
    return this.inTurn(async () => {
      await this.storage.removeItem(MATCH_KEY_PREFIX + id);
      this.drop(id);
      this.announce();
    });
  }

  /** Brings storage and memory level for one match. Also the way to retry a failed write. */
  save(id: string): Promise<void> {
    return this.inTurn(async () => {
      const before = { match: this.matches.get(id), unsaved: this.unsaved.has(id) };
      try {
        await this.read(id);
        await this.write(id);
        this.unsaved.delete(id);
      } catch {
        this.unsaved.add(id);
      }
      if (before.match !== this.matches.get(id) || before.unsaved !== this.unsaved.has(id)) {
        this.announce();
      }
    });
  }

  /** Call when another browser tab has changed a storage key. */
  async changedElsewhere(key: string): Promise<void> {
    const id = idInKey(key);
    if (id) await this.save(id);
  }

  private hold(match: PhoneMatch): void {
    this.matches.set(match.id, match);
    this.announce();
    void this.save(match.id);
  }

  private drop(id: string): void {
    this.matches.delete(id);
    this.lastStored.delete(id);
    this.unsaved.delete(id);
  }

  /** A match that has left storage leaves memory too, unless the marker has just added to it. */
  private noteRemoval(id: string): void {
    const beingMarked = this.matches.get(id)?.stamp !== this.lastStored.get(id)?.match.stamp;
    if (beingMarked) this.lastStored.delete(id);
    else this.drop(id);
  }

  private async read(id: string): Promise<void> {
    const text = await this.storage.getItem(MATCH_KEY_PREFIX + id);
    if (text === (this.lastStored.get(id)?.text ?? null)) return;
    if (text === null) return this.noteRemoval(id);
    const stored = decodeMatch(text);
    if (!stored) {
      this.drop(id);
      this.unreadable.add(id);
      return;
    }
    const held = this.matches.get(id);
    this.matches.set(id, held ? mergeCopies(stored, held) : stored);
    this.lastStored.set(id, { text, match: stored });
  }

  private async write(id: string): Promise<void> {
    const match = this.matches.get(id);
    const stored = this.lastStored.get(id)?.match;
    if (!match || (stored && !isAhead(match, stored))) return;
    const text = encodeMatch(match);
    await this.storage.setItem(MATCH_KEY_PREFIX + id, text);
    this.lastStored.set(id, { text, match });
  }

  private inTurn(task: () => Promise<void>): Promise<void> {
    const done = this.writes.then(task);
    this.writes = done.catch(() => undefined);
    return done;
  }

  private announce(): void {
    this.listed = null;
    this.listeners.forEach((listener) => listener());
  }
}

const idInKey = (key: string): string | null =>
  key.startsWith(MATCH_KEY_PREFIX) ? key.slice(MATCH_KEY_PREFIX.length) : null;
