import type { RecordOf } from '../records/model-types';
import type { Day } from '../records/scopes';

/** The take that is rolling now. A shoot has at most one. */
export function openTake(day: Day): RecordOf<'takes'> | undefined {
  return day.takes.where('cutAt', undefined)[0];
}
