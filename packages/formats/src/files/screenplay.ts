import { formatPages, sum } from '@shootday/core';
import { cleanCell, type Table } from './table';

/** One paragraph of a screenplay, whatever its file's format. */
export interface ScriptElement {
  type: 'heading' | 'action' | 'character' | 'dialogue' | 'synopsis';
  text: string;
  /** A heading's scene number and length, where the file has them. */
  number?: string;
  pages?: string;
}

interface Scene {
  heading: ScriptElement;
  body: ScriptElement[];
}

/** The usual page, in 12-point Courier. */
const LINES_PER_PAGE = 55;
const ACTION_WIDTH = 61;
const DIALOGUE_WIDTH = 35;

/** "INT." or "EXT." in capitals opens a scene, whichever style its paragraph was given. */
export const SLUGLINE = /^(?:INT|EXT|I\/E)[./ ][^\na-z]*$/;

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
  for (const element of elements) {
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
