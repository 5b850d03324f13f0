import type { z } from 'zod';
import * as budget from '../budget/actions';
import * as callsheet from '../callsheet/actions';
import * as checkIn from '../check-in/actions';
import * as bookings from '../check-in/booking-actions';
import * as duplicates from '../check-in/merge-actions';
import * as coverage from '../coverage/actions';
import * as deadlines from '../deadlines/actions';
import * as members from '../members/actions';
import * as personalData from '../personal-data/actions';
import * as planning from '../planning/actions';
import * as releases from '../releases/actions';
import * as restore from '../restore/actions';
import * as schedule from '../schedule/actions';
import * as shoots from '../shoots/actions';
import * as takes from '../takes/actions';
import * as times from '../times/actions';
import * as wrap from '../wrap/actions';
import { batch } from './batch';
import type { Action } from './define-action';
import type { Step } from './envelope';
import { retime, undo } from './undo';

const all = {
  batch,
  retime,
  undo,
  ...bookings,
  ...budget,
  ...callsheet,
  ...coverage,
  ...deadlines,
  ...personalData,
  ...duplicates,
  ...planning,
  ...releases,
  ...restore,
  ...times,
  ...checkIn,
  ...members,
  ...schedule,
  ...shoots,
  ...takes,
  ...wrap,
};

type ArgsByType = { [A in (typeof all)[keyof typeof all] as A['type']]: z.input<A['args']> };
export type ActionType = keyof ArgsByType;
export type ArgsOf<Type extends ActionType> = ArgsByType[Type];

export const ACTIONS: ReadonlyMap<string, Action> = new Map(
  Object.values(all).map((action) => [action.type, action as Action]),
);

/** A step whose arguments the compiler has checked. */
export function step<Type extends ActionType>(type: Type, args: ArgsOf<Type>, shootId?: string): Step {
  return { type, args: args as Step['args'], shootId };
}
