import { domainToASCII, domainToUnicode } from 'node:url';
import { desc, eq, inArray } from 'drizzle-orm';
import type { Db } from '../db/database';
import { users } from '../db/schema/riders';

function withDomain(email: string, rewrite: (domain: string) => string): string {
  const start = email.lastIndexOf('@') + 1;
  const domain = email.slice(start);
  const isInternational = /\P{ASCII}|xn--/u.test(domain);
  return email.slice(0, start) + ((isInternational && rewrite(domain)) || domain);
}

/** How an address is stored, counted and mailed: with its domain in Unicode, never in Punycode. */
export function canonicalAddress(email: string): string {
  return withDomain(email, domainToUnicode);
}

/** The ways in which an account's row may hold this address. Older rows hold it as it was typed. */
export function addressSpellings(email: string): string[] {
  return [...new Set([email, canonicalAddress(email), withDomain(email, domainToASCII)])];
}

/** Where two accounts hold one mailbox in different spellings, each is found by its own. */
export async function findUserByAddress(
  db: Db,
  email: string,
): Promise<typeof users.$inferSelect | undefined> {
  const [user] = await db
    .select()
    .from(users)
    .where(inArray(users.email, addressSpellings(email)))
    .orderBy(desc(eq(users.email, email)), users.createdAt)
    .limit(1);
  return user;
}
