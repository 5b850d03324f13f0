import type { z } from 'zod';
import type { ModelTypes } from '../records/model-types';
import { idOfScope, scopeType, WORKSPACE } from '../records/scopes';
import type { Step } from './envelope';

type ArgsByType = { [A in ModelTypes['action'] as A['type']]: z.input<A['args']> };
export type ActionType = keyof ArgsByType;
export type ArgsOf<Type extends ActionType> = ArgsByType[Type];

/** A step whose arguments the compiler has checked. `scope` is a shoot's id or a project's scope. */
export function step<Type extends ActionType>(type: Type, args: ArgsOf<Type>, scope = WORKSPACE): Step {
  const field = { shoot: 'shootId', project: 'projectId' }[scopeType(scope) as string];
  return { type, args: args as Step['args'], ...(field && { [field]: idOfScope(scope) }) };
}
