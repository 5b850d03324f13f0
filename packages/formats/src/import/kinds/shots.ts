import { formatMinutes, sum } from '@shootday/core';
import { BLANK } from '../../sheets/cell-type';
import { typeFromTitle } from '../../sheets/choice-cells';
import { describeDoubt } from '../../sheets/column';
import { MONTH } from '../../sheets/dates';
import { spelling } from '../../sheets/headings';
import { DAY_MINUTES, HALF_DAY, minuteOfDay, minutesOn, minutesPerUnit } from '../../sheets/time-cells';
import { MAX_SHOT_NAME_LENGTH, NUMBERED_SCENE, SCENE_HEAD } from '../../sheets/trade-words';
import { isWholeNumber } from '../../sheets/words';
import { numberOfRow } from '../facts';
import { assumeFromAbove } from '../fill-down';
import { interrupts } from '../left-out';
import type { Line } from '../line';
import { quoteColumn, quoted, quoteRows } from '../quoting';
import { isGrouped, loneText, standsOut } from '../sift-rows';
import type { KindRules, Worksheet } from '../worksheet';
import { adjustShotColumns, isCode } from './shot-columns';
import { isTotal } from './shot-totals';

const MAX_LIKELY_SHOT = 6 * 60;
const LEADING_TIMES = /^\d\d?:\d\d[-–]\d\d?:\d\d\W+(?=\w)/;
const SCENE_PARTS = ['episode', 'sequence', 'sceneLabel'];
const DATE = new RegExp(String.raw`^(20\d\d-\d\d-\d\d|\d\d?-${MONTH})$`, 'i');

function isAmongCodes(sheet: Worksheet, field: string): boolean {
  const top = sheet.lines.slice(0, 20);
  return top.filter((line) => isCode(sheet.text(line, field))).length * 2 >= top.length;
}

/** A template numbers more rows than anyone fills. */
function leaveOutSpareRows(sheet: Worksheet): void {
  const last = sheet.lines.findLast((line) => !isWholeNumber(loneText(line) ?? '') || sheet.text(line, 'sceneLabel'));
  if (last && sheet.has('description'))
    sheet.leaveOut((line) => line.row > last.row && loneText(line) && 'it has only a number');
}

function inferLengths(sheet: Worksheet): void {
  if (sheet.has('setupMinutes'))
    sheet.aboutFile('note', `Each shot’s minutes include ${sheet.heading('setupMinutes')}.`);
  for (const line of sheet.lines) {
    const { values } = line;
    const { start, end, setupMinutes, plannedMinutes = 0 } = values;
    if (setupMinutes) values.plannedMinutes = Number(plannedMinutes) + Number(setupMinutes);
    if (!start || !end) continue;
    // A list may leave out AM and PM.
    const span = minutesOn(minuteOfDay(`${start}`), minuteOfDay(`${end}`)) % HALF_DAY;
    values.plannedMinutes ??= span;
    if (span > MAX_LIKELY_SHOT)
      sheet.ask(line, 'end', describeDoubt(sheet.text(line, 'end'), `makes the shot ${formatMinutes(span)} long`), [
        sheet.confirming(line, 'end', 'Keep it'),
        sheet.retyping(line, 'end', BLANK.text, BLANK.label),
      ]);
  }
}

/** An animation's or an edit's list gives lengths in frames or seconds. */
function checkLengths(sheet: Worksheet): void {
  const { lines, headings, mapping } = sheet;
  const heading = sheet.heading('plannedMinutes');
  const total = sum(lines, ({ values }) => Number(values.plannedMinutes ?? 0));
  const areBare =
    !minutesPerUnit(heading) && lines.every((line) => !Number.isNaN(Number(sheet.text(line, 'plannedMinutes'))));
  const countsFrames = headings.some((each) => /frames|\w frame$|frame (in|out)|fps/i.test(each));
  if (!heading || !total || !areBare || !(countsFrames || total > DAY_MINUTES)) return;
  sheet.askOnce(
    'lengths',
    `As minutes, ${heading} adds up to ${formatMinutes(total)}. It may count frames or seconds.`,
    'They are minutes',
    [
      {
        label: `Do not read ${heading}`,
        mapping: mapping.map((field) => (field === 'plannedMinutes' ? undefined : field)),
      },
    ],
  );
}

function checkLabels(sheet: Worksheet): void {
  const firstRows = new Map<string, number>();
  for (const line of sheet.lines) {
    const label = sheet.text(line, 'label');
    if (DATE.test(label)) {
      const cause = 'is a date, which a spreadsheet makes of a number such as 1-2';
      sheet.ask(line, 'label', describeDoubt(label, cause), [sheet.confirming(line, 'label', 'Keep it')]);
    }
    const key = `${line.values.sceneLabel}\n${label}`;
    const first = firstRows.get(key);
    if (first === undefined) firstRows.set(key, line.row);
    else if (label) sheet.note(line, 'label', describeDoubt(label, `is also in row ${first + 1}. Both are kept`));
  }
}

/** A scene's head may have its number in one cell and its heading in another. */
function joinHeads(sheet: Worksheet): void {
  for (const line of sheet.lines.every((each) => NUMBERED_SCENE.test(sheet.text(each, 'label'))) ? [] : sheet.lines) {
    const [label, texts] = [sheet.text(line, 'label'), [...new Set(line.cells)].filter(Boolean)];
    if (NUMBERED_SCENE.test(label) && texts.length < 4)
      line.cells = line.cells.map((cell) => (cell === label ? texts.join(' - ') : ''));
  }
}

/** Where no two shots share a scene and none has a number, that column may hold both: "14/2". */
function splitSceneCodes(sheet: Worksheet): void {
  const { lines, mapping } = sheet;
  const texts = lines.map((line) => sheet.text(line, 'sceneLabel'));
  if (sheet.has('label') || lines.length < 3 || new Set(texts).size < lines.length || !texts.every(isCode)) return;
  const column = quoteColumn(sheet, mapping.indexOf('sceneLabel'));
  const codes = texts.map((text) => /^(\d+[A-Z]?)[/.-](\w+)$/.exec(text));
  if (!codes.every(Boolean)) {
    const answer = { label: 'They number the shots', mapping: mapping.with(mapping.indexOf('sceneLabel'), 'label') };
    if (!texts.every(isWholeNumber))
      sheet.guess('own scenes', `${column} gives each shot a scene of its own.`, [answer]);
  } else if (sheet.assume('scene codes', `${column} is read as a scene and a shot’s number.`, 'It is only the scene'))
    for (const [at, { values }] of lines.entries())
      Object.assign(values, { sceneLabel: codes[at]?.[1], label: codes[at]?.[2] });
}

/** Under "Scene/Shot", a shot's number opens with its scene's. */
function readScenesOfLabels(sheet: Worksheet): void {
  if (sheet.has('sceneLabel') || !spelling(sheet.heading('label')).startsWith('sc')) return;
  for (const line of sheet.lines.filter(({ section }) => !section))
    line.values.sceneLabel = /^\d+(?:[A-Z]?(?= ?[/.-])|(?=[A-Z]))/i.exec(sheet.text(line, 'label'))?.[0];
}

/** A list's numbers change when a line is put in, so its shots are safer known by their words. */
function reviewNumbering(sheet: Worksheet): void {
  const message = `The list’s numbers are left out, and each shot goes by its words: ${quoteRows(sheet.lines.slice(0, 1))}.`;
  const isCounted = (line: Line, at: number): boolean =>
    line.cells.some((cell, index) => !sheet.mapping[index] && numberOfRow([cell]) === at + 1) &&
    !isCode(String(line.values.label));
  const isNumbered = sheet.table.typed?.isNumbered || (sheet.lines.length > 2 && sheet.lines.every(isCounted));
  if (!isNumbered || sheet.assume('numbers', message, 'Number them')) return;
  for (const [at, line] of sheet.lines.entries()) {
    const { values } = line;
    Object.assign(values, {
      label: String(at + 1),
      description: [isWholeNumber(String(values.label)) ? [] : values.label, values.description ?? []]
        .flat()
        .join(' - '),
    });
    line.cells = line.cells.with(sheet.mapping.indexOf('label'), String(values.label));
  }
}

export const shots: KindRules = {
  prepare: joinHeads,
  names: ['label', 'description'],
  adjust: adjustShotColumns,
  otherRow(line, sheet) {
    if (isTotal(line, sheet)) return 'it is a total';
    const [text, ...more] = new Set(line.cells.filter((cell) => /\p{L}{4}/u.test(cell) && !/^\d/.test(cell)));
    if (more.length > 0 || isCode(sheet.text(line, 'label'))) return false;
    // "Lunch" may as well be a shot, or a scene of an event, unless it interrupts a list of numbered shots.
    const isBreak = ['lunch', 'travel', 'crew_call', 'wrap'].includes(typeFromTitle(text, true));
    return isBreak && isAmongCodes(sheet, 'label') && `“${text}” is not a shot`;
  },
  isSection(text, field, sheet) {
    if (sheet.table.typed) return field === 'sceneLabel';
    if (field !== 'label' && field !== 'description') return true;
    return (
      SCENE_HEAD.test(text) ||
      (sheet.heads.has(text) && text.includes(' ')) ||
      (!isCode(text) && (isAmongCodes(sheet, field) || standsOut(text, field, sheet) || isGrouped(sheet)))
    );
  },
  isFirstSection: (title) => SCENE_HEAD.test(title),
  worthOf(row, place, sheet) {
    const filled = new Set(row.cells.filter(Boolean)).size;
    return (place === 'within' ? filled > 1 && interrupts(row, sheet) : place === 'below' && filled > 2) && 'a name';
  },
  isSureHead: (text) => SCENE_HEAD.test(text),
  review: reviewNumbering,
  isPlain: (_, { table }) => Boolean(table.typed),
  finish(sheet) {
    splitSceneCodes(sheet);
    readScenesOfLabels(sheet);
    const above: Record<string, unknown> = {};
    const counts = new Map<unknown, number>();
    for (const [index, line] of sheet.lines.entries()) {
      const { values, section } = line;
      // A scene is often written once, in a cell merged down over its shots.
      if (section !== sheet.lines[index - 1]?.section) above.sceneLabel = section?.replace(LEADING_TIMES, '');
      // Shot 4B or 4.2 is surely in scene 4.
      const label = sheet.text(line, 'label');
      const isProven = (part: string): boolean =>
        !isWholeNumber(label) && `${Number.parseInt(label, 10)}` === above[part];
      const isCarried = (part: string): boolean =>
        Boolean(above[part]) && (Boolean(section) || isProven(part) || assumeFromAbove(sheet, line, part, above[part]));
      for (const part of SCENE_PARTS) above[part] = values[part] ?? (isCarried(part) ? above[part] : undefined);
      values.sceneLabel = SCENE_PARTS.flatMap((part) => above[part] ?? []).join(' ') || undefined;
    }
    sheet.leaveOut((line) => !sheet.text(line, 'label') && !sheet.text(line, 'description') && 'it names no shot');
    leaveOutSpareRows(sheet);
    checkLabels(sheet);
    inferLengths(sheet);
    checkLengths(sheet);

    for (const line of sheet.lines) {
      const { values } = line;
      const place = (counts.get(values.sceneLabel) ?? 0) + 1;
      counts.set(values.sceneLabel, place);
      if (sheet.text(line, 'label') || values.label || !values.description) continue;
      const description = String(values.description);
      const label = description.length <= MAX_SHOT_NAME_LENGTH ? description : String(place);
      const cause = `The shot has no number, and is called ${quoted(label)}.`;
      if (
        sheet.has('label') &&
        !sheet.assumeAt(line, 'label', 'unnamed', cause, 'Let me choose', [sheet.omitting([line], 'Leave the row out')])
      )
        sheet.ask(line, 'label', 'The shot has no number or name.');
      else Object.assign(values, { label, description: label === description ? undefined : description });
    }
  },
};
