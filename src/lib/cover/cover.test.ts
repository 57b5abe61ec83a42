import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { createNetwork } from '../../../tests/simulation/network';
import { Phone } from '../../../tests/simulation/phone';
import { succeeded } from '../../../tests/support/client';
import { jpeg } from '../../../tests/support/photos';
import { activate as activateElsewhere, approvedVehicle } from '../../../tests/support/trips';
import { startWorld } from '../../../tests/support/world';
import { HOUR_MS } from '../domain/time';
import { autoOffNotices, signedOutCover } from './displayed';

const OFFLINE = {
  start: 'lose_request',
  end: 'lose_request',
  abandon: 'lose_request',
  home: 'lose_request',
};

let world;
beforeAll(async () => void (world = await startWorld()));
afterAll(() => world.close());

async function setUp() {
  const rider = await world.rider();
  const vehicle = await approvedVehicle(world, rider);
  const network = createNetwork(() => undefined);
  const around = {
    serverUrl: world.url,
    network,
    trueNow: () => world.ctx.clock.now(),
    heard() {},
    drew() {},
  };
  const phone = new Phone(around, rider.token, 0);
  const settled = async (action) => (await action, network.quiet());
  await settled(phone.launch());
  const { hourlyRate, dailyCap, currency, termsVersion } = vehicle;
  const [photoFront, photoRear] = [new Blob([await jpeg()]), new Blob([await jpeg()])];
  const request = {
    vehicleId: vehicle.id,
    hourlyRate,
    dailyCap,
    currency,
    termsVersion,
    photoFront,
    photoRear,
  };
  return {
    phone,
    rider,
    vehicle,
    network,
    settled,
    activate: () => phone.cover.activate(request),
    shown: () => phone.switchOf(vehicle.id),
    sessions: async () => (await succeeded(rider.get('/sessions'))).items,
    async reconnect() {
      phone.weather = {};
      await settled(phone.cover.sync());
    },
  };
}

async function covered() {
  const trip = await setUp();
  await trip.settled(trip.activate());
  trip.phone.weather = OFFLINE;
  return { ...trip, id: trip.shown().session.id };
}

test('a double tap makes one request, and the switch is on only once it is answered', async () => {
  const { activate, shown, sessions } = await setUp();
  const taps = [activate(), activate()];
  expect(shown().state).toBe('activating');
  expect((await Promise.all(taps)).map(({ kind }) => kind)).toEqual(['on', 'on']);
  expect([shown().state, (await sessions()).length]).toEqual(['on', 1]);
});

test('an activation refused because cover is already on leaves no word of failure after the trip', async () => {
  const { phone, id, activate, settled, shown, reconnect } = await covered();
  await reconnect();
  await settled(activate());
  await settled(phone.cover.switchOff(id));
  expect(shown()).toMatchObject({ state: 'off', note: null });
});

test('an activation that cannot be stored is never sent', async () => {
  const { phone, activate, sessions } = await setUp();
  phone.queueStorage.full = true;
  expect((await activate()).error.code).toBe('storage_failed');
  expect(await sessions()).toEqual([]);
});

test('killed during activation, the app is checking until the server answers', async () => {
  const { phone, activate, shown, settled, reconnect } = await setUp();
  phone.weather = { ...OFFLINE, start: 'late_reply' };
  await settled(void activate());
  await settled(phone.launch());
  expect(shown().state).toBe('checking');
  await reconnect();
  expect(shown().state).toBe('on');
});

test('an activation whose reply is only read after auto-off is failed, and costs nothing', async () => {
  const { phone, network, activate, settled, sessions } = await setUp();
  phone.weather = { start: 'late_reply' };
  const outcome = activate();
  await network.quiet();
  await world.advance(100 * 3600);
  await settled(network.release(false));
  expect((await outcome).kind).toBe('failed');
  expect(await sessions()).toMatchObject([{ state: 'failed', amount: '0.00' }]);
});

test('cover is not reported as seen while the switch shows this phone’s own activation', async () => {
  const { phone, rider, vehicle, network, activate, settled, shown, sessions } = await setUp();
  const elsewhere = await succeeded(activateElsewhere(rider, vehicle));
  phone.weather = { start: 'late_reply' };
  await settled(void activate());
  await settled(phone.cover.sync());
  expect(shown().state).toBe('activating');

  await succeeded(rider.post(`/sessions/${elsewhere.id}/abandon`, {}));
  expect(await sessions()).toMatchObject([{ state: 'failed' }]);
  await network.release(false);
});

test('an off that cannot be stored says so, and is still sent', async () => {
  const { phone, id, shown, sessions, reconnect } = await covered();
  phone.queueStorage.full = true;
  expect(await phone.cover.switchOff(id)).toBeNull();
  expect(shown()).toMatchObject({ state: 'ending', saved: false, failure: { code: 'offline' } });
  await reconnect();
  expect((await sessions())[0].state).toBe('ended');
});

test('an off survives storage that cannot be read at launch', async () => {
  const { phone, id, shown, settled } = await covered();
  await phone.cover.switchOff(id);
  vi.spyOn(phone.queueStorage, 'keys').mockRejectedValueOnce(new Error('Busy'));
  await settled(phone.launch());
  await settled(phone.cover.tick());
  expect(shown()).toMatchObject({ state: 'ending', saved: true });
});

test('with its clock wound back across a restart, an off counts from its receipt', async () => {
  const { phone, id, shown, settled, sessions, reconnect } = await covered();
  await world.advance(2.5 * 3600);
  phone.skewMs = -3 * HOUR_MS;
  await settled(phone.launch());
  await phone.cover.switchOff(id);
  expect(shown()).toMatchObject({ state: 'ending', endsAtMs: null });
  await reconnect();
  expect((await sessions())[0].billedHours).toBe(3);
});

test('after a forced sign-out, off is offered and sent, and nothing personal is left', async () => {
  const { phone, id, settled, sessions } = await covered();
  await phone.cover.signOut('forced');
  Object.assign(phone, { token: null, weather: {} });
  await settled(phone.launch());
  expect(signedOutCover(phone.cover.getState(), phone.clock.now())).toMatchObject([
    { sessionId: id, state: 'on' },
  ]);
  expect(JSON.parse(phone.secureStorage.values.get('cover')).home).toBeNull();

  await phone.cover.switchOff(id);
  expect((await sessions())[0].state).toBe('ended');
  expect(JSON.parse(phone.secureStorage.values.get('cover')).offKeys).toEqual([]);
});

test('cover runs out offline too, and the notice is given once', async () => {
  const { phone, id, shown, settled, reconnect } = await covered();
  const notices = () => autoOffNotices(phone.cover.getState()).map((session) => session.id);
  await world.advance(72 * 3600);
  expect(shown()).toMatchObject({ state: 'off', note: 'ran_out', ranOutSessionId: id });
  await reconnect();
  expect(notices()).toEqual([id]);

  phone.weather = OFFLINE;
  await settled(phone.cover.acknowledgeAutoOff(id));
  await settled(phone.launch());
  expect(notices()).toEqual([]);
  await reconnect();
  expect([notices(), phone.cover.getState().queue]).toEqual([[], []]);
});

test('a stored Home that this release cannot read does not take a queued off with it', async () => {
  const { phone, id, settled, sessions } = await covered();
  await phone.cover.switchOff(id);
  const stored = JSON.parse(phone.secureStorage.values.get('cover'));
  phone.secureStorage.values.set('cover', JSON.stringify({ ...stored, home: { shape: 'other' } }));
  Object.assign(phone, { token: null, weather: {} });
  await settled(phone.launch());
  expect((await sessions())[0].state).toBe('ended');
});
