import { and, gt, inArray, isNull, or, sql, type SQL } from 'drizzle-orm';
import * as z from 'zod/mini';
import { id, type Page } from '../../src/lib/contract/common';
import { plateKey } from '../../src/lib/domain/plate';
import { asciiDigits } from '../../src/lib/domain/text';
import { addressSpellings, canonicalAddress } from '../auth/address';
import { ridersOfTrips } from '../cover/insured-sessions';
import type { Db } from '../db/database';
import { riderSearchTerms as terms } from '../db/schema/rider-search';
import { users } from '../db/schema/riders';
import { vehicles } from '../db/schema/vehicles';
import { withPlate } from './review';

/** A rider's place in the results. Exact matches have no term, and so come first. */
interface Hit {
  term: string;
  userId: string;
}

const CURSOR_MESSAGE = 'Use the nextCursor of the page before.';
const MIN_PHONE_DIGITS = 5;
const TERMS_PER_READ = 64;

const toCursor = ({ term, userId }: Hit): string =>
  `${userId}.${Buffer.from(term).toString('base64url')}`;

export const searchCursor = z.pipe(
  z.pipe(
    z.string(CURSOR_MESSAGE),
    z.transform((cursor) => {
      const [userId = '', term = ''] = cursor.split('.');
      return { userId, term: Buffer.from(term, 'base64url').toString() };
    }),
  ),
  z.custom<Hit>((hit) => {
    const { userId, term } = hit;
    return id.safeParse(userId).success && !term.includes('\0');
  }, CURSOR_MESSAGE),
);

const idsOf = async (db: Db, where: SQL | undefined, limit: number): Promise<string[]> =>
  (await db.select({ id: users.id }).from(users).where(where).orderBy(users.id).limit(limit)).map(
    (user) => user.id,
  );

/** The riders whom an id or a whole address names. Nobody else is listed beside them. */
function named(db: Db, typed: string): Promise<string[]> {
  if (id.safeParse(typed).success) return idsOf(db, inArray(users.id, [typed]), 1);
  if (!typed.includes('@')) return Promise.resolve([]);
  const spellings = addressSpellings(typed.toLowerCase());
  return idsOf(db, inArray(users.email, spellings), spellings.length);
}

async function byVehicleOrTrip(db: Db, typed: string): Promise<string[]> {
  // A frame number outlasts plates and owners, so a deleted vehicle that is still stored counts.
  const hasFrame = sql`split_part(${vehicles.frameKey}, '/', 2) = ${plateKey(typed)}`;
  const owners = await db
    .selectDistinct({ userId: vehicles.userId })
    .from(vehicles)
    .where(or(and(await withPlate(db, typed), isNull(vehicles.deletedAt)), hasFrame));
  return [...new Set([...owners.map(({ userId }) => userId), ...(await ridersOfTrips(db, typed))])];
}

/** How the terms that fit begin, written by the same functions as the terms themselves. */
function beginningOf(typed: string): SQL {
  const number = asciiDigits(typed.normalize('NFKC')).replace('(0)', '');
  const digits = number.replace(/\D/g, '').replace(/^0+/, '');
  if (digits.length >= MIN_PHONE_DIGITS && !/[^\P{L}ー]|@/u.test(number)) {
    return sql`phone_search_term(${digits})`;
  }
  const text = typed.includes('@') ? canonicalAddress(typed.toLowerCase()) : typed;
  return sql`nullif(left(array_to_string(search_words(${text}), ''), 100), '')`;
}

/**
 * Reads one stretch of the index, so a common name costs no more than a rare one. A rider is listed
 * at the first of their terms that fits. As a filter, that would have PostgreSQL sort every match.
 */
async function byTerm(
  db: Db,
  typed: string,
  { after, except, limit }: { after?: Hit; except: string[]; limit: number },
): Promise<Hit[]> {
  const beginning = beginningOf(typed);
  const isFirst = sql<boolean>`${sql`${terms.term} = (select min(own.term) from ${terms} own
    where own.user_id = ${terms.userId} and own.term >= ${beginning})`}`;
  const rows = await db
    .select({ term: terms.term, userId: terms.userId, isFirst })
    .from(terms)
    .where(
      and(
        sql`${terms.term} between ${beginning} and ${beginning} || chr(1114111)`,
        after && sql`(${terms.term}, ${terms.userId}) > (${after.term}, ${after.userId}::uuid)`,
      ),
    )
    .orderBy(terms.term, terms.userId)
    .limit(TERMS_PER_READ);
  const hits = rows.filter((row) => row.isFirst && !except.includes(row.userId));
  if (hits.length >= limit || rows.length < TERMS_PER_READ) return hits;
  const rest = { after: rows.at(-1), except, limit: limit - hits.length };
  return [...hits, ...(await byTerm(db, typed, rest))];
}

const exactly = (userIds: string[]): Hit[] =>
  userIds.sort().map((userId) => ({ term: '', userId }));

async function findHits(
  db: Db,
  typed: string | undefined,
  after: Hit | undefined,
  limit: number,
): Promise<Hit[]> {
  if (!typed) return exactly(await idsOf(db, after && gt(users.id, after.userId), limit));
  const isAhead = ({ userId }: Hit): boolean => !after || (!after.term && userId > after.userId);
  const own = await named(db, typed);
  if (own.length > 0) return exactly(own).filter(isAhead);
  const except = await byVehicleOrTrip(db, typed);
  return [
    ...exactly(except).filter(isAhead),
    ...(await byTerm(db, typed, { after, except, limit })),
  ];
}

/** The ids of the riders who fit, or of all riders when nothing was typed. */
export async function searchRiders(
  db: Db,
  { q, cursor, limit }: { q?: string; cursor?: Hit; limit: number },
): Promise<Page<string>> {
  const hits = await findHits(db, q, cursor, limit + 1);
  const last = hits.length > limit && hits[limit - 1];
  return {
    items: hits.slice(0, limit).map(({ userId }) => userId),
    nextCursor: last ? toCursor(last) : null,
  };
}
