import {
  budgetOf,
  costOfDay,
  costsOf,
  currencyOf,
  type Day,
  formatMoney,
  PAYER_LABELS,
  type Project,
  standsAlone,
  type Workspace,
} from '@shootday/core';
import type { MailPart } from '../layout';

const CHANGES_SHOWN = 8;

/** What the day cost against its plan, and why. It holds pay, so it is for producers alone. */
export function dayCostParts(workspace: Workspace, project: Project, day: Day): (MailPart | false)[] {
  const { shoot } = day;
  const { planned, cost, parts, doubts } = costOfDay(day, project);
  const { changes, total } = budgetOf(day);
  if (currencyOf(workspace, project) !== shoot.currency || (planned === 0 && cost === 0 && changes.length === 0))
    return [];
  const money = (amount: number, signed = false): string => formatMoney(amount, shoot.currency, { signed });
  // With nothing spent on record, the plan and its changes are the best figure there is.
  const figure = parts.length > 0 ? cost : total.actual;
  const against =
    figure === planned ? 'On' : `${money(Math.abs(figure - planned))} ${figure > planned ? 'over' : 'under'}`;
  const approved = changes
    .filter(({ status }) => status === 'approved')
    .sort((a, b) => Math.abs(b.amount) - Math.abs(a.amount));
  const { actual, left } = costsOf(project).total;
  return [
    { label: parts.length > 0 ? 'The day cost' : 'The day’s plan with its approved changes', figure: money(figure) },
    planned !== 0 &&
      `${against} the day’s plan of ${money(planned)}${parts.length > 0 && doubts.length > 0 ? ', so far' : ''}.`,
    {
      facts: [
        ...parts.map(([label, amount]) => [label, money(amount)] as const),
        ...approved
          .slice(0, CHANGES_SHOWN)
          .map(
            ({ amount, reason, payer }) =>
              [
                'Approved change',
                `${money(amount, true)}: ${reason} (${PAYER_LABELS[payer].toLowerCase()} pays)`,
              ] as const,
          ),
        ['The project', standsAlone(shoot) ? undefined : `${money(left)} left of ${money(actual)}`],
      ],
    },
    parts.length > 0 && doubts.length > 0 && { small: `The figure may still move: ${doubts.join('; ')}.` },
  ];
}
