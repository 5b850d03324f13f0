import {
  type ActionResult,
  type Actor,
  COMMON_SCOPES,
  type Delta,
  type Envelope,
  fieldLabel,
  idOfScope,
  type Outcome,
  rowsOf,
  SHOOT_LIST,
  scopeOf,
  scopeType,
  WORKSPACE,
} from '@shootday/core';
import pLimit from 'p-limit';
import type { Store, StoreTransaction } from '../store/store';
import { dequeue, dismiss, enqueue, homeScope, loadQueue, type Queue, storeResults, waitingOnDisk } from './queue';
import { Replay } from './replay';
import { advance, eraseReplica, follows, loadReplica, type Replica, saveDelta, storedScopes } from './replica';
import type { Waiting } from './waiting';

/** Replicas that a transaction replaces. `undefined` is a scope that the device does not hold. */
type Replaced = Map<string, Replica | undefined>;

const keysOf = ({ waiting, notApplied }: Queue): string =>
  [...waiting, { key: '|' }, ...notApplied].map(({ key }) => key).join();

/** With some of its scopes stored and others not, an action could be neither replayed nor undone. */
const isSplit = ({ scopes }: Waiting, received: ReadonlySet<string>): boolean =>
  scopes.length > 1 && scopes.some((scope) => !received.has(scope));

/** All that a device holds. Each change reaches the disk first and the screen second, one change at a time. */
export class Device {
  queue: Queue = { waiting: [], notApplied: [] };
  readonly replicas: Replaced = new Map();
  readonly replay = new Replay(this.replicas);
  private readonly inTurn = pLimit(1);

  constructor(
    readonly store: Store,
    private readonly signedInAs: Actor,
    private readonly onChange: () => void,
    private readonly isUnfollowed: (scope: string) => boolean,
  ) {}

  /** The role may have changed since sign-in. */
  get actor(): Actor {
    const { id, role } = this.signedInAs;
    const tables = this.replicas.get(WORKSPACE)?.tables;
    return { id, role: (tables && rowsOf(tables, 'members').get(id)?.role) ?? role };
  }

  async open(): Promise<void> {
    await this.load(COMMON_SCOPES);
    await this.rereadQueue();
  }

  async load(scopes: readonly string[]): Promise<void> {
    if (scopes.every((scope) => this.replicas.has(scope))) return;
    await this.change(async (tx, replaced) => {
      const missing = [...new Set(scopes)].filter((scope) => !this.replicas.has(scope));
      await Promise.all(missing.map(async (scope) => replaced.set(scope, await loadReplica(tx, scope))));
      return this.queue;
    });
  }

  /** The queue on disk is the true one: another tab may have added to it. */
  async rereadQueue(): Promise<void> {
    await this.change(async (tx, replaced) => {
      const queue = await loadQueue(tx);
      if (keysOf(queue) === keysOf(this.queue)) return this.queue;
      // The tab that changed the queue stored the records that go with it.
      const scopes = [...this.queue.waiting, ...queue.waiting].flatMap((entry) => entry.scopes);
      for (const scope of new Set(scopes)) replaced.set(scope, await loadReplica(tx, scope));
      return queue;
    });
  }

  /**
   * Throws the refusal of an action that cannot apply, and then nothing is queued. One that reverses a guessed outcome is
   * queued all the same, since only the server knows what there is to reverse.
   */
  dispatch(action: Envelope, reversesGuess = false): Promise<Outcome & { isGuess: boolean }> {
    return this.inTurn(async () => {
      const { outcome, target, show } = this.replay.tryOut(action, this.actor);
      if (outcome.refusal && (!reversesGuess || outcome.refusal.code === 'locked')) throw outcome.refusal;
      const changed = new Set(outcome.changes.map(({ scope }) => scope));
      if (outcome.changes.some(({ collection }) => collection === 'shoots')) changed.add(SHOOT_LIST);
      const scopes = [...new Set([scopeOf(action), ...[...changed].filter((scope) => !this.isUnfollowed(scope))])];
      const entry = await this.store.transact((tx) =>
        enqueue(tx, { action, summary: outcome.summary, scopes, target }),
      );
      this.queue = { ...this.queue, waiting: [...this.queue.waiting, entry] };
      show();
      this.onChange();
      return { ...outcome, isGuess: [...outcome.used].some(this.isUnfollowed) };
    });
  }

  /**
   * Stores deltas and erases the scopes that are gone. In the same transaction it drops the actions that they include.
   * Returns the scopes to pull again: those with a gap, or all of them if they include only a part of a queued action.
   */
  async receive(deltas: Record<string, Delta>, gone: readonly string[] = []): Promise<string[]> {
    const gaps: string[] = [];
    await this.change(async (tx, replaced, received) => {
      for (const scope of [...gone, ...this.upToDateWith(deltas)]) received.add(scope);
      const included = new Set(Object.values(deltas).flatMap((delta) => delta.settled));
      const queued = await waitingOnDisk(tx, this.queue);
      if (queued.some((entry) => included.has(entry.action.id) && isSplit(entry, received))) {
        gaps.push(...Object.keys(deltas), ...gone);
        received.clear();
        return this.queue;
      }

      let queue = await this.eraseSettled(tx, replaced, gone);
      const settled = new Map<string, number>();
      for (const [scope, delta] of Object.entries(deltas)) {
        const held = this.replicas.get(scope);
        if (held?.cursor === delta.cursor) continue;
        const next = follows(held, delta) ? advance(held, delta) : undefined;
        if (next && (await saveDelta(tx, scope, delta, next))) {
          replaced.set(scope, next);
          for (const id of delta.settled) settled.set(`${scope}/${id}`, delta.version);
          if (scope === SHOOT_LIST) await this.eraseUnlisted(tx, replaced, 'shoot', delta, next);
          if (scope === WORKSPACE) await this.eraseUnlisted(tx, replaced, 'project', delta, next);
        } else {
          gaps.push(scope);
          if (next) replaced.set(scope, await loadReplica(tx, scope));
        }
      }
      if (gaps.some((scope) => replaced.has(scope))) queue = await loadQueue(tx);
      for (const { key, action } of queue.notApplied) {
        const held = deltas[action.shootId ?? '']?.records.heldActions?.find(({ id }) => id === action.id);
        if (held?.status === 'applied') queue = await dismiss(tx, queue, key);
      }
      if (settled.size === 0) return queue;
      // With a version that the replica has reached, an action leaves the queue at the end of this transaction.
      const waiting = queue.waiting.map((entry) => {
        const version = settled.get(`${homeScope(entry)}/${entry.action.id}`);
        return version === undefined ? entry : { ...entry, version: Math.min(version, entry.version ?? version) };
      });
      return { ...queue, waiting };
    });
    return gaps;
  }

  settle(results: readonly ActionResult[]): Promise<void> {
    return this.change((tx) => storeResults(tx, this.queue, results));
  }

  /** Keeps an action that went straight to the server, so that it too can be sent back after a restore. */
  keepApplied(action: Envelope, version: number): Promise<void> {
    return this.change(async (tx) => {
      const summary = fieldLabel(action.type.replace('.', ' '));
      const entry = await enqueue(tx, { action, summary, scopes: [scopeOf(action)], version });
      return { ...this.queue, waiting: [...this.queue.waiting, entry] };
    });
  }

  dismiss(key: string): Promise<void> {
    return this.change((tx) => dismiss(tx, this.queue, key));
  }

  /** Removes server records: those of the given scopes, or all. Unsent actions and "Not applied" stay. */
  erase(scopes?: readonly string[]): Promise<void> {
    return this.change(async (tx, replaced) => this.eraseSettled(tx, replaced, scopes ?? (await storedScopes(tx))));
  }

  private upToDateWith(deltas: Record<string, Delta>): string[] {
    return Object.entries(deltas).flatMap(([scope, delta]) => {
      const held = this.replicas.get(scope);
      return follows(held, delta) || (held && held.version >= delta.version) ? scope : [];
    });
  }

  /** Erases scopes, with the actions on them that the server has applied. */
  private async eraseSettled(tx: StoreTransaction, replaced: Replaced, scopes: readonly string[]): Promise<Queue> {
    await this.eraseScopes(tx, replaced, scopes);
    return dequeue(tx, this.queue, (entry) => entry.version !== undefined && replaced.has(homeScope(entry)));
  }

  private async eraseUnlisted(
    tx: StoreTransaction,
    replaced: Replaced,
    type: 'shoot' | 'project',
    delta: Delta,
    { tables }: Replica,
  ): Promise<void> {
    if (delta.from && !delta.removed[`${type}s`]) return;
    const isUnlisted = (scope: string): boolean =>
      scopeType(scope) === type && !tables[`${type}s`].get(idOfScope(scope));
    await this.eraseScopes(tx, replaced, (await storedScopes(tx)).filter(isUnlisted));
  }

  private async eraseScopes(tx: StoreTransaction, replaced: Replaced, scopes: readonly string[]): Promise<void> {
    for (const scope of scopes) {
      await eraseReplica(tx, scope);
      replaced.set(scope, undefined);
    }
  }

  private change(
    work: (tx: StoreTransaction, replaced: Replaced, received: Set<string>) => Promise<Queue>,
  ): Promise<void> {
    return this.inTurn(async () => {
      const replaced: Replaced = new Map();
      const received = new Set<string>();
      const versionOf = (scope: string): number => (replaced.get(scope) ?? this.replicas.get(scope))?.version ?? -1;
      const queue = await this.store.transact(async (tx) =>
        dequeue(
          tx,
          await work(tx, replaced, received),
          (entry) =>
            entry.version !== undefined && entry.version <= versionOf(homeScope(entry)) && !isSplit(entry, received),
        ),
      );
      if (queue === this.queue && replaced.size === 0) return;
      const { waiting } = this.queue;
      const sameActions =
        queue.waiting.length === waiting.length && queue.waiting.every(({ key }, index) => key === waiting[index]?.key);
      this.queue = queue;
      for (const [scope, replica] of replaced) this.replicas.set(scope, replica);
      if (replaced.size > 0 || !sameActions) this.replay.rebuild(queue.waiting, this.actor);
      this.onChange();
    });
  }
}
