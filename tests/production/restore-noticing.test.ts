import { cp, mkdir, readFile, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, expect, test, vi } from 'vitest';
import { openContext } from '../../cli/assemble';
import { startInParts } from '../../cli/teardown';
import { listDoubts } from '../../server/cover/doubts';
import { keepHeartbeat } from '../../server/restores/mend';
import { freePorts } from '../contract/program';
import { caseKinds } from '../support/back-office';
import { succeeded } from '../support/client';
import { query } from '../support/database';
import { DAY_S, HOUR_S } from '../support/shared-world';
import { renewTrip, startTrip } from '../support/started-trip';
import { postgresProgram } from './own-postgres';
import { runRestoreCommand, startRestorablePostgres, startSite } from './restore-rig';

const postgres = await startRestorablePostgres();
afterAll(() => postgres.close());

const promote = (copy) =>
  postgres.putInPlace(copy).then(() => postgres.run('pg_ctl', 'promote', '-D', 'data'));

async function leavingRider(on) {
  const rider = await on.rider();
  await succeeded(rider.post('/deletion-requests', {}));
  const status = async () => (await query(on.databaseUrl, 'table deletion_requests'))[0].status;
  const subjects = async () => (await on.mail(rider.email)).map(({ subject }) => subject);
  return { status, subjects };
}

const RESTORES = {
  'a dump, into a new database': { backUp: (on) => on.dump(), restore: (on) => on.loadDump() },
  'a dump, into the same database': {
    backUp: (on) => on.dump(),
    async restore({ databaseUrl, dumpFile }) {
      await query(databaseUrl, 'drop schema pgboss cascade');
      await postgres.run('pg_restore', '--clean', '--if-exists', '-d', databaseUrl, dumpFile);
    },
  },
  'PostgreSQL’s files are put back': {
    backUp: () => postgres.copyFiles('copy'),
    restore: () => postgres.stop('immediate').then(() => postgres.putInPlace('copy')),
  },
};

test.each(Object.keys(RESTORES))('after %s, running trips are unconfirmed', async (way) => {
  const on = await startSite(postgres);
  const paid = await startTrip({ on });
  const { rider } = paid;
  const [abandoned, shown, switchedOff] = [
    await startTrip({ on, rider, seen: false }),
    await startTrip({ on, rider }),
    await startTrip({ on, rider }),
  ];
  await on.advance(0);
  await RESTORES[way].backUp(on);
  await paid.off();
  await abandoned.tell('abandon');
  expect(await paid.moved()).toEqual(['charge 5.00']);
  await on.advance(2 * HOUR_S);
  await on.stop();
  await RESTORES[way].restore(on);
  await on.start();

  await on.advance(0);
  await shown.tell('seen');
  await on.advance(600);
  expect((await paid.emails()).at(-1).text).toContain('may have lost recent changes');
  expect(await shown.subjects()).toEqual(['Your cover is on']);
  await on.advance(73 * HOUR_S);
  await switchedOff.off(1.5 * HOUR_S);

  const trips = [paid, abandoned, shown, switchedOff];
  expect(await Promise.all(trips.map((trip) => trip.moved()))).toEqual([
    ['charge 5.00'],
    [],
    ['charge 180.00'],
    ['charge 10.00'],
  ]);
  expect((await paid.emails()).map(({ text }) => text).join()).not.toContain('180.00');
  expect(await caseKinds(paid)).toEqual(['unconfirmed_cover', 'unconfirmed_cover']);
  expect(await listDoubts(on.ctx.db, paid.userId)).toEqual([]);
});

test('a recovery under a running server charges no overdue tour, even with the bucket down', async () => {
  const on = await startSite(postgres);
  const trip = await startTrip({ on });
  await on.advance(60 * HOUR_S);
  const renewal = await renewTrip(trip, true, on);
  await postgres.copyFiles('backup', '-R');
  await trip.off(0);
  await on.advance(100 * HOUR_S);
  vi.spyOn(on.ctx.photoStore, 'readHeartbeat').mockRejectedValue(new Error('Down'));
  await postgres.stop('immediate');
  await promote('backup');
  await on.untilReconnected();

  expect([await trip.moved(), await renewal.moved()]).toEqual([['charge 5.00'], []]);
  expect(await renewal.read()).toMatchObject({ state: 'ended', billWithheld: true });
});

test('with the bucket down from the start, off and auto-off go on and erasure waits', async () => {
  const on = await startSite(postgres);
  const [trip, forgotten] = [await startTrip({ on }), await startTrip({ on })];
  const leaving = await leavingRider(on);
  await on.dump();
  await on.stop();
  await on.loadDump();
  // A folder in the heartbeat's place cannot be read.
  const heartbeat = join(on.dataDir, 'photos/heartbeat');
  await rename(heartbeat, `${heartbeat}-aside`);
  await mkdir(heartbeat);
  await on.start();

  await trip.off();
  await on.advance(8 * DAY_S);
  expect([await trip.moved(), await forgotten.moved()]).toEqual([
    ['charge 5.00'],
    ['charge 180.00'],
  ]);
  expect(await leaving.status()).toBe('received');

  await rm(heartbeat, { recursive: true });
  await rename(`${heartbeat}-aside`, heartbeat);
  await on.advance(0);
  expect(await leaving.status()).toBe('received');
  expect((await on.command()).data.restore.trips.billedAtAutoOff).toEqual([forgotten.id]);
});

test('instances whose clocks disagree see no loss in each other, and mend a real one once', async () => {
  const on = await startSite(postgres);
  const leaving = await leavingRider(on);
  // An e-mail that the dump caught being sent would hold up the rider's next one for two minutes.
  await on.advance(0);
  const { config, clock, log } = on.ctx;
  const beatOnEach = (times) =>
    startInParts(async (teardown) => {
      const instances = [];
      for (const skewMs of [-600_000, 0, 600_000]) {
        const skewed = { ...clock, now: () => clock.now() + skewMs };
        instances.push(await openContext(config, skewed, log, teardown));
      }
      await Promise.all(
        instances.map(async (ctx) => {
          for (let beats = 0; beats < times; beats += 1) await keepHeartbeat(ctx);
        }),
      );
      await teardown.run();
    });
  await beatOnEach(20);
  expect(await query(on.databaseUrl, 'table restores')).toEqual([]);

  await on.dump();
  await on.stop();
  await on.loadDump();
  await beatOnEach(3);
  await on.start();
  await on.advance(0);
  expect(await query(on.databaseUrl, 'table restores')).toMatchObject([{ mended: true }]);
  expect((await leaving.subjects()).filter((subject) => subject.includes('still'))).toHaveLength(1);
});

test('an operator who has restored the bucket too says so, and may say it twice', async () => {
  const on = await startSite(postgres);
  const trip = await startTrip({ on });
  const leaving = await leavingRider(on);
  const [photos, lostSince] = [join(on.dataDir, 'photos'), new Date().toISOString()];
  await cp(join(photos, 'heartbeat'), `${photos}-heartbeat`);
  await on.dump();
  await on.advance(8 * DAY_S);
  const { config } = on.ctx;
  await on.stop();
  await on.loadDump();
  await cp(`${photos}-heartbeat`, join(photos, 'heartbeat'));

  const command = (options) => runRestoreCommand(config, options, 8 * DAY_S * 1000);
  expect((await command({})).lines[0]).toContain('lost no time');
  const { lines, failed } = await command({ lostSince });
  expect(lines[0]).toContain(`lost the time from ${lostSince}`);
  // The stand-ins stopped with the server.
  expect([failed, lines[1]]).toEqual([true, expect.stringContaining('Airwallex could not')]);
  await on.start();
  expect(await on.command({ lostSince })).toMatchObject({
    failed: false,
    data: { restore: { trips: { unconfirmed: [trip.id], billedAtAutoOff: [] } } },
  });
  await on.advance(0);
  expect(await leaving.status()).toBe('received');
  expect((await leaving.subjects()).filter((subject) => subject.includes('still'))).toHaveLength(1);
});

test('an upgrade is no loss, and going back to the backup from before it is one', async () => {
  const on = await startSite(postgres);
  const dump = await readFile(join(import.meta.dirname, '../upgrade/second-release/database.sql'));
  const sql = `${dump}; update public.processor_scan set read_up_to = now() - interval '1 hour'`;
  await on.stop();
  await rm(join(on.dataDir, 'photos'), { recursive: true });
  for (const losses of [0, 1]) {
    await postgres.asAdmin(`drop database ${on.name} with (force)`);
    await postgres.asAdmin(`create database ${on.name} owner app`);
    await query(on.databaseUrl, sql);
    await on.start();
    await on.stop();
    expect(await query(on.databaseUrl, 'table restores')).toHaveLength(losses);
  }
});

const MOVES = {
  async 'a restart, a crash and a vacuum'(on) {
    await on.stop();
    await postgres.asAdmin('vacuum full freeze', on.name);
    await postgres.stop('fast');
    await postgres.start();
    await on.start();
    await postgres.stop('immediate');
    await postgres.start();
  },
  async 'a dump that is made once the server has stopped'(on) {
    await on.stop();
    await on.dump();
    await on.loadDump();
    await on.start();
  },
  async 'a clean switchover'() {
    await postgres.copyFiles('standby', '-R');
    await postgres.start('standby', (await freePorts(1))[0]);
    await vi.waitFor(
      async () =>
        expect(await postgres.asAdmin('table pg_stat_replication')).toMatchObject([
          { state: 'streaming' },
        ]),
      { timeout: 30_000 },
    );
    await postgres.stop('fast');
    await postgres.stop('fast', 'standby');
    await promote('standby');
  },
  async 'control functions that raise an error, as on Aurora'(on) {
    const names = 'pg_control_checkpoint, pg_control_system, pg_control_recovery';
    await postgres.asAdmin(`revoke execute on function ${names} from public`, on.name);
    await expect(query(on.databaseUrl, 'select pg_control_checkpoint()')).rejects.toThrow();
  },
};

async function expectNothingChanges(server, move): Promise<void> {
  const on = await startSite(server);
  const trip = await startTrip({ on });
  await on.advance(0);
  await move(on);
  await on.untilReconnected();
  await on.advance(600);
  expect((await fetch(`${on.url}/readyz`)).status).toBe(200);
  expect(await trip.subjects()).toEqual(['Your cover is on']);
  await on.advance(72 * HOUR_S);
  expect([await trip.moved(), await caseKinds(trip)]).toEqual([['charge 180.00'], []]);
}

test.each(Object.keys(MOVES))('nothing changes with %s', (way) =>
  expectNothingChanges(postgres, MOVES[way]),
);

test('nothing changes with pg_upgrade', async ({ onTestFinished }) => {
  // A server of its own, since pg_upgrade takes a while over each database.
  const old = await startRestorablePostgres();
  onTestFinished(() => old.close());
  await expectNothingChanges(old, async (on) => {
    await on.stop();
    await old.stop('fast');
    await old.init('upgraded');
    const from = ['-b', postgresProgram(''), '-d', 'data'];
    await old.run('pg_upgrade', ...from, '-D', 'upgraded', '-U', 'postgres');
    await old.putInPlace('upgraded');
    await on.start();
  });
}, 120_000);
