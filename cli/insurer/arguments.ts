import { domainToASCII } from 'node:url';
import { InvalidArgumentError, type Command } from 'commander';
import { id, type Page } from '../../src/lib/contract/common';
import type { ReviewedVehicle } from '../../src/lib/contract/review';
import type { RiderSummary } from '../../src/lib/contract/rider-record';
import { tidy } from '../../src/lib/domain/text';
import { callInsurerApi, refusal, usageError } from './api';
import { pageLines, prints } from './output';
import { readBound, readTime } from './time';

export const TRIP_HELP = 'the reference on the trip’s receipt, or the trip’s id';
export const RIDER_HELP = 'the rider’s e-mail address or id';
export const VEHICLE_HELP = 'the vehicle’s plate or id';
export const PLATE_HELP = 'a plate, with or without its spaces';

export function wholeNumberOption(text: string): number {
  if (!/^\d{1,9}$/.test(text)) throw new InvalidArgumentError('Use a whole number.');
  return Number(text);
}

/** For a filter, which would fit everything if it were blank. */
export function filledOption(text: string): string {
  if (!text.trim()) throw new InvalidArgumentError('It cannot be blank.');
  return text;
}

/** `path` with those of `filters` that were given. */
function withQuery(path: string, filters: Record<string, unknown>): string {
  const given = Object.entries(filters).filter(([, value]) => value !== undefined);
  const query = new URLSearchParams(
    given.map(([name, value]): [string, string] => [name, String(value)]),
  );
  return given.length > 0 ? `${path}?${query}` : path;
}

const asId = (typed: string): string | undefined => id.safeParse(typed.trim()).data;

async function search<Item>(path: string, filters: Record<string, string>): Promise<Item[]> {
  return (await callInsurerApi<Page<Item>>('GET', withQuery(path, filters))).items;
}

/** Never picks one of several, since the command may go on to move money. */
function onlyId<Item extends { id: string }>(
  items: Item[],
  noun: string,
  typed: string,
  describe = (item: Item): string => item.id,
): string {
  const [only, ...others] = items;
  if (!only) throw refusal(`No ${noun} fits “${typed}”.`);
  if (others.length === 0) return only.id;
  const ids = items.map(describe).join(', ');
  throw refusal(`More than one ${noun} fits “${typed}”. Give its id: ${ids}`);
}

/** A blank filter is no filter, and would fit everything. */
function required(typed: string, help: string): string {
  if (!typed.trim()) throw usageError(`Give ${help}.`);
  return typed;
}

/** From a session's id, or the reference printed on its receipt. */
export async function resolveSessionId(typed: string): Promise<string> {
  const reference = required(typed, TRIP_HELP);
  return (
    asId(typed) ?? onlyId(await search<{ id: string }>('/sessions', { reference }), 'trip', typed)
  );
}

/** The vehicles that have this plate and have not been deleted. */
export function vehiclesWithPlate(plate: string): Promise<ReviewedVehicle[]> {
  return search('/vehicles', { plate: required(plate, VEHICLE_HELP) });
}

export async function resolveVehicleId(typed: string): Promise<string> {
  const describe = ({ id, make, status, holder }: ReviewedVehicle): string =>
    `${id} (${holder?.fullName ?? 'a rider'}’s ${make}, ${status})`;
  return asId(typed) ?? onlyId(await vehiclesWithPlate(typed), 'vehicle', typed, describe);
}

/** From a rider's id or whole address. Part of a name could fit somebody else. */
export async function resolveRiderId(typed: string): Promise<string> {
  const riderId = asId(typed);
  if (riderId) return riderId;
  if (!typed.includes('@')) throw usageError(`Give ${RIDER_HELP}. \`riders\` finds them.`);
  const plain = (email: string): string =>
    email.toLowerCase().replace(/[^@]*$/, (domain) => domainToASCII(domain) || domain);
  const found = await search<RiderSummary>('/riders', { q: typed });
  const riders = found.filter(({ email }) => email && plain(email) === plain(tidy(typed)));
  return onlyId(riders, 'rider', typed);
}

export type Filters = Partial<
  Record<'rider' | 'trip' | 'from' | 'to' | 'at' | 'q' | 'plate' | 'reference' | 'status', string>
> & { cursor?: string; limit?: number };

/** `path` with each option as the filter of its name. Riders and trips go as ids, times as moments. */
export async function withFilters(
  path: string,
  { rider, trip, from, to, at, ...others }: Filters,
): Promise<string> {
  return withQuery(path, {
    ...others,
    userId: rider === undefined ? undefined : await resolveRiderId(rider),
    sessionId: trip === undefined ? undefined : await resolveSessionId(trip),
    from: from === undefined ? undefined : await readBound('--from', from),
    to: to === undefined ? undefined : await readBound('--to', to),
    at: at === undefined ? undefined : await readTime('--at', at),
  });
}

export async function readFiltered<Reply>(
  path: string,
  filters: Filters,
  timeoutMs?: number,
): Promise<Reply> {
  return callInsurerApi('GET', await withFilters(path, filters), undefined, timeoutMs);
}

/** Adds `--from` and `--to`, which `withFilters` reads. */
export function withPeriod(command: Command, { required = false } = {}): Command {
  const add = required ? 'requiredOption' : 'option';
  command[add]('--from <time>', 'the start, as a date or time: 2027-06-01 or "2027-06-01 14:30"');
  return command[add]('--to <time>', 'the end, which is left out: for all of June, 2027-07-01');
}

/** A subcommand that prints one page of a list. */
export function listCommand(insurer: Command, name: string, description: string): Command {
  return insurer
    .command(name)
    .description(description)
    .option('--limit <number>', 'how many to list (default: 50, at most 200)', wholeNumberOption)
    .option('--cursor <cursor>', 'show the next page; each page ends with the cursor to give');
}

export const readPage = <Item>(path: string, options: Filters): Promise<Page<Item>> =>
  readFiltered(path, options);

/** The action of a `listCommand` whose options are all filters. */
export function printsList<Item>(
  path: string,
  toLine: (item: Item) => string,
  summary?: string,
): () => Promise<void> {
  return prints(
    (filters: Filters) => readPage<Item>(path, filters),
    (page) => pageLines(page, toLine, summary),
  );
}
