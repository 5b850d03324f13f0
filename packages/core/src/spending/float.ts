import { z } from 'zod';
import { defineCollection } from '../records/collection';
import { Id, Instant, Money, recordFields, wholeNumber } from '../records/fields';
import { groupBy, sortBy, sum } from '../records/lists';
import type { Project } from '../records/scopes';
import { ERASED_NAME } from '../text';
import type { Expense } from './expense';

export const Cash = wholeNumber(1, 1e13);

export const FloatFields = z.object({ personId: Id, amount: Cash });

/** Cash in someone's hands. It is not spending. */
const Float = FloatFields.extend({ ...recordFields, at: Instant });

/** A top-up, or with a negative amount, cash that came back. */
const FloatTransfer = z.object({ ...recordFields, floatId: Id, amount: Money, at: Instant });

export const floats = defineCollection({
  scope: 'project',
  noun: 'float',
  schema: Float,
  references: { personId: 'people' },
});
export const floatTransfers = defineCollection({
  scope: 'project',
  noun: 'top-up or return',
  schema: FloatTransfer,
  references: { floatId: 'floats' },
});

export interface FloatStatement {
  id: string;
  personId: string;
  holder: string;
  /** Oldest first. */
  transfers: { id: string; label: string; amount: number; at: string }[];
  receipts: Expense[];
  /** All that was handed out, less what came back. */
  given: number;
  spent: number;
  /** Below zero, the holder is owed it. */
  balance: number;
}

export const personName = ({ people }: Project, id: string | undefined): string => people.get(id)?.name ?? ERASED_NAME;

export const totalOf = (entries: readonly { amount: number }[]): number => sum(entries, ({ amount }) => amount);

export function floatStatement(project: Project, { id, personId, amount, at }: z.infer<typeof Float>): FloatStatement {
  const later = sortBy(project.floatTransfers.where('floatId', id), 'at');
  const transfers = [
    { id, amount, at, label: 'Handed out' },
    ...later.map((transfer) => ({ ...transfer, label: transfer.amount > 0 ? 'Topped up' : 'Returned' })),
  ];
  const receipts = project.expenses.where('floatId', id).filter(({ status }) => status === 'accepted');
  const [given, spent] = [totalOf(transfers), totalOf(receipts)];
  return {
    id,
    personId,
    holder: personName(project, personId),
    transfers,
    receipts,
    given,
    spent,
    balance: given - spent,
  };
}

export function floatStatements(project: Project): FloatStatement[] {
  return sortBy(project.floats.all(), 'at', 'id').map((float) => floatStatement(project, float));
}

export interface Debt {
  /** The person's. */
  id: string;
  name: string;
  amount: number;
  receipts: Expense[];
}

/** What people paid with their own money, and have not had back. */
export function owedOutOfPocket(project: Project): Debt[] {
  const open = project.expenses
    .where('paidWith', 'own_money')
    .filter(({ status, amount, repaid }) => status === 'accepted' && amount !== repaid);
  const debts = [...groupBy(open, ({ personId = '' }) => personId)].map(([id, receipts]) => ({
    id,
    name: personName(project, id),
    amount: sum(receipts, ({ amount, repaid = 0 }) => amount - repaid),
    receipts,
  }));
  return sortBy(debts, 'name');
}

/** It names the amounts that the producer saw, so that a correction meanwhile stays owed. */
export function repayment({ receipts }: Debt): { repaid: Pick<Expense, 'id' | 'amount'>[] } {
  return { repaid: receipts.map(({ id, amount }) => ({ id, amount })) };
}
