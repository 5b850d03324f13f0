import { Refusal } from '@shootday/core';
import { XMLParser } from 'fast-xml-parser';
import { sceneHeadingIn, screenplayTable } from './screenplay';
import type { ScriptElement } from './script-element';
import type { Table } from './table';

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

function elementsOf(paragraph: Paragraph): ScriptElement[] {
  const { Type, Number: number, SceneProperties: scene } = paragraph;
  const text = textOf(paragraph).trim();
  if (Type === 'Character') return [{ type: 'character', text }];
  if (Type === 'Dialogue' || Type === 'Parenthetical') return [{ type: 'dialogue', text }];
  if (Type !== 'Scene Heading' && !sceneHeadingIn(text)) return [{ type: 'action', text }];
  return [
    // Final Draft shows a heading in capitals however it was typed.
    { type: 'heading', text: text.toUpperCase(), number, pages: scene?.Length },
    { type: 'synopsis', text: scene?.Summary?.Paragraph?.map(textOf).join(' ') ?? '' },
  ];
}

export function readFinalDraft(xml: string): Table {
  return screenplayTable(
    contentOf(xml)
      .flatMap((outer) => outer.DualDialogue?.Paragraph ?? outer)
      .flatMap(elementsOf),
  );
}
