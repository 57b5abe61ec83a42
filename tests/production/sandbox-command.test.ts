import { expect, onTestFinished, test } from 'vitest';
import { succeeded } from '../support/client';
import { runSandbox } from '../support/command';
import { connectToSandbox } from '../support/controls';
import { removeDirectory, temporaryDirectory } from '../support/temporary';
import { activate, approvedVehicle, end } from '../support/trips';

async function freshDataDir(): Promise<string> {
  const directory = await temporaryDirectory();
  onTestFinished(() => removeDirectory(directory));
  return directory;
}

async function start(DATA_DIR: string) {
  const run = await runSandbox({ DATA_DIR });
  onTestFinished(async () => void (await run.stop()));
  return { run, sandbox: await connectToSandbox(run.url) };
}

test('everything is still there after SIGKILL', async () => {
  const dataDir = await freshDataDir();
  const { run, sandbox: before } = await start(dataDir);
  const rider = await before.rider();
  const vehicle = await approvedVehicle(before, rider);
  const first = await succeeded(activate(rider, vehicle));
  await before.advance(30 * 3600);
  await succeeded(end(rider, first.id));
  const second = await succeeded(activate(rider, vehicle));
  await before.advance(0);
  const mail = await before.mail(rider.email);

  await run.stop('SIGKILL');
  const { sandbox: after } = await start(dataDir);

  const again = after.client(rider.token);
  expect(after.insurerKey).toBe(before.insurerKey);
  expect(await after.mail(rider.email)).toEqual(mail);
  expect((await again.get(first.photoRearUrl)).status).toBe(200);
  expect(Date.parse(await after.advance(0))).toBeGreaterThan(Date.parse(second.startedAt));
  await succeeded(end(again, second.id));
  await after.advance(0);
  expect(await after.payments()).toMatchObject([{ amount: '120.00' }, { amount: '5.00' }]);
}, 120_000);

test('a second sandbox on the same port or data stops with one line', async () => {
  const DATA_DIR = await freshDataDir();
  const { run, sandbox } = await start(DATA_DIR);
  const PORT = new URL(run.url).port;

  await expect(runSandbox({ PORT, DATA_DIR: await freshDataDir() })).rejects.toThrow(
    /:\nPort \d+ is in use\..*\n$/,
  );
  await expect(runSandbox({ DATA_DIR })).rejects.toThrow(/:\nAnother process is using .*\n$/);

  await sandbox.rider();
  expect(await run.stop('SIGINT')).toBe(0);
}, 120_000);
