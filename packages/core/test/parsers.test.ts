import {
  formatMinutes,
  formatMoney,
  line,
  parseClock,
  parseMinutes,
  parseMoney,
  plainAmount,
  twoDigits,
} from '@shootday/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 1014, numRuns: 400 });

test('every time of day reads back from each of its spellings', () => {
  holds(fc.nat(23), fc.nat(59), (hour, minute) => {
    const [hh, mm, h12, half] = [twoDigits(hour), twoDigits(minute), hour % 12 || 12, hour < 12 ? 'a' : 'p'];
    const spellings = [
      `${hour}:${mm}`,
      `${hh}${mm}`,
      `${hour}h${mm}`,
      `${hour}.${mm} Uhr`,
      `${hh}:${mm}:00`,
      `${h12}${mm}${half}`,
      `${h12}:${mm}\u202f${half.toUpperCase()}M`,
      `${h12}.${mm} ${half}.m.`,
    ];
    for (const spelling of spellings) expect(parseClock(spelling), spelling).toBe(`${hh}:${mm}`);
  });
});

test('every length reads back from each of its spellings', () => {
  holds(fc.nat(1440), (length) => {
    const [hours, minutes] = [Math.floor(length / 60), length % 60];
    const spellings = [
      `${length}`,
      `${length} mins`,
      `${length}'`,
      `${hours}h${minutes}m`,
      `${hours}:${twoDigits(minutes)}`,
      `${hours} hours and ${minutes} minutes`,
      `${length * 60}s`,
      formatMinutes(length),
    ];
    for (const spelling of spellings) expect(parseMinutes(spelling), spelling).toBe(length);
  });
});

test('every amount reads back as Shootday and as other countries print it', () => {
  const amounts = fc.integer({ min: -1e12, max: 1e12 });
  holds(amounts, fc.constantFrom(...Intl.supportedValuesOf('currency')), fc.boolean(), (amount, currency, short) => {
    expect(parseMoney(formatMoney(amount, currency, { short }), currency)).toBe(amount);
    expect(parseMoney(plainAmount(amount, currency), currency)).toBe(amount);
  });
  holds(amounts, fc.constantFrom('de-DE', 'fr-FR', 'de-CH', 'en-IN', 'nl-NL', 'sv-SE', 'en-US'), (amount, locale) => {
    const style = new Intl.NumberFormat(locale, { style: 'currency', currency: 'EUR', currencySign: 'accounting' });
    expect(parseMoney(style.format(amount / 100), 'EUR')).toBe(amount);
  });
});

test('any text gives a sound value or none', () => {
  holds(fc.string({ unit: fc.constantFrom(...'0123456789:.,- hmaps$()'), maxLength: 9 }), (text) => {
    expect(parseClock(text) ?? '00:00').toMatch(/^([01]\d|2[0-3]):[0-5]\d$/);
    expect(parseMinutes(text) ?? 0).toSatisfy((minutes) => Number.isInteger(minutes) && minutes >= 0);
    expect(parseMoney(text, 'USD') ?? 0).toSatisfy(Number.isSafeInteger);
  });
});

test.each(['1.000', '1,00,0', '12-34', '(5', '--5', '5k5', '', '2 1500', '20 30', '1500 300', '500\n300'])(
  '%j is no clear amount',
  (text) => {
    expect(parseMoney(text, 'USD')).toBeUndefined();
  },
);

test.each(['1 30', '10\n15'])('%j is no clear length', (text) => {
  expect(parseMinutes(text)).toBeUndefined();
});

test('a phone number after a right-to-left name is kept apart from it', () => {
  expect(line('محمد علي', '+1 213 555 0180')).toBe('\u200e\u2068محمد علي\u2069 · +1 213 555 0180');
  expect(line('محمد علي', undefined)).toBe('محمد علي');
});

test('a sentence that starts with a right-to-left name still runs from the left', () => {
  expect(line('דנה כהן is 5 min late', '07:00')).toBe('\u200e\u2068דנה כהן\u2069 is 5 min late · 07:00');
});
