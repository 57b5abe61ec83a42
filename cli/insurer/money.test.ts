import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { referenceOf } from '../../src/lib/domain/session';
import { useBillingWorld } from '../../tests/support/billing';
import { parseCsv } from '../../tests/support/csv';
import { runInsurerCommand } from '../../tests/support/insurer-command';
import { HOUR_S, world } from '../../tests/support/shared-world';
import { startTrip } from '../../tests/support/started-trip';

useBillingWorld();

const run = (...args: string[]) => runInsurerCommand(world, args);
const toTheMinute = (days: number) =>
  `${new Date(Date.now() + days * 86_400_000).toISOString().slice(0, 16)}Z`;

test('month end: a credit by reference, the ledger, totals, debtors and reconciliation', async () => {
  const [paid, owed] = [await startTrip(), await startTrip()];
  await paid.finish();
  await world.faults({ payments: 'decline' });
  await owed.finish();
  await world.faults({});
  const reference = referenceOf(paid.id);
  const [period, file] = [
    ['--from', toTheMinute(-1), '--to', toTheMinute(1)],
    join(world.dataDir, 'ledger.csv'),
  ];

  const credited = await run('credit', reference.toLowerCase(), '2', '--reason', 'Goodwill');
  expect(credited.stdout).toContain(`${reference} now costs 3.00 USD.`);
  await world.advance(0);
  const [tooMuch, ledger, , totals, debtors, agreed] = await Promise.all([
    run('credit', reference, '3.01', '--reason', 'Goodwill'),
    run('ledger', '--trip', reference),
    run('ledger', ...period, '--csv', file),
    run('totals', ...period),
    run('debtors'),
    run('reconcile', ...period),
  ]);
  expect(tooMuch).toMatchObject({ code: 1, stderr: expect.stringContaining('At most 3.00 USD') });
  expect(ledger.stdout).toMatch(
    /credit +2\.00 USD {2}Goodwill\n.*refund +2\.00 USD {2}rfd_\w+\n4 listed/,
  );
  expect((await readFile(file, 'utf8')).trim().split('\r\n')).toHaveLength(6);
  expect(totals.stdout).toMatch(
    /^USD\n {2}Billed +10\.00\n {2}Credited +2\.00\n[^]*Net paid +3\.00\n.*still open/,
  );
  expect(ledger.stdout + totals.stdout + (await readFile(file, 'utf8'))).not.toMatch(/tax/i);
  expect(debtors.stdout).toBe(
    `${referenceOf(owed.id)}  5.00 USD  0 days old  declined  ${owed.rider.email}\n1 owed.\n`,
  );
  const { stdout: owedTrip } = await run('trip', owed.id);
  expect(owedTrip).toMatch(/Airwallex id +int_\w+\n *Decline codes +issuer_declined\n/);
  expect(agreed).toMatchObject({ code: 0, stdout: '2 compared, 0 different.\n' });

  // The ledger cannot book a chargeback in another currency.
  await world.airwallex.dispute(paid.id, '1.00', {
    stage: 'CHARGEBACK',
    status: 'LOST',
    currency: 'EUR',
  });
  expect(await run('reconcile', ...period)).toMatchObject({
    code: 1,
    stdout: expect.stringMatching(
      `^${reference}  chargeback dst_\\w+: 0.00 EUR in the ledger, 1.00 at Airwallex`,
    ),
  });
});

test('a credit whose reply is lost says how to repeat it safely', async () => {
  const trip = await startTrip();
  await trip.finish();
  await world.faults({ loseReplies: true });
  const lost = await run('credit', trip.id, '1.00', '--reason', 'Goodwill');
  await world.faults({});
  const [, id] = /--id (\S+)/.exec(lost.stderr);
  expect(
    (await run('credit', trip.id, '1.00', '--reason', 'Goodwill', '--id', id)).stdout,
  ).toContain('4.00 USD');
});

test('a tax, a legal text and a pause are set and cleared, and the tax shows in the money', async () => {
  const from = await world.advance(1);
  const set = await run(
    'configure',
    '--tax-name',
    'IPT',
    '--tax-percent',
    '12%',
    '--legal-text',
    'One.\nTwo.',
  );
  expect(set.stdout).toMatch(/Tax +IPT at 12%.*\nLegal text +One\.\nLegal text +Two\./);
  const trip = await startTrip();
  const paused = await run('configure', '--pause', 'A storm', '--pause-renewals');
  expect(paused.stdout).toMatch(/New cover +paused, and so are renewals: A storm/);
  await trip.finish();
  await trip.credit('2.00');

  const file = join(world.dataDir, 'premiums.csv');
  await run('premiums', '--trip', referenceOf(trip.id), '--csv', file);
  expect(parseCsv(await readFile(file, 'utf8'))).toMatchObject([{ net: '4.46' }, { net: '-1.78' }]);
  expect((await run('premiums', '--trip', trip.id)).stdout).toMatch(
    /original +5\.00 USD {2}with 0\.54 tax.*\n.*return +-2\.00 USD {2}with -0\.22 tax/,
  );
  expect((await run('totals', '--from', from)).stdout).toMatch(
    /Premium +3\.00\n +Tax in it +0\.32\n +Without tax +2\.68/,
  );

  for (const half of [['--tax-percent', '20'], ['--pause-renewals']]) {
    expect((await run('configure', ...half)).code).toBe(2);
  }
  const cleared = await run(
    'configure',
    '--tax-percent',
    'none',
    '--legal-text',
    'none',
    '--pause',
    'none',
  );
  expect(cleared.stdout).not.toMatch(/tax|legal|paused/i);
});

test('a debt’s age counts whole days from its bill', async () => {
  const trip = await startTrip();
  await world.advance(30 * HOUR_S);
  await world.faults({ payments: 'decline' });
  await trip.finish();
  for (const age of ['1 day', '3 days']) {
    await world.advance(47 * HOUR_S);
    const { stdout } = await run('debtors');
    expect(stdout).toMatch(RegExp(`${referenceOf(trip.id)} +120\\.00 USD +${age} old`));
  }
});
