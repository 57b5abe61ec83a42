import type { Api } from '../api/api';
import { MAX_PHONE_TOKENS } from '../contract/account';
import { phoneTokensNote } from './sign-in-notes';

/** They show the server where this phone has signed in, so that no stranger can lock it out. */
export async function readPhoneTokens(): Promise<string[]> {
  return (await phoneTokensNote.read()) ?? [];
}

export async function keepPhoneToken(token: string): Promise<void> {
  const tokens = new Set([token, ...(await readPhoneTokens())]);
  await phoneTokensNote.write([...tokens].slice(0, MAX_PHONE_TOKENS));
}

/** For a phone that is signed in to an address which it has no token for. It never rejects. */
export function fetchPhoneToken(api: Api): Promise<void> {
  return api.phoneToken().then(
    ({ phoneToken }) => keepPhoneToken(phoneToken),
    () => undefined,
  );
}
