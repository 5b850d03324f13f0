import type { Tables } from '../records/scopes';
import { WorkingCopy } from '../records/working-copy';
import type { Trace, World } from './context';

/** A world that leaves its source untouched: for a device's replay, and for asking "what if". */
export class ScratchWorld implements World {
  readonly workingCopies = new Map<string, WorkingCopy>();

  constructor(
    private readonly tablesOf: (scope: string) => Tables,
    readonly trace: (actionId: string) => Trace | undefined = () => undefined,
    readonly isUndone?: (actionId: string) => boolean,
  ) {}

  workingCopy(scope: string): WorkingCopy {
    const workingCopy = this.workingCopies.get(scope) ?? new WorkingCopy(scope, this.tablesOf(scope));
    this.workingCopies.set(scope, workingCopy);
    return workingCopy;
  }
}
