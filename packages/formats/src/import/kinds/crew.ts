import { fold, isMinor } from '@shootday/core';
import { markMinors } from '../../sheets/minors';
import { isShouted } from '../../sheets/text-cells';
import { carryGroups } from '../fill-down';
import { standsOut } from '../sift-rows';
import type { Habits, Line, Worksheet } from '../worksheet';
import { askIfAfternoon } from './bare-times';
import { settleAges } from './birth-dates';

const DEPARTMENT =
  /^(?:(?:production|direction|directing|camera|electrics?|electrical|lighting|grips?|g ?& ?e|sound|audio|art|props|wardrobe|costumes?|hair|make-? ?up|hmu|locations?|transport(ation)?|catering|stunts|[vs]fx|post|video|photo(graphy)?|client|agency|cast|talent|background|extras|crew|other|department|dept|team|and|produktion|regie|kamera|licht|ton|maske|kostum|image|son|realisation|produccion|direccion|camara|sonido|arte)\b[\s,&/.+-]*)+$/i;
const ON_CAMERA =
  /^((main|principal|supporting) )?(cast|talent|actors?|artiste?s|background|extras|models|performers)$/i;
const VACANT = /^(tb[acdh]|n\/a|vacant|[-–—?]+)$/i;
const NO_GUARDIAN = /^(\P{L}+$|(n\/?a|none|no|self|adult)\W*$|not )/iu;
const NAME_AND_ADDRESS = /^"?(.+?)"? ?<([^\s<>@]+@[^\s<>@]+\.[a-z]{2,})>$/i;
const NAME_FIELDS = ['personName', 'firstName', 'lastName'];

/** "CAMERA" as "Camera". Initials such as "HMU" stay. */
function calm(section: string): string {
  return isShouted(section) && /\p{L}{4}|^ART$/u.test(section) ? section[0] + section.slice(1).toLowerCase() : section;
}

function fullName({ values: { personName, firstName, middleName, lastName } }: Line): string | undefined {
  const join = (...parts: unknown[]): string | undefined => parts.filter(Boolean).join(' ') || undefined;
  if (!personName) return join(firstName, middleName, lastName);
  // "Name" beside "Vorname" is the surname, and beside "Surname" the first name.
  const half = firstName && lastName ? undefined : (firstName ?? lastName);
  return half && !String(personName).includes(String(half))
    ? join(firstName, personName, lastName)
    : String(personName);
}

/** A list of children often gives their guardians and takes the rest as understood. */
function markWards(sheet: Worksheet): void {
  for (const line of sheet.has('isMinor') ? [] : sheet.lines) {
    const { values } = line;
    const isSettled = values.isMinor || values.birthDate || values.age !== undefined;
    if (isSettled || !(values.guardianName || values.guardianEmail || values.guardianPhone)) continue;
    values.isMinor = true;
    sheet.note(line, undefined, 'They have a guardian, so they are marked as a minor.');
  }
}

/** The crew's call would bring an actor in after their make-up, or a child hours before it. */
function callAtMakeUp(sheet: Worksheet): void {
  if (sheet.has('callTime') || !sheet.lines.some(({ values }) => values.makeUpTime)) return;
  sheet.aboutFile(
    'note',
    `With no call in the file, each person is called at their ${sheet.heading('makeUpTime')} time.`,
  );
  for (const { values } of sheet.lines) values.callTime = values.makeUpTime;
}

function leaveOutRepeats(sheet: Worksheet): void {
  const seen = new Map<string, number>();
  sheet.leaveOut(({ row, values }) => {
    const key = JSON.stringify(values);
    const first = seen.get(key) ?? row;
    seen.set(key, first);
    return (
      first !== row && Boolean(values.email || values.phone) && `it repeats ${values.personName ?? 'an earlier one'}`
    );
  });
}

export const crew: Habits = {
  names: NAME_FIELDS,
  wanted: ['callTime'],
  // On a cast list, "Talent" heads the names.
  adjust(mapping, headings) {
    const talent = headings.findIndex((heading, index) => /^talent\W*$/i.test(heading) && !mapping[index]);
    return talent < 0 || mapping.includes('personName') ? mapping : mapping.with(talent, 'personName');
  },
  isSection(text, field, sheet) {
    if (/[\d@]/.test(text) || text.length > 60) return false;
    return !field || field === 'department' || DEPARTMENT.test(fold(text)) || standsOut(text, field, sheet);
  },
  finish(sheet) {
    const isCastList = /character|actor|artist|performer|talent|^cast/.test(
      fold(`${sheet.heading('personName')} ${sheet.heading('role')}`),
    );
    const isSurnameFirst = /(last|surname).*first/i.test(sheet.heading('personName'));
    carryGroups(sheet, 'department');
    for (const line of sheet.lines) {
      const { values, section } = line;
      const full = fullName(line) ?? '';
      const written = isSurnameFirst ? full.replace(/^([^,]+), ?([^,(]*[^,( ])/, '$2 $1') : full;
      const [, name = written, address] = NAME_AND_ADDRESS.exec(written) ?? [];
      values.personName = name && !VACANT.test(name) ? name : undefined;
      values.email ??= address?.toLowerCase();
      if (NO_GUARDIAN.test(sheet.text(line, 'guardianName'))) values.guardianName = undefined;
      values.phone ??= values.otherPhone;
      for (const field of ['callTime', 'makeUpTime', 'onSetTime']) askIfAfternoon(sheet, line, field);
      askIfAfternoon(sheet, line, 'hardOut', '10:00');
      values.department ??= section && calm(section);
      if (isCastList || ON_CAMERA.test(String(values.department))) values.isTalent ??= true;
    }
    settleAges(sheet);
    for (const { values } of sheet.lines) if (isMinor({ age: Number(values.age) })) values.isMinor = true;
    markMinors(
      sheet.lines.map((line) => ({
        values: line.values,
        text: (field) => sheet.text(line, field),
        note: (field, message) => sheet.note(line, field, message),
      })),
    );
    markWards(sheet);
    callAtMakeUp(sheet);
    sheet.leaveOut(({ values }) => !values.personName && !values.email && !values.phone && 'it names nobody');
    leaveOutRepeats(sheet);
    const nameField = NAME_FIELDS.find((field) => sheet.has(field)) ?? '';
    for (const line of sheet.lines.filter(({ values }) => !values.personName)) {
      const known = String(line.values.email ?? line.values.phone);
      sheet.ask(line, nameField, `${known} has no name.`, [
        sheet.retyping(line, nameField, known, `Call them ${known}`),
      ]);
    }
  },
};
