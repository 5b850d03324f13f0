import { cleanCell } from '../files/table';
import { hasDigit } from '../sheets/words';

const BULLET = /^(?:[-–—*+>] +|[•·◦▪●○☐☑✓✔] *|\d{1,3}[.)] +|[a-z]\) +|\[[ x]?] *)+/i;
const PICTURES = /^(?:(?![⭐★])\p{Extended_Pictographic}|\p{Emoji_Modifier}|\u200d|\ufe0f| )+/u;
const MARKDOWN = /^#{1,4} +|\*\*(?=\S)|(?<=[^\s*])\*\*/g;
const CHAT_BOLD = /^\*([^\s*][^*]*)(?<! )\*/;

export const DASH = / -+ |(?: ?[.…_]){4,} ?|(?<!\d) ?[–—] ?| ?[–—] ?(?!\d)/;

export interface TypedLine {
  /** Without its bullet, number or emoji. */
  text: string;
  isListed: boolean;
  isNumbered: boolean;
  indent: number;
}

export function typedLine(line: string): TypedLine {
  const plain = cleanCell(line).replaceAll('\t', ' ').replace(MARKDOWN, '').replace(CHAT_BOLD, '$1');
  return {
    text: plain.replace(BULLET, '').replace(PICTURES, ''),
    isListed: BULLET.test(plain),
    isNumbered: hasDigit(BULLET.exec(plain)?.[0] ?? ''),
    indent: line.length - line.trimStart().length,
  };
}

/** Whether a line is set in, or bulleted, under another. */
export function isNestedUnder(line: TypedLine, above: TypedLine): boolean {
  return (
    Boolean(line.text) &&
    (line.indent > above.indent || (line.isListed && (!above.isListed || (above.isNumbered && !line.isNumbered))))
  );
}

/** Whether enough lines have a list's shape for the rest to be greetings, heads and remarks. */
export function isMostlyList(entries: readonly unknown[], lines: readonly TypedLine[]): boolean {
  const [found, written] = [entries.filter(Boolean).length, lines.filter(({ text }) => text).length];
  return found * 2 >= written || (found > 1 && found * 5 >= written);
}
