import { fold } from '@shootday/core';
import { type CellType, Doubt, offerOf } from './cell-type';

/** Letters and digits only, so that "E-mail:" and "email" compare equal. */
export function squash(text: string): string {
  return fold(text).replace(/[^\p{L}\p{N}]/gu, '');
}

export function isShouted(text: string): boolean {
  return /\p{Lu}{3}/u.test(text) && text === text.toUpperCase();
}

export const text: CellType = { look: 'text', takesAnyText: true, reader: () => (cell) => cell, write: String };

const ADDRESS = /[^\s<>(),;:/"]+@[^\s<>(),;:/"]+\.[a-z]{2,}/gi;

/** Google Contacts joins a person's addresses or numbers with “:::”, the main one first. */
const mainOne = (cell: string): string => cell.replace(/ ?:::.*/s, '');

export const email: CellType = {
  look: 'text',
  write: String,
  reader: () => (cell) => {
    const [first, ...others] = new Set(mainOne(cell).toLowerCase().match(ADDRESS));
    if (!first) return new Doubt('is not an email address');
    const offers = [first, ...others].map(offerOf);
    return others.length === 0 ? first : new Doubt('holds more than one address', offers);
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

const YES =
  /^(y|yes|true|t|x|1|[✓✔☑✅★⭐*•×].?|ja|j|oui|si|sim|wahr|vrai|verdadero|must.*|high(est)?|essential|required|critical|key|a|p[01]|cast|talent)$/u;
const NO =
  /^(n|no|false|f|0|[☐✗✘❌]|nein|nee|non|nao|falsch|faux|falso|nice.*|optional|if time|should.*|could.*|low|med(ium)?|normal|[bc2-5]|p[2-5]|crew)$/u;

export const flag: CellType = {
  look: 'flag',
  write: (value) => (value ? 'yes' : 'no'),
  reader: () => (cell) =>
    YES.test(fold(cell)) ||
    (!NO.test(fold(cell)) &&
      new Doubt('is neither yes nor no', [
        { label: 'Yes', text: 'yes' },
        { label: 'No', text: 'no' },
      ])),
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
    const names = cell.split(/\s*[,;&/\n]\s*|\s(?:and|\+)\s/).filter(Boolean);
    const offers = names.map(offerOf);
    return names.length < 2 ? cell : new Doubt(`names ${names.length} people, and a shot has one shooter`, offers);
  },
};

/** One of a few values, each with its label and a pattern for its other spellings, squashed. */
function choice(options: readonly (readonly [value: string, label: string, spellings: RegExp])[]): CellType {
  const choices = options.map(([, label]) => label);
  const unknown = new Doubt(`is not one of ${choices.join(', ')}`, choices.map(offerOf));
  return {
    look: 'text',
    choices,
    write: (value) => options.find(([known]) => known === value)?.[1] ?? String(value),
    reader: () => (cell) => {
      const squashed = squash(cell);
      return options.find(([, , spellings]) => spellings.test(squashed))?.[0] ?? unknown;
    },
  };
}

export const blockType = choice([
  ['scene', 'Scene', /^(scenes?|shoot(ing)?|shot|filming)$/],
  [
    'setup',
    'Setup',
    /setup|^(prep|prelight|rig(ging)?|load(in|out)|getin|strike|packdown|lighting|rehearsals?|blocking|aufbau|installation|montaje)$/,
  ],
  ['crew_call', 'Crew call', /^((general)?crew|unit|general)?call(time)?$|^crewarriv(al|es?)$/],
  ['talent_call', 'Talent call', /^(talent|cast|artiste?s?|actors?)(call(time)?|arriv(al|es?))$/],
  ['lunch', 'Lunch', /^(crew)?lunch|^(meal(break)?|mittag(essen|spause)?|dejeuner|almuerzo|comida)$/],
  [
    'travel',
    'Travel',
    /^(travel(to.*|time)?|(co|company|unit|location)move.*|move|driveto.*|umzug|motivwechsel|deplacement|traslado)$/,
  ],
  [
    'wrap',
    'Wrap',
    /^(est(imated)?|crew|unit|day|camera|thatsa)?wrap(time)?$|^(endof(day|coverage)|(photo(graphy)?)?coverageends|taillights|drehschluss)$/,
  ],
]);

const LEADING_TYPE = /^(?:(?:crew|unit|talent|cast) call|wrap)(?= ?[,:;(&+/–—]| - )/i;

/** What a block's title says that it is: "Company move" is travel. Only the last row of a file can be wrap. */
export function typeFromTitle(title: unknown, mayBeWrap = false): string {
  const written = String(title ?? '');
  const type = blockType.reader({ heading: '', currency: '', texts: [] })(LEADING_TYPE.exec(written)?.[0] ?? written);
  return type instanceof Doubt || (type === 'wrap' && !mayBeWrap) ? 'scene' : String(type);
}

export const setting = choice([
  ['INT', 'INT', /^(i|int|interior|interieur|inside|indoors?|innen)$/],
  ['EXT', 'EXT', /^(e|ext|est|exterior|exterieur|outside|outdoors?|aussen)$/],
  ['INT/EXT', 'INT/EXT', /^(ie|ei|intext|extint|interiorexterior|both)$/],
]);
