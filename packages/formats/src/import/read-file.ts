import { BLOCK_TYPE_LABELS, fold, parseClock, parseMinutes } from '@shootday/core';
import Papa from 'papaparse';

interface Column {
  headings: string[];
  read(text: string): unknown;
  expected: string;
}

const column =
  (read: Column['read'], expected: string) =>
  (...headings: string[]): Column => ({ headings, read, expected });
const text = column((cell) => cell, 'text');
const clock = column(parseClock, 'a time, such as 07:30');
const length = column(parseMinutes, 'a length, such as 45 or 1h30');
const number = column((cell) => (Number.isFinite(Number(cell)) ? Number(cell) : undefined), 'a number');
const flag = column(
  (cell) => (/^(y|yes|true|x|1)$/i.test(cell) ? true : /^(n|no|false|0)$/i.test(cell) ? false : undefined),
  'yes or no',
);
const blockType = column(
  (cell) => Object.entries(BLOCK_TYPE_LABELS).find(([, label]) => fold(label) === fold(cell))?.[0],
  'a block type, such as Scene',
);

// The first column of each is the one that a row cannot do without.
const SHEETS = {
  locations: {
    name: text('name'),
    address: text('address'),
    lat: number('latitude'),
    lng: number('longitude'),
    onSiteContactName: text('contact'),
    onSiteContactPhone: text('phone'),
    parking: text('parking'),
    hospital: text('hospital'),
  },
  schedule: {
    sceneLabel: text('title'),
    plannedStart: clock('start'),
    plannedMinutes: length('minutes'),
    type: blockType('type'),
    location: text('location'),
  },
  shots: {
    label: text('shot'),
    scene: text('scene'),
    description: text('description'),
    plannedMinutes: length('minutes'),
    shortestMinutes: length('shortest'),
    mustGet: flag('must get'),
  },
  crew: {
    personName: text('name'),
    department: text('department'),
    role: text('role'),
    email: text('email'),
    phone: text('phone'),
    callTime: clock('call'),
    isTalent: flag('talent'),
    age: number('age'),
    guardianName: text('guardian'),
    scenes: text('scenes'),
  },
} satisfies Record<string, Record<string, Column>>;

export type SheetKind = keyof typeof SHEETS;

export interface Reading {
  kind: SheetKind;
  rows: Record<string, unknown>[];
  problems: { message: string }[];
}

export function readFile(bytes: Uint8Array, kind: SheetKind): Reading {
  const [headings = [], ...lines] = Papa.parse<string[]>(new TextDecoder().decode(bytes), {
    skipEmptyLines: 'greedy',
  }).data;
  const columns = Object.entries<Column>(SHEETS[kind]).map(([field, rules]) => ({
    ...rules,
    field,
    index: headings.findIndex((heading) => rules.headings.includes(fold(heading))),
  }));
  if (columns[0]?.index === -1)
    return { kind, rows: [], problems: [{ message: `The file has no “${columns[0].headings[0]}” column.` }] };

  const problems: Reading['problems'] = [];
  const rows = lines.map((cells, line) => {
    const row: Record<string, unknown> = {};
    for (const { field, index, read, expected } of columns) {
      const cell = cells[index]?.trim();
      if (!cell) continue;
      row[field] = read(cell);
      if (row[field] === undefined)
        problems.push({ message: `Row ${line + 2}, ${headings[index]}: “${cell}” is not ${expected}.` });
    }
    return row;
  });
  return { kind, rows, problems };
}
