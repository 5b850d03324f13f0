import { randomUUID } from 'node:crypto';
import {
  type ActionResult,
  type Actor,
  asDay,
  asWorkspace,
  type CollectionName,
  type Day,
  noSuchShoot,
  Refusal,
  type SignIn,
  type Step,
  toIso,
  WORKSPACE,
  type Workspace,
} from '@shootday/core';
import type { Collection } from 'mongodb';
import pLimit from 'p-limit';
import type { RecordDocument, WholeDatabase } from '../database/database';
import type { CachedScope } from './cached-scope';
import { Checkpointer } from './checkpointer';
import { Committer, type CommitterOptions } from './committer';
import type { Submission } from './group';
import { WorkspaceCache } from './workspace-cache';

export interface WorkspaceLogOptions extends Omit<CommitterOptions, 'onFault'> {
  log: Record<'warn' | 'error', (details: { err: unknown }, message: string) => void>;
  onJobs(): void;
}

/** How routes and jobs read and change one workspace. */
export class WorkspaceLog {
  readonly cache: WorkspaceCache;
  readonly checkpointer: Checkpointer;
  private readonly committer: Committer;
  private readonly oneQueryAtATime = pLimit(1);
  private nextQuery: Promise<number> | undefined;

  constructor(
    readonly workspaceId: string,
    private readonly options: WorkspaceLogOptions,
    onUse: (scope: CachedScope) => void,
  ) {
    const { database, clock, writer, log, onJobs } = options;
    this.checkpointer = new Checkpointer(workspaceId, {
      database,
      onJobs,
      onFault: (err) => log.warn({ err }, 'a checkpoint failed'),
    });
    this.cache = new WorkspaceCache(workspaceId, database, this.checkpointer, onUse);
    const onFault = (err: unknown): void => log.error({ err }, 'action failed');
    this.committer = new Committer(workspaceId, { database, clock, writer, onFault }, this.cache, this.checkpointer);
  }

  get version(): number {
    return this.cache.version;
  }

  /** Resolves once the actions' results are durable. */
  submit(actor: Actor, actions: Submission['actions'], signIn?: SignIn): Promise<ActionResult[]> {
    return this.committer.submit({ actor, actions, signIn });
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
  scope(scope: string): Promise<CachedScope> {
    return this.cache.get(scope);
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
    const latest = version ?? (await this.lastLogged());
    if (latest > this.version)
      await this.cache.inTurn(() => (latest > this.version ? this.cache.refresh() : undefined));
  }

  /** A collection to query across scopes. It holds all that the cache does. */
  async records(name: CollectionName): Promise<Collection<RecordDocument>> {
    if (this.checkpointer.lags(name)) await this.checkpointer.run();
    return this.options.database.records(name);
  }

  /** The same for every collection. */
  async database(): Promise<WholeDatabase> {
    await this.checkpointer.run();
    return this.options.database;
  }

  async close(): Promise<void> {
    await this.committer.drain();
    // If the checkpoint fails, the rows stay in the log for the next process.
    await this.checkpointer.run().catch(() => undefined);
  }

  /** Callers share the next query. With one each, a burst of pulls would take every connection from the commits. */
  private lastLogged(): Promise<number> {
    this.nextQuery ??= this.oneQueryAtATime(async () => {
      this.nextQuery = undefined;
      const last = { sort: { version: -1 }, projection: { _id: 0, version: 1 } } as const;
      return (await this.options.database.log.findOne({ workspaceId: this.workspaceId }, last))?.version ?? 0;
    });
    return this.nextQuery;
  }
}
