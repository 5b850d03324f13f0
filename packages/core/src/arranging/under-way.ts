import type { ProjectDay } from '../projects/project';
import { sum } from '../records/lists';
import type { Project } from '../records/scopes';
import { minutesBetween, toMs } from '../time';
import { isAvailable } from './availability';
import type { BoardDay, BoardStrip } from './board';

/** Live, or past the call that was sent, though no tap has come from the set. */
export function isUnderWay({ status, sent, start, wrapTime }: ProjectDay, now: number): boolean {
  return status === 'live' || (status === 'planned' && sent === true && toMs(start) <= now && now < toMs(wrapTime));
}

/** A day that is under way has only the time until its wrap for what has not begun. */
export function roomOf({ day, strips }: BoardDay, now: number): number {
  const begun = sum(strips, ({ progress, minutes }) => (progress === 'to_shoot' ? 0 : minutes));
  return isUnderWay(day, now) ? Math.min(day.room, begun + Math.max(0, minutesBetween(now, day.wrapTime))) : day.room;
}

/** A day under way keeps what has started. It also keeps, in running order, each scene that it can still shoot. */
export function stayingOn(project: Project, boardDay: BoardDay, now: number): BoardStrip[] {
  const started = project.strips.where('shootId', boardDay.day.id).filter((strip) => strip.started);
  let room = roomOf(boardDay, now);
  return boardDay.strips.filter(({ scene, minutes }) => {
    const isPossible = minutes <= room && isAvailable(project, scene, boardDay.day.date);
    const stays = isPossible || started.some(({ sceneId }) => sceneId === scene.id);
    if (stays) room -= minutes;
    return stays;
  });
}
