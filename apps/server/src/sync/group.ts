import {
  type ActionResult,
  type Actor,
  type Change,
  Envelope,
  EVERYONE,
  isSignedOut,
  type Job,
  notAllowed,
  OUTBOX,
  type Outcome,
  Refusal,
  runAction,
  SHOOT_LIST,
  type Trace,
  toIso,
  toMs,
  validate,
  WORKSPACE,
  type World,
} from '@shootday/core';
import type { LogDocument } from '../database/database';
import { PAUSED } from '../jobs/paused-mail';
import type { CachedScope } from './cached-scope';
import { documentId, type Versioned } from './stored-records';

/** Actions from one caller, in order. They have been checked only as far as having an id. */
export interface Submission {
  actor: Actor;
  signedInAt?: number;
  actions: readonly ({ id: string } & { [Field in keyof Envelope]?: unknown })[];
}

/** Thrown to stop a group that needs something which is not in memory. The ledger fetches it and runs the group again. */
export class Missing extends Error {
  constructor(
    readonly kind: 'scope' | 'logged action',
    readonly id: string,
  ) {
    super(`The ${kind} is not loaded.`);
  }
}

export interface GroupStart {
  workspaceId: string;
  version: number;
  epoch: string;
  now: number;
  scopes: ReadonlyMap<string, CachedScope>;
  /** Log rows that have been looked up. `undefined` is an id known to be new. */
  logged: ReadonlyMap<string, LogDocument | undefined>;
  onFault(error: unknown): void;
}

// A MongoDB document holds 16 MB. A larger change still applies, but cannot be undone.
const LONGEST_TRACE = 5_000_000;

function traceJson(trace: Trace): string {
  const json = JSON.stringify(trace);
  return json.length <= LONGEST_TRACE ? json : JSON.stringify({ ...trace, changes: [], final: true });
}

/** A booking's address decides which shoots a shooter's list holds. */
function altersShootList({ collection, before, after }: Change): boolean {
  return (
    collection === 'shoots' ||
    (collection === 'bookings' && (before?.email !== after.email || before?.removed !== after.removed))
  );
}

export const outboxOf = (memberId: string): string => `${OUTBOX}/${memberId}`;

/** Runs waiting actions in memory, and gathers all that one transaction must write for them. */
export class Group {
  version: number;
  readonly records = new Map<string, Versioned & { isNew: boolean }>();
  readonly log = new Map<string, LogDocument>();
  readonly jobs: (Job & { dueAt: Date })[] = [];
  private readonly scopeVersions = new Map<string, number>();
  private readonly now: string;
  private readonly world: World = {
    draft: (scope) => this.cached(scope).draft,
    trace: (actionId) => {
      if (!this.log.has(actionId) && !this.start.logged.has(actionId)) throw new Missing('logged action', actionId);
      const trace = this.earlier(actionId)?.trace;
      return trace && JSON.parse(trace);
    },
  };

  constructor(readonly start: GroupStart) {
    this.version = start.version;
    this.now = toIso(start.now);
  }

  /** A repeat gets the result that was stored for it. A device that was signed out gets none, and so keeps its queue. */
  run({ actor, actions, signedInAt }: Submission): ActionResult[] {
    const member = signedInAt !== undefined && this.cached(WORKSPACE).draft.editors.members.get(actor.id);
    if (member && isSignedOut(member, signedInAt)) return [];
    return actions.map((input) => this.earlier(input.id)?.result ?? this.runOne(actor, input));
  }

  private runOne(actor: Actor, input: { id: string }): ActionResult {
    this.version += 1;
    try {
      const action = validate(Envelope, input);
      return this.gather(action, actor, runAction(this.world, action, { actor: this.current(actor), now: this.now }));
    } catch (error) {
      if (error instanceof Missing) throw error;
      // One bad action must not fail its group, or block its device's queue.
      if (!(error instanceof Refusal)) this.start.onFault(error);
      const { code, message } =
        error instanceof Refusal ? error : new Refusal('invalid', 'The server could not apply this change.');
      return this.logResult(
        { id: input.id, status: 'refused', version: 0, code, message },
        { type: 'unreadable', actorId: actor.id, scopes: [] },
      );
    }
  }

  private gather(
    action: Envelope,
    actor: Actor,
    { status, refusal, trace, changes, notices, jobs }: Outcome,
  ): ActionResult {
    const scopes = new Set<string>();
    for (const change of changes) {
      const { scope, collection, before, after } = change;
      this.write({ scope, collection, record: after, version: this.version }, !before);
      this.scopeVersions.set(scope, this.version);
      scopes.add(scope);
      if (altersShootList(change)) scopes.add(SHOOT_LIST);
    }
    for (const notice of notices) {
      this.write({ scope: OUTBOX, collection: 'notices', record: notice, version: this.version }, false);
      scopes.add(outboxOf(notice.memberId));
    }
    for (const job of jobs) {
      // An action from before a restore may have sent its mail already.
      const paused = job.sendsMail && toMs(action.at) < Number(this.start.epoch);
      this.jobs.push({ ...job, dueAt: paused ? PAUSED : new Date(this.start.now) });
    }

    const home = action.shootId ?? WORKSPACE;
    const version = this.scopeVersions.get(home) ?? this.start.scopes.get(home)?.version ?? 0;
    const why = refusal && { code: refusal.code, message: refusal.message, reasons: refusal.reasons };
    return this.logResult(
      { id: action.id, status, version, ...why },
      { type: action.type, actorId: actor.id, scopes: [...scopes], trace: trace && traceJson(trace) },
    );
  }

  private write(entry: Versioned, isNew: boolean): void {
    const key = `${entry.scope}/${entry.collection}/${entry.record.id}`;
    this.records.set(key, { ...entry, isNew: this.records.get(key)?.isNew ?? isNew });
  }

  private logResult(
    result: ActionResult,
    row: Pick<LogDocument, 'type' | 'actorId' | 'scopes' | 'trace'>,
  ): ActionResult {
    const { workspaceId, now } = this.start;
    this.log.set(result.id, {
      _id: documentId(workspaceId, result.id),
      workspaceId,
      version: this.version,
      receivedAt: new Date(now),
      result,
      ...row,
    });
    return result;
  }

  /** A member may have been removed, or given another role, since their request was let in. */
  private current(actor: Actor): Actor {
    if (!EVERYONE.includes(actor.role)) return actor;
    const member = this.cached(WORKSPACE).draft.editors.members.get(actor.id);
    if (!member) throw notAllowed();
    return { id: member.id, role: member.role };
  }

  private earlier(actionId: string): LogDocument | undefined {
    return this.log.get(actionId) ?? this.start.logged.get(actionId);
  }

  private cached(scope: string): CachedScope {
    const cached = this.start.scopes.get(scope);
    if (!cached) throw new Missing('scope', scope);
    return cached;
  }
}
