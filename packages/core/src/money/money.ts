const formatters = new Map<string, Intl.NumberFormat>();

function formatter(currency: string, whole: boolean): Intl.NumberFormat {
  const key = `${currency} ${whole}`;
  const digits = whole ? { minimumFractionDigits: 0, maximumFractionDigits: 0 } : {};
  const found = formatters.get(key) ?? new Intl.NumberFormat('en', { style: 'currency', currency, ...digits });
  formatters.set(key, found);
  return found;
}

/** 2 for dollars, 0 for yen, 3 for dinars. */
export function currencyDigits(currency: string): number {
  return formatter(currency, false).resolvedOptions().maximumFractionDigits ?? 2;
}

export interface MoneyStyle {
  /** Shows a plus on a rise. */
  signed?: boolean;
  /** Leaves the decimals off a whole amount. */
  short?: boolean;
}

/** `amount` is in the currency's smallest unit. */
export function formatMoney(amount: number, currency: string, { signed, short }: MoneyStyle = {}): string {
  const units = Math.abs(amount) / 10 ** currencyDigits(currency);
  const sign = amount < 0 ? '−' : signed && amount > 0 ? '+' : '';
  return sign + formatter(currency, short === true && Number.isInteger(units)).format(units);
}
