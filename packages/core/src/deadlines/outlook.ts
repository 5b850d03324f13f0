import { sortBy, sum } from '../records/lists';
import type { Day } from '../records/scopes';
import { forecast, forecastMinute } from '../schedule/forecast';
import type { Slot, Timing } from '../schedule/projection';
import { remainingWork } from '../schedule/remaining';
import { arrivalAt, LONG_AGO, workloadOf } from '../schedule/workload';
import { MINUTE } from '../time';
import { costOf, type Deadline, earliestOf, minutesPast, RANK_OF, RANKS } from './deadline';
import { deadlinesOf } from './list-deadlines';
import { isStruck } from './moments';

export const DEADLINE_STATES = ['ahead', 'at_risk', 'met', 'missed', 'unrecorded'] as const;

/** A deadline, read against the forecast. */
export interface Prospect {
  deadline: Deadline;
  /** Only a recorded time makes it met or missed. */
  state: (typeof DEADLINE_STATES)[number];
  dueAt: number;
  /** When it is heading for, or when it happened. */
  at: number;
  /** Negative when it is over. */
  slackMinutes: number;
  minutesOver: number;
  cost: number;
  /** The last block whose length can move it. */
  lastPlace: number;
  /** What the set does next can still change it. */
  open: boolean;
}

export interface Outlook {
  timing: Timing;
  /** The blocks that still have work, in the order that it will be done. */
  remaining: Slot[];
  /** The gravest first, and then the soonest. */
  prospects: Prospect[];
  /** Those that are heading past their time, or further past it. */
  atRisk: Prospect[];
  /** The meals and minors' check-outs that are due and not on record. */
  unrecorded: Prospect[];
  cost: number;
}

interface Work {
  day: Day;
  remaining: Slot[];
  since: number;
  minute: number;
}

/** Where the remaining work puts a deadline, if it depends on any. */
function forecastOf(
  { day, remaining, since, minute }: Work,
  { startOf, endOf = [] }: Deadline,
): [at: number, lastPlace: number] | [] {
  const starting = remaining[startOf ?? -1];
  const lastPlace =
    startOf === undefined
      ? (endOf.filter((place) => remaining[place] && !isStruck(day, remaining[place].block)).pop() ?? -1)
      : startOf - 1;
  const ending = remaining[lastPlace];
  // The forecast holds a fixed block at its time, though nobody can be there until the work before it ends.
  if (starting) return [arrivalAt(workloadOf(day, starting.block, minute), ending?.end ?? since, minute), lastPlace];
  return ending ? [ending.end, lastPlace] : [];
}

function prospectOf(work: Work, deadline: Deadline): Prospect {
  const { day, remaining, minute } = work;
  const { kind, notBefore = LONG_AGO, recorded, awaits } = deadline;
  const locked = day.shoot.status === 'locked';
  const dueAt = deadline.due + (remaining[deadline.afterEndOf ?? -1]?.end ?? 0);
  const [expected, lastPlace = -1] = locked ? [] : forecastOf(work, deadline);
  const at = expected === undefined ? (deadline.notBefore ?? dueAt) : Math.max(expected, earliestOf(deadline, minute));
  const minutesOver = minutesPast(dueAt, at);

  // A meal that the day has moved past is no longer to come, but a minor's leaving always is.
  const awaited = !locked && awaits !== undefined && (kind === 'minor' || expected !== undefined);
  const open =
    (expected !== undefined && expected >= minute) ||
    (!locked && notBefore >= minute && !recorded) ||
    (awaited && minute <= dueAt);
  function stateOf(): Prospect['state'] {
    if (notBefore > dueAt) return 'missed';
    if (open) return minutesOver > 0 ? 'at_risk' : 'ahead';
    return recorded && expected === undefined ? 'met' : 'unrecorded';
  }
  const cost = costOf(deadline, minutesOver);
  return {
    deadline,
    state: stateOf(),
    dueAt,
    at,
    minutesOver,
    slackMinutes: (dueAt - at) / MINUTE,
    cost,
    lastPlace,
    open,
  };
}

/** In the order that rescue plans rank by. */
export function gravestFirst(prospects: readonly Prospect[]): Prospect[] {
  return sortBy(
    prospects,
    ({ deadline, state, minutesOver }) => (minutesOver > 0 || (state === 'unrecorded' && deadline.awaits) ? 0 : 1),
    ({ deadline }) => RANKS.indexOf(RANK_OF[deadline.kind]),
    ({ cost }) => -cost,
    'dueAt',
  );
}

export function outlook({ day, nextDay, now }: { day: Day; nextDay?: Day; now: number }): Outlook {
  const timing = forecast(day, now);
  const minute = forecastMinute(day, now);
  const { blocks, since } = remainingWork(day);
  const slots = new Map(timing.slots.map((slot) => [slot.block, slot]));
  const remaining = blocks.flatMap((block) => slots.get(block) ?? []);
  const prospects = gravestFirst(
    deadlinesOf({ day, remaining: blocks, minute }, nextDay)
      .map((deadline) => prospectOf({ day, remaining, since, minute }, deadline))
      // A day that ended in time needed no further meal.
      .filter(({ deadline, open, minutesOver }) => open || minutesOver > 0 || !deadline.unplanned),
  );
  return {
    timing,
    remaining,
    prospects,
    atRisk: prospects.filter(({ minutesOver, open }) => open && minutesOver > 0),
    unrecorded: prospects.filter(({ deadline, open }) => deadline.awaits && !open),
    cost: sum(prospects, ({ cost }) => cost),
  };
}
