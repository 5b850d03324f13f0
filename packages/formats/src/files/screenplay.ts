import { formatPages, sum } from '@shootday/core';
import type { SheetKind } from '../sheets/sheets';
import { hasLetter, oneOf, opensWith } from '../sheets/words';
import { withInlineSpeech } from './inline-speech';
import type { ScriptElement } from './script-element';
import { cleanCell, type Table } from './table';

interface Scene {
  heading: ScriptElement;
  body: ScriptElement[];
}

/** The usual page, in 12-point Courier. */
const LINES_PER_PAGE = 55;
const ACTION_WIDTH = 61;
const DIALOGUE_WIDTH = 35;

const NUMBER = String.raw`[A-Z]{0,2}\d+[A-Z]{0,2}`;
export const SCENE_NUMBER = new RegExp(`^${NUMBER}\\.?$`);
const SLUGLINE = new RegExp(String.raw`^(?:(${NUMBER})\.? +)?((?:INT|EXT|I/E)[./ ][^\na-z]*)$`);
const SCENE_LABEL = new RegExp(String.raw`^sc(?:ene|\.)? ?(${NUMBER})[ .:–—-]+(?=(?:INT|EXT|I/E)[./ ])`, 'gim');
const MAX_CUE_LENGTH = 40;
const isSetting = oneOf('int., ext., int./ext., int/ext., int/ext, ext./int., i/e.');
const isDirection = opensWith(
  'insert, back to, angle on, close on, close up, closeup, wide on, intercut, montage, series of shots, flashback, end of, end flashback, end montage, the end',
);

/** "SCENE 1: EXT. MARKET" as "1 EXT. MARKET". */
export const withBareNumbers = (text: string): string => text.replace(SCENE_LABEL, '$1 ');

/** "Int. Kitchen - day", and not the end of a sentence about "ext. 204". */
function isQuietHeading(line: string): boolean {
  const [setting = '', set = ''] = line.split(' ').filter((word, at) => at > 0 || !SCENE_NUMBER.test(word));
  return isSetting(setting) && (hasLetter(set) || setting !== 'ext.');
}

/** "INT." or "EXT." opens a scene, whichever style its paragraph was given. */
export function sceneHeadingIn(line: string, isStyledAsOne = false): ScriptElement | undefined {
  const bare = withBareNumbers(line);
  const [, number, text = isStyledAsOne ? line : ''] =
    SLUGLINE.exec(!isStyledAsOne && isQuietHeading(bare) ? bare.toUpperCase() : bare) ?? [];
  const isRepeated = number && text.endsWith(` ${number}`);
  return text ? { type: 'heading', number, text: isRepeated ? text.slice(0, -number.length) : text } : undefined;
}

/** A name in capitals, and no sentence or transition. */
export function isCue(line: string, maxLength = MAX_CUE_LENGTH): boolean {
  const [name = ''] = line.split(' (');
  return name.length <= maxLength && /^(?=.*\p{Lu})\P{Ll}*[^\p{Ll}.:!?)]$/u.test(name);
}

/** "INSERT - THE MAP" is set as a cue is, and names nobody. */
export const namesSpeaker = (line: string): boolean => isCue(line) && !isDirection(line);

/** A document with scene headings, and not laid out in columns as a schedule is. */
export function isScreenplay(rows: readonly string[][], kind: SheetKind): boolean {
  const lines = rows.filter(({ length }) => length > 0);
  // A typed schedule may also say "Int. kitchen".
  const isHeading = (line: string): unknown => (kind === 'script' ? sceneHeadingIn(line) : SLUGLINE.test(line));
  const headings = lines.filter((cells) => cells.length <= 3 && isHeading(cells.join(' ')));
  const isSpeech = ([first]: string[]): boolean => kind === 'script' && Boolean(first?.endsWith(':'));
  const inColumns = lines.filter(
    (cells) => !isSpeech(cells) && cells.filter((cell) => cell.length > 1 && !SCENE_NUMBER.test(cell)).length > 1,
  );
  return (kind === 'script' || kind === 'schedule') && headings.length > 0 && inColumns.length * 6 < lines.length;
}

/** "@McCoy (V.O.) (CONT'D) ^" is MCCOY. */
export function characterIn(cue: string): string {
  return cue
    .replace(/\(.*|[@^*_]/gs, '')
    .trim()
    .toUpperCase();
}

function estimatePages({ body }: Scene): string {
  const lines = sum(body, ({ type, text }) => {
    if (type === 'synopsis') return 0;
    const width = type === 'dialogue' ? DIALOGUE_WIDTH : ACTION_WIDTH;
    return Number(type !== 'dialogue') + sum(text.split('\n'), ({ length }) => Math.ceil(length / width));
  });
  return formatPages(Math.max(1, Math.round(((lines + 2) / LINES_PER_PAGE) * 8)));
}

function fountainOf({ body }: Scene): string {
  return body
    .flatMap(({ type, text }) => {
      if (type === 'synopsis') return [];
      return type === 'dialogue' ? `\n${text}` : `\n\n${type === 'character' ? text.toUpperCase() : text}`;
    })
    .join('')
    .trim();
}

function rowOf(scene: Scene): string[] {
  const { number = '', text, pages } = scene.heading;
  const texts = (wanted: ScriptElement['type']): string[] =>
    scene.body.flatMap((element) => (element.type === wanted ? element.text : []));
  // Two captions in a row, "SUPER: 1984", look like a cue and its speech.
  const cast = [...new Set(texts('character').map(characterIn))].filter((name) => name && !name.includes(': '));
  return [
    number,
    text.replace(/\s+/g, ' '),
    pages || estimatePages(scene),
    cast.map((name) => `${name};`).join(' '),
    texts('synopsis')[0] ?? '',
  ].map(cleanCell);
}

/** A row for each scene, with its text beside the rows. */
export function screenplayTable(elements: readonly ScriptElement[]): Table {
  const scenes: Scene[] = [];
  for (const element of withInlineSpeech(elements)) {
    const tidy = { ...element, text: cleanCell(element.text) };
    if (!tidy.text) continue;
    if (tidy.type === 'heading') scenes.push({ heading: tidy, body: [] });
    else scenes.at(-1)?.body.push(tidy);
  }
  return {
    holds: 'script',
    rows: [['Scene no.', 'Heading', 'Pages', 'Cast', 'Synopsis'], ...scenes.map(rowOf)],
    scripts: ['', ...scenes.map(fountainOf)],
  };
}
