import { expect, test } from 'vitest';
import { phoneStorage } from '../../../tests/support/phone-storage';
import { createCover } from './cover';
import { signedOutCover } from './trips';
import { createServerClock } from './server-clock';

// What release 1.0.0 writes. Phones hold this, so never edit it: add the next format beside it.
const VERSION_1 = {
  queue: {
    clock: '{"offsetMs":5000,"lastMs":1800000000000,"trusted":true}',
    'queue:off:s1': '{"kind":"off","sessionId":"s1","userId":"u","atMs":1799999000000}',
    'queue:off:s2': '{"kind":"off","sessionId":"s2","userId":"u","atMs":null}',
    'queue:attempt:s3': '{"kind":"attempt","sessionId":"s3","userId":"u","vehicleId":"v"}',
    'queue:abandon:s4': '{"kind":"abandon","sessionId":"s4","userId":"u"}',
    'queue:seen:s5': '{"kind":"seen","sessionId":"s5","userId":"u"}',
    'queue:auto-off-notice:s6': '{"kind":"auto-off-notice","sessionId":"s6","userId":"u"}',
  },
  secure: {
    cover:
      '{"home":null,"offKeys":[{"sessionId":"s1","userId":"u","startedAtMs":1799990000000,"endToken":"end_1"}]}',
  },
};

test('what version 1 stored on a phone opens whole', async () => {
  const [queueStore, secureStore] = [VERSION_1.queue, VERSION_1.secure].map((stored) =>
    Object.assign(phoneStorage(), { values: new Map(Object.entries(stored)) }),
  );
  const clock = createServerClock({ wallMs: () => 1.8e12, monotonicMs: () => 0 }, queueStore);
  const cover = createCover({ clock, queueStore, secureStore });
  await cover.start(Promise.resolve(false));

  const state = cover.getState();
  expect(clock.now()).toBe(1.8e12 + 5000);
  expect(state.queue).toMatchObject(
    Object.values(VERSION_1.queue)
      .slice(1)
      .map((text) => JSON.parse(text)),
  );
  expect(state.offKeys[0].endToken).toBe('end_1');
  expect(signedOutCover(state, clock.now())).toMatchObject([
    { state: 'ending', endsAtMs: 1799999000000 },
  ]);
});
