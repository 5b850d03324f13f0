import { sceneNow } from '../coverage/scene-now';
import type { Day } from '../records/scopes';
import { forecast } from '../schedule/forecast';
import type { Shoot } from '../shoots/shoot';

/** All that a person's page may know of the day as it is now. The rest comes from the revision that they were sent. */
export interface DayProgress {
  status: Shoot['status'];
  now: number;
  weatherForecasts: Day['weatherForecasts'];
  runningTimes: { starts: ReadonlyMap<string, number>; currentId?: string };
}

export function dayProgress(day: Day, now: number): DayProgress {
  const {
    shoot: { status },
    weatherForecasts,
  } = day;
  if (status !== 'live') return { status, now, weatherForecasts, runningTimes: { starts: new Map() } };
  // Wrap is fixed, and a block that was passed over has no start of its own to show.
  const timed = forecast(day, now).slots.filter(
    ({ block }) => block.type !== 'wrap' && (block.actualStart || !block.actualEnd),
  );
  const starts = new Map(timed.map(({ block, start }) => [block.id, start]));
  return { status, now, weatherForecasts, runningTimes: { starts, currentId: sceneNow(day, now).current?.block.id } };
}
