import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createThrottle } from './throttle';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function throttled(requestsPerSecond) {
  const throttle = createThrottle(requestsPerSecond);
  const startMs = Date.now();
  const sent = [];
  const send = (endpoint, { urgent = false, status = 200, takesMs = 0 } = {}) =>
    throttle.send(endpoint, urgent, async () => {
      sent.push({ endpoint, urgent, atMs: Date.now() - startMs });
      if (takesMs > 0) await new Promise((resolve) => setTimeout(resolve, takesMs));
      return { status };
    });
  return { send, sent };
}

const busiestSecond = (sent) =>
  Math.max(
    ...sent.map(({ atMs }) => sent.filter((s) => s.atMs >= atMs && s.atMs < atMs + 1000).length),
  );

test('one endpoint gets a fifth of the allowance', async () => {
  const { send, sent } = throttled(100);
  for (let call = 0; call < 90; call += 1) void send('create');
  await vi.runAllTimersAsync();
  expect([sent.length, busiestSecond(sent)]).toEqual([90, 20]);
});

test('all endpoints together keep to the allowance, with half of it in flight', async () => {
  const { send, sent } = throttled(100);
  for (let call = 0; call < 300; call += 1) void send(`endpoint ${call % 10}`, { takesMs: 100 });
  await vi.advanceTimersByTimeAsync(50);
  expect(sent).toHaveLength(50);
  await vi.runAllTimersAsync();
  expect([sent.length, busiestSecond(sent)]).toEqual([300, 100]);
});

test('a waiting rider goes ahead of a backlog', async () => {
  const { send, sent } = throttled(20);
  for (let call = 0; call < 100; call += 1) void send('create');
  void send('create', { urgent: true });
  await vi.runAllTimersAsync();
  expect(sent.find(({ urgent }) => urgent).atMs).toBeLessThanOrEqual(1000);
});

test('each 429 doubles the pause, up to 16 seconds, until a call gets through', async () => {
  const { send, sent } = throttled(1000);
  for (const status of [429, 429, 429, 429, 429, 429, 200, 429, 200]) {
    const count = sent.length;
    const sending = send('create', { status });
    await vi.advanceTimersByTimeAsync(0);
    while (sent.length === count) await vi.advanceTimersToNextTimerAsync();
    await sending;
  }
  const gapsMs = sent.slice(1).map(({ atMs }, index) => atMs - sent[index].atMs);
  [1000, 2000, 4000, 8000, 16_000, 16_000, 0, 1000].forEach((pauseMs, index) => {
    expect(gapsMs[index]).toBeGreaterThanOrEqual(pauseMs);
    expect(gapsMs[index]).toBeLessThanOrEqual(pauseMs * 1.25 + 2);
  });
});
