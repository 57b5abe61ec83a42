// Zero-width spaces and direction marks ride along when text is pasted. The joiners are kept,
// because Persian and Indic names need them.
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const DIGIT = /\p{Nd}/u;

/** One line of text as its writer meant it: composed, trimmed and singly spaced. */
export function tidy(text: string): string {
  return text.replace(INVISIBLE, '').normalize('NFC').replace(/\s+/g, ' ').trim();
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
