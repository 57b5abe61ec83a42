import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { beforeAll, expect, test } from 'vitest';
import { useWorld, world } from '../../tests/support/shared-world';
import { startTrip, type Trip } from '../../tests/support/started-trip';
import { createSmtpMailer } from '../adapters/smtp';
import { emailHandlers } from '../emails/catalogue';

useWorld();

let trip: Trip;
beforeAll(async () => void (trip = await startTrip()));

test.each([
  ['onRcptTo', 550, '5.1.1', 'dropped'],
  ['onRcptTo', 554, '5.7.1', 'retried'],
  ['onRcptTo', 451, '4.3.0', 'retried'],
  ['onMailFrom', 550, '5.1.8', 'retried'],
  ['onData', 554, '5.6.0', 'retried'],
])('mail refused at %s with %i %s is %s', async (step, responseCode, status, outcome) => {
  const { rider, id: subjectId } = trip;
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

  const send = emailHandlers({ ...world.ctx, mailer }).email;
  const result = await send({ kind: 'started', userId: rider.userId, subjectId }).then(
    () => 'dropped',
    (error) => (error.responseCode === responseCode ? 'retried' : error),
  );
  mailer.close();
  smtp.close();
  expect(result).toBe(outcome);
  expect(world.logs.join()).not.toContain(rider.email);
});
