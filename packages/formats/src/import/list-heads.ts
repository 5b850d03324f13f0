import type { Region, Table } from '../files/table';
import { KINDS } from '../sheets/headings';
import type { SheetKind } from '../sheets/sheets';
import { hasDigit, mentions, oneOf, type TextTest, wordsOf } from '../sheets/words';
import { loneText } from './sift-rows';

const MAX_HEAD_WORDS = 4;
const namesEveryone = mentions('crew, team, contact, list, sheet');
const TITLES: Partial<Record<SheetKind, TextTest>> = {
  crew: oneOf('crew, contacts, key contacts, team, vendors, suppliers'),
  schedule: oneOf('schedule, shooting schedule, timeline, timings, running order, run of show, itinerary'),
  locations: oneOf('locations, venues, addresses'),
};

/** What a row that is only a title, such as "Schedule", says is below it. */
export function kindOfTitle(cells: readonly string[] = []): SheetKind | undefined {
  const [title, more] = cells.filter(Boolean);
  return title && !more ? KINDS.find((kind) => TITLES[kind]?.(title.replace(':', ''))) : undefined;
}

/** The few words over one of a sheet's lists of people, unless they are the sheet's title. */
export function headOver({ rows }: Table, { top, left, right }: Region): string | undefined {
  const title = loneText({ cells: rows.find((cells) => cells.some(Boolean)) ?? [] });
  const [head = ''] = [top, top - 1].flatMap(
    (row) => loneText({ cells: rows[row]?.slice(left, right + 1) ?? [] }) ?? [],
  );
  const isHead =
    head && head !== title && wordsOf(head).length <= MAX_HEAD_WORDS && !hasDigit(head) && !namesEveryone(head);
  return isHead ? head : undefined;
}
