import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerDataStream, type SMTPServerSession } from 'smtp-server';
import type { Mail } from '../../server/outbox/mailer';
import { openLedger } from '../ledger';

export interface MailStandIn {
  smtpUrl: string;
  /** Newest first: all that one address was sent, or the latest to anyone. */
  list(to?: string): Mail[];
  /** While down, it turns every sender away as a server in trouble does. */
  setDown(down: boolean): void;
  close(): Promise<void>;
}

const LATEST_COUNT = 200;
/** Pooled connections stay open while idle, so closing does not wait for them. */
const CLOSE_TIMEOUT_MS = 50;

export async function startMailStandIn(options: { directory: string }): Promise<MailStandIn> {
  const ledger = await openLedger<Mail>(join(options.directory, 'mail.jsonl'));
  const inboxes = new Map<string, Mail[]>();
  const latest: Mail[] = [];

  function deliver(mail: Mail): void {
    const inbox = inboxes.get(mail.to.toLowerCase()) ?? [];
    inboxes.set(mail.to.toLowerCase(), inbox);
    inbox.push(mail);
    if (latest.push(mail) > LATEST_COUNT) latest.shift();
  }
  ledger.entries.forEach(deliver);

  async function receive(stream: SMTPServerDataStream, session: SMTPServerSession): Promise<void> {
    const { subject = '', text = '' } = await simpleParser(stream, { skipTextToHtml: true });
    for (const { address } of session.envelope.rcptTo) {
      const mail = { to: address, subject, text };
      await ledger.append(mail);
      deliver(mail);
    }
  }

  let isDown = false;
  const unavailable = Object.assign(new Error('4.3.2 Service not available'), {
    responseCode: 451,
  });

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: CLOSE_TIMEOUT_MS,
    onMailFrom: (_address, _session, done) => done(isDown ? unavailable : null),
    onData: (stream, session, done) => void receive(stream, session).then(() => done(), done),
  });
  // A sender that is killed mid-message is reported here, and is no fault of the listener's.
  smtp.on('error', () => undefined);
  smtp.server.on('connection', (socket) => socket.setNoDelay());
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    list: (to) => (to ? (inboxes.get(to.trim().toLowerCase()) ?? []) : latest).toReversed(),
    setDown: (down) => void (isDown = down),
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
