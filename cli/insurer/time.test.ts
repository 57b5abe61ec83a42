import { beforeAll, expect, test } from 'vitest';
import { createInsurerKey } from '../../server/insurer/keys';
import { referenceOf } from '../../src/lib/domain/session';
import { succeeded } from '../../tests/support/client';
import { runInsurerCommand } from '../../tests/support/insurer-command';
import { HOUR_S, useWorld, world } from '../../tests/support/shared-world';
import { startTrip } from '../../tests/support/started-trip';

useWorld();

const run = (...args: string[]) => runInsurerCommand(world, args);
const useZone = (timeZone) => succeeded(world.insurer.patch('/insurer/config', { timeZone }));

/** What a clock in Kathmandu shows, which is 5 h 45 min ahead all year. */
const inKathmandu = (time, laterMs = 0) =>
  new Date(Date.parse(time) + 345 * 60_000 + laterMs).toISOString().slice(0, 19).replace('T', ' ');

let trip;
beforeAll(async () => {
  trip = await startTrip({ plate: 'KT 1' });
  await world.advance(HOUR_S);
  await succeeded(world.insurer.post(`/insurer/sessions/${trip.id}/end`, { reason: 'Sold' }));
});

test('coverage reads and prints the insurer’s times, and says who and what was covered', async () => {
  await useZone('Asia/Kathmandu');
  const { startedAt, holderName } = await succeeded(
    world.insurer.get(`/insurer/sessions/${trip.id}`),
  );
  const [during, before, unknown, future] = await Promise.all([
    run('coverage', 'kt1', '--at', inKathmandu(startedAt, 120_000).slice(0, 16)),
    run('coverage', 'kt1', '--at', inKathmandu(startedAt, -120_000)),
    run('coverage', 'KT 2'),
    run('coverage', 'kt1', '--at', inKathmandu(startedAt, 48 * 3_600_000)),
  ]);
  expect(during.stdout).toMatch(
    `Covered, by trip ${referenceOf(trip.id)}.\n  Holder   ${holderName}`,
  );
  expect(during.stdout).toContain(`From     ${inKathmandu(startedAt)} +05:45\n`);
  expect(before.stdout).toContain('We know this plate');
  expect(unknown.stdout).toContain('No vehicle or trip has this plate');
  expect(future.stdout).toContain('That time has not come yet');
});

test('coverage does not deny cover that began later in the minute that was typed', async () => {
  await useZone('Asia/Kathmandu');
  const { stdout } = await run('coverage', 'kt1', '--at', inKathmandu(trip.startedAt, -30_000));
  expect(stdout).toBe(
    `Not covered at that very second, but trip ${referenceOf(trip.id)} began within a minute, at ${inKathmandu(trip.startedAt)} +05:45.\n`,
  );
});

test('a finance key reads one trip’s ledger in the insurer’s time, and gives no credit', async () => {
  await useZone('Asia/Kathmandu');
  const { key } = await createInsurerKey(world.ctx.db, 'Finance', new Date(), ['finance']);
  const [ledger, credit] = await Promise.all(
    [
      ['ledger', '--trip', referenceOf(trip.id), '--from', '2020-01-01 9:00'],
      ['credit', trip.id, '1.00', '--reason', 'Goodwill'],
    ].map((args) => runInsurerCommand(world, args, { INSURER_KEY: key })),
  );
  expect(ledger.stdout).toMatch(/^[\d-]+ [\d:]+ \+05:45 {2}\S+ {2}bill/);
  expect(credit).toMatchObject({ code: 1, stderr: expect.stringContaining('“support”') });
});

test('a time that a clock change repeats or skips is asked about, and the answer is taken', async () => {
  await useZone('Europe/London');
  const [twice, never, unreadable] = await Promise.all([
    run('coverage', 'KT 1', '--at', '2026-10-25 01:30'),
    run('trips', '--from', '2026-03-29 01:30'),
    run('coverage', 'KT 1', '--at', '2026-02-30 10:00'),
  ]);
  expect([twice.code, never.code, unreadable.code]).toEqual([2, 2, 2]);
  expect(twice.stderr).toMatch(/happens twice.*01:30:00 \+01:00".*01:30:00 \+00:00"/);
  expect(never.stderr).toMatch(/does not exist.*--from "2026-03-29 01:30:00 \+00:00"/);
  const [, answer] = /--at "(.*?)"/.exec(twice.stderr);
  expect((await run('coverage', 'KT 1', '--at', answer)).code).toBe(0);
});
