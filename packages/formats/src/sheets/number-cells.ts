import { type DecimalMark, decimalMarksOf, formatMoney, formatPages, parseMoney, plainAmount } from '@shootday/core';
import { BLANK, type CellType, Doubt, type Offer, offerOf } from './cell-type';
import { ADULT, ROUGHLY } from './trade-words';
import { isWholeNumber, mentions } from './words';

const decimal = (text: string): number => Number(text.replace(',', '.').replace(/[−–]/, '-'));

const ANGLE =
  /^([-+−–]?\d+(?:[.,]\d+)?)\s*(?:°\s*(?:(\d+(?:\.\d+)?)['′’]\s*(?:(\d+(?:\.\d+)?)["″”]\s*)?)?)?([NSEW])?$/i;

function angleIn(text: string): number | undefined {
  const [, figures, minutes = 0, seconds = 0, side = ''] = ANGLE.exec(text) ?? [];
  if (!figures) return undefined;
  const size = Math.abs(decimal(figures)) + Number(minutes) / 60 + Number(seconds) / 3600;
  return (/^[-−–]|[sw]/i.test(figures + side) ? -1 : 1) * (minutes ? Number(size.toFixed(6)) : size);
}

export const degrees: CellType = {
  look: 'figure',
  write: String,
  reader: () => (cell) => angleIn(cell) ?? new Doubt('is not in decimal degrees, such as -118.24'),
};

/** A latitude and a longitude in one cell, as a map gives them. */
export const coordinates: CellType = {
  look: 'list',
  write: String,
  reader: () => (cell) => {
    const pair = cell.replace(/^[([]|[)\]]$/g, '');
    const halves = [/[;/]|, /, /,(?=[^,]*\.)/, /(?<=[NS]) /i, / +/].map((mark) => pair.split(mark));
    const [first = '', second = ''] = halves.find(({ length }) => length === 2) ?? [];
    const [lat = Number.NaN, lng = Number.NaN] = [angleIn(first.trim()), angleIn(second.trim())];
    return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && !/[ew]/i.test(first)
      ? [String(lat), String(lng)]
      : new Doubt('is not a latitude and then a longitude, such as 34.05, -118.24');
  },
};

export const quantity: CellType = {
  look: 'figure',
  write: String,
  reader: () => (cell) => {
    const [figures] = /^\d+(?:[.,]\d+)?(?=\D*$)/.exec(cell.replace(/(?<=^[1-9][\d, ]*)[, ](?=\d{3}\b)/g, '')) ?? [];
    if (!figures) return new Doubt('is not a number');
    if (!/^[1-9]\d{0,2}\.\d\d0$/.test(figures)) return decimal(figures);
    const meanings = [figures.replace('.', ''), String(Number(figures))];
    return new Doubt(`could be ${meanings.join(' or ')}`, meanings.map(offerOf));
  },
};

export const yearsOf = (age: number, inMonths: boolean): number =>
  inMonths ? Math.floor((age / 12) * 100) / 100 : age;

export const age: CellType = {
  look: 'figure',
  blanks: new RegExp(`^(${ADULT})$`, 'i'),
  write: String,
  reader: () => (cell) => {
    const [, figures, months] =
      /^(\d+(?:[.,]\d+)?)\s*(?:(m|mos?|mths?|months?)|y|yo|yrs?|years?)?( old)?$/i.exec(cell) ?? [];
    if (!figures) return new Doubt('is not an age, such as 7 or 18 months');
    return yearsOf(decimal(figures), Boolean(months));
  },
};

/** A spreadsheet takes 3/8 for the 8th of March or the 3rd of August. */
const EIGHTHS_AS_DATE = /^(?:\d{4}-0([1-7])-08|\d{4}-08-0([1-7])|0?([1-7])[-. ]+aug)$/i;

function eighthsIn(cell: string): number | Doubt {
  const typed = EIGHTHS_AS_DATE.exec(cell)?.slice(1).find(Boolean);
  if (typed)
    return new Doubt(
      `is a date, which a spreadsheet makes of ${typed}/8`,
      [offerOf(`${typed}/8`)],
      offerOf(`${typed}/8`),
    );
  const plain = cell
    .replace(/[¼-¾⅛-⅞]/, (fraction) => ` ${fraction.normalize('NFKD').replace('⁄', '/')}`)
    .replace(/(pages?|pgs?|pp?)\.?$/i, '')
    .trim();
  const [, whole = 0, top, bottom] = /^(?:(\d+)[ +-]+)?(\d+)\/([248])$/.exec(plain) ?? [];
  const eighths = 8 * (top ? Number(whole) + Number(top) / Number(bottom) : decimal(plain || 'none'));
  return Number.isInteger(eighths) ? eighths : new Doubt('is not a page count, such as 1 3/8');
}

/** Script pages, in eighths: "1 3/8", "1⅜", "2", "0.5". Under "Eighths", whole numbers count those. */
export const pages: CellType = {
  look: 'figure',
  write: (value) => formatPages(Number(value)),
  reader({ heading, texts }) {
    const areCounted = /eighths|8ths/i.test(heading) && !texts.some((cell) => /\d[/.,]\d|[¼-¾⅛-⅞]/.test(cell));
    return (cell) => (areCounted && isWholeNumber(cell) ? Number(cell) : eighthsIn(cell));
  },
};

const HEDGE = new RegExp(String.raw`^${ROUGHLY}| \(?${ROUGHLY}\)?$`, 'i');
const isForOne = mentions('each, ea, per, pp, x, day, hour, hr, night, week, head');

/** The only figure among some words is likely the amount, unless it is the price of one. */
function notAnAmount(cell: string, currency: string): Doubt {
  const figures = cell.match(/\p{Sc}?\d(?:[\d.,]*\d)?k?/gu) ?? [];
  const offers = figures
    .filter((figure) => parseMoney(figure, currency) !== undefined)
    .slice(0, 2)
    .map(offerOf);
  const likely = figures.length === 0 ? BLANK : figures.length === 1 && !isForOne(cell) ? offers[0] : undefined;
  return new Doubt('is not an amount, such as 1200.50', offers, likely);
}

export const money: CellType = {
  look: 'money',
  write: (value, currency) => plainAmount(Number(value), currency),
  reader({ heading, texts, currency, numbers }) {
    const scale = /(?<![\d,.])000s?\b|thousands/i.test(heading) ? 1000 : 1;
    const shown = texts.filter((cell) => !numbers?.has(cell)).map(decimalMarksOf);
    const marks = new Set(shown.flatMap((possible) => (possible.length === 1 ? possible : [])));
    const [mark] = marks.size === 1 ? marks : [];
    return (cell) => {
      const amount = parseMoney(cell.replace(HEDGE, ''), currency, numbers?.has(cell) ? '.' : mark);
      if (amount !== undefined) return amount * scale;
      if (/^\p{Sc}?\s*-\s*\p{Sc}?$/u.test(cell)) return 0;
      if (decimalMarksOf(cell).length < 2) return notAnAmount(cell, currency);
      const offer = (meant: DecimalMark): Offer => {
        const value = parseMoney(cell, currency, meant) ?? 0;
        return { label: formatMoney(value, currency), text: plainAmount(value, currency).replace('.', meant) };
      };
      return new Doubt(`could be ${offer(',').label} or ${offer('.').label}`, [offer(','), offer('.')]);
    };
  },
};
