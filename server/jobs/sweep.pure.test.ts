import { expect, onTestFinished, test, vi } from 'vitest';
import { createLog } from '../log';
import { startSweep, type Sweep } from './sweep';

const log = createLog('silent');

function start(run: Sweep['run']) {
  const running = startSweep({ name: 'test', everyMs: 1000, run }, log);
  onTestFinished(() => void running.stop());
  return running;
}

test('a sweep that fails is tried again, and neither it nor one that hangs stops another', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const logged = vi.spyOn(log, 'error');
  const failing = vi.fn<Sweep['run']>().mockRejectedValue(new Error('Not supported here'));
  const hanging = vi.fn(() => new Promise<boolean>(() => undefined));
  const working = vi.fn<Sweep['run']>().mockResolvedValue(false);
  for (const run of [failing, hanging, working]) start(run);

  await vi.advanceTimersByTimeAsync(3000);
  expect([failing, hanging, working].map(({ mock }) => mock.calls.length)).toEqual([4, 1, 4]);
  expect(logged).toHaveBeenCalledTimes(4);
});

test('a pass goes on while more is waiting', async () => {
  let waiting = 5;
  const sweep = start(async () => waiting > 0 && --waiting > 0);
  await sweep.runNow();
  expect(waiting).toBe(0);
});
