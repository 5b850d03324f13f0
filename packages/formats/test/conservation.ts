import { findParts, questionsIn, readTable, SHEETS } from '@shootday/formats';

const wordsIn = (...texts) =>
  texts
    .flat(3)
    .join(' ')
    .toLowerCase()
    .match(/\p{L}{3,}|\d+/gu) ?? [];

/** The cells of a file's tables that are in no value, that are no heading or total, and that no question names. */
export function lostFrom(tables, kind) {
  const parts = findParts(tables, kind).filter((part) => part.kind === kind && part.taken);
  return parts.flatMap(({ table, loose }) => {
    const reading = readTable(table, kind, { loose });
    const { headerRow, headings, mapping, sources, problems } = reading;
    const questions = questionsIn(reading);
    const asked = questions
      .flatMap(({ message, answers }) => [message, ...answers.map(({ label }) => label)])
      .join(' ');
    const isParsed = (index) =>
      SHEETS[reading.kind].some(
        ({ field, type }) => field === mapping[index] && (!type.takesAnyText || /date$/i.test(field)),
      );
    return table.rows.flatMap((cells, row) => {
      const isTotal = problems.some((problem) => problem.row === row && /total|balance/.test(problem.message));
      const isAsked =
        asked.includes(`row ${row + 1},`) || asked.includes('and more') || questions.some((each) => each.row === row);
      if (row <= headerRow || isTotal || isAsked) return [];
      const own = reading.rows.filter((_, at) => sources[at] === row);
      const kept = new Set(wordsIn((own[0] ? own : reading.rows).map(Object.values), headings));
      return cells.flatMap((cell, index) => {
        const isNamed = own[0] && (isParsed(index) || (!mapping[index] && asked.includes(headings[index] || 'column')));
        const countsRows = !mapping[index] && Number.parseInt(cell, 10) === sources.indexOf(row) + 1;
        const isRate = own.some(({ rate }) => rate && String(rate).startsWith(cell.replace(/\D/g, '') || cell));
        return isNamed || isRate || countsRows || wordsIn(cell).every((word) => kept.has(word))
          ? []
          : `${row + 1} ${own[0] ? (headings[index] ?? '') : ''}: ${cell}`;
      });
    });
  });
}
