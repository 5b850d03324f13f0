import { z } from 'zod';
import { formatMoney } from '../money/money';
import { defineCollection } from '../records/collection';
import { Currency, Instant, Money, Name, Note, oneOf, recordFields, ShortText } from '../records/fields';
import type { Shoot } from '../shoots/shoot';
import { formatDate } from '../time';
import type { BudgetChange } from './change';

export const ClientAnswer = z.object({
  answer: oneOf(['agreed', 'declined']),
  name: Name,
  /** Exactly what the client was asked to agree to. */
  words: Note,
});

/** What the client said to a change that they pay for. It has the change's id. */
export const ClientAgreement = ClientAnswer.extend({
  ...recordFields,
  amount: Money,
  currency: Currency,
  answeredAt: Instant,
  ipAddress: ShortText,
  browser: ShortText,
});
export type ClientAgreement = z.infer<typeof ClientAgreement>;

export function overageText(company: string, shoot: Shoot, { amount, reason }: BudgetChange): string {
  const money = `${formatMoney(Math.abs(amount), shoot.currency)} (${shoot.currency})`;
  const deal = amount > 0 ? `to pay ${company} an extra ${money}` : `to a credit of ${money} from ${company}`;
  // On one line, because a form sends line breaks back changed.
  return `I agree ${deal} on “${shoot.title}”, ${formatDate(shoot.date, 'long')}, for: ${reason}`.replace(/\s+/g, ' ');
}

/** "Agreed by Vera Northway". */
export function agreementLabel({ answer, name }: ClientAgreement): string {
  return `${answer === 'agreed' ? 'Agreed' : 'Declined'} by ${name}`;
}

export const clientAgreements = defineCollection({ scope: 'shoot', noun: 'client’s answer', schema: ClientAgreement });
