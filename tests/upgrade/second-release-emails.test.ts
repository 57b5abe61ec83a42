import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { succeeded } from '../support/client';
import { openRelease } from './release';
import fixture from './second-release/sandbox.json' with { type: 'json' };

const { trips } = fixture;
const [card, licence, terms, held, erased] = [
  trips.credited,
  trips.waived,
  trips.revalued,
  trips.lateOffRefused,
  trips.unchanged,
];
const WEBHOOK_JOB = '00000000-0000-4000-8000-000000000001';

/** The kinds and states of job that the dump happens not to hold, as that release wrote them. */
const MORE_JOBS = `
  set search_path = public;
  update payment_methods set expires_on = '2027-01-31', review_on = null, warned_of_expiry_on = '2027-01-31'
    where user_id = '${card.userId}';
  update profiles set licence_expiry = '2027-01-20', warned_of_expiry = '2027-01-20'
    where user_id = '${licence.userId}';
  insert into notices (id, user_id, topic, kind) values
    ('${terms.id}', '${terms.userId}', 'terms', 'terms'), ('${held.id}', '${held.userId}', 'hold', 'held');
  insert into deletion_requests (id, user_id, status, requested_at, process_after, erased_at, last_letter_to)
    values ('${erased.id}', '${erased.userId}', 'done', '2027-01-01', '2027-01-08', '2027-01-08', 'gone@example.com');
  insert into pgboss.job (name, source_name, state, data, start_after, keep_until)
    select name, source_name, state::pgboss.job_state, data, '2027-01-08', '2028-01-08' from (values
      ('card-expiry-mail', null, 'created', (select jsonb_build_object('paymentMethodId', id)
        from payment_methods where user_id = '${card.userId}')),
      ('licence-mail', null, 'active', '{"userId": "${licence.userId}"}'),
      ('terms-mail', null, 'retry', '{"noticeId": "${terms.id}"}'),
      ('erasure-mail', null, 'retry', '{"deletionRequestId": "${erased.id}"}'),
      ('given-up', 'notice-mail', 'created', '{"noticeId": "${held.id}", "userId": "${held.userId}"}')
    ) as job (name, source_name, state, data);
  insert into pgboss.job (id, name, data, start_after, keep_until) values ('${WEBHOOK_JOB}', 'insurer-webhook',
    '{"type": "session.ended", "subjectId": "${card.id}", "at": "2027-01-05T12:00:00.000Z"}', '2027-02-01', '2028-01-08');`;

let world;
beforeAll(async () => {
  world = await openRelease('second-release', MORE_JOBS);
  await world.advance(3600);
  await world.advance(3600);
});
afterAll(() => world?.close());

async function subjectsTo(address: string): Promise<string[]> {
  const sent = (await world.mail(address)).map(({ subject }) => subject);
  // Loading the dump is a restore, of which riders with running cover may be told.
  return sent.filter((subject) => subject !== 'Your cover may be on').sort();
}

test.each([
  ['leaving@example.com', ['We have your request to delete your data']],
  ['staying@example.com', ['Your deletion request has been withdrawn']],
  ['mover@example.com', ['Your e-mail address has been changed']],
  ['applicant@example.com', ['Your vehicle is approved']],
  ['gone@example.com', ['Your data has been erased']],
  [trips.startQueued.email, ['Your cover is on']],
  [trips.endedByInsurer.email, ['The insurer has ended your cover', 'Your receipt']],
  [trips.receiptQueued.email, ['Your receipt']],
  [card.email, ['Your card is about to expire']],
  [licence.email, ['Your driving licence is about to expire']],
  [terms.email, ['We have new terms']],
])('%s gets the e-mails that were waiting, once', async (address, subjects) => {
  expect(await subjectsTo(address)).toEqual(subjects);
});

test('an e-mail that had given up is sent when the operator retries it', async () => {
  expect(await subjectsTo(held.email)).toEqual([]);
  expect(await world.ctx.jobs.retryNow('email')).toBe(1);
  await world.advance(0);
  expect(await subjectsTo(held.email)).toEqual(['Your account is on hold']);
});

test('a webhook from before events were listed keeps its id, and is listed', async () => {
  const { rows } = await world.ctx.db.execute(
    sql`select data from pgboss.job where id = ${WEBHOOK_JOB}`,
  );
  expect(rows).toEqual([{ data: { eventId: WEBHOOK_JOB } }]);
  const { items } = await succeeded(world.insurer.get('/insurer/events?limit=200'));
  expect(items.find(({ id }) => id === WEBHOOK_JOB)).toMatchObject({
    type: 'session.ended',
    timestamp: '2027-01-05T12:00:00.000Z',
    data: { id: card.id },
  });
});
