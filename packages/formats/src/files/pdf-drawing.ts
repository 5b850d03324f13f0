import { sum } from '@shootday/core';
import { OPS, type PDFPageProxy, Util } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { Piece } from './pdf-cells';
import type { Box } from './pdf-rules';

/** A character that is no space. Its edges are in sizes of its type, from the start of the page's text. */
interface Letter {
  left: number;
  right: number;
  /** The file places it anew, with no space written before it. */
  opensText: boolean;
}

/** What a page's drawing commands say, and its text alone does not. */
export interface Drawing {
  /** All its letters, in the order that they are written. */
  text: string;
  letters: Letter[];
  /** The straight lines, such as a table's borders. */
  rules: Box[];
  isBlank: boolean;
}

type Glyph = { unicode: string; width: number } | number;

const MAX_RULE_POINTS = 3;
/** An empty page still sets its margins and colours. */
const MAX_BLANK_COMMANDS = 20;
const MAX_TEXTS_TO_A_SPACE = 60;
const PLACING = [OPS.beginText, OPS.moveText, OPS.setTextMatrix];
const GLYPH_UNITS = 1000;

function rulesOf([x1 = 0, y1 = 0, x2 = 0, y2 = 0]: number[], matrix: number[]): Box[] {
  const [[left = 0, right = 0] = [], [top = 0, bottom = 0] = []] = [4, 5].map((axis) =>
    [
      [x1, y1],
      [x2, y2],
    ]
      .map((corner): number => Util.transform(matrix, [1, 0, 0, 1, ...corner])[axis])
      .sort((a, b) => a - b),
  );
  return Math.min(right - left, bottom - top) <= MAX_RULE_POINTS ? [{ left, right, top, bottom }] : [];
}

export async function drawingOf(page: PDFPageProxy): Promise<Drawing> {
  const { fnArray, argsArray } = await page.getOperatorList({ annotationMode: 0 });
  // Pictures are not decoded, but the transform that places each is still there.
  const isBlank = fnArray.length < MAX_BLANK_COMMANDS && !fnArray.includes(OPS.transform);
  const drawing: Drawing = { text: '', letters: [], rules: [], isBlank };
  const saved: number[][] = [];
  let matrix = page.getViewport({ scale: 1 }).transform;
  let [left, spaces, isPlaced, isSpaced] = [0, 0, false, false];
  function write(glyph: Glyph): void {
    const right = left + (typeof glyph === 'number' ? -glyph : glyph.width) / GLYPH_UNITS;
    for (const letter of typeof glyph === 'number' ? [] : glyph.unicode.normalize('NFKC').split('')) {
      if (letter === ' ') spaces++;
      else {
        drawing.text += letter;
        drawing.letters.push({ left, right, opensText: isPlaced && !isSpaced });
      }
      [isPlaced, isSpaced] = [false, letter === ' '];
    }
    left = right;
  }
  for (const [index, command] of fnArray.entries()) {
    const args = argsArray[index];
    if (command === OPS.save) saved.push(matrix);
    else if (command === OPS.restore) matrix = saved.pop() ?? matrix;
    else if (command === OPS.transform) matrix = Util.transform(matrix, args);
    else if (command === OPS.constructPath && args[2]) drawing.rules.push(...rulesOf(args[2], matrix));
    else if (PLACING.includes(command)) isPlaced = true;
    else if (command === OPS.showText) args[0].forEach(write);
  }
  // Some programs place every word, and write no spaces.
  const placesWords = (spaces + 1) * MAX_TEXTS_TO_A_SPACE < drawing.letters.filter(({ opensText }) => opensText).length;
  return placesWords ? { ...drawing, text: '' } : drawing;
}

/** pdf.js joins texts that nearly touch, with a space of its own. The result parts them again, given each piece in turn. */
export function cellSplitter({ text: written, letters }: Drawing): (piece: Piece) => Piece[] {
  let next = 0;
  return (piece) => {
    const start = written.indexOf(piece.text.normalize('NFKC').replaceAll(' ', ''), next);
    if (start < 0) return [piece];
    next = start;
    const parts: { words: string[]; first?: Letter; last?: Letter }[] = [];
    for (const word of piece.text.split(' ')) {
      if (next === start || letters[next]?.opensText) parts.push({ words: [], first: letters[next] });
      next += word.normalize('NFKC').length;
      Object.assign(parts.at(-1) ?? {}, { last: letters[next - 1] });
      parts.at(-1)?.words.push(word);
    }
    const widths = parts.map(({ first, last }) => ((last?.right ?? 0) - (first?.left ?? 0)) * piece.size);
    const gap = (piece.right - piece.left - sum(widths, Number)) / Math.max(1, parts.length - 1);
    return parts.map(({ words, first }, at) => {
      const left = piece.left + sum(widths.slice(0, at), (width) => width + gap);
      const right = at === parts.length - 1 ? piece.right : left + (widths[at] ?? 0);
      return { ...piece, text: words.join(' '), left, right, opensText: first?.opensText };
    });
  };
}
