import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { succeeded } from '../support/client';
import { coveredPhone, newPhone, OFFLINE } from '../support/phone-trips';
import { activate as activateElsewhere } from '../support/trips';
import { startWorld } from '../support/world';
import { HOUR_MS } from '../../src/lib/domain/time';
import { signedOutCover } from '../../src/lib/cover/trips';

let world;
beforeAll(async () => void (world = await startWorld()));
afterAll(() => world.close());

const setUp = () => newPhone(world);
const covered = () => coveredPhone(world);

test('a double tap makes one request, and the switch is on only once it is answered', async () => {
  const { activate, shown, sessions } = await setUp();
  const taps = [activate(), activate()];
  expect(shown().state).toBe('activating');
  expect((await Promise.all(taps)).map(({ kind }) => kind)).toEqual(['on', 'on']);
  expect([shown().state, (await sessions()).length]).toEqual(['on', 1]);
});

test('an activation refused because cover is already on leaves no word of failure after the trip', async () => {
  const { phone, id, activate, settled, shown, beside, reconnect } = await covered();
  await reconnect();
  await settled(activate());
  await settled(phone.cover.switchOff(id));
  expect([shown().state, beside()]).toEqual(['off', []]);
});

test('an activation that cannot be stored is never sent', async () => {
  const { phone, activate, sessions } = await setUp();
  phone.queueStorage.full = phone.secureStorage.full = true;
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
  phone.queueStorage.full = phone.secureStorage.full = true;
  expect(await phone.cover.switchOff(id)).toBeNull();
  expect(shown()).toMatchObject({ state: 'ending', saved: false, failure: { code: 'offline' } });
  await reconnect();
  expect((await sessions())[0].state).toBe('ended');
});

test('an off survives storage that cannot be read at launch', async () => {
  const { phone, id, shown, settled } = await covered();
  await phone.cover.switchOff(id);
  for (const storage of [phone.queueStorage, phone.secureStorage]) {
    vi.spyOn(storage, 'keys').mockRejectedValueOnce(new Error('Busy'));
  }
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
  const { phone, id, shown, notices, settled, reconnect } = await covered();
  await world.advance(72 * 3600);
  expect(shown()).toMatchObject({ state: 'off', ranOut: { session: { id } } });
  await phone.cover.switchOff(id);
  await reconnect();
  expect(notices()).toMatchObject([{ kind: 'auto_off', sessionId: id }]);

  phone.weather = OFFLINE;
  await settled(phone.cover.dismissNotice(id));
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

for (const [name, mishap] of Object.entries({
  'has dropped its connection': (storage) => (storage.full = true),
  'is reclaimed afterwards': () => undefined,
})) {
  test(`an off is billed to the tap when the first storage ${name}`, async () => {
    const { phone, id, shown, settled, sessions, reconnect } = await covered();
    phone.skewMs = 5 * HOUR_MS;
    await settled(phone.launch());
    await reconnect();
    phone.weather = OFFLINE;
    mishap(phone.queueStorage);
    await phone.cover.switchOff(id);
    phone.queueStorage.values.clear();
    await world.advance(9 * 3600);
    await settled(phone.launch());
    expect(shown()).toMatchObject({ state: 'ending', saved: true });
    await reconnect();
    expect(await sessions()).toMatchObject([{ billedHours: 1 }]);
    expect([...phone.secureStorage.values.keys()].join()).not.toContain('queue:');
  });
}

test('an off that a restored database has forgotten is sent again, and never shown as on', async () => {
  const { phone, id, shown, settled, sessions, reconnect } = await covered();
  const { home } = phone.cover.getState();
  await phone.cover.switchOff(id);
  // As the phone would be, had the server taken the off and then lost it.
  const { atMs } = phone.cover.getState().queue[0];
  for (const { values } of [phone.queueStorage, phone.secureStorage])
    values.delete(`queue:off:${id}`);
  const deliveredEnds = [{ sessionId: id, offAtMs: atMs }];
  const stored = { home: { ...home, activeSessions: [] }, offKeys: [], closings: deliveredEnds };
  phone.secureStorage.values.set('cover', JSON.stringify(stored));
  await world.advance(9 * 3600);
  await settled(phone.launch());

  const states = new Set();
  phone.cover.subscribe(() => states.add(shown().state));
  await reconnect();
  expect(states).not.toContain('on');
  expect(await sessions()).toMatchObject([{ state: 'ended', billedHours: 1 }]);
  expect(phone.cover.getState().deliveredEnds).toEqual(deliveredEnds);
});

test('an unchanged Home costs no body, yet confirms cover, and a change is seen at once', async () => {
  const { phone, rider, id, network, shown, reconnect } = await covered();
  await reconnect();
  const carry = vi.spyOn(network, 'carry');
  await world.advance(600);
  await reconnect();
  expect((await carry.mock.results[0].value).status).toBe(304);
  expect(phone.clock.now() - shown().confirmedAtMs).toBeLessThan(60_000);

  await succeeded(rider.post(`/sessions/${id}/end`, {}));
  await reconnect();
  expect(shown().state).toBe('off');
});
