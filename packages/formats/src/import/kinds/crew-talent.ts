import { fold } from '@shootday/core';
import { once } from '../../sheets/once';
import { denies, suggestsTalent } from '../../sheets/talent-words';
import { CREW_ROLE, headsCast } from '../../sheets/trade-words';
import { mentions, oneOf, type TextTest } from '../../sheets/words';
import type { Line } from '../line';
import { listed } from '../quoting';
import { loneText } from '../sift-rows';
import type { Worksheet } from '../worksheet';
import { CHILDREN } from './crew-minors';
import { CAST_NUMBER } from './crew-names';

const ON_CAMERA =
  /(^|[/&,] ?| and )((main|principal|supporting) )?(cast|talents?|actors?|artiste?s|background|extras|models|performers|principals|on[ -]camera)($| ?[/&,]| and )/i;
const alwaysAppears = oneOf('talent, cast, actor, actress, extra, crowd, model');
const headsConsent = mentions('consent, release');
const MAX_NAMED = 6;
const MIN_LIST = 5;
const MAX_TITLE_ROWS = 6;

export const isOnCamera = (group: string): boolean =>
  (ON_CAMERA.test(group) || CHILDREN.test(group)) && !fold(group).includes('crew');

const servesTalent = mentions('liaison, wrangler, maker, agent, agency, booker, runner, handler, support');

const isCastList = (sheet: Worksheet): boolean =>
  isOnCamera(sheet.table.name ?? '') ||
  ['personName', 'role'].some(
    (field) => headsCast(sheet.heading(field)) && !fold(sheet.heading(field)).includes('crew'),
  );

/** A heading, a head or a role that names the cast makes them talent. */
export function markTalent(sheet: Worksheet, isDepartment: TextTest): void {
  const areCast = isCastList(sheet);
  for (const { values, section } of sheet.lines) {
    const isNamed = isOnCamera(String(values.department)) || (!sheet.table.holds && alwaysAppears(String(values.role)));
    if (isNamed || (areCast && !(section && isDepartment(section) && fold(section) !== 'stunts')))
      values.isTalent ??= true;
  }
}

/** People of whom none has a job in the crew may all be there to be filmed. */
function offerTalent(sheet: Worksheet): void {
  const { lines } = sheet;
  const isSettled = ({ values: { isTalent, role = '', notes = '' } }: Line): boolean =>
    isTalent !== undefined || CREW_ROLE.test(`${role}\n${notes}`);
  if (lines.length < MIN_LIST || !sheet.has('role', 'age', 'guardianName') || lines.some(isSettled)) return;
  if (
    !sheet.assume(
      'no talent',
      'Nobody is marked as talent, though nobody has a usual job in the crew.',
      'They are talent',
    )
  )
    for (const { values } of lines) values.isTalent = true;
}

/** Any other sign of it is a guess: a role such as Host, a head such as Contributors, or the list's title. */
export function guessTalent(sheet: Worksheet): void {
  const { lines, table, headerRow } = sheet;
  const titles = sheet
    .rowsOutside()
    .flatMap((line) => (line.row < Math.min(headerRow, MAX_TITLE_ROWS) && loneText(line)) || []);
  const hasCrew = lines.filter(({ values }) => CREW_ROLE.test(String(values.role))).length * 3 > lines.length;
  const signConsent =
    sheet.headings.some(headsConsent) && lines.some(({ values }) => !CREW_ROLE.test(String(values.role)));
  const signs = [table.name ?? '', sheet.heading('personName'), sheet.heading('role'), ...titles];
  const isTitled =
    !isCastList(sheet) &&
    ((!hasCrew && signs.some(suggestsTalent)) || (signConsent && !lines.some(({ values }) => values.isTalent)));
  const suggests = once(suggestsTalent);
  const likely = lines.filter(({ values: { isTalent, personName, role = '', department = '' } }) => {
    if (
      isTalent !== undefined ||
      !personName ||
      servesTalent(String(role)) ||
      denies(String(department)) ||
      fold(String(department)) === 'crew'
    )
      return false;
    return suggests(String(department)) || isTitled || (suggests(String(role)) && !CREW_ROLE.test(String(role)));
  });
  const names = listed(likely, ({ values }) => [values.personName, values.role].filter(Boolean).join(', '), MAX_NAMED);
  if (!likely[0]) {
    offerTalent(sheet);
    return;
  }
  const isTalent = sheet.assume('talent', `Marked as talent: ${names}.`, likely[1] ? 'They are crew' : 'That is crew');
  for (const { values } of likely) values.isTalent = isTalent;
}

/** A call sheet writes "3. Birdie (K)" for the character Birdie. */
export function tidyCharacters(sheet: Worksheet): void {
  for (const line of sheet.isExport || !sheet.has('role') ? [] : sheet.lines) {
    if (!line.values.isTalent || line.values.role !== sheet.text(line, 'role')) continue;
    line.values.role = sheet.text(line, 'role').replace(CAST_NUMBER, '').replace(' (K)', '');
    line.cells = line.cells.with(sheet.mapping.indexOf('role'), line.values.role);
  }
}
