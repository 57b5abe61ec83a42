import * as z from 'zod/mini';
import { asciiDigits, comparisonKey, tidy } from '../domain/text';

type TextSchema = z.ZodMiniString<string>;

/** A required line of text in any script. `label` completes "Enter …". */
export function line(label: string, maxLength: number): TextSchema {
  return z.string(`Enter ${label}.`).check(
    z.overwrite(tidy),
    z.minLength(1, { error: `Enter ${label}.`, abort: true }),
    z.maxLength(maxLength, { error: `Use at most ${maxLength} characters.`, abort: true }),
    z.refine((text) => !/[\p{Cc}\p{Cs}]/u.test(text), {
      error: 'Remove the unreadable characters.',
      abort: true,
    }),
  );
}

/** A plate, frame number or document number: letters and digits of any script, and separators. */
export function identifier(label: string, maxLength: number): TextSchema {
  return line(label, maxLength).check(
    z.refine(
      (text) =>
        comparisonKey(text) !== '' &&
        /^[\p{L}\p{M}\p{N}\p{Pd} ./*#+_&·・•:,()|\u200c\u200d]+$/u.test(text),
      'Use letters, digits and separators such as - or /.',
    ),
  );
}

/** A whole number typed into a form, where "1,200" and "١٢٠٠" both mean 1200. */
export function wholeNumber(
  message: string,
  min: number,
  max: number,
): z.ZodMiniType<number, string | number> {
  const read = (typed: string | number): number => {
    if (typeof typed === 'number') return typed;
    const text = asciiDigits(tidy(typed)).replace(/\s*(cc|ccm|cm3|cm³)$/i, '');
    return /^(\d+|[1-9]\d?[., '’]\d{3})$/.test(text) ? Number(text.replace(/\D/g, '')) : NaN;
  };
  return z.pipe(
    z.pipe(z.union([z.string(), z.number()], message), z.transform(read)),
    z.int(message).check(z.gte(min, message), z.lte(max, message)),
  );
}
