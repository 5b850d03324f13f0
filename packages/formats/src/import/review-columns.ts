import { BY_A_WORD, candidatesFor } from '../sheets/headings';
import { SHEETS } from '../sheets/sheets';
import { couldHold } from './guess-columns';
import type { Answer } from './reading';
import { columnLetters, type KindRules, type Worksheet } from './worksheet';

const MAX_OFFERS = 6;

const nameOf = ({ headings }: Worksheet, index: number): string => headings[index] || `column ${columnLetters(index)}`;
const titleOf = ({ kind }: Worksheet, field: string): string | undefined =>
  SHEETS[kind].find((column) => column.field === field)?.title;

/** An answer for each unread column whose cells have the look of this field. */
export function offersFor(sheet: Worksheet, field: string): Answer[] {
  const { mapping, table, headerRow } = sheet;
  return [...mapping.keys()]
    .filter((index) => !mapping[index] && couldHold(table, headerRow, index).includes(field))
    .slice(0, MAX_OFFERS)
    .map((index) => ({ label: `Use ${nameOf(sheet, index)}`, mapping: mapping.with(index, field) }));
}

function askForMissing(sheet: Worksheet, { names, wanted = [] }: KindRules): void {
  const { mapping, headerRow, options, table } = sheet;
  const [name = ''] = names;
  const missing = (field: string): string => `No column was found for “${titleOf(sheet, field)}”. Choose one.`;
  const doubt = table.typed
    ? table.typed.doubt
    : `No row of headings was found, such as “${titleOf(sheet, name)}”. Say what each column holds.`;

  if (headerRow < 0 && doubt && !options.mapping)
    sheet.aboutFile('question', doubt, [{ label: 'The columns are right', mapping }]);
  else if (!sheet.has(...names)) sheet.aboutFile('question', missing(name), offersFor(sheet, name));
  else
    for (const field of wanted.filter((each) => !sheet.has(each) && !options.without?.includes(each))) {
      const offers = offersFor(sheet, field);
      const none = { label: 'The file has none', without: [...(options.without ?? []), field] };
      if (offers.length > 0) sheet.aboutFile('question', missing(field), [...offers, none]);
    }
}

/** "Low estimate" has no better claim to a field than "High estimate". */
export function askAboutRivals(sheet: Worksheet, field: string): void {
  const { mapping, headings, kind, options, table, headerRow } = sheet;
  const rivals = [...mapping.keys()].filter(
    (index) =>
      (mapping[index] ?? field) === field &&
      couldHold(table, headerRow, index).includes(field) &&
      candidatesFor(headings[index] ?? '', index, kind).some(
        ({ column, distance }) => column.field === field && distance === BY_A_WORD,
      ),
  );
  if (options.mapping || rivals.length < 2 || !rivals.includes(mapping.indexOf(field))) return;
  const without = mapping.map((each) => (each === field ? undefined : each));
  sheet.aboutFile(
    'question',
    `${rivals.length} columns could give “${titleOf(sheet, field)}”. Choose one.`,
    rivals
      .slice(0, MAX_OFFERS)
      .map((index) => ({ label: `Use ${nameOf(sheet, index)}`, mapping: without.with(index, field) })),
  );
}

/** A callsheet often sets two lists side by side, under the same headings. */
function askAboutTwins(sheet: Worksheet, field: string): void {
  const { mapping, headings, options } = sheet;
  const first = mapping.indexOf(field);
  const twins = headings.flatMap((heading, index) => (heading === headings[first] ? index : []));
  if (twins.length < 2 || options.mapping) return;
  const answers = twins.map((twin) => ({
    label: `Read the one at column ${columnLetters(twin)}`,
    mapping: mapping.map((_, index) =>
      headings[index] === headings[index - twin + first] ? mapping[index - twin + first] : undefined,
    ),
  }));
  sheet.aboutFile(
    'question',
    `${twins.length} lists stand side by side, each with “${headings[first]}”. Import one at a time.`,
    answers,
  );
}

/** Asks about the columns that a sheet needs and lacks, and says which of the file's are not read. */
export function reviewColumns(sheet: Worksheet, kindRules: KindRules): void {
  askForMissing(sheet, kindRules);
  const unread = sheet.mapping.flatMap((field, index) =>
    !field && sheet.lines.some(({ cells }) => cells[index]) ? nameOf(sheet, index) : [],
  );
  if (unread.length > 0) sheet.aboutFile('note', `These columns are not read: ${unread.join(', ')}.`);
  askAboutTwins(sheet, kindRules.names[0] ?? '');
}
