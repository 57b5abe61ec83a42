import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { send } from '../tests/support/client';
import type { Rider } from '../tests/support/controls';
import { listOperations } from '../tests/support/operations';
import { startWorld, type World } from '../tests/support/world';

let world: World;
let rider: Rider;
beforeAll(async () => {
  world = await startWorld();
  rider = await world.rider();
});
afterAll(() => world.close());

const JSON_TYPE = { 'content-type': 'application/json' };

async function sendRaw(method: string, path: string, body: string | Buffer, headers: object) {
  const token = path.startsWith('/insurer') ? world.insurerKey : rider.token;
  const response = await fetch(`${world.url}/api/v1${path}`, {
    method: method.toUpperCase(),
    headers: { authorization: `Bearer ${token}`, ...headers },
    body: body as BodyInit,
  });
  const { code } = await response.json();
  return { status: response.status, type: response.headers.get('content-type'), code };
}

describe('bodies', () => {
  test('64 kB of JSON is read, and one byte more is not', async () => {
    const padded = (bytes: number) => '{"email":"not an address"}'.padEnd(bytes);
    expect((await sendRaw('post', '/auth/code', padded(65_536), JSON_TYPE)).status).toBe(422);
    expect((await sendRaw('post', '/auth/code', padded(65_537), JSON_TYPE)).code).toBe('too_large');
  });

  test.each([
    ['cut-off JSON', '{"email":', JSON_TYPE],
    ['no JSON at all', '', JSON_TYPE],
    ['null', 'null', JSON_TYPE],
    ['a list', '[1]', JSON_TYPE],
    ['deep nesting', '['.repeat(30_000) + ']'.repeat(30_000), JSON_TYPE],
    ['a prototype key', '{"__proto__":{"a":1}}', JSON_TYPE],
    ['bytes that are not text', Buffer.from([0xff, 0xfe, 0, 0x80]), JSON_TYPE],
    ['compressed JSON', gzipSync('{}'), { ...JSON_TYPE, 'content-encoding': 'gzip' }],
    ['plain text', 'hello', { 'content-type': 'text/plain' }],
    ['XML', '<a/>', { 'content-type': 'application/xml' }],
    ['multipart with no boundary', 'x', { 'content-type': 'multipart/form-data' }],
    ['cut-off multipart', '--b\r\nContent-', { 'content-type': 'multipart/form-data; boundary=b' }],
  ])('%s gets a 4xx problem from every route that takes a body', async (_what, body, headers) => {
    const takers = (await listOperations(world.anonymous)).filter((it) => it.bodyTypes.length > 0);
    expect(takers.length).toBeGreaterThan(8);
    for (const { name, method, path } of takers) {
      // Its body is optional, so these are good requests.
      if (name === 'POST /deletion-requests' && (body === '' || body === 'null')) continue;
      const { status, type } = await sendRaw(
        method,
        path.replace('{id}', randomUUID()),
        body,
        headers,
      );
      expect.soft(`${name} ${status} ${type}`).toMatch(/ 4\d\d application\/problem\+json/);
    }
  });
});

describe('addresses', () => {
  test.each([
    ['/api/v1/nothing', 404],
    ['/api/v1/sessions/not-an-id', 422],
    ['/api/v1/sessions/%E0%A4%A', 400],
    ['/api/v1/terms/%00', 422],
    ['/assets/missing.js', 404],
    ['/assets//missing.js', 404],
    ['/%00', 404],
    ['/sandbox/nothing', 404],
  ])('%s gets a %i problem', async (path, status) => {
    const headers = { authorization: `Bearer ${rider.token}` };
    const reply = await send('GET', world.url + path, undefined, headers);
    expect([reply.status, reply.body.status]).toEqual([status, status]);
    expect(reply.headers.get('content-type')).toContain('application/problem+json');
  });
});

describe('other origins', () => {
  const preflight = (origin: string) =>
    send('OPTIONS', `${world.url}/api/v1/vehicles/${randomUUID()}`, undefined, {
      origin,
      'access-control-request-method': 'PATCH',
      'access-control-request-headers': 'authorization',
    });

  test.each(['capacitor://localhost', 'https://localhost'])('%s may call', async (origin) => {
    const { status, headers } = await preflight(origin);
    expect([status, headers.get('access-control-allow-origin')]).toEqual([204, origin]);
    expect(headers.get('access-control-allow-methods')).toContain('PATCH');

    const refusal = await send('GET', `${world.url}/api/v1/home`, undefined, { origin });
    expect(refusal.headers.get('access-control-allow-origin')).toBe(origin);
    expect(refusal.headers.get('access-control-expose-headers')).toContain('server-time');
    expect(refusal.headers.get('server-time')).toMatch(/^\d{4}-.*Z$/);
  });

  test.each(['https://elsewhere.example', 'https://localhost.example', 'http://localhost', 'null'])(
    '%s may not',
    async (origin) => {
      expect((await preflight(origin)).headers.get('access-control-allow-origin')).toBeNull();
    },
  );
});

test('a request is logged once, by its pattern, with nothing that identifies anyone', async () => {
  const id = randomUUID();
  await rider.get(`/vehicles/${id}?plate=AB12CDE`);
  const logged = () => world.logs.map((line) => JSON.parse(line));
  await expect
    .poll(() => logged().filter((it) => it.method === 'GET' && it.route === '/api/v1/vehicles/:id'))
    .toMatchObject([{ status: 404, durationMs: expect.any(Number) }]);
  for (const mark of [id, 'AB12CDE', rider.userId, rider.email, rider.token, '127.0.0.1']) {
    expect(world.logs.join('')).not.toContain(mark);
  }
});

test('only large replies are compressed, and none may be cached', async () => {
  const [small, large] = await Promise.all([rider.get('/profile'), rider.get('/openapi.json')]);
  expect(small.headers.get('content-encoding')).toBeNull();
  expect(large.headers.get('content-encoding')).toBe('gzip');
  expect(small.headers.get('cache-control')).toBe('no-store');
});

test('the OpenAPI document describes uploads, refusals and who may call', async () => {
  const { paths, components } = (await world.anonymous.get('/openapi.json')).body;
  const { requestBody, responses, security } = paths['/api/v1/sessions'].post;
  expect(requestBody.content['multipart/form-data'].schema.required).toContain('photoRear');
  expect(responses.default.content).toEqual({
    'application/problem+json': { schema: { $ref: '#/components/schemas/Problem' } },
  });
  expect(components.schemas.Problem.required).toContain('code');
  expect(security).toEqual([{ rider: [] }]);
  expect(components.securitySchemes.rider).toMatchObject({ scheme: 'bearer' });
});
