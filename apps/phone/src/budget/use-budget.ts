import { type ConfirmedBudget, confirmedBudget } from '@shootday/client';
import { useLive } from '@shootday/client/react';
import { formatMoney } from '@shootday/core';
import { useDay, useDaysProject, useFromDay } from '../shoots/shoot-context';

export function useBudget(): ConfirmedBudget {
  return confirmedBudget(
    useDay(),
    useLive((client) => client.waiting),
  );
}

export interface Money extends Record<'plain' | 'signed', (amount: number) => string> {
  currency: string;
}

/** Spending is in the project's currency. */
export const useProjectMoney = (): Money => useMoney(useDaysProject()?.details.currency);

/** The default is the day's currency. */
export function useMoney(inCurrency?: string): Money {
  const currency = useFromDay(({ shoot }) => inCurrency ?? shoot.currency);
  return {
    currency,
    plain: (amount) => formatMoney(amount, currency, { short: true }),
    signed: (amount) => formatMoney(amount, currency, { short: true, signed: true }),
  };
}
