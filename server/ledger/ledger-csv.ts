import { Readable } from 'node:stream';
import { sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import { ledgerEntries } from '../db/schema/billing';
import { entriesMatching, ENTRY_FIELDS, PLACE, type LedgerFilter, type Place } from './ledger';

/** About half a megabyte. No connection is held between two of these, however slow the reader. */
const CHUNK_ENTRIES = 4000;
const CHUNKS_AT_ONCE = 2;

/** What makes a spreadsheet read a cell as a formula, full-width signs included. */
const FORMULA_START = '^(?=\\s*[-=+@＝＋－＠]|[\\t\\r])';

const { reason, ...plainFields } = ENTRY_FIELDS;
const HEADER = `${[...Object.keys(plainFields), 'reason'].join()}\r\n`;
/** Only the reason is free text. */
const LINE = sql`concat(${sql.join(Object.values(plainFields), sql`, ',', `)}, ',',
  '"' || replace(regexp_replace(${reason}, ${FORMULA_START}, ''''), '"', '""') || '"', E'\\r\\n')`;

interface Chunk {
  after?: Place;
  last?: Place;
}

async function* chunksOf(db: Db, filter: LedgerFilter): AsyncGenerator<Chunk> {
  let after: Place | undefined;
  do {
    const [last]: Place[] = await db
      .select(PLACE)
      .from(ledgerEntries)
      .where(entriesMatching(filter, after))
      .orderBy(PLACE.at, PLACE.seq)
      .offset(CHUNK_ENTRIES - 1)
      .limit(1);
    yield { after, last };
    after = last;
  } while (after);
}

async function readChunk(db: Db, filter: LedgerFilter, { after, last }: Chunk): Promise<string> {
  const lines = db
    .select({ line: LINE })
    .from(ledgerEntries)
    .where(entriesMatching(filter, after, last))
    .orderBy(PLACE.at, PLACE.seq);
  const [row] = await db
    .select({ text: sql<string>`text` })
    .from(sql`array_to_string(array${lines}, '') as text`);
  return (after ? '' : HEADER) + (row?.text ?? '');
}

/** Every entry that matches, oldest first, in memory that does not grow with their number. */
export function ledgerCsv(db: Db, filter: LedgerFilter): Readable {
  return Readable.from(chunksOf(db, filter)).map((chunk: Chunk) => readChunk(db, filter, chunk), {
    concurrency: CHUNKS_AT_ONCE,
  });
}
