import { hash, randomBytes } from 'node:crypto';
import { and, eq, isNull } from 'drizzle-orm';
import { SCOPES, type Scope } from '../../src/lib/contract/back-office';
import { id as idSchema } from '../../src/lib/contract/common';
import { recordAudit } from '../audit/audit';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { prepared, type Placeholders } from '../db/prepared';
import { insurerKeys } from '../db/schema/insurer';
import type { Authenticator } from '../http/access';
import { found } from '../refusal';

/** Lets secret scanners spot a key, and spares a query for every token that is not one. */
const PREFIX = 'ppuv_';
const KEY_BYTES = 32;

/** A key is 256 random bits, so a fast hash with no salt is as good as a slow one. */
const sha256 = (key: string): string => hash('sha256', key);

/** Moving money and acting on riders is given only by name. */
const DEFAULT_SCOPES: Scope[] = ['underwrite', 'administer'];

/** The operator who makes or revokes a key acts with none, so the entry goes under that key. */
const entryFor = (id: string, at: Date) => ({ at, keyId: id, subjectId: id });

/** A key that may write may also read. This is the only time that the key itself can be seen. */
export function createInsurerKey(
  db: Db,
  name: string,
  now: Date,
  wanted: readonly Scope[] = DEFAULT_SCOPES,
): Promise<{ id: string; key: string; scopes: Scope[] }> {
  const reads = wanted.some((scope) => scope !== 'finance');
  const scopes = SCOPES.filter((scope) => (scope === 'read' ? reads : wanted.includes(scope)));
  const key = PREFIX + randomBytes(KEY_BYTES).toString('base64url');
  return db.transaction(async (tx) => {
    const [row] = await tx
      .insert(insurerKeys)
      .values({ name, scopes, sha256: sha256(key), createdAt: now })
      .returning({ id: insurerKeys.id });
    const { id } = found(row);
    const detail = { scopes: scopes.join() };
    await recordAudit(tx, { ...entryFor(id, now), action: 'key.created', detail });
    return { id, key, scopes };
  });
}

export function listInsurerKeys(
  db: Db,
): Promise<Omit<typeof insurerKeys.$inferSelect, 'sha256'>[]> {
  const { id, name, scopes, createdAt, revokedAt } = insurerKeys;
  return db.select({ id, name, scopes, createdAt, revokedAt }).from(insurerKeys).orderBy(createdAt);
}

/** Resolves to false when no live key has this id. */
export async function revokeInsurerKey(db: Db, id: string, now: Date): Promise<boolean> {
  if (!idSchema.safeParse(id).success) return false;
  return db.transaction(async (tx) => {
    const [revoked] = await tx
      .update(insurerKeys)
      .set({ revokedAt: now })
      .where(and(eq(insurerKeys.id, id), isNull(insurerKeys.revokedAt)))
      .returning({ id: insurerKeys.id });
    if (revoked) await recordAudit(tx, { ...entryFor(id, now), action: 'key.revoked' });
    return revoked !== undefined;
  });
}

const findLiveKey = prepared((db, key: Placeholders<{ sha256: string }>) =>
  db
    .select({ keyId: insurerKeys.id, scopes: insurerKeys.scopes })
    .from(insurerKeys)
    .where(and(eq(insurerKeys.sha256, key.sha256), isNull(insurerKeys.revokedAt))),
);

/** Nothing is cached, so that revoking a key stops it on every instance at once. */
export function insurerAuthenticator(ctx: Context): Authenticator {
  return async (token) => {
    if (!token.startsWith(PREFIX)) return null;
    const [key] = await findLiveKey(ctx.db, { sha256: sha256(token) });
    if (!key) return null;
    const scopes: Scope[] = key.scopes.includes('read') ? [...key.scopes, 'finance'] : key.scopes;
    return { kind: 'insurer', keyId: key.keyId, scopes };
  };
}
