import { comparisonKey } from './text';

/** Cyrillic capitals, then Greek ones, and beneath each the Latin letter that it looks like. */
const LOOKALIKES = 'АВЕКМНОРСТУХІЈЅҮΑΒΕΖΗΙΚΜΝΟΡΤΥΧ';
const LATIN = 'ABEKMHOPCTYXIJSYABEZHIKMNOPTYX';
/** Unicode files the Japanese long-vowel mark and the Arabic tatweel as letters. Here they are dashes. */
const DASHES = /[\u30fc\uff70\u0640]/g;
const SEPARATORS = /[^\p{L}\p{M}\p{N}\p{Cf}]+/u;

/**
 * What plates and frame numbers are stored and searched by. Two plates with one key can still
 * differ, which `samePlate` tells.
 */
export function plateKey(text: string): string {
  const letters = [...comparisonKey(text.replace(DASHES, ''))];
  return letters.map((letter) => LATIN[LOOKALIKES.indexOf(letter)] ?? letter).join('');
}

/** Each run of letters or of digits, with a space wherever the writer split it. */
function runsOf(plate: string): string[] {
  const spaced = plate.replace(DASHES, ' ').split(SEPARATORS).map(plateKey).filter(Boolean);
  return (spaced.join(' ').match(/\d[\d ]*|\D+/g) ?? []).map((run) => run.trim());
}

/** Whether two writings can be one plate: `MAB123` is `M-AB 123`, but `MA-B 123` is not. */
export function samePlate(one: string, other: string): boolean {
  if (plateKey(one) !== plateKey(other)) return false;
  const others = runsOf(other);
  return runsOf(one).every((run, at) => {
    const otherRun = others[at] ?? '';
    return run === otherRun || !run.includes(' ') || !otherRun.includes(' ');
  });
}

/** Whether any two of these writings cannot be the same plate. */
export function platesDiffer(plates: string[]): boolean {
  return plates.some((one) => plates.some((other) => !samePlate(one, other)));
}
