import { stringify } from 'csv-stringify/sync';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';

// Every CSV is written here, so that each opens right in a spreadsheet: UTF-8 with a byte order
// mark, and with an apostrophe before any text that would be run as a formula or read as a figure.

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

/** A spreadsheet would change `007`, `1E5` and `9-3`. It keeps a whole number of up to 11 digits. */
const READ_AS_FIGURE = /^(?![1-9][0-9]{0,10}$)[0-9][0-9eE.,:/-]*[0-9]$/;

/** Text that somebody typed, as a cell for `toCsv`. */
export const asText = (text: string): string => (READ_AS_FIGURE.test(text) ? `'${text}` : text);

/** Text that somebody typed, as a cell for `csvLine`. The slow match is tried only after a digit. */
export function textCell(text: SQLWrapper): SQL {
  return sql`case when ascii(${text}) = any(${FORMULA_STARTS}::int[])
    or (ascii(${text}) between 48 and 57 and ${text} ~ ${READ_AS_FIGURE.source}) then '"''' else '"' end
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
