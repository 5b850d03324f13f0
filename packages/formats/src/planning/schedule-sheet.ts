import {
  blockTitle,
  clockIn,
  type Day,
  daysLater,
  instantAt,
  minutesBetween,
  minutesLater,
  nextFreeSlot,
  orderedBlocks,
  Refusal,
  SAME_SCENE,
  type Step,
  step,
  timeOnDay,
  USUAL_BLOCK_MINUTES,
  type Workspace,
  workBlocks,
} from '@shootday/core';
import { typeFromTitle } from '../sheets/choice-cells';
import { once } from '../sheets/once';
import { locationFinder, locationNames } from './location-sheet';
import { given, gridColumns, type PlanSheet, rowOf, saveSteps } from './plan-sheet';

export const TIMES_OF_DAY = ['DAY', 'NIGHT', 'DAWN', 'DUSK'];

/** Reads a file's starts in turn: one that steps back on the clock, yet follows within half a day, is after midnight. */
export function startReader(day: Day): (clock: string, isWrap: boolean) => string {
  const { date, timeZone } = day.shoot;
  const todayAt = once((clock: string) => instantAt(date, clock, timeZone));
  const tomorrowAt = once((clock: string) => instantAt(daysLater(date, 1), clock, timeZone));
  let previous: string | undefined;
  return (clock, isWrap) => {
    if (!previous) previous = timeOnDay(day, clock);
    else if (todayAt(clock) < previous && (isWrap || minutesBetween(previous, tomorrowAt(clock)) <= 12 * 60))
      previous = tomorrowAt(clock);
    else previous = todayAt(clock);
    return previous;
  };
}

export function scheduleSheet(day: Day, workspace?: Workspace): PlanSheet {
  const columns = gridColumns('schedule');
  const clock = once((instant: string | undefined) => instant && clockIn(instant, day.shoot.timeZone));
  return {
    kind: 'schedule',
    date: day.shoot.date,
    currency: day.shoot.currency,
    columns,
    rows: orderedBlocks(day).map((block) =>
      rowOf(block, columns, {
        plannedStart: clock(block.plannedStart),
        mustEndBy: clock(block.mustEndBy),
        sceneLabel: blockTitle(block),
        location: day.locations.get(block.locationId)?.name,
      }),
    ),
    matchers: SAME_SCENE,
    names: {
      location: locationNames(day, workspace),
      timeOfDay: TIMES_OF_DAY,
      cast: day.bookings.where('isTalent', true).map(({ role, personName }) => role ?? personName),
    },
    write(edits, { newId, fromFile, time, tell }) {
      const steps: Step[] = [];
      const locationId = locationFinder('location', day.locations, workspace, { newId, fromFile }, steps);
      const typedTime = time ?? ((at: string) => timeOnDay(day, at));
      const startOf = fromFile && !time ? startReader(day) : typedTime;
      let free = nextFreeSlot(day);
      const lastId = edits.findLast(({ id }) => !day.blocks.get(id))?.id ?? workBlocks(day).at(-1)?.id;

      for (const { id, values } of edits) {
        const { location, plannedStart: start, plannedMinutes: minutes, type, ...rest } = values;
        const block = day.blocks.get(id);
        const plannedStart = given(start, (at) => startOf(at, block?.type === 'wrap')) ?? undefined;
        const fields = {
          ...rest,
          locationId: given(location, locationId),
          mustEndBy: given(values.mustEndBy, typedTime),
        };
        const isBlank = !block || (block.type === 'scene' && !block.sceneLabel);
        const mayBeWrap = !fromFile && id === lastId && isBlank && day.shots.where('blockId', id).length === 0;
        if (block?.type === 'wrap') {
          steps.push(
            ...saveSteps('shoot', day.shoot.id, { wrapTime: plannedStart }),
            ...saveSteps('block', id, fields),
          );
        } else if (mayBeWrap && (type ?? typeFromTitle(rest.sceneLabel, true)) === 'wrap') {
          // Its start was typed first, and made a block.
          if (block) steps.push(step('block.remove', { id }));
          steps.push(...saveSteps('shoot', day.shoot.id, { wrapTime: plannedStart ?? (block ?? free).plannedStart }));
          tell?.('That row set the day’s Wrap, which is beside the timeline.');
        } else if (type === 'wrap') {
          throw new Refusal('invalid', 'A day has one wrap. Change its time instead.');
        } else if (block) {
          const times = Object.entries({ plannedStart, plannedMinutes: minutes === null ? 0 : minutes });
          const kind = type ?? (type === null || isBlank ? typeFromTitle(rest.sceneLabel) : undefined);
          const set = Object.fromEntries(times.filter(([, value]) => value !== undefined));
          steps.push(...saveSteps('block', id, { ...fields, type: kind, ...(fromFile && set) }));
          if (!fromFile && Object.keys(set).length > 0) steps.push({ type: 'block.retime', args: { id, set } });
        } else {
          const slot = { ...free, plannedStart: plannedStart ?? free.plannedStart };
          steps.push(
            ...saveSteps(
              'block',
              id,
              { ...fields, type: type ?? typeFromTitle(rest.sceneLabel), plannedMinutes: minutes },
              slot,
            ),
          );
          free = {
            order: slot.order + 1,
            plannedStart: minutesLater(slot.plannedStart, Number(minutes ?? USUAL_BLOCK_MINUTES)),
          };
        }
      }
      const timed = edits.some(({ id, values }) => values.plannedStart && (fromFile || !day.blocks.get(id)));
      return timed ? [...steps, step('schedule.sortByTime', {})] : steps;
    },
    remove: (ids) => [step('schedule.takeOut', { ids: [...ids] })],
    insert: (id, beforeId) => [step('block.add', { id }), step('schedule.reorder', { ids: [id], beforeId })],
    move: (ids, beforeId) => [step('schedule.reorder', { ids: [...ids], beforeId })],
  };
}
