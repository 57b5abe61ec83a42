import { drizzle } from 'drizzle-orm/node-postgres';
import { sql } from 'drizzle-orm';
import type pg from 'pg';
import type { Config } from '../../server/config';
import { isOfNewerRelease, NEWER_RELEASE } from '../../server/db/newer-release';
import {
  keepsItsBackend,
  SESSION_POOLING,
  targetAt,
  withClient,
} from '../../server/db/postgres-target';
import { installation } from '../../server/db/schema/installation';
import { profiles } from '../../server/db/schema/riders';
import { createKeyring } from '../../server/keyring';
import { Fault, faultWith } from './fault';

const MENDS: Record<string, string> = {
  '28P01': 'Correct the user and password in DATABASE_URL.',
  '28000': 'Correct the user in DATABASE_URL, or let it in from this host in pg_hba.conf.',
  '3D000': 'Create that database, or correct its name in DATABASE_URL.',
  '42501': 'Make the user in DATABASE_URL the owner of the database and its tables.',
  '53300': 'Raise max_connections: each instance opens up to 20.',
};
const UNREACHABLE =
  'Check the host, port and sslmode in DATABASE_URL, and that this host may connect to it.';

interface Abilities {
  readOnly: boolean;
  mayCreate: boolean;
  migrated: boolean;
}

async function checkContents(client: pg.Client, config: Config): Promise<void> {
  const db = drizzle(client, { casing: 'snake_case' });
  if (await isOfNewerRelease(db)) throw new Fault(NEWER_RELEASE.fault, NEWER_RELEASE.mend);
  const [stamp] = await db.select({ mode: installation.mode }).from(installation);
  if (stamp && stamp.mode !== config.mode) {
    throw new Fault(`This is a ${stamp.mode} database.`, 'Give DATABASE_URL another database.');
  }
  const keyId = sql<string>`split_part(${profiles.nationalIdSealed}, '.', 1)`;
  const { keyIds } = createKeyring(config.secret, config.dataKeys);
  for (const { id } of await db.selectDistinct({ id: keyId }).from(profiles)) {
    if (keyIds.includes(id)) continue;
    throw new Fault(
      `Some profiles are encrypted with data key ${id}, which is not configured.`,
      'Add that key to DATA_KEYS again, and run `data-keys reseal` before you drop it.',
    );
  }
}

async function inspect(client: pg.Client, config: Config): Promise<string> {
  const { rows } = await client.query<Abilities>(`select
    current_setting('transaction_read_only')::boolean as "readOnly",
    has_database_privilege(current_database(), 'create')
      and has_schema_privilege('public', 'create') as "mayCreate",
    to_regclass('installation') is not null as migrated`);
  const [{ readOnly, mayCreate, migrated }] = rows as [Abilities];
  if (readOnly) throw new Fault('It is read-only.', 'Point DATABASE_URL at the primary server.');
  if (!mayCreate) {
    throw new Fault('The user may not create tables.', 'Make it the owner of the database.');
  }
  if (!migrated) return 'It is empty, and the first start will make its tables.';
  await checkContents(client, config);
  return 'It takes writes, and DATA_KEYS holds the keys to its profiles.';
}

/** Changes nothing: not even a migration is run. */
export async function checkDatabase(url: string, config: Config): Promise<string> {
  const fault = faultWith(({ code = '' }) => MENDS[code] ?? UNREACHABLE);
  if (!(await keepsItsBackend(url).catch(fault))) {
    throw new Fault('It is behind transaction pooling.', SESSION_POOLING);
  }
  return withClient(targetAt(url), (client) => inspect(client, config)).catch(fault);
}
