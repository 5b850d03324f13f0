import type { z } from 'zod';
import type { ModelTypes } from '../records/model-types';
import type { Step } from './envelope';

type ArgsByType = { [A in ModelTypes['action'] as A['type']]: z.input<A['args']> };
export type ActionType = keyof ArgsByType;
export type ArgsOf<Type extends ActionType> = ArgsByType[Type];

/** A step whose arguments the compiler has checked. */
export function step<Type extends ActionType>(type: Type, args: ArgsOf<Type>, shootId?: string): Step {
  return { type, args: args as Step['args'], shootId };
}
