import { Fountain } from 'fountain-js';
import { typedScreenplay } from './screenplay';
import type { ScriptElement } from './script-element';
import type { Table } from './table';

const NOTE = /^[ \t]*\[\[[^\]]{0,2000}]][ \t]*\n|[ \t]?\[\[[^\]]{0,2000}]]/gm;
// Writers often leave out the blank lines around a heading, and their editors forgive it.
const CROWDED_HEADING =
  /(?<=^|\n[ \t]*\n)([ \t]*(?:(?:INT|EXT|I\/E)[./ ][^\na-z]*|(?:INT|EXT|[Ii]nt|[Ee]xt)\. .*)\n)(?=[ \t]*\S)/g;
const HEADING_UNDER_TEXT =
  /(?<!\n)\n(?=[ \t]*(?:INT|EXT)[./][^\na-z]*$)|(?<= (?:TO|IN):)\n(?=(?:INT|EXT|[Ii]nt|[Ee]xt)\.)/gm;
// A shooting script saved as text has its scene numbers in the margins.
const NUMBERED_HEADING =
  /^[ \t]*(\d+[A-Z]?)\.?[ \t]+((?:INT|EXT|I\/E|(?:Int|Ext)(?=\.))[./ ].{0,200}?)(?:[ \t]+\1\.?)?[ \t]*$/gm;

const TYPES: Partial<Record<string, ScriptElement['type']>> = {
  scene_heading: 'heading',
  action: 'action',
  transition: 'action',
  centered: 'action',
  lyrics: 'action',
  character: 'character',
  parenthetical: 'dialogue',
  dialogue: 'dialogue',
  synopsis: 'synopsis',
};

export function readFountain(text: string): Table {
  const tidy = text
    .replace(NOTE, '')
    .replace(NUMBERED_HEADING, '$2 #$1#')
    .replace(HEADING_UNDER_TEXT, '\n\n')
    .replace(CROWDED_HEADING, '$1\n');
  return typedScreenplay(
    new Fountain().parse(tidy, true).tokens.flatMap(({ type: token, text: content = '', scene_number: number }) => {
      const type = TYPES[token];
      const isLabel = type === 'heading' || type === 'character';
      return type ? { type, number, text: isLabel ? content.replace(/^[*_]+|[*_]+$/g, '') : content } : [];
    }),
  );
}
