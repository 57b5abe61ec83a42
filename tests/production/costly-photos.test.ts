import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { succeeded } from '../support/client';
import { BUILT_COMMAND, runSandbox } from '../support/command';
import { connectToSandbox } from '../support/controls';
import { withSegment } from '../support/photos';
import { removeDirectory, temporaryDirectory } from '../support/temporary';
import { activate, approvedVehicle, end, submitVehicle } from '../support/trips';
import { freshDatabase } from './serve';

const COMMENT = 0xfe;
/** Node 24 sizes its young heap by the memory that it sees, which here is far over 512 MB. */
const SMALL_MACHINE = '--max-semi-space-size=8';
const SAYING_ITS_PID = ['sh', '-c', 'echo "pid $$"; exec "$@"', 'sh', ...BUILT_COMMAND];

test('sixteen progressive, rotated 25-megapixel photos take little memory, and nobody’s turn', async () => {
  const DATA_DIR = await temporaryDirectory();
  onTestFinished(() => removeDirectory(DATA_DIR));
  const env = { DATA_DIR, DATABASE_URL: await freshDatabase(), NODE_OPTIONS: SMALL_MACHINE };
  const run = await runSandbox(env, SAYING_ITS_PID);
  onTestFinished(async () => void (await run.stop('SIGKILL')));
  const [, pid] = await run.printed(/pid (\d+)/);
  const sandbox = await connectToSandbox(run.url);
  const [sender, other] = [await sandbox.rider(), await sandbox.rider()];
  const vehicle = await approvedVehicle(sandbox, other);
  const huge = await sharp({
    create: { width: 5000, height: 5000, channels: 3, background: 'red' },
  })
    .withMetadata({ orientation: 6 })
    .jpeg({ progressive: true, chromaSubsampling: '4:4:4' })
    .toBuffer();

  let stored = 0;
  const uploads = Array.from({ length: 16 }, async () => {
    const registrationPhoto = withSegment(huge, COMMENT, randomUUID());
    await succeeded(submitVehicle(sender, { registrationPhoto }));
    stored += 1;
  });
  await Promise.any(uploads);
  const { id } = await succeeded(activate(other, vehicle));
  await succeeded(end(other, id));
  expect(stored).toBeLessThan(4);

  await Promise.all(uploads);
  const [, peakKiB] = /VmHWM:\s+(\d+)/.exec(await readFile(`/proc/${pid}/status`, 'utf8'))!;
  expect(Number(peakKiB) * 1024).toBeLessThan(512e6);
}, 120_000);
