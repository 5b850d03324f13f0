import { corrected, openText, questionsIn, readTable } from '@shootday/formats';
import writeXlsx from 'write-excel-file/node';

export const workbook = (sheets) =>
  writeXlsx(Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }))).toBuffer();

export const bytesOf = (text) => new TextEncoder().encode(text);

/** Reads text or bytes. `answer(label)` reads it again, with the first question answered so. */
export function read(kind, file, options = {}) {
  const reading = readTable(openText(typeof file === 'string' ? bytesOf(file) : file, kind), kind, options);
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
      return read(kind, file, corrected(options, answer));
    },
  };
}
