import { DELIVERY_LABELS } from '../deliveries/delivery';
import type { Person } from '../people/person';
import { sortBy, sum } from '../records/lists';
import type { Project } from '../records/scopes';
import { line } from '../text';
import type { BudgetChange } from './change';

/** "Overage 3", or for a saving, "Credit 3". */
export function overageName({ amount, overageNumber }: BudgetChange): string {
  return `${amount > 0 ? 'Overage' : 'Credit'} ${overageNumber ?? ''}`.trim();
}

/** This overage and the project's earlier ones, less those that were rejected or declined. */
export function overagesSoFar(
  project: Project | undefined,
  { overageNumber = 0 }: BudgetChange,
  currency: string,
): number | undefined {
  const overages = project?.dayBudgets.where('currency', currency).flatMap((day) => day.overages);
  return overages && sum(overages, ({ number, amount }) => (number <= overageNumber ? amount : 0));
}

/** Those of the client's and the agency's people who can be mailed. */
export function clientContacts(project: Project | undefined): Person[] {
  return sortBy(project?.people.where('kind', 'client').filter(({ email }) => email) ?? [], 'order');
}

export function agencyProducerOf(project: Project | undefined): Person | undefined {
  return clientContacts(project).find(({ id }) => id === project?.details.agencyProducerId);
}

export function clientMailLabel({ clientMail }: BudgetChange): string | undefined {
  return clientMail && line(`Mail: ${DELIVERY_LABELS[clientMail.status].toLowerCase()}`, clientMail.reason);
}
