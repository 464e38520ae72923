// What the database says it holds. Nothing here names a table of the product, so none is missed.
import { sql } from 'drizzle-orm';
import type { Db } from '../platform/database';
import { rowsOf } from '../platform/sql';
import type { Manifest } from './manifest';

export interface Table {
  name: string;
  /** Without generated columns, which the database works out again. */
  columns: { name: string; type: string }[];
}

export const listTables = (db: Db): Promise<Table[]> =>
  rowsOf(
    { db },
    sql`select relname as name, json_agg(
          json_build_object('name', attname, 'type', format_type(atttypid, atttypmod)) order by attnum
        ) as columns
        from pg_class join pg_attribute on attrelid = pg_class.oid
        where relnamespace = 'public'::regnamespace and relkind = 'r'
          and attnum > 0 and not attisdropped and attgenerated = ''
        group by relname order by relname`,
  );

export const listSequences = (db: Db): Promise<Manifest['sequences']> =>
  rowsOf(
    { db },
    sql`select sequencename as name, last_value::text as "lastValue"
        from pg_sequences where schemaname = 'public' order by sequencename`,
  );

export const listForeignKeys = (db: Db): Promise<{ drop: string; add: string }[]> =>
  rowsOf(
    { db },
    sql`select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
          format('alter table %s add constraint %I %s',
            conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
        from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`,
  );

export async function holdsRows(db: Db): Promise<boolean> {
  for (const { name } of await listTables(db)) {
    if ((await rowsOf({ db }, sql`select from ${sql.identifier(name)} limit 1`)).length > 0)
      return true;
  }
  return false;
}

/** Empties the schema but keeps it, with its owner, its grants and its extensions. */
export async function dropEverything(db: Db): Promise<void> {
  const objects = await rowsOf<{ drop: string }>(
    { db },
    sql`select format('drop %s if exists %s cascade', type, identity) as drop
        from pg_depend held, pg_identify_object(classid, objid, 0)
        where refclassid = 'pg_namespace'::regclass and refobjid = 'public'::regnamespace
          and type in ('table', 'view', 'materialized view', 'sequence', 'type', 'function')
          and not exists (select from pg_depend
            where classid = held.classid and objid = held.objid and deptype in ('e', 'i'))`,
  );
  for (const { drop } of objects) await db.execute(sql.raw(drop));
}
