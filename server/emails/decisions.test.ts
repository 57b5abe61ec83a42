import { eq, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { succeeded } from '../../tests/support/client';
import type { Rider } from '../../tests/support/controls';
import { HOUR_S, useWorld, world } from '../../tests/support/shared-world';
import { addVehicle, approvedVehicle } from '../../tests/support/trips';
import { users } from '../db/schema/riders';
import { vehicles } from '../db/schema/vehicles';
import { announceToNextBatch, RIDERS_PER_BATCH } from '../insurer/announce-terms';

useWorld();

const RATES = { hourlyRate: '5.00', dailyCap: '60.00', currency: 'USD' };

async function decide({ id }, decision: object) {
  const { revision } = await succeeded(world.insurer.get(`/insurer/vehicles/${id}`));
  await succeeded(
    world.insurer.post(`/insurer/vehicles/${id}/decision`, { revision, ...decision }),
  );
}
const reprice = ({ id }, hourlyRate: string) =>
  succeeded(world.insurer.post(`/insurer/vehicles/${id}/rates`, { ...RATES, hourlyRate }));
const hold = ({ userId }: Rider, reason: string) =>
  succeeded(world.insurer.put(`/insurer/riders/${userId}/hold`, { reason }));
const release = ({ userId }: Rider) =>
  succeeded(world.insurer.delete(`/insurer/riders/${userId}/hold`));
const publish = (version: string) =>
  succeeded(
    world.insurer.patch('/insurer/config', {
      terms: { version, text: 'Words.', covered: ['Fire'], notCovered: ['Racing'] },
    }),
  );

/** Each call gives the e-mails that have come since the one before. */
async function inboxOf({ email }: Rider) {
  await world.advance(0);
  let read = (await world.mail(email)).length;
  return async (): Promise<string[]> => {
    await world.advance(HOUR_S);
    const fresh = (await world.mail(email)).reverse().slice(read);
    read += fresh.length;
    return fresh.map(({ subject, text }) => `${subject}\n${text}`).sort();
  };
}

async function whileMailIsDown(steps: () => Promise<unknown>): Promise<void> {
  await world.faults({ mailDown: true });
  await steps();
  await world.advance(0);
  await world.faults({});
}

const says = (pattern: RegExp) => expect.stringMatching(pattern);

test('a rider who has asked for deletion is told that the request still bars cover', async () => {
  const rider = await world.rider();
  const vehicle = await addVehicle(rider);
  await succeeded(rider.post('/deletion-requests', {}));
  const next = await inboxOf(rider);
  await decide(vehicle, { status: 'approved', ...RATES });
  expect(await next()).toEqual([says(/approved[^]*delete your data[^]*cannot switch cover on/)]);
});

test('each decision is mailed once, with what to do next', async () => {
  const rider = await world.rider();
  const vehicle = await addVehicle(rider, { plate: 'LT 1' });
  const next = await inboxOf(rider);
  const steps: [() => Promise<unknown>, RegExp][] = [
    [
      () => decide(vehicle, { status: 'rejected', reason: 'Blurred <b>photo</b>' }),
      /^Your vehicle was not approved[^]*LT 1[^]*Blurred <b>photo<\/b>[^]*submit it again/,
    ],
    [
      () => decide(vehicle, { status: 'approved', ...RATES }),
      /^Your vehicle is approved[^]*5\.00[^]*60\.00[^]*switch cover on/,
    ],
    [() => reprice(vehicle, '7.50'), /^Your vehicle has a new rate[^]*7\.50/],
    [
      () => decide(vehicle, { status: 'approved', ...RATES, hourlyRate: '8.00' }),
      /^Your vehicle has a new rate[^]*8\.00/,
    ],
    [
      () => decide(vehicle, { status: 'suspended', reason: 'Reported stolen' }),
      /^Your vehicle is suspended[^]*Reported stolen[^]*\+12025550101 or at support@/,
    ],
    [() => hold(rider, 'Call us'), /^Your account is on hold[^]*Call us[^]*\+12025550101/],
    [() => release(rider), /^The hold on your account is lifted/],
  ];
  for (const [step, expected] of steps) {
    await step();
    expect(await next()).toEqual([says(expected)]);
    await step();
    expect(await next()).toEqual([]);
  }
});

test('after a mail outage, only what is still true is sent', async () => {
  const rider = await world.rider();
  const [flipped, edited, deleted] = [
    await addVehicle(rider),
    await addVehicle(rider),
    await addVehicle(rider),
  ];
  const repriced = await approvedVehicle(world, rider);
  const next = await inboxOf(rider);
  await whileMailIsDown(async () => {
    for (const reason of ['First', 'Second']) {
      await decide(flipped, { status: 'approved', ...RATES });
      await decide(flipped, { status: 'suspended', reason });
      await hold(rider, reason);
      await release(rider);
    }
    await hold(rider, 'Third');
    await decide(edited, { status: 'rejected', reason: 'Wrong plate' });
    await succeeded(rider.patch(`/vehicles/${edited.id}`, { plate: 'RIGHT 1' }));
    await decide(deleted, { status: 'approved', ...RATES });
    await succeeded(rider.delete(`/vehicles/${deleted.id}`));
    await reprice(repriced, '6.00');
    await reprice(repriced, '9.00');
  });
  expect(await next()).toEqual([
    says(/^Your account is on hold[^]*Third/),
    says(/^Your vehicle has a new rate[^]*9\.00/),
    says(/^Your vehicle is suspended[^]*Second/),
  ]);
});

test('new terms are mailed once, in their latest version, to riders who have a vehicle', async () => {
  const [owner, leaving, without] = [await world.rider(), await world.rider(), await world.rider()];
  for (const rider of [owner, owner, leaving]) await addVehicle(rider);
  await succeeded(leaving.post('/deletion-requests', {}));
  const inboxes = [await inboxOf(owner), await inboxOf(leaving), await inboxOf(without)];
  await whileMailIsDown(async () => {
    await publish('two');
    await world.advance(0);
    await publish('three');
  });
  expect([await inboxes[0](), await inboxes[1](), await inboxes[2]()]).toEqual([
    [says(/^We have new terms[^]*Version three[^]*- Fire[^]*- Racing/)],
    [],
    [],
  ]);
  await publish('three');
  expect(await inboxes[0]()).toEqual([]);
});

test('new terms reach more riders than one batch holds, each once, however often a batch is run', async () => {
  const { db } = world.ctx;
  const { id } = await addVehicle(await world.rider());
  const [vehicle] = await db.select().from(vehicles).where(eq(vehicles.id, id));
  const many = await db
    .insert(users)
    .values(
      Array.from({ length: RIDERS_PER_BATCH + 5 }, (_, n) => ({
        email: `many-${n}@example.com`,
        createdAt: sql`now()`,
      })),
    )
    .returning();
  await db
    .insert(vehicles)
    .values(many.map((user) => ({ ...vehicle, id: undefined, seq: undefined, userId: user.id })));

  await publish('four');
  await Promise.all([1, 2, 3].map(() => announceToNextBatch(world.ctx)));
  await world.advance(HOUR_S);
  const counts = await Promise.all(many.map(async ({ email }) => (await world.mail(email)).length));
  expect(new Set(counts)).toEqual(new Set([1]));
});
