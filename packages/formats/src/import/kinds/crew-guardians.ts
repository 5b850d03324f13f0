import { cardIn } from '../../sheets/text-cells';
import { CREW_ROLE, namesAThirdParty, relationIn } from '../../sheets/trade-words';
import { joinLines } from '../../sheets/words';
import { entryIn } from '../../typed/crew-line';
import { contactsIn, emailsIn, phonesIn } from '../facts';
import { type GuardianContacts, guardianIn } from '../guardian-contacts';
import { type Line, rewrite } from '../line';
import { quoteFields, textOfRow } from '../quoting';
import type { Worksheet } from '../worksheet';
import { isPersonsName } from './crew-names';

interface Mention extends GuardianContacts {
  /** That of the cell which says whose the contacts are. */
  field: string;
}

const CONTACTS = [
  { own: 'phone', theirs: 'guardianPhone', find: phonesIn },
  { own: 'email', theirs: 'guardianEmail', find: (text: string): string[] => emailsIn(text.toLowerCase()) },
];

/** The fields under a heading such as "Agent / Guardian", which adults fill in too. */
export function sharedGuardianFields(sheet: Worksheet): string[] {
  const namesAnother = (text: string): boolean => namesAThirdParty(text) && !relationIn(text);
  return ['guardianName', 'guardianPhone', 'guardianEmail'].filter((field) =>
    sheet.heading(field).toLowerCase().replace(' or ', '/').split('/').some(namesAnother),
  );
}

/** One column often gives both a guardian and how to reach them. */
export function splitGuardian({ values }: Line): void {
  const text = String(values.guardianName ?? '');
  if (values.guardianPhone || values.guardianEmail || !contactsIn(text)[0]) return;
  const { texts, notes, details } = entryIn(text);
  if (texts[0] && !details.callTime)
    Object.assign(values, {
      guardianName: (relationIn(texts[0]) && guardianIn(text)?.name) || [...texts, notes].filter(Boolean).join(', '),
      guardianPhone: details.phone || undefined,
      guardianEmail: details.email || undefined,
    });
}

function mentionInCell(sheet: Worksheet, line: Line, field: string): Mention | undefined {
  const column = sheet.mapping.indexOf(field);
  const text = line.written?.[column] ?? sheet.text(line, field);
  const guardian = guardianIn(text);
  if (guardian) return { ...guardian, field };
  const name = cardIn(text)?.name;
  if (isPersonsName(name) && name !== line.values.personName) return { name, contacts: contactsIn(text), field };
  const followsGuardian =
    line.values.guardianName &&
    !sheet.has('guardianPhone', 'guardianEmail') &&
    sheet.mapping.slice(0, column).findLast((other) => other !== 'phone' && other !== 'email') === 'guardianName' &&
    !contactsIn(sheet.text(line, 'guardianName'))[0];
  return text && followsGuardian ? { contacts: contactsIn(text), field } : undefined;
}

/** A typed line's contacts were taken out of their place, so only the line itself says whose they are. */
function mentionInLine({ table }: Worksheet, line: Line): Mention | undefined {
  const { personName = '', role = '', notes = '' } = line.values;
  const guardian = guardianIn(table.typed?.lines?.[line.row] ?? String(notes));
  const inRole = table.typed && relationIn(String(role));
  if (!guardian?.isPlain || !(inRole || relationIn(String(notes)))) return undefined;
  // "Young Mother" and "Mother: Mia Lund" give the part that is played.
  if (inRole && (inRole.index > 0 || guardian.name === personName)) return undefined;
  return {
    name: guardian.name === personName || guardian.name === role ? undefined : guardian.name,
    // A person may have corrected a cell since.
    contacts: guardian.contacts.filter((contact) => textOfRow(line).includes(contact)),
    field: inRole ? 'role' : 'notes',
  };
}

function mentionsIn(sheet: Worksheet, line: Line): Mention[] {
  if (sheet.isExport) return [];
  return [...CONTACTS.map(({ own }) => mentionInCell(sheet, line, own)), mentionInLine(sheet, line)].flatMap(
    (mention) => (mention?.contacts[0] ? mention : []),
  );
}

/** The field that gives a parent's phone or email in place of the person's own. An adult may be in an agent's care. */
export function fieldWithParent(sheet: Worksheet, line: Line): string | undefined {
  return mentionsIn(sheet, line).find(({ field }) => {
    const [relation] = relationIn(sheet.text(line, field)) ?? [];
    const isInPlace = sheet.table.typed ? field === 'notes' : field !== 'notes';
    return isInPlace && relation && relation.toLowerCase() !== 'c/o' && !CREW_ROLE.test(String(line.values.role));
  })?.field;
}

/** The values that change if the contacts are the guardian's. A second guardian's stay in the notes. */
function changesFor({ values }: Line, { name, contacts }: Mention): Line['values'] {
  const changes: Line['values'] = {};
  for (const { own, theirs, find } of CONTACTS) {
    const found = contacts.flatMap(find);
    if (found[0] && !values[theirs]) changes[theirs] = found[0];
    const held = find(String(values[own] ?? ''));
    if (held.some((contact) => found.includes(contact))) changes[own] = held.find((each) => !found.includes(each));
  }
  const isNamed = name && !values.guardianName && (changes.guardianPhone || changes.guardianEmail);
  return isNamed ? { guardianName: name, ...changes } : changes;
}

/** Moves a guardian's phone and email out of a minor's own. `isSure` if a person has just said so, by making them a minor. */
export function moveToGuardian(sheet: Worksheet, line: Line, isSure: boolean): void {
  const { values } = line;
  for (const mention of mentionsIn(sheet, line)) {
    const { field, contacts } = mention;
    const changes = changesFor(line, mention);
    if (Object.keys(changes).length === 0) continue;
    const reading = quoteFields(sheet, Object.entries(changes));
    const cause = `${values.personName} is reached through a guardian${reading && `: ${reading}`}.`;
    if (!isSure && !sheet.assumeAt(line, field, 'guardian', cause, 'It is the child’s own')) continue;
    Object.assign(values, changes);
    const column = sheet.mapping.indexOf(field);
    const isLabelled = CONTACTS.some(({ own }) => own === field) && sheet.text(line, field) !== contacts[0];
    if (isLabelled) rewrite(line, column, String(values[field] ?? ''));
    if (field !== 'role') continue;
    Object.assign(values, { role: undefined, notes: joinLines(values.role, values.notes) });
    line.cells = line.cells.with(column, '');
  }
}
