import { isMinor, pick } from '@shootday/core';
import { describeDoubt } from '../../sheets/column';
import { markMinors } from '../../sheets/minors';
import { isWithheldName, MINOR, relationIn, suggestsAChild } from '../../sheets/trade-words';
import { opensWith } from '../../sheets/words';
import type { Line } from '../line';
import { quoted } from '../quoting';
import type { Worksheet } from '../worksheet';
import { inferAges } from './birth-dates';
import { fieldWithParent, moveToGuardian, sharedGuardianFields, splitGuardian } from './crew-guardians';

export const CHILDREN = new RegExp(`^(?:(?:${MINOR}|kid)s?|children)(?: cast| talent)?$`, 'i');
/** An American callsheet adds a K to a minor's cast number. */
const KID_NUMBER = /^\d{1,3} ?\(?k\)?$/i;
const startsWithNo = opensWith('no, n, false');
const STATED_AGE = /\b(?:s?he|who)(?: is|['’]s)(?: only)? (1[0-7]|\d)\b(?! ?(?:min|h|day|week|month|ft|['’]))/i;
const NO_GUARDIAN = /^(\P{L}+$|(n\/?a|none|no|self|adult)\W*$|not )/iu;

/** A list often shows who is a child without saying so. */
function signOfChild({ mapping, headings }: Worksheet, { values, cells, footnote }: Line): string | undefined {
  if (values.isAdult === false && startsWithNo(cells[mapping.indexOf('isAdult')] ?? '')) return 'They are not an adult';
  if (values.guardianName || values.guardianEmail || values.guardianPhone) return 'They have a guardian';
  if (footnote && suggestsAChild(footnote)) return `Their footnote says ${quoted(footnote)}`;
  if (CHILDREN.test(String(values.department))) return `They are listed under ${values.department}`;
  const number = cells.find(
    (cell, index) => !mapping[index] && KID_NUMBER.test(cell) && /^$|#|\b(id|no)\b/i.test(headings[index] ?? ''),
  );
  return number && `Their number is ${number}`;
}

function confirmAge(sheet: Worksheet, line: Line, field: string, age: number | undefined): boolean | undefined {
  if (line.values.guardianEmail || line.values.guardianPhone) return true;
  const [yes, no] = [`minor ${line.row} ${field}`, `adult ${line.row} ${field}`];
  if (sheet.isConfirmed(yes) || sheet.isConfirmed(no)) return sheet.isConfirmed(yes);
  sheet.ask(
    line,
    field,
    describeDoubt(sheet.text(line, field), `may mean that they are a minor${age ? `, aged ${age}` : ''}`),
    [
      { label: 'A minor', confirmed: { [yes]: true } },
      { label: 'Not a minor', confirmed: { [no]: true } },
    ],
  );
  return undefined;
}

/** A cell that may give an agent is a guardian's only if something else shows a minor. */
function isGuardiansCell(sheet: Worksheet, line: Line, field: string, isKnown: boolean): boolean {
  if (isKnown) return Boolean(line.values.isMinor);
  if (signOfChild(sheet, line)) return true;
  if (relationIn(sheet.text(line, field))) return Boolean(confirmAge(sheet, line, field, undefined));
  const cause = `Nothing else says that ${line.values.personName} is a minor, so they get no guardian.`;
  return !sheet.assumeAt(line, field, 'adult', cause, 'They are minors');
}

/** Marks each minor by the surest thing that the file says of them. */
export function inferMinors(sheet: Worksheet): void {
  inferAges(sheet);
  for (const { values } of sheet.lines) if (isMinor({ age: Number(values.age) })) values.isMinor = true;
  // The file's own cell still tells, once a person has typed the name in.
  const names = sheet.mapping.indexOf('personName');
  for (const { row, values } of sheet.lines)
    if (isWithheldName(sheet.table.rows[row]?.[names] ?? '')) values.isMinor = true;
  for (const line of sheet.lines)
    if (NO_GUARDIAN.test(sheet.text(line, 'guardianName'))) line.values.guardianName = undefined;
  const shared = sharedGuardianFields(sheet);
  const setAside = new Map(sheet.lines.map((line) => [line, pick(line.values, shared)]));
  for (const { values } of sheet.lines) for (const field of shared) values[field] = undefined;
  const asked = new Set<Line>();
  markMinors(
    sheet.lines.map((line) => ({
      values: line.values,
      text: (field) => sheet.text(line, field),
      note: (field, message) => sheet.note(line, field, message),
      confirm: (field, age) => {
        asked.add(line);
        return confirmAge(sheet, line, field, age);
      },
    })),
  );
  for (const line of sheet.lines) {
    const { values } = line;
    const isKnown = Boolean(sheet.has('isMinor') || values.isMinor || values.birthDate || values.age !== undefined);
    const field = shared.find((each) => setAside.get(line)?.[each]);
    if (field && isGuardiansCell(sheet, line, field, isKnown)) Object.assign(values, setAside.get(line));
    splitGuardian(line);
    const sign = !isKnown && signOfChild(sheet, line);
    const hint = !isKnown && !sign && !sheet.isExport && STATED_AGE.exec(String(values.notes));
    if (hint && confirmAge(sheet, line, 'notes', Number(hint[1])))
      Object.assign(values, { isMinor: true, age: Number(hint[1]) });
    if (sign) sheet.note(line, undefined, `${sign}, so they are marked as a minor.`);
    const parent = !isKnown && !sign && !hint && !asked.has(line) && fieldWithParent(sheet, line);
    const isConfirmed = Boolean(parent && confirmAge(sheet, line, parent, undefined));
    if (sign || isConfirmed) values.isMinor = true;
    // This comes last, or a guardian who is only a guess would make a minor.
    if (values.isMinor) moveToGuardian(sheet, line, isConfirmed);
  }
}
