import {
  asDay,
  chosenProjectIds,
  groupBy,
  hasProject,
  idOfScope,
  isShootScope,
  isSignedOut,
  type LiveMessage,
  type Member,
  maySee,
  mayUseProject,
  OUTBOX,
  type Role,
  rowsOf,
  type SignIn,
  scopeType,
  type View,
  WORKSPACE,
  type Workspace,
} from '@shootday/core';
import type { CachedScope } from './cached-scope';
import { toDelta } from './delta';
import { outboxOf } from './group';
import type { Settled } from './snapshot';
import type { Versioned } from './stored-records';

/** A connected device. */
export interface Viewer {
  memberId: string;
  signIn: SignIn;
  role: Role;
  view: View;
  scopes: ReadonlySet<string>;
  send(message: string | Buffer): void;
  close(): void;
}

interface Commit {
  epoch: string;
  workspace: Workspace;
  /** What changed in each cached scope. */
  ranges: { cached: CachedScope; from: number; entries: Versioned[] }[];
  settled: Settled[];
}

export function mayRead(member: Member, workspace: Workspace, { scope, tables }: CachedScope): boolean {
  if (scopeType(scope) === 'project') return mayUseProject(member, workspace, idOfScope(scope));
  if (!isShootScope(scope)) return true;
  const shoot = rowsOf(tables, 'shoots').get(scope);
  if (member.role !== 'shooter') return shoot !== undefined && hasProject(member, workspace, shoot.projectId);
  const day = asDay(tables);
  return day !== undefined && maySee(member, workspace, day);
}

export function tellStale(viewer: Viewer, scopes: string[]): void {
  if (scopes.length > 0) viewer.send(JSON.stringify({ type: 'stale', scopes } satisfies LiveMessage));
}

/** The devices that follow one workspace live. */
export class Subscribers {
  private readonly viewers = new Set<Viewer>();

  get size(): number {
    return this.viewers.size;
  }

  join(viewer: Viewer): () => void {
    this.viewers.add(viewer);
    return () => this.viewers.delete(viewer);
  }

  /** Each device then reconnects and pulls. */
  dismiss(): void {
    for (const viewer of this.viewers) viewer.close();
  }

  publish({ epoch, workspace, ranges, settled }: Commit): void {
    const settledIn = groupBy(
      settled.flatMap(({ result, scopes }) => scopes.map((scope) => ({ result, scope }))),
      ({ scope }) => scope,
    );
    const appliedIn = (scope: string): string[] | undefined =>
      settledIn
        .get(scope)
        ?.filter(({ result }) => result.status === 'applied')
        .map(({ result }) => result.id);
    // Serialised once for all the viewers who share a view and follow the same changes.
    const messages = new Map<string, Buffer>();
    const messageFor = (view: View, visible: Commit['ranges']): Buffer => {
      const key = `${view} ${visible.map(({ cached }) => cached.scope)}`;
      let message = messages.get(key);
      if (!message) {
        const deltas = visible.map(({ cached: { scope, version }, from, entries }) => [
          scope,
          toDelta({ epoch, view }, { from, to: version, entries, settled: appliedIn(scope) }),
        ]);
        message = Buffer.from(
          JSON.stringify({ type: 'deltas', deltas: Object.fromEntries(deltas) } satisfies LiveMessage),
        );
        messages.set(key, message);
      }
      return message;
    };

    for (const viewer of this.viewers) {
      const member = workspace.members.get(viewer.memberId);
      if (!member || member.role !== viewer.role || isSignedOut(member, viewer.signIn)) {
        this.viewers.delete(viewer);
        viewer.close();
        continue;
      }
      // Someone with chosen projects has a workspace of their own, which they pull.
      const pulled = chosenProjectIds(member) && WORKSPACE;
      const visible = ranges.filter(
        ({ cached }) =>
          viewer.scopes.has(cached.scope) && cached.scope !== pulled && mayRead(member, workspace, cached),
      );
      if (visible.length > 0) viewer.send(messageFor(viewer.view, visible));
      const stale = [...settledIn.keys()].filter(
        (scope) => viewer.scopes.has(scope) && !visible.some(({ cached }) => cached.scope === scope),
      );
      tellStale(viewer, settledIn.has(outboxOf(member.id)) ? [...stale, OUTBOX] : stale);
    }
  }
}
