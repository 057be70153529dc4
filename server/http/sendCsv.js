import { pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify';

/** Streams `rows`, an iterable or async iterable of arrays, as a CSV download. */
export async function sendCsv(response, { fileName, columns, rows }) {
  const csvStream = stringify({
    // Spreadsheets need the byte order mark to read UTF-8.
    bom: true,
    header: true,
    columns,
    record_delimiter: 'windows',
    quoted_match: /[\r\n;]/,
    escape_formulas: true,
    cast: {
      date: (date) => date.toISOString(),
      // A negative number must stay a number.
      number: (number) => ({ value: String(number), escape_formulas: false }),
    },
  });
  response.attachment(fileName);
  await pipeline(rows, csvStream, response);
}
