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

/** `answer(label)` reads it again, with the first question answered so. */
function answerable(readWith, options) {
  const reading = readWith(options);
  const questions = questionsIn(reading);
  return {
    ...reading,
    questions: questions.map(({ message }) => message),
    notes: reading.problems.filter(({ severity }) => severity === 'note').map(({ message }) => message),
    column: (field) => reading.rows.map((row) => row[field]),
    times: reading.rows.map((row) => `${row.plannedStart}/${row.plannedMinutes}`),
    answer(label) {
      const answer = questions[0].answers.find((offered) => offered.label === label);
      if (!answer) throw new Error(`“${label}” is not among ${questions[0].answers.map((offered) => offered.label)}.`);
      return answerable(readWith, corrected(options, answer));
    },
  };
}

/**
 * An untidy file gives the rows of a clean one. Its notes may also keep other cells, under their headings. It asks
 * nothing, unless about the column called `spare`, which must be either kept or asked about.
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
  expect(reading.questions).toEqual(isAsked ? [expect.stringContaining(`left out: ${spare}, which has`)] : []);
  expect(reading.rows).not.toEqual([]);
  expect(essentials(reading)).toEqual(essentials(expected));
}
