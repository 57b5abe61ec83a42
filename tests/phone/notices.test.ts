import { afterAll, beforeAll, expect, test } from 'vitest';
import { succeeded } from '../support/client';
import { coveredPhone, newPhone, OFFLINE, phoneOf } from '../support/phone-trips';
import { activate as activateElsewhere, end } from '../support/trips';
import { startWorld } from '../support/world';
import { HOUR_MS } from '../../src/lib/domain/time';
import { offQuestion } from '../../src/lib/wording/off';

let world;
beforeAll(async () => void (world = await startWorld()));
afterAll(() => world.close());

const kinds = (notices) => notices.map(({ kind }) => kind);

test('a second try behind a stuck abandon says that cover is off, and a third starts it', async () => {
  const { phone, activate, settled, sheet, shown, sessions } = await newPhone(world);
  phone.weather = { start: 'lose_reply', abandon: 'lose_request' };
  await settled(activate());
  phone.weather = { abandon: 'lose_request' };
  await settled(activate());
  expect(sheet()).toMatchObject({
    title: 'Your last try was still being cancelled',
    body: 'Cover is off, and nothing has been charged.',
  });
  phone.weather = {};
  await settled(activate());
  expect([shown().state, sheet()]).toEqual(['on', null]);
  expect((await sessions()).map(({ state }) => state)).toEqual(['active', 'failed']);
});

test('refused for cover that it cannot look at, a phone says neither on nor off', async () => {
  const { phone, rider, vehicle, activate, settled, sheet } = await newPhone(world);
  await succeeded(activateElsewhere(rider, vehicle));
  phone.weather = { home: 'lose_request' };
  await settled(activate());
  expect(sheet().kind).toBe('maybe_on_elsewhere');
});

for (const way of ['abandon', 'home']) {
  test(`"did not start" is taken back when only ${way} gets through, and across a restart`, async () => {
    const a = await newPhone(world);
    a.phone.weather = { ...OFFLINE, start: 'lose_reply' };
    await a.settled(a.activate());
    expect(kinds(a.beside())).toEqual(['not_started']);
    await phoneOf(world, a.rider, a.vehicle);
    await world.advance(4 * 3600);

    a.phone.weather = { ...OFFLINE, [way]: 'ok' };
    await a.settled(a.phone.cover.sync());
    expect([kinds(a.notices()), a.beside()]).toEqual([['did_start'], []]);
    await a.settled(a.phone.launch());
    await a.reconnect();
    expect([kinds(a.notices()), a.shown().state]).toEqual([['did_start'], 'on']);
  });
}

test('a phone whose seen lost the race to an abandon says that cover was cancelled', async () => {
  const { phone, rider, vehicle, settled, shown, notices } = await newPhone(world);
  const { id } = await succeeded(activateElsewhere(rider, vehicle));
  phone.weather = { seen: 'lose_request' };
  await settled(phone.cover.sync());
  expect(shown().state).toBe('on');
  await succeeded(rider.post(`/sessions/${id}/abandon`, {}));
  await settled(phone.cover.sync());
  expect([shown().state, kinds(notices())]).toEqual(['off', ['voided']]);
});

test('a phone that missed another’s off claims no length for the trip, then tells the truth', async () => {
  const { phone, rider, id, beside, notices, reconnect } = await coveredPhone(world);
  await world.advance(6 * 3600 - 60);
  await succeeded(end(rider, id));
  await world.advance(70 * 3600);
  expect(kinds(beside())).toEqual(['past_deadline']);
  expect(JSON.stringify(beside())).not.toContain('hours');
  expect(offQuestion(phone.cover.getState(), id, phone.clock.now()).cancelLabel).toBe('Cancel');
  await reconnect();
  expect(notices()).toMatchObject([
    { kind: 'ended_elsewhere', body: expect.stringContaining('$30.00') },
  ]);
});

test('a notice follows a bill that another phone’s earlier off has lowered', async () => {
  const a = await coveredPhone(world);
  const b = await phoneOf(world, a.rider, a.vehicle);
  await a.phone.cover.switchOff(a.id);
  await world.advance(9 * 3600);
  await b.settled(b.phone.cover.switchOff(a.id));
  expect(b.notices()[0].body).toContain('$50.00');
  await a.reconnect();
  await b.reconnect();
  for (const each of [a, b]) expect(each.notices()[0].body).toContain('$5.00');
});

test('a notice gives the cost less a credit', async () => {
  const { phone, id, notices, reconnect } = await coveredPhone(world);
  await phone.cover.switchOff(id);
  await reconnect();
  const credit = { id: crypto.randomUUID(), amount: '2.00', reason: 'Goodwill.' };
  await succeeded(world.insurer.post(`/insurer/sessions/${id}/credits`, credit));
  await reconnect();
  expect(notices()[0].body).toContain('The trip cost $3.00');
});

test('past its deadline only by a clock that was since set back, cover is not said to be off', async () => {
  const { phone, shown, beside, settled, reconnect } = await coveredPhone(world);
  for (const hours of [100, 1]) {
    phone.skewMs = hours * HOUR_MS;
    await settled(phone.launch());
    await settled(phone.cover.tick());
  }
  expect([shown().state, kinds(beside())]).toEqual(['checking', ['clock_changed']]);
  await reconnect();
  expect(shown().state).toBe('on');
});

test('shown cover whose seen the server has lost stays on, and is reported again', async () => {
  const { phone, network, id, shown, reconnect } = await coveredPhone(world);
  await world.advance(3600);
  const states = new Set();
  phone.cover.subscribe(() => states.add(shown().state));
  const { carry } = network;
  const seen = [];
  network.carry = async (request, ...rest) => {
    if (request.url.endsWith('/seen')) seen.push(request.url);
    const reply = await carry(
      { ...request, headers: { ...request.headers, 'if-none-match': '' } },
      ...rest,
    );
    const text = (await reply.body.text()).replace(/(?<=onfirmed":)true/g, 'false');
    return { ...reply, body: { text: async () => text } };
  };
  await reconnect();
  expect([...states]).toEqual(['on']);
  expect(seen).toEqual([expect.stringContaining(id)]);
  expect(phone.cover.getState().queue).toEqual([]);
});
