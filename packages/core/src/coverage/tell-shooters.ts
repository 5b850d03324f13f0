import type { ChangeIn } from '../actions/define-trigger';
import { defineTrigger } from '../actions/define-trigger';
import { groupBy, sortBy } from '../records/lists';
import type { Day, Workspace } from '../records/scopes';
import { isUnderWay } from '../schedule/going-live';
import { assigneesOf, isUnfinished, type Shot } from '../schedule/shot';
import { shotNames } from '../schedule/shot-labels';
import { line } from '../text';
import { toMs } from '../time';
import { nameAmongShooters } from './coverage';

/** One thing that a shooter must hear of. `heading` is followed by the shots' names. */
interface News {
  shooterId: string;
  heading: string;
  shot: Shot;
}

const GAINED = 'Now yours';
const isOwed = (shot: Shot | undefined): boolean => shot !== undefined && !shot.removed && isUnfinished(shot);

function newsOf(workspace: Workspace, day: Day, { before, after: shot }: ChangeIn<'shots'>): News[] {
  const to = (shooterIds: string[], heading: string): News[] =>
    shooterIds.map((shooterId) => ({ shooterId, heading, shot }));
  const { status, removed } = shot;
  const [had, have] = [assigneesOf(before ?? {}), assigneesOf(shot)];
  if (!isOwed(shot)) return isOwed(before) && (removed || status !== 'done') ? to(had, 'No longer needed') : [];
  if (!isOwed(before)) return to(have, before ? 'Needed again' : GAINED);
  const [gained, lost] = [have.filter((id) => !had.includes(id)), had.filter((id) => !have.includes(id))];
  const went = gained[0] ? `Moved to ${nameAmongShooters(workspace, day, gained[0])}` : 'No longer yours';
  return [...to(gained, GAINED), ...to(lost, went)];
}

/** Tells each shooter whose next shot in a block is another one, now that shots were put in a new order. */
function newsOfOrder(day: Day, changes: readonly ChangeIn<'shots'>[]): News[] {
  const moved = changes.filter(
    ({ before, after }) => before?.blockId === after.blockId && before.order !== after.order,
  );
  const orderBefore = new Map(moved.map(({ before, after }) => [after.id, before?.order]));
  const blockIds = new Set(moved.map(({ after }) => after.blockId));
  return [...blockIds].flatMap((blockId) => {
    const owed = day.shots.where('blockId', blockId).filter(isUnfinished);
    return [...new Set(owed.flatMap(assigneesOf))].flatMap((shooterId) => {
      const shots = owed.filter((shot) => assigneesOf(shot).includes(shooterId));
      const [shot] = sortBy(shots, 'order');
      const [wasFirst] = sortBy(shots, ({ id, order }) => orderBefore.get(id) ?? order);
      return shot && shot !== wasFirst ? [{ shooterId, heading: 'Shoot first', shot }] : [];
    });
  });
}

/**
 * One notice for each shooter, however many of their shots came, went or moved. While the day is only being typed in,
 * nobody is disturbed.
 */
export const tellShooters = defineTrigger({
  on: ['shots'],
  perAction: true,
  run(day, changes, { announced, now, workspace, notify, newId }) {
    const concernsShooters = day.shoot.shooterIds || changes.some(({ before }) => before?.shooterId);
    if (!concernsShooters || !(announced || isUnderWay(day, toMs(now)))) return;
    const all = [...changes.flatMap((change) => newsOf(workspace, day, change)), ...newsOfOrder(day, changes)];
    for (const [shooterId, news] of groupBy(all, (item) => item.shooterId)) {
      const gainsFirst = sortBy(news, ({ heading }) => (heading === GAINED ? 0 : 1));
      const [title = '', ...more] = [...groupBy(gainsFirst, ({ heading }) => heading)].map(
        ([heading, items]) => `${heading}: ${shotNames(items.map(({ shot }) => shot))}`,
      );
      const mustGet = news.some(({ shot }) => shot.mustGet && assigneesOf(shot).includes(shooterId) && isOwed(shot));
      const [only, ...others] = news;
      notify([shooterId], {
        kind: 'shot_reassigned',
        replaces: newId(day.shoot.id),
        title,
        body: line(...more, mustGet && 'Must get', day.shoot.title),
        shootId: day.shoot.id,
        ...(others.length === 0 && { subjectId: only?.shot.id }),
      });
    }
  },
});
