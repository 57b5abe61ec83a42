import { expect, test, vi } from 'vitest';
import { empty } from '../contract/common';
import { problemFor } from '../contract/problems';
import { ApiError } from './api-error';
import { createClient } from './client';

const OK = [200, '{}'];
const REFUSED = [401, JSON.stringify(problemFor('unauthorized'))];

function setUp(replies, idToken = async (force) => (force ? 'fresh' : 'stale')) {
  const bearers = [];
  const onUnauthorized = vi.fn();
  const client = createClient({
    serverUrl: '',
    tokens: { idToken },
    clock: { startSample: () => () => undefined },
    onUnauthorized,
    async transport({ headers }) {
      bearers.push(headers.authorization);
      const [status, text] = replies.shift();
      return { status, serverTime: null, body: new Blob([text]) };
    },
  });
  const call = (options?) =>
    client.call('GET', '/home', empty, options).then(
      () => 'ok',
      ({ code }) => code,
    );
  return { call, bearers, onUnauthorized };
}

test('a 401 forces one refresh', async () => {
  const { call, bearers, onUnauthorized } = setUp([REFUSED, OK]);
  expect(await call()).toBe('ok');
  expect(bearers).toEqual(['Bearer stale', 'Bearer fresh']);
  expect(onUnauthorized).not.toHaveBeenCalled();
});

test('a second 401 signs the rider out', async () => {
  const { call, bearers, onUnauthorized } = setUp([REFUSED, REFUSED, OK]);
  expect(await call()).toBe('unauthorized');
  expect(bearers).toHaveLength(2);
  expect(onUnauthorized).toHaveBeenCalledOnce();
});

test.each([
  ['a Firebase outage', 'offline', [REFUSED], undefined],
  ['a captive portal’s 401', 'unavailable', [[401, '<h1>Log in</h1>']], undefined],
  ['a captive portal’s 200', 'bad_reply', [[200, '<h1>Log in</h1>']], undefined],
  ['no reply', 'offline', [], undefined],
  ['a refused end token', 'unauthorized', [REFUSED], { bearer: 'end_token' }],
])('%s is "%s", and signs nobody out', async (_name, code, replies, options) => {
  const { call, onUnauthorized } = setUp(replies, (force) =>
    force ? Promise.reject(new ApiError('offline')) : Promise.resolve('stale'),
  );
  expect(await call(options)).toBe(code);
  expect(onUnauthorized).not.toHaveBeenCalled();
});
