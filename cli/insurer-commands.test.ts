import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { vehicles } from '../server/db/schema/vehicles';
import { runInsurerCommand } from '../tests/support/insurer-command';
import { addVehicle } from '../tests/support/trips';
import { startWorld, type World } from '../tests/support/world';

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

test('each kind of failure has its own exit code and says what to do', async () => {
  const hangsUp = createServer((request) => request.socket.destroy());
  await once(hangsUp.listen(0, '127.0.0.1'), 'listening');
  const away = `127.0.0.1:${hangsUp.address().port}`;
  const cases = [
    [0, 'INSURER_KEY', ['decide', '--help']],
    [1, 'wrong or was revoked', ['queue'], { INSURER_KEY: 'ppuv_wrong' }],
    [1, 'threshold:', ['configure', '--currency', 'EUR']],
    [2, 'Set INSURER_KEY', ['queue'], { INSURER_KEY: '' }],
    [2, 'Set SERVER_URL', ['queue'], { SERVER_URL: `ftp://${away}` }],
    [2, '--revision', ['decide', 'x', 'approve', ...RATES]],
    [2, '--reason', ['decide', 'x', 'reject', '--revision', '1']],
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
