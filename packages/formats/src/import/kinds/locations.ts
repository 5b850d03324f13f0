import { HEADER_DEPTH } from '../../files/limits';
import { BLANK } from '../../sheets/cell-type';
import { DAY_NUMBER } from '../../sheets/dates';
import { isHeadingWord, spelling } from '../../sheets/headings';
import { STREET } from '../../sheets/trade-words';
import { hasDigit, opensWith } from '../../sheets/words';
import { entryIn } from '../../typed/crew-line';
import { clocksIn, hasStreet, phonesIn } from '../facts';
import { labelledAs } from '../labelled-lines';
import type { Line } from '../line';
import { listed, quoted, quoteRows, titleOf } from '../quoting';
import type { Mapping } from '../reading';
import { loneText } from '../sift-rows';
import type { KindRules, Worksheet } from '../worksheet';

/** One column often gives both who to call and their number. */
function splitContact({ values }: Line): void {
  const text = String(values.onSiteContactName ?? values.onSiteContactPhone ?? '');
  if (phonesIn(text).length !== 1 || clocksIn(text)[0]) return;
  const { texts, notes, details } = entryIn(text);
  if (texts[0])
    Object.assign(values, {
      onSiteContactName: [...texts, notes, details.email].filter(Boolean).join(', ').replace(', . ', '. '),
      onSiteContactPhone: details.phone,
    });
}

/** A call sheet sets the address under the name. */
function splitAddress({ values }: Line): void {
  const written = String(values.name);
  const words = written.split(' ');
  // A printed page may have lost the line break before a street and its town.
  const street = words.findIndex(
    (_, at) => at > 1 && STREET.test(words.slice(at).join(' ')) && words.slice(at).join('').includes(','),
  );
  const text =
    street < 0 || written.includes('\n')
      ? written
      : `${words.slice(0, street).join(' ')}\n${words.slice(street).join(' ')}`;
  const [name, ...address] = text.replace(',\n', '\n').split('\n');
  if (address.length > 0) Object.assign(values, { name, address: address.join('\n') });
}

/** Or it sets the address in the next row. A list that opens with an address, or has two in a row, is one of addresses. */
function joinAddressRows(sheet: Worksheet): void {
  const isAddress = (line: Line): boolean => hasStreet(sheet.text(line, 'name').split(',')[0] ?? '');
  const pairs = sheet.lines.flatMap((line, at) => (isAddress(line) ? { line, above: sheet.lines[at - 1] } : []));
  if (pairs.some(({ line, above }) => above?.row !== line.row - 1 || hasStreet(sheet.text(above, 'name')))) return;
  const message = `These are read as the address of the row above: ${quoteRows(pairs.map(({ line }) => line))}.`;
  if (!pairs[0] || !sheet.assume('second rows', message, 'Keep the rows apart')) return;
  for (const { line, above } of pairs)
    for (const [field, value] of Object.entries(line.values)) {
      if (!above || !value || above.values[field] === value) continue;
      const first = above.values[field];
      above.values[field] =
        typeof first === 'string' ? [first, value].join(field === 'name' ? '\n' : ', ') : (first ?? value);
    }
  const joined = new Set(pairs.map(({ line }) => line));
  sheet.setAside((line) => joined.has(line) && 'it is read as the address of the location above');
}

/** A call sheet gives these on lines of their own, around its table of locations. */
const SHARED = ['hospital', 'parking'];
const namesHospital = opensWith('nearest hospital, nearest a e, nearest er');

function applyLabelledLines(sheet: Worksheet): void {
  const isLabelled = (line: Line): boolean =>
    Boolean(loneText(line) || namesHospital(sheet.text(line, 'name'))) &&
    SHARED.some((field) => labelledAs(field, [line]).length > 0);
  sheet.leaveOut((line) => isLabelled(line) && 'it is about the locations beside it');
  const around = sheet.rowsLeftOut().slice(0, HEADER_DEPTH);
  for (const field of SHARED) {
    const texts = labelledAs(field, around);
    const isShared = texts[0] && (sheet.lines.length === 1 || (field === 'hospital' && texts.length === 1));
    const message = `${titleOf(sheet, field)} is taken from outside the table: ${listed(texts, quoted)}.`;
    if (
      isShared &&
      sheet.lines.some(({ values }) => !values[field]) &&
      sheet.assume(`shared ${field}`, message, BLANK.label)
    )
      for (const { values } of sheet.lines) values[field] ??= texts.join('; ') || undefined;
  }
}

/** With no other column for them, "Where" heads the names. */
function findNames(mapping: Mapping, headings: string[]): Mapping {
  const at = headings.findIndex((heading) => spelling(heading) === 'where');
  return at < 0 || mapping.includes('name') ? mapping : mapping.with(at, 'name');
}

/** Whatever stands between a street and its postcode is part of the address. */
function findAddressParts(mapping: Mapping, headings: string[]): Mapping {
  const [street, end] = [mapping.indexOf('address'), mapping.indexOf('postcode')];
  const at = mapping.findIndex((field, index) => !field && headings[index] && index > street && index < end);
  return street < 0 || at < 0 || mapping.includes('addressLine') ? mapping : mapping.with(at, 'addressLine');
}

export const locations: KindRules = {
  names: ['name'],
  adjust: (mapping, headings) => findAddressParts(findNames(mapping, headings), headings),
  telling: ['address', 'city', 'postcode', 'parking', 'hospital', 'lat', 'coordinates'],
  worthOf(row, place, sheet) {
    const isKept = (field: string): boolean =>
      sheet.isUndone(`shared ${field}`) ||
      labelledAs(field, [row]).every((text) => sheet.lines.some(({ values }) => String(values[field]).includes(text)));
    if (SHARED.some((field) => labelledAs(field, [row]).length > 0))
      return !SHARED.every(isKept) && 'a hospital or parking';
    return place !== 'above' && row.cells.some(hasStreet) && 'an address';
  },
  isPlain: ({ values: { address = '', notes } }, { table }) =>
    Boolean(table.typed) && !notes && hasStreet(String(address)),
  looksRight: ({ name = '', address = '' }) =>
    (hasDigit(String(address)) || String(address).includes(',')) &&
    !String(address).startsWith(String(name)) &&
    !String(name).includes(':') &&
    !isHeadingWord(String(name)),
  isSection: (text, field, { table, heads }) =>
    (!field || heads.has(text) || DAY_NUMBER.test(text)) && !table.typed && !text.includes(':'),
  finish(sheet) {
    if (!sheet.has('address')) joinAddressRows(sheet);
    applyLabelledLines(sheet);
    if (sheet.table.typed) sheet.leaveOut(({ values }) => !values.name && 'it names no place');
    for (const line of sheet.lines) {
      if (!sheet.has('address')) splitAddress(line);
      const { name, addressStart, address, addressLine, city, region, postcode, coordinates } = line.values;
      line.values.address =
        [addressStart, address, addressLine, city, [region, postcode].filter(Boolean).join(' ')]
          .filter(Boolean)
          .join(', ')
          .replace(/,? *\n\s*/g, ', ') || undefined;
      if (Array.isArray(coordinates)) {
        line.values.lat ??= Number(coordinates[0]);
        line.values.lng ??= Number(coordinates[1]);
      }
      if (!line.values.onSiteContactName || !line.values.onSiteContactPhone) splitContact(line);
      if (!name) sheet.ask(line, 'name', 'The location has no name.');
    }
    // Among a page's tables, any with a Name column would pass.
    if (
      sheet.table.region &&
      sheet.heading('name').toLowerCase() === 'name' &&
      !sheet.lines.some(({ values }) => values.address || values.lat)
    )
      sheet.askOnce('no addresses', 'No row has an address, so these may not be places.', 'They are places');
  },
};
