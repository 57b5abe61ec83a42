import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { succeeded, type Client, type Reply } from '../../tests/support/client';
import type { Rider } from '../../tests/support/controls';
import { listOperations, type Operation } from '../../tests/support/operations';
import { activate, addVehicle, approvedVehicle, end, form } from '../../tests/support/trips';
import { startWorld, type World } from '../../tests/support/world';

let world: World;
let operations: Operation[];
let owner: Rider;
let owned: Awaited<ReturnType<typeof ownEverything>>;

async function ownEverything(rider: Rider) {
  const approved = await approvedVehicle(world, rider);
  const covered = await approvedVehicle(world, rider);
  return {
    approved,
    pending: await addVehicle(rider),
    session: await succeeded(activate(rider, covered)),
    card: (await succeeded(rider.get('/payment-methods'))).items[0],
    setup: await succeeded(rider.post('/card-setups', {})),
    profile: await succeeded(rider.get('/profile')),
  };
}

beforeAll(async () => {
  world = await startWorld();
  operations = await listOperations(world.anonymous);
  owner = await world.rider();
  owned = await ownEverything(owner);
});
afterAll(() => world.close());

const session = (action = '') => `/sessions/${owned.session.id}${action}`;

/** What a stranger tries on each rider route, and the status that it gets. */
const ATTEMPTS: Record<string, [number, (stranger: Client) => Promise<Reply>]> = {
  'GET /home': [200, (s) => s.get('/home')],
  'GET /profile': [200, (s) => s.get(`/profile?userId=${owner.userId}`)],
  'PUT /profile': [
    200,
    async (s) =>
      s.put('/profile', { ...(await s.get('/profile')).body, userId: owner.userId, fullName: 'B' }),
  ],
  'GET /vehicles': [200, (s) => s.get('/vehicles')],
  'POST /vehicles': [422, (s) => s.post('/vehicles', form({ userId: owner.userId }))],
  'GET /vehicles/{id}': [404, (s) => s.get(`/vehicles/${owned.pending.id}`)],
  'PATCH /vehicles/{id}': [404, (s) => s.patch(`/vehicles/${owned.pending.id}`, { model: 'B' })],
  'POST /vehicles/{id}/changes': [
    404,
    (s) => s.post(`/vehicles/${owned.approved.id}/changes`, { model: 'B' }),
  ],
  'DELETE /vehicles/{id}': [404, (s) => s.delete(`/vehicles/${owned.pending.id}`)],
  'GET /photos/{id}': [404, (s) => s.get(owned.session.photoFrontUrl)],
  'GET /payment-methods': [200, (s) => s.get('/payment-methods')],
  'POST /card-setups': [201, (s) => s.post('/card-setups', { userId: owner.userId })],
  'POST /card-setups/{id}/complete': [
    404,
    (s) => s.post(`/card-setups/${owned.setup.id}/complete`, {}),
  ],
  'PUT /payment-methods/{id}/default': [
    404,
    (s) => s.put(`/payment-methods/${owned.card.id}/default`, {}),
  ],
  'DELETE /payment-methods/{id}': [404, (s) => s.delete(`/payment-methods/${owned.card.id}`)],
  'POST /sessions': [404, (s) => activate(s, owned.approved)],
  'POST /sessions/{id}/renewal': [
    404,
    (s) =>
      activate({ ...s, post: (_path, body) => s.post(session('/renewal'), body) }, owned.approved, {
        vehicleId: undefined,
      }),
  ],
  'POST /debts/retry': [200, (s) => s.post('/debts/retry', { userId: owner.userId })],
  'GET /sessions': [200, (s) => s.get(`/sessions?vehicleId=${owned.session.vehicleId}`)],
  'GET /sessions/{id}': [404, (s) => s.get(session())],
  'POST /sessions/{id}/end': [404, (s) => end(s, owned.session.id)],
  'POST /sessions/{id}/seen': [404, (s) => s.post(session('/seen'), {})],
  'POST /sessions/{id}/abandon': [404, (s) => s.post(session('/abandon'), {})],
  'POST /sessions/{id}/auto-off-notice': [404, (s) => s.post(session('/auto-off-notice'), {})],
  'GET /history': [200, (s) => s.get(`/history?vehicleId=${owned.session.vehicleId}`)],
  'GET /statements/{year}': [200, (s) => s.get(`/statements/${new Date().getFullYear()}`)],
  'POST /document-links': [
    404,
    (s) => s.post('/document-links', { kind: 'certificate', sessionId: owned.session.id }),
  ],
  'PATCH /profile': [200, (s) => s.patch('/profile', { userId: owner.userId, fullName: 'B' })],
  'GET /account/export': [200, (s) => s.get(`/account/export?userId=${owner.userId}`)],
  'POST /account/sign-out-everywhere': [
    200,
    (s) => s.post('/account/sign-out-everywhere', { userId: owner.userId }),
  ],
  'GET /account/phone-token': [200, (s) => s.get('/account/phone-token')],
  'POST /account/confirmation/code': [200, (s) => s.post('/account/confirmation/code', {})],
  'POST /account/confirmation/verify': [
    400,
    (s) => s.post('/account/confirmation/verify', { code: '000000' }),
  ],
  'POST /account/email/code': [200, (s) => s.post('/account/email/code', { email: owner.email })],
  'POST /account/email/verify': [
    400,
    (s) => s.post('/account/email/verify', { email: owner.email, code: '000000' }),
  ],
  'POST /deletion-requests/withdrawal': [
    200,
    (s) => s.post('/deletion-requests/withdrawal', { userId: owner.userId }),
  ],
  'GET /deletion-requests': [200, (s) => s.get('/deletion-requests')],
  'POST /deletion-requests': [201, (s) => s.post('/deletion-requests', { userId: owner.userId })],
};

async function admitted(client: Client, tried: Operation[]): Promise<string[]> {
  expect(tried).not.toEqual([]);
  const names = [];
  for (const { name, method, path } of tried) {
    const id = path.startsWith('/sessions') ? owned.session.id : randomUUID();
    const reply = await client[method](path.replace('{id}', id), method === 'get' ? undefined : {});
    if (reply.status !== 401 || reply.body.code !== 'unauthorized') names.push(name);
  }
  return names;
}
const guarded = (against = '') =>
  operations.filter(({ schemes }) => schemes.length > 0 && !schemes.includes(against));

test('only these routes are public', () => {
  const open = operations.filter(({ schemes }) => schemes.length === 0);
  expect(open.map(({ name }) => name).sort()).toEqual([
    'GET /config',
    'GET /deletion-receipts/{id}',
    'GET /help',
    'GET /terms/{version}',
    'POST /auth/code',
    'POST /auth/verify',
    'POST /webhooks/airwallex',
  ]);
});

test('every other route refuses no token and a made-up one', async () => {
  expect(await admitted(world.anonymous, guarded())).toEqual([]);
  expect(await admitted(world.client('made.up.token'), guarded())).toEqual([]);
});

test('no kind of token opens another kind’s routes', async () => {
  const insurers = operations.filter(({ path }) => path.startsWith('/insurer/'));
  expect(await admitted(owner, insurers)).toEqual([]);
  expect(await admitted(world.insurer, guarded('insurer'))).toEqual([]);
  expect(await admitted(world.client(owned.session.endToken), guarded('end-token'))).toEqual([]);
});

test('every rider route is tried with another rider’s token', () => {
  const riders = operations.filter(({ schemes }) => schemes.includes('rider'));
  expect(Object.keys(ATTEMPTS).sort()).toEqual(riders.map(({ name }) => name).sort());
});

test.each(Object.keys(ATTEMPTS))('%s shows and changes nothing of another rider', async (name) => {
  const ownerSees = async () => ({
    ...(await succeeded(owner.get('/home'))),
    asOf: null,
    profile: await succeeded(owner.get('/profile')),
  });
  const before = await ownerSees();
  const [status, attempt] = ATTEMPTS[name]!;

  const reply = await attempt(await world.rider());

  expect(reply.status).toBe(status);
  const { profile, session, card, pending } = owned;
  for (const mark of [owner.userId, profile.nationalId, session.id, card.id, pending.vin]) {
    expect(JSON.stringify(reply.body)).not.toContain(mark);
  }
  expect(await ownerSees()).toEqual(before);
});
