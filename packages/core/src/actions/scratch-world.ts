import { Draft } from '../records/draft';
import type { Tables } from '../records/scopes';
import type { Trace, World } from './context';

/** A world that leaves its source untouched: for a device's replay, and for asking "what if". */
export class ScratchWorld implements World {
  readonly drafts = new Map<string, Draft>();

  constructor(
    private readonly tablesOf: (scope: string) => Tables,
    readonly trace: (actionId: string) => Trace | undefined = () => undefined,
    readonly isUndone?: (actionId: string) => boolean,
  ) {}

  draft(scope: string): Draft {
    const draft = this.drafts.get(scope) ?? new Draft(scope, this.tablesOf(scope));
    this.drafts.set(scope, draft);
    return draft;
  }
}
