import { parseMinutes } from '@shootday/core';
import { typeFromTitle } from '../../sheets/choice-cells';
import { isNoSceneNumber, NUMBERED_SCENE } from '../../sheets/trade-words';
import { hasDigit, hasLetter } from '../../sheets/words';
import { typedLine } from '../../typed/lines';
import { readTypedSchedule } from '../../typed/schedule';
import { clocksIn } from '../facts';
import type { Line } from '../line';
import { saysSomething } from '../samples';
import { isSentence, loneText, REMARK } from '../sift-rows';
import type { Worksheet } from '../worksheet';
import { marksADay } from './schedule-days';
import { NO_LENGTH } from './schedule-times';

const NO_WORDS = ['end', 'plannedMinutes', 'pageEighths', 'setting'];

/** Between a stripboard's scenes, a meal or a move stands with no times. */
export const isBreak = (sheet: Worksheet, line: Line): boolean =>
  !sheet.has('plannedStart', 'end') &&
  !sheet.text(line, 'plannedMinutes') &&
  ['lunch', 'travel'].includes(typeFromTitle(line.values.sceneLabel));

/** Its title may end in its length: "LUNCH 1 HR". */
export function timeBreaks(sheet: Worksheet, anyTimed: boolean): void {
  for (const line of sheet.lines.filter((each) => isBreak(sheet, each))) {
    const words = String(line.values.sceneLabel).replace('(', '').replace(')', '').split(' ');
    const length = words.slice(words.findIndex(hasDigit)).join(' ');
    line.values.plannedMinutes = (hasLetter(length) && parseMinutes(length)) || undefined;
    if (anyTimed && !line.values.plannedMinutes) sheet.note(line, undefined, NO_LENGTH);
  }
}

/** "LUNCH 13:00-14:00" is centred across its row. Its title and its time go into their own columns. */
export function placeBanners(sheet: Worksheet): void {
  const { lines, mapping, table } = sheet;
  const top = lines.find((line) => !loneText(line))?.row ?? Infinity;
  for (const line of table.typed || !sheet.has('sceneLabel') ? [] : lines) {
    const text = (line.row > top || sheet.headerRow >= 0) && loneText(line)?.slice(0, 200);
    if (!text || REMARK.test(text)) continue;
    const [plannedStart = '', sceneLabel = text] =
      (sheet.has('plannedStart') && readTypedSchedule([typedLine(text)])?.rows[0]) || [];
    if (
      typeFromTitle(sceneLabel, true) === 'scene' ||
      clocksIn(sceneLabel)[0] ||
      marksADay(text) ||
      isSentence(sceneLabel) ||
      (!plannedStart && sheet.has('plannedStart'))
    )
      continue;
    const texts: Partial<Record<string, string>> = { plannedStart, sceneLabel };
    line.cells = mapping.map((field = '') => texts[field] ?? '');
  }
}

/** A title that is merged across the columns after its time stands in the first of them. */
export function placeMergedTitles(sheet: Worksheet): void {
  const { lines, mapping } = sheet;
  for (const line of sheet.has('sceneLabel') ? lines : []) {
    const [text = '', more] = line.cells.filter((cell, index) => cell && mapping[index] !== 'plannedStart');
    const at = line.cells.indexOf(text);
    const isTitle = !more && saysSomething(text) && !clocksIn(text)[0] && !parseMinutes(text.slice(0, 40));
    if (isTitle && sheet.text(line, 'plannedStart') && NO_WORDS.includes(mapping[at] ?? ''))
      line.cells = Object.assign([...line.cells], { [at]: '', [mapping.indexOf('sceneLabel')]: text });
  }
}

/** Any other text that is merged across a row stands in its first column, which may be that of the scenes' numbers. */
export function readBanners(sheet: Worksheet): void {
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
