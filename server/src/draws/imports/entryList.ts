import { randomUUID } from 'node:crypto';
import { eq, inArray, sql } from 'drizzle-orm';
import type { Category } from '@squash/core/categories/categories';
import type { ListedRow } from '@squash/core/imports/api';
import { nameKey, quoted } from '@squash/core/imports/cells/text';
import { findOrCreatePlayers, type NamedPlayer } from '../../federation/players';
import { federationPlayers } from '../../federation/tables';
import type { Context } from '../../platform/context';
import { inBatches } from '../../platform/sql';
import { selectEntrants } from '../entrants';
import { entries } from '../tables';
import { refuseRow, type ListedPlayer } from './rows';

export interface PlannedEntry extends NamedPlayer {
  id: string;
  category: Category;
  seed: number | null;
  club: string | null;
  isNew?: boolean;
}

const NONE = 'none';

export type Changes = ListedRow['changes'];

/** The facts that differ, as the preview lists them. */
export const changesBetween = (
  before: Record<string, string | null>,
  after: Record<string, string | null>,
): Changes =>
  Object.entries(after)
    .map(([label, to]) => ({ label, from: before[label] ?? NONE, to: to ?? NONE }))
    .filter(({ from, to }) => from !== to);

const factsOf = ({ federationId, seed, club }: PlannedEntry): Record<string, string | null> => ({
  'Federation ID': federationId,
  Seed: seed === null ? null : `${seed}`,
  Club: club,
});

/** A tournament's entries as a file leaves them. Nothing is written before `save`. */
export class EntryList {
  private readonly byKey = new Map<string, Set<PlannedEntry>>();
  private readonly byEntryId = new Map<string | null, PlannedEntry>();
  private readonly unsaved = new Set<PlannedEntry>();

  private constructor(
    private readonly tournamentId: string,
    private readonly namesOnRecord: Map<string | null, string>,
  ) {}

  /** `idCells` are the file's federation IDs, as typed. */
  static async read(
    context: Context,
    tournamentId: string,
    idCells: (string | undefined)[],
  ): Promise<EntryList> {
    const names = new Map<string | null, string>();
    for (const batch of inBatches(idCells.flatMap((id) => id?.toUpperCase() || []))) {
      const known = await context.db
        .select()
        .from(federationPlayers)
        .where(inArray(federationPlayers.federationId, batch));
      for (const { federationId, name } of known) names.set(federationId, name);
    }
    const list = new EntryList(tournamentId, names);
    for (const entry of await selectEntrants(context, eq(entries.tournamentId, tournamentId)))
      list.index(entry, entry.name);
    return list;
  }

  nameOf(entryId: string | null): string | undefined {
    return this.byEntryId.get(entryId)?.name;
  }

  /** The entry that a row means, by ID or else by name. A new one counts only once it is kept. */
  find(category: Category, { name, federationId }: NamedPlayer): PlannedEntry {
    const [holder] = this.byKey.get(`${category} id ${federationId}`) ?? [];
    if (holder) return holder;
    const namesakes = [...(this.byKey.get(`${category} name ${nameKey(name)}`) ?? [])].filter(
      (entry) => !federationId || !entry.federationId,
    );
    if (namesakes.length > 1)
      refuseRow(`Two players are called ${quoted(name)}. Give the federation ID.`);
    return (
      namesakes[0] ?? {
        id: randomUUID(),
        category,
        name,
        federationId,
        seed: null,
        club: null,
        isNew: true,
      }
    );
  }

  /** Takes in what a row says of an entry. A blank leaves what is stored. */
  keep(
    entry: PlannedEntry,
    player: ListedPlayer & { club?: string },
    warn: (message: string) => void,
  ): Changes {
    const onRecord = this.namesOnRecord.get(player.federationId);
    if (onRecord && nameKey(onRecord) !== nameKey(player.name)) {
      warn(
        `${player.federationId} is on record as ${quoted(onRecord)}, and that name is kept. Check the ID.`,
      );
    }
    const before = factsOf(entry);
    entry.federationId ??= player.federationId;
    entry.seed = player.seed ?? entry.seed;
    entry.club = player.club ?? entry.club;
    this.index(entry, player.name);
    const changes = changesBetween(before, factsOf(entry));
    if (entry.isNew || changes.length > 0) this.unsaved.add(entry);
    return changes;
  }

  async save(context: Context): Promise<void> {
    const playerIdOf = await findOrCreatePlayers(context, [...this.unsaved]);
    const { tournamentId } = this;
    for (const batch of inBatches([...this.unsaved])) {
      await context.db
        .insert(entries)
        .values(
          batch.map((entry) => ({
            id: entry.id,
            tournamentId,
            category: entry.category,
            playerId: playerIdOf(entry),
            seed: entry.seed,
            club: entry.club,
          })),
        )
        .onConflictDoUpdate({
          target: entries.id,
          set: {
            playerId: sql`excluded.player_id`,
            seed: sql`excluded.seed`,
            club: sql`excluded.club`,
          },
        });
    }
  }

  private index(entry: PlannedEntry, name: string): void {
    this.byEntryId.set(entry.id, entry);
    const keys = [
      `name ${nameKey(name)}`,
      ...(entry.federationId ? [`id ${entry.federationId}`] : []),
    ];
    for (const key of keys.map((key) => `${entry.category} ${key}`)) {
      this.byKey.set(key, (this.byKey.get(key) ?? new Set<PlannedEntry>()).add(entry));
    }
  }
}
