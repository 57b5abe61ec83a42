import { createTransport } from 'nodemailer';
import type { Config } from '../config';
import { isLoopback } from '../loopback';
import type { Mailer } from '../mail/mailer';

/** A rider is waiting for the code, so a silent mail server is given up on soon. */
const CONNECT_TIMEOUT_MS = 5000;
const SILENCE_TIMEOUT_MS = 10_000;

export function createSmtpMailer({ smtpUrl, from }: Config['mail']): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    pool: true,
    maxConnections: 10,
    maxRequeues: 1,
    // Sign-in codes never cross a network in the clear.
    requireTLS: !isLoopback(new URL(smtpUrl)),
    dnsTimeout: CONNECT_TIMEOUT_MS,
    connectionTimeout: CONNECT_TIMEOUT_MS,
    greetingTimeout: CONNECT_TIMEOUT_MS,
    socketTimeout: SILENCE_TIMEOUT_MS,
  });
  return {
    async send({ to, subject, text }) {
      // An address object is one mailbox, where a string would be parsed as a list.
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
    },
    close: () => transport.close(),
  };
}
