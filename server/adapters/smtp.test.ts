import { SMTPServer } from 'smtp-server';
import { afterAll, expect, test } from 'vitest';
import { listenOnLoopback } from '../../tests/contract/program';
import { createSmtpMailer } from './smtp';

const greetings: string[] = [];
const relay = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  closeTimeout: 50,
  onData(stream, { hostNameAppearsAs }, done) {
    greetings.push(hostNameAppearsAs);
    stream.resume().on('end', done);
  },
});
const smtpUrl = `smtp://127.0.0.1:${await listenOnLoopback(relay.server)}`;
afterAll(() => new Promise((resolve) => relay.close(resolve)));

test.each([
  ['https://cover.example.com:8443', 'cover.example.com'],
  ['https://203.0.113.7', '[203.0.113.7]'],
  ['https://[2001:db8::7]', '[ipv6:2001:db8::7]'],
])('a server at %s greets the relay as %s', async (publicUrl, greeting) => {
  const mailer = createSmtpMailer({ smtpUrl, from: 'cover@example.com' }, publicUrl);
  await mailer.send({ to: 'rider@example.com', subject: 'Hello', text: 'Hello' });
  mailer.close();
  expect(greetings.at(-1)).toBe(greeting);
});
