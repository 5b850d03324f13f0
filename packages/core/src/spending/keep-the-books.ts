import { defineProjectTrigger, defineTrigger } from '../actions/define-trigger';
import { findOrAddCategory } from '../budget/find-category';
import { timeCardId } from '../payroll/time-card';
import { changeCurrency, hasSpending } from '../projects/change-currency';
import { defineDayInProjectTrigger, formerProject } from '../projects/in-project';
import { currencyOf } from '../projects/project';
import { pick } from '../records/lists';
import { Refusal } from '../records/refusal';
import type { MutableProject } from '../records/working-copy';
import { ERASED_NAME } from '../text';

// Money that has changed hands stays on record, whatever becomes of the day, person or category that it names.

/** A project takes its first day's currency, and then any that all its days are changed to. */
export const followDaysCurrency = defineDayInProjectTrigger(['shoots'], ({ day, project, context }, [change]) => {
  const { currency } = day.shoot;
  const { details, projectDays } = project;
  const isChanged = change?.before !== undefined && change.before.currency !== currency;
  if ((isChanged || !details.currency) && projectDays.where('currency', currency).length === projectDays.size)
    changeCurrency(project, currencyOf(context.workspace, project), currency);
});

export const keepCurrencyOfSpending = defineProjectTrigger({
  on: ['projectDetails'],
  run(project, [change], { workspace }) {
    const details = change?.before;
    if (details && currencyOf(workspace, { details }) !== currencyOf(workspace, project) && hasSpending(project))
      throw new Refusal(
        'blocked',
        'The currency cannot change once there are expenses, floats or approved time cards.',
      );
  },
});

export const keepDaysWithSpending = defineTrigger({
  on: ['shoots'],
  run({ shoot }, [change], context) {
    const from = change?.before?.projectId;
    const left = from === shoot.projectId ? undefined : context.project(from);
    if (!left) return;
    const goesToo = left.projectDays.size === 0;
    if (!context.workspace.projects.get(from) && left.projectCategories.all().some(({ planned }) => planned !== 0))
      throw new Refusal(
        'blocked',
        'This day’s project has a budget of its own, which would be lost. Move the other days to it instead.',
      );
    if (hasSpending(left, goesToo ? undefined : shoot.id))
      throw new Refusal(
        'blocked',
        'This day has expenses, floats or approved time cards, so it stays in its project. Move the other days to it instead.',
      );
  },
});

/** A removed day's expenses stay with the project. Its time cards cannot, and nor can the books of its own project. */
export const keepPaidDays = defineTrigger({
  on: ['shoots'],
  evenRemoved: true,
  run(_, [change], { project: projectOf, workspace }) {
    const { id, projectId, removed, discarded, sample } = change?.after ?? {};
    const project = (removed || discarded) && !sample ? projectOf(projectId) : undefined;
    if (!project || !id) return;
    if (
      project.timeCards.where('shootId', id).some(({ approval }) => approval) ||
      (!workspace.projects.get(projectId) && hasSpending(project))
    )
      throw new Refusal('blocked', 'A day with spending is a record, and cannot be removed. Archive it instead.');
  },
});

/** People who come to a project with their day bring their rates, unless they have one there. */
export const bringRates = {
  ...defineDayInProjectTrigger(['shoots', 'bookings'], (within, changes) => {
    const { project, context } = within;
    const from = formerProject(within, changes);
    if (!from || currencyOf(context.workspace, from) !== currencyOf(context.workspace, project)) return;
    for (const { collection, before, after } of changes) {
      if (collection !== 'bookings') continue;
      const [was, person] = [from.people.getEvenRemoved(before?.personId ?? ''), project.people.get(after.personId)];
      if (was && person && person.dayRate === undefined)
        project.people.update(person.id, pick(was, ['dayRate', 'rateHours']));
    }
  }),
  perAction: true,
};

/** What was said of a day's cards goes with it to another project. */
export const bringTimeCards = defineDayInProjectTrigger(['shoots'], (within, changes) => {
  const { day, project } = within;
  const from = formerProject(within, changes);
  for (const card of from?.timeCards.where('shootId', day.shoot.id) ?? []) {
    project.timeCards.put(card);
    from?.timeCards.remove(card.id);
  }
});

/** An undo may bring back an approval whose card has gone since. */
export const refuseApprovalsWithoutCards = defineProjectTrigger({
  on: ['timeCards'],
  run({ projectDays }, changes, { openDays }) {
    for (const { before, after } of changes) {
      if (!after.approval || before?.approval) continue;
      const [day] = openDays([after.shootId]);
      const booking = day?.bookings.get(after.bookingId);
      if (!projectDays.get(after.shootId) || (day && (!booking || booking.isClient)))
        throw new Refusal('conflict', 'That time card is no longer in this project.');
    }
  },
});

export const keepRepaidExpenses = defineProjectTrigger({
  on: ['expenses'],
  run(_, changes) {
    for (const { before, after } of changes) {
      if (!before?.repaid) continue;
      if (after.removed)
        throw new Refusal('blocked', 'It has been paid back, so it stays in the books. Add a refund instead.');
      if (before.paidWith !== after.paidWith)
        throw new Refusal('blocked', 'It has been paid back, so how it was paid cannot change.');
    }
  },
});

export const keepPaidBookings = defineDayInProjectTrigger(['bookings'], ({ day, project }, changes) => {
  for (const { after } of changes)
    if (
      (after.removed || after.isClient) &&
      !after.erasedAt &&
      project.timeCards.get(timeCardId(day.shoot.id, after.id))?.approval
    )
      throw new Refusal(
        'blocked',
        `${after.personName} has an approved time card. A producer must withdraw the approval first.`,
      );
});

export const keepPaidPeople = defineProjectTrigger({
  on: ['people'],
  run({ floats, expenses }, changes, { actor }) {
    for (const { id, name, removed, mergedIntoId } of changes.map(({ after }) => after)) {
      if (!removed || actor.role === 'system' || mergedIntoId) continue;
      const receipts = expenses.where('personId', id).filter(({ status }) => status !== 'declined');
      if (floats.where('personId', id).length + receipts.length > 0)
        throw new Refusal('blocked', `${name} has a float or receipts, so they stay in the project.`);
    }
  },
});

/** The id of the category as it stands, brought back if it had gone. */
function standingCategoryId({ projectCategories }: MutableProject, id: string): string {
  const category = projectCategories.getEvenRemoved(id);
  return category?.removed ? findOrAddCategory(projectCategories, category.name, id).id : id;
}

/** Whoever they were merged into, or else themselves, brought back if they had gone. */
function standingPersonId(project: MutableProject, id: string): string {
  const person = project.people.getEvenRemoved(id);
  if (!person?.removed || person.name === ERASED_NAME) return id;
  if (person.mergedIntoId) return standingPersonId(project, person.mergedIntoId);
  return project.people.put({ ...person, removed: undefined, shootIds: undefined, everyDay: undefined }).id;
}

/** An entry fixes the currency, and keeps its person and its category in the project. */
export const anchorEntries = defineProjectTrigger({
  on: ['expenses', 'floats', 'timeCards'],
  run(project, changes, { workspace }) {
    project.projectDetails.update(project.details.id, { currency: currencyOf(workspace, project) });
    for (const { collection, after } of changes) {
      if (after.removed) continue;
      if (collection === 'timeCards') {
        const { id, approval } = after;
        if (approval)
          project.timeCards.update(id, {
            approval: { ...approval, categoryId: standingCategoryId(project, approval.categoryId) },
          });
        continue;
      }
      if (after.personId) {
        const personId = standingPersonId(project, after.personId);
        project[collection].update(after.id, { personId });
        if (project.people.get(personId)) project.people.update(personId, { fromDay: undefined });
      }
      if (collection !== 'expenses') continue;
      const { id, categoryId, floatId } = after;
      project.expenses.update(id, {
        categoryId: categoryId && standingCategoryId(project, categoryId),
        ...(floatId && project.floats.getEvenRemoved(floatId)?.removed && { floatId: undefined, paidWith: 'cash' }),
      });
    }
  },
});
