import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { Webhook } from 'standardwebhooks';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { activate, addVehicle, approvedVehicle, end } from '../../tests/support/trips';
import { startWorld, type World } from '../../tests/support/world';
import { openCase } from '../cases/cases';
import { webhookEndpoint } from '../db/schema/insurer';
import { createKeyring } from '../keyring';
import { listInsurerKeys } from './keys';
import { readEndpoint, resealWebhookSecret, setEndpoint } from './webhook-endpoint';

let world: World;
let url: string;
let secret: string;
let answer: number;
let deliveries;

const receiver = createServer(async (request, response) => {
  deliveries.push({ path: request.url, headers: request.headers, body: await text(request) });
  response.writeHead(answer, { location: '/elsewhere' }).end();
});

beforeAll(async () => {
  world = await startWorld();
  await once(receiver.listen(0, '127.0.0.1'), 'listening');
  url = `http://127.0.0.1:${receiver.address().port}/hook`;
});
beforeEach(async () => {
  [answer, deliveries] = [204, []];
  ({ secret } = (await world.insurer.put('/insurer/webhook', { url })).body);
});
afterAll(async () => {
  await world.close();
  receiver.close();
});

/** Runs what is due, and returns the events delivered since the last call, verified. */
async function events() {
  await world.advance(0);
  return deliveries.splice(0).map(({ body, headers }) => new Webhook(secret).verify(body, headers));
}

test('a vehicle’s deletion is delivered, although nothing of the vehicle is left', async () => {
  const rider = await world.rider();
  const { id } = await addVehicle(rider);
  await events();
  await rider.delete(`/vehicles/${id}`);
  expect(await events()).toMatchObject([{ type: 'vehicle.deleted', subjectId: id, data: null }]);
});

test('a rider’s whole story reaches the insurer, signed', async () => {
  const rider = await world.rider();
  const vehicle = await approvedVehicle(world, rider);
  const [submitted] = await events();
  expect(submitted).toMatchObject({
    type: 'vehicle.submitted',
    data: { id: vehicle.id, flags: [] },
  });
  expect(submitted.data).not.toHaveProperty('holder');

  const session = (await activate(rider, vehicle)).body;
  const { id, photoFrontUrl, photoRearUrl } = session;
  const started = await events();
  expect(started).toMatchObject([
    { type: 'session.started', data: { id, photoFrontUrl, photoRearUrl } },
  ]);
  expect(JSON.stringify(started)).not.toContain(session.endToken);

  await world.advance(3600);
  await end(rider, id, session.startedAt);
  expect((await events()).sort((a, b) => a.type.localeCompare(b.type))).toMatchObject([
    { type: 'charge.settled', data: { id, chargeStatus: 'paid', amount: '5.00' } },
    { type: 'session.ended', data: { id, late: true } },
  ]);

  const abandoned = (await activate(rider, vehicle)).body;
  await events();
  await rider.post(`/sessions/${abandoned.id}/abandon`, {});
  expect(await events()).toMatchObject([
    { type: 'session.failed', data: { id: abandoned.id, late: false } },
  ]);

  const request = (await rider.post('/deletion-requests', {})).body;
  expect(await events()).toMatchObject([
    { type: 'deletion.requested', timestamp: request.requestedAt, data: request },
  ]);
});

test('a hold and a case are delivered as the list of events has them, under the same ids', async () => {
  const { userId } = await world.rider();
  await world.insurer.put(`/insurer/riders/${userId}/hold`, { reason: 'Call us' });
  await openCase(world.ctx, world.ctx.db, { kind: 'doubts', userId, evidence: { doubts: [] } });
  await world.advance(0);
  const ids = deliveries.map(({ headers }) => headers['webhook-id']);
  const listed = (await world.insurer.get('/insurer/events?limit=200')).body.items.slice(-2);
  expect(listed.map(({ type }) => type)).toEqual(['rider.held', 'case.opened']);
  expect(new Set(ids)).toEqual(new Set(listed.map(({ id }) => id)));
  expect(new Set(await events())).toEqual(
    new Set(listed.map((event) => ({ ...event, cursor: undefined }))),
  );
});

test.each([500, 307])('a %i is retried under one id until it is accepted', async (status) => {
  answer = status;
  await addVehicle(await world.rider());
  await world.advance(0);
  answer = 200;
  await world.advance(3600);
  const attempts = [...deliveries];
  await world.advance(7200);

  expect(attempts.length).toBeGreaterThanOrEqual(2);
  expect(deliveries).toEqual(attempts);
  expect(new Set(attempts.map(({ path, headers }) => path + headers['webhook-id'])).size).toBe(1);
  expect(attempts[0].path).toBe('/hook');
});

test('with no endpoint, nothing is sent, then or later', async () => {
  await world.insurer.delete('/insurer/webhook');
  expect((await world.insurer.get('/insurer/webhook')).body).toEqual({ url: null });
  const logged = world.logs.length;
  await addVehicle(await world.rider());
  await world.advance(0);
  await world.insurer.put('/insurer/webhook', { url });
  await world.advance(7200);
  expect(deliveries).toEqual([]);
  expect(JSON.stringify(world.logs.slice(logged))).not.toContain('A job failed');
});

test('the insurer’s own secret signs, and is neither shown again nor stored in the clear', async () => {
  secret = `whsec_${randomBytes(64).toString('base64')}`;
  expect((await world.insurer.put('/insurer/webhook', { url, secret })).status).toBe(200);
  await addVehicle(await world.rider());
  expect(await events()).toHaveLength(1);
  expect((await world.insurer.get('/insurer/webhook')).body).toEqual({ url });
  expect(JSON.stringify(await world.ctx.db.select().from(webhookEndpoint))).not.toContain(
    secret.slice(6),
  );
});

test('an endpoint must be https, or loopback http in the sandbox alone', async () => {
  for (const [field, body] of [
    ['url', { url: 'http://insurer.invalid/hook' }],
    ['url', { url: url.replace('//', '//user:password@') }],
    ['url', { url: url.replace('http', 'ftp') }],
    ['url', { url: 'nonsense' }],
    ['secret', { url, secret: 'whsec_c2hvcnQ=' }],
  ]) {
    expect((await world.insurer.put('/insurer/webhook', body)).body.errors[0].field).toBe(field);
  }
  const production = { ...world.ctx, config: { ...world.ctx.config, mode: 'production' } };
  const [key] = await listInsurerKeys(world.ctx.db);
  await expect(setEndpoint(production, { url }, key.id)).rejects.toThrow('invalid_input');
});

test('after resealing, the secret opens without the old data key', async () => {
  const { config } = world.ctx;
  const newKey = randomBytes(32);
  const withKeys = (keys) => ({ ...world.ctx, keyring: createKeyring(config.secret, keys) });
  const rotating = withKeys([newKey, ...config.dataKeys]);
  expect([await resealWebhookSecret(rotating), await resealWebhookSecret(rotating)]).toEqual([
    1, 0,
  ]);
  expect(await readEndpoint(withKeys([newKey]))).toEqual({ url, secret });
});
