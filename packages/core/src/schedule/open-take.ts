import type { StoredRecord } from '../records/fields';
import type { RecordOf } from '../records/model-types';
import type { Day } from '../records/scopes';
import type { Rows } from '../records/table';

const isUncut = ({ cutAt }: { cutAt?: string }): boolean => cutAt === undefined;

/** An index on `cutAt` itself would have a group for every take. */
export function uncutTakes<Take extends StoredRecord & { cutAt?: string }>({ takes }: { takes: Rows<Take> }): Take[] {
  return takes.whereKey(isUncut, true);
}

/** The take that is rolling now. A shoot has at most one. */
export function openTake(day: Day): RecordOf<'takes'> | undefined {
  return uncutTakes(day)[0];
}
