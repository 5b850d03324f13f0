import type { Table } from '../files/table';
import { WHOLE_DATE } from '../sheets/dates';
import { headingCount } from '../sheets/headings';
import { BORN_ON } from '../sheets/minors';
import { CREW_ROLE } from '../sheets/trade-words';
import { areEnough, DASH, type TypedLine } from './lines';

const ADDRESS_LIST = /^\s*(?:(?:to|cc): )?(?:[^<>@\n]{0,100}<[^\s<>@]+@[^\s<>@]+>(?:[,;]\n?|\s*$)){2,}$/i;
const BARE_NAME = /^\p{Lu}\p{Ll}[^\s:]*( (?:\p{Ll}{2,3} )*\p{Lu}[^\s:]*){1,3}( \(.*\))?$/u;
/** What makes a time or a figure something other than a call: "leaves at 3pm", "scene 2A", "$12.50". */
const NO_CALL = String.raw`\p{Sc}|\d[:.]|\b(?:until|till?|by|before|after|(?:leav|wrap|finish)\w*|out|off|scenes?|sc\.?|stage|room)(?: at| @|:)? `;
const MAIL_HEADER = /^(from|to|cc|subject|date|sent)$/i;
/** The day's particulars, which a mail gives in the same form as "Gaffer: Ida Moss". */
const PARTICULAR =
  /^(where|when|location|venue|address|parking|(nearest )?hospital|weather|project|production|job|title|notes?|lunch)$/i;
/** These are known by their shape, wherever in the line they stand. */
const DETAILS = {
  email: /(?:\be(?:-?mail:?|:) )?(?<![^\s<(,;:/])([^\s<>(),;:/@]+@[^\s<>(),;/]*\w)/i,
  birthDate: BORN_ON,
  phone: new RegExp(
    String.raw`(?:\b(?:(?:phone|tel|cell|mobile|mob|ph)[.:]?|[cmpt]:) ?)?(?!${WHOLE_DATE})((?:\+|\((?=\d{2,5}\))|\b)\d(?:[ ()./–-]{0,2}\d){6,}(?![\d:]| ?[ap]m\b)(?: ?(?:x|ext)\.? ?\d+)?)`,
    'i',
  ),
  callTime: new RegExp(
    String.raw`(?:(?:\b(?:call(?: time)?|in at|arrives|arriving|at):?|@) ?){0,2}\b(?=\d)(?<!${NO_CALL})(\d\d?(?:[:.h]\d\d)? ?[ap](?:\.?m\b\.?|\b)|\d\d?[:.h]\d\d(?!\.?\d)|0\d{3}\b)`,
    'iu',
  ),
};

interface Entry {
  /** The name and the role, in the order of the line. */
  texts: [string, string];
  details: Record<string, string>;
  notes: string;
  hasColon: boolean;
}

/** Parts a mail's recipients into lines, and takes the bars in "Gaffer: Ida | 555 0101" for dashes. */
export function onePersonALine(text: string): string {
  if (ADDRESS_LIST.test(text)) return text.replace(/^\s*(to|cc): |"/gi, '').replace(/>[,;]\s*/g, '>\n');
  return text.replace(/^[^|:\n]{1,60}: .*/gm, (line) => line.replaceAll(' | ', ' - '));
}

/** `rest` has a line break where each detail stood. */
function textsIn(rest: string): string[] {
  const split = (separator: RegExp): string[] =>
    rest
      .split(separator)
      .map((part) => part.replace(/^[\s,/–—-]+|[\s,/:–—-]+$/g, ''))
      .filter((part) => /[\p{L}\d?]/u.test(part));
  const [first = '', ...others] = split(new RegExp(`${DASH.source}|: |\n`));
  // A comma or a bracket may be part of a name: "Moss, Ida", "Mia Lund (9)".
  const parts = split(/, | \/ |\n| \((?=[^()]+\)[\s,-]*$)|\)(?=[\s,-]*$)/);
  return others.length === 0 && parts.some((part) => CREW_ROLE.test(part)) ? parts : [first, ...others];
}

function entryIn(text: string): Entry {
  let rest = text;
  const details: Entry['details'] = {};
  for (const [field, shape] of Object.entries(DETAILS)) {
    details[field] = shape.exec(rest)?.[1] ?? '';
    rest = rest.replace(shape, '\n');
  }
  const [first = '', second = '', ...notes] = textsIn(rest.replace(/[(<[][\s,/]+[)>\]]/g, '\n'));
  return { texts: [first, second], details, notes: notes.join(' - '), hasColon: text.startsWith(`${first}:`) };
}

const isReachable = ({ details: { email, phone } }: Entry): boolean => Boolean(email || phone);
const hasRole = ({ texts }: Entry): boolean => texts.some((text) => CREW_ROLE.test(text));

/** "Gaffer: Ida Moss" is a person, and "Location: The Mill" or a sentence is not. */
function isPerson(entry: Entry): boolean {
  const [first, second] = entry.texts;
  if (MAIL_HEADER.test(first) || first.split(' ').length > 6) return false;
  if (isReachable(entry) || entry.details.birthDate) return true;
  const [name = '', more = entry.details.callTime] = first.split(', ');
  if (!second) return BARE_NAME.test(name) && Boolean(more);
  return !entry.hasColon || hasRole(entry) || (BARE_NAME.test(second) && !PARTICULAR.test(first));
}

/** A person's role, phone and email may each have a line, as under a signature. They go up to the name's. */
function gatherCards(lines: TypedLine[]): string[] {
  const texts = lines.map(({ text }) => text);
  for (let row = texts.length - 1; row > 0; row--) {
    const [entry, above = ''] = [entryIn(texts[row] ?? ''), texts[row - 1]];
    const [first, second] = entry.texts;
    const lacksName = !first || (!second && hasRole(entry) && BARE_NAME.test(above));
    if (!above || !(isReachable(entry) || entry.details.birthDate) || !lacksName) continue;
    if (Object.entries(entryIn(above).details).every(([field, detail]) => !detail || !entry.details[field]))
      texts.splice(row - 1, 2, `${above} - ${texts[row]}`, '');
  }
  return texts;
}

/** Above zero where the first texts fit the pattern more often than the second. */
function lean(entries: Entry[], pattern: RegExp): number {
  const fitting = (place: 0 | 1): number =>
    entries.filter(({ texts }) => texts[1] && pattern.test(texts[place])).length;
  return fitting(0) - fitting(1);
}

/** "Ida Moss - Gaffer - 555 0101", or "Gaffer: Ida Moss (ida@example.com)". */
export function readTypedCrew(lines: TypedLine[]): Table | undefined {
  const texts = gatherCards(lines);
  const entries = texts.map(entryIn).map((entry) => (isPerson(entry) ? entry : undefined));
  const people = entries.filter((entry) => entry !== undefined);
  const isKnown = people.some((entry) => isReachable(entry) || hasRole(entry));
  if (!areEnough(people, lines) || (!isKnown && headingCount(texts.slice(0, 1), 'crew') > 0)) return undefined;

  // One mail may give its crew as "Role: Name" and its cast as "Name - Part".
  const [afterDash, afterColon] = [false, true].map((hasColon) => {
    const alike = people.filter((entry) => entry.hasColon === hasColon);
    return (lean(alike, CREW_ROLE) || -lean(alike, BARE_NAME) || Number(hasColon)) > 0;
  });
  // Where most have a role, what follows a comma is one too, however unusual.
  const hasRoles = people.filter((entry) => entry.texts[1]).length * 2 >= people.length;
  const [start, end] = [entries.findIndex(Boolean), entries.findLastIndex(Boolean)];
  const signOff = texts.findIndex((text, row) => row > end && /[,!]$|^(thanks|cheers|best|regards)/i.test(text));
  const rows = texts.map((text, row) => {
    const entry = entries[row];
    if (entry) {
      const [first = '', second = ''] =
        hasRoles && !entry.texts[1] ? entry.texts[0].split(/, (?![^(]*\))(.+)/) : entry.texts;
      const nameIsSecond = second ? (entry.hasColon ? afterColon : afterDash) : hasRole(entry);
      return [...(nameIsSecond ? [second, first] : [first, second]), ...Object.values(entry.details), entry.notes];
    }
    if (row > start && (signOff < 0 || row < signOff) && BARE_NAME.test(text)) return [text];
    // With its colon, "Here is the crew:" would head a department.
    return ['', '', '', '', '', text.split(' ').length > 2 ? text.replace(/:$/, '') : text];
  });
  const isSure = people.some(hasRole) || people.every((entry) => !entry.texts[1]);
  const doubt = isSure ? undefined : 'No role is one of the trade’s usual ones. Check which column holds the names.';
  return { rows, typed: { fields: ['personName', 'role', ...Object.keys(DETAILS), 'notes'], doubt } };
}
