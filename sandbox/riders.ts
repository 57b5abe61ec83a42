import { randomInt } from 'node:crypto';
import { cardSetup, signInGrant } from '../src/lib/contract/account';
import { API_PREFIX } from '../src/lib/contract/common';
import { problem, type Problem } from '../src/lib/contract/problems';
import { SKIP_FAULTS_HEADER } from './paths';

/** What a rider's phone and mailbox can reach. */
export interface Services {
  origin: string;
  /** Newest first. */
  inbox(to: string): Promise<{ subject: string }[]>;
  /** What the framed card form does when the rider saves a card. */
  confirmCardSetup(intentId: string, clientSecret: string): unknown;
}

/** One of the services said no. */
export class ServiceRefusal extends Error {
  constructor(readonly problem: Problem) {
    super(problem.detail);
  }
}

async function call(method: string, url: string, body: object, token?: string): Promise<unknown> {
  const response = await fetch(url, {
    method,
    headers: {
      'content-type': 'application/json',
      [SKIP_FAULTS_HEADER]: '1',
      ...(token && { authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  });
  const reply: unknown = await response.json();
  if (response.ok) return reply;
  const refusal = problem.safeParse(reply);
  if (refusal.success) throw new ServiceRefusal(refusal.data);
  throw new Error(`${method} ${new URL(url).pathname} answered ${response.status}`);
}

export async function exchangeCustomToken(origin: string, token: string): Promise<string> {
  const url = `${origin}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=sandbox`;
  const reply = await call('POST', url, { token, returnSecureToken: true });
  return (reply as { idToken: string }).idToken;
}

/** The latest code in an inbox. Other e-mails are sent by jobs, and may arrive after it. */
export function latestCode(inbox: { subject: string }[]): string {
  const [code] = inbox.flatMap(({ subject }) => /^\d{6}\b/.exec(subject) ?? []);
  if (!code) throw new Error('No code has been mailed');
  return code;
}

/** Signs in with the e-mailed code, and resolves to an ID token. */
export async function signInByCode(services: Services, email: string): Promise<string> {
  const api = services.origin + API_PREFIX;
  await call('POST', `${api}/auth/code`, { email });
  const code = latestCode(await services.inbox(email));
  const grant = signInGrant.parse(await call('POST', `${api}/auth/verify`, { email, code }));
  return exchangeCustomToken(services.origin, grant.customToken);
}

/** Takes a new address through sign-up, the profile and a card, and resolves to an ID token. */
export async function onboardRider(
  services: Services,
  email: string,
  signedIn?: string,
): Promise<string> {
  const api = services.origin + API_PREFIX;
  const token = signedIn ?? (await signInByCode(services, email));
  const serial = randomInt(10 ** 11, 10 ** 12);
  const profile = {
    fullName: 'Sample Rider',
    nationalId: `N${serial}`,
    birthDate: '1985-06-15',
    phone: '+1 202 555 0123',
    licenceNumber: `L${serial}`,
    licenceExpiry: `${new Date().getUTCFullYear() + 15}-12-31`,
  };
  await call('PUT', `${api}/profile`, profile, token);
  const setup = cardSetup.parse(await call('POST', `${api}/card-setups`, {}, token));
  await services.confirmCardSetup(setup.intentId, setup.clientSecret);
  await call('POST', `${api}/card-setups/${setup.id}/complete`, {}, token);
  return token;
}
