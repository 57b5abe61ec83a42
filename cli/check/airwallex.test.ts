import Fastify from 'fastify';
import { afterAll, expect, test } from 'vitest';
import { OPERATIONS } from '../../sandbox/airwallex/operations';
import { airwallexStandIn } from '../../sandbox/airwallex/stand-in';
import { removeDirectory, temporaryDirectory } from '../../tests/support/temporary';
import { checkAirwallex } from './airwallex';

const directory = await temporaryDirectory();
const keys = { clientId: 'client', apiKey: 'key', webhookSecret: 'secret' };
const app = Fastify();
const standIn = airwallexStandIn(app, { directory, ...keys, webhookUrl: () => '' });
const url = `${await app.listen({ host: '127.0.0.1', port: 0 })}/sandbox/airwallex`;
afterAll(() => app.close().then(() => removeDirectory(directory)));

const check = (changes = {}) =>
  checkAirwallex({ airwallex: { url, ...keys, requestsPerSecond: 10_000, ...changes } });

test('a key with full access passes, and no request to change anything is accepted', async () => {
  const accepted = [];
  standIn.intercept(async ({ name }, perform) => {
    const answer = await perform();
    if (answer.status < 400) accepted.push(name);
    return answer;
  });
  expect(await check()).toContain('every endpoint');
  expect(accepted).toEqual([
    'login',
    'listCustomers',
    'listIntents',
    'listRefunds',
    'listDisputes',
  ]);
  standIn.intercept(null);
});

test.each(Object.entries(OPERATIONS))('a key without %s fails', async (name, { route }) => {
  standIn.denyKey(name);
  await expect(check()).rejects.toMatchObject({
    message: `The key may not call ${route}`,
    mend: expect.stringContaining('read payment disputes'),
  });
});

test('a wrong key is named as that', async () => {
  const mend = expect.stringContaining('AIRWALLEX_API_KEY');
  await expect(check({ apiKey: 'wrong' })).rejects.toMatchObject({ mend });
});
