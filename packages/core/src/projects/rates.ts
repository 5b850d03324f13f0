import type { Actor } from '../actions/context';
import { PRODUCERS } from '../members/roles';

const SET_BY_PRODUCERS = [
  'dayRate',
  'rateHours',
  'dayFee',
  'currency',
  'overtimeSteps',
  'feePercent',
  'contingencyPercent',
  'agencyProducerId',
];

/** Only owners and producers set what things cost. */
export function maySetRates({ role }: Actor, args: object): boolean {
  const fields = { ...args, ...('set' in args ? Object(args.set) : {}) };
  return PRODUCERS.includes(role) || !SET_BY_PRODUCERS.some((field) => field in fields);
}
