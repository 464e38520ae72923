import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { Context } from '../platform/context';
import { inBatches } from '../platform/sql';
import { type TournamentRow, tournaments } from './tables';

const columns = Object.entries(getTableColumns(tournaments)).map(([key, column]) => ({
  key,
  name: `"${toSnakeCase(key)}"`,
  type: column.getSQLType(),
}));

const NAMES = sql.raw(columns.map(({ name }) => name).join());
const RECORD = sql.raw(columns.map(({ key, type }) => `"${key}" ${type}`).join());
const OVERWRITE = sql.raw(
  columns.flatMap(({ key, name }) => (key === 'id' ? [] : `${name} = excluded.${name}`)).join(),
);

/** Inserts or replaces rows. A batch goes as one JSON value: binding each cell is far slower. */
export async function writeRows({ db }: Context, rows: TournamentRow[]): Promise<void> {
  for (const batch of inBatches(rows)) {
    await db.execute(sql`
      insert into ${tournaments} (${NAMES})
      select * from json_to_recordset(${JSON.stringify(batch)}::text::json) as given(${RECORD})
      on conflict (id) do update set ${OVERWRITE}`);
  }
}
