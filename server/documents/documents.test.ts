import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { referenceOf } from '../../src/lib/domain/session';
import { send, succeeded } from '../../tests/support/client';
import { linkTo, markupAt, wordsAt } from '../../tests/support/documents';
import { activate, approvedVehicle, end, renew } from '../../tests/support/trips';
import { startWorld, type World } from '../../tests/support/world';
import { changeEmail } from '../auth/change-email';
import { documentLinks } from '../db/schema/documents';

const HOUR = 3600;
const DAY = 24 * HOUR;

let world: World;
beforeAll(async () => void (world = await startWorld()));
afterAll(() => world.close());

async function running(vehicleFields = {}, known?) {
  const rider = known ?? (await world.rider());
  const vehicle = await approvedVehicle(world, rider, vehicleFields);
  const trip = await succeeded(activate(rider, vehicle));
  await succeeded(rider.post(`/sessions/${trip.id}/seen`, {}));
  return { rider, vehicle, trip };
}

async function finished(vehicleFields = {}, known?) {
  const made = await running(vehicleFields, known);
  await succeeded(end(made.rider, made.trip.id));
  await world.advance(0);
  return made;
}

const certificateOf = ({ rider, trip }) =>
  linkTo(rider, { kind: 'certificate', sessionId: trip.id });
const statusOf = async (url) => (await send('GET', url)).status;
const thisYear = () => new Date(world.ctx.clock.now()).getUTCFullYear();

async function moveToNewAddress(rider) {
  const { userId } = rider;
  rider.email = `${randomUUID()}@example.com`;
  await world.ctx.db.transaction((tx) =>
    changeEmail(world.ctx, tx, { userId, email: rider.email, by: 'rider' }),
  );
}

describe('a certificate', () => {
  test('shows the present state, with the zone, and nothing private', async () => {
    const made = await running();
    const url = await certificateOf(made);
    const profile = await succeeded(made.rider.get('/profile'));
    const covered = await wordsAt(url);
    expect(covered).toMatch(/Covered Cover is in force, until \d+ \w+ \d{4} at \d\d:\d\d UTC/);
    expect(covered).toContain(made.vehicle.plate);
    for (const secret of [
      profile.nationalId,
      profile.licenceNumber,
      made.trip.id,
      'Visa',
      '$5.00',
    ]) {
      expect(covered).not.toContain(secret);
    }

    await succeeded(
      world.insurer.post(`/insurer/sessions/${made.trip.id}/end`, { reason: 'Stolen' }),
    );
    const ended = await wordsAt(url);
    expect(ended).toContain('Cover has ended The insurer ended it');
    expect(ended).not.toMatch(/Covered|Stolen/);
  });

  test('follows a renewal that was booked before its link was made, and no later one', async () => {
    const made = await running();
    const earlier = await certificateOf(made);
    await world.advance(60 * HOUR);
    const { renewal } = await succeeded(renew(made.rider, made.trip.id, made.vehicle));
    const url = await certificateOf(made);
    await world.advance(13 * HOUR);
    expect(await wordsAt(earlier)).toMatch(/Cover has ended .* no cover bought after it was made/);
    expect(await wordsAt(earlier)).not.toContain(referenceOf(renewal.id));
    expect(await wordsAt(url)).toContain(
      `Cover is in force under renewal ${referenceOf(renewal.id)}`,
    );
    await succeeded(end(made.rider, renewal.id));
    expect(await wordsAt(url)).toMatch(/Cover has ended .* after being renewed/);
  });

  test('says that a voided trip gave no cover', async () => {
    const rider = await world.rider();
    const trip = await succeeded(activate(rider, await approvedVehicle(world, rider)));
    const url = await certificateOf({ rider, trip });
    await succeeded(rider.post(`/sessions/${trip.id}/abandon`, {}));
    expect(await wordsAt(url)).toContain('Not covered');
  });
});

describe('a link', () => {
  test('is its own rider’s to make, is neither stored nor logged, and expires', async () => {
    const made = await finished();
    const request = { kind: 'receipt', sessionId: made.trip.id };
    expect((await (await world.rider()).post('/document-links', request)).status).toBe(404);
    expect((await world.anonymous.post('/document-links', request)).status).toBe(401);

    const url = await certificateOf(made);
    const { headers } = await send('GET', url);
    expect(headers.get('cache-control')).toBe('no-store');
    expect(headers.get('referrer-policy')).toBe('no-referrer');
    expect([await statusOf(`${url}x`), await statusOf(`${url}/csv`)]).toEqual([404, 404]);
    const stored = JSON.stringify(await world.ctx.db.select().from(documentLinks));
    expect(stored + world.logs.join()).not.toContain(url.split('/').at(-1));

    await world.advance(30 * DAY - HOUR);
    expect(await statusOf(url)).toBe(200);
    await world.advance(HOUR);
    expect(await wordsAt(url)).toContain('This link does not work');
  });

  test('dies with a request for deletion, and a later one with the erasure', async () => {
    const made = await finished();
    const before = await certificateOf(made);
    await succeeded(made.rider.post('/deletion-requests', {}));
    await world.advance(1);
    const after = await certificateOf({ ...made, rider: await world.rider(made.rider.email) });
    expect([await statusOf(before), await statusOf(after)]).toEqual([404, 200]);
    await world.advance(8 * DAY);
    expect(await statusOf(after)).toBe(404);
  });

  test('shows no reason, no card and no trip made after it', async () => {
    const { rider, trip } = await running();
    const about = `/insurer/sessions/${trip.id}`;
    await succeeded(world.insurer.post(`${about}/end`, { reason: 'Police report' }));
    await world.advance(0);
    const credit = { id: randomUUID(), amount: '2.00', reason: 'Hospital stay' };
    await succeeded(world.insurer.post(`${about}/credits`, credit));
    const receipt = await linkTo(rider, { kind: 'receipt', sessionId: trip.id });
    const statement = await linkTo(rider, { kind: 'statement', year: thisYear() });
    const later = referenceOf((await finished({}, rider)).trip.id);

    for (const url of [receipt, statement, `${statement}/csv`]) {
      const shown = await markupAt(url);
      expect.soft(shown).toContain(referenceOf(trip.id));
      expect.soft(shown).not.toMatch(new RegExp(`Police|Hospital|Visa|${later}`));
    }
    expect(await wordsAt(receipt)).toContain('The insurer ended this cover');
    const own = (await rider.get(`/statements/${thisYear()}`)).body.toString();
    expect(own).toMatch(new RegExp(`${later}.*Visa ending 0008`));
  });

  test.each([
    [
      'signing out everywhere',
      (rider) => succeeded(rider.post('/account/sign-out-everywhere', {})),
    ],
    ['a change of address', moveToNewAddress],
  ])('is closed by %s, and one made afterwards works', async (_by, close) => {
    const made = await finished();
    const [before, anothers] = [await certificateOf(made), await certificateOf(await finished())];
    await close(made.rider);
    await world.advance(1);
    const after = await certificateOf({ ...made, rider: await world.rider(made.rider.email) });
    expect(await Promise.all([before, after, anothers].map(statusOf))).toEqual([404, 200, 200]);
  });

  test('is limited, in the making and in the opening', async () => {
    const made = await finished();
    const [url, other] = await Promise.all(Array.from({ length: 60 }, () => certificateOf(made)));
    const request = { kind: 'statement', year: thisYear() };
    expect((await made.rider.post('/document-links', request)).body.code).toBe('rate_limited');
    await Promise.all(Array.from({ length: 120 }, () => statusOf(url)));
    expect(await wordsAt(url)).toMatch(/opened too often Try again in \d+ minutes/);
    expect(await statusOf(other)).toBe(200);
  });
});

test('a receipt, a statement, its CSV and History agree on what was paid', async () => {
  const { rider, trip } = await finished();
  const credit = { id: randomUUID(), amount: '2.00', reason: 'Goodwill' };
  await succeeded(world.insurer.post(`/insurer/sessions/${trip.id}/credits`, credit));
  const euros = await finished({ currency: 'EUR', hourlyRate: '7.00' }, rider);
  await succeeded(rider.delete(`/vehicles/${euros.vehicle.id}`));
  await running({}, rider);

  const receipt = await wordsAt(await linkTo(rider, { kind: 'receipt', sessionId: trip.id }));
  expect(receipt).toContain('Paid by card US$5.00 Refunded −US$2.00 Net paid US$3.00');
  const year = thisYear();
  const url = await linkTo(rider, { kind: 'statement', year });
  expect(await wordsAt(url)).toMatch(
    /Totals in USD Trips 1 .*Net cost US\$3\.00 .*Totals in EUR .*Net cost €7\.00/,
  );
  const csv = await markupAt(`${url}/csv`);
  expect(csv.split('\r\n').slice(1)).toEqual([
    expect.stringContaining(',1,USD,5.00,2.00,5.00,2.00,0.00,3.00,paid,'),
    expect.stringContaining(',1,EUR,7.00,0.00,7.00,0.00,0.00,7.00,paid,'),
    '',
  ]);
  expect(
    (await rider.get(`/statements/${year}`)).body.toString().replaceAll('Visa ending 0008', ''),
  ).toBe(csv);
  expect((await rider.get(`/statements/${year - 1}`)).body.toString().split('\r\n')).toHaveLength(
    2,
  );

  const { months, deletedVehicles } = await succeeded(rider.get('/history'));
  expect(months.map(({ amount, currency }) => `${amount} ${currency}`).sort()).toEqual([
    '3.00 USD',
    '7.00 EUR',
  ]);
  expect(deletedVehicles).toMatchObject([{ id: euros.vehicle.id }]);
});

test('a rider’s words stay text in every page and in the CSV', async () => {
  const made = await finished({ make: '=1+1;@x', model: '<img src="x">', plate: '007' });
  const statement = await linkTo(made.rider, { kind: 'statement', year: thisYear() });
  const receipt = await linkTo(made.rider, { kind: 'receipt', sessionId: made.trip.id });
  for (const url of [await certificateOf(made), receipt, statement]) {
    expect(await markupAt(url)).toContain('<bdi>&#60;img src=&#34;x&#34;&#62;</bdi>');
    expect(await markupAt(url)).not.toContain('<img');
  }
  expect(await markupAt(`${statement}/csv`)).toContain(`,"'=1+1;@x","<img src=""x"">",'007,`);
});
