import { corrected, openFile, questionsIn, readFile, readTables } from '@shootday/formats';
import { expect } from 'vitest';
import writeXlsx from 'write-excel-file/node';

export const workbook = (sheets) =>
  writeXlsx(Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }))).toBuffer();

export const bytesOf = (text) => new TextEncoder().encode(text);

/** Reads text or its bytes. */
export const read = (kind, file, options = {}) =>
  answerable((given) => readFile(typeof file === 'string' ? bytesOf(file) : file, kind, given), options);

/** Reads a file of any format. */
export async function readAny(kind, file, options = {}) {
  const tables = await openFile(await file, kind);
  return answerable((given) => readTables(tables, kind, given), options);
}

/** `questions` are those with no safe default. `answer(label)` reads it again, after any answer of that label. */
function answerable(readWith, options) {
  const reading = readWith(options);
  const { guesses = [], answers = [] } = reading.problems.find(({ review }) => review)?.review ?? {};
  const open = questionsIn(reading);
  const offered = [
    ...answers,
    ...[...open.filter(({ review }) => !review), ...guesses].flatMap((each) => each.answers),
  ];
  return {
    ...reading,
    questions: open.flatMap(({ message, review }) => (review ? (review.question ?? []) : message)),
    guesses: guesses.map(({ message }) => message),
    /** All that holds the import up. */
    asked: open.map(({ message }) => message),
    notes: reading.problems.filter(({ severity }) => severity === 'note').map(({ message }) => message),
    column: (field) => reading.rows.map((row) => row[field]),
    times: reading.rows.map((row) => `${row.plannedStart}/${row.plannedMinutes}`),
    answer(label) {
      const answer = offered.find((each) => each.label === label);
      if (!answer) throw new Error(`“${label}” is not among ${offered.map((each) => each.label)}.`);
      return answerable(readWith, corrected(options, answer));
    },
  };
}

/**
 * An untidy file gives the rows of a clean one. Its notes may also keep other cells, under their headings. It needs
 * no decision. The column called `spare` must be either kept or listed as left out.
 */
export function expectToReadAs(kind, untidy, clean, spare) {
  const [reading, expected] = [read(kind, untidy), read(kind, clean)];
  const isKeptCell = (line) => [...reading.headings, 'Start'].some((heading) => line.startsWith(`${heading}: `));
  const essentials = ({ rows }) =>
    rows.map(({ notes = '', ...row }, at) => {
      const lines = notes
        .split('\n')
        .filter((line) => line && (expected.rows[at]?.notes?.includes(line) || !isKeptCell(line)));
      return kind === 'budget' ? [row.name, row.planned] : { ...row, lines };
    });
  const isAsked = spare && !JSON.stringify(reading.rows).includes(`${spare}: `);
  expect(reading.questions).toEqual([]);
  if (isAsked) expect(reading.guesses).toContainEqual(expect.stringContaining(`${spare} (“`));
  expect(reading.rows).not.toEqual([]);
  expect(essentials(reading)).toEqual(essentials(expected));
}
