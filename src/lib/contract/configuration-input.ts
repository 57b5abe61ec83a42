import * as z from 'zod/mini';
import { asciiDigits, tidy } from '../domain/text';
import { currencyCode, decimal } from './common';
import { line } from './fields';

const MAX_TERMS_LENGTH = 50_000;
const MAX_LEGAL_TEXT_LENGTH = 2000;
const MAX_POINTS = 20;
const VERSION_MESSAGE = 'Use up to 40 letters, digits, points and hyphens, such as 2027-01.';
const ZONE_MESSAGE = 'Use an IANA time zone, such as Europe/London.';
const PERCENT_MESSAGE =
  'Give a percentage from 0 to 100 as text, such as "12.5", with up to four decimals.';
const PHONE_MESSAGE = 'Enter a phone number, such as +44 20 7946 0123.';

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
  } catch {
    return false;
  }
  // Newer runtimes also take an offset, which an older phone would throw on.
  return /^[a-z]/i.test(timeZone);
}

function days(max: number, min = 1): z.ZodMiniType<number, number> {
  const message = `Use a whole number of days from ${min} to ${max}.`;
  return z.int(message).check(z.gte(min, message), z.lte(max, message));
}

const points = z
  .array(line('a short statement', 200), 'Give a list of short statements.')
  .check(z.maxLength(MAX_POINTS, `Give at most ${MAX_POINTS}.`));

const isoCurrency = z.pipe(
  currencyCode,
  z
    .string()
    .check(
      z.refine(
        (code) => Intl.supportedValuesOf('currency').includes(code),
        'This is not an ISO 4217 currency.',
      ),
    ),
);

const phone = z
  .string(PHONE_MESSAGE)
  .check(z.overwrite(tidy), z.regex(/^\+?\(?\d[\d ().-]{1,28}\d$/, PHONE_MESSAGE));

const supportEmail = z.pipe(line('an e-mail address', 254), z.email('Enter an e-mail address.'));

const httpsUrl = z.pipe(
  line('an https address', 2000),
  z.url({ protocol: /^https$/, normalize: true, error: 'Enter an https address.' }),
);

/** Text that keeps its lines. `label` completes "Enter …". */
function paragraphs(label: string, maxLength: number): z.ZodMiniString<string> {
  return z.string(`Enter ${label}.`).check(
    z.overwrite((text) => text.replaceAll('\r\n', '\n').trim()),
    z.minLength(1, `Enter ${label}.`),
    z.maxLength(maxLength, `Use at most ${maxLength} characters.`),
    z.refine(
      (text) => !/(?![\n\t])[\p{Cc}\p{Cs}]/u.test(text),
      'Remove the unreadable characters.',
    ),
  );
}

/** No percentage reaches a thousand, so a comma can only be a decimal one. */
const percent = z.string(PERCENT_MESSAGE).check(
  z.overwrite((text) => asciiDigits(tidy(text)).replace(/ ?%$/, '').replace(',', '.')),
  z.regex(/^([1-9]?\d(\.\d{1,4})?|100(\.0{1,4})?)$/, PERCENT_MESSAGE),
);

const taxInput = z.strictObject(
  { name: line('the name of the tax', 60), percent },
  'Give the tax’s name and percent.',
);

const pauseInput = z.strictObject(
  { reason: line('a reason', 500), renewals: z._default(z.boolean('Use true or false.'), false) },
  'Give a reason, and renewals: true to pause those too.',
);

const termsInput = z.object(
  {
    version: z.string(VERSION_MESSAGE).check(z.regex(/^[a-z\d][\w.-]{0,39}$/i, VERSION_MESSAGE)),
    text: paragraphs('the text of the terms', MAX_TERMS_LENGTH),
    covered: points.check(z.minLength(1, 'Say what is covered.')),
    notCovered: points,
  },
  'Give version, text, covered and notCovered.',
);
export type TermsInput = z.output<typeof termsInput>;

/** Strict, because a misspelt setting that was ignored would look as if it had been saved. */
export const configurationChanges = z.partial(
  z.strictObject(
    {
      name: line('the insurer’s name', 100),
      claimsPhone: z.nullable(phone),
      supportPhone: z.nullable(phone),
      supportEmail: z.nullable(supportEmail),
      accidentSteps: points,
      privacyNoticeUrl: z.nullable(httpsUrl),
      currency: isoCurrency,
      threshold: decimal,
      timeZone: z.string(ZONE_MESSAGE).check(z.refine(isTimeZone, ZONE_MESSAGE)),
      terms: termsInput,
      // At least a day, so that the confirmation is e-mailed before the address is erased.
      deletionWaitDays: days(90),
      retentionDays: z.nullable(days(36_500)),
      // In daily caps. Null lifts the limit.
      lateAllowanceDays: z.nullable(days(3650, 0)),
      tax: z.nullable(taxInput),
      legalText: z.nullable(paragraphs('the legal text', MAX_LEGAL_TEXT_LENGTH)),
      pause: z.nullable(pauseInput),
    },
    {
      error: (issue) =>
        issue.code === 'unrecognized_keys'
          ? `Not a setting: ${issue.keys.join(', ').slice(0, 200)}.`
          : 'Send an object of settings.',
    },
  ),
);
export type ConfigurationChanges = z.output<typeof configurationChanges>;
