import { count, type Day, isRunning, isUnfinished, realEnd, type Slot, shotsOf } from '@shootday/core';
import type { ReactNode } from 'react';
import { Tag } from '../kit';

/** Only a block whose work is on record reads "Done". */
export function BlockState({ day, slot: { block, over, clashMinutes } }: { day: Day; slot: Slot }): ReactNode {
  const locked = day.shoot.status === 'locked';
  if (isRunning(block) && !locked) return <Tag label="Now" colour="accent" />;
  if (block.movedTo) return <Tag label={block.actualStart ? 'Rest moved' : 'Moved'} />;
  if (over || block.actualEnd || isRunning(block)) {
    const shots = shotsOf(day, block.id);
    const left = shots.filter(isUnfinished).length;
    if (left > 0) return <Tag label={`${count(left, 'shot')} left`} colour="amber" />;
    const recorded = block.actualStart || realEnd(block) || shots.some(({ status }) => status === 'done');
    return recorded ? (
      <Tag label="Done" colour="green" />
    ) : (
      <Tag label={shots.length > 0 ? 'Not shot' : 'Not recorded'} />
    );
  }
  if (clashMinutes > 0) return <Tag label={`${clashMinutes} min clash`} colour="amber" />;
  return (block.fixed || block.type === 'wrap') && <Tag label="Fixed time" />;
}
