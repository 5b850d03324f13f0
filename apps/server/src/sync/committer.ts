import { setImmediate } from 'node:timers/promises';
import { type ActionResult, ownProjectId, projectScope, rowsOf, WORKSPACE } from '@shootday/core';
import { MongoServerError } from 'mongodb';
import type { LogDocument, WholeDatabase } from '../database/database';
import type { Checkpointer } from './checkpointer';
import { FirstOrder } from './first-order';
import { Group, Missing, type Submission } from './group';
import { idsNamed } from './ids-named';
import { documentId } from './stored-records';
import { busy, type WorkspaceCache } from './workspace-cache';

const MAX_ACTIONS_PER_GROUP = 4000;
const ROWS_PER_INSERT = 200;
const MAX_TRIES = 50;
const DUPLICATE_KEY = 11000;

export interface CommitterOptions {
  database: WholeDatabase;
  clock(): number;
  onFault(error: unknown): void;
  /** Tells this process’s commits from those of others. */
  writer: string;
}

interface Waiting extends Submission {
  resolve(results: ActionResult[]): void;
  reject(error: unknown): void;
}

type Logged = Map<string, LogDocument | undefined>;

/** Commits one workspace's actions. Requests that arrive during a commit wait, and all go into the next one. */
export class Committer {
  private readonly waiting: Waiting[] = [];

  constructor(
    private readonly workspaceId: string,
    private readonly options: CommitterOptions,
    private readonly cache: WorkspaceCache,
    private readonly checkpointer: Checkpointer,
  ) {}

  submit(submission: Submission): Promise<ActionResult[]> {
    return new Promise((resolve, reject) => {
      if (this.waiting.push({ resolve, reject, ...submission }) === 1)
        void this.cache.inTurn(() => this.commitWaiting());
    });
  }

  /** Resolves when all that was submitted so far is committed. */
  async drain(): Promise<void> {
    do await this.cache.inTurn(() => undefined);
    while (this.waiting.length > 0);
  }

  private async commitWaiting(): Promise<void> {
    let actions = 0;
    const overflow = this.waiting.findIndex((submission, index) => {
      actions += submission.actions.length;
      return index > 0 && actions > MAX_ACTIONS_PER_GROUP;
    });
    const submissions = this.waiting.splice(0, overflow < 0 ? this.waiting.length : overflow);
    if (this.waiting.length > 0) void this.cache.inTurn(() => this.commitWaiting());
    try {
      const { results, rows } = await this.commit(submissions);
      const answer = (): void => {
        for (const [index, { resolve }] of submissions.entries()) resolve(results[index] ?? []);
      };
      // Other processes look for jobs and members without knowing the workspace, so they cannot read its log.
      if (rows.some(({ pending, scopes }) => pending || scopes.includes(WORKSPACE)))
        void this.checkpointer.tryToRun().then(answer);
      else answer();
    } catch (error) {
      this.cache.discardWorkingCopies();
      for (const { reject } of submissions) reject(error);
      // Some rows may stand, and the change stream leaves out this process's own. Dismissed viewers pull afresh.
      const { subscribers } = this.cache;
      if (subscribers.size > 0) await this.cache.refresh().catch(() => subscribers.dismiss());
    }
  }

  private async commit(submissions: Submission[]): Promise<{ results: ActionResult[][]; rows: LogDocument[] }> {
    const { workspaceId, cache, options } = this;
    const actions = submissions.flatMap((submission) => submission.actions);
    const shootIds = idsNamed(actions, ['shootId', 'toShootId']);
    await cache.load(shootIds);
    await cache.load(
      [...idsNamed(actions, ['projectId']), ...shootIds.map((id) => this.projectIdOf(id))].map(projectScope),
    );

    // Repeats are rare, so the first try assumes that there are none, and the log's unique key catches one.
    const logged: Logged = new Map();
    await this.lookUp(logged, idsNamed(actions, ['actionId']));
    for (let tries = 0; tries < MAX_TRIES; cache.discardWorkingCopies()) {
      const { version, scopes } = cache;
      const { epoch, restoredAt, upgradedAt = {} } = cache.counter;
      const firstOrder =
        restoredAt !== undefined && actions.some(({ sentBack }) => sentBack)
          ? await FirstOrder.read(options.database, workspaceId, restoredAt)
          : undefined;
      const group = new Group({
        ...options,
        firstOrder,
        workspaceId,
        scopes,
        logged,
        version,
        epoch,
        upgradedAt,
        now: options.clock(),
      });
      try {
        const results = await this.runAndAppend(group, submissions);
        if (results) {
          const rows = [...group.log.values()];
          this.checkpointer.add(rows);
          cache.advance(group.version, [...group.records.values()], rows);
          return { results, rows };
        }
        tries += 1;
        await cache.refresh();
        await this.lookUp(
          logged,
          actions.map(({ id }) => id),
        );
      } catch (error) {
        if (!(error instanceof Missing)) throw error;
        await (error.kind === 'scope' ? cache.load(error.ids) : this.lookUp(logged, error.ids));
      }
    }
    throw busy();
  }

  /** Of a long queue, the database writes one part while the next is run. Nothing, if a part could not be appended. */
  private async runAndAppend(group: Group, submissions: Submission[]): Promise<ActionResult[][] | undefined> {
    const results: ActionResult[][] = [];
    let appending = Promise.resolve(true);
    try {
      for (const { actor, signIn, actions } of submissions) {
        const own: ActionResult[] = [];
        for (let first = 0; first < actions.length; first += ROWS_PER_INSERT) {
          if (group.unwritten.length >= ROWS_PER_INSERT) {
            if (!(await appending)) return undefined;
            appending = this.append(group.unwritten.splice(0));
            // The driver sends nothing until this thread is free.
            await Promise.race([appending, setImmediate()]);
          }
          own.push(...group.run({ actor, signIn, actions: actions.slice(first, first + ROWS_PER_INSERT) }));
        }
        results.push(own);
      }
      return (await appending) && (await this.append(group.unwritten)) ? results : undefined;
    } finally {
      await appending;
    }
  }

  /**
   * False when the group ran on stale knowledge: the log already has one of its versions or actions. The rows ahead of
   * that one may stand, since each was rightly run, so the caller must catch up before it tries again.
   */
  private async append(rows: LogDocument[]): Promise<boolean> {
    try {
      if (rows.length > 0) await this.options.database.log.insertMany(rows, { ordered: true });
      return true;
    } catch (error) {
      if (error instanceof MongoServerError && error.code === DUPLICATE_KEY) return false;
      throw error;
    }
  }

  private projectIdOf(shootId: string): string {
    const tables = this.cache.scopes.get(shootId)?.tables;
    return (tables && rowsOf(tables, 'shoots').get(shootId)?.projectId) ?? ownProjectId(shootId);
  }

  private async lookUp(logged: Logged, ids: string[]): Promise<void> {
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
}
