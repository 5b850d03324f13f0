import { projectScope } from '../records/scopes';
import { isStillToShoot } from '../scenes';
import { unfinishedShotsOf, workBlocks } from '../schedule/running-order';
import { isUnfinished } from '../schedule/shot';
import { type DayInProject, defineDayInProjectTrigger } from './in-project';
import { keepMinutesWaiting, keepWaiting, travelling } from './move-work';

/** The day still reads as it did. Its unshot work waits in the project, since a locked day cannot give it up later. */
function owe({ day, project }: DayInProject): void {
  const movedTo = projectScope(project.details.id);
  for (const block of workBlocks(day)) {
    const { id, sceneId } = block;
    const shots = unfinishedShotsOf(day, id).filter((shot) => !shot.movedTo);
    if (!sceneId || !isStillToShoot(day, block)) continue;
    for (const shot of shots) day.shots.update(shot.id, { movedTo });
    keepWaiting(
      project,
      sceneId,
      shots.map((shot) => ({ ...travelling(day, shot), carriedFromDate: day.shoot.date })),
    );
    if (shots.length === 0) keepMinutesWaiting(project, block);
    day.blocks.update(id, { movedTo });
    project.scenes.update(sceneId, { owed: true, fromDay: undefined });
  }
}

/** What is still waiting comes back. What has been put on another day since is carried over. */
function takeBack({ day, project }: DayInProject): void {
  for (const shot of day.shots.all().filter((each) => each.movedTo && isUnfinished(each))) {
    const waiting = project.sceneShots.get(shot.id);
    if (waiting) project.sceneShots.remove(shot.id);
    day.shots.update(
      shot.id,
      waiting
        ? { movedTo: undefined }
        : { status: 'carried_over', extraMinutes: 0, clockStoppedAt: shot.clockStoppedAt ?? shot.clockStartedAt },
    );
  }
  for (const { id, sceneId, movedTo, actualStart, isPart, plannedMinutes } of day.blocks.all()) {
    if (!movedTo || !sceneId) continue;
    const elsewhere = project.strips
      .where('sceneId', sceneId)
      .some((strip) => strip.blockId !== id && strip.progress !== 'moved');
    const isUnlisted = day.shots.where('blockId', id).length === 0;
    const { waitingMinutes = 0 } = project.scenes.get(sceneId) ?? {};
    const waits = isUnlisted && isPart && !actualStart && waitingMinutes >= plannedMinutes;
    if (waits) project.scenes.update(sceneId, { waitingMinutes: waitingMinutes - plannedMinutes || undefined });
    if (isUnlisted ? waits || (!elsewhere && !actualStart) : unfinishedShotsOf(day, id).length > 0)
      day.blocks.update(id, { movedTo: undefined });
  }
}

export const oweAtLock = defineDayInProjectTrigger(['shoots'], (within, [change]) => {
  const [was, is] = [change?.before?.status === 'locked', within.day.shoot.status === 'locked'];
  if (is && (!was || !within.project.projectDays.get(within.day.shoot.id))) owe(within);
  if (was && !is) takeBack(within);
});
