import type { Api } from '../api/api';
import { terms, type Terms } from '../contract/insurer';
import { readJson, writeJson } from '../cover/stored';
import { secureStore } from './secure-store';

const KEY = 'terms';

/** The terms in full, fetched once and then kept on the phone, so that Help has them offline. */
export async function loadKeptTerms(api: Api, version: string): Promise<Terms> {
  const kept = await readJson(secureStore, KEY, terms);
  if (kept?.version === version) return kept;
  const fetched = await api.terms(version);
  await writeJson(secureStore, KEY, fetched);
  return fetched;
}
