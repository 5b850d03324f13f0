import { parseMinutes } from '@shootday/core';
import { isFigure } from '../../sheets/text-cells';
import { hasDigit, oneOf, wordsOf } from '../../sheets/words';
import type { Line } from '../line';
import { NAMED_TOTAL } from '../sift-rows';
import type { Worksheet } from '../worksheet';

const MAX_SHOTS_ADDED = 200;
const saysOfWhat = oneOf('for, of, scene, sc, day');

/** What a row says beside the word "total", if it has only that text, some figures and no number as a shot. */
function subjectOf(line: Line, sheet: Worksheet): string[] | undefined {
  const [text = '', more] = new Set(line.cells.filter((cell) => cell && !isFigure(cell)));
  const [head = ''] = text.split(':');
  const isNamed = !more && NAMED_TOTAL.test(head) && ['', text].includes(sheet.text(line, 'label'));
  return isNamed ? wordsOf(head.replace(NAMED_TOTAL, '')) : undefined;
}

/** Its minutes are those of the last few shots together. */
function addsUp(line: Line, sheet: Worksheet): boolean {
  const minutesOf = (each: Line): number => parseMinutes(sheet.text(each, 'plannedMinutes').slice(0, 20)) ?? 0;
  const at = sheet.lines.indexOf(line);
  const shots = sheet.lines.slice(Math.max(0, at - MAX_SHOTS_ADDED), at).reverse();
  let [left, added] = [minutesOf(line), 0];
  for (const shot of shots) {
    if (left <= 0) break;
    if (!minutesOf(shot) || subjectOf(shot, sheet)) continue;
    left -= minutesOf(shot);
    added++;
  }
  return left === 0 && added > 1;
}

/** "Scene 3 total" is one. "Kitchen total" must add up, or "Total darkness" would be lost. */
export function isTotal(line: Line, sheet: Worksheet): boolean {
  const words = subjectOf(line, sheet);
  return words !== undefined && (words.every((word) => saysOfWhat(word) || hasDigit(word)) || addsUp(line, sheet));
}
