import { describeDoubt } from '../../sheets/column';
import { loneText, standsOut } from '../sift-rows';
import type { Habits, Worksheet } from '../worksheet';

const SCENE_PARTS = ['episode', 'sequence', 'sceneLabel'];
const LONGEST_LABEL = 60;
const SIZE = /^(wide|medium|mid|close|extreme|long|full|[emv]?(cu|ws|ls)|ms|ots|pov)\b/i;
const DATE = /^(20\d\d-\d\d-\d\d|\d\d?-(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec))$/i;

/** A list that opens with a bare name, and has well-filled rows under each such name. */
function isGrouped({ lines }: Worksheet): boolean {
  const top = lines.slice(0, 20);
  const heads = top.flatMap((line, index) => (loneText(line) ? index : []));
  const isFull = (index: number): boolean => (lines[index]?.cells.filter(Boolean).length ?? 0) > 2;
  return heads[0] === 0 && heads.length > 1 && heads.every((index) => isFull(index + 1));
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

export const shots: Habits = {
  names: ['label', 'description'],
  // Beside a column of numbers, "Shot" may head the sizes.
  adjust(mapping, headings, lines) {
    const label = mapping.indexOf('label');
    const number = headings.findIndex(
      (heading, index) => !mapping[index] && /^(shot )?(#|no\.?|number|id)$/i.test(heading),
    );
    const sizes = lines.filter(({ cells }) => SIZE.test(cells[label] ?? ''));
    if (number < 0 || mapping.includes('size') || sizes.length * 2 <= lines.length) return mapping;
    return mapping.with(label, 'size').with(number, 'label');
  },
  isSection(text, field, sheet) {
    if (field !== 'label' && field !== 'description') return true;
    const isCode = (label: string): boolean => label.length < 12 && /\d/.test(label);
    const amongCodes =
      sheet.lines.slice(0, 20).filter((line) => isCode(sheet.text(line, field))).length * 2 >=
      Math.min(20, sheet.lines.length);
    return (
      /^(scene|sc\.?|int\.|ext\.)\s/i.test(text) ||
      (!isCode(text) && (amongCodes || standsOut(text, field, sheet) || isGrouped(sheet)))
    );
  },
  finish(sheet) {
    const above: Record<string, unknown> = {};
    const counts = new Map<unknown, number>();
    for (const [index, line] of sheet.lines.entries()) {
      const { values, section } = line;
      // A scene is often written once, in a cell merged down over its shots.
      if (section !== sheet.lines[index - 1]?.section) above.sceneLabel = section;
      for (const part of SCENE_PARTS) above[part] = values[part] ?? above[part];
      values.sceneLabel = SCENE_PARTS.flatMap((part) => above[part] ?? []).join(' ') || undefined;
    }
    sheet.leaveOut((line) => !sheet.text(line, 'label') && !sheet.text(line, 'description') && 'it names no shot');
    checkLabels(sheet);

    for (const line of sheet.lines) {
      const { values } = line;
      const place = (counts.get(values.sceneLabel) ?? 0) + 1;
      counts.set(values.sceneLabel, place);
      if (sheet.text(line, 'label') || !values.description) continue;
      const description = String(values.description);
      const label = description.length <= LONGEST_LABEL ? description : String(place);
      if (sheet.has('label'))
        sheet.ask(line, 'label', 'The shot has no number or name.', [
          sheet.retyping(line, 'label', label, `Call it “${label}”`),
        ]);
      else Object.assign(values, { label, description: label === description ? undefined : description });
    }
  },
};
