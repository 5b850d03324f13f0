import { currencyDigits, scaleLines } from '../money';
import type { Project } from '../records/scopes';
import type { MutableProject } from '../records/working-copy';

/** Whether money has changed hands: on one day, or else at all. */
export function hasSpending({ expenses, floats, timeCards }: Project, shootId?: string): boolean {
  const days = [
    ...expenses.all().flatMap(({ status, forShootId }) => (status === 'declined' ? [] : [forShootId])),
    ...timeCards.all().flatMap((card) => (card.approval ? card.shootId : [])),
  ];
  return shootId ? days.includes(shootId) : days.length + floats.size > 0;
}

/** As on a day, nothing is converted: 500 stays 500. */
export function sameFigure(amount: number, from: string, to: string): number {
  return Math.round((amount * 10 ** currencyDigits(to)) / 10 ** currencyDigits(from));
}

export function changeCurrency(project: MutableProject, from: string, currency: string): void {
  const { people, projectLocations, projectCategories } = project;
  project.projectDetails.update(project.details.id, { currency });
  if (from === currency) return;
  const scale = (amount: number): number => sameFigure(amount, from, currency);
  for (const { id, dayRate } of people.all()) if (dayRate) people.update(id, { dayRate: scale(dayRate) });
  for (const { id, dayFee } of projectLocations.all())
    if (dayFee) projectLocations.update(id, { dayFee: scale(dayFee) });
  for (const { id, planned, lines } of projectCategories.all())
    projectCategories.update(id, lines ? scaleLines(lines, scale) : { planned: scale(planned) });
}
