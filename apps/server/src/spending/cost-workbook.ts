import { currencyDigits } from '@shootday/core';
import type { CostSheet } from '@shootday/formats';

const [TEXT_WIDTH, FIGURE_WIDTH] = [32, 15];

/** Amounts are numbers, and all else is text, so that no name is run as a formula. */
export async function costWorkbook(sheets: readonly CostSheet[], currency: string): Promise<Buffer> {
  // Only this export needs the library.
  const { default: writeXlsxFile } = await import('write-excel-file/node');
  const digits = currencyDigits(currency);
  const format = `#,##${(0).toFixed(digits)}`;
  return writeXlsxFile(
    sheets.map(({ name, notes, headings, rows }) => ({
      sheet: name,
      columns: headings.map((_, index) => ({
        width: typeof rows[0]?.[index] === 'number' ? FIGURE_WIDTH : TEXT_WIDTH,
      })),
      data: [
        ...notes.map((value) => [{ type: String, value }]),
        [],
        headings.map((value) => ({ type: String, value, fontWeight: 'bold' as const })),
        ...rows.map((row) =>
          row.map((value) =>
            typeof value === 'number' ? { type: Number, value: value / 10 ** digits, format } : { type: String, value },
          ),
        ),
      ],
    })),
  ).toBuffer();
}
