import { afterAll, beforeAll, expect, test } from 'vitest';
import { succeeded } from '../support/client';
import { end } from '../support/trips';
import { openRelease } from './release';
import { trips } from './second-release/sandbox.json';

let world: Awaited<ReturnType<typeof openRelease>>;
beforeAll(async () => void (world = await openRelease('second-release')));
afterAll(() => world.close());

const read = ({ id }) => succeeded(world.insurer.get(`/insurer/sessions/${id}`));
const riderOf = ({ userId }) => succeeded(world.insurer.get(`/insurer/riders/${userId}`));
const homeOf = async ({ email }) => succeeded((await world.rider(email)).get('/home'));

async function resolve(trip, outcome: string) {
  const [{ id }] = (await riderOf(trip)).openCases;
  await succeeded(
    world.insurer.post(`/insurer/cases/${id}/resolution`, { outcome, note: 'Checked' }),
  );
}

test('every open case and every hold is still there', async () => {
  const found = {};
  for (const name of [
    'withheld',
    'lateOff',
    'lateOffRefused',
    'doubted0',
    'heldByRule0',
    'chargedBack',
  ]) {
    const { openCases, holds } = await riderOf(trips[name]);
    found[name] = [openCases.map(({ kind }) => kind), holds.map(({ cause }) => cause)];
  }
  expect(found).toEqual({
    withheld: [['unconfirmed_cover'], []],
    lateOff: [['late_off'], ['insurer']],
    lateOffRefused: [[], ['insurer']],
    doubted0: [['doubts'], []],
    heldByRule0: [['doubts'], ['doubts']],
    chargedBack: [['chargeback'], ['chargeback']],
  });
});

test('each trip has the bill and the standing that it had', async () => {
  expect(await read(trips.withheld)).toMatchObject({
    billWithheld: true,
    amount: '0.00',
    confirmed: false,
  });
  expect(await read(trips.waived)).toMatchObject({
    billWithheld: false,
    amount: '0.00',
    chargeStatus: 'paid',
  });
  expect(await read(trips.billedByCase)).toMatchObject({
    amount: '180.00',
    billedHours: 72,
    confirmed: false,
  });
  expect((await read(trips.lateOff)).lateOff.status).toBe('in_review');
  expect((await read(trips.lateOffRefused)).lateOff.status).toBe('refused');
  expect((await homeOf(trips.ranOut)).autoOffNotices).toMatchObject([{ id: trips.ranOut.id }]);
});

test('doubts carry over with what they took off the bill', async () => {
  expect((await riderOf(trips.withheld)).doubts).toMatchObject([{ worthDays: 3, counted: true }]);
  expect((await riderOf(trips.waived)).doubts).toMatchObject([{ counted: false }]);
  expect((await riderOf(trips.billedByCase)).doubts).toEqual([]);
  expect((await riderOf(trips.doubted0)).doubts).toMatchObject(Array(3).fill({ worthDays: 0.08 }));
});

test('tours are linked as they were, and one off ends a tour', async () => {
  expect((await read(trips.tour)).renewal.id).toBe(trips.tourRenewal.id);
  expect((await read(trips.cancelledTour)).renewal).toBeNull();
  expect(await homeOf(trips.booked)).toMatchObject({
    activeSessions: [{ id: trips.booked.id, renewal: { id: trips.bookedRenewal.id } }, {}],
    renewals: [{ id: trips.bookedRenewal.id }],
  });
  expect(await homeOf(trips.tour)).toMatchObject({
    activeSessions: [{ id: trips.tourRenewal.id }],
    autoOffNotices: [],
  });
  await succeeded(end(await world.rider(trips.tour.email), trips.tour.id));
  expect(await read(trips.tourRenewal)).toMatchObject({ endReason: 'rider', billWithheld: false });
});

test('each case can be resolved, and lifts the hold that it caused', async () => {
  const outcomes = {
    withheld: 'bill',
    lateOff: 'accept',
    heldByRule0: 'dismiss',
    chargedBack: 'release',
  };
  const left = [];
  for (const [name, outcome] of Object.entries(outcomes)) {
    await resolve(trips[name], outcome);
    left.push((await riderOf(trips[name])).holds.map(({ cause }) => cause));
  }
  expect(left).toEqual([[], ['insurer'], [], []]);
  expect([(await read(trips.withheld)).amount, (await read(trips.lateOff)).amount]).toEqual([
    '180.00',
    '15.00',
  ]);
});

test('an abandon does not undo a bill that the insurer decided on before the upgrade', async () => {
  const rider = await world.rider(trips.billedByCase.email);
  const { session } = await succeeded(rider.post(`/sessions/${trips.billedByCase.id}/abandon`, {}));
  expect(session).toMatchObject({ amount: '180.00', review: { of: 'abandon', status: 'open' } });
});
