import { sortBy, sum } from '../records/lists';
import type { Day } from '../records/scopes';
import type { Block } from '../schedule/block';
import { forecast, forecastMinute } from '../schedule/forecast';
import type { Slot, Timing } from '../schedule/projection';
import { isUnfinished } from '../schedule/shot';
import { MINUTE } from '../time';
import { costOf, type Deadline, minutesPast } from './deadline';
import { deadlinesOf } from './list-deadlines';

/** A deadline, read against the forecast. */
export interface Prospect {
  deadline: Deadline;
  dueAt: number;
  /** When it is heading for, or when it happened. */
  at: number;
  /** Negative when it is over. */
  slackMinutes: number;
  minutesOver: number;
  cost: number;
  /** The last block whose length can move it. */
  lastPlace: number;
  /** Its moment has gone by, so nothing can change it. */
  past: boolean;
  /** `at` was recorded, not worked out. */
  recorded: boolean;
}

export interface Outlook {
  timing: Timing;
  /** The soonest first. */
  prospects: Prospect[];
  /** Those that are heading past their time and can still be saved. */
  atRisk: Prospect[];
  cost: number;
}

/** A scene that was never started and has no shots left to get keeps nobody waiting. */
export function isStruck(day: Day, block: Block): boolean {
  const shots = day.shots.where('blockId', block.id);
  return !block.actualStart && shots.length > 0 && !shots.some(isUnfinished);
}

function momentOf(
  day: Day,
  slots: Slot[],
  { startOf, endOf, leftAt }: Deadline,
): Pick<Prospect, 'at' | 'lastPlace' | 'recorded'> | undefined {
  if (leftAt !== undefined) return { at: leftAt, lastPlace: -1, recorded: true };
  const starting = slots[startOf ?? -1];
  const lastPlace =
    startOf === undefined
      ? (endOf
          ?.slice()
          .reverse()
          .find((place) => slots[place] && !isStruck(day, slots[place].block)) ?? -1)
      : startOf - 1;
  if (starting && starting.block.type !== 'wrap') {
    // The forecast holds a fixed block at its time, though nobody can be there until the work before it ends.
    const { block, start, clashMinutes } = starting;
    return {
      at: clashMinutes > 0 ? (slots[lastPlace]?.end ?? start) : start,
      lastPlace,
      recorded: block.actualStart !== undefined,
    };
  }
  const ending = slots[lastPlace];
  return (
    ending && { at: ending.end, lastPlace, recorded: ending.block.actualEnd !== undefined && !ending.block.endInferred }
  );
}

export function outlook({ day, nextDay, now }: { day: Day; nextDay?: Day; now: number }): Outlook {
  const timing = forecast(day, now);
  const minute = forecastMinute(day, now);
  const read = deadlinesOf(day, nextDay).flatMap((deadline): Prospect[] => {
    const moment = momentOf(day, timing.slots, deadline);
    if (!moment) return [];
    const dueAt = deadline.due + (timing.slots[deadline.afterEndOf ?? -1]?.end ?? 0);
    const minutesOver = minutesPast(dueAt, moment.at);
    const past = moment.recorded || moment.at < minute || day.shoot.status === 'locked';
    return [
      {
        ...moment,
        deadline,
        dueAt,
        minutesOver,
        past,
        slackMinutes: (dueAt - moment.at) / MINUTE,
        cost: costOf(deadline, minutesOver),
      },
    ];
  });
  const prospects = sortBy(read, ({ dueAt }) => dueAt);
  return {
    timing,
    prospects,
    atRisk: prospects.filter(({ minutesOver, past }) => minutesOver > 0 && !past),
    cost: sum(prospects, ({ cost }) => cost),
  };
}
