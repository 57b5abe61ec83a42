import { sql } from 'drizzle-orm';
import { boolean, check, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import type { Pause } from '../../../src/lib/contract/insurer';
import type { TaxRate } from '../../../src/lib/domain/tax';
import { DEFAULT_ALLOWANCE_DAYS } from '../../../src/lib/domain/tour/allowance';
import { minorUnits, moment } from './columns';

/** Published terms never change, because sessions refer to them by version. */
export const terms = pgTable('terms', {
  version: text().primaryKey(),
  text: text().notNull(),
  covered: jsonb().$type<string[]>().notNull(),
  notCovered: jsonb().$type<string[]>().notNull(),
  publishedAt: moment().notNull(),
});

/** The insurer's configuration: one row, made with these defaults by the migrations. */
export const policy = pgTable(
  'policy',
  {
    only: boolean().primaryKey().default(true),
    insurerName: text().notNull().default('Your insurer'),
    claimsPhone: text(),
    supportPhone: text(),
    supportEmail: text(),
    accidentSteps: jsonb().$type<string[]>().notNull().default([]),
    privacyNoticeUrl: text(),
    currency: text().notNull().default('USD'),
    timeZone: text().notNull().default('UTC'),
    thresholdMinor: minorUnits().notNull().default(1_500_000),
    termsVersion: text().references(() => terms.version),
    deletionWaitDays: integer().notNull().default(7),
    /** Null keeps an erased rider's trips for ever. */
    retentionDays: integer(),
    /** How many daily caps a rider's doubts may take off their bills in 365 days. Null is no limit. */
    lateAllowanceDays: integer().default(DEFAULT_ALLOWANCE_DAYS),
    tax: jsonb().$type<TaxRate>(),
    legalText: text(),
    pause: jsonb().$type<Pause>(),
  },
  (table) => [check('policy_one_row', sql`${table.only}`)],
);
export type PolicyRow = typeof policy.$inferSelect;
