import type { Table } from '../files/table';
import type { SheetKind } from '../sheets/sheets';
import { CREW_ROLE } from '../sheets/trade-words';
import { asRemark } from '../typed/crew';
import { readTyped } from '../typed/read-typed';
import { contactsIn, hasName, isName, phonesIn } from './facts';
import type { LooseRow } from './line';
import { isSentence, loneText } from './sift-rows';

const MAX_ROLE_LINES = 24;
const MAX_CARD_LINES = 7;

/** "Guests (on camera)" has the form of a person. In bold, over people who are not, it is a head. */
function restoreHeads({ rows }: Table, source: Table): void {
  const boldIn = (row: number): string | undefined =>
    [loneText({ cells: source.rows[row] ?? [] })].find((text) => text && source.emphasised?.has(text));
  const reachable = [...rows.keys()].filter((row) => rows[row]?.[0] && contactsIn(rows[row].join(' '))[0]);
  if (reachable.length < 2 || reachable.some(boldIn)) return;
  for (const row of rows.keys()) if (boldIn(row) && rows[row]?.some(Boolean)) rows[row] = asRemark(boldIn(row) ?? '');
}

/** Under "Models", a name between two contacts opens the next person's lines. */
function cardStarts(details: string[]): number[] {
  const contacts = details.map((text) => Boolean(contactsIn(text)[0]));
  return [...details.keys()].filter(
    (at) =>
      at === 0 ||
      (contacts[at - 1] && isName(details[at]?.split(' (')[0]?.trim() ?? '') && phonesIn(details[at + 1] ?? '')[0]),
  );
}

function isOnePerson(details: string[]): boolean {
  const contacts = details.filter((text) => contactsIn(text)[0]);
  return (
    details.length <= MAX_CARD_LINES &&
    hasName(details[0] ?? '') &&
    contacts.length > 0 &&
    contacts.length < 4 &&
    !contacts.slice(1).some(hasName)
  );
}

/** A vendor list sets each role in bold, over a person's lines. This puts all of each card on its first plain line. */
function joinCardsUnderRoles(lines: string[], { emphasised }: Table): void {
  const isBold = (text = ''): boolean => Boolean(emphasised?.has(text.trim()));
  const cards = lines.flatMap((role, head) => {
    const below = isBold(role) && !contactsIn(role)[0] ? [...lines.slice(head + 1, head + 1 + MAX_ROLE_LINES), ''] : [];
    const all = below.slice(
      0,
      below.findIndex((text) => !text.trim() || isBold(text)),
    );
    const people = cardStarts(all).map((at, place, starts) => ({
      head,
      row: head + 1 + at,
      role: role.trim(),
      details: all.slice(at, starts[place + 1]),
    }));
    return people.every(({ details }) => isOnePerson(details)) ? people : [];
  });
  if (cards.length < 3 || cards.filter(({ role }) => CREW_ROLE.test(role)).length * 3 < cards.length) return;
  for (const { head, row, role, details } of cards) {
    const own = details.filter((text) => !isSentence(text) || contactsIn(text)[0] || text === details[0]);
    const [name = '', ...rest] = own.map((text) => text.trim().replaceAll(' | ', ' - '));
    const card = `${role.replace(':', '')}: ${[name.replace(', ', ' - '), ...rest].join(' - ')}`;
    lines[head] = '';
    lines.splice(row, details.length, ...details.map((text, at) => (at === 0 ? card : own.includes(text) ? '' : text)));
  }
}

/** A document's paragraphs, or a sheet with a line in each row, read as a typed list. */
export function asTypedLines(table: Table, loose: LooseRow[], kind: SheetKind): Table | undefined {
  const lines = table.rows.map(() => '');
  for (const { row, cells } of loose) {
    const indent = ' '.repeat(table.indents?.[row] ?? 0);
    const texts = cells.filter(Boolean);
    // The lines under a block's title are its details.
    const lineBreak = (at: number): string => (kind === 'schedule' && at === texts.length - 1 ? `\n${indent} ` : ' - ');
    lines[row] = indent + texts.map((text, at) => text.replaceAll('\n', lineBreak(at))).join(' - ');
  }
  if (kind === 'crew') joinCardsUnderRoles(lines, table);
  const holdsLists = (cells: string[]): boolean =>
    kind === 'shots' && cells.filter((cell) => cell.includes('\n')).length > 1;
  const wide = loose.filter(({ cells }) => cells.filter(Boolean).length > 2 || holdsLists(cells));
  // A letterhead's phone says nothing of the table below it.
  const body = loose.filter(
    (each) => each.row >= (wide[0]?.row ?? -1) || !(loneText(each) || each.cells[0]?.includes(':')),
  );
  // Columns mean nothing where a long name pushes a tabbed line along, or where most lines are prose.
  const phones = body.map(({ cells }) => cells.flatMap((cell, at) => (kind === 'crew' && phonesIn(cell)[0] ? at : [])));
  const isRagged =
    table.indents &&
    (new Set(phones.flat()).size > 1 || (kind === 'crew' && wide.length * 2 < loose.length)) &&
    phones.every(({ length }) => length < 2);
  const typed = isRagged || wide.length * 4 < loose.length ? readTyped(lines.join('\n'), kind) : undefined;
  if (typed && kind === 'crew') restoreHeads(typed, table);
  return typed?.typed && { ...typed, name: table.name, numbers: table.numbers, emphasised: table.emphasised };
}
