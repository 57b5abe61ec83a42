import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { succeeded } from '../support/client';
import { coveredPhone, newPhone, OFFLINE, phoneOf } from '../support/phone-trips';
import { startWorld } from '../support/world';
import { lostCoverNotices } from '../../src/lib/wording/home';
import { signedOutNotices } from '../../src/lib/wording/off';

let world;
beforeAll(async () => void (world = await startWorld()));
afterAll(() => world.close());

const HOUR_S = 3600;
const kinds = (notices) => notices.map(({ kind }) => kind);
const endByInsurer = (id) =>
  succeeded(world.insurer.post(`/insurer/sessions/${id}/end`, { reason: 'Reported stolen.' }));

describe('a second phone that finds old cover which no phone has shown', () => {
  async function found() {
    const a = await newPhone(world);
    a.phone.weather = { ...OFFLINE, start: 'lose_reply' };
    await a.settled(a.activate());
    await world.advance(30 * HOUR_S);
    const b = await phoneOf(world, a.rider, a.vehicle);
    await b.reconnect();
    expect([b.shown().state, kinds(b.beside())]).toEqual(['checking', ['keep_or_cancel']]);
    expect(await b.sessions()).toMatchObject([{ state: 'active', confirmed: false }]);
    const [elsewhere] = signedOutNotices(b.phone.cover.getState(), b.phone.clock.now());
    expect(elsewhere.title).toContain('Cover may be on');
    return { ...b, id: b.shown().sessionId };
  }

  test('asks, and cancelling costs nothing', async () => {
    const { phone, id, settled, shown, sessions } = await found();
    await settled(phone.cover.cancelActivation(id));
    expect(shown().state).toBe('off');
    expect(await sessions()).toMatchObject([{ state: 'failed', amount: '0.00' }]);
  });

  test('asks once: kept with no signal, it stays on across a restart', async () => {
    const { phone, id, settled, shown, sessions, reconnect } = await found();
    phone.weather = OFFLINE;
    await settled(phone.cover.keepActivation(id));
    await settled(phone.launch());
    expect(shown().state).toBe('on');
    phone.weather = { home: 'lose_request' };
    await settled(phone.cover.sync());
    expect([shown().state, phone.cover.getState().queue]).toEqual(['on', []]);
    await reconnect();
    expect(await sessions()).toMatchObject([{ confirmed: true }]);
  });

  test.for([
    ['cancelActivation', 'end', 'did_start'],
    ['keepActivation', 'end', 'ended_elsewhere'],
    ['keepActivation', 'abandon', 'voided'],
    ['keepActivation', 'insurer’s end', 'ended_by_insurer'],
  ])('%s after an %s elsewhere shows off, with no word from Home', async ([answer, call, said]) => {
    const { phone, rider, id, settled, shown, notices } = await found();
    if (said === 'ended_by_insurer') await endByInsurer(id);
    else await succeeded(rider.post(`/sessions/${id}/${call}`, {}));
    phone.weather = { home: 'lose_request' };
    await settled(phone.cover[answer](id));
    expect([shown().state, kinds(notices())]).toEqual(['off', [said]]);
    await settled(phone.launch());
    expect(shown().state).toBe('off');
  });
});

test('an off past the deadline says that a renewal by another phone may be billed', async () => {
  const a = await coveredPhone(world);
  await world.advance(50 * HOUR_S);
  const b = await phoneOf(world, a.rider, a.vehicle);
  await b.settled(b.renew(a.id));
  await world.advance(50 * HOUR_S);
  await a.phone.cover.switchOff(a.id);
  expect(a.beside()[0].body).toContain('the renewal is billed too');
  expect(a.beside()[0].body).not.toContain('billing stopped');
  await a.reconnect();
  expect(a.notices()).toMatchObject([
    { kind: 'off_received', body: expect.stringContaining('$120.00') },
  ]);
});

describe('when the insurer ends cover', () => {
  test('every phone and its proof say why, until the vehicle is on again', async () => {
    const a = await coveredPhone(world);
    const b = await phoneOf(world, a.rider, a.vehicle);
    const proof = ({ phone }) => lostCoverNotices(phone.cover.getState(), a.vehicle.id);
    const why = [{ kind: 'ended_by_insurer', body: expect.stringContaining('Reported stolen.') }];
    await endByInsurer(a.id);
    await a.reconnect();
    await a.settled(a.phone.cover.dismissNotice(a.id));
    await a.settled(a.phone.launch());
    await b.reconnect();
    expect([a.notices(), proof(a), b.notices(), proof(b)]).toMatchObject([[], why, why, why]);

    await a.settled(a.activateAgain());
    await b.reconnect();
    expect([proof(a), b.notices(), proof(b)]).toEqual([[], [], []]);
  });

  test('a renewal alone is said to be their doing, with no invitation to renew', async () => {
    const { id, renew, settled, shown, notices, beside, reconnect } = await coveredPhone(world);
    await world.advance(50 * HOUR_S);
    await reconnect();
    await settled(renew(id));
    await endByInsurer(shown().renewal.session.id);
    await reconnect();
    expect([shown().state, beside()]).toEqual(['on', []]);
    expect(notices()).toMatchObject([
      { title: 'The insurer cancelled your renewal', body: expect.stringContaining('stolen') },
    ]);
  });
});

describe('a message that comes too late to be applied automatically', () => {
  async function resolve({ rider, reconnect }, outcome) {
    const open = `/insurer/cases?status=open&userId=${rider.userId}`;
    const [{ id }] = (await succeeded(world.insurer.get(open))).items;
    await succeeded(
      world.insurer.post(`/insurer/cases/${id}/resolution`, { outcome, note: 'Read' }),
    );
    await reconnect();
  }

  test.for([
    ['accept', 'We have accepted your switch-off', '$5.00'],
    ['refuse', 'The insurer did not accept your switch-off', '$180.00'],
  ])('an off’s case is announced, and then its outcome: %s', async ([outcome, title, cost]) => {
    const trip = await coveredPhone(world);
    await trip.phone.cover.switchOff(trip.id);
    await world.advance(31 * 24 * HOUR_S);
    await trip.reconnect();
    expect(kinds(trip.notices())).toEqual(['review_open']);
    await trip.settled(trip.phone.cover.dismissNotice(trip.id));
    await trip.settled(trip.phone.launch());
    expect(trip.notices()).toEqual([]);

    await resolve(trip, outcome);
    expect(trip.notices()).toMatchObject([{ title, body: expect.stringContaining(cost) }]);
  });

  test('an abandon takes back "did not start" when the case is about another phone’s off', async () => {
    const trip = await newPhone(world);
    trip.phone.weather = { ...OFFLINE, start: 'lose_reply' };
    await trip.settled(trip.activate());
    const [{ id, startedAt }] = await trip.sessions();
    await succeeded(trip.rider.post(`/sessions/${id}/seen`, {}));
    await world.advance(31 * 24 * HOUR_S);
    await succeeded(trip.rider.post(`/sessions/${id}/end`, { deviceEndedAt: startedAt }));
    await trip.reconnect();
    expect(trip.notices()).toMatchObject([
      { kind: 'review_open', body: expect.stringContaining('Cover did start.') },
    ]);
  });

  test('an abandon takes back "did not start", and blames no other phone', async () => {
    const trip = await newPhone(world);
    trip.phone.weather = { ...OFFLINE, start: 'lose_reply' };
    await trip.settled(trip.activate());
    await world.advance(31 * 24 * HOUR_S);
    await trip.reconnect();
    expect(trip.beside()).toEqual([]);
    expect(trip.notices()).toMatchObject([{ title: 'The insurer is reviewing your cancellation' }]);
    expect(trip.notices()[0].body).toMatch(/Cover did start\..*not been charged so far/);
    await resolve(trip, 'waive');
    expect(trip.notices()[0].body).toContain('nothing is charged');
  });
});

describe('a trip that the server does not know', () => {
  /** As the phone would be, had its trip begun in time that a restored database has lost. */
  async function forgotten() {
    const trip = await coveredPhone(world);
    const { values } = trip.phone.secureStorage;
    await succeeded(trip.rider.post(`/sessions/${trip.id}/end`, {}));
    const id = crypto.randomUUID();
    values.set('cover', values.get('cover').replaceAll(trip.id, id));
    await trip.settled(trip.phone.launch());
    expect(trip.shown().state).toBe('on');
    return { ...trip, id };
  }

  test('is on the proof only until the vehicle is on again', async () => {
    const { phone, vehicle, settled, activateAgain, notices, reconnect } = await forgotten();
    const proof = () => kinds(lostCoverNotices(phone.cover.getState(), vehicle.id));
    await reconnect();
    expect(proof()).toEqual(['no_record']);
    await settled(activateAgain());
    expect([proof(), kinds(notices())]).toEqual([[], ['no_record']]);
  });

  test.for(['Home', 'its off'])(
    'is said to have no record, when %s finds that out',
    async (way) => {
      const { phone, id, settled, shown, notices, reminders, reconnect } = await forgotten();
      if (way === 'its off') await phone.cover.switchOff(id);
      await reconnect();
      await settled(phone.launch());
      expect([shown().state, reminders()]).toEqual(['off', []]);
      expect(notices()).toMatchObject([{ title: 'We have no record of a trip' }]);
      expect(notices()[0].body).toMatch(/Call Sample Insurer on \+\d+, and give the reference/);
      expect(notices()[0].body).not.toContain('erased');
    },
  );

  test('an off for an account that was erased meanwhile clears', async () => {
    const { phone, rider, id, settled, reminders } = await coveredPhone(world);
    await phone.cover.switchOff(id);
    await succeeded(rider.post(`/sessions/${id}/end`, {}));
    await succeeded(rider.post('/deletion-requests', {}));
    await world.advance(8 * 24 * HOUR_S);
    await phone.cover.signOut('forced');
    Object.assign(phone, { token: null, weather: {} });
    await settled(phone.launch());

    const state = phone.cover.getState();
    expect([state.queue, reminders()]).toEqual([[], []]);
    expect(signedOutNotices(state, phone.clock.now())).toMatchObject([
      { body: expect.stringContaining('If your account has been erased') },
    ]);
  });
});
