import { sortBy } from '@shootday/core';
import { decode } from './decode';
import { cleanCell, type Table } from './table';

interface Property {
  name: string;
  /** In capitals, as one text: the three versions spell them too differently to be worth parting. */
  parameters: string;
  value: string;
}

const PROPERTY = /^(?:[\w-]+\.)?([\w-]+)((?:;(?:"[^"]*"|[^":])*)?):(.*)$/s;

function unfold(card: string): string[] {
  const lines: string[] = [];
  let softBreak = false;
  let quoted = false;
  for (const line of card.split('\n')) {
    const continues: boolean = softBreak || /^[ \t]/.test(line);
    if (!continues) quoted = /^[^:]*QUOTED-PRINTABLE/i.test(line);
    const text: string = continues && !softBreak ? line.slice(1) : line;
    softBreak = quoted && text.endsWith('=');
    lines.push(((continues && lines.pop()) || '') + (softBreak ? text.slice(0, -1) : text));
  }
  return lines;
}

/** The whole value is turned to bytes first, since a fold may fall in the middle of a letter. */
function unquote(value: string, parameters: string): string {
  const binary = value.replace(/=([0-9a-f]{2})/gi, (_, hex) => String.fromCharCode(Number.parseInt(hex, 16)));
  return decode(
    Uint8Array.from(binary, (byte) => byte.charCodeAt(0)),
    /CHARSET=([\w-]+)/.exec(parameters)?.[1],
  );
}

function propertiesOf(card: string): Property[] {
  return unfold(card).flatMap((line) => {
    const [, name, given = '', raw = ''] = PROPERTY.exec(line) ?? [];
    const parameters = given.toUpperCase();
    const value = parameters.includes('QUOTED-PRINTABLE') ? unquote(raw, parameters) : raw;
    return name && value.trim() ? [{ name: name.toUpperCase(), parameters, value }] : [];
  });
}

const componentsOf = (value: string): string[] => value.split(/(?<!\\);/);

function rowOf(card: string): string[] {
  const properties = propertiesOf(card);
  const best = (wanted: string, ...merits: ((property: Property) => boolean)[]): string =>
    sortBy(
      properties.filter(({ name }) => name === wanted),
      ...merits.map((merit) => (property: Property) => (merit(property) ? 0 : 1)),
    )[0]?.value ?? '';
  const marked =
    (...types: string[]) =>
    ({ parameters }: Property): boolean =>
      types.some((type) => parameters.includes(type));

  const [family, given] = componentsOf(best('N'));
  const [company = '', department = ''] = componentsOf(best('ORG'));
  return [
    best('FN') || [given, family].filter(Boolean).join(' ') || company,
    best('TITLE') || best('ROLE'),
    department,
    best('EMAIL', ({ value }) => value.includes('@'), marked('PREF')),
    best('TEL', marked('CELL', 'IPHONE', 'MOBILE'), (number) => !marked('FAX', 'PAGER')(number), marked('PREF')),
  ].map((value) => cleanCell(value.replace(/\\n/gi, ' ').replace(/\\(.)/g, '$1')));
}

/** vCard 2.1, 3.0 and 4.0, a row for each card. */
export function readVcards(text: string): Table {
  // Cards that were joined into one file may lack the line break between them.
  const cards = text.split(/^(?:END:VCARD)?\ufeff?BEGIN:VCARD[ \t]*$/im).slice(1);
  return {
    holds: 'crew',
    rows: [['Name', 'Role', 'Department', 'Email', 'Phone'], ...cards.map(rowOf)],
  };
}
