import { parseIncompletePhoneNumber, parsePhoneNumberFromString } from 'libphonenumber-js/min';
import * as z from 'zod/mini';
import { asciiDigits, tidy } from '../domain/text';
import { calendarDate } from './common';
import { identifier, line } from './fields';

const PHONE_MESSAGE = 'Enter a phone number, such as +44 7700 900123.';

/** International numbers become E.164. A national one keeps its digits: its country is unknown. */
function normalisePhone(typed: string): string {
  const text = asciiDigits(tidy(typed).normalize('NFKC'));
  // A Japanese keyboard writes its long-vowel mark or a minus sign for the hyphen key.
  if (!/^\(?\+?[\d\p{Pd}ー− ()./[\]]{1,40}$/u.test(text)) return '';
  const digits = parseIncompletePhoneNumber(text);
  if (!digits.startsWith('+')) return digits;
  const international = parsePhoneNumberFromString(digits);
  return international?.isPossible() ? international.number : '';
}

const date = z.pipe(z.string('Enter a real date.').check(z.trim()), calendarDate);

/** The shape of a profile. The rules that depend on today's date are `profileIssues`. */
export const profileInput = z.object({
  fullName: line('your full name', 200).check(z.regex(/\p{L}/u, 'Enter your name in letters.')),
  nationalId: identifier('your national ID number', 40),
  birthDate: date,
  phone: z
    .string(PHONE_MESSAGE)
    .check(z.overwrite(normalisePhone), z.regex(/^\+?\d{6,17}$/, PHONE_MESSAGE)),
  licenceNumber: identifier('your licence number', 40),
  licenceExpiry: date,
});
export type ProfileInput = z.output<typeof profileInput>;

/** The fields that a rider changed. The rest stay as they are, whoever wrote them last. */
export const profileChanges = z.partial(profileInput);
