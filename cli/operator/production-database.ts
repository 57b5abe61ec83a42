import type { Connection } from '../../server/db/database';
import { openDatabase } from '../../server/db/open';
import { createLog } from '../../server/log';
import { databaseUrl, readSettings } from '../environment';

/** Runs `use` on the production database at DATABASE_URL. */
export async function withConnection<Result>(
  use: (connection: Connection) => Promise<Result>,
): Promise<Result> {
  const database = { url: readSettings({ DATABASE_URL: databaseUrl }, process.env).DATABASE_URL };
  const connection = await openDatabase({ database, mode: 'production' }, createLog('silent'));
  return use(connection).finally(() => connection.close());
}
