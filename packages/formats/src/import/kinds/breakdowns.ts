import { typeFromTitle } from '../../sheets/choice-cells';
import { isShouted } from '../../sheets/text-cells';
import { oneOf } from '../../sheets/words';
import { typedLine } from '../../typed/lines';
import type { Line } from '../line';
import { quoted } from '../quoting';
import { loneText } from '../sift-rows';
import type { Worksheet } from '../worksheet';

const isCastLabel = oneOf('cast, cast members, characters');
const opensCast = (text: string): boolean => isCastLabel(text.split(':')[0] ?? '');
const ELEMENTS = 'props, background actors, background, extras, wardrobe, vehicles, stunts, set dressing';
const isElementLabel = oneOf(ELEMENTS);
/** A PDF may run the lines together. */
const LINE_END = new RegExp(`\\n| (?=(?:cast members|${ELEMENTS.replaceAll(', ', '|')}):)`, 'i');
const isLabel = (text: string): boolean => text.includes(':') || isElementLabel(text);

/** The names after "Cast Members:", up to the next label, and the other lines. */
function splitCast(texts: string[]): [cast: string[], rest: string[]] {
  const start = texts.findIndex(opensCast);
  if (start < 0) return [[], texts];
  const end = [...texts, ':'].findIndex((text, at) => at > start && isLabel(text));
  const names = [texts[start]?.split(':')[1], ...texts.slice(start + 1, end)].join().split(',');
  return [names.map((name) => typedLine(name).text).filter(Boolean), texts.toSpliced(start, end - start)];
}

/** A shooting schedule lists each scene's cast and props on lines under it. */
export function joinBreakdowns(sheet: Worksheet): void {
  const scenes = new Map<Line, Line[]>();
  let open: Line[] = [];
  for (const line of sheet.lines) {
    // "1. Ida" may stand in the column of the scenes' numbers.
    const isScene = line.values.sceneNumber && !(loneText(line) && String(line.values.sceneNumber).includes(' '));
    const text = !isScene && loneText(line);
    if (text && !(isShouted(text) && typeFromTitle(text, true) !== 'scene')) open.push(line);
    else open = [];
    if (isScene && !line.values.cast) scenes.set(line, open);
  }
  const joined = new Set<Line>();
  for (const [scene, below] of scenes) {
    const [cast, rest] = splitCast([scene.values.notes, ...below.map(loneText)].join('\n').split(LINE_END));
    const cause = `Its cast, ${quoted(cast.join(', '))}, and its notes are taken from the lines under it.`;
    if (!cast[0] || !sheet.assumeAt(scene, undefined, 'breakdown', cause, 'That is no cast')) continue;
    Object.assign(scene.values, { cast, notes: rest.filter(Boolean).join('\n') || undefined });
    for (const line of below) joined.add(line);
  }
  sheet.setAside((line) => joined.has(line) && 'it is read with the scene above');
}
