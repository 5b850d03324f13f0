import { blockType, opensWithRigging, typeFromTitle } from '../../sheets/choice-cells';
import { describeDoubt, type SheetRow } from '../../sheets/column';
import { hasDigit, mentions, oneOf, wordsOf } from '../../sheets/words';
import { DASH } from '../../typed/lines';
import type { Line } from '../line';
import type { Worksheet } from '../worksheet';

const namesAnEvent = mentions(
  'ceremony, reception, guest, speech, toast, first dance, cocktail, award, keynote, wedding, bride, vows',
);
const isDinner = oneOf('dinner, supper, evening meal');
const setsUp = mentions('and set up, set up in, set up at, set up for');
const namesPreparation = mentions('breakfast, hair, make up, makeup, hmu, h mu, wardrobe, costume, safety');
const isWordOfPreparation = oneOf(
  'breakfast, hair, make, up, makeup, hmu, h, mu, wardrobe, costume, safety, meeting, briefing, fitting, change, call, served, talent, cast, crew, and, in, into',
);
const opensADetail = oneOf('at, for');
const namesMakeUp = mentions('hmu, hair and make, hair make');
const namesBreakfast = mentions('breakfast');

/** One word among several gave the type, as in "Lunch rush in the kitchen". */
const isWeakType = ({ type, sceneLabel }: SheetRow): boolean =>
  (type === 'setup' || type === 'lunch') &&
  (String(sceneLabel).split(' (')[0] ?? '').split(' ').length > 3 &&
  !setsUp(String(sceneLabel)) &&
  !opensWithRigging(String(sceneLabel));

export const isStrip = ({ values }: Line): boolean =>
  Boolean(values.sceneNumber || values.setting || values.timeOfDay || values.pageEighths);
const isCrewWork = ({ values }: Line): boolean => values.type === 'crew_call' || values.type === 'setup';
const isOfAnEvent = ({ values }: Line): boolean => namesAnEvent(String(values.sceneLabel));

/** "Talent in HMU" and "Breakfast at base", and not "Breakfast in bed" or "Kitchen - Breakfast". */
export function isPreparation(title: string): boolean {
  const head = title.replace(':', ' - ').replace('(', ' - ').split(DASH)[0] ?? '';
  const other = wordsOf(head).find((word) => !isWordOfPreparation(word) && !hasDigit(word));
  return namesPreparation(head) && (!other || opensADetail(other));
}

function assumeType(sheet: Worksheet, line: Line, type: string): boolean {
  const cause = describeDoubt(String(line.values.sceneLabel), `is read as ${blockType.write(type, '')}`);
  return sheet.assumeAt(line, 'sceneLabel', `type ${type}`, cause, 'It is filmed');
}

/** A crew that is called late breaks for dinner in place of lunch. At an event, dinner is filmed. */
function findLateMeal(sheet: Worksheet, lines: readonly Line[]): void {
  const dinner = lines.find(({ values }) => isDinner(String(values.sceneLabel)) && !values.sceneNumber);
  const hasLunch = lines.some(({ values }) => values.type === 'lunch');
  if (!dinner || lines.some(isOfAnEvent) || !lines.some(isCrewWork) || hasLunch) return;
  const cause = describeDoubt(String(dinner.values.sceneLabel), 'is read as the crew’s meal');
  if (sheet.assumeAt(dinner, 'sceneLabel', 'meal', cause, 'It is filmed')) dinner.values.type = 'lunch';
}

/** On a set, breakfast and make-up prepare for the filming. At an event they are filmed. */
function findPreparations(sheet: Worksheet, lines: readonly Line[], untyped: ReadonlySet<Line>): void {
  const [hasStrips, hasCrew] = [lines.some(isStrip), lines.some(isCrewWork)];
  const events = lines.filter(isOfAnEvent).length;
  // One "Guest interview" does not make a crew's day an event.
  if (sheet.options.isEvent || (!hasStrips && events > Number(hasCrew))) return;
  let isBreakfastOver = false;
  for (const line of lines) {
    const { values } = line;
    const title = String(values.sceneLabel ?? '');
    const isPlain = isPreparation(title) || isPreparation(sheet.text(line, 'type'));
    // A file may call breakfast a meal, but it does not meet the meal deadline.
    if (values.type === 'lunch' && isPlain && !sheet.isExport) values.type = 'setup';
    if (values.type === 'scene' && untyped.has(line) && !isStrip(line) && (isPlain || namesMakeUp(title))) {
      const isSure = isPlain && (hasStrips || (hasCrew && !events)) && !(isBreakfastOver && namesBreakfast(title));
      if (isSure || assumeType(sheet, line, 'setup')) values.type = 'setup';
    }
    isBreakfastOver ||= values.type === 'scene' || namesBreakfast(title);
  }
}

/** A file's own kinds of block, such as "Keynote", need no decision: the title or "Scene" stands in. */
export function inferTypes(sheet: Worksheet, days: Line[][]): void {
  const closing = new Set(days.map((lines) => lines.at(-1)));
  const column = sheet.mapping.indexOf('type');
  sheet.problems = sheet.problems.filter((problem) => problem.column !== column);
  const untyped = new Set(sheet.lines.filter(({ values }) => !values.type));
  for (const line of untyped) {
    const { values } = line;
    values.type = values.setting || values.pageEighths ? 'scene' : typeFromTitle(values.sceneLabel, closing.has(line));
    if (isWeakType(values) && !assumeType(sheet, line, values.type)) values.type = 'scene';
    values.sceneLabel ??=
      sheet.text(line, 'type').slice(0, 200) || (values.sceneNumber && `Scene ${values.sceneNumber}`);
  }
  for (const lines of days) {
    if (!sheet.has('type')) findLateMeal(sheet, lines);
    findPreparations(sheet, lines, untyped);
  }
  for (const line of untyped) {
    const [written, { type = 'scene' }] = [sheet.text(line, 'type'), line.values];
    if (written) sheet.note(line, 'type', describeDoubt(written, `is read as ${blockType.write(type, '')}`));
  }
}
