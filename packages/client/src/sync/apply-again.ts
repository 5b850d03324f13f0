import { ACTIONS, type Envelope, fieldLabel, Instant, type Step, type Values } from '@shootday/core';
import type { NotApplied } from './queue';

/** Two people's texts for one field. */
export interface Clash {
  field: string;
  mine: string;
  theirs: string;
}

const stepsOf = (action: Step): Step[] => (action.type === 'batch' ? (action.args.actions as Step[]) : [action]);

/** A refused action at its own time, over the values that stand now. */
export function overruling({ action }: NotApplied, id: string): Envelope {
  return JSON.parse(JSON.stringify({ ...action, id }, (field, value) => (field === 'was' ? undefined : value)));
}

/** A conflict can be overruled, and a missing record may have come back since. An undo would only be refused again. */
export function mayApplyAgain({ code, action }: NotApplied): boolean {
  const takesBack = stepsOf(action).some(({ type }) => type === 'undo' || type === 'retime');
  return (code === 'conflict' || code === 'not_found') && !takesBack;
}

function textIn(field: string, value: unknown): string | undefined {
  const text = value ?? '';
  const isTyped = typeof text === 'string' && !/Id$|^status$/.test(field) && !Instant.safeParse(text).success;
  return isTyped ? text : undefined;
}

/** The texts that an action would replace, from the `was` that trying it out has given it. */
export function clashesIn(action: Envelope): Clash[] {
  return stepsOf(action).flatMap(({ type, args }) =>
    Object.entries((args.was && ACTIONS.get(type)?.wants?.(args)) || {}).flatMap(([field, wanted]) => {
      const [mine, theirs] = [textIn(field, wanted), textIn(field, (args.was as Values)[field])];
      return mine === undefined || theirs === undefined || mine === theirs
        ? []
        : [{ field: fieldLabel(field), mine, theirs }];
    }),
  );
}
