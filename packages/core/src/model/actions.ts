import type { Action } from '../actions/define-action';
import * as all from './all-actions';

declare module '../records/model-types' {
  interface ModelTypes {
    action: (typeof all)[keyof typeof all];
  }
}

export const ACTIONS: ReadonlyMap<string, Action> = new Map(
  Object.values(all).map((action) => [action.type, action as Action]),
);
