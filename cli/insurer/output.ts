import type { Command } from 'commander';
import type { Page } from '../../src/lib/contract/common';
import { InsurerCommandError } from './api';
import { withLocalTimes } from './time';

// Control codes can drive a terminal, and direction marks can reorder what a reviewer reads.
const UNSAFE = /[\p{Cc}\p{Bidi_Control}\p{Zl}\p{Zp}]/gu;

/** Writes each unsafe character as its JSON escape, so a line of JSON keeps its meaning. */
function forTerminal(line: string): string {
  return line.replace(UNSAFE, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`);
}

function write(stream: NodeJS.WriteStream, lines: string[]): void {
  stream.write(`${lines.map(forTerminal).join('\n')}\n`);
}

const jsonLines = (value: unknown): string[] => JSON.stringify(value, null, 2).split('\n');

/**
 * A command's action. It calls `run` with the command's arguments and then its options, and prints
 * the result, or the failure along with the exit code for it. `toLines` leaves times as the API
 * wrote them: they are put into the insurer's time zone here.
 */
export function prints<Args extends unknown[], Result>(
  run: (...args: Args) => Promise<Result>,
  toLines: (result: Result, ...args: Args) => string[],
): (this: Command) => Promise<void> {
  return async function () {
    const { json, ...options } = this.opts<{ json?: boolean }>();
    const args = [...(this.processedArgs as unknown[]), options] as Args;
    try {
      const result = await run(...args);
      const lines = json ? jsonLines(result) : await withLocalTimes(toLines(result, ...args));
      write(process.stdout, lines);
    } catch (error) {
      if (!(error instanceof InsurerCommandError)) throw error;
      const { message, problem = { detail: message }, exitCode } = error;
      write(process.stderr, json ? jsonLines(problem) : [`error: ${message}`]);
      process.exitCode = exitCode;
    }
  };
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
export function fieldLines(fields: Field[]): string[] {
  const width = Math.max(...fields.map(([label]) => label.length)) + 2;
  return fields.flatMap(([label, value]) => (value ? [label.padEnd(width) + value] : []));
}

export const block = (heading: string, fields: Field[]): string[] => [
  heading,
  ...fieldLines(fields).map((line) => `  ${line}`),
];

/** `summary` follows the count on a list that fits one page, as in "3 listed". */
export function pageLines<Item>(
  { items, nextCursor }: Page<Item>,
  toLines: (item: Item) => string | string[],
  summary = 'listed',
): string[] {
  const end = nextCursor ? `For more, add --cursor ${nextCursor}` : `${items.length} ${summary}.`;
  return [...items.flatMap((item) => toLines(item)), end];
}

export function savedLines({ files = [] }: { files?: string[] }): string[] {
  return files.map((file) => `Saved ${file}`);
}
