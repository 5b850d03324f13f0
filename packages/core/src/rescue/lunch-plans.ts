import { step } from '../actions/step';
import type { Outlook, Prospect } from '../deadlines/outlook';
import { type Block, blockTitle, isUntouched } from '../schedule/block';
import { effectiveMinutes } from '../schedule/projection';
import { minutesBetween } from '../time';
import type { Proposal, Situation } from './what-if';

const MIN_LUNCH_MINUTES = 30;
/** Nobody is sent to lunch longer than this before it is due. */
const MAX_MINUTES_EARLY = 180;
/** Nor does a scene break for lunch longer than this before it is planned or due. */
const BREAK_WINDOW_MINUTES = 60;

/** The meal that the set could break for now. */
export function mealToBreakFor({ day, now }: Situation, { remaining, prospects }: Outlook): Block | undefined {
  const place = remaining.findIndex(({ block }) => block.type === 'lunch');
  const meal = remaining[place]?.block;
  if (!meal || !isUntouched(meal) || day.shoot.status !== 'live') return undefined;
  const dues = prospects.filter(({ deadline }) => deadline.startOf === place).map(({ dueAt }) => dueAt);
  return [meal.plannedStart, ...dues].some((time) => minutesBetween(now, time) <= BREAK_WINDOW_MINUTES)
    ? meal
    : undefined;
}

function moveFor(situation: Situation, before: Outlook, { deadline, dueAt }: Prospect): Proposal[] {
  const { remaining } = before;
  const lunch = remaining[deadline.startOf ?? -1]?.block;
  const cause = remaining.find(({ end }) => end > dueAt);
  if (deadline.kind !== 'meal' || !lunch || !cause || cause.block === lunch) return [];
  const { id } = lunch;
  const [title, scene] = [blockTitle(lunch), blockTitle(cause.block)];
  if (!isUntouched(cause.block)) {
    const breakNow = { changes: [`${title} now, and finish ${scene} after it`], step: step('block.start', { id }) };
    return mealToBreakFor(situation, before) === lunch ? [breakNow] : [];
  }
  if (minutesBetween(cause.start, dueAt) > MAX_MINUTES_EARLY) return [];
  return [{ changes: [`${title} before ${scene}`], step: step('block.moveUp', { id, beforeId: cause.block.id }) }];
}

/** Lunch ahead of the scene that makes it late. */
export function lunchMoves(situation: Situation, before: Outlook): Proposal[] {
  const moves = before.atRisk.flatMap((prospect) => moveFor(situation, before, prospect));
  return [...new Map(moves.map((move) => [JSON.stringify(move.step), move])).values()];
}

export function shorterLunch({ day }: Situation, { remaining }: Outlook): Proposal[] {
  const lunch = remaining.find(({ block }) => block.type === 'lunch')?.block;
  const minutes = lunch ? MIN_LUNCH_MINUTES - effectiveMinutes(day, lunch) : 0;
  if (!lunch || minutes >= 0) return [];
  return [{ changes: [`A ${MIN_LUNCH_MINUTES}-minute lunch`], step: step('block.extend', { id: lunch.id, minutes }) }];
}
