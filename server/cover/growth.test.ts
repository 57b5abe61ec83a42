import { eq, getTableColumns, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { HOUR_S, useWorld, world } from '../../tests/support/shared-world';
import { forgottenTrip, renewTrip, startTrip, type Trip } from '../../tests/support/started-trip';
import type { Db } from '../db/database';
import { users } from '../db/schema/riders';
import { sessions } from '../db/schema/sessions';
import { vehicles } from '../db/schema/vehicles';
import { listInsuredSessions } from './insured-sessions';
import { homeColumns, LATEST_TRIPS } from './on-home';
import { readRecord } from './read-record';

useWorld();

/** The names of a table's columns, but for `id`, `seq` and any `others`. */
function copiedColumns(table, ...others: string[]) {
  const keys = Object.keys(getTableColumns(table));
  const kept = keys.filter((key) => !['id', 'seq', ...others].includes(key));
  return sql.raw(kept.join(', ').replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`));
}

/** Copies of a trip that has ended. */
async function addTrips({ id }: Trip, count: number): Promise<void> {
  const names = copiedColumns(sessions);
  await world.ctx.db.execute(sql`insert into sessions (id, ${names})
    select gen_random_uuid(), ${names} from sessions, generate_series(1, ${count}::int) where id = ${id}`);
  await world.ctx.db.execute(sql`analyze`);
}

/** Copies of a trip that is running, each on a copy of its vehicle. */
async function addRunningTrips({ id, vehicleId }: Trip, count: number): Promise<void> {
  const ofVehicle = copiedColumns(vehicles, 'frameKey');
  const ofTrip = copiedColumns(sessions, 'vehicleId');
  await world.ctx.db.execute(sql`
    with copies as (insert into vehicles (frame_key, ${ofVehicle})
      select n, ${ofVehicle} from vehicles, generate_series(1, ${count}::int) n
      where id = ${vehicleId} returning id as copy)
    insert into sessions (id, vehicle_id, ${ofTrip})
    select gen_random_uuid(), copy, ${ofTrip} from sessions, copies where id = ${id}`);
  await world.ctx.db.execute(sql`analyze`);
}

/** Counts the rows and index entries that a read touches, which no busy machine can disturb. */
function rowsRead(read: (db: Db) => Promise<unknown>): Promise<number> {
  return world.ctx.db.transaction(async (tx) => {
    const soFar = async () =>
      (
        await tx
          .select({ rows: sql`sum(pg_stat_get_xact_tuples_returned(oid))`.mapWith(Number) })
          .from(sql`pg_class`)
          .where(sql`relname like 'sessions%'`)
      )[0].rows;
    const before = await soFar();
    await read(tx);
    return (await soFar()) - before;
  });
}

test('an off, Home and the insurer’s filters read a few rows, however many trips a rider has had', async () => {
  // Nobody reads the notice of a trip that ran out into its renewal.
  const past = await forgottenTrip();
  await addTrips(past, 5000);
  const { id, userId, ...trip } = await startTrip({ rider: past.rider, vehicle: past.vehicle });
  await world.advance(60 * HOUR_S);
  await renewTrip({ id, userId, ...trip });
  await world.ctx.db.execute(sql`analyze`);

  const list = (filter) => (db: Db) => listInsuredSessions({ ...world.ctx, db }, filter, 51);
  const reads = {
    off: (db: Db) => readRecord(db, { userId, sessionId: id }, world.ctx.clock.now()),
    home: (db: Db) =>
      db.select(homeColumns).from(users).crossJoinLateral(LATEST_TRIPS).where(eq(users.id, userId)),
    active: list({ state: 'active' }),
    scheduled: list({ state: 'scheduled' }),
    ended: list({ state: 'ended' }),
    pending: list({ chargeStatus: 'pending' }),
  };
  for (const [name, read] of Object.entries(reads)) {
    const rows = await rowsRead(read);
    expect.soft(rows, name).toBeGreaterThan(0);
    expect.soft(rows, name).toBeLessThan(200);
  }
});

test('declined trips page by an index, and each is listed once', async () => {
  const past = await startTrip();
  await past.off();
  await addTrips(past, 5000);
  await world.ctx.db.execute(sql`
    insert into charges (session_id, user_id, currency, status, debt_reason, created_at)
    select id, user_id, currency, 'declined', 'declined', now() from sessions
    where user_id = ${past.userId} and id <> ${past.id} order by id limit 2000`);
  await world.ctx.db.execute(sql`analyze`);

  const read = (db: Db) =>
    listInsuredSessions({ ...world.ctx, db }, { chargeStatus: 'declined' }, 51);
  expect(await rowsRead(read)).toBeLessThan(400);

  const ids = [];
  for (let cursor = '', page = 0; page < 3; page += 1) {
    const { body } = await world.insurer.get(
      `/insurer/sessions?chargeStatus=declined&cursor=${cursor}`,
    );
    ids.push(...body.items.map(({ id }) => id));
    cursor = body.nextCursor;
  }
  expect(new Set(ids).size).toBe(150);
});

test('a filter by state reads a few rows, however many trips are running', async () => {
  await addRunningTrips(await startTrip(), 1000);
  for (const state of ['scheduled', 'failed', 'active']) {
    const read = (db: Db) => listInsuredSessions({ ...world.ctx, db }, { state }, 51);
    expect.soft(await rowsRead(read), state).toBeLessThan(200);
  }
});
