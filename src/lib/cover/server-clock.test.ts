import fc from 'fast-check';
import { expect, test } from 'vitest';
import { phoneStorage } from '../../../tests/support/phone-storage';
import { HOUR_MS, MINUTE_MS } from '../domain/time';
import { createServerClock } from './server-clock';

function phone(skewMs) {
  const time = { trueMs: 1.8e12, awakeMs: 0, skewMs };
  const storage = phoneStorage();
  const device = { wallMs: () => time.trueMs + time.skewMs, monotonicMs: () => time.awakeMs };
  return {
    time,
    async launch() {
      const clock = createServerClock(device, storage);
      await clock.load();
      return clock;
    },
    pass(ms, asleep = false) {
      time.trueMs += ms;
      if (!asleep) time.awakeMs += ms;
    },
  };
}

test('a steadily wrong clock changes nothing, through sleep and restarts', async () => {
  const spell = fc.record({
    ms: fc.nat(80 * HOUR_MS),
    asleep: fc.boolean(),
    restart: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: -1e10, max: 1e10 }),
      fc.array(spell),
      async (skewMs, spells) => {
        const { time, launch, pass } = phone(skewMs);
        let clock = await launch();
        clock.startSample()(time.trueMs);
        for (const { ms, asleep, restart } of spells) {
          await clock.save();
          pass(ms, asleep);
          if (restart) clock = await launch();
          expect([clock.now(), clock.isTrusted()]).toEqual([time.trueMs, true]);
        }
      },
    ),
    { seed: 4 },
  );
});

test('winding the clock back while the app runs loses no time, then or after a restart', async () => {
  const { time, launch, pass } = phone(0);
  const clock = await launch();
  pass(MINUTE_MS);
  time.skewMs = -5 * HOUR_MS;
  expect(clock.now()).toBe(time.trueMs);
  await clock.save();
  pass(HOUR_MS, true);
  expect([clock.now(), (await launch()).now()]).toEqual([time.trueMs, time.trueMs]);
});

test('wound back across a restart, it is not trusted until the server answers', async () => {
  const { time, launch, pass } = phone(0);
  await (await launch()).save();
  const storedMs = time.trueMs;
  pass(HOUR_MS);
  time.skewMs = -3 * HOUR_MS;

  await (await launch()).save();
  const clock = await launch();
  expect([clock.now(), clock.isTrusted()]).toEqual([storedMs, false]);
  clock.startSample()(time.trueMs);
  expect([clock.now(), clock.isTrusted()]).toEqual([time.trueMs, true]);
});

test('a reply that was held up for hours does not set the clock back', async () => {
  const { time, launch, pass } = phone(2 * HOUR_MS);
  const clock = await launch();
  clock.startSample()(time.trueMs);
  const [finish, stampedMs] = [clock.startSample(), time.trueMs];
  pass(6 * HOUR_MS, true);
  finish(stampedMs);
  expect(clock.now()).toBe(time.trueMs);
});

test('nor does it when it shows the clock to be a little fast', async () => {
  const { time, launch, pass } = phone(100);
  const clock = await launch();
  const finish = clock.startSample();
  pass(60);
  const stampedMs = time.trueMs;
  pass(10 * HOUR_MS, true);
  finish(stampedMs);
  expect(clock.now() - time.trueMs).toBe(60);
});

for (const restart of [false, true]) {
  test(`a clock that jumps ahead and back${restart ? ', across restarts,' : ''} tells the time again, untrusted`, async () => {
    const { time, launch, pass } = phone(0);
    let clock = await launch();
    for (const skewMs of [100 * HOUR_MS, 0]) {
      await clock.save();
      pass(MINUTE_MS / 2);
      time.skewMs = skewMs;
      if (restart) clock = await launch();
      expect(clock.now()).toBe(time.trueMs + skewMs);
    }
    expect(clock.isTrusted()).toBe(false);
  });
}
