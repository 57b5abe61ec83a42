import { createSmtpMailer } from '../../server/adapters/smtp';
import type { Config } from '../../server/config';
import { isRefusedForGood } from '../../server/outbox/mailer';
import { faultWith } from './fault';

const MENDS: Record<string, string> = {
  EAUTH:
    'Correct the user and password in SMTP_URL. Write characters such as @ and / as %40 and %2F.',
  ETLS: 'Use a port that offers STARTTLS, usually 587, or smtps:// with port 465.',
  EENVELOPE: 'Follow the relay’s answer. It may need MAIL_FROM verified, or this host allowed.',
  EMESSAGE: 'Follow the relay’s answer. It may need MAIL_FROM verified.',
};
const UNREACHABLE =
  'Check the host, port and scheme in SMTP_URL, the relay’s certificate, and that this host may connect to it.';

/** Only a real message shows that a relay accepts the sender. Without `to`, it goes to the sender. */
export async function checkMail({ mail, publicUrl }: Config, to?: string): Promise<string> {
  const recipient = to ?? /[^\s<]+@[^\s>]+/.exec(mail.from)?.[0] ?? mail.from;
  const mailer = createSmtpMailer(mail, publicUrl);
  const text = `The server at ${publicUrl} can send e-mail. This came from its check command.`;
  return mailer
    .send({ to: recipient, subject: 'Pay Per Use Vehicle can send e-mail', text })
    .then(() => `The relay took a test message for ${recipient}.`)
    .catch(
      faultWith((error) =>
        isRefusedForGood(error)
          ? `The relay has no mailbox for ${recipient}. Name one that exists with --mail-to.`
          : (MENDS[error.code ?? ''] ?? UNREACHABLE),
      ),
    )
    .finally(() => mailer.close());
}
