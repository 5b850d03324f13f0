import { sortBy } from '@shootday/core';
import { HEADER_DEPTH } from '../files/limits';
import { BY_A_WORD, candidatesFor, headsField } from '../sheets/headings';
import { SHEETS } from '../sheets/sheets';
import { CREW_ROLE, headsCategories, namesAThirdParty } from '../sheets/trade-words';
import { mentions, oneOf } from '../sheets/words';
import { mayBeLists, PANELS, SEPARATE_LISTS } from './column-lists';
import { emailsIn } from './facts';
import { couldHold } from './guess-columns';
import type { Line } from './line';
import { listed, nameOf, quoteCells, quoteColumn, textOfRow, titleOf } from './quoting';
import type { Answer } from './reading';
import { cellKey, questionsIn } from './reading';
import { HEADED } from './review-heads';
import { reviewSpares } from './review-spares';
import { most, samplesBelow, saysSomething } from './samples';
import { loneText } from './sift-rows';
import { headsAnAside, headsDetails, headsPeople, takesRemarks } from './spare-notes';
import type { KindRules, Worksheet } from './worksheet';

/** A wrong column for one of these makes a wrong record. */
const VITAL = [
  'personName',
  'role',
  'phone',
  'email',
  'callTime',
  'plannedStart',
  'plannedMinutes',
  'sceneLabel',
  'description',
  'name',
  'address',
  'onSiteContactPhone',
];
/** Other columns often have the look of these. */
const EASILY_MISTAKEN = ['plannedMinutes', 'cast', 'location'];
const MAX_OFFERS = 3;

function swapping({ mapping }: Worksheet, one: number, other: number, label: string): Answer[] {
  return Math.min(one, other) < 0
    ? []
    : [{ label, mapping: mapping.with(one, mapping[other]).with(other, mapping[one]) }];
}

/** Joins each typed line's cells again, in the column of its name. */
function keepingWhole({ kind, mapping, lines }: Worksheet, field: string): Answer {
  return {
    label: 'Keep each line whole',
    mapping: mapping.map((each) =>
      [field, HEADED[kind], 'plannedStart', 'planned'].includes(each) ? each : undefined,
    ),
    cells: Object.fromEntries(lines.map((line) => [cellKey(line.row, mapping.indexOf(field)), textOfRow(line)])),
  };
}

function reviewUnheaded(sheet: Worksheet, { names }: KindRules): void {
  const {
    mapping,
    table: { typed },
    headerRow,
    lines,
  } = sheet;
  const field = names.find((each) => sheet.has(each)) ?? '';
  const [example] = sortBy(
    lines.slice(0, HEADER_DEPTH).filter((line) => sheet.text(line, field)),
    ({ cells }) => -cells.filter(Boolean).length,
  );
  if (!example) return;
  const others = (own: string): Answer[] =>
    [...mapping.keys()]
      .filter((index) => mapping[index] !== own && couldHold(sheet.table, headerRow, index).includes(own))
      .slice(0, MAX_OFFERS)
      .flatMap((index) =>
        swapping(sheet, mapping.indexOf(own), index, `${titleOf(sheet, own)} is in ${nameOf(sheet, index)}`),
      );
  const first = lines.find((line) => !loneText(line))?.row ?? example.row;
  const answers: Answer[] = typed
    ? [
        ...swapping(sheet, mapping.indexOf('personName'), mapping.indexOf('role'), 'Swap names and roles'),
        // A line with a phone or an email in it is never just a name.
        ...(lines.some((line) => sheet.text(line, 'phone') || sheet.text(line, 'email'))
          ? []
          : [keepingWhole(sheet, field)]),
      ]
    : [
        ...swapping(sheet, mapping.indexOf('firstName'), mapping.indexOf('lastName'), 'Swap first and last names'),
        ...[field, 'planned'].flatMap(others),
        ...(sheet.kind === 'schedule' && !sheet.has('location') && sheet.has('notes')
          ? [{ label: 'The notes are locations', mapping: mapping.with(mapping.indexOf('notes'), 'location') }]
          : []),
        ...EASILY_MISTAKEN.flatMap((each) =>
          sheet.has(each)
            ? { label: `That is not ${titleOf(sheet, each)}`, mapping: mapping.with(mapping.indexOf(each), 'notes') }
            : [],
        ),
        headerRow < 0
          ? { label: `Row ${first + 1} is the headings`, headerRow: first }
          : { label: `Import row ${headerRow + 1} too`, headerRow: -1 },
      ];
  if (mayBeLists(sheet))
    answers.unshift(
      { label: 'Each column is a list of shots', mapping, confirmed: { [SEPARATE_LISTS]: true } },
      { label: 'Each cell is a shot', mapping, confirmed: { [PANELS]: true } },
    );
  const sources = mapping.flatMap((each, index) =>
    each && !takesRemarks(each) ? `${titleOf(sheet, each)} from ${quoteColumn(sheet, index)}` : [],
  );
  const message =
    headerRow < 0
      ? `With no headings, each row is read like this: ${quoteCells(sheet, example)}.`
      : `No heading is a usual one, so it reads ${sources.join(', ')}.`;
  sheet.guess('no headings', [message, typed?.doubt ?? []].flat().join(' '), answers);
}

/** A list needs no headings where each of its rows has a form that speaks for itself. */
export function acceptPlainList(sheet: Worksheet, { isPlain, looksRight }: KindRules): void {
  if (!sheet.isGuessed || sheet.headerRow >= 0 || sheet.table.typed?.doubt) return;
  const retyped = sheet.retypedRows();
  const isDecided = (line: Line): boolean => sheet.isWanted(line) || retyped.has(line.row);
  if (sheet.lines.every((line) => isDecided(line) || (isPlain?.(line, sheet) && looksRight?.(line.values) !== false)))
    sheet.guesses = sheet.guesses.filter(({ name }) => name !== 'no headings');
}

/** Whether a column only reached Notes or nothing, and its own heading did not put it there. */
function isSpare({ mapping, headings, kind, table, headerRow }: Worksheet, index: number): boolean {
  const [field, heading = ''] = [mapping[index], headings[index]];
  const isNotes = takesRemarks(field) && !headsField(heading, kind, field);
  return (
    (!field || isNotes || field === 'otherPhone') &&
    !namesAThirdParty(heading) &&
    samplesBelow(table, headerRow, index).length > 0
  );
}

const headsPlaces = oneOf('location, location name, actual location');
const headsSets = oneOf('set, scripted set, script set');

function reviewRivals(sheet: Worksheet, index: number, spare: number[]): void {
  const {
    mapping: { [index]: field = '' },
    headings,
    kind,
    table,
    headerRow,
  } = sheet;
  const look = (at: number): string[] => couldHold(table, headerRow, at);
  const lengthOf = (at: number): number => samplesBelow(table, headerRow, at).join('').length;
  const saysMore = (at: number): boolean => lengthOf(at) > lengthOf(index) && !headsDetails(headings[at] ?? '');
  const isPlainlyNamed = field === 'description' && headings[index]?.toLowerCase() === field;
  // A set is the script's name for a location.
  const isItsSet = (other: number): boolean =>
    kind === 'locations' &&
    sheet.has('address') &&
    headsPlaces(headings[index] ?? '') &&
    headsSets(headings[other] ?? '');
  const rivals = spare.filter(
    (other) =>
      !isItsSet(other) &&
      (look(other).includes(field) || (field === 'phone' && sheet.mapping[other] === 'otherPhone')) &&
      (['phone', 'email'].includes(field) ||
        (field === 'description' && saysMore(other)) ||
        (!isPlainlyNamed && headsField(headings[other], kind, field))),
  );
  if (rivals[0] !== undefined)
    sheet.guess(
      `column of ${field}`,
      `${titleOf(sheet, field)} is read from ${quoteColumn(sheet, index)}, and not from ${listed(rivals, (other) => quoteColumn(sheet, other))}.`,
      rivals.flatMap((other) => swapping(sheet, index, other, `Use ${nameOf(sheet, other)}`)),
    );
}

/** Words before a budget's items, or that several items share, may be their categories. */
function reviewCategories(sheet: Worksheet, spare: number[]): void {
  const { mapping, table, headerRow } = sheet;
  const names = mapping.indexOf('name');
  const variety = (index: number): number => new Set(samplesBelow(table, headerRow, index)).size;
  const sorts = (index: number): boolean =>
    !headsCategories(nameOf(sheet, names)) &&
    variety(index) > 1 &&
    variety(index) * 1.5 < variety(names) &&
    samplesBelow(table, headerRow, index).filter(saysSomething).length * 1.2 > variety(names) &&
    !headsAnAside(nameOf(sheet, index));
  const first = spare.find(
    (index) =>
      mapping[index] === 'detail' &&
      couldHold(table, headerRow, index).includes('name') &&
      (index < names || sorts(index)),
  );
  if (first === undefined) return;
  sheet.guess(
    'column of name',
    `Category is read from ${quoteColumn(sheet, names)}, and not from ${quoteColumn(sheet, first)}.`,
    [{ label: `Use ${nameOf(sheet, first)}`, mapping: mapping.with(first, 'name').with(names, undefined) }],
  );
}

/** Its heading only has a usual word in it, and its cells could be anything. */
function isLooselyNamed({ headings, mapping, kind }: Worksheet, index: number): boolean {
  const match = candidatesFor(headings[index] ?? '', index, kind).find(({ column }) => column.field === mapping[index]);
  if (mapping[index] === 'cast' && !match) return headsPeople(headings[index] ?? '');
  return (
    match?.distance === BY_A_WORD && (Boolean(match.column.type.takesAnyText) || match.column.type.look === 'clock')
  );
}

const asksHowToReach = mentions('reach');
const asksOwnName = mentions('your name, your full name');

function speaksForItself({ mapping, headings, table, headerRow }: Worksheet, index: number): boolean {
  const texts = samplesBelow(table, headerRow, index);
  if (mapping[index] === 'role') return most(texts, (text) => CREW_ROLE.test(text));
  if (mapping[index] === 'email')
    return asksHowToReach(headings[index] ?? '') && texts.some((text) => emailsIn(text)[0]);
  return mapping[index] === 'personName' && asksOwnName(headings[index] ?? '');
}

/** Lists each column whose field was not given by one usual heading alone. */
export function reviewMapping(sheet: Worksheet, rules: KindRules): void {
  const { mapping, kind } = sheet;
  if (sheet.isGuessed) {
    if (questionsIn(sheet).every(({ answers }) => !answers[0]?.mapping)) reviewUnheaded(sheet, rules);
    return;
  }
  const alsoRead = rules.alsoReads?.(sheet) ?? [];
  const offered = questionsIn(sheet).flatMap(({ answers }) => answers);
  const isOpen = (index: number): boolean =>
    offered.some((answer) => answer.mapping?.[index] && answer.mapping[index] !== mapping[index]);
  const columns = [...mapping.keys()].filter((index) => !alsoRead.includes(index) && !isOpen(index));
  const spare = columns.filter((index) => isSpare(sheet, index));
  reviewSpares(sheet, spare);
  if (kind === 'budget') reviewCategories(sheet, spare);
  for (const index of columns) {
    const field = mapping[index];
    if (
      !field ||
      takesRemarks(field) ||
      ['otherPhone', 'share'].includes(field) ||
      sheet.guesses.some(({ name }) => name === `column of ${field}`)
    )
      continue;
    if (VITAL.includes(field)) reviewRivals(sheet, index, spare);
    if ((!sheet.unmatched.has(index) && !isLooselyNamed(sheet, index)) || speaksForItself(sheet, index)) continue;
    const notes = SHEETS[kind].find((column) => takesRemarks(column.field));
    sheet.guess(
      `field of ${index}`,
      `${titleOf(sheet, field)} is read from ${quoteColumn(sheet, index, (text) => field === 'email' && emailsIn(text)[0])}.`,
      [{ label: `Put it in ${notes?.title}`, mapping: mapping.with(index, notes?.field) }],
    );
  }
}
