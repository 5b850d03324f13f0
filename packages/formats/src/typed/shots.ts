import type { Table } from '../files/table';
import { headingCount } from '../sheets/headings';
import { isShouted } from '../sheets/text-cells';
import { MAX_SHOT_NAME_LENGTH, SCENE_HEAD, SHOT_SIZE } from '../sheets/trade-words';
import { joinLines } from '../sheets/words';
import { splitLength } from './lengths';
import { DASH, isMostlyList, isNestedUnder, type TypedLine, typedLine } from './lines';

/** A bare number needs its dash or colon, since "3 bridesmaids" starts with one too. */
const NUMBERED =
  /^(?:[Ss]hot |SHOT |#)?(\d+(?:[A-Z]{1,2}|[a-z]|[.-]\d+[A-Z]?)(?=[.:)]? )|\d+(?=:| [-–—]))[.:)]? +(?:[-–—]+ )?(.+)/;
/** In a list that does not number its shots, "4K drone pass" has no number either. */
const SET_OFF = /^(shot |#|\S+([.:)]| [-–—]+) )/i;
const MUST_GET =
  /^[⭐★]\ufe0f? ?| ?(?:[([]must(?:[ -](?:have|get))?!*[)\]]|[-–—] must(?:[ -](?:have|get))?!*|[*⭐★]+\ufe0f?)$/iu;
const MAX_HEAD_WORDS = 7;

const isMarked = ({ text, isListed }: TypedLine): boolean => isListed || NUMBERED.test(text);

function findHeads(lines: TypedLine[], hasMarks: boolean): boolean[] {
  const hasPlainHeads = lines.filter((line, row) => line.text && !line.isListed && lines[row + 1]?.isListed).length > 1;
  const hasParagraphs = lines.some(({ text }) => !text);
  return lines.map((line, row) => {
    const [above, below] = [lines[row - 1], lines[row + 1]];
    if (SCENE_HEAD.test(line.text) || line.text.endsWith(':')) return true;
    if (!line.text || NUMBERED.test(line.text)) return false;
    if (below && isNestedUnder(below, line)) return !line.isListed || !hasPlainHeads;
    if (hasMarks) return !line.isListed;
    const opensParagraph = hasParagraphs && !above?.text && Boolean(below?.text);
    return opensParagraph || (isShouted(line.text) && !isShouted(below?.text ?? line.text));
  });
}

function cellsOf(line: string, place: number, hasNumbers: boolean): string[] {
  const [text, length] = splitLength(line.replace(MUST_GET, ''));
  const [, number, rest = text] = ((hasNumbers || SET_OFF.test(text)) && NUMBERED.exec(text)) || [];
  const [opening = '', ...more] = rest.split(new RegExp(`${DASH.source}|: `));
  const size =
    more.length > 0 && opening.split(' ').length < (rest.startsWith(`${opening}:`) ? 3 : 4) && SHOT_SIZE.test(opening)
      ? opening
      : '';
  const description = size ? more.join(' - ') : rest;
  const label = number ?? (description.length > MAX_SHOT_NAME_LENGTH ? String(place) : description);
  return ['', label, label === description ? '' : description, size, length, MUST_GET.test(line) ? 'yes' : ''];
}

/** Bullets under numbers are the shots of numbered scenes. If one number has none, they are notes on numbered shots. */
function withBulletsAsNotes(written: TypedLine[]): (TypedLine & { notes?: string })[] {
  const isBullet = (line?: TypedLine): boolean => Boolean(line?.isListed && !line.isNumbered);
  if (
    written.every(
      (line, row) =>
        !line.isNumbered || isBullet(written[row + 1]) || (!written[row + 1]?.text && isBullet(written[row + 2])),
    )
  )
    return written;
  let shot: (TypedLine & { notes?: string }) | undefined;
  return written.map((line) => {
    if (!shot || !isBullet(line)) {
      shot = line.isNumbered ? { ...line } : undefined;
      return shot ?? line;
    }
    shot.notes = joinLines(shot.notes, line.text);
    return typedLine('');
  });
}

/** A checklist under heads, or "3A - WS - Dad opens the door (15 min)". */
export function readTypedShots(written: TypedLine[]): Table | undefined {
  const lines = withBulletsAsNotes(written);
  const hasMarks = isMostlyList(lines.map(isMarked), lines);
  if (headingCount([lines.find(({ text }) => text)?.text ?? ''], 'shots') > 0 && !hasMarks) return undefined;
  const heads = findHeads(lines, hasMarks);
  const shots = lines.filter(({ text }, row) => text && !heads[row]);
  const hasNumbers = shots.filter(({ text }) => NUMBERED.test(text)).length * 2 > shots.length;
  let place = 0;
  const rows = lines.map(({ text, notes = '' }, row) => {
    if (!heads[row]) return text ? [...cellsOf(text, ++place, hasNumbers), notes] : [];
    const next = lines[row + 1]?.text ? row + 1 : row + 2;
    const isTitle = SCENE_HEAD.test(text) || (text.split(' ').length <= MAX_HEAD_WORDS && !text.endsWith('.'));
    const isOverProse = SCENE_HEAD.test(text) && !SCENE_HEAD.test(lines[next]?.text ?? '');
    if (!isTitle || (heads[next] && !isOverProse) || !lines[next]?.text) return ['', '', '', '', '', '', text];
    place = 0;
    return [text];
  });
  // With no star in the list, a blank says nothing, and must not clear what was marked in the planner.
  const mustGet = rows.some((cells) => cells[5]) ? 'mustGet' : undefined;
  const starred = lines.find(({ text }) => text.endsWith('*'));
  const doubt = hasMarks
    ? starred && `The star in “${starred.text}” is read as must-get.`
    : 'No bullet or number marks the shots.';
  return {
    rows,
    typed: {
      fields: ['sceneLabel', 'label', 'description', 'size', 'plannedMinutes', mustGet, 'notes'],
      doubt,
      isNumbered: !hasNumbers && shots.some(({ isNumbered }) => isNumbered),
    },
  };
}
