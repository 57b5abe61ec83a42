import { randomUUID } from 'node:crypto';
import { gt } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { succeeded } from '../../tests/support/client';
import { useWorld, world } from '../../tests/support/shared-world';
import { startTrip } from '../../tests/support/started-trip';
import { addVehicle } from '../../tests/support/trips';
import { events } from '../db/schema/events';
import { recordEvent } from '../events/events';

useWorld();

let cursor = '';

/** As a receiver does after an outage: all that follows the last event that it has. */
async function catchUp(limit = 200) {
  const read = [];
  for (let more = true; more;) {
    const page = await succeeded(
      world.insurer.get(`/insurer/events?limit=${limit}&cursor=${cursor}`),
    );
    read.push(...page.items);
    cursor = read.at(-1)?.cursor ?? cursor;
    more = page.nextCursor !== null;
  }
  return read;
}
const newSubjects = async () => (await catchUp()).map(({ subjectId }) => subjectId);
const record = (subjectId: string) =>
  recordEvent(world.ctx, world.ctx.db, { type: 'case.opened', subjectId });

test('with no webhook set, the list has every event, oldest first, and no identity document', async () => {
  const trip = await startTrip();
  await trip.off();
  await world.advance(0);
  const gone = await addVehicle(trip.rider);
  await trip.rider.delete(`/vehicles/${gone.id}`);
  await world.insurer.put(`/insurer/riders/${trip.userId}/hold`, { reason: 'Call us' });

  const read = await catchUp(2);
  expect(read).toMatchObject([
    { type: 'vehicle.submitted', data: { id: trip.vehicleId } },
    { type: 'session.started', data: { id: trip.id } },
    { type: 'session.ended', data: { id: trip.id } },
    { type: 'charge.settled', data: { id: trip.id, chargeStatus: 'paid' } },
    { type: 'vehicle.submitted', subjectId: gone.id, data: null },
    { type: 'vehicle.deleted', subjectId: gone.id, data: null },
    { type: 'rider.held', data: { id: trip.userId, hold: { reason: 'Call us' } } },
  ]);
  expect(JSON.stringify(read)).not.toMatch(new RegExp(`nationalId|endToken|${trip.rider.email}`));
  expect(await catchUp()).toEqual([]);
});

test('a backlog that several readers meet at once is listed whole and in order', async () => {
  const subjects = Array.from({ length: 2200 }, () => randomUUID());
  const backlog = subjects.map((subjectId) => ({ subjectId, type: 'case.opened', at: new Date() }));
  await world.ctx.db.insert(events).values(backlog);
  const others = [1, 2, 3].map(() => succeeded(world.insurer.get('/insurer/events?limit=1')));
  expect(await newSubjects()).toEqual(subjects);
  await Promise.all(others);
});

test('a cursor from before a restore still finds what happens after it', async () => {
  const [atBackup, afterRestore] = [Number(cursor), randomUUID()];
  for (let lost = 0; lost < 3; lost += 1) await record(randomUUID());
  await catchUp();
  await world.ctx.db.delete(events).where(gt(events.position, atBackup));
  await world.advance(60);
  await record(afterRestore);
  expect(await newSubjects()).toEqual([afterRestore]);
});
