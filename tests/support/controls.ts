import { randomUUID } from 'node:crypto';
import type { Faults } from '../../sandbox/faults';
import { SKIP_FAULTS_HEADER } from '../../sandbox/paths';
import { createClient, send, succeeded, type Client } from './client';

export interface Rider extends Client {
  email: string;
  token: string;
  userId: string;
}

export interface Payment {
  kind: 'charge' | 'refund' | 'chargeback';
  sessionId: string;
  amount: string;
  currency: string;
}

/** A sandbox, driven over HTTP alone. */
export interface Controls {
  url: string;
  anonymous: Client;
  insurer: Client;
  insurerKey: string;
  client(token: string): Client;
  /** A rider with a profile and a card. For a known address, only a fresh token. */
  rider(email?: string): Promise<Rider>;
  /** Moves the clock and runs what is due. Resolves to the new time. */
  advance(seconds: number): Promise<string>;
  faults(switches: Faults): Promise<void>;
  payments(): Promise<Payment[]>;
  mail(to: string): Promise<{ to: string; subject: string; text: string }[]>;
}

export const freshEmail = (): string => `rider-${randomUUID()}@example.com`;

export async function asRider(url: string, email: string, token: string): Promise<Rider> {
  const headers = { authorization: `Bearer ${token}`, [SKIP_FAULTS_HEADER]: '1' };
  const { user } = await succeeded(send('GET', `${url}/api/v1/home`, undefined, headers));
  return { ...createClient(url, token), email, token, userId: user.id };
}

export function controlsAt(url: string, insurerKey: string): Controls {
  const control = (method: string, path: string, body?: unknown): ReturnType<typeof succeeded> =>
    succeeded(send(method, `${url}/sandbox${path}`, body));
  return {
    url,
    insurerKey,
    anonymous: createClient(url),
    insurer: createClient(url, insurerKey),
    client: (token) => createClient(url, token),
    rider: async (email = freshEmail()) =>
      asRider(url, email, (await control('POST', '/riders', { email })).idToken),
    advance: async (advanceSeconds) => (await control('POST', '/clock', { advanceSeconds })).now,
    faults: (switches) => control('PUT', '/faults', switches),
    payments: async () => (await control('GET', '/payments')).items,
    mail: async (to) => (await control('GET', `/mail?to=${encodeURIComponent(to)}`)).items,
  };
}

export async function connectToSandbox(url: string): Promise<Controls> {
  const { insurerKey } = await succeeded(send('GET', `${url}/sandbox/info`));
  return controlsAt(url, insurerKey);
}
