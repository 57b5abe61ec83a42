import type { Page } from '../src/lib/contract/common';
import { InsurerCommandError } from './insurer-api';
import { withLocalTimes } from './insurer-time';

// Control codes can drive a terminal, and direction marks can reorder what a reviewer reads.
const UNSAFE = /[\p{Cc}\p{Bidi_Control}\p{Zl}\p{Zp}]/gu;

/** Writes each unsafe character as its JSON escape, so a line of JSON keeps its meaning. */
function forTerminal(line: string): string {
  return line.replace(UNSAFE, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`);
}

function write(stream: NodeJS.WriteStream, lines: string[]): void {
  stream.write(`${lines.map(forTerminal).join('\n')}\n`);
}

/**
 * Prints a command's result, or its failure along with the exit code for it. `toLines` leaves times
 * as the API wrote them: they are put into the insurer's time zone here.
 */
export async function report<Result>(
  { json }: { json?: boolean },
  outcome: Promise<Result>,
  toLines: (result: Result) => string[],
): Promise<void> {
  const jsonLines = (value: unknown): string[] => JSON.stringify(value, null, 2).split('\n');
  try {
    const result = await outcome;
    write(process.stdout, json ? jsonLines(result) : await withLocalTimes(toLines(result)));
  } catch (error) {
    if (!(error instanceof InsurerCommandError)) throw error;
    const { message, problem, exitCode } = error;
    write(process.stderr, json ? jsonLines(problem ?? { detail: message }) : [`error: ${message}`]);
    process.exitCode = exitCode;
  }
}

export type Field = [label: string, value: string | null];

/** One field for each value, all with the same label. */
export const each = (label: string, values: string[]): Field[] =>
  values.map((value) => [label, value]);

/** One line of a list, without the cells that are empty. */
export const cells = (...values: (string | false | null | undefined)[]): string =>
  values.filter(Boolean).join('  ');

export function ratesText(
  rates: Record<'hourlyRate' | 'dailyCap' | 'currency', string | null>,
): string | null {
  const { hourlyRate, dailyCap, currency } = rates;
  return hourlyRate && `${hourlyRate} ${currency} an hour, at most ${dailyCap} a day`;
}

/** Leaves out a field that has no value. */
export function fieldLines(fields: Field[], indent = ''): string[] {
  const width = Math.max(...fields.map(([label]) => label.length)) + 2;
  return fields.flatMap(([label, value]) => (value ? [indent + label.padEnd(width) + value] : []));
}

/** `summary` follows the count, on a list that fits one page. */
export function pageLines<Item>(
  summary: string,
  toLines: (item: Item) => string | string[],
): (page: Page<Item>) => string[] {
  return ({ items, nextCursor }) => [
    ...items.flatMap((item) => toLines(item)),
    nextCursor ? `For more, add --cursor ${nextCursor}` : `${items.length} ${summary}.`,
  ];
}

export function savedLines({ files = [] }: { files?: string[] }): string[] {
  return files.map((file) => `Saved ${file}`);
}
