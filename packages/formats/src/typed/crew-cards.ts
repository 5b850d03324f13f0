import { groupBy, sortBy, sum } from '@shootday/core';
import { isShouted } from '../sheets/text-cells';
import { CREW_ROLE, isFirm } from '../sheets/trade-words';
import { oneOf, startsInLowerCase, wordsOf } from '../sheets/words';
import { BARE_NAME, entryIn, hasRole, isReachable } from './crew-line';
import type { TypedLine } from './lines';

const MAX_TEXTS = 3;
const isContact = oneOf('contact, contact name, contact person, name');

/** A person's role, phone and email may each have a line, as under a signature. They go up to the name's. */
function gatherDetails(texts: string[]): void {
  for (let row = texts.length - 1; row > 0; row--) {
    const [entry, above = ''] = [entryIn(texts[row] ?? ''), texts[row - 1]];
    const [first, second] = entry.texts;
    const firm = entryIn(above);
    // "Florist - Petal & Pine", and then "Contact: Ida Moss".
    if (entry.hasColon && isContact(first) && firm.texts[0] && !isReachable(firm)) {
      const [trade, name] = sortBy(firm.texts, (text) => Number(!CREW_ROLE.test(text)));
      texts.splice(
        row - 1,
        2,
        [trade + (texts[row] ?? '').slice(first.length), name, firm.notes, firm.details.callTime]
          .filter(Boolean)
          .join(' - '),
        '',
      );
      continue;
    }
    const isAside =
      (startsInLowerCase(first) || first.startsWith('(')) &&
      firm.texts.some((text) => BARE_NAME.test(text)) &&
      !isReachable(firm);
    const lacksName = !first || isAside || (!second && hasRole(entry) && BARE_NAME.test(above));
    if (
      !above ||
      !(
        isReachable(entry) ||
        entry.details.birthDate ||
        (entry.details.callTime && isReachable(firm) && !firm.texts[0])
      ) ||
      !lacksName
    )
      continue;
    if (Object.entries(entryIn(above).details).every(([field, detail]) => !detail || !entry.details[field]))
      texts.splice(row - 1, 2, `${above} - ${texts[row]}`, '');
  }
}

/** "Mornings only.", and not "Stem & Co." */
const endsASentence = (text: string): boolean => text.endsWith('.') && text.split(' ').some(startsInLowerCase);

/** "Director / Producer". */
const areRoles = (text: string): boolean =>
  CREW_ROLE.test(text) &&
  text.split(' / ').every((part) => (CREW_ROLE.test(part) || !part.includes(' ')) && entryIn(part).texts[0] === part);
/** "CAMERA" or "Contributors". */
const namesAGroup = (text: string): boolean => isShouted(text) || (text.endsWith('s') && !text.includes(' '));

/** The rows of each run of bare texts that stands over a line of contacts. */
function stacksIn(texts: string[]): number[][] {
  const entries = texts.map(entryIn);
  const isBare = (row: number): boolean =>
    Boolean(texts[row]) &&
    (entries[row]?.texts[0] === texts[row] || areRoles(texts[row] ?? '')) &&
    !endsASentence(texts[row] ?? '');
  const stacks = entries.flatMap((entry, row) => {
    const stack: number[] = [];
    if (entry.texts[0] || !isReachable(entry)) return [];
    for (let above = row - 1; isBare(above) && stack.length < MAX_TEXTS; above--) stack.unshift(above);
    return stack.length > 0 ? [stack] : [];
  });
  // A line more than the others have is a title or a department.
  const depth = sortBy(stacks, ({ length }) => length)[(stacks.length - 1) >> 1]?.length ?? 0;
  const isWhole = ([top = 0]: number[]): boolean => texts[top - 1] === '' && !namesAGroup(texts[top] ?? '');
  return stacks.map((stack) => (isWhole(stack) ? stack : stack.slice(-depth))).filter(({ length }) => length > 1);
}

function likenessToName(text: string, contacts: string): number {
  const [mailbox = ''] = entryIn(contacts).details.email?.toLowerCase().split('@') ?? [];
  const signs = [
    BARE_NAME.test(text),
    mailbox.startsWith(wordsOf(text)[0] ?? ' '),
    !isFirm(text),
    !CREW_ROLE.test(text),
    !isShouted(text),
  ];
  return sum(signs, Number);
}

/** Cards of one length share their order, so they vote on it. It says whether the vote was clear. */
function joinStacks(texts: string[], stacks: number[][]): boolean {
  const cards = stacks.map((rows) => texts.slice(rows[0], (rows.at(-1) ?? 0) + 3));
  const places = [...(stacks[0] ?? []).keys()];
  const asName = places.map((at) =>
    sum(cards, (card) => likenessToName(card[at] ?? '', card.slice(places.length).join(' '))),
  );
  const name = asName.indexOf(Math.max(...asName));
  const others = sortBy(
    places.filter((at) => at !== name),
    (at) => sum(cards, ({ [at]: text = '' }) => Number(isFirm(text)) - 2 * Number(CREW_ROLE.test(text))),
  );
  for (const [index, rows] of stacks.entries()) {
    const [own, role, ...rest] = [name, ...others].map((at) => cards[index]?.[at]);
    for (const row of rows) texts[row] = row === rows.at(-1) ? [`${role}: ${own}`, ...rest].join(' - ') : '';
  }
  return name === asName.lastIndexOf(asName[name] ?? 0);
}

/** The lines, with all that is said of one person on one. */
export function gatherCards(lines: TypedLine[]): { texts: string[]; isSure: boolean } {
  const texts = lines.map(({ text }) => text);
  const votes = [...groupBy(stacksIn(texts), ({ length }) => length).values()].map((stacks) =>
    joinStacks(texts, stacks),
  );
  gatherDetails(texts);
  return { texts, isSure: votes.every(Boolean) };
}
