import type { Actor } from '../actions/context';
import { PRODUCERS } from '../members/roles';

/** Rates reach only owners and producers. */
export function maySetRates({ role }: Actor, args: object): boolean {
  const fields = { ...args, ...('set' in args ? Object(args.set) : {}) };
  return PRODUCERS.includes(role) || !('dayRate' in fields || 'dayFee' in fields);
}
