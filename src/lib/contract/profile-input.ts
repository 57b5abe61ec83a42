import { parseIncompletePhoneNumber, parsePhoneNumberFromString } from 'libphonenumber-js/min';
import * as z from 'zod/mini';
import { asciiDigits, tidy } from '../domain/text';
import { calendarDate } from './common';
import { identifier, line } from './fields';

const PHONE_MESSAGE = 'Enter a phone number, such as +44 7700 900123.';

/** International numbers become E.164. A national one keeps its digits: its country is unknown. */
function normalisePhone(typed: string): string {
  const text = asciiDigits(tidy(typed).normalize('NFKC'));
  if (!/^\(?\+?[\d\p{Pd} ()./[\]]{1,40}$/u.test(text)) return '';
  const digits = parseIncompletePhoneNumber(text);
  return parsePhoneNumberFromString(digits)?.number ?? digits;
}

const date = z.pipe(z.string('Enter a real date.').check(z.trim()), calendarDate);

/** The shape of a profile. The rules that depend on today's date are `profileIssues`. */
export const profileInput = z.object({
  fullName: line('your full name', 200),
  nationalId: identifier('your national ID number', 40),
  birthDate: date,
  phone: z
    .string(PHONE_MESSAGE)
    .check(z.overwrite(normalisePhone), z.regex(/^\+?\d{6,17}$/, PHONE_MESSAGE)),
  licenceNumber: identifier('your licence number', 40),
  licenceExpiry: date,
});
export type ProfileInput = z.output<typeof profileInput>;
