import { expect, test, vi } from 'vitest';
import captured from '../../../tests/support/phone-storage-1.0.0.json';
import withQueue from '../../../tests/support/phone-storage-2.0.0.json';
import onHold from '../../../tests/support/phone-storage-2.0.0-on-hold.json';
import { phoneStorage } from '../../../tests/support/phone-storage';
import { createCover } from './cover';
import { signedOutCover } from './trips';
import { displayedCover } from './displayed';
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

function storesOf({ queue, secure }) {
  return [queue, secure].map((stored) => {
    const texts = Object.entries(stored).map(([key, value]) => [key, JSON.stringify(value)]);
    return Object.assign(phoneStorage(), { values: new Map(texts) });
  });
}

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
  expect(state.endTokens).toMatchObject([{ endToken: 'end_1', autoOffAtMs: 1800249200000 }]);
  expect(signedOutCover(state, clock.now())).toMatchObject([
    { state: 'ending', endsAtMs: 1799999000000 },
  ]);
});

test('a Home and an off captured from version 1 are shown, copied and sent', async () => {
  const [queueStore, secureStore] = storesOf(captured);
  const [offKey, off] = Object.entries(captured.queue).find(([key]) => key.includes(':off:'));
  const { home, offKeys } = captured.secure.cover;
  const device = { wallMs: () => off.atMs + 60_000, monotonicMs: () => 0 };
  const clock = createServerClock(device, queueStore, secureStore);
  const noSignal = () => Promise.reject(new Error('No signal'));
  const api = { home: noSignal, endSession: vi.fn(noSignal) };
  const cover = createCover({ api, clock, queueStore, secureStore });
  await cover.start(Promise.resolve(true));

  const state = cover.getState();
  expect(state.home).toMatchObject(home);
  expect(home.vehicles.map((each) => displayedCover(state, each, clock.now()))).toMatchObject([
    { state: 'ending', endsAtMs: off.atMs },
    { state: 'on', autoOffAtMs: Date.parse(home.activeSessions[1].autoOffAt) },
  ]);
  await cover.sync();
  const tappedAt = new Date(off.atMs).toISOString();
  expect(api.endSession.mock.calls).toEqual([[off.sessionId, tappedAt, offKeys[0].endToken]]);
  expect(JSON.parse(secureStore.values.get(offKey))).toEqual(off);
});

// If this fails, Home or a session has gained a field that has no line in stored-format.ts.
test('version 2’s tour, hold, notices and queued off open whole, and again once rewritten', async () => {
  const [queueStore, secureStore] = storesOf(onHold);
  const { home, offKeys, news, closings } = onHold.secure.cover;
  const { hold, ...kept } = home;
  const device = { wallMs: () => Date.parse(home.asOf) + 60_000, monotonicMs: () => 0 };
  async function launch() {
    const clock = createServerClock(device, queueStore, secureStore);
    const cover = createCover({ clock, queueStore, secureStore });
    await cover.start(Promise.resolve(true));
    return cover;
  }

  const cover = await launch();
  const state = cover.getState();
  expect(state).toMatchObject({
    home: kept,
    endTokens: offKeys,
    tripUpdates: news,
    deliveredEnds: closings,
  });
  expect(JSON.stringify(state.home)).toContain(hold.reason);
  expect(home.vehicles.map((each) => displayedCover(state, each, device.wallMs()))).toMatchObject([
    { state: 'on', renewal: { state: 'booked' } },
    { state: 'ending' },
    { state: 'off', blocker: 'on_hold' },
    { state: 'off', blocker: 'on_hold' },
  ]);

  await cover.dismissNotice(news[0].session.id);
  await vi.waitFor(() => expect(JSON.parse(secureStore.values.get('cover')).format).toBe(3));
  expect((await launch()).getState().home).toEqual(state.home);
});

test('version 2’s queued off and abandon open whole', async () => {
  const [queueStore, secureStore] = storesOf(withQueue);
  const clock = createServerClock({ wallMs: Date.now, monotonicMs: () => 0 }, queueStore);
  const cover = createCover({ clock, queueStore, secureStore });
  await cover.start(Promise.resolve(true));

  const { home, endTokens, queue } = cover.getState();
  const stored = withQueue.secure.cover;
  expect(home.renewals).toMatchObject(stored.home.renewals);
  expect(endTokens).toEqual(stored.offKeys);
  expect(queue.map(({ kind }) => kind).sort()).toEqual(['abandon', 'off']);
});
