import { paperwork, table } from '@shootday/documents';
import { expect, test } from 'vitest';
import { Printer } from '../../apps/server/src/pdf/printer';
import { pdfPages } from '../support/pdf';

test('a table’s heads fill their columns, on every page', async () => {
  const columns = ['Department', 'Planned', 'Variance', 'Description'].map((head) => ({
    head,
    width: head.length,
    cell: (row) => row,
  }));
  const rows = Array.from({ length: 80 }, (_, row) => row);
  const printer = new Printer('dist');
  const pages = pdfPages(
    await printer.print(paperwork({ paper: 'a4' }, 'Table', table(rows, columns))).finally(() => printer.close()),
  );
  expect(pages.map((page) => /DEPARTMENT +PLANNED +VARIANCE +DESCRIPTION/.test(page))).toEqual([true, true]);
});
