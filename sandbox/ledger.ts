import { appendFile, mkdir, readFile } from 'node:fs/promises';
import { dirname } from 'node:path';

export interface Ledger<Entry> {
  /** What earlier runs appended, oldest first. */
  entries: Entry[];
  /** Resolves once the entry is on disk. */
  append(entry: Entry): Promise<void>;
}

function parseLine<Entry>(line: string): Entry[] {
  try {
    return [JSON.parse(line) as Entry];
  } catch {
    // A kill cut this line short, so its entry was never acknowledged.
    return [];
  }
}

/** A stand-in's memory across restarts: a file of JSON lines that only grows. */
export async function openLedger<Entry>(path: string): Promise<Ledger<Entry>> {
  await mkdir(dirname(path), { recursive: true });
  const text = await readFile(path, { encoding: 'utf8', flag: 'a+' });
  return {
    entries: text.split('\n').flatMap(parseLine<Entry>),
    // The line break comes first, so that a line cut short never runs into the next.
    append: (entry) => appendFile(path, `\n${JSON.stringify(entry)}`, { flush: true }),
  };
}
