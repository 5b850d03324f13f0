import {
  type ActionResult,
  type Actor,
  type AnyRecord,
  type Change,
  Envelope,
  EVERYONE,
  isSignedOut,
  LANES_PAUSED_BY_RESTORE,
  notAllowed,
  OUTBOX,
  type Outcome,
  Refusal,
  runAction,
  SentBack,
  SHOOT_LIST,
  type SignIn,
  SYSTEM,
  scopeOf,
  subjectsOf,
  type Trace,
  toFieldChange,
  toIso,
  toMs,
  validate,
  WORKSPACE,
  type World,
  withEmptyAs,
} from '@shootday/core';
import type { LogDocument } from '../database/database';
import { jobDocument } from '../jobs/job-document';
import { PAUSED } from '../jobs/paused-mail';
import type { CachedScope } from './cached-scope';
import type { FirstOrder } from './first-order';
import { packWrites } from './log-rows';
import { SentBackActions } from './sent-back';
import { documentId, recordKey, type Versioned } from './stored-records';

/** Actions from one caller, in order. They have been checked only as far as having an id. */
export interface Submission {
  actor: Actor;
  signIn?: SignIn;
  actions: readonly ({ id: string } & { [Field in keyof Envelope | 'sentBack']?: unknown })[];
}

/** Thrown to stop a group that needs something which is not in memory. It is then fetched, and the group runs again. */
export class Missing extends Error {
  constructor(
    readonly kind: 'scope' | 'logged action',
    readonly ids: string[],
  ) {
    super(`The ${kind} is not loaded.`);
  }
}

export interface GroupStart {
  workspaceId: string;
  version: number;
  epoch: string;
  upgradedAt: Record<string, number>;
  writer: string;
  now: number;
  scopes: ReadonlyMap<string, CachedScope>;
  /** Log rows that have been looked up. `undefined` is an id known to be new. */
  logged: ReadonlyMap<string, LogDocument | undefined>;
  /** Present when actions are coming back after a restore. */
  firstOrder?: FirstOrder;
  onFault(error: unknown): void;
}

/** A booking's address decides which shoots a shooter's list holds, and a member's projects decide theirs. */
function altersShootList({ collection, before, after }: Change): boolean {
  return (
    collection === 'shoots' ||
    (collection === 'members' && before?.projectIds !== after.projectIds) ||
    (collection === 'bookings' && (before?.email !== after.email || before?.removed !== after.removed))
  );
}

export const outboxOf = (memberId: string): string => `${OUTBOX}/${memberId}`;

/** Runs waiting actions in memory, and gathers all that must be written for them. */
export class Group {
  version: number;
  readonly records = new Map<string, Versioned>();
  readonly log = new Map<string, LogDocument>();
  /** The rows of `log` that have not yet been taken for writing. */
  readonly unwritten: LogDocument[] = [];
  private readonly scopeVersions = new Map<string, number>();
  private readonly now: string;
  private readonly sentBack: SentBackActions | undefined;
  private readonly shootsSentBack = new Set<string>();
  private readonly undone: Set<string>;
  private readonly world: World = {
    workingCopy: (scope) => this.cached(scope).workingCopy,
    expect: (scopes) => {
      const missing = scopes.filter((scope) => !this.start.scopes.has(scope));
      if (missing.length > 0) throw new Missing('scope', missing);
    },
    trace: (actionId) => {
      if (!this.log.has(actionId) && !this.start.logged.has(actionId)) throw new Missing('logged action', [actionId]);
      const row = this.earlier(actionId);
      if (!row?.trace) return undefined;
      const trace: Trace = JSON.parse(row.trace);
      // An undo would put back a shape that an upgrade has since replaced.
      const outdated = trace.changes.some(({ collection }) => row.version <= (this.start.upgradedAt[collection] ?? 0));
      return outdated ? { ...trace, final: true } : trace;
    },
    isUndone: (actionId) => this.undone.has(actionId),
  };

  constructor(readonly start: GroupStart) {
    this.undone = new Set([...start.logged.values()].flatMap((row) => row?.undoes ?? []));
    this.version = start.version;
    this.now = toIso(start.now);
    this.sentBack = start.firstOrder && new SentBackActions(this.world, this.now, start.firstOrder);
  }

  /** A repeat gets the result that was stored for it. A device that was signed out gets none, and so keeps its queue. */
  run({ actor, actions, signIn }: Submission): ActionResult[] {
    const member = signIn !== undefined && this.cached(WORKSPACE).workingCopy.editors.members.get(actor.id);
    if (member && isSignedOut(member, signIn)) return [];
    const results = actions.map((input) => this.earlier(input.id)?.result ?? this.runOne(actor, input));
    this.applyHeldThatFit();
    return results;
  }

  private runOne(actor: Actor, input: Submission['actions'][number]): ActionResult {
    this.version += 1;
    try {
      const action = validate(Envelope, input);
      const sentBack = input.sentBack ? validate(SentBack, input.sentBack) : undefined;
      if (sentBack && this.sentBack) return this.runSentBack(this.sentBack, action, this.current(actor), sentBack);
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

  private runSentBack(actions: SentBackActions, action: Envelope, actor: Actor, sentBack: SentBack): ActionResult {
    const result = this.gather(action, actor, actions.run(action, actor, sentBack));
    this.noteSentBack(action, { type: action.type, version: sentBack.version ?? 0 });
    if (action.shootId) this.shootsSentBack.add(action.shootId);
    return result;
  }

  private applyHeldThatFit(): void {
    for (const shootId of this.shootsSentBack) {
      try {
        for (const { action, outcome, sentBack } of this.sentBack?.applyHeld(shootId) ?? []) {
          this.version += 1;
          this.gather(action, SYSTEM, outcome);
          this.noteSentBack(action, sentBack);
        }
      } catch (error) {
        if (error instanceof Missing) throw error;
        this.start.onFault(error);
      }
    }
    this.shootsSentBack.clear();
  }

  private noteSentBack({ id }: Envelope, sentBack: LogDocument['sentBack']): void {
    const row = this.log.get(id);
    if (row) this.sentBack?.order.note(Object.assign(row, { sentBack }));
  }

  private gather(action: Envelope, actor: Actor, outcome: Outcome): ActionResult {
    const { status, refusal, changes, notices, jobs } = outcome;
    const subjects = this.subjects(action, outcome);
    // An erasure's trace would hold all that it took away.
    const trace = outcome.erases ? undefined : outcome.trace;
    const untraced = trace ? [] : changes.map(toFieldChange);
    const { workspaceId, epoch, now } = this.start;
    const scopes = new Set<string>();
    for (const change of changes) {
      this.write(change, change.after);
      this.scopeVersions.set(change.scope, this.version);
      scopes.add(change.scope);
      if (altersShootList(change)) scopes.add(SHOOT_LIST);
      if (change.collection === 'members') scopes.add(outboxOf(change.after.id));
    }
    for (const content of notices) {
      const notice = { ...content, subjects: [actor.id, ...(subjects ?? [])] };
      const inOutbox = { scope: OUTBOX, collection: 'notices' } as const;
      this.write(inOutbox, notice);
      untraced.push({ ...inOutbox, id: notice.id, before: {}, after: withEmptyAs(null, notice) });
      scopes.add(outboxOf(notice.memberId));
    }
    const jobDocuments = jobs.map((job, index) => {
      // An action from before a restore may have sent its mail already.
      const dueAt =
        LANES_PAUSED_BY_RESTORE.includes(job.lane) && toMs(action.at) < Number(epoch) ? PAUSED : new Date(now);
      const _id = documentId(workspaceId, `${this.version}`, `${index}`);
      return jobDocument(workspaceId, { ...job, _id }, dueAt, index);
    });

    for (const actionId of trace?.undoes ?? []) this.undone.add(actionId);

    const home = scopeOf(action);
    const version = this.scopeVersions.get(home) ?? this.start.scopes.get(home)?.version ?? 0;
    const why = refusal && { code: refusal.code, message: refusal.message, reasons: refusal.reasons };
    return this.logResult(
      { id: action.id, status, version, ...why },
      {
        type: action.type,
        actorId: actor.id,
        scopes: [...scopes],
        subjects,
        ...packWrites(trace, { changes: untraced, jobs: jobDocuments }),
        undoes: trace?.undoes,
      },
    );
  }

  /** An undo or a corrected time is about the same people as the action that it names. */
  private subjects(action: Envelope, outcome: Outcome): string[] | undefined {
    const scopes = [...new Set([WORKSPACE, scopeOf(action)])]
      .map((scope) => this.start.scopes.get(scope)?.workingCopy)
      .filter((workingCopy) => workingCopy !== undefined);
    const { actionId } = action.args;
    const inherited = (typeof actionId === 'string' && this.earlier(actionId)?.subjects) || [];
    const subjects = new Set([...subjectsOf(action, outcome, scopes), ...inherited]);
    return subjects.size > 0 ? [...subjects] : undefined;
  }

  private write({ scope, collection }: Pick<Change, 'scope' | 'collection'>, record: AnyRecord): void {
    this.records.set(recordKey({ scope, collection }, record.id), { scope, collection, record, version: this.version });
  }

  private logResult(
    result: ActionResult,
    fields: Pick<LogDocument, 'type' | 'actorId' | 'scopes' | 'subjects' | 'trace' | 'pending' | 'undoes'>,
  ): ActionResult {
    const { workspaceId, writer, now } = this.start;
    const row: LogDocument = {
      _id: documentId(workspaceId, result.id),
      workspaceId,
      version: this.version,
      receivedAt: new Date(now),
      writer,
      result,
      ...fields,
    };
    this.log.set(result.id, row);
    this.unwritten.push(row);
    return result;
  }

  /** A member may have been removed, or given another role, since their request was let in. */
  private current(actor: Actor): Actor {
    if (!EVERYONE.includes(actor.role)) return actor;
    const member = this.cached(WORKSPACE).workingCopy.editors.members.get(actor.id);
    if (!member) throw notAllowed();
    return { id: member.id, role: member.role };
  }

  private earlier(actionId: string): LogDocument | undefined {
    return this.log.get(actionId) ?? this.start.logged.get(actionId);
  }

  private cached(scope: string): CachedScope {
    const cached = this.start.scopes.get(scope);
    if (!cached) throw new Missing('scope', [scope]);
    return cached;
  }
}
