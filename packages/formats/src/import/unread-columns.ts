import { parseMinutes, sortBy } from '@shootday/core';
import { candidatesFor } from '../sheets/headings';
import { SHEETS, type SheetKind } from '../sheets/sheets';
import { isFigure } from '../sheets/text-cells';
import { CREW_ROLE, namesAThirdParty } from '../sheets/trade-words';
import { hasLetter, mentions, oneOf } from '../sheets/words';
import { clocksIn, emailsIn, hasAmount, hasName, hasStreet, isName, phonesIn } from './facts';
import { fillDown } from './fill-down';
import { couldHold } from './guess-columns';
import { marksADay } from './kinds/schedule-days';
import { headsPrivate, isPrivate } from './private-details';
import { type Corrections, type Mapping, questionsIn } from './reading';
import { isTelling, most, saysSomething } from './samples';
import { takesRemarks } from './spare-notes';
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
  dates: ['date'],
  numbers: ['sceneNumber', 'sceneLabel'],
  lengths: ['plannedMinutes'],
  roles: ['role'],
  words: ['description'],
  'phone numbers': ['phone', 'onSiteContactPhone'],
};
/** The look of their cells is enough to offer a column for these. */
const DISTINCT = ['setting', 'timeOfDay', 'pageEighths', 'cast'];
const isYesOrNo = oneOf('yes, no, y, n, x, true, false, ✓, ✔, ☐, ☑');
const headsStory = mentions('story, script');
const headsTimes = mentions('time, est, min, call');

/** The name of the doubt about a column, which is confirmed once a person has passed it over. */
export const passedOver = (index: number): string => `column ${index}`;
export const passingOver = (indexes: number[]): Record<string, true> =>
  Object.fromEntries(indexes.map((index) => [passedOver(index), true]));

/** A person gives a column its field, or with none, leaves it out. */
export function choosingField(mapping: Mapping, index: number, field?: string): Corrections {
  const others = mapping.map((other) => (other === field && !takesRemarks(field) ? undefined : other));
  return { mapping: others.with(index, field), confirmed: passingOver(field ? [] : [index]) };
}

function worthOf({ kind, headings, mapping, lines }: Worksheet, index: number, texts: string[]): string | undefined {
  const heading = headings[index] ?? '';
  const heads = (other: SheetKind, ...fields: string[]): boolean =>
    candidatesFor(heading, index, other).some(({ column }) => fields.includes(column.field));
  const any = (find: (text: string) => string[]): boolean => texts.some((text) => find(text).length > 0);
  // Figures before the first column that is read only number the rows.
  const areFigures = most(texts, isFigure) && index > mapping.findIndex(Boolean);

  // In a shot list, "2m" may be a distance and "4h" a shot.
  const hasUnit = (text: string): boolean => (kind === 'schedule' ? hasLetter(text) : text.includes('min'));

  if (any(emailsIn)) return 'emails';
  if (texts.some(hasAmount) || (areFigures && (kind === 'budget' || heads('budget', 'planned', 'rate'))))
    return 'amounts';
  if (any(phonesIn)) return 'phone numbers';
  if (kind === 'schedule' && !mapping.includes('date') && texts[1] && most(texts, marksADay) && !headsStory(heading))
    return 'dates';
  // A beach or a park has no house number.
  if (texts.filter((text) => hasStreet(text) && hasName(text)).length * 3 >= texts.length) return 'addresses';
  if (most(texts, (text) => clocksIn(text).length > 0)) return 'times';
  if (areFigures && headsTimes(heading)) return kind === 'shots' ? 'lengths' : 'times';
  if (most(texts, (text) => text.length < 20 && hasUnit(text) && Boolean(parseMinutes(text)))) return 'lengths';
  if (kind === 'crew' && texts.filter((text) => CREW_ROLE.test(text)).length * 3 >= texts.length) return 'roles';
  if (most(texts, (text) => text.split(', ').some(isName)) || (heads('crew', 'personName') && most(texts, hasLetter)))
    return 'names';
  const isConstant = lines.length > 1 && lines.every(({ cells }) => cells[index] === texts[0]);
  const counts = texts.every((text, at) => !hasLetter(text) && Number.parseInt(text, 10) === at + 1);
  // A count of the rows says nothing of any, nor does one tick all the way down. A place has no notes for one text.
  if ((counts && texts.length === lines.length) || (isConstant && (kind === 'locations' || !texts.some(saysSomething))))
    return undefined;
  if (isConstant || texts.every(isYesOrNo) || (kind === 'shots' && heads(kind, 'movement'))) return 'codes';
  if (most(texts, saysSomething)) return 'words';
  // A budget numbers its accounts, and a cast list has codes for who starts and finishes.
  if (kind === 'budget' || kind === 'crew' || kind === 'locations')
    return areFigures ? 'figures' : texts.some(saysSomething) ? 'words' : most(texts, isFigure) ? undefined : 'codes';
  const lacksLengths =
    kind === 'schedule' && !['end', 'plannedMinutes', 'pageEighths'].some((field) => mapping.includes(field));
  if (lacksLengths && areFigures && texts.every((text) => Number(text) % 5 === 0)) return 'lengths';
  // Under "Item", a run of show numbers its rows, and has no scenes.
  if (kind === 'schedule' && mapping.includes('plannedStart') && heads(kind, 'sceneLabel')) return 'codes';
  return most(texts, isFigure) && index < mapping.findIndex((field) => field && field !== 'plannedStart')
    ? 'numbers'
    : 'codes';
}

export function unreadColumns(sheet: Worksheet): UnreadColumn[] {
  const free = new Set(
    SHEETS[sheet.kind].map(({ field }) => field).filter((field) => takesRemarks(field) || !sheet.has(field)),
  );
  // Another question's answer may yet read a column.
  const offered = questionsIn(sheet).flatMap(({ answers }) => answers.filter(({ mapping }) => mapping));
  const columns = [...sheet.unmatched]
    .filter((index) => sheet.headerRow < 0 || index < sheet.headings.length)
    .filter((index) => ![sheet, ...offered].some(({ mapping }) => mapping?.[index]))
    .flatMap((index) => {
      const texts = [...new Set(sheet.lines.map(({ cells }) => cells[index] ?? ''))].filter(isTelling);
      const worth = texts.length > 0 && !sheet.isConfirmed(passedOver(index)) && worthOf(sheet, index, texts);
      return worth
        ? { index, worth, size: texts.join('').length, repeats: texts.length * 1.5 < sheet.lines.length }
        : [];
    });
  // Of two columns that could fill a field, the one that says more gets it.
  const placed = sortBy(columns, ({ size }) => -size).map(({ index, worth, repeats }) => {
    const fields = [
      ...couldHold(sheet.table, sheet.headerRow, index).filter((field) => DISTINCT.includes(field)),
      // A set's real name stands just before its street.
      ...(worth === 'names' && sheet.mapping[index + 1] === 'address' ? ['addressStart'] : []),
      // Words that repeat sort the rows, and describe none.
      ...(worth === 'words' && repeats ? [] : (FIELDS[worth] ?? [])),
    ];
    const own = namesAThirdParty(sheet.headings[index] ?? '') ? undefined : fields.find((field) => free.delete(field));
    const isSpareAmount = sheet.kind === 'budget' && worth === 'amounts';
    return { index, worth, field: own ?? (isSpareAmount ? undefined : [...free].find(takesRemarks)) };
  });
  return sortBy(placed, ({ index }) => index);
}

/** Any words can go into these and misread nothing. */
const FREE_TEXT = ['notes', 'detail', 'description', 'role'];
/** Only staff read a person's notes. The others are printed for everyone. */
const CONTACTS = ['emails', 'phone numbers'];
const REMARKS = ['words', 'names', 'roles', 'codes', 'numbers', 'lengths'];

const suggestsAChild = mentions('minor, child, under 16, under 18, year old, years old, aged');

function mayKeep(sheet: Worksheet, { index, worth, field = '' }: UnreadColumn): boolean {
  const { kind, headings, mapping, lines } = sheet;
  // Beyond a column with no heading, it may belong to another list.
  const isApart = headings.some((text, at) => !text && !mapping[at] && at > mapping.findIndex(Boolean) && at < index);
  // Which of the days to import is asked anyway.
  if (field === 'date') return true;
  if (!FREE_TEXT.includes(field) || isApart || (!headings[index] && field !== 'notes')) return false;
  if (headsPrivate(headings[index] ?? '', kind) || lines.some(({ cells }) => isPrivate(cells[index] ?? '', kind)))
    return false;
  if (kind === 'crew' && lines.some(({ cells }) => suggestsAChild(cells[index] ?? ''))) return false;
  if (kind === 'budget') return REMARKS.includes(worth);
  // With no end to its blocks, a schedule's other times may be those.
  if (worth === 'times')
    return kind !== 'schedule' || (sheet.has('plannedStart') && sheet.has('end', 'plannedMinutes'));
  // A second column of names, beside its own contacts, may be more people.
  if (kind === 'crew' && candidatesFor(headings[index] ?? '', index, kind)[0]?.column.field === 'personName')
    return false;
  return REMARKS.includes(worth) || (kind === 'crew' && CONTACTS.includes(worth));
}

/** Keeps each column that no heading matched as a remark on its rows, but for those that `areRead` another way. */
export function keepColumns(sheet: Worksheet, areRead: number[]): void {
  // A scene's notes are its synopsis.
  if (sheet.kind === 'script' || sheet.isGuessed || (sheet.kind === 'schedule' && !sheet.has('sceneLabel'))) return;
  for (const column of unreadColumns(sheet)) {
    if (areRead.includes(column.index) || !mayKeep(sheet, column)) continue;
    sheet.mapping[column.index] = column.field;
    fillDown(sheet, [column.index]);
  }
}
