import { currencyDigits, currencySymbol } from './currencies';

export interface MoneyStyle {
  /** Shows a plus on a rise. */
  signed?: boolean;
  /** Leaves the decimals off a whole amount. */
  short?: boolean;
}

/** `amount` is in the currency's smallest unit. */
export function formatMoney(amount: number, currency: string, { signed, short }: MoneyStyle = {}): string {
  const digits = currencyDigits(currency);
  const units = Math.abs(amount) / 10 ** digits;
  const sign = amount < 0 ? '−' : signed && amount > 0 ? '+' : '';
  const figures = units.toFixed(short && Number.isInteger(units) ? 0 : digits);
  return sign + currencySymbol(currency) + figures.replace(/^\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));
}

export const percentOf = (amount: number, percent = 0): number => Math.round((amount * percent) / 100) || 0;
