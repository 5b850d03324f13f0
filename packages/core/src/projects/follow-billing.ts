import { defineProjectTrigger } from '../actions/define-trigger';
import { defined, idsOf, pick } from '../records/lists';
import type { MutableDay } from '../records/working-copy';
import { Billing, billingLine } from '../shoots/shoot';
import { defineDayInProjectTrigger } from './in-project';

function showBilling({ shoot, shoots }: MutableDay, details: Billing): void {
  if (shoot.status !== 'locked')
    shoots.update(shoot.id, {
      billing: billingLine(details) ? defined(pick(details, Billing.keyof().options)) : undefined,
    });
}

export const takeBilling = defineDayInProjectTrigger(['shoots'], ({ day, project }) =>
  showBilling(day, project.details),
);

export const followBilling = defineProjectTrigger({
  on: ['projectDetails'],
  run({ details, projectDays }, [change], { openDays }) {
    if (billingLine(change?.before) !== billingLine(details))
      for (const day of openDays(idsOf(projectDays.all()))) showBilling(day, details);
  },
});
