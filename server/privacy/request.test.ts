import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { succeeded } from '../../tests/support/client';
import { HOUR_S } from '../../tests/support/shared-world';
import { renewTrip, startTrip } from '../../tests/support/started-trip';
import { activate, approvedVehicle, end } from '../../tests/support/trips';
import { startWorld, type World } from '../../tests/support/world';
import { ProcessorError } from '../settlement/processor';
import { eraseRider } from './erase';

let world: World;
beforeAll(async () => {
  world = await startWorld();
});
afterEach(() => vi.restoreAllMocks());
afterAll(() => world.close());

const DAY_S = 86_400;
const requestDeletion = (rider) => rider.post('/deletion-requests', {});
const statusOf = async ({ userId }) =>
  (await world.insurer.get('/insurer/deletion-requests')).body.items.find(
    (item) => item.userId === userId,
  ).status;
const confirmations = async ({ email }) =>
  (await world.mail(email)).filter(({ subject }) => subject.includes('delete your data'));

const withdraw = (rider) => rider.post('/deletion-requests/withdrawal', {});
const emailsAbout = async ({ email }, words) =>
  (await world.mail(email)).filter(({ subject }) => subject.includes(words));

test('a request signs out every phone at once and is confirmed by e-mail', async () => {
  const rider = await world.rider();
  const otherPhone = await world.rider(rider.email);
  const { status, body } = await requestDeletion(rider);
  expect([status, body.status, body.userId]).toEqual([201, 'received', rider.userId]);
  expect(Date.parse(body.processAfter) - Date.parse(body.requestedAt)).toBe(7 * DAY_S * 1000);

  expect((await rider.get('/home')).status).toBe(401);
  expect((await otherPhone.get('/home')).status).toBe(401);
  await world.advance(0);
  expect(await confirmations(rider)).toHaveLength(1);
});

test('signing in again shows the status, allows no cover, and asking again changes nothing', async () => {
  const rider = await world.rider();
  const vehicle = await approvedVehicle(world, rider);
  const first = (await requestDeletion(rider)).body;
  const back = await world.rider(rider.email);
  await world.advance(DAY_S);

  expect((await back.get('/deletion-requests')).body).toEqual({ items: [first], nextCursor: null });
  expect((await activate(back, vehicle)).body.code).toBe('deletion_requested');
  expect(await requestDeletion(back)).toMatchObject({ status: 200, body: first });
  await world.advance(0);
  expect(await confirmations(rider)).toHaveLength(1);
});

test('requests need a token, and nobody sees another rider’s', async () => {
  await requestDeletion(await world.rider());
  expect((await requestDeletion(world.anonymous)).status).toBe(401);
  expect((await world.anonymous.get('/deletion-requests')).status).toBe(401);
  expect((await (await world.rider()).get('/deletion-requests')).body.items).toEqual([]);
});

test('it is refused while cover runs, and the rider stays signed in to switch off', async () => {
  const rider = await world.rider();
  const session = (await activate(rider, await approvedVehicle(world, rider))).body;
  const refused = await requestDeletion(rider);
  expect([refused.status, refused.body.code]).toEqual([409, 'cover_running']);
  expect((await end(rider, session.id)).status).toBe(200);
  expect((await requestDeletion(rider)).status).toBe(201);
});

test('raced against an activation, exactly one of the two succeeds', async () => {
  for (const delayMs of [0, 20, 60, 150]) {
    const rider = await world.rider();
    const vehicle = await approvedVehicle(world, rider);
    const replies = await Promise.all([
      activate(rider, vehicle),
      new Promise((resolve) => setTimeout(resolve, delayMs)).then(() => requestDeletion(rider)),
    ]);
    expect(replies.filter(({ status }) => status === 201)).toHaveLength(1);
  }
});

test('if Firebase fails, the request is taken and the tokens still die', async () => {
  const rider = await world.rider();
  const revoke = vi.spyOn(world.ctx.identity, 'revoke').mockRejectedValueOnce(new Error('Outage'));
  expect((await requestDeletion(rider)).status).toBe(201);
  expect((await rider.get('/home')).status).toBe(401);
  await world.advance(0);
  expect(revoke).toHaveBeenCalledTimes(2);
});

test('erasure waits out the period, then for a pending charge, and holds up nobody else', async () => {
  const [owing, other] = [await world.rider(), await world.signIn()];
  const session = (await activate(owing, await approvedVehicle(world, owing))).body;
  await world.faults({ payments: 'unreachable' });
  await end(owing, session.id);
  await requestDeletion(owing);
  await requestDeletion(other);

  await world.advance(7 * DAY_S - 60);
  expect([await statusOf(owing), await statusOf(other)]).toEqual(['received', 'received']);
  await world.advance(60);
  expect([await statusOf(owing), await statusOf(other)]).toEqual(['processing', 'done']);

  await world.faults({});
  await world.advance(DAY_S);
  await world.advance(0);
  expect(await statusOf(owing)).toBe('done');
  const paid = (await world.payments()).filter(({ sessionId }) => sessionId === session.id);
  expect(paid).toMatchObject([{ kind: 'charge', amount: '5.00' }]);
});

test('a refund that keeps failing does not hold erasure up, and is still made afterwards', async () => {
  const rider = await world.rider();
  const { body: trip } = await activate(rider, await approvedVehicle(world, rider));
  await rider.post(`/sessions/${trip.id}/seen`, {});
  await world.advance(73 * 3600);
  world.airwallex.setRefunds('FAILED');
  await end(rider, trip.id, trip.startedAt);
  const { body: request } = await rider.post('/deletion-requests', {});
  await world.advance(8 * 86_400);
  const { items } = (await world.insurer.get('/insurer/deletion-requests?status=done')).body;
  expect(items.map(({ id }) => id)).toContain(request.id);

  world.airwallex.setRefunds('SETTLED');
  await world.advance(86_400);
  expect((await world.insurer.get(`/insurer/sessions/${trip.id}`)).body.refund).toEqual({
    amount: '175.00',
    status: 'refunded',
  });
});

test('a phone whose reply was lost reads the status with its receipt, to the very end', async () => {
  const rider = await world.rider();
  const receipt = randomUUID();
  const progress = () => world.anonymous.get(`/deletion-receipts/${receipt}`);
  expect((await progress()).status).toBe(404);
  await world.faults({ loseReplies: true });
  await expect(rider.post('/deletion-requests', { receipt })).rejects.toThrow();
  await world.faults({});
  expect((await progress()).body).toEqual({ status: 'received', processAfter: expect.any(String) });

  await world.advance(7 * DAY_S);
  await world.advance(DAY_S);
  expect((await progress()).body.status).toBe('done');
  expect(await emailsAbout(rider, 'has been erased')).toMatchObject([
    { text: expect.stringContaining('nothing personal') },
  ]);
});

test('a withdrawn request erases nothing, even in a sweep that had already picked it', async () => {
  const rider = await world.rider();
  const vehicle = await approvedVehicle(world, rider);
  await requestDeletion(rider);
  await world.advance(6 * DAY_S);
  const back = await world.rider(rider.email);
  expect([(await withdraw(back)).status, (await withdraw(back)).status]).toEqual([200, 200]);
  await world.advance(2 * DAY_S);
  await eraseRider(world.ctx, rider.userId);

  expect((await back.get('/home')).body.deletionRequest).toBeNull();
  expect(await emailsAbout(rider, 'withdrawn')).toHaveLength(1);
  await succeeded(end(back, (await succeeded(activate(back, vehicle))).id));
  await requestDeletion(back);
  await eraseRider(world.ctx, rider.userId);
  expect(await statusOf(rider)).toBe('received');
});

test('once erasure has begun, a request cannot be withdrawn', async () => {
  const rider = await world.rider();
  await requestDeletion(rider);
  vi.spyOn(world.ctx.processor, 'disableConsent').mockRejectedValue(new Error('Outage'));
  await world.advance(7 * DAY_S);
  expect((await withdraw(await world.rider(rider.email))).body.code).toBe('deletion_begun');
});

test('both e-mails name a debt, and the last waits out a mail outage', async () => {
  const rider = await world.rider();
  const trip = await succeeded(activate(rider, await approvedVehicle(world, rider)));
  await world.faults({ payments: 'decline' });
  await end(rider, trip.id);
  await world.advance(0);
  await requestDeletion(rider);
  await world.advance(0);
  await world.faults({ mailDown: true });
  await world.advance(7 * DAY_S);
  expect(await statusOf(rider)).toBe('done');
  await world.faults({});
  await world.advance(DAY_S);

  const owing = [{ text: expect.stringMatching(/You still owe US\$5\.00/) }];
  expect(await confirmations(rider)).toMatchObject(owing);
  expect(await emailsAbout(rider, 'has been erased')).toMatchObject(owing);
});

test('it is refused while a renewal waits or runs', async () => {
  const trip = await startTrip({ on: world });
  await world.advance(60 * HOUR_S);
  const renewal = await renewTrip(trip, true, world);
  expect((await requestDeletion(trip.rider)).body.code).toBe('cover_running');
  await world.advance(13 * HOUR_S);
  expect((await requestDeletion(trip.rider)).body.code).toBe('cover_running');
  await renewal.off();
  expect((await requestDeletion(trip.rider)).status).toBe(201);
});

test('erasure waits 30 days for a charge that Airwallex keeps rejecting, then keeps it as a debt', async () => {
  const trip = await startTrip({ on: world });
  vi.spyOn(world.ctx.processor, 'createIntent').mockRejectedValue(
    new ProcessorError('rejected', 'currency_not_supported'),
  );
  await trip.off();
  await world.advance(0);
  await requestDeletion(trip.rider);
  await world.advance(29 * DAY_S);
  expect(await statusOf(trip.rider)).toBe('processing');
  await world.advance(DAY_S);
  expect(await statusOf(trip.rider)).toBe('done');
  expect(await trip.record()).toMatchObject({
    chargeStatus: 'declined',
    debtReason: 'not_collected',
  });
  expect((await emailsAbout(trip.rider, 'has been erased'))[0].text).toContain('US$5.00');
});
