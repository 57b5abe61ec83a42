import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { packagePath } from '../package-root';
import type { Db } from './database';

export const MIGRATIONS = { migrationsFolder: packagePath('server/db/migrations') };

export const NEWER_RELEASE = {
  fault: 'A newer release has migrated this database, so this one cannot use it.',
  mend: 'Run that release, or restore the backup that was made before the upgrade.',
};

/** Whether the database has run a migration later than any of ours. It changes nothing. */
export async function isOfNewerRelease(db: Db): Promise<boolean> {
  const isRecord = sql`schemaname = 'drizzle' and tablename = '__drizzle_migrations'`;
  if ((await db.$count(sql`pg_tables`, isRecord)) === 0) return false;
  const ours = Math.max(...readMigrationFiles(MIGRATIONS).map(({ folderMillis }) => folderMillis));
  return (await db.$count(sql`drizzle.__drizzle_migrations`, sql`created_at > ${ours}`)) > 0;
}

export async function refuseNewerRelease(db: Db): Promise<void> {
  if (await isOfNewerRelease(db)) throw new Error(`${NEWER_RELEASE.fault} ${NEWER_RELEASE.mend}`);
}
