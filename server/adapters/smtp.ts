import { isIP } from 'node:net';
import { createTransport } from 'nodemailer';
import type { Config } from '../config';
import { isLoopback } from '../loopback';
import type { Mailer } from '../outbox/mailer';

/** A rider is waiting for the code, so a silent mail server is given up on soon. */
const CONNECT_TIMEOUT_MS = 5000;
const SILENCE_TIMEOUT_MS = 10_000;

/** An address in a greeting goes in brackets (RFC 5321, 4.1.3). */
function greetingName(publicUrl: string): string {
  const { hostname } = new URL(publicUrl);
  if (hostname.startsWith('[')) return `[IPv6:${hostname.slice(1)}`;
  return isIP(hostname) ? `[${hostname}]` : hostname;
}

export function createSmtpMailer({ smtpUrl, from }: Config['mail'], publicUrl: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    // Left alone, a container greets as [127.0.0.1], which relays refuse.
    name: greetingName(publicUrl),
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
