import { sql } from 'drizzle-orm';
import type { Db } from '../../server/db/database';

/** The rows of every table of every schema, as lower-case text, by `schema.table`. */
export async function dumpTables(db: Db): Promise<Record<string, string>> {
  const tables = await db.execute(sql`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`);
  const dump = {};
  for (const { name } of tables.rows) {
    const { rows } = await db.execute(sql.raw(`select t::text as line from ${name} t`));
    dump[name] = rows
      .map(({ line }) => line)
      .join('\n')
      .toLowerCase();
  }
  return dump;
}
