import { HEADER_DEPTH } from '../../files/limits';
import { typeFromTitle } from '../../sheets/choice-cells';
import { describeDoubt } from '../../sheets/column';
import { wholeDateIn } from '../../sheets/dates';
import { hasLetter, isTickBox, oneOf } from '../../sheets/words';
import { keyInRow } from '../cast-key';
import { clocksIn, contactsIn, hasName } from '../facts';
import { interrupts } from '../left-out';
import type { Line } from '../line';
import { textOfRow } from '../quoting';
import { saysSomething } from '../samples';
import { loneText, NAMED_TOTAL } from '../sift-rows';
import type { KindRules, Worksheet } from '../worksheet';
import { nameCast } from './scene-cast';
import { isBreak, placeBanners, placeMergedTitles, readBanners, timeBreaks } from './schedule-banners';
import { checkDay, hasOtherTime } from './schedule-checks';
import { adjustColumns, reviewTitles, titleOtherRows } from './schedule-columns';
import { chooseDays, DAY_BREAK, marksADay } from './schedule-days';
import {
  addCrewCall,
  addKeyTime,
  endAtWrap,
  isDeclined,
  settleWraps,
  startAtCall,
  startAtFirstShot,
} from './schedule-key-times';
import { inferPlaces, namePlaces } from './schedule-places';
import { joinSlots } from './schedule-slots';
import { inferTimes, shareStarts, TIME_FIELDS } from './schedule-times';
import { inferTypes } from './schedule-types';
import { joinSynopses, noteEveryone, opensWithSetting, readHeading, splitSceneTitles } from './script';

const isNamedHour = oneOf('noon, midday, midnight');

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
          : hasLetter(cell) &&
            !isTickBox(cell) &&
            ((sheet.mapping[index] ?? 'notes') === 'notes' || (sheet.mapping[index] === 'cast' && !hasName(cell)))),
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
    if (field && (isAlone || field === 'cast')) line.values[field] = undefined;
    line.values.sceneLabel = spare.slice(0, 200);
    if (line.values.notes === line.values.sceneLabel) line.values.notes = undefined;
  }
  sheet.setAside((line) => unwanted.has(line) && 'it has no title');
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
    placeBanners(sheet);
    placeMergedTitles(sheet);
    joinSlots(sheet);
    timeSentences(sheet);
  },
  adjust: adjustColumns,
  review: reviewTitles,
  otherRow(line, sheet) {
    if (line.row < HEADER_DEPTH && keyInRow(line.cells)[0]) return 'it is the key to the cast’s numbers';
    const mayBeTotal = !sheet.text(line, 'plannedStart') && (sheet.has('plannedStart') || line === sheet.lines.at(-1));
    return mayBeTotal && NAMED_TOTAL.test(sheet.text(line, 'sceneLabel')) && 'it is a total';
  },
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
    titleOtherRows(sheet);
    borrowTitles(sheet);
    shareStarts(sheet);
    const areStrips =
      sheet.lines.filter(({ values }) => values.sceneNumber && values.sceneLabel).length * 2 > sheet.lines.length;
    sheet.leaveOut((line) => {
      const { sceneLabel, type, sceneNumber, pageEighths } = line.values;
      const written = line.cells.filter(Boolean);
      const unreadable = line.written || (written.length > 1 && TIME_FIELDS.some((field) => sheet.text(line, field)));
      // A template's spare rows have only their numbers and formulas.
      if (!written.some(hasLetter) && line.values.end && line.values.end === line.values.plannedStart)
        return 'it is empty';
      if (anyTimed && !isTimed(line) && !unreadable && !type && !pageEighths && !isBreak(sheet, line))
        return `“${sceneLabel ?? written[0]}” has no start, end or length`;
      if (
        areStrips &&
        loneText(line) &&
        !sceneNumber &&
        typeFromTitle(sceneLabel, true) === 'scene' &&
        !opensWithSetting(line.values)
      )
        return 'it is no scene';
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
    namePlaces(sheet);
    inferPlaces(sheet);
    for (const lines of days) {
      startAtCall(sheet, lines);
      inferTimes(sheet, lines);
      checkDay(sheet, lines);
      endAtWrap(sheet, lines);
    }
    startAtFirstShot(sheet);
    addKeyTime(sheet, 'lunch');
    addKeyTime(sheet, 'wrap');
    addCrewCall(sheet);
    settleWraps(sheet);
  },
};
