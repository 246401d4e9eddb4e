import { stringify } from 'csv-stringify/sync';

export const CSV_CONTENT_TYPE = 'text/csv';

const FORMULA_PREFIX = /^[=+\-@\t\r＝＋－＠]/;

/** Renders rows for a spreadsheet. Numbers get two decimals, and text is never evaluated as a formula. */
export function renderCsv(rows: (string | number)[][]): Buffer {
  const text = stringify(rows, {
    // Excel reads UTF-8 only after a byte order mark.
    bom: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n]/,
    // The `escape_formulas` option would also turn negative numbers into text.
    cast: {
      number: (value) => value.toFixed(2),
      string: (value) => (FORMULA_PREFIX.test(value) ? `'${value}` : value),
    },
  });
  return Buffer.from(text);
}
