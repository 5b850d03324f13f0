import { type ConfirmedBudget, confirmedBudget } from '@shootday/client';
import { useLive } from '@shootday/client/react';
import { formatMoney } from '@shootday/core';
import { useDay, useFromDay } from '../shoots/shoot-context';

export function useBudget(): ConfirmedBudget {
  return confirmedBudget(
    useDay(),
    useLive((client) => client.waiting),
  );
}

export function useMoney(): Record<'plain' | 'signed', (amount: number) => string> {
  const currency = useFromDay(({ shoot }) => shoot.currency);
  return {
    plain: (amount) => formatMoney(amount, currency, { short: true }),
    signed: (amount) => formatMoney(amount, currency, { short: true, signed: true }),
  };
}
