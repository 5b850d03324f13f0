import type { ActionContext } from '../actions/context';
import type { DayDraft } from '../records/draft';
import { groupBy } from '../records/lists';
import { isUnfinished, type Shot } from '../schedule/shot';
import { shotNames } from '../schedule/shot-labels';
import { line } from '../text';
import { shooterName } from './coverage';

interface Handover {
  shot: Shot;
  from: string | undefined;
}

/** One notice for each shooter, however many of their shots came or went. */
export function tellShooters(day: DayDraft, handovers: Handover[], { office, notify }: ActionContext): void {
  const gains = groupBy(handovers, ({ shot }) => shot.shooterId);
  const losses = groupBy(handovers, ({ from }) => from);
  for (const memberId of new Set([...gains.keys(), ...losses.keys()])) {
    if (!memberId) continue;
    const gained = (gains.get(memberId) ?? []).map(({ shot }) => shot);
    const lost = (losses.get(memberId) ?? []).map(({ shot }) => shot);
    const [taker, ...otherTakers] = new Set(lost.map(({ shooterId }) => shooterId));
    const went = taker && otherTakers.length === 0 ? `Moved to ${shooterName(office, taker)}` : 'No longer yours';
    const [title = '', more] = [
      gained.length > 0 && `Now yours: ${shotNames(gained)}`,
      lost.length > 0 && `${went}: ${shotNames(lost)}`,
    ].filter((part) => part !== false);
    const [only, ...rest] = [...gained, ...lost];
    notify([memberId], {
      kind: 'shot_reassigned',
      title,
      body: line(more, gained.some(({ mustGet }) => mustGet) && 'Must get', day.shoot.title),
      shootId: day.shoot.id,
      ...(rest.length === 0 && { subjectId: only?.id }),
    });
  }
}

/** For a shot that was typed in or edited. While the day is only being planned, nobody is disturbed. */
export function tellOfNewShooter(day: DayDraft, handover: Handover, context: ActionContext): void {
  const { shot, from } = handover;
  if (day.shoot.status === 'live' && isUnfinished(shot) && shot.shooterId !== from)
    tellShooters(day, [handover], context);
}
