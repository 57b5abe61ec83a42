import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { formatMoney, money, parseDecimal, toDecimal } from './money';
import { readTypedAmount } from './typed-amount';

const seeded = { seed: 1, numRuns: 500 };
const currency = fc.constantFrom('JPY', 'USD', 'KWD');
const amount = fc.tuple(fc.integer({ min: 0, max: 1e12 }), currency).map(([n, c]) => money(n, c));

describe('decimal amounts', () => {
  test.each([
    ['5', 'USD', 500, '5.00'],
    ['0.07', 'USD', 7, '0.07'],
    ['1.1', 'USD', 110, '1.10'],
    ['500', 'JPY', 500, '500'],
    ['500.00', 'JPY', 500, '500'],
    ['1.25', 'KWD', 1250, '1.250'],
    ['1500', 'HUF', 150000, '1500.00'],
  ])('%s %s is %i minor units', (text, code, minor, written) => {
    expect(parseDecimal(text, code)).toEqual({ minor, currency: code });
    expect(toDecimal(money(minor, code))).toBe(written);
  });

  test.each(['', '-5', '5.', '.5', '1e3', '5.001', '15.000', '1,000', '9'.repeat(14)])(
    '"%s" is not an amount in dollars',
    (text) => expect(parseDecimal(text, 'USD')).toBeNull(),
  );

  test('every amount survives being written and read', () => {
    fc.assert(
      fc.property(amount, (value) => {
        expect(parseDecimal(toDecimal(value), value.currency)).toEqual(value);
      }),
      seeded,
    );
  });

  test('a fraction of a minor unit is a bug', () => {
    expect(() => money(0.5, 'USD')).toThrow(RangeError);
  });
});

describe('a declared value as riders type it', () => {
  test.each([
    ['18000', 'en-US', '18000.00'],
    ['18,000', 'en-US', '18000.00'],
    [' $18,000.50 ', 'en-US', '18000.50'],
    ['18000 usd', 'en-GB', '18000.00'],
    ['18.000', 'de-DE', '18000.00'],
    ['18.000,5', 'de-DE', '18000.50'],
    ['18.000,-', 'de-DE', '18000.00'],
    ['18\u202f000,50', 'fr-FR', '18000.50'],
    ['18’000.50', 'de-CH', '18000.50'],
    ['1,80,000', 'en-IN', '180000.00'],
    ['١٨٬٠٠٠٫٥٠', 'ar-EG', '18000.50'],
    ['１８，０００', 'ja-JP', '18000.00'],
    ['18000,50', 'en-US', '18000.50'],
    ['1.250.000', 'en-US', '1250000.00'],
  ])('"%s" in %s is %s', (typed, locale, expected) => {
    const read = readTypedAmount(typed, 'USD', locale);
    expect(read.kind === 'amount' && toDecimal(read.amount)).toBe(expected);
  });

  test.each([
    ['18.000', 'en-US'],
    ['18,000', 'de-DE'],
    ['18.000', 'fr-FR'],
  ])('"%s" in %s is asked about', (typed, locale) => {
    expect(readTypedAmount(typed, 'USD', locale)).toEqual({
      kind: 'ambiguous',
      asThousands: money(1_800_000, 'USD'),
    });
  });

  test.each(['', '18k', '-18000', '€18000', '18,00,0', '1.2.3', '18000.123', '18 50'])(
    '"%s" is unreadable as dollars',
    (typed) => expect(readTypedAmount(typed, 'USD', 'en-US').kind).toBe('unreadable'),
  );

  const locale = fc.constantFrom(
    'en-US',
    'de-DE',
    'fr-FR',
    'de-CH',
    'en-IN',
    'es-ES',
    'ja-JP',
    'pt-BR',
  );

  test('whatever the app prints in a locale is read back exactly', () => {
    fc.assert(
      fc.property(amount, locale, (value, own) => {
        expect(readTypedAmount(formatMoney(value, own), value.currency, own)).toEqual({
          kind: 'amount',
          amount: value,
        });
      }),
      { ...seeded, examples: [[money(1_000_000, 'KWD'), 'fr-FR']] },
    );
  });

  test('dollars written the way of another locale are never misread', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 5_000_000 }), locale, locale, (whole, written, own) => {
        const read = readTypedAmount(whole.toLocaleString(written), 'USD', own);
        const meant = money(whole * 100, 'USD');
        expect([
          { kind: 'amount', amount: meant },
          { kind: 'ambiguous', asThousands: meant },
        ]).toContainEqual(read);
      }),
      seeded,
    );
  });
});
