import { Readable } from 'node:stream';
import { and, sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import { ledgerEntries } from '../db/schema/billing';
import { entriesMatching, ENTRY_FIELDS, LEDGER_ORDER, placeOf, type LedgerFilter } from './ledger';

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
  afterSeq?: number;
  lastSeq?: number;
}

async function* chunksOf(db: Db, filter: LedgerFilter): AsyncGenerator<Chunk> {
  let afterSeq: number | undefined;
  do {
    const [last] = await db
      .select({ seq: ledgerEntries.seq })
      .from(ledgerEntries)
      .where(entriesMatching(filter, afterSeq))
      .orderBy(LEDGER_ORDER)
      .offset(CHUNK_ENTRIES - 1)
      .limit(1);
    yield { afterSeq, lastSeq: last?.seq };
    afterSeq = last?.seq;
  } while (afterSeq !== undefined);
}

async function readChunk(db: Db, filter: LedgerFilter, chunk: Chunk): Promise<string> {
  const { afterSeq, lastSeq } = chunk;
  const upToLast =
    lastSeq === undefined ? undefined : sql`(${LEDGER_ORDER}) <= ${placeOf(lastSeq)}`;
  const lines = db
    .select({ line: LINE })
    .from(ledgerEntries)
    .where(and(entriesMatching(filter, afterSeq), upToLast))
    .orderBy(LEDGER_ORDER);
  const [row] = await db
    .select({ text: sql<string>`text` })
    .from(sql`array_to_string(array${lines}, '') as text`);
  return (afterSeq === undefined ? HEADER : '') + (row?.text ?? '');
}

/** Every entry that matches, oldest first, in memory that does not grow with their number. */
export function ledgerCsv(db: Db, filter: LedgerFilter): Readable {
  return Readable.from(chunksOf(db, filter)).map((chunk: Chunk) => readChunk(db, filter, chunk), {
    concurrency: CHUNKS_AT_ONCE,
  });
}
