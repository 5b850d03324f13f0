import type { Step } from '../actions/envelope';
import { step } from '../actions/step';
import type { Shoot } from './shoot';

type NewDay = Pick<Shoot, 'id' | 'title' | 'date' | 'type' | 'timeZone' | 'wrapTime' | 'dayNumber'>;

/** Makes an empty day. The next day of a job works under the same currency, limits and rates. */
export function newDaySteps({ id, ...fields }: NewDay, follows?: Shoot): Step[] {
  const { title, date, type, timeZone, wrapTime } = fields;
  if (follows?.type !== type) return [step('shoot.create', { ...fields, currency: follows?.currency })];
  return [
    step('shoot.duplicate', { fromShootId: follows.id, title, date, parts: ['deadlines'] }),
    step('shoot.edit', { id, set: { timeZone } }),
    step('shoot.edit', { id, set: { wrapTime } }),
  ];
}
