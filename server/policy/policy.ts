import { eq } from 'drizzle-orm';
import type { Insurer } from '../../src/lib/contract/insurer';
import { money, toDecimal } from '../../src/lib/domain/money';
import { calendarDateAt, type CalendarDate } from '../../src/lib/domain/time';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { policy, terms, type PolicyRow } from '../db/schema/policy';
import { found } from '../refusal';

export async function readPolicy(db: Db): Promise<PolicyRow> {
  const [row] = await db.select().from(policy);
  return found(row);
}

export type Terms = typeof terms.$inferSelect;

export async function readTerms(db: Db, version: string): Promise<Terms | undefined> {
  return (await db.select().from(terms).where(eq(terms.version, version)))[0];
}

export function toInsurer(row: PolicyRow): Insurer {
  return {
    name: row.insurerName,
    claimsPhone: row.claimsPhone,
    supportPhone: row.supportPhone,
    supportEmail: row.supportEmail,
    accidentSteps: row.accidentSteps,
    privacyNoticeUrl: row.privacyNoticeUrl,
    currency: row.currency,
    timeZone: row.timeZone,
    threshold: toDecimal(money(row.thresholdMinor, row.currency)),
    termsVersion: row.termsVersion,
    deletionWaitDays: row.deletionWaitDays,
    pause: row.pause,
    tax: row.tax,
    legalText: row.legalText,
  };
}

/** Completes "Contact …" in an e-mail. */
export function whomToContact({ supportPhone, supportEmail, claimsPhone }: PolicyRow): string {
  const ways = [supportPhone && `on ${supportPhone}`, supportEmail && `at ${supportEmail}`];
  const support = ways.filter(Boolean).join(' or ');
  if (support) return `us ${support}`;
  return claimsPhone ? `us on ${claimsPhone}` : 'us';
}

/** Cards and licences expire by the insurer's calendar. */
export async function insurersToday({ clock }: Context, db: Db): Promise<CalendarDate> {
  return calendarDateAt(clock.now(), (await readPolicy(db)).timeZone);
}
