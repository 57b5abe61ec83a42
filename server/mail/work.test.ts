import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { referenceOf } from '../../src/lib/domain/session';
import { activate, approvedVehicle, end } from '../../tests/support/trips';
import { startWorld, type World } from '../../tests/support/world';
import { createSmtpMailer } from '../adapters/smtp';
import { mailHandlers } from './work';

let world: World;
beforeAll(async () => {
  world = await startWorld();
  await world.insurer.patch('/insurer/config', {
    timeZone: 'Asia/Kolkata',
    claimsPhone: '+1 202 555 0199',
  });
});
afterAll(() => world.close());

const HOUR_S = 3600;

async function startTrip(overrides?) {
  const rider = await world.rider();
  const before = (await world.mail(rider.email)).length;
  const session = (await activate(rider, await approvedVehicle(world, rider, overrides))).body;
  const inbox = async () => {
    await world.advance(0);
    return (await world.mail(rider.email)).reverse().slice(before);
  };
  const subjects = async () => (await inbox()).map(({ subject }) => subject);
  const runAgain = (kind, ctx = world.ctx) =>
    mailHandlers(ctx)['rider-mail']({ kind, sessionId: session.id }, 'job');
  await inbox();
  return { rider, session, inbox, subjects, runAgain };
}

test('a trip sends its start, in the insurer’s zone, and a receipt with its working', async () => {
  const { rider, session, inbox } = await startTrip({ plate: '123456' });
  await world.advance(29.5 * HOUR_S);
  await end(rider, session.id);

  const [started, receipt, ...others] = await inbox();
  const inKolkata = new Date(Date.parse(session.startedAt) + 5.5 * HOUR_S * 1000)
    .toISOString()
    .slice(11, 16);
  expect([started.subject, receipt.subject, others]).toEqual([
    'Your cover is on',
    'Your receipt',
    [],
  ]);
  for (const part of [
    `${inKolkata} GMT+5:30`,
    '(123456)',
    referenceOf(session.id),
    '+1 202 555 0199',
  ]) {
    expect(started.text).toContain(part);
  }
  expect(receipt.text).toContain('You paid US$120.00');
  expect(receipt.text).toContain('30 hours × US$5.00 = US$150.00');
  expect(receipt.text).toContain('2 days × US$60.00 = US$120.00');
});

test('auto-off is warned of and receipted, and a late off is refunded', async () => {
  const { rider, session, inbox, subjects } = await startTrip();
  await world.advance(71 * HOUR_S + 60);
  expect((await subjects()).at(-1)).toBe('Your cover switches off within the hour');
  await world.advance(HOUR_S);
  expect((await inbox()).at(-1).text).toContain('(switched off automatically)');

  await end(rider, session.id, session.startedAt);
  const refund = (await inbox()).at(-1);
  expect(refund.text).toContain('refunded US$175.00 of the US$180.00');
  expect(refund.text).toContain('1 hour × US$5.00');
});

test('a decline says what is owed, and no receipt goes with it', async () => {
  const { rider, session, inbox, subjects, runAgain } = await startTrip({
    currency: 'JPY',
    hourlyRate: '500',
    dailyCap: '6000',
  });
  await world.faults({ payments: 'decline' });
  await end(rider, session.id);
  expect((await inbox()).at(-1).text).toContain('declined for JP¥500,');
  await world.faults({});
  await runAgain('receipt');
  expect(await subjects()).toEqual(['Your cover is on', 'Your payment was declined']);
});

test('a job that runs late says nothing that is no longer true, and nothing to an erased rider', async () => {
  const { rider, session, subjects, runAgain } = await startTrip();
  await end(rider, session.id);
  const sent = await subjects();
  for (const kind of ['started', 'auto_off_warning', 'declined', 'refunded']) await runAgain(kind);
  expect(await subjects()).toEqual(sent);

  await rider.post('/deletion-requests', {});
  const confirmed = await subjects();
  await world.advance(7 * 24 * HOUR_S);
  await runAgain('receipt');
  expect(await subjects()).toEqual(confirmed);
});

test.each([
  ['onRcptTo', 550, '5.1.1', 'dropped'],
  ['onRcptTo', 554, '5.7.1', 'retried'],
  ['onRcptTo', 451, '4.3.0', 'retried'],
  ['onMailFrom', 550, '5.1.8', 'retried'],
  ['onData', 554, '5.6.0', 'retried'],
])('mail refused at %s with %i %s is %s', async (step, responseCode, status, outcome) => {
  const { rider, runAgain } = await startTrip();
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 50,
    [step](subject, _session, done) {
      subject.resume?.();
      done(Object.assign(new Error(`${status} <${rider.email}> refused`), { responseCode }));
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const smtpUrl = `smtp://127.0.0.1:${smtp.server.address().port}`;
  const mailer = createSmtpMailer({ ...world.ctx.config.mail, smtpUrl }, world.url);

  const result = await runAgain('started', { ...world.ctx, mailer }).then(
    () => 'dropped',
    (error) => (error.responseCode === responseCode ? 'retried' : error),
  );
  mailer.close();
  smtp.close();
  expect(result).toBe(outcome);
  expect(world.logs.join()).not.toContain(rider.email);
});
