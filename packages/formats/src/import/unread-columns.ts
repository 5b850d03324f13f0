import { parseMinutes, sortBy } from '@shootday/core';
import { headsField } from '../sheets/headings';
import { SHEETS, type SheetKind } from '../sheets/sheets';
import { suggestsTalent } from '../sheets/talent-words';
import { isFigure } from '../sheets/text-cells';
import { CREW_ROLE, headsBalance, headsSpending, namesAThirdParty, suggestsAChild } from '../sheets/trade-words';
import { hasLetter, mentions, oneOf } from '../sheets/words';
import { clocksIn, contactsIn, emailsIn, hasAmount, hasName, hasStreet, isName, phonesIn } from './facts';
import { fillDown } from './fill-down';
import { couldHold, joinsTimes } from './guess-columns';

import { marksADay } from './kinds/schedule-days';
import { headsPrivate, isPrivate } from './private-details';
import { type Corrections, type Mapping, questionsIn } from './reading';
import { areLettered, isTelling, most, samplesBelow, saysSomething } from './samples';
import { headsAnAside, headsNotes, headsPeople, takesRemarks } from './spare-notes';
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
const MIN_PAY = 100;
/** The look of their cells is enough to offer a column for these. */
const DISTINCT = ['setting', 'timeOfDay', 'pageEighths', 'cast'];
export const isYesOrNo = oneOf('yes, no, y, n, x, true, false, ✓, ✔, ☐, ☑');
const isGroupOfPeople = oneOf('crew, cast, talent, extra, extras, background, client, clients, vendor, vendors');
const sortsPeople = (texts: string[]): boolean =>
  new Set(texts.filter(isGroupOfPeople)).size > 1 && most(texts, isGroupOfPeople);
const isRole = (text: string): boolean => CREW_ROLE.test(text) || (text.split(' ').length < 3 && suggestsTalent(text));
const isTick = oneOf('y, x, ✓, ✔, ☑');
const headsReference = oneOf('acct, acct#, acct., acct no., code, pos., page');
export const headsStory = mentions('story, script');
const headsFrames = oneOf('frame, frames');
const headsTimes = mentions('time, est, min, call');

/** The name of the doubt about a column, which is confirmed once a person has passed it over. */
export const passedOver = (index: number): string => `column ${index}`;
export const passingOver = (indexes: number[]): Record<string, true> =>
  Object.fromEntries(indexes.map((index) => [passedOver(index), true]));

/** A person gives a column its field, or with none, leaves it out. */
export function choosingField(mapping: Mapping, index: number, field?: string): Corrections {
  const others = mapping.map((other) =>
    other === field && !takesRemarks(field) && field !== 'share' ? undefined : other,
  );
  return { mapping: others.with(index, field), confirmed: passingOver(field ? [] : [index]) };
}

function worthOf({ kind, headings, mapping, lines }: Worksheet, index: number, texts: string[]): string | undefined {
  const heading = headings[index] ?? '';
  const heads = (other: SheetKind, ...fields: string[]): boolean => headsField(heading, other, ...fields);
  const any = (find: (text: string) => string[]): boolean => texts.some((text) => find(text).length > 0);
  // Figures before the first column that is read only number the rows.
  const areFigures = most(texts, isFigure) && index > mapping.findIndex(Boolean);

  // In a shot list, "2m" may be a distance and "4h" a shot.
  const hasUnit = (text: string): boolean => (kind === 'schedule' ? hasLetter(text) : text.includes('min'));

  const mayBePay =
    (kind === 'crew' || kind === 'locations') &&
    !any(phonesIn) &&
    texts.some((text) => !text.startsWith('0') && Number(text.replaceAll(',', '')) >= MIN_PAY);
  // These say nothing that a record would miss.
  if (heading === 'Timestamp' && kind === 'crew') return undefined;
  if (
    kind === 'budget' &&
    mapping.includes('planned') &&
    (headsReference(heading) || headsBalance(heading)) &&
    most(texts, isFigure)
  )
    return undefined;
  if (any(emailsIn)) return 'emails';
  if (texts.some(hasAmount) || (areFigures && (kind === 'budget' || mayBePay || heads('budget', 'planned', 'rate'))))
    return 'amounts';
  if (any(phonesIn)) return 'phone numbers';
  if (
    kind === 'schedule' &&
    !mapping.includes('date') &&
    texts[1] &&
    most(texts, marksADay) &&
    !headsStory(heading) &&
    !headsAnAside(heading)
  )
    return 'dates';
  // A beach or a park has no house number.
  if (texts.filter((text) => hasStreet(text) && hasName(text)).length * 3 >= texts.length) return 'addresses';
  if (most(texts, (text) => clocksIn(text).length > 0)) return 'times';
  if (areFigures && headsTimes(heading)) return kind === 'shots' ? 'lengths' : 'times';
  if (most(texts, (text) => text.length < 20 && hasUnit(text) && Boolean(parseMinutes(text)))) return 'lengths';
  if (kind === 'crew' && texts.filter(isRole).length * 3 >= texts.length) return 'roles';
  if (most(texts, (text) => text.split(', ').some(isName)) || (heads('crew', 'personName') && most(texts, hasLetter)))
    return 'names';
  const isConstant = lines.length > 1 && lines.every(({ cells }) => cells[index] === texts[0]);
  const start = Number.parseInt(texts[0] ?? '', 10);
  const counts =
    lines.filter(({ cells }) => isTelling(cells[index] ?? '')).length === texts.length &&
    texts.every((text, at) => Number(text) === at + Math.min(1, start));
  // A count of the rows says nothing of any, nor does an empty box all the way down.
  if (
    texts.every(joinsTimes) ||
    (kind === 'budget' && areLettered(texts)) ||
    (counts && (texts.length === lines.length || index < mapping.findIndex(Boolean))) ||
    (isConstant && !texts.some(saysSomething) && !(heading && texts.every(isTick)))
  )
    return undefined;
  if (isConstant || texts.every(isYesOrNo) || (kind === 'shots' && heads(kind, 'movement'))) return 'codes';
  // On a short day, banners such as "WRAP" may outnumber a storyboard's frames.
  const titled = lines.flatMap(({ cells }) => (cells[mapping.indexOf('sceneLabel')] && cells[index]) || []);
  if (kind === 'schedule' && headsFrames(heading) && titled[0] && most(titled, isFigure)) return 'numbers';
  if (most(texts, saysSomething)) return 'words';
  if (kind === 'budget' || kind === 'crew' || kind === 'locations')
    return areFigures ? 'figures' : texts.some(saysSomething) ? 'words' : most(texts, isFigure) ? 'keys' : 'codes';
  const lacksLengths =
    kind === 'schedule' && !['end', 'plannedMinutes', 'pageEighths'].some((field) => mapping.includes(field));
  if (lacksLengths && areFigures && texts.every((text) => Number(text) % 5 === 0)) return 'lengths';
  // Under "Item", a run of show numbers its rows, and has no scenes.
  if (kind === 'schedule' && mapping.includes('plannedStart') && heads(kind, 'sceneLabel')) return 'codes';
  return most(texts, isFigure) &&
    index < mapping.findIndex((field) => field && !['plannedStart', 'plannedMinutes'].includes(field))
    ? 'numbers'
    : 'codes';
}

/** In any language, a list of people gives what they do next to their names. */
function mayBeRoles({ kind, mapping, headings, table, headerRow }: Worksheet, index: number, worth: string): boolean {
  const isBesideName = [index - 1, index + 1].some((at) =>
    ['personName', 'firstName', 'lastName'].includes(mapping[at] ?? ''),
  );
  const areWhole = most(samplesBelow(table, headerRow, mapping.indexOf('personName')), (text) => text.includes(' '));
  return (
    kind === 'crew' &&
    (worth === 'words' || (worth === 'names' && headsPeople(headings[index] ?? ''))) &&
    isBesideName &&
    areWhole &&
    !headsAnAside(headings[index] ?? '') &&
    !headsPrivate(headings[index] ?? '', kind)
  );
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
      ...couldHold(sheet.table, sheet.headerRow, index).filter(
        (field) => DISTINCT.includes(field) && !headsStory(sheet.headings[index] ?? ''),
      ),
      // A set's real name stands just before its street.
      ...(worth === 'names' && sheet.mapping[index + 1] === 'address' ? ['addressStart'] : []),
      ...(sheet.kind === 'crew' &&
      repeats &&
      index < sheet.mapping.findIndex(Boolean) &&
      sheet.has('role') &&
      ['words', 'roles'].includes(worth)
        ? ['department']
        : []),
      ...(sheet.kind === 'crew' && sortsPeople(samplesBelow(sheet.table, sheet.headerRow, index))
        ? ['department']
        : []),
      ...(mayBeRoles(sheet, index, worth) ? ['role'] : []),
      // Words that repeat sort the rows, and describe none.
      ...((worth === 'words' && repeats) ||
      (['emails', 'phone numbers'].includes(worth) &&
        !most(samplesBelow(sheet.table, sheet.headerRow, index), (text) => Boolean(contactsIn(text)[0])))
        ? []
        : (FIELDS[worth] ?? [])),
    ];
    const own = namesAThirdParty(sheet.headings[index] ?? '') ? undefined : fields.find((field) => free.delete(field));
    return { index, worth, field: own ?? [...free].find(takesRemarks) };
  });
  return sortBy(placed, ({ index }) => index);
}

function mayKeep(sheet: Worksheet, { index, worth, field = '' }: UnreadColumn): boolean {
  const { kind, headings, mapping, lines } = sheet;
  // Beyond a column with no heading, it may belong to another list.
  const isApart = headings.some((text, at) => !text && !mapping[at] && at > mapping.findIndex(Boolean) && at < index);
  // Which of the days to import is asked anyway.
  if (field === 'date') return true;
  const heading = headings[index] ?? '';
  if (!field || isApart || worth === 'keys') return false;
  if (!takesRemarks(field) && field !== 'description') return true;
  if (headsPrivate(heading, kind) || lines.some(({ cells }) => isPrivate(cells[index] ?? '', kind))) return false;
  if (kind === 'crew' && lines.some(({ cells }) => suggestsAChild(cells[index] ?? ''))) return false;
  return (
    worth !== 'amounts' ||
    (kind === 'budget' &&
      sheet.has('planned', 'rate') &&
      (headsNotes(heading) || (headsSpending(heading) && !headsBalance(heading))))
  );
}

/** Gives each column that no heading matched the field that its cells suit, or else Notes, but for those that `areRead` another way. */
export function keepColumns(sheet: Worksheet, areRead: number[]): void {
  // A scene's notes are its synopsis.
  if (sheet.kind === 'script' || (sheet.kind === 'schedule' && !sheet.has('sceneLabel'))) return;
  for (const column of unreadColumns(sheet)) {
    if (areRead.includes(column.index) || !mayKeep(sheet, column)) continue;
    sheet.mapping[column.index] = column.field;
    fillDown(sheet, [column.index]);
  }
}
