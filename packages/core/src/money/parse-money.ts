import { currencyDigits, currencySymbol } from './currencies';

export type DecimalMark = '.' | ',';

const CURRENCY = String.raw`(?:[A-Za-z]{0,3}[$€£¥₹₩₪₺₽₴₦₱฿₫]|[A-Z]{3}|usd|eur|gbp|kr\.?|zł|Kč|Ft|Fr\.|Rs\.?|R)`;
const AMOUNT = new RegExp(String.raw`^(\(?)([-+]?)${CURRENCY}?(\(?)([-+]?)([\d.,]+?)(?:[.,]-+|(-))?${CURRENCY}?(\)?)$`);
/** A space may group thousands. Any other between figures parts two numbers. */
const TWO_NUMBERS = /\d *\n\s*\d|\d\s+(?!\d{3}(?!\d))\d|(?:\d{4}|[.,]\d+)\s+\d/;
const THOUSANDS = /(?<=\d) ?k(?![\p{L}\d.,])/iu;
const WRITTEN_WITH: Record<DecimalMark, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.(\d*))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
};

function split(text: string): { figures: string; negative: boolean } | undefined {
  if (TWO_NUMBERS.test(text)) return undefined;
  const match = AMOUNT.exec(text.replace(/[\s'’]/g, '').replace(/[−–—]/g, '-'));
  const [, opens, sign, opensLate, signLate, figures = '', signAfter = '', closes] = match ?? [];
  const signs = `${sign}${signLate}${signAfter}`;
  if (!/\d/.test(figures) || signs.length > 1 || `${opens}${opensLate}`.length !== closes?.length) return undefined;
  return { figures, negative: signs === '-' || closes === ')' };
}

/** The decimal marks that an amount could be written with: both for "1.000", one for "1.000,50". */
export function decimalMarksOf(text: string): DecimalMark[] {
  const figures = split(text)?.figures;
  return (['.', ','] as const).filter((mark) => figures !== undefined && WRITTEN_WITH[mark].test(figures));
}

/**
 * An amount as people write it ("$1,200.50", "−100,00 €", "(45)", "1.5k"), in the currency's smallest unit. "1,000" is a
 * thousand, as Shootday prints it. "1.000" could be one or a thousand, so it needs `mark`.
 */
export function parseMoney(text: string, currency: string, mark?: DecimalMark): number | undefined {
  const plain = text.replace(THOUSANDS, '');
  const amount = split(plain) ?? split(plain.replace(currencySymbol(currency).trim(), ''));
  if (!amount) return undefined;
  const digits = currencyDigits(currency);
  const possible = decimalMarksOf(amount.figures);
  const usual = !amount.figures.includes('.') || digits === 3 ? '.' : digits === 0 ? ',' : undefined;
  const chosen = possible.length > 1 ? (mark ?? usual) : possible[0];
  if (!chosen) return undefined;

  const [, whole = '', fraction = ''] = WRITTEN_WITH[chosen].exec(amount.figures) ?? [];
  const units = Math.round(
    Number(`${whole.replace(/\D/g, '') || 0}.${fraction || 0}e${plain === text ? digits : digits + 3}`),
  );
  if (!Number.isSafeInteger(units)) return undefined;
  return amount.negative && units > 0 ? -units : units;
}

/** An amount as a bare number, for a field or a spreadsheet: "1200.50". */
export function plainAmount(amount: number, currency: string): string {
  const digits = currencyDigits(currency);
  return (amount / 10 ** digits).toFixed(digits);
}
