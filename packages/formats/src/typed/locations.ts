import type { Table } from '../files/table';
import { clocksIn, contactsIn, hasStreet } from '../import/facts';
import { DAY_NUMBER } from '../sheets/dates';
import { candidatesFor } from '../sheets/headings';
import { cardIn, isShouted } from '../sheets/text-cells';
import { CREW_ROLE, STREET } from '../sheets/trade-words';
import { startsInLowerCase } from '../sheets/words';
import { isMostlyList, type TypedLine } from './lines';

const SHAPES = [/^(\D.*?)(?:[,:]| [-–—]) (\d+[a-z]? .*)/i, /^(.+?)(?:,| [-–—]) (.*\d.*)/, /^(.+?): (.*\d.*)/];

const CARD_FIELDS = ['name', 'address', 'onSiteContactName', 'onSiteContactPhone', 'parking', 'hospital', 'notes'];

const isAddress = (text = ''): boolean => !text.includes(':') && (STREET.test(text) || text.includes(', '));
const isName = (text = ''): boolean => text !== '' && !text.includes(':') && !isAddress(text) && !DAY_NUMBER.test(text);

/** A day sheet lists its people and its times beside its places. */
const isOfTheDay = (text = ''): boolean =>
  !hasStreet(text) && !cardIn(text) && Boolean(clocksIn(text)[0] || (contactsIn(text)[0] && CREW_ROLE.test(text)));

/** "Park on the street" is no line of an address. */
const isDirection = (text: string): boolean => text.split(' ').filter(startsInLowerCase).length > 1;

/** A paragraph for each place: its name, its address, and lines such as "Parking: village hall". */
function readCards(lines: TypedLine[]): Table | undefined {
  const texts = lines.map(({ text }) => text);
  const isNumberedHead = (row: number): boolean => Boolean(lines[row]?.isNumbered && !lines[row + 1]?.isListed);
  const opensCard = (row: number): boolean =>
    isName(texts[row]) &&
    isAddress(texts[row + 1]) &&
    ((isNumberedHead(row) && !SHAPES[0]?.test(texts[row + 2]?.split(':').at(-1) ?? '')) ||
      ((!isAddress(texts[row - 1]) || isDirection(texts[row - 1] ?? '')) && !SHAPES[0]?.test(texts[row + 1] ?? '')));
  // One such line alone may be the title of a list of addresses.
  const starts = [...texts.keys()].filter(opensCard);
  if (starts.length < 2 || !starts.some((row) => STREET.test(texts[row + 1] ?? ''))) return undefined;
  let card: string[] | undefined;
  const rows = texts.map((text, row) => {
    if (opensCard(row) || !text) {
      card = text ? CARD_FIELDS.map((field) => (field === 'name' ? text : '')) : undefined;
      return card ?? [];
    }
    const [label = '', ...value] = text.includes(': ')
      ? text.split(': ')
      : [contactsIn(text)[0] ? 'Contact' : card?.[1] && isDirection(text) ? 'Notes' : 'Address', text];
    const at = CARD_FIELDS.indexOf(candidatesFor(label, 0, 'locations')[0]?.column.field ?? '');
    const isHead = opensCard(row + 1) && !text.includes(': ') && !isDirection(text);
    if (!card || isHead) return [...CARD_FIELDS.map(() => ''), text];
    const [place, detail] = at < 1 ? [CARD_FIELDS.indexOf('notes'), text] : [at, value.join(': ')];
    card[place] = [card[place], detail].filter(Boolean).join(', ');
    return [];
  });
  const fields = CARD_FIELDS.map((field, at) => (rows.some((cells) => cells[at]) ? field : undefined));
  return { rows, typed: { fields } };
}

/** "The Mill, 1 Weir Rd, Leeds". */
export function readTypedLocations(lines: TypedLine[]): Table | undefined {
  const cards = readCards(lines);
  if (cards) return cards;
  const entries = lines.map(({ text }) =>
    isOfTheDay(text) ? undefined : SHAPES.map((shape) => shape.exec(text)?.slice(1)).find(Boolean),
  );
  if (
    !isMostlyList(
      entries,
      lines.filter(({ text }) => !isOfTheDay(text)),
    )
  )
    return undefined;
  const start = entries.findIndex(Boolean);
  const isRemark = (text: string, row: number): boolean =>
    row < start ||
    isOfTheDay(text) ||
    isOfTheDay(lines[row + 1]?.text) ||
    (isShouted(text) && Boolean(entries[row + 1])) ||
    /[,:!]$/.test(text);
  const rows = lines.map(({ text }, row) => entries[row] ?? (isRemark(text, row) ? ['', '', '', text] : [text]));
  // A name and a number under a place are its contact.
  for (const [row, { text }] of lines.entries())
    if (entries[row - 1] && rows[row - 1]?.length === 2 && cardIn(text))
      rows.splice(row - 1, 2, [...(rows[row - 1] ?? []), text], []);
  return {
    rows,
    strays: lines.flatMap(({ text }, row) => (!entries[row] && row > start && text.endsWith('.') ? row : [])),
    typed: { fields: ['name', 'address', 'onSiteContactName'] },
  };
}
