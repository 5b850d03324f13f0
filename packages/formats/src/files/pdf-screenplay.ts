import { count, groupBy, sortBy } from '@shootday/core';
import { isShouted } from '../sheets/text-cells';
import { speechIn } from './inline-speech';
import { type PrintedLine, textOfLine } from './pdf-lines';
import { isCue, namesSpeaker, SCENE_NUMBER, sceneHeadingIn, screenplayTable, typedScreenplay } from './screenplay';
import type { ScriptElement } from './script-element';
import type { Table } from './table';
import { withDoubt } from './table';

interface ScriptLine {
  text: string;
  left: number;
  /** The scene number in its margin. */
  number?: string;
  /** A blank line or a page's edge is above it. */
  opens: boolean;
}

// In points, from the margin of the action.
const DIALOGUE_INDENT = 36;
const CUE_INDENT = 90;
const PAGE_BREAK_MARK = /^\(?(?:MORE|CONTINUED)\b[):]*(?: \(\d+\))?$/;

const opensParagraph = (line: PrintedLine, above?: PrintedLine): boolean =>
  !above || Math.abs(line.top - above.bottom) > line.size * 1.6;

function scriptLine(line: PrintedLine, above?: PrintedLine): ScriptLine[] {
  // A star in the margin marks a revised line.
  const cells = line.cells.filter(({ text }) => text !== '*');
  const number = cells.length > 1 && SCENE_NUMBER.test(cells[0]?.text ?? '') ? cells[0]?.text : undefined;
  const body = cells.filter(({ text }) => text !== number);
  const text = textOfLine({ ...line, cells: body });
  if (!body[0] || PAGE_BREAK_MARK.test(text)) return [];
  return [{ text, left: body[0].left, number: number?.replace('.', ''), opens: opensParagraph(line, above) }];
}

const usualLeft = (lines: ScriptLine[]): number | undefined =>
  sortBy([...groupBy(lines, ({ left }) => Math.round(left))], ([, alike]) => -alike.length)[0]?.[0];

/** A screenplay's elements differ only in their indents. Where those show no speech, it stands right under its cue. */
function elementsOf(lines: ScriptLine[], capitalsHead: boolean, isFlush = false): ScriptElement[] {
  const headingMargin = usualLeft(lines.filter(({ text }) => sceneHeadingIn(text))) ?? 0;
  // A scene number that is typed at the margin pushes its heading in from the action.
  const openings = lines.filter((_, at) => sceneHeadingIn(lines[at - 1]?.text ?? ''));
  const margin = usualLeft(openings.filter(({ left }) => Math.round(left) <= headingMargin)) ?? headingMargin;
  const elements: ScriptElement[] = [];
  for (const [index, { text, left, number, opens }] of lines.entries()) {
    const [last, next, indent] = [elements.at(-1), lines[index + 1], left - margin];
    const isAlone = opens && next?.opens !== false;
    const mayHead = Boolean(number) || (capitalsHead && isAlone && isCue(text, Infinity));
    const heading = left - headingMargin < DIALOGUE_INDENT && sceneHeadingIn(text, mayHead && isShouted(text));
    const isSpoken =
      (isFlush || indent > DIALOGUE_INDENT) && (last?.type === 'character' || (last?.type === 'dialogue' && !opens));
    const speechFollows = next && next.left - margin > DIALOGUE_INDENT && !(next.opens && isCue(next.text));
    const names =
      !isSpoken &&
      namesSpeaker(text) &&
      (isFlush ? opens && next?.opens === false : indent > CUE_INDENT && speechFollows);
    const type = names ? 'character' : isSpoken ? 'dialogue' : 'action';
    if (heading) elements.push({ ...heading, number: number ?? heading.number });
    else if (opens || !last || !(last.type === type || (last.type === 'heading' && !names && isShouted(text))))
      elements.push({ type, text, isGuessed: isFlush });
    else {
      const startsLine = isSpoken ? text.startsWith('(') || last.text.endsWith(')') : speechIn(text);
      last.text += (startsLine ? '\n' : ' ') + text;
    }
  }
  return isFlush || elements.some(({ type }) => type === 'character')
    ? elements
    : elementsOf(lines, capitalsHead, true);
}

/** Two speeches side by side, as one after the other. */
function inReadingOrder(page: PrintedLine[]): PrintedLine[] {
  const paragraphs: PrintedLine[][] = [];
  for (const [index, line] of page.entries())
    if (opensParagraph(line, page[index - 1])) paragraphs.push([line]);
    else paragraphs.at(-1)?.push(line);
  return paragraphs.flatMap((lines) => {
    const [first, second, third] = lines[0]?.cells ?? [];
    if (!first || !second || third || second.left - first.right < CUE_INDENT) return lines;
    if (![first, second].every(({ text }) => isCue(text) && !SCENE_NUMBER.test(text))) return lines;
    const middle = (first.left + second.left) / 2;
    return [false, true].flatMap((isRight) =>
      lines.map((line) => ({ ...line, cells: line.cells.filter(({ left }) => left > middle === isRight) })),
    );
  });
}

/** Where many lines in capitals lack INT. or EXT., the alternative takes them for scene headings too. */
export function readPrintedScreenplay(pages: PrintedLine[][]): Table {
  const lines = pages.map(inReadingOrder).flatMap((page) => page.flatMap((line, at) => scriptLine(line, page[at - 1])));
  const [strict, loose] = [typedScreenplay(elementsOf(lines, false)), screenplayTable(elementsOf(lines, true))];
  const [sure = [], all = []] = [strict, loose].map(({ rows }) =>
    rows.flatMap(([, heading = '']) => (heading.includes('OMITTED') ? [] : heading)),
  );
  const more = all.length - sure.length;
  if (lines.some(({ number }) => number) || more * 5 < strict.rows.length) return strict;
  const example = all.find((heading, row) => heading !== sure[row]);
  const message = `Not read as scene headings: ${count(more, 'line')} in capitals, such as “${example}”.`;
  return withDoubt({ ...strict, name: 'Screenplay' }, message, { ...loose, name: 'All headings in capitals' });
}
