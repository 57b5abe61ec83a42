import type { Api } from '../api/api';
import type { Terms } from '../contract/insurer';
import { termsNote } from './sign-in-notes';

/** The terms in full, fetched once and then kept on the phone, so that Help has them offline. */
export async function loadKeptTerms(api: Api, version: string): Promise<Terms> {
  const kept = await termsNote.read();
  if (kept?.version === version) return kept;
  const fetched = await api.terms(version);
  await termsNote.write(fetched);
  return fetched;
}
