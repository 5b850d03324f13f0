import { type AnyRecord, currencyDigits, defineUpgrade, type Upgrade } from '@shootday/core';
import type { WholeDatabase } from './database';
import { upgradeRecords } from './upgrade-records';

type Digits = (currency: string) => number;

const AMOUNTS = new Set(['amount', 'planned', 'estimate', 'mealRate', 'overtimeRate']);

function digitsInThisNode(currency: string): number {
  return new Intl.NumberFormat('en', { style: 'currency', currency }).resolvedOptions().maximumFractionDigits ?? 2;
}

function rescaled<T>(value: T, scale: number): T {
  return JSON.parse(JSON.stringify(value), (field, held) => {
    if (field === 'actionJson' && held) return JSON.stringify(rescaled(JSON.parse(held), scale));
    if (!AMOUNTS.has(field) || typeof held !== 'number') return held;
    // A budget change may not be zero.
    return Math.sign(held) * Math.max(1, Math.round(Math.abs(held) * scale));
  });
}

function toOurDigits(digitsBefore: Digits): Upgrade {
  return defineUpgrade({
    name: 'currency digits',
    scope: 'shoot',
    collections: [
      'shoots',
      'budgetCategories',
      'budgetChanges',
      'clientAgreements',
      'deadlineRules',
      'delays',
      'heldActions',
    ],
    records({ shoots: [shoot], ...others }): Record<string, AnyRecord[]> {
      const currency = String(shoot?.currency);
      return rescaled(others, 10 ** (currencyDigits(currency) - digitsBefore(currency)));
    },
  });
}

/**
 * Format 2 counted amounts in the digits that Node's `Intl` gave, and those differ between Node's releases. Each keeps
 * the value that this Node printed. Only the server can tell that, so devices get the result by pulling.
 */
export async function adoptOurDigits(database: WholeDatabase, digitsBefore: Digits = digitsInThisNode): Promise<void> {
  const currencies = (await database.records('shoots').distinct('currency')).map(String);
  if (currencies.some((currency) => digitsBefore(currency) !== currencyDigits(currency)))
    await upgradeRecords(database, toOurDigits(digitsBefore));
}
