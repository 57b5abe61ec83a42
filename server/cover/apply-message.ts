import pLimit from 'p-limit';
import { decide } from '../../src/lib/domain/tour/decide';
import { applyChange, type CoverChange, type Message } from '../../src/lib/domain/tour/record';
import { statusAt } from '../../src/lib/domain/tour/tour';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { lockRider } from '../db/lock-rider';
import type { SessionRow } from '../db/schema/sessions';
import { isStale } from '../heartbeat/heartbeat';
import { found } from '../refusal';
import { updateCases } from './cover-cases';
import { raiseDoubt, restartAllowance, withdrawDoubt } from './doubts';
import { readRecord } from './read-record';
import { storeSessionChange } from './store-change';

/** Leaves most of the pool to riders while a backlog clears. */
const RIDERS_AT_ONCE = 4;

interface Applied {
  /** The session that the message names, as it was stored before. None if the rider has no such session. */
  named: SessionRow | undefined;
  changes: CoverChange[];
}

/**
 * The one way that stored cover changes: it takes the rider's lock, has the rules decide, and stores
 * what they say. What time has done comes first, so no outcome depends on how late the sweep is.
 */
export async function applyMessage(
  ctx: Context,
  tx: Db,
  userId: string,
  message: Message,
  receivedAtMs?: number,
): Promise<Applied> {
  await lockRider(tx, userId);
  const nowMs = receivedAtMs ?? ctx.clock.now();
  const sessionId = 'sessionId' in message ? message.sessionId : null;
  const stored = await readRecord(tx, { userId, sessionId }, nowMs);
  const named = stored.rows.find(({ id }) => id === sessionId);

  // A trip that only seems to have run on must not be billed, even before the sweep has noticed.
  const isBehind = stored.record.sessions.some((each) => statusAt(each, nowMs) !== each.status);
  const restore =
    isBehind && (await isStale(ctx, tx)) ? decide(stored.record, { kind: 'time_lost' }, nowMs) : [];
  const changes = [
    ...restore,
    ...decide(restore.reduce(applyChange, stored.record), message, nowMs),
  ];

  const rows = new Map(stored.rows.map((row) => [row.id, row]));
  for (const change of changes) {
    if (change.kind === 'session') {
      const row = found(rows.get(change.after.id));
      rows.set(row.id, await storeSessionChange(ctx, tx, { row, change, message, nowMs }));
    } else if (change.kind === 'doubt_raised') await raiseDoubt(tx, userId, change.doubt);
    else if (change.kind === 'doubt_withdrawn') await withdrawDoubt(tx, change.sessionId);
    else if (change.kind === 'allowance_restarted') await restartAllowance(tx, userId);
  }
  await updateCases(ctx, tx, { userId, before: stored.record, changes, nowMs });
  return { named, changes };
}

/** Once for each rider. Resolves to whether each was written: one failure holds up no other. */
export function applyToEach(
  ctx: Context,
  riders: { userId: string }[],
  message: Message,
): Promise<boolean[]> {
  return pLimit(RIDERS_AT_ONCE).map(new Set(riders.map(({ userId }) => userId)), (userId) =>
    ctx.db
      .transaction((tx) => applyMessage(ctx, tx, userId, message))
      .then(
        () => true,
        (err: unknown) => {
          ctx.log.error({ err, cause: message.kind }, 'A change to cover could not be written');
          return false;
        },
      ),
  );
}
