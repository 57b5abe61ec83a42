import { InvalidArgumentError } from 'commander';
import { id, type Page } from '../src/lib/contract/common';
import { callInsurerApi, EXIT, InsurerCommandError } from './insurer-api';

export const TRIP_HELP = 'its id, or the reference on its receipt';
export const BOUND_HELP = 'a date in the insurer’s time zone, or a time such as 2027-06-01T14:30Z';

export function wholeNumberOption(text: string): number {
  if (!/^\d{1,9}$/.test(text)) throw new InvalidArgumentError('Use a whole number.');
  return Number(text);
}

/** `path` with those of `filters` that were given. Times go as typed: the server reads them. */
export function withQuery(path: string, filters: Record<string, unknown>): string {
  const given = Object.entries(filters).filter(([, value]) => value !== undefined);
  const query = new URLSearchParams(
    given.map(([name, value]): [string, string] => [name, String(value)]),
  );
  return given.length > 0 ? `${path}?${query}` : path;
}

/** Never picks one of several, since the command may go on to move money. */
async function resolveId(typed: string, noun: string, search: string): Promise<string> {
  if (id.safeParse(typed.trim()).success) return typed.trim();
  // A blank filter is no filter, and would fit everything.
  const { items } = typed.trim()
    ? await callInsurerApi<Page<{ id: string }>>('GET', search)
    : { items: [] };
  const [only, ...others] = items;
  if (only && others.length === 0) return only.id;
  const message = only
    ? `More than one ${noun} fits “${typed}”. Give its id: ${items.map((item) => item.id).join(', ')}`
    : `No ${noun} fits “${typed}”.`;
  throw new InsurerCommandError(message, EXIT.refused);
}

/** From a session's id, or the reference printed on its receipt. */
export function resolveSessionId(typed: string): Promise<string> {
  return resolveId(typed, 'trip', withQuery('/sessions', { reference: typed }));
}
