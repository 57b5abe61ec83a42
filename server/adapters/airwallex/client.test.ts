import { once } from 'node:events';
import { createServer } from 'node:http';
import fc from 'fast-check';
import { afterEach, expect, test } from 'vitest';
import { createAirwallexProcessor } from './processor';
import { intent, toMajor } from './replies';

const INTENT = { id: 'int_1', status: 'SUCCEEDED', amount: 5, currency: 'USD' };

let server;
afterEach(() => void server?.close().closeAllConnections());

/** A processor whose calls get `answer`'s [status, body], and whose logins get token-1, token-2… */
async function connect(answer, acceptsKeys = true) {
  const [logins, calls] = [[], []];
  server = createServer((request, response) => {
    const isLogin = request.url === '/api/v1/authentication/login';
    (isLogin ? logins : calls).push(request);
    const login = acceptsKeys
      ? [201, { token: `token-${logins.length}` }]
      : [401, { code: 'credentials_invalid' }];
    const [status, body] = isLogin ? login : answer(request);
    response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;
  const keys = { clientId: 'client', apiKey: 'key', webhookSecret: 'secret' };
  const processor = createAirwallexProcessor({ url, ...keys, requestsPerSecond: 1000 });
  return { processor, logins, calls };
}

test('calls share one login, and name the API version', async () => {
  const { processor, logins, calls } = await connect(() => [200, INTENT]);
  await Promise.all([processor.readIntent('int_1'), processor.urgent().readIntent('a/b')]);
  await processor.readIntent('int_1');
  expect(logins).toHaveLength(1);
  expect(logins[0].headers).toMatchObject({ 'x-client-id': 'client', 'x-api-key': 'key' });
  expect(calls.map(({ url }) => url)).toContain('/api/v1/pa/payment_intents/a%2Fb');
  for (const { headers } of calls) {
    expect(headers).toMatchObject({
      authorization: 'Bearer token-1',
      'x-api-version': '2026-08-21',
    });
  }
});

test('a dead token is replaced once for all the calls that met it', async () => {
  const { processor, logins } = await connect(({ headers }) =>
    headers.authorization === 'Bearer token-1' ? [401, { code: 'unauthorized' }] : [200, INTENT],
  );
  const read = await Promise.all([1, 2, 3].map(() => processor.readIntent('int_1')));
  expect(read.map(({ state }) => state)).toEqual(['paid', 'paid', 'paid']);
  expect(logins).toHaveLength(2);
});

test('wrong keys are reported without a login for every call', async () => {
  const { processor, logins } = await connect(() => [200, INTENT], false);
  for (let call = 0; call < 3; call += 1) {
    const refusal = { kind: 'rejected', code: 'credentials_invalid' };
    await expect(processor.readIntent('int_1')).rejects.toMatchObject(refusal);
  }
  expect(logins).toHaveLength(1);
});

test.each([
  [200, '<html>'],
  [200, { id: 'int_1' }],
  [200, { ...INTENT, amount: 5.001 }],
  [400, '<html>'],
  [502, '<html>'],
  [500, { code: 'issuer_declined' }],
])('a %i with %j leaves the outcome unknown', async (status, body) => {
  const { processor } = await connect(() => [status, body]);
  await expect(processor.readIntent('int_1')).rejects.toMatchObject({ kind: 'unknown' });
});

test('a list is read to its last page with its filter', async () => {
  const { processor } = await connect(({ url }) => {
    const query = new URLSearchParams(url.split('?')[1]);
    const id = `${query.get('merchant_order_id')} ${query.get('page_num')}`;
    return [200, { has_more: query.get('page_num') === '0', items: [{ ...INTENT, id }] }];
  });
  expect((await processor.findIntents('trip')).map(({ id }) => id)).toEqual(['trip 0', 'trip 1']);
});

test('every amount survives the trip through a JSON number', () => {
  const amounts = fc.record({
    minor: fc.oneof(fc.nat(100_000), fc.integer({ min: 0, max: 10 ** 14 - 1 })),
    currency: fc.constantFrom('JPY', 'USD', 'KWD'),
  });
  const survives = (amount) => {
    const sent = JSON.stringify({ ...INTENT, amount: toMajor(amount), currency: amount.currency });
    return intent.parse(JSON.parse(sent)).amountMinor === amount.minor;
  };
  fc.assert(fc.property(amounts, survives), { seed: 1, numRuns: 2000 });
});
