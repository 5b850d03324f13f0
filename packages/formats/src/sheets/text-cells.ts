import { BLANK, type CellType, Doubt, offerOf } from './cell-type';
import { WHOLE_DATE } from './dates';
import { oneOf, wordsOf } from './words';

/** Letters and digits only, so that "E-mail:" and "email" compare equal. */
export function squash(text: string): string {
  return wordsOf(text).join('');
}

export function isShouted(text: string): boolean {
  return /\p{Lu}{3}/u.test(text) && text === text.toUpperCase();
}

/** A time, an amount, a phone number or an email address, as against words. */
export function isFigure(cell: string): boolean {
  if (cell.includes('@') && !cell.includes(' ')) return true;
  return /^\W{0,2}\d/.test(cell) && (cell.match(/\p{L}/gu)?.length ?? 0) <= Math.max(2, cell.length / 2);
}

export const text: CellType = { look: 'text', takesAnyText: true, reader: () => (cell) => cell, write: String };

export const PHONE_NUMBER = String.raw`(?!${WHOLE_DATE})(?:\+|\((?=\d{2,5}\))|\b(?![1-9]\d?\)))\d(?:(?! \(\d\d?[.:ap ])[ ()./–-]{0,2}\d){6,19}(?![\d:]| ?[ap]m\b)(?: ?(?:x|ext)\.? ?\d+)?`;
const PHONE = new RegExp(PHONE_NUMBER);
export const ADDRESS = /(?<![^\s<>(),;:/"])[^\s<>(),;:/"@]+@[^\s<>(),;:/"@]+\.[a-z]{2,}(?![\w@])/gi;

/** Google Contacts joins a person's addresses or numbers with “:::”, the main one first. */
const mainOne = (cell: string): string => cell.split(':::')[0]?.trimEnd() ?? '';

export const email: CellType = {
  look: 'text',
  write: String,
  reader: () => (cell) => {
    const [first, ...others] = new Set(mainOne(cell).toLowerCase().match(ADDRESS));
    if (!first) return new Doubt('is not an email address', [], cell.indexOf('@') > 0 ? undefined : BLANK);
    const offers = [first, ...others].map(offerOf);
    return others.length === 0 ? first : new Doubt('holds more than one address', offers, offers[0]);
  },
};

export const phone: CellType = {
  look: 'text',
  write: String,
  reader: () => (cell) =>
    /^\d[.,]\d+e\+?\d+$/i.test(cell)
      ? new Doubt('is a phone number that a spreadsheet has rounded')
      : mainOne(cell)
          .replace(/^(tel:|')/i, '')
          .replace(/^(\d{7,})\.0$/, '$1'),
};

/** Names parted by semicolons, or where the column has none, by commas. */
export const list: CellType = {
  look: 'list',
  write(value) {
    const names = [value].flat().join('; ');
    return names.includes(',') && !names.includes(';') ? `${names};` : names;
  },
  reader({ texts }) {
    const separator = texts.some((cell) => cell.includes(';')) ? /[;\n]/ : /[,|\n]/;
    return (cell) => [...new Set(cell.split(separator).map((name) => name.trim()))].filter(Boolean);
  },
};

export const onePerson: CellType = {
  look: 'text',
  write: String,
  reader: () => (cell) => {
    const names = cell
      .split(/[,;&/\n]|\s(?:and|\+)\s/)
      .map((name) => name.trim())
      .filter(Boolean);
    const offers = names.map(offerOf);
    return names.length < 2 ? cell : new Doubt(`names ${names.length} people, and a shot has one shooter`, offers);
  },
};

/** A name that is followed in its cell by a phone, an email or both, and by nothing else. */
export function cardIn(cell: string): { name: string; email?: string; phone?: string } | undefined {
  const address = cell.match(ADDRESS)?.[0];
  const number = cell.replace(ADDRESS, '').match(PHONE)?.[0];
  const details = [address, number].filter((detail) => detail !== undefined);
  if (details.length === 0) return undefined;
  const start = Math.min(...details.map((detail) => cell.indexOf(detail)));
  const rest = details.reduce((left, detail) => left.replace(detail, ''), cell.slice(start));
  const name = /^"?(\p{L}[^\d\n]{0,100}?)[\s"<(,;:/–—-]*$/u.exec(cell.slice(0, start))?.[1];
  return name && !squash(rest) ? { name, email: address?.toLowerCase(), phone: number } : undefined;
}

const isInitials = oneOf('hmu, hmc, vtr, vt, vfx, sfx, av, ad, dit, bts, lx, g&e, ob, uk, us');

/** "CAMERA" as "Camera". Initials such as "HMU" stay. */
export function inSentenceCase(section: string): string {
  return isShouted(section) && /\p{L}{4}|^ART$/u.test(section)
    ? section
        .split(' ')
        .map((word, at, words) => {
          const kept = isInitials(word)
            ? word.length
            : Number(at === 0 || [...'.)-–:'].some((mark) => words[at - 1]?.endsWith(mark)));
          return word.slice(0, kept) + word.slice(kept).toLowerCase();
        })
        .join(' ')
    : section;
}
