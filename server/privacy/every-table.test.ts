import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { send, succeeded } from '../../tests/support/client';
import { freshEmail } from '../../tests/support/controls';
import { DAY_S, HOUR_S } from '../../tests/support/shared-world';
import { startTrip } from '../../tests/support/started-trip';
import { dumpTables } from '../../tests/support/table-dump';
import { approvedVehicle } from '../../tests/support/trips';
import { startWorld } from '../../tests/support/world';
import { changeEmail } from '../auth/change-email';
import { createReviewCode } from '../auth/review-code';
import { keptEndTokens } from '../db/schema/kept-end-tokens';

const world = await startWorld();
afterAll(() => world.close());

/** Each table that names a rider, their vehicles or their trips, by when it stops doing so. */
const GOES_AT = {
  erasure: [
    'address_changes',
    'card_setups',
    'customers',
    'document_links',
    'early_abandons',
    'payment_methods',
    'review_codes',
  ],
  purge: [
    'cases',
    'charges',
    'disputes',
    'doubts',
    'holds',
    'kept_end_tokens',
    'ledger_entries',
    'money_emails',
    'past_profiles',
    'photo_claims',
    'photos',
    'profiles',
    'refunds',
    'rider_search_terms',
    'sessions',
    'transitions',
    'vehicles',
  ],
  /** These keep random ids and dates alone. */
  never: ['audit_log', 'deletion_requests', 'events', 'users'],
};
const ALL = Object.values(GOES_AT).flat().sort();

async function tablesHolding(values: string[]): Promise<string[]> {
  return Object.entries(await dumpTables(world.ctx.db))
    .filter(
      ([name, rows]) =>
        name.startsWith('public.') && values.some((value) => rows.includes(value.toLowerCase())),
    )
    .map(([name]) => name.replace('public.', ''))
    .sort();
}

/** Mail is left down, so that the e-mails which wait keep their rows. */
async function leaveEmailsWaiting({ userId }, vehicle, words: string) {
  await world.faults({ mailDown: true });
  await succeeded(world.insurer.put(`/insurer/riders/${userId}/hold`, { reason: words }));
  await succeeded(
    world.insurer.post(`/insurer/vehicles/${vehicle.id}/decision`, {
      status: 'suspended',
      reason: words,
    }),
  );
  const change = { userId, email: freshEmail(), by: 'rider' };
  await world.ctx.db.transaction((tx) => changeEmail(world.ctx, tx, change));
}

/** A rider with a row in every table. `words` is in all that anyone typed about them. */
async function busyRider(words: string) {
  const trip = await startTrip({ on: world });
  const { rider, vehicle, id: sessionId } = trip;
  await world.advance(3 * HOUR_S);
  await trip.off(1.5 * HOUR_S);
  await world.advance(0);
  await succeeded(
    world.insurer.post(`/insurer/sessions/${sessionId}/credits`, {
      id: randomUUID(),
      amount: '2.00',
      reason: words,
    }),
  );
  await world.advance(0);
  await succeeded(
    send('POST', `${world.url}/sandbox/payments`, {
      kind: 'chargeback',
      sessionId,
      amount: '8.00',
    }),
  );
  await world.advance(HOUR_S);
  await succeeded(rider.patch('/profile', { fullName: words, nationalId: 'LATER 1' }));
  await succeeded(rider.post('/card-setups', {}));
  await succeeded(rider.post(`/sessions/${randomUUID()}/abandon`, {}));
  await succeeded(rider.post('/document-links', { kind: 'certificate', sessionId }));
  await createReviewCode(world.ctx, rider.email);
  await world.ctx.db.insert(keptEndTokens).values({ sessionId, sha256: randomUUID() });
  return {
    trip,
    rider: await world.rider(rider.email),
    ids: [rider.userId, vehicle.id, sessionId],
  };
}

test('no table that can name a rider is left out of this file', async () => {
  const { rows } = await world.ctx.db.execute(sql`
    select distinct table_name as name from information_schema.columns
    where table_schema = 'public' and column_name ~ '^(user|session|vehicle|subject|card|payment_method)_id$'`);
  expect(['users', ...rows.map(({ name }) => name)].sort()).toEqual(ALL);
});

test('an export holds all of a rider, and no secret', async () => {
  const { trip, rider } = await busyRider('Exported Words');
  const running = await startTrip({ on: world });
  const reply = await rider.get('/account/export');
  expect(reply.headers.get('content-disposition')).toMatch(/^attachment; filename=".+\.json"$/);
  expect(reply.body).toMatchObject({
    account: { id: rider.userId, email: rider.email },
    profile: { fullName: 'Exported Words', nationalId: 'LATER 1' },
    pastProfiles: [{ fullName: 'Sample Rider', nationalId: expect.stringMatching(/^N\d+$/) }],
    paymentMethods: [{ last4: expect.any(String) }],
    vehicles: [{ plate: trip.plate }],
    cases: [{ kind: 'chargeback' }],
    holds: [{ cause: 'chargeback', sessionId: trip.id }],
    documentLinks: [{ kind: 'certificate' }],
    sessions: [
      {
        id: trip.id,
        amount: '10.00',
        credits: [{ amount: '2.00', reason: 'Exported Words' }],
        refunded: '2.00',
        chargeback: '8.00',
        deviceEndedAt: trip.after(1.5 * HOUR_S),
        doubts: [{ kind: 'late_off', worthDays: 0.17 }],
        history: expect.arrayContaining([expect.objectContaining({ event: 'paid' })]),
      },
    ],
  });
  const { jpegBase64 } = reply.body.photos.find(({ url }) => url === trip.photoFrontUrl);
  expect(reply.body.photos).toHaveLength(3);
  expect(Buffer.from(jpegBase64, 'base64')).toEqual((await rider.get(trip.photoFrontUrl)).body);

  const theirs = JSON.stringify((await running.rider.get('/account/export?photos=listed')).body);
  expect([running.id, running.endToken, rider.userId].map((text) => theirs.includes(text))).toEqual(
    [true, false, false],
  );
  await running.off();
});

test('of a rider who never had cover, erasure leaves only ids', async () => {
  const rider = await world.rider();
  const vehicle = await approvedVehicle(world, rider);
  await succeeded(
    rider.post('/document-links', {
      kind: 'statement',
      year: new Date(world.ctx.clock.now()).getUTCFullYear(),
    }),
  );
  await leaveEmailsWaiting(rider, vehicle, 'Uncovered Words');
  await succeeded(world.insurer.delete(`/insurer/riders/${rider.userId}/hold`));
  await succeeded(rider.post('/deletion-requests', {}));
  await world.advance(7 * DAY_S);
  expect(await tablesHolding([rider.userId, vehicle.id])).toEqual(GOES_AT.never);
  expect(await tablesHolding(['Uncovered Words', rider.email])).toEqual([]);
  await world.faults({});
});

test('of a rider who had cover, erasure leaves its evidence, and the purge only ids and totals', async () => {
  const { trip, rider, ids } = await busyRider('Erased Words');
  await leaveEmailsWaiting(rider, trip.vehicle, 'Erased Words');
  const { email } = (await succeeded(rider.get('/home'))).user;
  await succeeded(rider.post('/deletion-requests', {}));
  expect(await tablesHolding(ids)).toEqual(ALL);

  await world.advance(7 * DAY_S);
  expect(await tablesHolding(ids)).toEqual([...GOES_AT.purge, ...GOES_AT.never].sort());
  expect(await tablesHolding([rider.email, email])).toEqual(['deletion_requests']);
  const amounts = async () =>
    (await succeeded(world.insurer.get('/insurer/ledger?limit=200'))).items.map(
      ({ at, kind, amount }) => [at, kind, amount],
    );
  const before = await amounts();

  await succeeded(world.insurer.patch('/insurer/config', { retentionDays: 365 }));
  await world.advance(365 * DAY_S);
  await world.advance(DAY_S);
  expect(await tablesHolding(ids)).toEqual(GOES_AT.never);
  expect(await tablesHolding(['Erased Words', rider.email, email, trip.plate, trip.vin])).toEqual(
    [],
  );
  expect(await amounts()).toEqual(before);
  await world.faults({});
});
