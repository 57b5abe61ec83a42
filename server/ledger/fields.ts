import { inArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { balanceOf, ENTRY_KINDS, type Balance } from '../../src/lib/domain/ledger';
import { currenciesWithExponent } from '../../src/lib/domain/money';
import { ledgerEntries } from '../db/schema/billing';

// The database writes each field as the API shows it, so that a long CSV costs this process little.

const { at, sessionId, kind, amountMinor, taxMinor, currency } = ledgerEntries;

export function decimalOf(minor: SQLWrapper, code: SQLWrapper = currency): SQL<string> {
  const hasExponent = (exponent: number): SQL =>
    sql`${code} = any(${`{${currenciesWithExponent(exponent).join()}}`}::text[])`;
  return sql`((${minor}) * case when ${hasExponent(0)} then 1
    when ${hasExponent(3)} then 0.001 else 0.01 end)::text`;
}

/** 1 or -1: what the entry does to that figure. Null if it does nothing. */
function signFor(figure: keyof Balance): SQL {
  const kindsWith = (sign: number) =>
    ENTRY_KINDS.filter((each) => balanceOf([{ kind: each, minor: 1 }])[figure] === sign);
  return sql`case when ${inArray(kind, kindsWith(1))} then 1
    when ${inArray(kind, kindsWith(-1))} then -1 end`;
}

function signed(minor: SQLWrapper, figure: keyof Balance): SQL<string> {
  return sql`coalesce(${decimalOf(sql`(${minor}) * ${signFor(figure)}`)}, '0')`;
}

/** What the entry adds to the totals of the same names. */
export const SIGNED = {
  grossPremium: signed(amountMinor, 'dueMinor'),
  netPremium: signed(sql`${amountMinor} - coalesce(${taxMinor}, 0)`, 'dueMinor'),
  netPaid: signed(amountMinor, 'netPaidMinor'),
  tax: signed(sql`coalesce(${taxMinor}, 0)`, 'dueMinor'),
};

/** As `referenceOf` writes it. The collation spares a look-up for each letter. */
export const REFERENCE = sql<string | null>`upper(left(${sessionId}::text, 13) collate "C")`;

export function inUtc(moment: SQLWrapper): SQL<string> {
  return sql`to_char(${moment} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** For a CSV, which is read in the insurer's time zone. With its offset, it names the same moment. */
export function inLocalTime(moment: SQLWrapper): SQL<string> {
  return sql`replace(to_char(${moment}, 'YYYY-MM-DD"T"HH24:MI:SS.MSTZH:TZM'), '+00:00', 'Z')`;
}

/** For a CSV: the entry's day, in the one form that spreadsheets take for a date everywhere. */
export const LOCAL_DATE = sql<string>`${at}::date`;
