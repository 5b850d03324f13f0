import { formatMoney, parseMoney } from '@shootday/core';
import { expect, test, vi } from 'vitest';

test.for([
  ['HUF', 500_000, 'HUF\u00a0500,000'],
  ['COP', 500_000, 'COP\u00a0500,000'],
  ['IDR', 1e13, 'IDR\u00a010,000,000,000,000'],
  ['PKR', 999, 'PKR\u00a0999'],
  ['IQD', 500_000, 'IQD\u00a0500,000'],
  ['RSD', 500_000, 'RSD\u00a05,000.00'],
  ['KWD', -1_234_567, '−KWD\u00a01,234.567'],
  ['CLF', 12_345_678, 'CLF\u00a01,234.5678'],
  ['USD', 5, '$0.05'],
  ['JPY', 1000, '¥1,000'],
])('%s %i reads %s and back, with no help from the engine', ([currency, amount, text], { onTestFinished }) => {
  vi.stubGlobal('Intl', undefined);
  onTestFinished(vi.unstubAllGlobals);
  expect([formatMoney(amount, currency), parseMoney(text, currency)]).toEqual([text, amount]);
});
