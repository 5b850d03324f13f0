import { count, formatPages, groupBy, sortBy, sum } from '@shootday/core';
import type { SheetKind } from '../sheets/sheets';
import { isShouted, squash } from '../sheets/text-cells';
import { timesAmong } from '../sheets/time-cells';
import { isHonorific, isLight } from '../sheets/trade-words';
import { hasDigit, hasLetter, oneOf, opensWith, startsInLowerCase } from '../sheets/words';
import { DASH } from '../typed/lines';
import { stripIn } from '../typed/one-liner';
import { speechIn, withInlineSpeech, withQuietCues } from './inline-speech';
import type { ScriptElement } from './script-element';
import { cleanCell, type Table, withDoubt } from './table';

interface Scene {
  heading: ScriptElement;
  body: ScriptElement[];
}

/** The usual page, in 12-point Courier. */
const LINES_PER_PAGE = 55;
const ACTION_WIDTH = 61;
const DIALOGUE_WIDTH = 35;

const NUMBER = String.raw`[A-Z]{0,2}\d+(?:[/.-]\d+)?[A-Z]{0,2}`;
export const SCENE_NUMBER = new RegExp(`^${NUMBER}\\.?$`);
const SLUGLINE = new RegExp(String.raw`^(?:(${NUMBER})\.? +)?((?:INT|EXT|I/E)[./ ][^\na-z]*)$`);
const SCENE_LABEL = new RegExp(String.raw`^sc(?:ene|\.)? ?(${NUMBER})[ .:–—-]+(?=(?:INT|EXT|I/E)[./ ])`, 'gim');
const MAX_CUE_LENGTH = 40;
const MAX_NAME_WORDS = 3;
const MAX_HEADING_LENGTH = 90;
const NUMBER_FIRST = new RegExp(String.raw`^(?:sc(?:ene|\.)? ?(${NUMBER})\b|(\d+[A-Z]?)[.)]? )[ .:–—-]*`, 'i');
const spellsSetting = opensWith('int, ext, interior, exterior, interieur, exterieur, innen, aussen');
const isSetting = oneOf('int., ext., int./ext., int/ext., int/ext, ext./int., i/e.');
const isDirection = opensWith(
  'insert, later, moments later, super, title card, back to, angle on, close on, close up, closeup, wide on, intercut, montage, series of shots, flashback, end of, end flashback, end montage, the end',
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

/** "Scene 4: The pier", "INTERIOR BARN" or "KITCHEN - NIGHT". */
export function looseHeadingIn(line: string): ScriptElement | undefined {
  if (line.length > MAX_HEADING_LENGTH) return undefined;
  const [opening = '', labelled, number = labelled] = NUMBER_FIRST.exec(line) ?? [];
  const text = line.slice(opening.length) || line;
  const [set, ...rest] = text.split(DASH);
  const isSlugline = isShouted(text) && !isDirection(text) && (spellsSetting(text) || (set && rest.some(isLight)));
  return (labelled && !startsInLowerCase(text)) || isSlugline
    ? { type: 'heading', number, text: text.toUpperCase(), isGuessed: true }
    : undefined;
}

/** A name in capitals, and no sentence or transition. */
export function isCue(line: string, maxLength = MAX_CUE_LENGTH): boolean {
  const [name = ''] = line.split(' (');
  return name.length <= maxLength && /^(?=.*\p{Lu})\P{Ll}*[^\p{Ll}.:!?)]$/u.test(name);
}

/** "INSERT - THE MAP" is set as a cue is, and names nobody. */
export const namesSpeaker = (line: string): boolean =>
  isCue(line) && !isDirection(line) && (line.endsWith(')') || !line.includes(') '));

/** A document with scene headings, and not laid out in columns as a schedule is. */
export function isScreenplay(rows: readonly string[][], kind: SheetKind): boolean {
  const lines = rows.filter(({ length }) => length > 0);
  // A typed schedule may also say "Int. kitchen", but has more times than speeches.
  const texts = lines.map((cells) => cells.join(' ').slice(0, MAX_HEADING_LENGTH));
  const speeches = texts.filter((text) => namesSpeaker(speechIn(text)?.cue ?? text) && !hasDigit(text)).length;
  const isScript =
    kind === 'script' ||
    (speeches * 5 > texts.length && texts.filter((text) => timesAmong(text)[0]).length * 4 < speeches);
  const isHeading = (line: string): unknown =>
    !stripIn(line) &&
    (isScript ? (sceneHeadingIn(line) ?? (kind === 'script' && looseHeadingIn(line))) : SLUGLINE.test(line));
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

/** Those who may share a cue. "MR. AND MRS. LUND" share their surname too, and "GUARD 1 & 2" their word. */
export function namesInCue(cue: string): string[] {
  const parts = cue.split(/ ?[&/+] ?|,? AND /);
  const names = parts[1] ? parts.flatMap((part) => part.split(', ')).filter(Boolean) : [cue];
  const [first = [], last = []] = [names[0], names.at(-1)].map((name) => name?.split(' '));
  return names.map((name) => {
    if (isHonorific(squash(name))) return [name, ...last.slice(1)].join(' ');
    return hasLetter(name) ? name : [...first.slice(0, -1), name].join(' ');
  });
}

/** "MAUD & PIP" is surely two who speak at once, if each also speaks alone. */
function speakersIn(name: string, known: ReadonlySet<string>): string[] {
  const names = namesInCue(name);
  return names.every((each) => known.has(each)) ? names : [name];
}

function rowOf(scene: Scene, known: ReadonlySet<string>): string[] {
  const { number = '', text, pages } = scene.heading;
  const texts = (wanted: ScriptElement['type']): string[] =>
    scene.body.flatMap((element) => (element.type === wanted ? element.text : []));
  // Two captions in a row, "SUPER: 1984", look like a cue and its speech.
  const cast = [...new Set(texts('character').flatMap((cue) => speakersIn(characterIn(cue), known)))].filter(
    (name) => name && !name.includes(': '),
  );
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
  const cues = scenes.flatMap(({ body }) => body.filter(({ type }) => type === 'character'));
  const speakers = sortBy([...groupBy(cues, ({ text }) => characterIn(text))], ([, own]) => own.length);
  const known = new Set(speakers.map(([name]) => name));
  return {
    holds: 'script',
    guessedCast: speakers.flatMap(([name, own]) =>
      own.every(({ isGuessed }) => isGuessed) && !speakersIn(name, known)[1] ? name : [],
    ),
    rows: [['Scene no.', 'Heading', 'Pages', 'Cast', 'Synopsis'], ...scenes.map((scene) => rowOf(scene, known))],
    scripts: ['', ...scenes.map(fountainOf)],
  };
}

/** A line that would not be a heading or a cue by its own words is put right, whatever its place on the page. */
function reconsider(element: ScriptElement): ScriptElement[] {
  const { type, text } = element;
  const [first = '', ...rest] = text.split('\n');
  const heading = (type === 'action' || type === 'character') && looseHeadingIn(first.trim());
  if (heading) return [heading, { type: 'action', text: rest.join('\n') }];
  if (type !== 'character') return [element];
  const isOdd = characterIn(text).split(' ').length > MAX_NAME_WORDS || !isCue(characterIn(text));
  return [isDirection(text) ? { type: 'action', text } : { ...element, isGuessed: element.isGuessed || isOdd }];
}

/** As `screenplayTable`, for a format that does not name its paragraphs' types. */
export function typedScreenplay(written: readonly ScriptElement[]): Table {
  const elements = withQuietCues(written).flatMap(reconsider);
  const [first, ...more] = elements.filter(({ type, isGuessed }) => type === 'heading' && isGuessed);
  if (!first) return screenplayTable(elements);
  const message = `A scene starts at “${first.text}”${more[0] ? ` and ${count(more.length, 'line')} like it` : ''}, though no INT. or EXT. opens the line.`;
  return withDoubt({ ...screenplayTable(elements), name: 'Screenplay' }, message, {
    ...screenplayTable(written),
    name: 'Only INT. and EXT. headings',
  });
}
