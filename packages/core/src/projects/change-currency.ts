import { currencyDigits, scaleLines } from '../money';
import { Refusal } from '../records/refusal';
import type { Project } from '../records/scopes';
import type { MutableProject } from '../records/working-copy';

/** Whether money has changed hands: on one day, or else at all. */
export function hasSpending({ expenses, floats, timeCards }: Project, shootId?: string): boolean {
  const days = [
    ...expenses.all().map(({ forShootId }) => forShootId),
    ...timeCards.all().flatMap((card) => (card.approval ? card.shootId : [])),
  ];
  return shootId ? days.includes(shootId) : days.length + floats.size > 0;
}

/** As on a day, nothing is converted: 500 stays 500. */
export function changeCurrency(project: MutableProject, from: string, currency: string): void {
  const { people, projectLocations, projectCategories } = project;
  project.projectDetails.update(project.details.id, { currency });
  if (from === currency) return;
  if (hasSpending(project))
    throw new Refusal('blocked', 'The currency cannot change once there are expenses, floats or approved time cards.');
  const scale = (amount: number): number =>
    Math.round((amount * 10 ** currencyDigits(currency)) / 10 ** currencyDigits(from));
  for (const { id, dayRate } of people.all()) if (dayRate) people.update(id, { dayRate: scale(dayRate) });
  for (const { id, dayFee } of projectLocations.all())
    if (dayFee) projectLocations.update(id, { dayFee: scale(dayFee) });
  for (const { id, planned, lines } of projectCategories.all())
    projectCategories.update(id, lines ? scaleLines(lines, scale) : { planned: scale(planned) });
}
