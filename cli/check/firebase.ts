import { createFirebaseIdentity } from '../../server/adapters/firebase';
import type { Config } from '../../server/config';
import { Fault, faultWith } from './fault';

const UNREACHABLE = 'Let this host connect to *.googleapis.com.';
const MENDS: Record<string, string> = {
  'app/invalid-credential':
    'Check that this host may reach *.googleapis.com and that its clock is right. Then take FIREBASE_CLIENT_EMAIL and FIREBASE_PRIVATE_KEY from a new key of the service account.',
  'app/network-error': UNREACHABLE,
  'app/network-timeout': UNREACHABLE,
  'auth/insufficient-permission':
    'Give the service account the role Firebase Authentication Admin.',
};
const WRONG_PROJECT =
  'Check FIREBASE_PROJECT_ID, and that Authentication has been set up in that project.';

const KEY_TIMEOUT_MS = 10_000;

/** Asks as the web app would, about a token of nobody's. Google judges the key before the token. */
async function checkApiKey({ firebase: { access }, app, publicUrl }: Config): Promise<void> {
  const via = 'emulatorHost' in access ? `http://${access.emulatorHost}/` : 'https://';
  const key = encodeURIComponent(app.firebase.apiKey);
  const reply = await fetch(`${via}identitytoolkit.googleapis.com/v1/accounts:lookup?key=${key}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', referer: `${publicUrl}/` },
    body: JSON.stringify({ idToken: 'none' }),
    signal: AbortSignal.timeout(KEY_TIMEOUT_MS),
  });
  const { message = '' } = ((await reply.json()) as { error?: { message?: string } }).error ?? {};
  if (reply.status === 403 || message.includes('API key')) {
    throw new Fault(
      message,
      `Take FIREBASE_API_KEY from the project’s web app, and let its restrictions allow ${publicUrl}.`,
    );
  }
}

export async function checkFirebase(config: Config): Promise<string> {
  const identity = createFirebaseIdentity(config.firebase);
  await identity
    .probe()
    .catch(faultWith(({ code = '' }) => MENDS[code] ?? WRONG_PROJECT))
    .finally(() => identity.close());
  await checkApiKey(config).catch(faultWith(() => UNREACHABLE));
  return 'The service account signs a token and may look users up, and the API key is accepted.';
}
