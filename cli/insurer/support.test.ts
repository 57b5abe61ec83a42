import { readdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { referenceOf } from '../../src/lib/domain/session';
import { succeeded } from '../../tests/support/client';
import { freshEmail } from '../../tests/support/controls';
import { runInsurerCommand } from '../../tests/support/insurer-command';
import { HOUR_S, useWorld, world } from '../../tests/support/shared-world';
import { startTrip } from '../../tests/support/started-trip';
import { end, renew } from '../../tests/support/trips';

useWorld();

async function printed(...args: string[]): Promise<string> {
  const { code, stdout, stderr } = await runInsurerCommand(world, args);
  expect([code, stderr]).toEqual([0, '']);
  return stdout;
}

test('a theft: the trip is found by its plate, ended by its reference, and its photos saved', async () => {
  const trip = await startTrip({ plate: 'TH 3FT' });
  const [reference, directory] = [referenceOf(trip.id), join(world.dataDir, 'claim')];
  const [trips, vehicles] = await Promise.all([
    printed('trips', '--plate', 'th3ft', '--state', 'active', '--from', '2020-01-01T10:00Z'),
    printed('vehicles', '--rider', trip.rider.email, '--plate', 'TH3FT'),
  ]);
  expect([trips, vehicles]).toEqual([
    expect.stringMatching(`^${reference} .* active  TH 3FT\n1 listed`),
    expect.stringContaining(trip.vehicleId),
  ]);
  expect(await printed('end', reference.toLowerCase(), '--reason', 'Stolen')).toContain(
    '(insurer: Stolen)',
  );
  await printed('decide', trip.vehicleId, 'suspend', '--reason', 'Stolen');
  const rates = ['--hourly-rate', '6', '--daily-cap', '66', '--currency', 'USD'];
  expect(await printed('rates', trip.vehicleId, ...rates)).toMatch(/suspended[^]*6\.00 USD/);

  await Promise.all([
    printed('trip', reference, '--photos', directory),
    printed('vehicle', trip.vehicleId, '--photos', directory),
    printed('photo', trip.photoRearUrl, '--out', join(directory, 'rear.jpg')),
  ]);
  expect(await readdir(directory)).toHaveLength(5);
  const front = join(directory, `${trip.id}-front.jpg`);
  expect((await readFile(front)).equals((await world.insurer.get(trip.photoFrontUrl)).body)).toBe(
    true,
  );
  expect((await stat(front)).mode & 0o777).toBe(0o600);
});

test('a rider is found, held, released, signed out, moved and exported', async () => {
  const { email, userId } = await world.rider();
  const [moved, file] = [freshEmail(), join(world.dataDir, 'export.json')];
  await printed('hold', email.toUpperCase(), '--reason', 'Call us');
  expect(await Promise.all([printed('riders', email), printed('rider', userId)])).toEqual([
    expect.stringMatching(`${userId}.*ON HOLD\n1 found`),
    expect.stringMatching(/Hold .*Call us/),
  ]);
  const [, holdId] = /Hold +(\S+) .*Papers/.exec(
    await printed('hold', userId, '--reason', 'Papers'),
  );
  expect((await runInsurerCommand(world, ['release', userId])).stderr).toContain('several holds');
  expect(await printed('release', userId, holdId)).toMatch(/Still on hold:\s+Hold .*Call us/);
  await Promise.all([printed('release', userId), printed('sign-out', userId)]);
  await printed('change-email', email, moved);
  await printed('export', moved, '--out', file);
  expect(JSON.parse(await readFile(file, 'utf8'))).toMatchObject({
    account: { email: moved },
    holds: [],
  });
  const audit = await printed('audit', '--subject-id', userId);
  for (const action of ['held', 'released', 'signed_out', 'email_changed', 'exported']) {
    expect(audit).toContain(`rider.${action}`);
  }
});

test('a case is listed, shown with its outcomes and resolved, and the events say so', async () => {
  const trip = await startTrip({ seen: false });
  await world.advance(73 * HOUR_S);
  const [id] = (await printed('cases', '--trip', referenceOf(trip.id))).split(' ');
  expect(await printed('case', id)).toMatch(
    /Caused by a restore +no\s+Amount +180\.00[^]*Outcome +waive: /,
  );
  expect(await printed('resolve', id, 'waive', '--note', 'Never rode')).toMatch(/Resolved +waive/);
  const waived = await printed('trip', trip.id);
  expect(waived).toMatch(/Bill .*nothing to pay/);
  expect(waived).toMatch(/Sum insured +24000\.00 USD/);
  expect(waived).not.toContain('Net paid');
  expect(await printed('events', '--limit', '200')).toContain(`case.resolved  ${id}`);
});

test('a late off is told in plain words, on its case and in its trip’s timeline', async () => {
  const { id, rider, vehicleId } = await startTrip();
  const offAt = await world.advance(HOUR_S / 2);
  await world.advance(50 * HOUR_S);
  const vehicle = await succeeded(rider.get(`/vehicles/${vehicleId}`));
  const { renewal } = await succeeded(renew(rider, id, vehicle));
  await succeeded(rider.post(`/sessions/${renewal.id}/seen`, {}));
  await world.advance(31 * 24 * HOUR_S);
  await succeeded(end(await world.rider(rider.email), id, offAt));

  const [caseId] = (await printed('cases', '--trip', id)).split(' ');
  expect(await printed('case', caseId)).toContain(
    `${referenceOf(renewal.id)}, 180.00 USD now, 0.00 if accepted`,
  );
  await printed('credit', id, '20', '--reason', 'Goodwill');
  const [, timeline] = (await printed('trip', id)).split('Timeline\n');
  expect(timeline).toMatch(
    /Cover started[^]*Billed: US\$180\.00[^]*too late.*phone’s clock: 20[^]*Credit given.*Reason: Goodwill/,
  );
  expect(timeline).not.toMatch(/=|\dZ/);
});

test('a rider and their hold both say that a renewal is booked', async () => {
  const { id, rider, vehicleId } = await startTrip();
  await world.advance(50 * HOUR_S);
  const vehicle = await succeeded(rider.get(`/vehicles/${vehicleId}`));
  const { renewal } = await succeeded(renew(rider, id, vehicle));
  const booked = expect.stringMatching(`Renewal +${referenceOf(renewal.id)}, booked from`);
  expect(
    await Promise.all([
      printed('rider', rider.email),
      printed('hold', rider.email, '--reason', 'Call us'),
    ]),
  ).toEqual([booked, booked]);
});

test('the allowance is set in daily caps, or lifted', async () => {
  const allow = (days: string) => printed('configure', '--late-allowance-days', days);
  expect(await allow('unlimited')).toMatch(/Late allowance +unlimited/);
  expect(await allow('0')).toMatch(/Late allowance +0 daily caps/);
  expect(await allow('6')).toMatch(/Late allowance +6 daily caps/);
});

test('help, the webhook and deletion requests are within reach too', async () => {
  const help = ['--support-email', 'none', '--accident-steps', 'Stop', 'Call'];
  expect(await printed('configure', ...help)).toMatch(/e-mail +not set[^]*Accident 2 +Call/);
  const rider = await world.rider();
  await rider.post('/deletion-requests', {});
  expect(await printed('deletions', '--status', 'received')).toContain(rider.userId);
  expect(await printed('webhook', '--url', `${world.url}/hook`)).toContain('whsec_');
  expect(await printed('webhook', '--remove')).toBe('No webhooks are sent.\n');
});

test('it acts on no rider or trip that was not named in full, and leaves no broken file', async () => {
  const { rider } = await startTrip();
  const directory = join(world.dataDir, 'nothing');
  const attempts = [
    [1, ['hold', rider.email.slice(0, -1), '--reason', 'No']],
    [2, ['hold', 'rider', '--reason', 'No']],
    [2, ['end', '', '--reason', 'No']],
    [1, ['end', '00000000-0000', '--reason', 'No']],
    [1, ['photo', rider.userId, '--out', join(directory, 'photo.jpg')]],
  ] as const;
  const results = await Promise.all(
    attempts.map(([, args]) => runInsurerCommand(world, [...args])),
  );
  expect(results.map(({ code }) => code)).toEqual(attempts.map(([code]) => code));
  expect(await readdir(directory)).toEqual([]);
});
