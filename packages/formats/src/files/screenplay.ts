import { Refusal } from '@shootday/core';
import { XMLParser } from 'fast-xml-parser';
import { Fountain } from 'fountain-js';
import { cleanCell, type Table } from './table';

interface Scene {
  heading: string;
  number?: string;
  pages?: string;
  synopsis?: string;
  cues: string[];
}

/** "@McCoy (V.O.) (CONT'D) ^" is MCCOY. */
function characterIn(cue: string): string {
  return cue
    .replace(/\(.*|[@^*_]/gs, '')
    .trim()
    .toUpperCase();
}

function tableOf(scenes: Scene[]): Table {
  const rows = scenes.map(({ number = '', heading, pages = '', cues, synopsis = '' }) => {
    // Two captions in a row, "SUPER: 1984", look like a cue and its speech.
    const cast = [...new Set(cues.map(characterIn))].filter((name) => name && !name.includes(': '));
    return [number, heading.replace(/\s+/g, ' '), pages, cast.map((name) => `${name};`).join(' '), synopsis].map(
      cleanCell,
    );
  });
  return { holds: 'script', rows: [['Scene no.', 'Heading', 'Pages', 'Cast', 'Synopsis'], ...rows] };
}

// Writers often leave out the blank lines around a heading, and their editors forgive it.
const CROWDED_HEADING =
  /(?<=^|\n[ \t]*\n)([ \t]*(?:(?:INT|EXT|I\/E)[./ ][^\na-z]*|(?:INT|EXT|[Ii]nt|[Ee]xt)\. .*)\n)(?=[ \t]*\S)/g;
const HEADING_UNDER_TEXT =
  /(?<!\n)\n(?=[ \t]*(?:INT|EXT)[./][^\na-z]*$)|(?<= (?:TO|IN):)\n(?=(?:INT|EXT|[Ii]nt|[Ee]xt)\.)/gm;
// A shooting script saved as text has its scene numbers in the margins.
const NUMBERED_HEADING = /^[ \t]*(\d+[A-Z]?)\.?[ \t]+((?:INT|EXT|I\/E)[./ ].{0,200}?)(?:[ \t]+\1\.?)?[ \t]*$/gm;

export function readFountain(text: string): Table {
  const scenes: Scene[] = [];
  const tidy = text
    .replace(NUMBERED_HEADING, '$2 #$1#')
    .replace(HEADING_UNDER_TEXT, '\n\n')
    .replace(CROWDED_HEADING, '$1\n');
  const { tokens } = new Fountain().parse(tidy, true);
  for (const { type, text: content = '', scene_number: number } of tokens) {
    const scene = scenes.at(-1);
    const plain = content.replace(/\[\[.*?]]/gs, '').replace(/^[*_]+|[*_]+$/g, '');
    if (type === 'scene_heading') scenes.push({ heading: plain, number, cues: [] });
    else if (type === 'character') scene?.cues.push(plain);
    else if (type === 'synopsis' && scene) scene.synopsis ??= plain;
  }
  return tableOf(scenes);
}

interface Paragraphs {
  Paragraph?: Paragraph[];
}

interface Paragraph {
  Type?: string;
  Number?: string;
  Text?: { '#text'?: string }[];
  SceneProperties?: { Length?: string; Summary?: Paragraphs };
  DualDialogue?: Paragraphs;
}

const textOf = ({ Text = [] }: Paragraph): string => Text.map((run) => run['#text'] ?? '').join('');

/** Only the script's own content counts: title pages and element settings have "Scene Heading" paragraphs too. */
function contentOf(xml: string): Paragraph[] {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    trimValues: false,
    parseTagValue: false,
    alwaysCreateTextNode: true,
    htmlEntities: true,
    isArray: (name, _path, _isLeaf, isAttribute) => !isAttribute && (name === 'Paragraph' || name === 'Text'),
  });
  try {
    return parser.parse(xml.trimStart(), true).FinalDraft.Content.Paragraph ?? [];
  } catch {
    throw new Refusal('invalid', 'The Final Draft file is damaged. Save it again as FDX.');
  }
}

export function readFinalDraft(xml: string): Table {
  const scenes: Scene[] = [];
  for (const paragraph of contentOf(xml).flatMap((outer) => outer.DualDialogue?.Paragraph ?? outer)) {
    if (paragraph.Type === 'Character') scenes.at(-1)?.cues.push(textOf(paragraph));
    if (paragraph.Type !== 'Scene Heading' || !textOf(paragraph).trim()) continue;
    scenes.push({
      // Final Draft shows a heading in capitals however it was typed.
      heading: textOf(paragraph).toUpperCase(),
      number: paragraph.Number,
      pages: paragraph.SceneProperties?.Length,
      synopsis: paragraph.SceneProperties?.Summary?.Paragraph?.map(textOf).join(' '),
      cues: [],
    });
  }
  return tableOf(scenes);
}
