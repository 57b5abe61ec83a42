import { afterAll, beforeAll, expect, test } from 'vitest';
import { succeeded } from '../support/client';
import { coveredPhone, OFFLINE, phoneOf } from '../support/phone-trips';
import { startWorld } from '../support/world';
import { HOUR_MS } from '../../src/lib/domain/time';
import { proofOf } from '../../src/lib/wording/proof';
import { signOutWarning } from '../../src/lib/wording/sign-out';
import { tripSummary, tripStatus } from '../../src/lib/wording/trip';
import { signedOutCover } from '../../src/lib/cover/trips';

let world;
beforeAll(async () => void (world = await startWorld()));
afterAll(() => world.close());

const kinds = (notices) => notices.map(({ kind }) => kind);

/** Fifty hours into a trip, with a signal. */
async function renewable() {
  const trip = await coveredPhone(world);
  expect(trip.shown().renewal).toBeNull();
  await world.advance(50 * 3600);
  await trip.reconnect();
  const renewals = async () => (await succeeded(trip.rider.get('/home'))).renewals;
  const bills = async () =>
    (await trip.sessions()).filter(({ state }) => state !== 'failed').map(({ amount }) => amount);
  return { ...trip, renewals, bills };
}

async function renewedThenOffline() {
  const trip = await renewable();
  await trip.settled(trip.renew(trip.id));
  trip.phone.weather = OFFLINE;
  return { ...trip, nextId: trip.shown().renewal.session.id };
}

test('reminders warn of each new day and of the deadline, which a renewal moves', async () => {
  const { id, shown, reminders, renew, settled } = await renewable();
  const { startedAtMs } = shown();
  const hours = () => reminders().map(({ atMs }) => (atMs - startedAtMs) / HOUR_MS);
  expect(hours()).toEqual([3, 22, 46, 69, 72]);
  await settled(renew(id));
  expect(hours()).toEqual([3, 22, 46, 75, 94, 118, 141, 144]);
});

test('after a handover with no signal, a signed-out phone still switches the renewal off', async () => {
  const { phone, nextId, settled, bills, reminders } = await renewedThenOffline();
  await phone.cover.signOut('forced');
  phone.token = null;
  await world.advance(23.5 * 3600);
  await settled(phone.launch());
  const offered = () => signedOutCover(phone.cover.getState(), phone.clock.now());
  expect(offered()).toMatchObject([{ sessionId: nextId, state: 'on' }]);

  await phone.cover.switchOff(nextId);
  expect(offered()).toMatchObject([{ sessionId: nextId, state: 'ending' }]);
  expect(kinds(reminders())).toEqual(['unsent_off']);
  await world.advance(9 * 3600);
  phone.weather = {};
  await settled(phone.cover.tick());
  expect([await bills(), offered(), reminders()]).toEqual([['10.00', '180.00'], [], []]);
});

test('an off before the handover keeps the renewal from showing, and cancels it however late', async () => {
  const { phone, id, shown, notices, bills, reconnect } = await renewedThenOffline();
  await phone.cover.switchOff(id);
  await world.advance(30 * 3600);
  expect(shown()).toMatchObject({ state: 'ending', session: { id } });
  await reconnect();
  expect([await bills(), kinds(notices())]).toEqual([['180.00'], ['off_received']]);
});

test('a renewal cancelled with no signal never shows as on, and costs nothing', async () => {
  const { phone, nextId, shown, beside, bills, reconnect, reminders } = await renewedThenOffline();
  await phone.cover.cancelRenewal(nextId);
  // Nothing may say that the rider has switched off, while their cover runs on.
  const [state, nowMs] = [phone.cover.getState(), phone.clock.now()];
  const renewal = state.home.renewals[0];
  expect([
    reminders().at(-1).title,
    tripSummary(renewal, tripStatus(renewal, state, nowMs)).label,
  ]).toEqual(['Your renewal is not cancelled yet', 'Cancelling']);
  expect([shown().state, kinds(beside())]).toEqual(['on', ['renewal_cancelling']]);
  await world.advance(30 * 3600);
  expect(shown().state).toBe('off');
  await reconnect();
  expect([shown().state, await bills()]).toEqual(['off', ['180.00']]);
});

test('the warning at sign-out does not promise cover beyond its deadline', async () => {
  const { phone } = await renewable();
  expect(signOutWarning(phone.cover.getState(), phone.clock.now())).toMatch(/or runs out/);
});

test.each([
  ['cancelRenewal', 'nextId', /^Your renewal is not cancelled yet/],
  ['switchOff', 'id', /^Your switch-off has not been sent yet/],
])('the warning at sign-out names what is unsent: %s', async (deed, session, words) => {
  const { phone, ...trip } = await renewedThenOffline();
  await phone.cover[deed](trip[session]);
  await world.advance(30 * 3600);
  expect(signOutWarning(phone.cover.getState(), phone.clock.now())).toMatch(words);
});

test('a renewal whose reply is lost leaves cover alone, and can be made again', async () => {
  const { phone, id, renew, settled, shown, sheet, beside, renewals } = await renewable();
  phone.weather = { start: 'lose_reply', renew: 'lose_reply' };
  await settled(renew(id));
  expect(shown()).toMatchObject({ state: 'on', session: { id }, renewal: { state: 'offered' } });
  expect([sheet().kind, await renewals()]).toEqual(['renewal_failed', []]);
  phone.weather = {};
  await settled(renew(id));
  expect([kinds(beside()), (await renewals()).length]).toEqual([['renewal_booked'], 1]);
});

test('killed while renewing, the app keeps showing cover, and checks the renewal', async () => {
  const { phone, id, renew, network, settled, shown, reconnect } = await renewable();
  phone.weather = { ...OFFLINE, start: 'late_reply', renew: 'late_reply' };
  void renew(id);
  await expect.poll(() => shown().renewal.state).toBe('sending');
  await network.quiet();
  await settled(phone.launch());
  expect(shown()).toMatchObject({ state: 'on', renewal: { state: 'checking' } });
  await reconnect();
  expect(shown()).toMatchObject({ state: 'on', renewal: { state: 'booked' } });
});

test('a phone is told when another cancels the renewal that it was counting on', async () => {
  const a = await renewedThenOffline();
  const b = await phoneOf(world, a.rider, a.vehicle);
  await b.settled(b.phone.cover.cancelRenewal(a.nextId));
  await a.reconnect();
  for (const each of [a, b]) {
    expect(kinds([...each.notices(), ...each.beside()])).toEqual([
      'renewal_cancelled',
      'renewal_offered',
    ]);
  }
});

test('past the deadline with no signal, the proof does not deny a renewal that it cannot know of', async () => {
  const a = await renewable();
  a.phone.weather = OFFLINE;
  const b = await phoneOf(world, a.rider, a.vehicle);
  await b.settled(b.renew(a.id));
  await world.advance(23 * 3600);
  const { line, notices } = proofOf(a.shown(), a.beside());
  expect([b.shown().state, line, kinds(notices)]).toEqual(['on', null, ['past_deadline']]);
});

test('a handover is no news', async () => {
  const { nextId, shown, notices, reconnect } = await renewedThenOffline();
  await world.advance(23 * 3600);
  await reconnect();
  expect([shown().session.id, notices()]).toEqual([nextId, []]);
});

test.for(['end', 'abandon'])(
  'a lost renewal costs nothing and blames no other phone, when its %s arrives last',
  async (last) => {
    const { phone, id, renew, settled, beside, notices, bills, reconnect } = await renewable();
    phone.weather = { ...OFFLINE, renew: 'lose_reply' };
    await settled(renew(id));
    await world.advance(24.5 * 3600);
    expect(kinds(beside())).toEqual(['renewal_failed', 'past_deadline']);
    await phone.cover.switchOff(id);
    phone.weather = { [last]: 'lose_request' };
    await settled(phone.cover.sync());
    expect(JSON.stringify(notices())).not.toMatch(/another phone|\$15/i);
    await reconnect();
    expect([await bills(), kinds(notices())]).toEqual([['180.00'], ['auto_off']]);
  },
);
