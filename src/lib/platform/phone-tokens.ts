import { MAX_PHONE_TOKENS } from '../contract/auth';
import { phoneTokensNote } from './sign-in-notes';

/** They show the server where this phone has signed in, so that no stranger can lock it out. */
export async function readPhoneTokens(): Promise<string[]> {
  return (await phoneTokensNote.read()) ?? [];
}

export async function keepPhoneToken(token: string): Promise<void> {
  const tokens = new Set([token, ...(await readPhoneTokens())]);
  await phoneTokensNote.write([...tokens].slice(0, MAX_PHONE_TOKENS));
}
