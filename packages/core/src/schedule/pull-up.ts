import type { MutableDay } from '../records/working-copy';
import { floorToMinute, minutesBetween, minutesLater, toMs } from '../time';
import { type Block, isUntouched } from './block';
import { forecast } from './forecast';

/** Brings these blocks forward to follow on from the work before them. A fixed block stays, with all after it. */
export function pullUp(day: MutableDay, later: readonly Block[], at: string): void {
  const waiting = later.filter(isUntouched);
  const firstFixed = waiting.findIndex(({ fixed }) => fixed);
  const moving = firstFixed < 0 ? waiting : waiting.slice(0, firstFixed);
  const earlier = forecast(day, toMs(at)).slots.filter(
    ({ block }) => block.type !== 'wrap' && !waiting.some(({ id }) => id === block.id),
  );
  const free = Math.max(floorToMinute(at), ...earlier.filter(({ over }) => !over).map(({ end }) => end));
  const minutes = minutesBetween(free, moving[0]?.plannedStart ?? free);
  for (const { id, plannedStart, originalStart = plannedStart } of minutes > 0 ? moving : [])
    day.blocks.update(id, { plannedStart: minutesLater(plannedStart, -minutes), originalStart });
}
