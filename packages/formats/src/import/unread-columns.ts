import { parseMinutes, sortBy } from '@shootday/core';
import { candidatesFor, spelling } from '../sheets/headings';
import { SHEETS, type SheetKind } from '../sheets/sheets';
import { isFigure } from '../sheets/text-cells';
import { CREW_ROLE, namesAThirdParty } from '../sheets/trade-words';
import { hasLetter, isWholeNumber, mentions, oneOf } from '../sheets/words';
import { clocksIn, emailsIn, hasAmount, hasName, hasStreet, isName, phonesIn } from './facts';
import { fillDown } from './fill-down';
import { couldHold } from './guess-columns';
import { isTelling, most, saysSomething } from './samples';
import type { Worksheet } from './worksheet';

/** A column that is not imported, though it holds what should not be lost unasked. */
export interface UnreadColumn {
  index: number;
  /** Such as "times". */
  worth: string;
  /** The field that could take it. */
  field?: string;
}

const FIELDS: Partial<Record<string, string[]>> = {
  addresses: ['address'],
  emails: ['email'],
  numbers: ['sceneNumber', 'sceneLabel'],
  lengths: ['plannedMinutes'],
  roles: ['role'],
  words: ['description', 'detail'],
  'phone numbers': ['phone', 'onSiteContactPhone'],
};
/** The look of their cells is enough to offer a column for these. */
const DISTINCT = ['setting', 'timeOfDay', 'pageEighths', 'cast'];
const isYesOrNo = oneOf('yes, no, y, n, x, true, false, ✓, ✔, ☐, ☑');
const headsTimes = mentions('time, est, min, call');

/** The name of the doubt about a column, which is confirmed once a person has passed it over. */
export const passedOver = (index: number): string => `column ${index}`;
export const passingOver = (indexes: number[]): Record<string, true> =>
  Object.fromEntries(indexes.map((index) => [passedOver(index), true]));

function worthOf({ kind, headings, mapping, lines }: Worksheet, index: number, texts: string[]): string | undefined {
  const heading = headings[index] ?? '';
  const heads = (other: SheetKind, ...fields: string[]): boolean =>
    candidatesFor(heading, index, other).some(({ column }) => fields.includes(column.field));
  const any = (find: (text: string) => string[]): boolean => texts.some((text) => find(text).length > 0);
  // Figures before the first column that is read only number the rows.
  const areFigures = most(texts, isFigure) && index > mapping.findIndex(Boolean);

  if (any(emailsIn)) return 'emails';
  if (texts.some(hasAmount) || (areFigures && (kind === 'budget' || heads('budget', 'planned', 'rate'))))
    return 'amounts';
  if (any(phonesIn)) return 'phone numbers';
  // A beach or a park has no house number.
  if (texts.filter((text) => hasStreet(text) && hasName(text)).length * 3 >= texts.length) return 'addresses';
  if (most(texts, (text) => clocksIn(text).length > 0)) return 'times';
  if (areFigures && headsTimes(heading)) return kind === 'shots' ? 'lengths' : 'times';
  if (most(texts, (text) => text.length < 20 && text.includes('min') && Boolean(parseMinutes(text)))) return 'lengths';
  if (kind === 'crew' && texts.filter((text) => CREW_ROLE.test(text)).length * 3 >= texts.length) return 'roles';
  if (most(texts, (text) => text.split(', ').some(isName)) || (heads('crew', 'personName') && most(texts, hasLetter)))
    return 'names';
  // One text all the way down says nothing of any row, and nor does a count of the rows.
  const isConstant = lines.length > 1 && lines.every(({ cells }) => cells[index] === texts[0]);
  const counts =
    texts.length === lines.length &&
    texts.every((text, at) => !hasLetter(text) && Number.parseInt(text, 10) === at + 1);
  const countsShots = areFigures && spelling(heading) === 'shots' && texts.every(isWholeNumber);
  if (isConstant || counts || countsShots || texts.every(isYesOrNo)) return undefined;
  if (most(texts, saysSomething)) return 'words';
  // A budget numbers its accounts, and a cast list has codes for who starts and finishes.
  if (kind === 'budget' || kind === 'crew' || kind === 'locations')
    return areFigures ? 'figures' : texts.some(saysSomething) ? 'words' : undefined;
  const lacksLengths =
    kind === 'schedule' && !['end', 'plannedMinutes', 'pageEighths'].some((field) => mapping.includes(field));
  if (lacksLengths && areFigures && texts.every((text) => Number(text) % 5 === 0)) return 'lengths';
  return most(texts, isFigure) && index < mapping.findIndex((field) => field && field !== 'plannedStart')
    ? 'numbers'
    : 'codes';
}

export function unreadColumns(sheet: Worksheet): UnreadColumn[] {
  const free = new Set(
    SHEETS[sheet.kind].map(({ field }) => field).filter((field) => field === 'notes' || !sheet.has(field)),
  );
  const columns = [...sheet.unmatched]
    .filter((index) => sheet.headerRow < 0 || index < sheet.headings.length)
    .flatMap((index) => {
      const texts = [...new Set(sheet.lines.map(({ cells }) => cells[index] ?? ''))].filter(isTelling);
      const worth = texts.length > 0 && !sheet.isConfirmed(passedOver(index)) && worthOf(sheet, index, texts);
      return worth ? { index, worth, size: texts.join('').length } : [];
    });
  // Of two columns that could fill a field, the one that says more gets it.
  const placed = sortBy(columns, ({ size }) => -size).map(({ index, worth }) => {
    const fields = [
      ...couldHold(sheet.table, sheet.headerRow, index).filter((field) => DISTINCT.includes(field)),
      ...(FIELDS[worth] ?? []),
    ];
    const own = namesAThirdParty(sheet.headings[index] ?? '') ? undefined : fields.find((field) => free.delete(field));
    return { index, worth, field: own ?? (free.has('notes') ? 'notes' : undefined) };
  });
  return sortBy(placed, ({ index }) => index);
}

/** Once a table has these, its other columns can only be remarks on its rows. */
const MAIN_FIELDS: Partial<Record<SheetKind, string[]>> = {
  schedule: ['sceneLabel'],
  shots: ['sceneLabel', 'description'],
};
/** Notes are printed for everyone, so fees and contacts go there only if a person says so. */
const REMARKS = ['words', 'names', 'codes', 'numbers'];

export function keepRemarks(sheet: Worksheet): void {
  if (sheet.options.mapping || !MAIN_FIELDS[sheet.kind]?.every((field) => sheet.has(field))) return;
  for (const { index, worth, field } of unreadColumns(sheet)) {
    // Beyond a column with no heading, it may belong to another list.
    if (
      sheet.headings.slice(sheet.mapping.findIndex(Boolean), index).includes('') ||
      field !== 'notes' ||
      !REMARKS.includes(worth)
    )
      continue;
    sheet.mapping[index] = field;
    sheet.unmatched.delete(index);
    fillDown(sheet, [index]);
  }
}
