import { type DecimalMark, decimalMarksOf, formatMoney, formatPages, parseMoney, plainAmount } from '@shootday/core';
import { type CellType, Doubt } from './cell-type';

const decimal = (text: string): number => Number(text.replace(',', '.').replace(/[−–]/, '-'));

export const degrees: CellType = {
  look: 'figure',
  write: String,
  reader: () => (cell) => {
    const [, figures, side = ''] = /^([-+−–]?\d+(?:[.,]\d+)?)\s*°?\s*([NSEW])?$/i.exec(cell) ?? [];
    if (!figures) return new Doubt('is not in decimal degrees, such as -118.24');
    return /[sw]/i.test(side) ? -Math.abs(decimal(figures)) : decimal(figures);
  },
};

export const quantity: CellType = {
  look: 'figure',
  write: String,
  reader: () => (cell) => (/^\d/.test(cell) ? Number.parseFloat(cell.replace(',', '.')) : new Doubt('is not a number')),
};

export const age: CellType = {
  look: 'figure',
  write: String,
  reader: () => (cell) => {
    const [, figures, months] = /^(\d+(?:[.,]\d+)?)\s*(?:(m|mos?|months?)|y|yo|yrs?|years?)?( old)?$/i.exec(cell) ?? [];
    if (!figures) return new Doubt('is not an age, such as 7 or 18 months');
    return months ? Math.floor((decimal(figures) / 12) * 100) / 100 : decimal(figures);
  },
};

/** Script pages, in eighths: "1 3/8", "1⅜", "2", "0.5". */
export const pages: CellType = {
  look: 'figure',
  write: (value) => formatPages(Number(value)),
  reader: () => (cell) => {
    const plain = cell
      .replace(/[¼-¾⅛-⅞]/, (fraction) => ` ${fraction.normalize('NFKD').replace('⁄', '/')}`)
      .replace(/(pages?|pgs?|pp?)\.?$/i, '')
      .trim();
    const [, whole = 0, top, bottom] = /^(?:(\d+)[ +-]+)?(\d+)\/([248])$/.exec(plain) ?? [];
    const eighths = 8 * (top ? Number(whole) + Number(top) / Number(bottom) : decimal(plain || 'none'));
    return Number.isInteger(eighths) ? eighths : new Doubt('is not a page count, such as 1 3/8');
  },
};

export const money: CellType = {
  look: 'money',
  write: (value, currency) => plainAmount(Number(value), currency),
  reader({ texts, currency, numbers }) {
    const shown = texts.filter((cell) => !numbers?.has(cell)).map(decimalMarksOf);
    const marks = new Set(shown.flatMap((possible) => (possible.length === 1 ? possible : [])));
    const [mark] = marks.size === 1 ? marks : [];
    return (cell) => {
      const amount = parseMoney(cell, currency, numbers?.has(cell) ? '.' : mark);
      if (amount !== undefined) return amount;
      if (/^\p{Sc}?\s*-\s*\p{Sc}?$/u.test(cell)) return 0;
      if (decimalMarksOf(cell).length < 2) return new Doubt('is not an amount, such as 1200.50');
      const offer = (meant: DecimalMark): { label: string; text: string } => {
        const value = parseMoney(cell, currency, meant) ?? 0;
        return { label: formatMoney(value, currency), text: plainAmount(value, currency).replace('.', meant) };
      };
      return new Doubt(`could be ${offer(',').label} or ${offer('.').label}`, [offer(','), offer('.')]);
    };
  },
};
