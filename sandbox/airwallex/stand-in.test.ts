import { randomUUID } from 'node:crypto';
import { appendFile, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import Fastify from 'fastify';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { removeDirectory, temporaryDirectory } from '../../tests/support/temporary';
import { amountIssues, isChargeableCurrency } from '../../src/lib/domain/rates';
import { checkAmount } from './gateway';
import { OPEN } from './returns';
import { airwallexStandIn } from './stand-in';
import { TEST_CARDS } from './test-cards';

let directory, app, controls, token;

function start() {
  app = Fastify();
  const keys = { clientId: 'client', apiKey: 'key', webhookSecret: 'secret' };
  controls = airwallexStandIn(app, { directory, ...keys, webhookUrl: () => '' });
  controls.setWebhooks('absent');
}

async function send(path, payload, headers = { authorization: `Bearer ${token}` }) {
  const url = `/sandbox/airwallex/api/v1${path}`;
  const reply = await app.inject({ method: payload ? 'POST' : 'GET', url, payload, headers });
  return { http: reply.statusCode, ...reply.json() };
}
const post = (path, body) => send(`/pa${path}`, { request_id: randomUUID(), ...body });
const login = (key) =>
  send('/authentication/login', {}, { 'x-client-id': 'client', 'x-api-key': key });

/** An intent for 5.00, and the body that confirms it with a saved card. */
async function order() {
  const customer = await post('/customers/create', { merchant_customer_id: randomUUID() });
  const terms = { customer_id: customer.id, currency: 'USD', merchant_order_id: randomUUID() };
  const setup = await post('/payment_intents/create', {
    ...terms,
    merchant_order_id: 'card',
    amount: 0,
  });
  await controls.confirmCardSetup(setup.id, setup.client_secret);
  const consent = controls.consentOf(setup.id);
  const { id } = await post('/payment_intents/create', { ...terms, amount: 5 });
  const body = {
    customer_id: customer.id,
    payment_consent_id: consent.id,
    payment_method: { id: consent.payment_method.id },
    triggered_by: 'merchant',
  };
  return {
    id,
    terms,
    confirm: (more) => post(`/payment_intents/${id}/confirm`, { ...body, ...more }),
  };
}

beforeAll(async () => {
  directory = await temporaryDirectory();
  start();
  ({ token } = await login('key'));
});
afterAll(() => controls.close().then(() => removeDirectory(directory)));

test('it wants the right keys and a token', async () => {
  expect(await login('wrong')).toMatchObject({ http: 401, code: 'credentials_invalid' });
  const stranger = await send('/pa/payment_intents/int_1', undefined, {
    authorization: 'Bearer x',
  });
  expect(stranger).toMatchObject({ http: 401, code: 'unauthorized', trace_id: expect.any(String) });
});

test('a repeated request id is refused, or replayed in that mode', async () => {
  const body = { ...(await order()).terms, amount: 5, request_id: randomUUID() };
  const first = await post('/payment_intents/create', body);
  expect(await post('/payment_intents/create', body)).toMatchObject({ code: 'duplicate_request' });
  controls.setRepeats('replay');
  expect(await post('/payment_intents/create', body)).toEqual(first);
  controls.setRepeats('reject');
});

test('a decline is a 400, and its intent can be confirmed again but paid only once', async () => {
  const { id, confirm } = await order();
  expect(await confirm({ payment_method: undefined })).toMatchObject({ code: 'validation_error' });
  controls.setPayments('decline');
  expect(await confirm()).toMatchObject({ http: 400, code: 'issuer_declined' });
  expect(await send(`/pa/payment_intents/${id}`)).toMatchObject({
    status: 'REQUIRES_PAYMENT_METHOD',
    latest_payment_attempt: { status: 'FAILED' },
  });
  controls.setPayments('succeed');
  expect(await confirm()).toMatchObject({ http: 200, status: 'SUCCEEDED', captured_amount: 5 });
  expect(await confirm()).toMatchObject({ code: 'invalid_status_for_operation' });
});

test('refunds stop at what was paid', async () => {
  const { id, confirm } = await order();
  await confirm();
  const refund = (amount) => post('/refunds/create', { payment_intent_id: id, amount });
  expect(await refund(1.1)).toMatchObject({ http: 201, status: 'RECEIVED' });
  expect(await refund(3.91)).toMatchObject({ code: 'amount_above_limit' });
  expect(await refund()).toMatchObject({ amount: 3.9 });
});

test.each([
  ['used', 'duplicate_request'],
  ['free', undefined],
])('an open chargeback refuses a refund, whose id is then %s', async (ids, code) => {
  const { id, confirm, terms } = await order();
  await confirm();
  controls.setRefusedIds(ids);
  await controls.dispute(terms.merchant_order_id, '1.00', OPEN);
  const body = { payment_intent_id: id, amount: 1, request_id: randomUUID() };
  expect((await post('/refunds/create', body)).code).toBe('invalid_status_for_operation');
  await controls.decideDispute(terms.merchant_order_id, 'WON');
  expect((await post('/refunds/create', body)).code).toBe(code);
  controls.setRefusedIds('used');
});

test('it takes every currency that a rate may have, down to the smallest amount', () => {
  const letters = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
  const codes = letters.flatMap((a) => letters.flatMap((b) => letters.map((c) => a + b + c)));
  const ours = codes.filter(isChargeableCurrency);
  expect(ours.length).toBeGreaterThan(130);
  for (const code of ours) {
    const smallest = ['0.001', '0.01', '1'].find((text) => !amountIssues('', text, code).length);
    expect.soft(() => checkAmount(Number(smallest), code), code).not.toThrow();
    expect.soft(() => checkAmount(Number(smallest) / 10, code), code).toThrow('validation_error');
  }
});

test('all that was answered survives a kill in mid-write, and no card number is kept', async () => {
  const { confirm, terms } = await order();
  const request_id = randomUUID();
  await confirm({ request_id });
  const books = controls.books();
  expect(books.at(-1)).toEqual({
    kind: 'charge',
    sessionId: terms.merchant_order_id,
    amount: '5.00',
    currency: 'USD',
  });
  const file = join(directory, 'books.jsonl');
  await appendFile(file, '\n[["intent",{"id":');

  start();
  expect(await confirm({ request_id })).toMatchObject({ code: 'duplicate_request' });
  expect(controls.books()).toEqual(books);
  expect(await readFile(file, 'utf8')).not.toContain(TEST_CARDS.succeeds);
});
