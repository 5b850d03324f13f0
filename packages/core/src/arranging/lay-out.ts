import { rulesOf } from '../deadlines/presets';
import { sortBy } from '../records/lists';
import type { MutableDay } from '../records/working-copy';
import { type Block, isUntouched, plannedEnd } from '../schedule/block';
import { workBlocks } from '../schedule/running-order';
import { laterOf, minutesLater, toIso } from '../time';
import { lightNeeded } from './light';

const USUAL_MINUTES_TO_LUNCH = 6 * 60;

/**
 * Runs the scenes that have not begun end to end in this order. Lunch comes before the scene that would make it late, an
 * exterior waits for its light, and every other block stays at about its time.
 */
export function layOut(day: MutableDay, sceneIds: readonly string[], sun: { sunrise: number; sunset: number }): void {
  const blocks = workBlocks(day);
  const past = blocks.slice(0, blocks.map(isUntouched).lastIndexOf(false) + 1);
  const ahead = blocks.slice(past.length);
  const [first] = ahead;
  if (!first) return;

  const isScene = ({ sceneId, fixed }: Block): boolean => sceneId !== undefined && !fixed;
  const others = ahead.filter((block) => !isScene(block));
  const lunch = blocks.find(({ type }) => type === 'lunch');
  const lunchDue = minutesLater(
    (past[0] ?? first).plannedStart,
    rulesOf(day).firstMealMinutes ?? USUAL_MINUTES_TO_LUNCH,
  );
  let { order, plannedStart: free } = first;
  function put({ id, fixed, plannedStart }: Block, notBefore = free): void {
    const start = fixed ? plannedStart : laterOf(free, notBefore);
    free = laterOf(free, plannedEnd(day.blocks.update(id, { order: order++, plannedStart: start })));
  }
  function goesBefore(other: Block, start: string, end: string): boolean {
    if (other.fixed) return other.plannedStart < end;
    return other === lunch ? lunchDue < end : other.plannedStart <= start;
  }

  for (const scene of sortBy(ahead.filter(isScene), ({ sceneId = '' }) =>
    sceneIds.includes(sceneId) ? sceneIds.indexOf(sceneId) : sceneIds.length,
  )) {
    const light = lightNeeded(scene);
    const lit = light && toIso(light === 'daylight' ? sun.sunrise : sun.sunset);
    const notBefore = lit && lit < day.shoot.wrapTime ? lit : free;
    const start = (): string => laterOf(free, notBefore);
    while (others[0] && goesBefore(others[0], start(), minutesLater(start(), scene.plannedMinutes)))
      for (const other of others.splice(0, 1)) put(other);
    put(scene, notBefore);
  }
  for (const other of others) put(other, other === lunch && other.plannedStart > lunchDue ? free : other.plannedStart);
}
