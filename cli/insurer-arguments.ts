import { domainToASCII } from 'node:url';
import { InvalidArgumentError, type Command } from 'commander';
import { id, type Page } from '../src/lib/contract/common';
import type { RiderSummary } from '../src/lib/contract/rider-record';
import { tidy } from '../src/lib/domain/text';
import { callInsurerApi, EXIT, InsurerCommandError, usageError } from './insurer-api';

export const TRIP_HELP = 'its id, or the reference on its receipt';
export const RIDER_HELP = 'the rider’s id or e-mail address';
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
function onlyId(items: { id: string }[], noun: string, typed: string): string {
  const [only, ...others] = items;
  if (only && others.length === 0) return only.id;
  const message = only
    ? `More than one ${noun} fits “${typed}”. Give its id: ${items.map((item) => item.id).join(', ')}`
    : `No ${noun} fits “${typed}”.`;
  throw new InsurerCommandError(message, EXIT.refused);
}

/** From a session's id, or the reference printed on its receipt. */
export async function resolveSessionId(typed: string): Promise<string> {
  if (id.safeParse(typed.trim()).success) return typed.trim();
  // A blank filter is no filter, and would fit every trip.
  if (!typed) throw usageError(`Name the trip by ${TRIP_HELP}.`);
  const search = withQuery('/sessions', { reference: typed });
  return onlyId((await callInsurerApi<Page<{ id: string }>>('GET', search)).items, 'trip', typed);
}

/** From a rider's id or whole address. Part of a name could fit somebody else. */
export async function resolveRiderId(typed: string): Promise<string> {
  if (id.safeParse(typed.trim()).success) return typed.trim();
  if (!typed.includes('@'))
    throw usageError('Give the rider’s id or e-mail address. `riders` finds them.');
  const plain = (email: string): string =>
    email.toLowerCase().replace(/[^@]*$/, (domain) => domainToASCII(domain) || domain);
  const { items } = await callInsurerApi<Page<RiderSummary>>(
    'GET',
    withQuery('/riders', { q: typed }),
  );
  const riders = items.filter(({ email }) => email && plain(email) === plain(tidy(typed)));
  return onlyId(riders, 'rider', typed);
}

export interface ListOptions {
  json?: boolean;
  cursor?: string;
  limit?: number;
}

/** A subcommand that prints one page of a list. */
export function listCommand(insurer: Command, name: string, description: string): Command {
  return insurer
    .command(name)
    .description(description)
    .option('--limit <number>', 'how many to list (default: 50, at most 200)', wholeNumberOption)
    .option('--cursor <cursor>', 'continue from the page before');
}

/** Sends each option of a list as the filter of its name, and `rider` and `trip` as ids. */
export async function readPage<Item>(
  path: string,
  { rider, trip, ...filters }: ListOptions & { rider?: string; trip?: string; q?: string },
): Promise<Page<Item>> {
  const userId = rider === undefined ? undefined : await resolveRiderId(rider);
  const sessionId = trip === undefined ? undefined : await resolveSessionId(trip);
  return callInsurerApi('GET', withQuery(path, { ...filters, userId, sessionId, json: undefined }));
}
