import type { Table } from '../files/table';
import { isMostlyList, type TypedLine } from './lines';

const SHAPES = [/^(\D.*?)(?:[,:]| [-–—]) (\d+[a-z]? .*)/i, /^(.+?)(?:,| [-–—]) (.*\d.*)/, /^(.+?): (.*\d.*)/];

/** "The Mill, 1 Weir Rd, Leeds". */
export function readTypedLocations(lines: TypedLine[]): Table | undefined {
  const entries = lines.map(({ text }) => SHAPES.map((shape) => shape.exec(text)?.slice(1)).find(Boolean));
  if (!isMostlyList(entries, lines)) return undefined;
  const start = entries.findIndex(Boolean);
  const isRemark = (text: string, row: number): boolean => row < start || /[,:!]$/.test(text);
  return {
    rows: lines.map(({ text }, row) => entries[row] ?? (isRemark(text, row) ? ['', '', text] : [text])),
    typed: { fields: ['name', 'address'] },
  };
}
