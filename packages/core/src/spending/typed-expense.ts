import { z } from 'zod';
import type { Edit } from '../actions/define-edit';
import { type Values, withEmptyAs } from '../actions/field-changes';
import { orderedCategories } from '../budget/totals';
import { ChosenId } from '../budget/typed-change';
import { plainAmount } from '../money';
import { changedValues } from '../projects/in-project';
import { Id, Name, ShortText } from '../records/fields';
import { deriveId } from '../records/ids';
import { pick, sortBy } from '../records/lists';
import type { Project } from '../records/scopes';
import { orBlank, typedMoney } from '../records/typed';
import { type Expense, ExpenseFields, PAYMENT_LABELS } from './expense';
import { howPaid } from './expense-list';
import { Cash, floatStatements } from './float';

type Choices = Record<string, string>;

/** What an expense goes under in a project with no budget. */
export const spareCategory = (projectId: string): { id: string; name: string } => ({
  id: deriveId(projectId, 'spare category'),
  name: 'Other',
});

export function expenseCategories({ details, projectCategories }: Project): Choices {
  const categories = projectCategories.size > 0 ? orderedCategories(projectCategories) : [spareCategory(details.id)];
  return Object.fromEntries(categories.map(({ id, name }) => [id, name]));
}

/** Each float, and the other ways to pay. */
export function paymentChoices(project: Project): Choices {
  return {
    ...Object.fromEntries(floatStatements(project).map(({ id }) => [id, howPaid(project, { floatId: id }) ?? ''])),
    ...PAYMENT_LABELS,
  };
}

export function payerChoices({ people }: Project): Choices {
  const staff = people.all().filter(({ kind }) => kind !== 'client');
  return Object.fromEntries(sortBy(staff, 'name').map(({ id, name, role }) => [id, role ? `${name}, ${role}` : name]));
}

export type TypedExpense = Record<'amount' | 'categoryId' | 'date' | 'payment', string> &
  Partial<Record<'forShootId' | 'lineId' | 'vendor' | 'note' | 'tax' | 'personId', string>>;
type CheckedExpense = Omit<z.infer<typeof ExpenseFields>, 'notADuplicate'>;

export function typedExpense(currency: string): z.ZodType<CheckedExpense, TypedExpense> {
  const { shape } = ExpenseFields;
  return z
    .object({
      amount: typedMoney(currency).pipe(shape.amount),
      categoryId: ChosenId,
      date: shape.date,
      payment: z.string(),
      forShootId: orBlank(Id),
      lineId: orBlank(Id),
      vendor: orBlank(Name),
      note: orBlank(ShortText),
      tax: orBlank(typedMoney(currency)),
      personId: orBlank(Id),
    })
    .transform(({ payment, personId, ...fields }, context) => {
      const paidWith = shape.paidWith.safeParse(payment).data;
      if (paidWith === 'own_money' && !personId)
        context.addIssue({ code: 'custom', path: ['personId'], message: 'is required' });
      return {
        ...fields,
        paidWith,
        floatId: Id.safeParse(payment).data,
        ...(paidWith === 'own_money' && { personId }),
      };
    });
}

/** What the form holds when it opens: an expense to correct, or the day and date of a new one. */
export function startingExpense(
  project: Project,
  currency: string,
  expense: Partial<Expense> & { date: string },
): TypedExpense {
  const [first = '', second] = Object.keys(expenseCategories(project));
  const { date, forShootId = '', lineId = '', vendor = '', note = '', personId = '' } = expense;
  const [amount = '', tax] = [expense.amount, expense.tax].map((figure) =>
    figure === undefined ? '' : plainAmount(figure, currency),
  );
  const categoryId = expense.categoryId ?? (second ? '' : first);
  return {
    amount,
    tax,
    categoryId,
    date,
    forShootId,
    lineId,
    vendor,
    note,
    personId,
    payment: expense.floatId ?? expense.paidWith ?? '',
  };
}

/** Only what differs from the expense as the form opened with it, so that a colleague's other corrections stand. */
export function expenseEdit(
  opened: Expense,
  typed: CheckedExpense,
): { id: string; set: Edit<CheckedExpense>; was: Values } {
  const before = pick(opened, Object.keys(typed) as (keyof CheckedExpense)[]);
  return {
    id: opened.id,
    set: withEmptyAs(null, changedValues(before, typed)),
    was: withEmptyAs(null, changedValues(typed, before)),
  };
}

export function typedCash(currency: string): z.ZodType<number, string> {
  return typedMoney(currency).pipe(Cash);
}
