import type { World } from './world';

const CELL = /(?:"((?:[^"]|"")*)"|([^",\r]*))(,|\r\n)/gy;

/** The rows of a CSV by heading. Throws unless it begins with a byte order mark and is well formed. */
export function parseCsv(text: string): Record<string, string>[] {
  if (!text.startsWith('\ufeff')) throw new Error('No byte order mark');
  const records: string[][] = [[]];
  for (const [, quoted, plain = '', end] of text.slice(1).matchAll(CELL)) {
    records.at(-1)?.push(quoted?.replaceAll('""', '"') ?? plain);
    if (end !== ',') records.push([]);
  }
  const [headings = [], ...rows] = records.slice(0, -1);
  if (records.at(-1)?.length || rows.some((row) => row.length !== headings.length)) {
    throw new Error('A row has the wrong number of cells');
  }
  return rows.map((row) => Object.fromEntries(row.map((cell, at) => [headings[at], cell])));
}

/** `path` follows `/insurer/`. */
export async function insurerCsv({ url, insurerKey }: World, path: string): Promise<string> {
  const reply = await fetch(`${url}/api/v1/insurer/${path}`, {
    headers: { authorization: `Bearer ${insurerKey}`, accept: 'text/csv' },
  });
  if (reply.headers.get('content-type') !== 'text/csv; charset=utf-8') throw new Error('Not a CSV');
  // `text()` would drop the byte order mark.
  return Buffer.from(await reply.arrayBuffer()).toString();
}
