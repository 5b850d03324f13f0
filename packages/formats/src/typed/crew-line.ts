import { BORN_ON } from '../sheets/minors';
import { PHONE_NUMBER } from '../sheets/text-cells';
import { CREW_ROLE, isParticular, relationIn, suggestsAChild } from '../sheets/trade-words';
import { hasDigit, oneOf, opensWith, startsInLowerCase } from '../sheets/words';
import { DASH } from './lines';

export const BARE_NAME = /^\p{Lu}\p{Ll}[^\s:]*( (?:\p{Ll}{2,3} )*\p{Lu}[^\s:]*){1,3}( \(.*\))?$/u;
/** What makes a time or a figure something other than a call: "leaves at 3pm", "scene 2A", "$12.50". */
const NO_CALL = String.raw`\p{Sc}|\d[:.]|\d{3}[ -]|\b(?:until|till?|by|before|after|(?:leav|wrap|finish)\w*|out|off|scenes?|sc\.?|stage|room)(?: at| @|:)? `;
export const CALL_HEAD = /^(crew|unit|general)? ?(call( time)?)?$/i;
const isAboutPerson = opensWith('minor, child, kid, k, under, age, aged, she, he, they, tbc, tbd');
const isMailHeader = oneOf('from, to, cc, subject, date, sent');
/** These are known by their shape, wherever in the line they stand. */
export const DETAILS = {
  email: /(?:\be(?:-?mail:?|:) )?(?<![^\s<(,;:/])([^\s<>(),;:/@]+@[^\s<>(),;/]*\w)/i,
  birthDate: BORN_ON,
  phone: new RegExp(String.raw`(?:\b(?:(?:phone|tel|cell|mobile|mob|ph)[.:]?|[cmpt]:) ?)?(${PHONE_NUMBER})`, 'i'),
  callTime: new RegExp(
    String.raw`(?:(?:\b(?:call(?: time)?|in at|arrives|arriving|at):?|@) ?){0,2}\b(?=\d)(?<!${NO_CALL})(\d\d?(?:[:.h]\d\d)? ?[ap](?:\.?m\b\.?|\b)|\d\d?h\b|\d\d?[:.h]\d\d(?::00)?(?!\.?\d)|0\d{3}\b(?![ /]?\d{3}|-\d{3}[ -]?\d{2}))`,
    'iu',
  ),
};

export interface Entry {
  /** The name and the role, in the order of the line. */
  texts: [string, string];
  details: Record<string, string>;
  notes: string;
  hasColon: boolean;
}

/** `rest` has a line break where each detail stood. */
function textsIn(rest: string): string[] {
  const split = (separator: RegExp): string[] =>
    rest
      .split(separator)
      .map((part) => part.replace(/^[\s,/·–—-]+|[\s,/:·–—-]+$/g, ''))
      .filter((part) => /[\p{L}\d?]/u.test(part));
  const [first = '', ...others] = split(new RegExp(`${DASH.source}|: |(?<=[\\p{L})]) as (?=[\\p{Lu}"“])|\n`, 'u'));
  const [name = '', aside = ''] = first.split(' (');
  // The bracket held a contact too.
  if (aside && !first.includes(')') && BARE_NAME.test(name))
    return CREW_ROLE.test(aside) ? [name, aside, ...others] : [name, others[0] ?? '', aside, ...others.slice(1)];
  const isRole =
    CREW_ROLE.test(aside) ||
    (rest.split('\n')[0]?.includes(others[0] ?? '\n') === false && !hasDigit(aside) && !isAboutPerson(aside));
  if (
    first.endsWith(')') &&
    isRole &&
    BARE_NAME.test(name) &&
    ![name, ...others].some((text) => CREW_ROLE.test(text)) &&
    rest.includes('\n')
  )
    return [name, aside.slice(0, -1), ...others];
  // A comma or a bracket may be part of a name: "Moss, Ida", "Mia Lund (9)".
  const parts = split(/, | \/ |\n| \((?=[^()]+\)[\s,-]*$)|\)(?=[\s,-]*$)/);
  const hasRoleInFirst = CREW_ROLE.test(first) && BARE_NAME.test(parts[0] ?? '') && !CREW_ROLE.test(parts[0] ?? '');
  return hasRoleInFirst || (others.length === 0 && parts.some((part) => CREW_ROLE.test(part)))
    ? parts
    : [first, ...others];
}

/** Text that was copied from a PDF has only a space between its cells: "Key Grip Bea Tollan". */
function partRole(texts: string[], { email, phone }: Entry['details']): string[] {
  const [first = '', ...others] = texts;
  if (!(email || phone) || others.some((text) => BARE_NAME.test(text))) return texts;
  const words = first.split(' ');
  const splits = words.map((_, at) => [words.slice(0, at).join(' '), words.slice(at).join(' ')]);
  const found = splits.findLast(([role = '', name = '']) => CREW_ROLE.test(role) && BARE_NAME.test(name));
  return found ? [...found, ...others] : texts;
}

/** A guardian may follow a child's age with no dash: "Mia Lund (age 9) c/o Ann Lund". */
function partGuardian(text: string): string {
  const child = text.slice(0, relationIn(text)?.index ?? 0);
  const isWhole = child.endsWith(') ') || (child.endsWith(', ') && child.includes('(') === child.includes(')'));
  return isWhole && (hasDigit(child) || suggestsAChild(child)) ? `${child}- ${text.slice(child.length)}` : text;
}

export function entryIn(text: string): Entry {
  let rest = text;
  const details: Entry['details'] = {};
  for (const [field, shape] of Object.entries(DETAILS)) {
    details[field] = shape.exec(rest)?.[1] ?? '';
    rest = rest.replace(shape, '\n');
  }
  rest = partGuardian(rest).replace(/[(<[][\s,/]+[)>\]]/g, '\n');
  const [first = '', second = '', ...notes] = partRole(textsIn(rest), details);
  const isAside = second.startsWith('(') && !CREW_ROLE.test(second);
  return {
    texts: [first, isAside ? '' : second],
    details,
    notes: [isAside ? second : [], notes].flat().join(' - '),
    hasColon: text.startsWith(`${first}:`),
  };
}

export const isReachable = ({ details: { email, phone } }: Entry): boolean => Boolean(email || phone);
export const hasRole = ({ texts }: Entry): boolean => texts.some((text) => CREW_ROLE.test(text));

const endsSentence = (text: string): boolean => [...'.!?'].some((mark) => text.endsWith(mark));

/** A sentence may mention a job, but no part of it is a name. */
function isProse({ texts, notes }: Entry): boolean {
  const parts = [...texts, ...notes.split(' - ')].filter(Boolean);
  return (
    endsSentence(parts.at(-1) ?? '') &&
    !startsInLowerCase(texts[0]) &&
    parts.every((part) => part.split(' ').some(startsInLowerCase) && !BARE_NAME.test(part))
  );
}

/** "Gaffer: Ida Moss" is a person, and "Location: The Mill" or a sentence is not. */
export function isPerson(entry: Entry): boolean {
  const [first, second] = entry.texts;
  if (isMailHeader(first) || (first && CALL_HEAD.test(first + second)) || first.split(' ').length > 6) return false;
  if (isParticular(first) && !BARE_NAME.test(second)) return false;
  if (isReachable(entry) || entry.details.birthDate) return true;
  if (first.split(' ').filter(startsInLowerCase).length > 3 && !BARE_NAME.test(second)) return false;
  const [name = '', more = entry.details.callTime] = first.split(', ');
  if (!second) return BARE_NAME.test(name) && Boolean(more);
  if (isProse(entry)) return false;
  if (
    !entry.texts.some((text) => BARE_NAME.test(text)) &&
    !hasRole(entry) &&
    (second.split(' ').length > 6 || (endsSentence(second) && second.includes(' ')) || CALL_HEAD.test(second))
  )
    return false;
  return !entry.hasColon || hasRole(entry) || (BARE_NAME.test(second) && !isParticular(first));
}
