import { z } from 'zod';
import { defineSystemAction } from '../actions';
import type { ActionContext } from '../actions/context';
import { defineAction, IdOnly } from '../actions/define-action';
import { findOrAddCategory } from '../budget/find-category';
import { BookingIds } from '../check-in/booking';
import { rulesOf } from '../deadlines/presets';
import { DeliveryState, supersedes } from '../deliveries/delivery';
import { notifyAll } from '../members';
import { PRODUCERS } from '../members/roles';
import { Id } from '../records/fields';
import { noSuchProject, Refusal } from '../records/refusal';
import type { Day } from '../records/scopes';
import type { MutableProject } from '../records/working-copy';
import { count } from '../text';
import { addressKeyOf, deliveryOf, isApproved, replyTo, type TimeCard, timeCardsOf } from './cards';
import { cardRoute, usualCategoryName } from './next-steps';
import { crewOvertimeRate } from './pay';
import { CardAnswer, type TimeCardRecord, timeCardId, timeCardMailJob, timeCardTextJob } from './time-card';

const Cards = z.object({ ids: BookingIds });
const BY_PRODUCER = { allowed: PRODUCERS, afterLock: true };

function projectOf({ shoot }: Day, context: ActionContext): MutableProject {
  const project = context.project(shoot.projectId);
  if (!project) throw noSuchProject();
  return project;
}

function completeCards(day: Day, context: ActionContext, ids: readonly string[]): TimeCard[] {
  const cards = new Map(timeCardsOf(day, projectOf(day, context)).map((card) => [card.id, card]));
  return [...new Set(ids)].map((id) => {
    const card = cards.get(id);
    if (!card) throw new Refusal('not_found', 'That person has no time card on this day.');
    if (card.missing)
      throw new Refusal('blocked', `${card.booking.personName}’s card is not complete: ${card.missing.toLowerCase()}.`);
    return card;
  });
}

function note(day: Day, context: ActionContext, bookingId: string, fields: Partial<TimeCardRecord>): void {
  const { timeCards } = projectOf(day, context);
  const id = timeCardId(day.shoot.id, bookingId);
  timeCards.put({ ...timeCards.get(id), ...fields, id, shootId: day.shoot.id, bookingId });
}

export const sendTimeCards = defineAction({
  ...BY_PRODUCER,
  type: 'timeCard.send',
  final: true,
  args: Cards,
  describe: (_, { ids }) => `Send ${count(ids.length, 'time card')}`,
  apply(day, { ids }, context) {
    for (const card of completeCards(day, context, ids)) {
      const { id, key, booking } = card;
      const route = cardRoute(context.workspace, card);
      if (!route)
        throw new Refusal('blocked', `${booking.personName} cannot be mailed or texted. Give them the link instead.`);
      if (deliveryOf(card)?.status === 'waiting') continue;
      const deliveryId = context.newId(id);
      note(day, context, id, { delivery: { deliveryId, key, addressKey: addressKeyOf(card), status: 'waiting' } });
      context.enqueue(route.by === 'text' ? timeCardTextJob : timeCardMailJob, {
        shootId: day.shoot.id,
        bookingId: id,
        deliveryId,
      });
    }
  },
});

export const recordTimeCardDelivery = defineSystemAction({
  type: 'timeCard.recordDelivery',
  args: DeliveryState.extend({ id: Id, deliveryId: Id }),
  describe: () => 'Send a time card',
  apply(day, { id, ...delivery }, context) {
    const known = projectOf(day, context).timeCards.get(timeCardId(day.shoot.id, id))?.delivery;
    if (known?.deliveryId === delivery.deliveryId && supersedes(delivery, known))
      note(day, context, id, { delivery: { ...delivery, key: known.key, addressKey: known.addressKey } });
  },
});

export const answerTimeCard = defineAction({
  type: 'timeCard.answer',
  allowed: ['guest'],
  afterLock: true,
  final: true,
  args: CardAnswer.extend({ id: Id }),
  describe: () => 'Answer a time card',
  apply(day, { id, ...reply }, context) {
    const [card] = completeCards(day, context, [id]);
    if (card?.key !== reply.key) throw new Refusal('conflict', 'Your card has changed. Please read it again.');
    if (isApproved(card))
      throw new Refusal('blocked', 'This card has been approved. If it is wrong, ring the production.');
    if (reply.answer === 'disputed' && !reply.message) throw new Refusal('invalid', 'Please say what is wrong.');
    note(day, context, id, { reply: { ...reply, at: context.at } });
    if (reply.answer === 'disputed')
      notifyAll(PRODUCERS, day, context, {
        kind: 'time_card_disputed',
        replaces: id,
        title: 'A time card is disputed',
        body: card.booking.personName,
      });
  },
});

export const approveTimeCards = defineAction({
  ...BY_PRODUCER,
  type: 'timeCard.approve',
  args: Cards.extend({
    categoryId: Id.optional().describe('The default is the project’s category for crew, or for talent.'),
    keys: z.array(Id).optional().describe('Each card’s key as you saw it. Leave it out to skip the check.'),
  }),
  describe: (_, { ids }) => `Approve ${count(ids.length, 'time card')}`,
  observed: (day, { ids }, context) => ({ keys: completeCards(day, context, ids).map(({ key }) => key) }),
  apply(day, { ids, categoryId, keys }, context) {
    const project = projectOf(day, context);
    const { projectCategories } = project;
    const cards = completeCards(day, context, ids);
    for (const [index, card] of cards.entries()) {
      const { id, key, pay, booking, record } = card;
      if (keys && keys[index] !== key)
        throw new Refusal('conflict', `${booking.personName}’s card has changed since you saw it.`);
      if (cards.length > 1 && replyTo(card)?.answer === 'disputed' && !isApproved(card))
        throw new Refusal('conflict', `${booking.personName} disputes their card. Read why, and approve it by itself.`);
      const name = usualCategoryName(project, card);
      const chosen = categoryId
        ? projectCategories.require(categoryId)
        : projectCategories.get(record?.approval?.categoryId);
      const category = chosen ?? findOrAddCategory(projectCategories, name, context.newId(name));
      const approval = { amount: pay?.total ?? 0, categoryId: category.id, key, by: context.actor.id, at: context.at };
      if (!isApproved(card) || categoryId)
        note(day, context, id, { approval: { ...approval, ...(pay && { terms: pay.terms }) } });
    }
  },
});

export const withdrawTimeCardApproval = defineAction({
  ...BY_PRODUCER,
  type: 'timeCard.withdrawApproval',
  args: IdOnly,
  describe: () => 'Withdraw a time card’s approval',
  apply(day, { id }, context) {
    projectOf(day, context).timeCards.update(timeCardId(day.shoot.id, id), { approval: undefined });
  },
});

export const fillOvertimeRate = defineAction({
  type: 'deadlines.fillOvertimeRate',
  allowed: PRODUCERS,
  args: z.object({}),
  describe: () => 'Work out the overtime rate',
  apply(day, _, context) {
    const project = projectOf(day, context);
    const { rate, people } = crewOvertimeRate(day, project);
    if (people === 0 || (project.details.currency ?? day.shoot.currency) !== day.shoot.currency)
      throw new Refusal('blocked', `Nobody on this day has a day rate in ${day.shoot.currency}.`);
    day.deadlineRules.put({ ...rulesOf(day), id: day.shoot.id, overtimeRate: rate });
  },
});
