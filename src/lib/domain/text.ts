// Invisible characters ride along when text is pasted. Joiners and variation selectors are kept
// where they shape what they follow: Persian, Indic, Mongolian and Japanese names need them.
const INVISIBLE =
  /((?![\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{Lm}\p{DI}])[\p{L}\p{M}\p{ExtPict}][\p{Join_C}\p{VS}]+)|\p{DI}/gu;
const DIGIT = /\p{Nd}/u;

/** One line of text as its writer meant it: composed, trimmed and singly spaced. */
export function tidy(text: string): string {
  return text.replace(INVISIBLE, '$1').normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Rewrites every script's digits as 0 to 9. */
export function asciiDigits(text: string): string {
  return text.replace(/(?![0-9])\p{Nd}/gu, (digit) => {
    // Unicode lays decimal digits out in unbroken runs of ten, each starting at zero.
    const codePoint = digit.codePointAt(0) ?? 0;
    let offset = 0;
    while (DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
    return String(offset % 10);
  });
}

/** What plates, frame numbers, makes and id numbers are compared by: letters and digits alone. */
export function comparisonKey(text: string): string {
  return asciiDigits(text.normalize('NFKC'))
    .toUpperCase()
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}
