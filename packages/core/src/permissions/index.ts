import { type ActionType, type ArgsOf, step } from '../actions/step';
import { ACTIONS } from '../model/actions';
import { memoize } from '../records/memoize';
import type { Day, Workspace } from '../records/scopes';
import { type Situation, whatIf } from '../rescue/what-if';

// Each button asks again on every render, and trying an action takes about 0.1 ms.
const answersFor = memoize((_: Day) => memoize((_: Workspace) => new Map<string, boolean>()));

/**
 * Whether to offer an action. Without `args`, its declared roles and the day's lock decide. With them, the action itself
 * is tried on a copy of the day, so a button cannot disagree with it.
 */
export function may<Type extends ActionType>(
  { actor, now, day, workspace }: Pick<Situation, 'actor' | 'now'> & Partial<Situation>,
  type: Type,
  args?: ArgsOf<Type>,
): boolean {
  const action = ACTIONS.get(type);
  if (!action?.allowed.includes(actor.role)) return false;
  if (action.scope === 'shoot' && !action.afterLock && day?.shoot.status === 'locked') return false;
  if (!args) return true;
  if (!day || !workspace) return false;
  const answers = answersFor(day)(workspace);
  const question = JSON.stringify([actor, type, args]);
  const answer = answers.get(question) ?? !!whatIf({ actor, now, day, workspace }, step(type, args));
  answers.set(question, answer);
  return answer;
}
