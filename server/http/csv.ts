import { stringify } from 'csv-stringify/sync';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';

// Every CSV is written here, so that each opens right in a spreadsheet: UTF-8 with a byte order
// mark, and with an apostrophe before any text that would be run as a formula.

/** A whole file, or the start of a long one, with the headings first. Later parts take no `bom`. */
export function toCsv(records: (string | number | null)[][], { bom = true } = {}): string {
  return stringify(records, {
    bom,
    escape_formulas: true,
    // A spreadsheet that splits at semicolons would otherwise find new cells inside a name.
    quoted_match: /[;\t]/,
    record_delimiter: 'windows',
  });
}

/** The signs that begin a formula, full-width ones included, and the spaces that may hide one. */
const FORMULA_STARTS = `{${Array.from('=+-@＝＋－＠ \t\r\n', (sign) => sign.codePointAt(0)).join()}}`;

/** Text that somebody typed, as a cell for `csvLine`. */
export function textCell(text: SQLWrapper): SQL {
  return sql`case when ascii(${text}) = any(${FORMULA_STARTS}::int[]) then '"''' else '"' end
    || replace(${text}, '"', '""') || '"'`;
}

/** A line of a long file, which the database writes so that it costs this process little. */
export function csvLine(cells: SQLWrapper[]): SQL<string> {
  const texts = cells.map((cell) => sql`coalesce((${cell})::text, '')`);
  return sql`concat_ws(',', ${sql.join(texts, sql`, `)}) || E'\\r\\n'`;
}

export const wantsCsv = ({ headers }: FastifyRequest): boolean =>
  /\btext\/csv\b/i.test(headers.accept ?? '');

export function csvHeaders(fileName: string): Record<string, string> {
  return {
    'content-type': 'text/csv; charset=utf-8',
    'content-disposition': `attachment; filename="${fileName}"`,
  };
}
