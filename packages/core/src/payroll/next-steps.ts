import { orderedCategories } from '../budget/totals';
import type { Project, Workspace } from '../records/scopes';
import { deliveryOf, isApproved, replyTo, type TimeCard } from './cards';

/** A card goes once: by mail, unless they have no email or have asked for texts. */
export function cardRoute(
  { settings }: Workspace,
  { booking, address: { email, phone } }: TimeCard,
): { by: 'mail' | 'text'; to: string } | undefined {
  if (phone && settings.textProvider && (!email || booking.reachBy === 'text')) return { by: 'text', to: phone };
  return email ? { by: 'mail', to: email } : undefined;
}

/** The cards that are complete, and that their person has not been given as they now stand. */
export function cardsToSend(workspace: Workspace, cards: readonly TimeCard[]): TimeCard[] {
  return cards.filter((card) => {
    const delivery = deliveryOf(card);
    const isSent = delivery && delivery.status !== 'failed';
    return !card.missing && !isSent && !isApproved(card) && !replyTo(card) && cardRoute(workspace, card);
  });
}

/** A disputed card is approved by itself, never among the rest. */
export function cardsToApprove(cards: readonly TimeCard[]): TimeCard[] {
  return cards.filter((card) => !card.missing && !isApproved(card) && replyTo(card)?.answer !== 'disputed');
}

const CATEGORY_NAMES = {
  Talent: [/^(\w )?(talent|cast)$/i, /talent|cast/i],
  Crew: [/shoot\w* crew|^crew$/i, /crew|labou?r|wages|payroll/i],
};

/** The category that a card is charged to, unless the producer chooses one. */
export function usualCategoryName(project: Project, { booking }: TimeCard): string {
  const kind = booking.isTalent ? 'Talent' : 'Crew';
  const names = orderedCategories(project.projectCategories).map(({ name }) => name);
  return CATEGORY_NAMES[kind].flatMap((pattern) => names.filter((name) => pattern.test(name)))[0] ?? kind;
}
