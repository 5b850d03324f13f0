import { parseClock, parseMinutes } from '@shootday/core';
import type { Value } from '../sheets/cell-type';
import type { SheetKind } from '../sheets/sheets';
import { splitDate } from '../sheets/time-cells';
import { namesAThirdParty } from '../sheets/trade-words';
import { clocksIn, contactsIn, emailsIn, hasName, phonesIn } from './facts';
import { marksADay } from './kinds/schedule-days';
import type { Line } from './line';
import { listed, quoted, titleOf } from './quoting';
import { headsStory } from './unread-columns';
import type { Worksheet } from './worksheet';

type Look = [field: string, find: (text: string) => string[], read?: (text: string) => Value | undefined];

const LENGTH = /(?<![\d.,:])\d{1,3} ?(?:min(?:ute)?|h(?:ou)?r)s?\b/i;
const LENGTHS: Look = ['plannedMinutes', (text) => text.match(LENGTH) ?? [], parseMinutes];
const LOOKS: Partial<Record<SheetKind, Look[]>> = {
  crew: [
    ['phone', phonesIn],
    ['email', emailsIn],
  ],
  locations: [['onSiteContactPhone', phonesIn]],
  schedule: [LENGTHS, ['plannedStart', clocksIn, parseClock]],
  shots: [LENGTHS],
};

/** A field is empty, and the record's title or notes have a value with its look. */
function reviewEmptyFields(sheet: Worksheet): void {
  for (const [field, find, read = String] of LOOKS[sheet.kind] ?? [])
    for (const { row, values } of sheet.lines) {
      if (values[field] !== undefined || values.type === 'wrap') continue;
      const texts = [sheet.kind === 'schedule' ? values.sceneLabel : '', values.notes].join('\n').split('\n');
      const [found] = texts.flatMap((text) => (text && !namesAThirdParty(text) ? find(text) : []));
      const name = `${field} in notes`;
      if (!found || !read(found)) continue;
      if (sheet.isConfirmed(name)) values[field] = read(found);
      else
        sheet.guess(
          name,
          `Row ${row + 1}: ${titleOf(sheet, field)} stays blank, though the row mentions ${quoted(found)}.`,
          [{ label: `Use it as ${titleOf(sheet, field)}`, confirmed: { [name]: true } }],
          [{ row }],
        );
    }
}

/** A typed line's notes are whatever was left of it, and that may be somebody else. */
function reviewPeopleInNotes(sheet: Worksheet): void {
  for (const { row, values } of sheet.kind === 'crew' && sheet.table.typed ? sheet.lines : []) {
    const other = String(values.notes ?? '')
      .split('\n')
      .find((text) => hasName(text) && contactsIn(text)[0] && !namesAThirdParty(text));
    if (other)
      sheet.guess(
        'people in notes',
        `Row ${row + 1}: ${quoted(other)} is in ${values.personName}’s notes, and is not imported as a person.`,
        [],
        [{ row }],
      );
  }
}

/** People are matched by name, and a schedule with no times may well have two like breaks. */
function reviewRepeats(sheet: Worksheet): void {
  const firsts = new Map<string, Line>();
  for (const line of sheet.kind === 'crew' ? [] : sheet.lines) {
    const { row, values, section } = line;
    if (sheet.kind === 'schedule' && (sheet.hasDays || !values.plannedStart)) continue;
    const key = JSON.stringify([section, values]);
    const first = firsts.get(key);
    if (!first) firsts.set(key, line);
    else
      sheet.guess(
        'repeats',
        `Row ${row + 1} is the same as row ${first.row + 1}. Both are imported.`,
        [sheet.omitting([line], 'Leave repeats out')],
        [{ row }],
      );
  }
}

function reviewDays(sheet: Worksheet): void {
  const { kind, hasDays, lines, dropped, headings, mapping } = sheet;
  if (kind !== 'schedule' || hasDays) return;
  for (const [index, field] of mapping.entries()) {
    if (field === 'timeOfDay' || field === 'date' || headsStory(headings[index] ?? '')) continue;
    const texts = new Set(
      [...lines, ...dropped.filter(({ section }) => !section)].map(
        ({ cells: { [index]: cell = '' } }) => splitDate(cell).date ?? cell,
      ),
    );
    const days = [...texts].filter((text) => marksADay(text) && !phonesIn(text)[0]);
    if (days[1])
      sheet.guess('days', `All rows go on one day, though the file names several: ${listed(days, quoted)}.`, []);
  }
}

/** Looks at the records alone, so that it also catches the misreading of a layout that no reader knows. */
export function checkResult(sheet: Worksheet): void {
  reviewEmptyFields(sheet);
  reviewPeopleInNotes(sheet);
  reviewRepeats(sheet);
  reviewDays(sheet);
}
