import { parseClock, parseMinutes } from '@shootday/core';
import { blockType, typeFromTitle } from '../../sheets/choice-cells';
import type { SheetRow } from '../../sheets/column';
import { describeDoubt } from '../../sheets/column';
import { wholeDateIn } from '../../sheets/dates';
import { candidatesFor } from '../../sheets/headings';
import { isNoSceneNumber, NUMBERED_SCENE } from '../../sheets/trade-words';
import { hasDigit, hasLetter, isTickBox, isWholeNumber, mentions, oneOf } from '../../sheets/words';
import { clocksIn, contactsIn } from '../facts';
import { interrupts } from '../left-out';
import type { Line } from '../line';
import { textOfRow } from '../quoting';
import type { Mapping } from '../reading';
import { saysSomething } from '../samples';
import { NAMED_TOTAL } from '../sift-rows';
import { headsNotes } from '../spare-notes';
import type { KindRules, Worksheet } from '../worksheet';
import { checkDay, hasOtherTime } from './schedule-checks';
import { chooseDays, DAY_BREAK, marksADay } from './schedule-days';
import { addCrewCall, addKeyTime, isDeclined, startAtCall } from './schedule-key-times';
import { joinSlots } from './schedule-slots';
import { inferTimes, NO_LENGTH, shareStarts, TIME_FIELDS } from './schedule-times';
import { joinSynopses, nameCast, noteEveryone, opensWithSetting, readHeading, splitSceneTitles } from './script';

const MAX_TITLE_LENGTH = 120;
const namesAnEvent = mentions('ceremony, reception, guest, speech, toast, first dance, cocktail, award, keynote');
const isNamedHour = oneOf('noon, midday, midnight');
const isDinner = oneOf('dinner, supper, evening meal');
const setsUp = mentions('and set up, set up in, set up at, set up for');

/** One word among several gave the type, as in "Lunch rush in the kitchen". */
const isWeakType = ({ type, sceneLabel }: SheetRow): boolean =>
  (type === 'setup' || type === 'lunch') &&
  (String(sceneLabel).split(' (')[0] ?? '').split(' ').length > 3 &&
  !setsUp(String(sceneLabel));

/** A file's own kinds of block, such as "Keynote", need no decision: the title or "Scene" stands in. */
function inferTypes(sheet: Worksheet, days: Line[][]): void {
  const closing = new Set(days.map((lines) => lines.at(-1)));
  const column = sheet.mapping.indexOf('type');
  sheet.problems = sheet.problems.filter((problem) => problem.column !== column);
  for (const line of sheet.lines) {
    const { values } = line;
    if (!values.type) {
      values.type =
        values.setting || values.pageEighths ? 'scene' : typeFromTitle(values.sceneLabel, closing.has(line));
      if (
        isWeakType(values) &&
        !sheet.assumeAt(
          line,
          'sceneLabel',
          `type ${values.type}`,
          describeDoubt(String(values.sceneLabel), `is read as ${blockType.write(values.type, '')}`),
          'It is filmed',
        )
      )
        values.type = 'scene';
      const written = sheet.text(line, 'type');
      if (written) sheet.note(line, 'type', describeDoubt(written, `is read as ${blockType.write(values.type, '')}`));
      values.sceneLabel ??= written.slice(0, 200) || (values.sceneNumber && `Scene ${values.sceneNumber}`);
    }
  }
}

/** A crew that is called late breaks for dinner in place of lunch. At an event, dinner is filmed. */
function findLateMeal(sheet: Worksheet, lines: readonly Line[]): void {
  const has = (type: string): boolean => lines.some(({ values }) => values.type === type);
  const dinner = lines.find(({ values }) => isDinner(String(values.sceneLabel)) && !values.sceneNumber);
  const isEvent = lines.some(({ values }) => namesAnEvent(String(values.sceneLabel)));
  if (!dinner || isEvent || !(has('crew_call') || has('setup')) || has('lunch')) return;
  const cause = describeDoubt(String(dinner.values.sceneLabel), 'is read as the crew’s meal');
  if (sheet.assumeAt(dinner, 'sceneLabel', 'meal', cause, 'It is filmed')) dinner.values.type = 'lunch';
}

/** Between a stripboard's scenes, a meal or a move stands with no times. */
const isBreak = (sheet: Worksheet, line: Line): boolean =>
  !sheet.has('plannedStart', 'end') &&
  !sheet.text(line, 'plannedMinutes') &&
  ['lunch', 'travel'].includes(typeFromTitle(line.values.sceneLabel));

/** Its title may end in its length: "LUNCH 1 HR". */
function timeBreaks(sheet: Worksheet, anyTimed: boolean): void {
  for (const line of sheet.lines.filter((each) => isBreak(sheet, each))) {
    const words = String(line.values.sceneLabel).replace('(', '').replace(')', '').split(' ');
    const length = words.slice(words.findIndex(hasDigit)).join(' ');
    line.values.plannedMinutes = (hasLetter(length) && parseMinutes(length)) || undefined;
    if (anyTimed && !line.values.plannedMinutes) sheet.note(line, undefined, NO_LENGTH);
  }
}

/** "Lunch" that is merged across a row stands in its first column, which may be that of the scenes' numbers. */
function readBanners(sheet: Worksheet): void {
  const banners = new Set<number | undefined>();
  for (const line of sheet.lines) {
    const [{ values }, text] = [line, sheet.text(line, 'sceneNumber')];
    values.sceneNumber &&= NUMBERED_SCENE.exec(text)?.[1] ?? values.sceneNumber;
    if (values.sceneLabel || !isNoSceneNumber(text)) continue;
    Object.assign(values, { sceneLabel: text.slice(0, 200), sceneNumber: undefined });
    banners.add(line.row);
  }
  const column = sheet.mapping.indexOf('sceneNumber');
  sheet.problems = sheet.problems.filter((problem) => problem.column !== column || !banners.has(problem.row));
}

/** A conference often names its breaks in another column than its talks. */
function borrowTitles(sheet: Worksheet): void {
  const unwanted = new Set<Line>();
  for (const line of sheet.lines) {
    if (!line.values.plannedStart || schedule.names.some((field) => sheet.text(line, field))) continue;
    const isAlone = line.cells.filter(saysSomething).length === 1;
    const spare = line.cells.find(
      (cell, index) =>
        !marksADay(sheet.headings[index] ?? '') &&
        (isAlone
          ? saysSomething(cell)
          : hasLetter(cell) && !isTickBox(cell) && (sheet.mapping[index] ?? 'notes') === 'notes'),
    );
    if (!spare) continue;
    const isBanner = isAlone && !spare.includes(' ') && ['lunch', 'wrap'].includes(typeFromTitle(spare, true));
    if (
      !isBanner &&
      !sheet.assumeAt(
        line,
        undefined,
        'title',
        describeDoubt(spare, 'is read as the title, since that cell is blank'),
        'Leave the row out',
      )
    )
      unwanted.add(line);
    const field = sheet.mapping[line.cells.indexOf(spare)];
    if (field && isAlone) line.values[field] = undefined;
    line.values.sceneLabel = spare.slice(0, 200);
    if (line.values.notes === line.values.sceneLabel) line.values.notes = undefined;
  }
  sheet.setAside((line) => unwanted.has(line) && 'it has no title');
}

/** "Time" is often merged over a start and an end. */
function findEnds(mapping: Mapping, headings: string[], lines: readonly Line[]): Mapping {
  const start = mapping.indexOf('plannedStart');
  const holdsTimes = (index: number): boolean =>
    lines.slice(0, 20).some(({ cells }) => !isWholeNumber(cells[index] ?? '') && parseClock(cells[index] ?? ''));
  const end = [start + 1, start + 2].find(
    (index) => headings[start + 1] === '' && headings[index] === '' && holdsTimes(index),
  );
  return start < 0 || !end || mapping.includes('end') ? mapping : mapping.with(end, 'end');
}

/** "Description" holds the notes beside a title, and otherwise the titles, if it is short enough. */
function findTitles(mapping: Mapping, headings: string[], lines: readonly Line[]): Mapping {
  const notes = mapping.indexOf('notes');
  const couldBe = candidatesFor(headings[notes] ?? '', notes, 'schedule').some(
    ({ column }) => column.field === 'sceneLabel',
  );
  const areShort = lines.every(({ cells }) => (cells[notes] ?? '').length <= MAX_TITLE_LENGTH);
  if (!couldBe || !areShort || mapping.includes('sceneLabel')) return mapping;
  const other = headings.findIndex((heading, index) => !mapping[index] && headsNotes(heading));
  return mapping.map((field, index) => (index === notes ? 'sceneLabel' : index === other ? 'notes' : field));
}

/** A sentence that a person has chosen to import starts at the time in it. */
function timeSentences(sheet: Worksheet): void {
  const column = sheet.mapping.indexOf('plannedStart');
  for (const line of sheet.lines.filter((each) => column >= 0 && sheet.isWanted(each) && sheet.table.typed))
    line.cells = Object.assign([...line.cells], {
      [column]: line.cells[column] || (clocksIn(textOfRow(line))[0] ?? ''),
    });
}

export const schedule: KindRules = {
  names: ['sceneLabel', 'type', 'sceneNumber'],
  telling: [...TIME_FIELDS, 'pageEighths', 'setting', 'timeOfDay'],
  wanted: ['plannedStart'],
  prepare(sheet) {
    joinSlots(sheet);
    timeSentences(sheet);
  },
  adjust: (mapping, headings, lines) => findTitles(findEnds(mapping, headings, lines), headings, lines),
  otherRow: (line, sheet) =>
    !sheet.text(line, 'plannedStart') &&
    (sheet.has('plannedStart') || line === sheet.lines.at(-1)) &&
    NAMED_TOTAL.test(sheet.text(line, 'sceneLabel')) &&
    'it is a total',
  isSection: marksADay,
  isFirstSection: marksADay,
  isPlain(line, sheet) {
    const start = sheet.text(line, 'plannedStart');
    const isTimed = clocksIn(start).length > 0 || isNamedHour(start);
    if (sheet.table.typed) return isTimed || Boolean(line.values.sceneNumber && line.values.setting);
    const fields = sheet.mapping.filter((_, index) => line.cells[index]);
    return isTimed && fields.every((field = '') => ['plannedStart', 'end', 'sceneLabel'].includes(field));
  },
  looksRight: ({ sceneLabel = '' }) => !contactsIn(String(sceneLabel))[0] && !wholeDateIn(String(sceneLabel)),
  worthOf: (row, place, sheet) =>
    (hasOtherTime(row, place === 'within', sheet) && !isDeclined(sheet, row) && 'a time') ||
    (place === 'within' && !marksADay(textOfRow(row)) && interrupts(row, sheet) && 'a title'),
  finish(sheet) {
    const isTimed = (line: Line): boolean =>
      TIME_FIELDS.some((field) => /\d|noon|midnight|^tb/i.test(sheet.text(line, field)));
    // Until a day is chosen, its column is not known in `prepare`.
    joinSlots(sheet);
    const anyTimed = sheet.lines.some(isTimed);
    sheet.leaveOut(
      ({ cells }) => DAY_BREAK.test(cells.find(Boolean) ?? '') && !sheet.has('plannedStart') && 'it ends a day',
    );
    readBanners(sheet);
    joinSynopses(sheet);
    borrowTitles(sheet);
    shareStarts(sheet);
    sheet.leaveOut((line) => {
      const { sceneLabel, type, sceneNumber, pageEighths } = line.values;
      const written = line.cells.filter(Boolean);
      const unreadable = line.written || (written.length > 1 && TIME_FIELDS.some((field) => sheet.text(line, field)));
      if (anyTimed && !isTimed(line) && !unreadable && !type && !pageEighths && !isBreak(sheet, line))
        return `“${sceneLabel ?? written[0]}” has no start, end or length`;
      return (
        !sceneLabel && !sceneNumber && !sheet.text(line, 'type') && !sheet.text(line, 'sceneLabel') && 'it has no title'
      );
    });
    splitSceneTitles(sheet);
    if (!sheet.has('setting'))
      for (const { values } of sheet.lines) if (opensWithSetting(values)) values.sceneLabel = readHeading(values);
    const days = chooseDays(sheet);
    inferTypes(sheet, days);
    timeBreaks(sheet, anyTimed);
    nameCast(sheet);
    noteEveryone(sheet);
    for (const { values } of sheet.lines)
      values.location = sheet.options.places?.[Number(values.location) - 1] || values.location;
    for (const lines of days) {
      if (!sheet.has('type')) findLateMeal(sheet, lines);
      startAtCall(sheet, lines);
      inferTimes(sheet, lines);
      checkDay(sheet, lines);
    }
    addKeyTime(sheet, 'lunch');
    addKeyTime(sheet, 'wrap');
    addCrewCall(sheet);
    for (const line of sheet.lines.filter(({ values }) => values.type === 'wrap')) {
      if (line.values.plannedMinutes) sheet.note(line, undefined, 'It sets the day’s wrap, which has no length.');
      line.values.plannedMinutes = undefined;
    }
  },
};
