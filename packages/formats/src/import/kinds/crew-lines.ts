import { CREW_ROLE } from '../../sheets/trade-words';
import { readTypedCrew } from '../../typed/crew';
import { entryIn } from '../../typed/crew-line';
import { typedLine } from '../../typed/lines';
import { contactsIn } from '../facts';
import { quoted, textOfRow } from '../quoting';
import { addRemark } from '../remarks';
import { loneText } from '../sift-rows';
import type { Worksheet } from '../worksheet';
import { isPersonsName } from './crew-names';

/** A typed line that was taken for nobody is split once a person says to import it. */
export function splitWantedLines(sheet: Worksheet): void {
  for (const line of sheet.table.typed ? sheet.lines : []) {
    if (!sheet.isWanted(line) || !loneText(line) || sheet.text(line, 'personName')) continue;
    const { texts, details, notes, hasColon } = entryIn(textOfRow(line).slice(0, 300));
    line.cells = [...(hasColon && texts[1] ? texts.toReversed() : texts), ...Object.values(details), notes];
  }
}

/** A document may list some more people under its table, each on a line. Their details go into the table's columns. */
export function placeTypedLines(sheet: Worksheet): void {
  const { lines, table, mapping } = sheet;
  for (const line of table.typed || !table.indents || !sheet.has('personName') ? [] : lines.slice(1)) {
    const text = loneText(line) ?? '';
    const { rows: [cells = []] = [], typed } =
      (contactsIn(text)[0] && readTypedCrew([typedLine(text.replace(', ', ' - '))])) || {};
    const textOf = (field: string): string => cells[typed?.fields.indexOf(field) ?? -1] ?? '';
    const fits = typed?.fields.every((field = '') => !textOf(field) || sheet.has(field));
    if (!fits || !isPersonsName(textOf('personName')) || !(typedLine(text).isListed || CREW_ROLE.test(textOf('role'))))
      continue;
    if (sheet.assumeAt(line, undefined, 'typed', `${quoted(text)} is read as a person.`, 'That is nobody'))
      line.cells = mapping.map((field = '') => textOf(field));
  }
}

/** A star after a name refers to a line under the list, which then goes into that person's notes. */
export function readFootnotes(sheet: Worksheet): void {
  const texts = [...sheet.dropped, ...sheet.rowsOutside()].map(textOfRow);
  const column = sheet.mapping.indexOf('personName');
  for (const line of sheet.isExport ? [] : sheet.lines) {
    const name = sheet.text(line, 'personName');
    const mark = ['**', '*', '†'].find((each) => name.endsWith(each));
    line.footnote =
      mark &&
      texts
        .find((text) => text.startsWith(mark) && text[mark.length] !== '*')
        ?.slice(mark.length)
        .trim();
    if (!mark || !line.footnote) continue;
    line.values.personName = name.slice(0, -mark.length).trim();
    line.cells = line.cells.with(column, line.values.personName);
    addRemark(sheet, line, line.footnote);
  }
}
