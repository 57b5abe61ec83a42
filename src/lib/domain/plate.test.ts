import fc from 'fast-check';
import { expect, test } from 'vitest';
import { plateKey, platesDiffer, samePlate } from './plate';

const seeded = { seed: 5, numRuns: 500 };

test.each([
  ['M-AB 123', 'm ab-123', true],
  ['M-AB 123', 'MAB123', true],
  ['M-AB 123', 'MAB 1 23', true],
  ['M-AB 123', 'MA-B 123', false],
  ['M-AB 123', 'M-A-B 123', false],
  ['12-345-67', '123-45-67', false],
  ['12-345-67', '1234567', true],
  ['AB 12 CD', 'AB12CD', true],
  ['ВС 4821 КА', 'bc4821ka', true],
  ['ΙΚΥ-1234', 'IKY 1234', true],
  ['БС 4821', 'BC 4821', false],
  ['MÜ-AB 1', 'MU-AB 1', false],
  ['ＡＢ－１２', 'AB 12', true],
  ['品川 300 さ 12ー34', '品川300さ12-34', true],
  ['أ ب ج ١٢٣', 'أبج 123', true],
  ['M\u200b-A\u200dB 123', 'M-AB 123', true],
  ['B0 1', 'BO 1', false],
])('%s and %s are one plate: %s', (one, other, same) => {
  expect([samePlate(one, other), samePlate(other, one)]).toEqual([same, same]);
});

const letters = fc.array(fc.constantFrom(...'ABMÜВМΒЖ品7012'), { minLength: 1, maxLength: 8 });
const gaps = fc.array(fc.constantFrom('', '', ' ', '-', ' · '), { minLength: 8, maxLength: 8 });
const write = (chars: string[], after: string[]): string =>
  chars.map((char, at) => char + after[at]).join('');

test('a plate fits itself unsplit, in any case, and with any other separators', () => {
  fc.assert(
    fc.property(letters, gaps, (chars, after) => {
      const plate = write(chars, after);
      const dotted = write(
        chars,
        after.map((gap) => gap && '.'),
      );
      expect(plateKey(plate)).toBe(plateKey(chars.join('')));
      expect(platesDiffer([plate, dotted.toLowerCase(), chars.join('')])).toBe(false);
    }),
    seeded,
  );
});

test('one run split in two different ways is two plates', () => {
  const run = fc.array(fc.constantFrom(...'ABМ'), { minLength: 8, maxLength: 8 });
  fc.assert(
    fc.property(run, gaps, gaps, (chars, one, other) => {
      const [a, b] = [one, other].map((after) =>
        after
          .slice(0, 7)
          .flatMap((gap, at) => (gap ? [at] : []))
          .join(),
      );
      expect(samePlate(write(chars, one), write(chars, other))).toBe(a === b || !a || !b);
    }),
    seeded,
  );
});
