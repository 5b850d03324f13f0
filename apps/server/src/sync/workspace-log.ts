import { randomUUID } from 'node:crypto';
import {
  type ActionResult,
  type Actor,
  asDay,
  asWorkspace,
  type Day,
  groupBy,
  noSuchShoot,
  ownProjectId,
  projectScope,
  Refusal,
  rowsOf,
  type SignIn,
  type Step,
  toIso,
  WORKSPACE,
  type Workspace,
} from '@shootday/core';
import pLimit from 'p-limit';
import type { Database, LogDocument } from '../database/database';
import { CachedScope } from './cached-scope';
import { FIRST_EPOCH, Filing } from './filing';
import { FirstOrder } from './first-order';
import { Group, Missing, type Submission } from './group';
import { idsNamed } from './ids-named';
import { latestRecords, readSnapshot, type Settled } from './snapshot';
import { documentId, type Versioned } from './stored-records';
import { Subscribers } from './subscribers';

const MAX_ACTIONS_PER_GROUP = 4000;
const MAX_TRIES = 50;
const busy = (): Refusal => new Refusal('unavailable', 'The server is busy. Try again.');

export interface WorkspaceLogOptions {
  database: Database;
  clock(): number;
  log: Record<'warn' | 'error', (details: { err: unknown }, message: string) => void>;
  onJobs(): void;
  /** Tells this process’s commits from those of others. */
  writer: string;
}

interface Waiting extends Submission {
  resolve(results: ActionResult[]): void;
  reject(error: unknown): void;
}

/**
 * One workspace's write path and cache. Commits, loads and catching up take turns, so every cached scope is always as of
 * `version`. Requests that arrive during a commit wait, and all go into the next one.
 */
export class WorkspaceLog {
  version = 0;
  epoch = FIRST_EPOCH;
  /** What cursors begin with. A restore or an upgrade changes it, so that devices pull afresh. */
  cursorEpoch = FIRST_EPOCH;
  private restoredAt: number | undefined;
  private upgradedAt: Record<string, number> = {};
  readonly subscribers = new Subscribers();
  private readonly scopes = new Map<string, CachedScope>();
  private readonly inTurn = pLimit(1);
  private readonly waiting: Waiting[] = [];
  private readonly filing: Filing;

  constructor(
    readonly workspaceId: string,
    private readonly options: WorkspaceLogOptions,
    private readonly onUse: (scope: CachedScope) => void,
  ) {
    this.filing = new Filing(options.database, workspaceId, (err) =>
      options.log.warn({ err }, 'could not file records'),
    );
  }

  /** Resolves once the actions' results are durable. */
  submit(actor: Actor, actions: Submission['actions'], signIn?: SignIn): Promise<ActionResult[]> {
    return new Promise((resolve, reject) => {
      if (this.waiting.push({ actor, actions, signIn, resolve, reject }) === 1)
        void this.inTurn(() => this.commitWaiting());
    });
  }

  /** One action from a route or a job. It throws the refusal of an action that was not applied. */
  async perform(actor: Actor, step: Step, id: string = randomUUID()): Promise<ActionResult> {
    const action = { ...step, id, at: toIso(this.options.clock()) };
    const [result] = await this.submit({ id: actor.id, role: actor.role }, [action]);
    if (result?.status !== 'applied')
      throw new Refusal(result?.code ?? 'unavailable', result?.message ?? '', result?.reasons);
    return result;
  }

  /** Read what you need from it before the next `await`: a later commit changes it in place. */
  async scope(scope: string): Promise<CachedScope> {
    const cached =
      this.scopes.get(scope) ?? (await this.inTurn(() => this.load([scope]).then(() => this.scopes.get(scope))));
    if (!cached) throw new Error('A scope was loaded but not cached.');
    this.onUse(cached);
    return cached;
  }

  async day(shootId: string): Promise<Day> {
    const day = asDay((await this.scope(shootId)).tables);
    if (!day) throw noSuchShoot();
    return day;
  }

  async workspace(): Promise<Workspace> {
    const workspace = asWorkspace((await this.scope(WORKSPACE)).tables);
    if (!workspace) throw new Refusal('not_found', 'That workspace is not there.');
    return workspace;
  }

  /** Takes in what other processes have committed, up to `version` if it is known. */
  async catchUp(version?: number): Promise<void> {
    const { workspaceId } = this;
    const last = { sort: { version: -1 }, projection: { _id: 0, version: 1 } } as const;
    const latest = version ?? (await this.options.database.log.findOne({ workspaceId }, last))?.version ?? 0;
    if (latest > this.version) await this.inTurn(() => (latest > this.version ? this.refresh([]) : undefined));
  }

  /** Brings the database's records level with the cache, and returns the version that they have reached. */
  file(): Promise<number> {
    return this.filing.file();
  }

  evict(scope: CachedScope): void {
    void this.inTurn(() => this.scopes.get(scope.scope) === scope && this.scopes.delete(scope.scope));
  }

  /** Resolves when all that was submitted so far has been answered. */
  async close(): Promise<void> {
    do await this.inTurn(() => undefined);
    while (this.waiting.length > 0);
    // What cannot be filed now stays in the log for the next process.
    await this.file().catch(() => undefined);
  }

  private async commitWaiting(): Promise<void> {
    let actions = 0;
    const overflow = this.waiting.findIndex((submission, index) => {
      actions += submission.actions.length;
      return index > 0 && actions > MAX_ACTIONS_PER_GROUP;
    });
    const submissions = this.waiting.splice(0, overflow < 0 ? this.waiting.length : overflow);
    if (this.waiting.length > 0) void this.inTurn(() => this.commitWaiting());
    try {
      const results = await this.commitGroup(submissions);
      for (const [index, { resolve }] of submissions.entries()) resolve(results[index] ?? []);
    } catch (error) {
      this.discardWorkingCopies();
      for (const { reject } of submissions) reject(error);
    }
  }

  private async commitGroup(submissions: Submission[]): Promise<ActionResult[][]> {
    const { database, clock, log, onJobs, writer } = this.options;
    const { workspaceId, scopes } = this;
    const actions = submissions.flatMap((submission) => submission.actions);
    const shootIds = idsNamed(actions, ['shootId', 'toShootId']);
    await this.load(shootIds);
    await this.load(
      [...idsNamed(actions, ['projectId']), ...shootIds.map((id) => this.projectIdOf(id))].map(projectScope),
    );

    // Repeats are rare, so the first try assumes that there are none, and the log's unique key catches one.
    const logged = new Map<string, LogDocument | undefined>();
    await this.lookUp(logged, idsNamed(actions, ['actionId']));
    for (let tries = 0; tries < MAX_TRIES;) {
      const firstOrder =
        this.restoredAt !== undefined && actions.some(({ sentBack }) => sentBack)
          ? await FirstOrder.read(database, workspaceId, this.restoredAt)
          : undefined;
      const group = new Group({
        firstOrder,
        workspaceId,
        scopes,
        logged,
        writer,
        version: this.version,
        epoch: this.epoch,
        upgradedAt: this.upgradedAt,
        now: clock(),
        onFault: (err) => log.error({ err }, 'action failed'),
      });
      try {
        const results = submissions.map((submission) => group.run(submission));
        if (group.log.size === 0 || (await this.filing.commit(group))) {
          this.advance(group.version, [...group.records.values()], [...group.log.values()]);
          if (group.jobs.length > 0) onJobs();
          return results;
        }
        tries += 1;
        await this.refresh([]);
        await this.lookUp(
          logged,
          actions.map(({ id }) => id),
        );
      } catch (error) {
        if (!(error instanceof Missing)) throw error;
        await (error.kind === 'scope' ? this.load(error.ids) : this.lookUp(logged, error.ids));
      }
      this.discardWorkingCopies();
    }
    throw busy();
  }

  private projectIdOf(shootId: string): string {
    const tables = this.scopes.get(shootId)?.tables;
    return (tables && rowsOf(tables, 'shoots').get(shootId)?.projectId) ?? ownProjectId(shootId);
  }

  private async lookUp(logged: Map<string, LogDocument | undefined>, ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    const { workspaceId } = this;
    const rows = await this.options.database.log
      .find({
        $or: [
          { workspaceId, _id: { $in: ids.map((id) => documentId(workspaceId, id)) } },
          { workspaceId, undoes: { $in: ids } },
        ],
      })
      .toArray();
    for (const id of ids) logged.set(id, undefined);
    for (const row of rows) logged.set(row.result.id, row);
  }

  private async load(scopes: string[]): Promise<void> {
    if ([WORKSPACE, ...scopes].some((scope) => !this.scopes.has(scope))) await this.refresh(scopes);
  }

  private async refresh(wanted: string[]): Promise<void> {
    const whole = [...new Set([WORKSPACE, ...wanted])].filter((scope) => !this.scopes.has(scope));
    const held = [...this.scopes.keys()];
    const since = held.length > 0 || this.subscribers.size > 0 ? this.version : undefined;
    const snapshot = await readSnapshot(this.options.database, this.workspaceId, { whole, held, since });
    const { counter, version, unfiled, settled } = snapshot;
    // A primary that was just elected may answer from a moment ago.
    if (version < this.version) throw busy();

    const loaded = new Map(whole.map((scope) => [scope, new CachedScope(scope)]));
    const changed = latestRecords(snapshot, (scope) => loaded.get(scope) ?? this.scopes.get(scope));
    for (const entry of changed) loaded.get(entry.scope)?.absorb(entry);
    for (const [scope, cached] of loaded) {
      this.scopes.set(scope, cached);
      this.onUse(cached);
    }
    if (!counter || version === this.version) return;
    const upgrades = Object.keys(counter.upgrades ?? {}).length;
    this.epoch = counter.epoch;
    this.cursorEpoch = upgrades > 0 ? `${counter.epoch}-${upgrades}` : counter.epoch;
    this.restoredAt = counter.restoredAt;
    this.upgradedAt = counter.upgradedAt ?? {};
    this.filing.resume(counter.version, version, unfiled);
    this.discardWorkingCopies();
    this.advance(
      version,
      changed.filter(({ scope }) => !loaded.has(scope)),
      settled,
    );
  }

  /** Brings the cache to a committed version, and tells the devices that are watching. */
  private advance(version: number, records: Versioned[], settled: Settled[]): void {
    this.version = version;
    const ranges = [...groupBy(records, ({ scope }) => scope)].flatMap(([scope, entries]) => {
      const cached = this.scopes.get(scope);
      if (!cached) return [];
      const from = cached.version;
      for (const entry of entries) cached.absorb(entry);
      this.onUse(cached);
      return [{ cached, from, entries }];
    });
    const tables = this.scopes.get(WORKSPACE)?.tables;
    const workspace = this.subscribers.size > 0 && tables && asWorkspace(tables);
    if (workspace) this.subscribers.publish({ epoch: this.cursorEpoch, workspace, ranges, settled });
  }

  private discardWorkingCopies(): void {
    for (const cached of this.scopes.values()) cached.discardWorkingCopy();
  }
}
