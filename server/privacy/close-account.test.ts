import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { isCovered } from '../../tests/support/back-office';
import { succeeded } from '../../tests/support/client';
import { runInsurerCommand } from '../../tests/support/insurer-command';
import { DAY_S, HOUR_S, useWorld, world } from '../../tests/support/shared-world';
import { renewTrip, startTrip } from '../../tests/support/started-trip';
import { deletionRequests } from '../db/schema/privacy';

useWorld();

const path = ({ userId }) => `/insurer/riders/${userId}/deletion`;
const close = (rider, body = {}) => world.insurer.post(path(rider), body);
const reopen = (rider) => world.insurer.delete(path(rider));
const deletionOf = async ({ userId }) =>
  (await succeeded(world.insurer.get(`/insurer/riders/${userId}`))).deletionRequest;

/** Each call gives the subjects that have come since the one before. */
async function inboxOf({ email }) {
  let read = 0;
  async function next(): Promise<string[]> {
    await world.advance(0);
    const fresh = (await world.mail(email)).reverse().slice(read);
    read += fresh.length;
    return fresh.map(({ subject }) => subject).sort();
  }
  await next();
  return next;
}

async function audited({ userId }) {
  const { items } = await succeeded(world.insurer.get(`/insurer/audit?subjectId=${userId}`));
  return items.filter(({ action }) => action.startsWith('rider.')).reverse();
}

test('closing ends a trip and its renewal, signs the rider out, bills once and tells them', async () => {
  const trip = await startTrip();
  await world.advance(50 * HOUR_S);
  const rider = await world.rider(trip.rider.email);
  const renewal = await renewTrip({ ...trip, rider });
  const next = await inboxOf(rider);

  const deletion = await succeeded(close(rider));
  expect(deletion).toMatchObject({ userId: rider.userId, status: 'received', notify: true });
  expect((await rider.get('/home')).status).toBe(401);
  expect(await trip.record()).toMatchObject({ state: 'ended', endReason: 'insurer' });
  expect(await renewal.record()).toMatchObject({ state: 'failed' });
  expect(await isCovered(trip)).toBe(false);
  expect(await next()).toEqual([
    'The insurer has ended your cover',
    'We have your request to delete your data',
    'Your receipt',
    'Your renewal is cancelled',
  ]);

  expect(await succeeded(close(rider))).toEqual(deletion);
  expect(await next()).toEqual([]);
  expect(await trip.moved()).toEqual(['charge 180.00']);
});

test('after a death nothing is sent, not even what was waiting, and the address is forgotten', async () => {
  const trip = await startTrip();
  const { rider } = trip;
  const next = await inboxOf(rider);
  await world.faults({ mailDown: true });
  await succeeded(world.insurer.put(`/insurer/riders/${rider.userId}/hold`, { reason: 'Call' }));
  await world.advance(0);
  await succeeded(close(rider, { notify: false }));
  expect(await succeeded(close(rider))).toMatchObject({ notify: false });
  await world.faults({});
  expect(await trip.moved()).toEqual(['charge 5.00']);

  await world.advance(7 * DAY_S);
  expect(await next()).toEqual([]);
  expect(await deletionOf(rider)).toMatchObject({ status: 'done', recordsKept: true });
  expect(JSON.stringify(await world.ctx.db.select().from(deletionRequests))).not.toContain(
    rider.email,
  );
  expect((await close(rider)).body.code).toBe('rider_erased');
  expect((await reopen(rider)).body.code).toBe('deletion_begun');
});

test('a silent closing is withdrawn silently, both are audited, and e-mail then resumes', async () => {
  const rider = await world.rider();
  const next = await inboxOf(rider);
  await succeeded(close(rider, { notify: false }));
  await succeeded(reopen(rider));
  await succeeded(reopen(rider));
  expect(await audited(rider)).toMatchObject([
    { action: 'rider.closed', detail: { notify: 'false' } },
    { action: 'rider.reopened' },
  ]);
  await world.advance(8 * DAY_S);
  expect(await next()).toEqual([]);

  await startTrip({ rider: await world.rider(rider.email) });
  expect(await next()).toContain('Your cover is on');
});

test('staff can silence a rider’s own request, have it confirmed again, and withdraw it', async () => {
  const rider = await world.rider();
  const { processAfter } = await succeeded(rider.post('/deletion-requests', {}));
  const next = await inboxOf(rider);
  await world.advance(DAY_S);
  expect(await succeeded(close(rider, { notify: false }))).toMatchObject({
    processAfter,
    notify: false,
  });
  await succeeded(close(rider, { notify: true }));
  expect(await next()).toEqual(['We have your request to delete your data']);
  await succeeded(reopen(rider));
  expect(await next()).toEqual(['Your deletion request has been withdrawn']);
  expect((await world.mail(rider.email))[0].text).toContain('This does not switch cover on.');
  expect(await deletionOf(rider)).toBeNull();
});

test('a mistyped wish for silence closes nothing, and an unknown rider is not found', async () => {
  const rider = await world.rider();
  for (const body of [{ notfy: false }, { notify: 'no' }]) {
    expect((await close(rider, body)).status).toBe(422);
  }
  expect(await deletionOf(rider)).toBeNull();
  const nobody = { userId: randomUUID() };
  expect([(await close(nobody)).status, (await reopen(nobody)).status]).toEqual([404, 404]);
});

test('the commands close and reopen an account by its address', async () => {
  const rider = await world.rider();
  const printed = async (...args: string[]) => (await runInsurerCommand(world, args)).stdout;
  expect(await printed('close', rider.email, '--no-email')).toContain('No e-mail is sent');
  expect(await printed('close', rider.email)).toContain('No e-mail is sent');
  expect(await printed('reopen', rider.email)).toContain('nothing will be erased');
  expect(await deletionOf(rider)).toBeNull();
});
