import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { beforeAll, describe, expect, test } from 'vitest';
import { referenceOf } from '../../src/lib/domain/session';
import { succeeded } from '../../tests/support/client';
import { freshEmail, type Rider } from '../../tests/support/controls';
import { DAY_S, HOUR_S, useWorld, world } from '../../tests/support/shared-world';
import { startTrip } from '../../tests/support/started-trip';
import { activate, addVehicle, approvedVehicle } from '../../tests/support/trips';
import { cases } from '../db/schema/cases';
import { openCase } from '../cases/cases';

useWorld();

const search = (q: string, more = {}) =>
  succeeded(world.insurer.get(`/insurer/riders?${new URLSearchParams({ q, ...more })}`));
const found = async (q: string) => (await search(q)).items.map(({ id }) => id);
const path = ({ userId }: Rider, rest = '') => `/insurer/riders/${userId}${rest}`;
const actionsOn = async ({ userId }: Rider) =>
  (await succeeded(world.insurer.get(`/insurer/audit?subjectId=${userId}`))).items
    .map(({ action }) => action)
    .filter((action) => action !== 'identity.read');

async function riderWith(profile: object, email?: string): Promise<Rider> {
  const rider = await world.rider(email);
  await succeeded(rider.patch('/profile', profile));
  return rider;
}

describe('search', () => {
  const riders: Record<string, Rider> = {};
  beforeAll(async () => {
    riders.latin = await riderWith(
      { fullName: 'Zoë Marie O’Brien-Łasek', phone: '+44 7700 900123' },
      'z.ob+moto@müller.example',
    );
    riders.cyrillic = await riderWith({ fullName: 'Олена Шевченко', phone: '090-1234-5678' });
    riders.japanese = await riderWith({ fullName: '山田 太郎' });
    riders.hebrew = await riderWith({ fullName: 'נועה כהן' });
    await addVehicle(riders.hebrew, { plate: 'ВС 4821 КА' });
  });

  test.each([
    ['latin', ' Z.OB+moto@xn--mller-kva.example '],
    ['latin', 'z.ob+moto@mül'],
    ['latin', 'zoe'],
    ['latin', 'ZOË ŁASEK'],
    ['latin', 'lasek, zoe'],
    ['latin', "O'Brien"],
    ['latin', 'obrien-las'],
    ['latin', '07700 900123'],
    ['latin', '+44 (0)7700 900123'],
    ['latin', '0044 7700900123'],
    ['latin', '900123'],
    ['cyrillic', 'ШЕВЧЕНКО олена'],
    ['cyrillic', '０９０ー１２３４ー５６７８'],
    ['japanese', '山田太郎'],
    ['japanese', '太郎'],
    ['hebrew', 'כהן'],
    ['hebrew', 'bc4821ka'],
  ])('finds the %s rider by “%s”', async (who, typed) => {
    expect(await found(typed)).toEqual([riders[who].userId]);
  });

  test.each(['%', '_', "'; --", '\\', '#', 'nobody at all', randomUUID()])(
    'finds nobody by “%s”',
    async (typed) => expect(await found(typed)).toEqual([]),
  );

  test('finds a rider by id, by a receipt’s reference, and by a plate that only a trip still has', async () => {
    const trip = await startTrip({ plate: 'GONE 42' });
    await trip.off();
    await succeeded(trip.rider.delete(`/vehicles/${trip.vehicleId}`));
    for (const typed of [trip.userId, referenceOf(trip.id).toLowerCase(), 'gone42']) {
      expect(await found(typed)).toEqual([trip.userId]);
    }
  });

  test('pages through each rider once, and follows a change of name', async () => {
    const named = [];
    for (const fullName of ['Quill Quince', 'Quince', 'Ann Quill Quirk', 'Quirk Quill']) {
      named.push(await riderWith({ fullName }));
    }
    await addVehicle(named[3], { plate: 'QUI' });
    const paged = [];
    let page = { nextCursor: '' };
    do {
      page = await search('qui', { limit: '1', cursor: page.nextCursor });
      paged.push(...page.items.map(({ id }) => id));
    } while (page.nextCursor);
    expect(paged[0]).toBe(named[3].userId);
    expect(paged.sort()).toEqual(named.map(({ userId }) => userId).sort());

    await succeeded(named[1].patch('/profile', { fullName: 'Medlar' }));
    expect([await found('quince'), await found('medlar')]).toEqual([
      [named[0].userId],
      [named[1].userId],
    ]);
    expect((await world.insurer.get('/insurer/riders?cursor=7')).status).toBe(422);
  });
});

test('one record has the rider’s vehicles, running cover, debts and doubts', async () => {
  const late = await startTrip();
  const running = await startTrip({ rider: late.rider });
  await world.advance(2 * HOUR_S);
  await world.faults({ payments: 'decline' });
  await late.off(0);
  await world.advance(0);
  await world.faults({});
  expect(await succeeded(world.insurer.get(path(late.rider)))).toMatchObject({
    email: late.rider.email,
    hold: null,
    holder: { nationalId: expect.any(String) },
    vehicles: [{ id: late.vehicleId }, { id: running.vehicleId }],
    activeSessions: [{ id: running.id }],
    debts: [{ sessionId: late.id, amount: '5.00' }],
    doubts: [{ sessionId: late.id, kind: 'late_off' }],
  });
  await running.off();
});

test('a hold bars switching on, leaves off alone, and is lifted', async () => {
  const trip = await startTrip();
  const { rider } = trip;
  const spare = await approvedVehicle(world, rider);
  const held = await succeeded(world.insurer.put(path(rider, '/hold'), { reason: 'Call us' }));
  expect(held.hold).toMatchObject({ cause: 'insurer', reason: 'Call us' });
  expect((await activate(rider, spare)).body.code).toBe('on_hold');
  expect((await trip.off()).state).toBe('ended');

  expect((await succeeded(world.insurer.delete(path(rider, '/hold')))).hold).toBeNull();
  expect((await activate(rider, spare)).status).toBe(201);
  expect(await actionsOn(rider)).toEqual(['rider.released', 'rider.held']);
});

test('signing a rider out stops their token, but not their off', async () => {
  const trip = await startTrip();
  await succeeded(world.insurer.post(path(trip.rider, '/sign-out')));
  expect((await trip.rider.get('/home')).status).toBe(401);
  const off = await world.client(trip.endToken).post(`/sessions/${trip.id}/end`, {});
  expect(off.body.state).toBe('ended');
  expect(await actionsOn(trip.rider)).toEqual(['rider.signed_out']);
});

test('a change of address moves the account, and never onto another’s', async () => {
  const [rider, other, email] = [await world.rider(), await world.rider(), freshEmail()];
  expect((await world.insurer.put(path(rider, '/email'), { email: other.email })).status).toBe(409);
  await succeeded(world.insurer.put(path(rider, '/email'), { email: ` ${email.toUpperCase()}` }));
  expect((await rider.get('/home')).status).toBe(401);
  expect((await world.signIn(email)).userId).toBe(rider.userId);
  expect([await found(email), await found(rider.email)]).toEqual([[rider.userId], []]);
  expect(await actionsOn(rider)).toEqual(['rider.email_changed']);
});

test('the export is a download that holds the hold, and is audited', async () => {
  const rider = await world.rider();
  await world.insurer.put(path(rider, '/hold'), { reason: 'A matter of papers' });
  const { body, headers } = await world.insurer.get(path(rider, '/export'));
  expect(headers.get('content-disposition')).toContain('attachment');
  expect(body).toMatchObject({
    account: { email: rider.email },
    holds: [{ reason: 'A matter of papers' }],
  });
  expect(await actionsOn(rider)).toEqual(['rider.exported', 'rider.held']);
  expect((await world.insurer.get(`/insurer/riders/${randomUUID()}/export`)).status).toBe(404);
});

test('erasure, or for a rider who had cover the purge, leaves nothing to search, no hold and no case', async () => {
  const [never, covered] = [
    await riderWith({ fullName: 'Yarrow' }),
    await riderWith({ fullName: 'Yew' }),
  ];
  await (await startTrip({ rider: covered })).off();
  for (const rider of [never, covered]) {
    const { userId } = rider;
    if (rider === covered) await world.insurer.put(path(rider, '/hold'), { reason: 'Call us' });
    await openCase(world.ctx, world.ctx.db, { kind: 'doubts', userId, evidence: {} });
    await succeeded(rider.post('/deletion-requests', {}));
  }
  const kept = async ({ userId }: Rider) => [
    await world.ctx.db.$count(sql`rider_search_terms`, sql`user_id = ${userId}`),
    await world.ctx.db.$count(sql`holds`, sql`user_id = ${userId}`),
    await world.ctx.db.$count(cases, sql`user_id = ${userId}`),
  ];
  await world.advance(8 * DAY_S);
  expect([await kept(never), await kept(covered)]).toEqual([
    [0, 0, 0],
    [1, 1, 1],
  ]);
  expect((await search('yew')).items).toMatchObject([{ id: covered.userId, email: null }]);
  expect((await world.insurer.put(path(never, '/hold'), { reason: 'Late' })).body.code).toBe(
    'rider_erased',
  );

  await succeeded(world.insurer.patch('/insurer/config', { retentionDays: 1 }));
  await world.advance(2 * DAY_S);
  expect(await kept(covered)).toEqual([0, 0, 0]);
});
