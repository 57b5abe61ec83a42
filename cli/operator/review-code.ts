import { systemClock } from 'pg-boss';
import {
  createReviewCode,
  readReviewAccount,
  revokeReviewCode,
} from '../../server/auth/review-code';
import type { Context } from '../../server/context';
import { createKeyring } from '../../server/keyring';
import { codeRequest } from '../../src/lib/contract/auth';
import { keySettings, readSettings } from '../environment';
import type { Outcome } from './commands';
import { withConnection } from './production-database';

const NONE = 'No account has a review code.';

function withServices<Result>(
  use: (services: Pick<Context, 'db' | 'keyring' | 'clock'>) => Promise<Result>,
): Promise<Result> {
  const env = readSettings(keySettings, process.env);
  const keyring = createKeyring(env.APP_SECRET, env.DATA_KEYS);
  return withConnection(({ db }) => use({ db, keyring, clock: systemClock }));
}

export async function create(typedEmail: string): Promise<Outcome> {
  const email = codeRequest.safeParse({ email: typedEmail }).data?.email;
  if (!email) throw new Error('Give an e-mail address, such as review@example.com.');
  const digits = await withServices((services) => createReviewCode(services, email));
  if (!digits) throw new Error('That address has no account. Sign in with it in the app first.');
  const code = digits.replace(/\d{4}(?=\d)/g, '$& ');
  return {
    data: { email, code },
    lines: [`E-mail  ${email}`, `Code    ${code}`, 'Store the code now. It cannot be shown again.'],
  };
}

export async function status(): Promise<Outcome> {
  const account = await withConnection(({ db }) => readReviewAccount(db));
  const line = account
    ? `${account.email} (rider ${account.userId}) has had it since ${account.createdAt.toISOString()}.`
    : NONE;
  return { data: { account: account ?? null }, lines: [line] };
}

export async function revoke(): Promise<Outcome> {
  const revoked = await withServices(revokeReviewCode);
  return { data: { revoked }, lines: [revoked ? 'Revoked. Its account is signed out.' : NONE] };
}
