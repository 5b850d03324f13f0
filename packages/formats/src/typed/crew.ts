import type { Table } from '../files/table';
import { headingCount } from '../sheets/headings';
import { CREW_ROLE } from '../sheets/trade-words';
import { startsInLowerCase } from '../sheets/words';
import { gatherCards } from './crew-cards';
import { BARE_NAME, CALL_HEAD, DETAILS, type Entry, entryIn, hasRole, isPerson, isReachable } from './crew-line';
import { isMostlyList, type TypedLine, typedLine } from './lines';
import { opensWithTime } from './schedule';

const ADDRESS_LIST = /^\s*(?:(?:to|cc): )?(?:[^<>@\n]{0,100}<[^\s<>@]+@[^\s<>@]+>(?:[,;]\n?|\s*$)){2,}$/i;

/** "PAs: Bo Li, Cy Oh" as a line for each. */
function shareRole(line: string): string {
  const [role, ...names] = line.trimEnd().split(/: |,? (?:and|&|\+|\/) |, /);
  // After one role, a lone comma may as well come before a firm.
  const mayBeFirm = names.length === 2 && line.includes(names.join(', ')) && !role?.toLowerCase().endsWith('s');
  return !mayBeFirm && names.every((name) => BARE_NAME.test(name) && !CREW_ROLE.test(name))
    ? names.map((name) => `${role}: ${name}`).join('\n')
    : line;
}

/** Parts a mail's recipients into lines, and takes the bars in "Gaffer: Ida | 555 0101" for dashes. */
export function onePersonALine(text: string): string {
  if (ADDRESS_LIST.test(text)) return text.replace(/^\s*(to|cc): |"/gi, '').replace(/>[,;]\s*/g, '>\n');
  return text
    .replace(/^( {0,99}\w{2,20})s [-–—] (?=.{1,200} and )/gm, (opening, role) =>
      CREW_ROLE.test(role) ? `${role}s: ` : opening,
    )
    .replace(/^[^|:\n]{1,60}: .{1,500}$/gm, (line) => shareRole(line.replaceAll(' | ', ' - ')));
}

/** A call on a line of its own holds for the people below it, in a list that opens with one. */
function applyCallsBelow(entries: Entry[]): void {
  const isCall = ({ texts, details }: Entry): boolean => Boolean(details.callTime) && CALL_HEAD.test(texts.join(''));
  if (!entries.slice(0, entries.findIndex(isPerson)).some(isCall)) return;
  let call = '';
  for (const entry of entries) {
    if (isCall(entry)) call = entry.details.callTime ?? '';
    else if (isPerson(entry) || BARE_NAME.test(entry.texts[0])) entry.details.callTime ||= call;
    else if (entry.texts[0]) call = '';
  }
}

/** Above zero where the first texts fit the pattern more often than the second. */
function lean(entries: Entry[], pattern: RegExp): number {
  const fitting = (place: 0 | 1): number =>
    entries.filter(({ texts }) => texts[1] && pattern.test(texts[place])).length;
  return fitting(0) - fitting(1);
}

/** A line that can be read only one way keeps its own order, whatever that of the others. */
function hasRoleFirst(first: string, second: string): boolean | undefined {
  const areInOrder = (role: string, name: string): boolean =>
    CREW_ROLE.test(role) &&
    !BARE_NAME.test(role) &&
    (BARE_NAME.test(name) || !(name.includes(' ') || CREW_ROLE.test(name) || startsInLowerCase(name)));
  return areInOrder(first, second) || (areInOrder(second, first) ? false : undefined);
}

/** A timeline may stand with its vendors. "2:30 First Look" and the heads beside it then have the shape of people. */
function timelineRows(lines: TypedLine[], entries: (Entry | undefined)[]): number[] {
  const timed = lines.map(opensWithTime);
  const sure = entries.map((entry, row) => entry && (isReachable(entry) || (hasRole(entry) && !timed[row])));
  if (!sure.some((isSure, row) => isSure && !timed[row])) return [];
  const isEvent = (row: number): boolean => Boolean(timed[row]) && !sure[row];
  return [...lines.keys()].filter((row) => !sure[row] && [row - 1, row, row + 1].some(isEvent));
}

/** "Lookbook - Spring Line" has the shape of a person too, but no role or contact, and stands apart above the list. */
function titleRows(entries: (Entry | undefined)[]): number[] {
  const first = entries.findIndex((entry) => entry && (isReachable(entry) || hasRole(entry)));
  const gap = entries.findLastIndex((entry, row) => !entry && row < first);
  return [...entries.keys()].filter((row) => row < gap && entries[row]);
}

/** The cells of a line that is no person. */
export const asRemark = (text: string): string[] => ['', '', '', '', '', text];

/** "Ida Moss - Gaffer - 555 0101", or "Gaffer: Ida Moss (ida@example.com)". */
export function readTypedCrew(lines: TypedLine[]): Table | undefined {
  const { texts, isSure: areCardsSure } = gatherCards(lines);
  const written = texts.map(entryIn);
  applyCallsBelow(written);
  const entries = written.map((entry) => (isPerson(entry) ? entry : undefined));
  const people = entries.filter((entry) => entry !== undefined);
  const isKnown = people.some((entry) => hasRole(entry) || Object.values(entry.details).some(Boolean));
  if (!isMostlyList(people, texts.map(typedLine)) || (!isKnown && headingCount(texts.slice(0, 1), 'crew') > 0))
    return undefined;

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
      const nameIsSecond = second
        ? (hasRoleFirst(first, second) ??
          (entry.texts[1] ? (entry.hasColon ? afterColon : afterDash) : CREW_ROLE.test(first)))
        : hasRole(entry);
      return [...(nameIsSecond ? [second, first] : [first, second]), ...Object.values(entry.details), entry.notes];
    }
    if (row > start && (signOff < 0 || row < signOff) && BARE_NAME.test(text)) return [text];
    // A sentence such as "Here is the crew:" loses its colon, or it would be read as a department.
    return asRemark(text.split(' ').length > 2 ? text.replace(/:$/, '') : text);
  });
  const isSure = areCardsSure && (people.some(hasRole) || people.every((entry) => !entry.texts[1]));
  const doubt = isSure ? undefined : 'The names are hard to tell from the roles.';
  const timeline = timelineRows(lines, entries);
  const events = timeline.filter((row) => written[row]?.details.callTime);
  // A run of times is the day's schedule, unless it could be a list of calls.
  const isSchedule =
    events.length > 2 &&
    events.filter((row) => BARE_NAME.test(written[row]?.texts[0] ?? '')).length * 2 < events.length;
  if (isSchedule) for (const row of timeline) rows[row] = asRemark(texts[row] ?? '');
  // Among people who can all be reached, a bare name may be a firm or a heading.
  const bare =
    people.length > 2 && people.every(isReachable) ? [...rows.keys()].filter((row) => rows[row]?.length === 1) : [];
  return {
    rows,
    strays: [...titleRows(entries), ...(isSchedule ? [] : timeline), ...bare],
    typed: { fields: ['personName', 'role', ...Object.keys(DETAILS), 'notes'], doubt, lines: texts },
  };
}
