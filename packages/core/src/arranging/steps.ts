import type { Step } from '../actions/envelope';
import { step } from '../actions/step';
import { sortBy } from '../records/lists';
import { projectScope } from '../records/scopes';
import type { Arrangement } from './arrange';
import type { BoardStrip } from './board';
import { dayFingerprint, sceneFingerprint } from './fingerprint';

export function moveStep({ scene, shootId, isPart }: BoardStrip, toShootId: string | undefined): Step {
  const fromShootId = shootId ?? (isPart ? null : undefined);
  return step('scene.move', { id: scene.id, fromShootId, toShootId: toShootId ?? null });
}

export function changesAnything({ moved, days }: Arrangement): boolean {
  return moved.length > 0 || days.some(({ starts }) => starts);
}

/** One action, with one undo. */
export function arrangementStep(projectId: string, { days, moved }: Arrangement): Step {
  // A day under way takes scenes in the order that they arrive.
  const inOrder = days.flatMap(({ strips }) => strips);
  const changed = days.filter(({ day, starts }) => starts || moved.some(({ to }) => to === day));
  const seen = {
    days: changed.map(({ day }) => dayFingerprint(day)),
    scenes: moved.map(({ strip }) => sceneFingerprint(strip.scene)),
  };
  const actions = [
    step('project.checkUnchanged', seen, projectScope(projectId)),
    ...sortBy(moved, ({ strip }) => inOrder.indexOf(strip)).map(({ strip, to }) => ({
      ...moveStep(strip, to?.id),
      projectId,
    })),
    ...days.flatMap(({ day, starts }) =>
      starts ? [step('schedule.retime', { starts }, day.id), step('cast.standDown', {}, day.id)] : [],
    ),
  ];
  return step('batch', { summary: 'Arrange the days', actions }, projectScope(projectId));
}
