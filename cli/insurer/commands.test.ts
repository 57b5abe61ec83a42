import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { vehicles } from '../../server/db/schema/vehicles';
import { runInsurerCommand } from '../../tests/support/insurer-command';
import { addVehicle, approvedVehicle } from '../../tests/support/trips';
import { startWorld, type World } from '../../tests/support/world';

let world: World;
beforeAll(async () => {
  world = await startWorld();
});
afterAll(() => world.close());

const RATES = ['--hourly-rate', '5.00', '--daily-cap', '60.00', '--currency', 'USD'];

const insurer = (args: string[], env = {}) => runInsurerCommand(world, args, env);

test('a vehicle is reviewed and approved, but only at the revision that was read', async () => {
  const rider = await world.rider();
  const { id, plate } = await addVehicle(rider);
  expect((await insurer(['queue'])).stdout).toMatch(
    new RegExp(`${id}  pending, revision 1[^]*${plate}`),
  );
  await rider.patch(`/vehicles/${id}`, { model: 'Monster' });

  const stale = await insurer(['decide', id, 'approve', '--revision', '1', ...RATES, '--json']);
  expect([stale.code, stale.stdout, JSON.parse(stale.stderr).code]).toEqual([
    1,
    '',
    'vehicle_changed',
  ]);
  const approved = await insurer(['decide', id, 'approve', '--revision', '2', ...RATES, '--json']);
  expect(JSON.parse(approved.stdout)).toMatchObject({ status: 'approved', hourlyRate: '5.00' });
  const suspended = await insurer(['decide', id, 'suspend', '--revision', '3', '--reason', 'Sold']);
  expect(suspended.stdout).toMatch(/suspended[^]*Reason +Sold/);
});

test('a sale: the buyer’s vehicle is approved only on purpose while the seller holds it', async () => {
  const sold = await approvedVehicle(world, await world.rider());
  const { id } = await addVehicle(await world.rider(), { vin: sold.vin, plate: sold.plate });
  const approve = ['approve', '--revision', '1', ...RATES];
  const [byPlate, held] = await Promise.all([
    insurer(['decide', sold.plate, ...approve]),
    insurer(['decide', id, ...approve]),
  ]);
  expect(byPlate).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(`${sold.id} .*Ducati, approved.*${id} .*pending`),
  });
  expect(held).toMatchObject({ code: 1, stderr: expect.stringContaining('--allow-shared-frame') });
  expect((await insurer(['decide', id, ...approve, '--allow-shared-frame'])).stdout).toMatch(
    /approved[^]*Warning +Another rider[^]*has this plate/,
  );
});

test('a change is shown and approved by its plate, with a warning for a foreign currency', async () => {
  const rider = await world.rider();
  const { id } = await approvedVehicle(world, rider, { plate: 'OLD 7' });
  await rider.post(`/vehicles/${id}/changes`, { plate: 'NEW 7' });
  expect((await insurer(['vehicle', 'new7'])).stdout).toMatch(
    /Approved +last on .* for 5\.00 USD[^]*Changed +Plate was OLD 7, now NEW 7\n$/,
  );
  const inEuros = [...RATES.slice(0, -1), 'EUR'];
  expect(
    (await insurer(['decide', 'NEW 7', 'approve', '--revision', '3', ...inEuros])).stdout,
  ).toMatch(/approved[^]*Warning +Its rates are not in the currency/);
});

test('a rider’s text cannot drive the terminal, and its JSON still reads back the same', async () => {
  const { id } = await addVehicle(await world.rider());
  const model = 'V4\u001b[2J\u009b\u202e\nFLAG none';
  await world.ctx.db.update(vehicles).set({ model }).where(eq(vehicles.id, id));
  const [plain, json] = await Promise.all([insurer(['queue']), insurer(['queue', '--json'])]);
  expect(plain.stdout).toContain('V4\\u001b[2J\\u009b\\u202e\\u000aFLAG none');
  expect(json.stdout).toContain('V4\\u001b[2J\\u009b\\u202e\\nFLAG none');
  expect(JSON.parse(json.stdout).items.at(-1).model).toBe(model);
});

test('configure changes settings, publishes terms from a file and shows the result', async () => {
  const file = join(world.dataDir, 'terms.txt');
  const publish = [
    'configure',
    '--terms-file',
    file,
    '--terms-version',
    'v9',
    '--covered',
    'Fire',
    'Theft',
  ];
  expect((await insurer(publish)).stderr).toContain('Check that the file is there');
  await writeFile(file, Buffer.from('Première.', 'latin1'));
  expect(await insurer(publish)).toMatchObject({
    code: 2,
    stderr: expect.stringContaining('UTF-8'),
  });

  await writeFile(file, '\ufeffPremière.\r\nSecond.\r\n');
  const { stdout } = await insurer([
    ...publish,
    '--retention-days',
    '3650',
    '--time-zone',
    'Europe/Rome',
    '--json',
  ]);
  expect(JSON.parse(stdout)).toMatchObject({
    timeZone: 'Europe/Rome',
    retentionDays: 3650,
    terms: {
      version: 'v9',
      text: 'Première.\nSecond.',
      covered: ['Fire', 'Theft'],
      notCovered: [],
    },
  });
  await insurer(['configure', '--retention-days', 'never']);
  expect((await insurer(['configure'])).stdout).toMatch(/version v9[^]*Retention +for ever/);
});

test('as a program of its own, it ends with the refusal’s exit code', async () => {
  const env = { ...process.env, SERVER_URL: world.url, INSURER_KEY: world.insurerKey };
  const args = ['--import', 'tsx', 'cli/main.ts', 'insurer', 'vehicle', 'NO 1'];
  await expect(promisify(execFile)(process.execPath, args, { env })).rejects.toMatchObject({
    code: 1,
    stderr: 'error: No vehicle fits “NO 1”.\n',
  });
});

test('each kind of failure has its own exit code and says what to do', async () => {
  const hangsUp = createServer((request) => request.socket.destroy());
  await once(hangsUp.listen(0, '127.0.0.1'), 'listening');
  const away = `127.0.0.1:${hangsUp.address().port}`;
  const cases = [
    [0, 'INSURER_KEY', ['decide', '--help']],
    [0, '(required)', ['credit', '--help']],
    [1, 'wrong or was revoked', ['queue'], { INSURER_KEY: 'ppuv_wrong' }],
    [1, 'threshold:', ['configure', '--currency', 'EUR']],
    [2, 'Set INSURER_KEY', ['queue'], { INSURER_KEY: '' }],
    [2, 'Set SERVER_URL', ['queue'], { SERVER_URL: `ftp://${away}` }],
    [2, '--revision', ['decide', 'x', 'approve', ...RATES]],
    [2, '--reason', ['decide', 'x', 'reject', '--revision', '1']],
    [2, 'blank', ['ledger', '--trip', '']],
    [3, 'No reply', ['queue'], { SERVER_URL: `http://${away}` }],
  ];
  for (const [code, words, args, env] of cases) {
    const result = await insurer(args, env);
    expect([result.code, result.stdout + result.stderr]).toEqual([
      code,
      expect.stringContaining(words),
    ]);
  }
  hangsUp.close();
});
