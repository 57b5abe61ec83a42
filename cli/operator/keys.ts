import { createInsurerKey, listInsurerKeys, revokeInsurerKey } from '../../server/insurer/keys';
import { resealWebhookSecret } from '../../server/insurer/webhook-endpoint';
import { createKeyring } from '../../server/keyring';
import { readPolicy } from '../../server/policy/policy';
import { resealProfiles } from '../../server/profile/reseal';
import type { Scope } from '../../src/lib/contract/back-office';
import { line } from '../../src/lib/contract/fields';
import { formatWallClock } from '../../src/lib/domain/wall-clock';
import { databaseUrl, keySettings, readSettings } from '../environment';
import type { Outcome } from './commands';
import { withConnection } from './production-database';

const MAX_NAME_LENGTH = 80;

export async function createKey(
  typedName: string,
  { scope }: { scope?: Scope[] },
): Promise<Outcome> {
  const name = line('a name', MAX_NAME_LENGTH).safeParse(typedName).data;
  if (!name) throw new Error(`Give the key a name of 1 to ${MAX_NAME_LENGTH} characters.`);
  const { id, key, scopes } = await withConnection(({ db }) =>
    createInsurerKey(db, name, new Date(), scope),
  );
  return {
    data: { id, name, key, scopes },
    lines: [
      `Id   ${id}`,
      `Key  ${key}`,
      `May  ${scopes.join(', ')}`,
      'Store the key now. It cannot be shown again.',
    ],
  };
}

export async function listKeys(): Promise<Outcome> {
  const [items, { timeZone }] = await withConnection(({ db }) =>
    Promise.all([listInsurerKeys(db), readPolicy(db)]),
  );
  const lines = items.map(({ id, name, scopes, createdAt, revokedAt }) =>
    [
      id,
      formatWallClock(createdAt.getTime(), timeZone),
      revokedAt ? 'revoked' : 'live   ',
      name,
      `(${scopes.join(', ')})`,
    ].join('  '),
  );
  return { data: { items }, lines: items.length > 0 ? lines : ['There are no keys yet.'] };
}

export async function revokeKey(id: string): Promise<Outcome> {
  const revoked = await withConnection(({ db }) => revokeInsurerKey(db, id, new Date()));
  if (!revoked) throw new Error('No live key has that id. `keys list` shows them.');
  return { data: { id, revoked }, lines: ['Revoked.'] };
}

export async function reseal(): Promise<Outcome> {
  const env = readSettings({ DATABASE_URL: databaseUrl, ...keySettings }, process.env);
  const keyring = createKeyring(env.APP_SECRET, env.DATA_KEYS);
  const data = await withConnection(async ({ db }) => ({
    profiles: await resealProfiles({ db, keyring }),
    webhookSecrets: await resealWebhookSecret({ db, keyring }),
  }));
  return {
    data,
    lines: [
      `Re-encrypted: ${data.profiles} of the profiles, ${data.webhookSecrets} of the webhook secrets.`,
      'Everything now uses the first of DATA_KEYS.',
    ],
  };
}
