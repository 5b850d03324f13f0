import { type ActionType, type ArgsOf, step } from '../actions/step';
import { ACTIONS } from '../model/actions';
import { type Situation, whatIf } from '../rescue/what-if';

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
  return !args || Boolean(day && workspace && whatIf({ actor, now, day, workspace }, step(type, args)));
}
