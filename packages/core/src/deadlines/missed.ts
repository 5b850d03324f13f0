import type { Day } from '../records/scopes';
import { floorToMinute, toMs } from '../time';
import { costOf, minutesPast } from './deadline';
import { outlook, type Prospect } from './outlook';

/** The latest moment at which work was recorded, in one block or in any. */
function lastWorked(day: Day, blockId?: string): number | undefined {
  const within = (id: string | undefined): boolean => blockId === undefined || id === blockId;
  const moments = [
    ...day.blocks.all().map(({ id, actualEnd, endInferred }) => within(id) && !endInferred && actualEnd),
    ...day.shots.all().map((shot) => within(shot.blockId) && shot.doneAt),
    ...day.takes.all().map(({ shotId, cutAt }) => within(day.shots.get(shotId)?.blockId) && cutAt),
  ];
  const latest = moments.filter(Boolean).sort().pop();
  return latest ? floorToMinute(latest) : undefined;
}

/** For the report, which prints no forecast as fact: the deadlines that a recorded time shows to have been missed. */
export function missedDeadlines(day: Day): Prospect[] {
  const { prospects, timing } = outlook({ day, now: toMs(day.shoot.lockedAt ?? lastWorked(day) ?? 0) });
  return prospects.flatMap((prospect) => {
    const { deadline, dueAt, lastPlace, recorded } = prospect;
    const isWrap = timing.slots[deadline.startOf ?? -1]?.block.type === 'wrap';
    const worked = isWrap ? lastWorked(day) : deadline.endOf && lastWorked(day, timing.slots[lastPlace]?.block.id);
    const at = recorded ? prospect.at : worked;
    const minutesOver = minutesPast(dueAt, at ?? dueAt);
    return at && minutesOver > 0 ? [{ ...prospect, at, minutesOver, cost: costOf(deadline, minutesOver) }] : [];
  });
}
