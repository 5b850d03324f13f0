import { COMMON_SCOPES, DAY, idOfScope, isShootScope, projectScope, STAFF, toIso } from '@shootday/core';
import type { ShootList } from '../shoots/shoot-list';
import type { Store } from '../store/store';
import type { Device } from './device';
import { storedScopes } from './replica';

const PAST_SHOOTS_KEPT_MS = 30 * DAY;

/** Which shoots and projects a device follows, and which it keeps on disk. */
export class ScopesInUse {
  private readonly watched: string[] = [];

  constructor(
    private readonly store: Store,
    private readonly device: Device,
    private readonly list: ShootList,
    private readonly now: () => number,
  ) {}

  /** It is in use until the returned function is called. */
  watch(scope: string): () => void {
    this.watched.push(scope);
    return () => void this.watched.splice(this.watched.indexOf(scope), 1);
  }

  /** Those that are open, and those that must work offline without having been opened. */
  shoots(): string[] {
    return [...new Set([...this.watched.filter(isShootScope), ...this.list.keptReady(this.now())])];
  }

  /** The device has only this shoot's line in the list, or a copy that may be out of date. */
  isUnfollowed(scope: string): boolean {
    return this.list.get(scope) !== undefined && !this.shoots().includes(scope);
  }

  all(): string[] {
    return this.withProjects([...this.watched, ...this.shoots()]);
  }

  /** Staff get a shoot's project with it, so that they can move its scenes with no signal. */
  withProjects(scopes: readonly string[]): string[] {
    const projectIds = STAFF.includes(this.device.actor.role)
      ? scopes.flatMap((id) => this.list.get(id)?.projectId ?? [])
      : [];
    return [...new Set([...projectIds.map(projectScope), ...scopes])];
  }

  /** A past shoot or project is fetched again when it is opened. */
  async dropPast(): Promise<void> {
    const since = toIso(this.now() - PAST_SHOOTS_KEPT_MS);
    const queued = this.device.queue.waiting.flatMap(({ scopes }) => scopes);
    const stored = await this.store.transact(storedScopes);
    const recent = stored.filter((scope) => (this.list.get(scope)?.wrapTime ?? '') > since);
    const kept = new Set([...COMMON_SCOPES, ...this.withProjects([...recent, ...queued])]);
    const past = stored.filter(
      (scope) => !kept.has(scope) && (isShootScope(scope) || this.list.hasDaysOnlyBefore(idOfScope(scope), since)),
    );
    if (past.length > 0) await this.device.erase(past);
  }
}
