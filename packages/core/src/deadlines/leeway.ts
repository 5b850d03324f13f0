import type { Day } from '../records/scopes';
import type { Block } from '../schedule/block';
import { effectiveMinutes } from '../schedule/projection';
import { isUnfinished, type Shot } from '../schedule/shot';
import { allowedMinutes } from '../schedule/shot-clock';

// What a rescue is allowed to touch. An event's shots are each shooter's own work, and do not move its schedule.

export function mayLose(day: Day, shot: Shot): boolean {
  return day.shoot.type === 'production' && isUnfinished(shot) && !shot.mustGet;
}

export function shotLeeway(day: Day, shot: Shot): number {
  if (day.shoot.type !== 'production' || !isUnfinished(shot) || shot.shortestMinutes === undefined) return 0;
  return Math.max(0, allowedMinutes(shot) - shot.shortestMinutes);
}

/** A scene is trimmed through its shots. */
export function blockLeeway(day: Day, block: Block): number {
  if (block.actualEnd || block.shortestMinutes === undefined) return 0;
  if (day.shoot.type === 'production' && day.shots.where('blockId', block.id).length > 0) return 0;
  return Math.max(0, effectiveMinutes(day, block) - block.shortestMinutes);
}
