import {
  type Actor,
  type Envelope,
  emptyTables,
  isShootScope,
  type Outcome,
  runAction,
  ScratchWorld,
  SHOOT_LIST,
  type Tables,
  type Trace,
} from '@shootday/core';
import type { Replica } from './replica';
import type { Waiting } from './waiting';

const TRACES_KEPT = 2000;

export interface Trial {
  outcome: Outcome;
  /** The earlier action that it looked up, if it is an undo or a correction. */
  target?: Trace;
  /** A scope as the action would leave it. */
  tables(scope: string): Tables;
  show(): void;
}

/** A fault in one action must not stop the device from opening, and so from sending its queue. */
function replayed(world: ScratchWorld, action: Envelope, actor: Actor): Outcome | undefined {
  try {
    return runAction(world, action, { actor, now: action.at });
  } catch {
    return undefined;
  }
}

/** What the screen shows: the server's records with the queue replayed on top. */
export class Replay {
  /** The scopes that the queue has changed. */
  readonly changed = new Map<string, Tables>();
  private readonly traces = new Map<string, Trace>();

  constructor(private readonly replicas: ReadonlyMap<string, Replica | undefined>) {}

  tables(scope: string): Tables | undefined {
    return this.changed.get(scope) ?? this.replicas.get(scope)?.tables;
  }

  /** Runs an action on top of what is shown, without showing it yet. */
  tryOut(action: Envelope, actor: Actor): Trial {
    let target: Trace | undefined;
    const world = this.world((actionId) => {
      target = this.traces.get(actionId);
      return target;
    });
    const outcome = runAction(world, action, { actor, now: action.at, onDevice: true });
    return {
      outcome,
      target,
      tables: (scope) => world.workingCopy(scope).tables,
      show: () => this.adopt(world, action, outcome),
    };
  }

  /** An action that no longer applies here is passed over. Only the server may refuse it. */
  rebuild(queue: readonly Waiting[], actor: Actor): void {
    this.changed.clear();
    let current: Waiting | undefined;
    const world = this.world((actionId) => this.traces.get(actionId) ?? current?.target);
    for (current of queue) {
      const outcome = replayed(world, current.action, actor);
      if (outcome?.status === 'applied') this.adopt(world, current.action, outcome);
    }
  }

  private adopt(world: ScratchWorld, action: Envelope, { changes, trace }: Outcome): void {
    for (const { scope } of changes) this.changed.set(scope, world.workingCopy(scope).tables);
    if (trace) this.traces.set(action.id, trace);
    if (this.traces.size > TRACES_KEPT) this.traces.delete(this.traces.keys().next().value ?? '');
  }

  private world(trace: (actionId: string) => Trace | undefined): ScratchWorld {
    return new ScratchWorld((scope) => this.tables(scope) ?? this.outline(scope), trace);
  }

  /** A shoot that was never downloaded is known by its line in the list, which is enough to carry a shot to it. */
  private outline(scope: string): Tables {
    const tables = emptyTables();
    if (isShootScope(scope)) tables.shoots.set(scope, this.replicas.get(SHOOT_LIST)?.tables.shoots.get(scope));
    return tables;
  }
}
