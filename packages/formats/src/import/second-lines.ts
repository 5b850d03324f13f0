import { Doubt } from '../sheets/cell-type';
import { spelling } from '../sheets/headings';
import { SHEETS } from '../sheets/sheets';
import type { KindRules, Worksheet } from './worksheet';

/** A document may set a mark such as "Must get" or "Travel" under a row's name, in the same cell. */
export function readSecondLines(sheet: Worksheet, { names: [field = ''] }: KindRules): void {
  const at = sheet.mapping.indexOf(field);
  const unread = SHEETS[sheet.kind].filter((column) => !sheet.has(column.field));
  for (const line of sheet.lines.filter(({ cells }) => cells[at]?.includes('\n'))) {
    const rest = sheet
      .text(line, field)
      .split('\n')
      .filter((text, index) => {
        const isText = (name: string): boolean => index > 0 && spelling(name) === spelling(text);
        const column = unread.find(({ title, type }) =>
          type.look === 'flag' ? isText(title) : type.choices?.some(isText),
        );
        const value = column?.type.choices ? column.type.reader({ heading: '', currency: '', texts: [] })(text) : true;
        if (column && !(value instanceof Doubt)) line.values[column.field] = value;
        return !column;
      });
    line.cells = line.cells.with(at, rest.join('\n'));
  }
}
