import { createAirwallexProcessor } from '../../server/adapters/airwallex/processor';
import { createFirebaseIdentity } from '../../server/adapters/firebase';
import { createSmtpMailer } from '../../server/adapters/smtp';
import { isProcessorError } from '../../server/billing/processor';
import type { Config } from '../../server/config';
import { isRefusedForGood } from '../../server/mail/mailer';
import { faultWith } from './fault';

const MAIL_MENDS: Record<string, string> = {
  EAUTH:
    'Correct the user and password in SMTP_URL. Write characters such as @ and / as %40 and %2F.',
  ETLS: 'Use a port that offers STARTTLS, usually 587, or smtps:// with port 465.',
  EENVELOPE: 'Follow the relay’s answer. It may need MAIL_FROM verified, or this host allowed.',
  EMESSAGE: 'Follow the relay’s answer. It may need MAIL_FROM verified.',
};
const MAIL_UNREACHABLE =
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
          : (MAIL_MENDS[error.code ?? ''] ?? MAIL_UNREACHABLE),
      ),
    )
    .finally(() => mailer.close());
}

const FIREBASE_MENDS: Record<string, string> = {
  'app/invalid-credential':
    'Check that this host may reach *.googleapis.com and that its clock is right. Then take FIREBASE_CLIENT_EMAIL and FIREBASE_PRIVATE_KEY from a new key of the service account.',
  'app/network-error': 'Let this host connect to *.googleapis.com.',
  'app/network-timeout': 'Let this host connect to *.googleapis.com.',
  'auth/insufficient-permission':
    'Give the service account the role Firebase Authentication Admin.',
};
const FIREBASE_PROJECT =
  'Check FIREBASE_PROJECT_ID, and that Authentication has been set up in that project.';

export async function checkFirebase({ firebase }: Config): Promise<string> {
  const identity = createFirebaseIdentity(firebase);
  await identity
    .probe()
    .catch(faultWith(({ code = '' }) => FIREBASE_MENDS[code] ?? FIREBASE_PROJECT))
    .finally(() => identity.close());
  return 'The service account signs a token, and may look users up.';
}

export async function checkAirwallex({ airwallex }: Config): Promise<string> {
  await createAirwallexProcessor(airwallex)
    .probe()
    .catch(
      faultWith((error) =>
        isProcessorError(error, 'rejected') || /^credentials|^unauthorized/.test(error.code ?? '')
          ? 'Check that AIRWALLEX_CLIENT_ID and AIRWALLEX_API_KEY belong to AIRWALLEX_ENVIRONMENT, and that the key may use payment acceptance from this host’s address.'
          : `Check that this host may connect to ${airwallex.url}, and that Airwallex is up.`,
      ),
    );
  return 'The key signs in, and may read payments. No money moved.';
}
