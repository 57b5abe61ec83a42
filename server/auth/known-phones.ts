import { randomUUID } from 'node:crypto';
import type { Context } from '../context';
import { canonicalAddress } from './address';

// A phone token shows that a phone has signed in to an address. It opens nothing: it only gives the
// phone its own count of wrong codes. The server stores none, so a restore cannot lose them.

const PURPOSE = 'phone-token';

const signed = (email: string, phoneId: string): string => `${canonicalAddress(email)}\n${phoneId}`;

/** The id in whichever of these tokens was issued for the address. */
export function findKnownPhone(
  ctx: Context,
  email: string,
  phoneTokens: string[] = [],
): string | undefined {
  return phoneTokens
    .map((token) => token.split('.'))
    .find(([id = '', digest = '']) => ctx.keyring.matches(PURPOSE, signed(email, id), digest))?.[0];
}

export function issuePhoneToken(
  ctx: Context,
  email: string,
  phoneId: string = randomUUID(),
): string {
  return `${phoneId}.${ctx.keyring.digest(PURPOSE, signed(email, phoneId))}`;
}
