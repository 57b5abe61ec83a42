import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { SMTPServer } from 'smtp-server';
import { beforeAll, expect, test } from 'vitest';
import { startTrip, useCoverWorld, world, type Trip } from '../../tests/support/cover';
import { createSmtpMailer } from '../adapters/smtp';
import { mailHandlers } from './work';

useCoverWorld();

let trip: Trip;
beforeAll(async () => void (trip = await startTrip()));

test('a letter that takes another back is not sent until that one has gone', async () => {
  const unconfirmed = await startTrip({ seen: false });
  const sent: string[] = [];
  let retraction: Promise<void>;
  async function slowly({ subject }): Promise<void> {
    if (!retraction) {
      await unconfirmed.tell('abandon');
      retraction = send({ kind: 'voided', sessionId: unconfirmed.id }, 'second');
      await Promise.race([retraction, setTimeout(500)]);
    }
    sent.push(subject);
  }
  const mailer = { ...world.ctx.mailer, send: slowly };
  const send = mailHandlers({ ...world.ctx, mailer })['rider-mail'];
  await send({ kind: 'may_be_on', sessionId: unconfirmed.id }, 'first');
  await retraction;
  expect(sent).toEqual(['Your cover may be on', 'Your cover did not start']);
});

test.each([
  ['onRcptTo', 550, '5.1.1', 'dropped'],
  ['onRcptTo', 554, '5.7.1', 'retried'],
  ['onRcptTo', 451, '4.3.0', 'retried'],
  ['onMailFrom', 550, '5.1.8', 'retried'],
  ['onData', 554, '5.6.0', 'retried'],
])('mail refused at %s with %i %s is %s', async (step, responseCode, status, outcome) => {
  const { rider, id: sessionId } = trip;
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

  const send = mailHandlers({ ...world.ctx, mailer })['rider-mail'];
  const result = await send({ kind: 'started', sessionId }, 'job').then(
    () => 'dropped',
    (error) => (error.responseCode === responseCode ? 'retried' : error),
  );
  mailer.close();
  smtp.close();
  expect(result).toBe(outcome);
  expect(world.logs.join()).not.toContain(rider.email);
});
