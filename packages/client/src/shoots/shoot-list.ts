import { DAY, rowsOf, SHOOT_LIST, type Shoot, shootsBySection, toIso } from '@shootday/core';
import type { Device } from '../sync/device';

const KEPT_READY = 12;

/** The server's list of shoots, with what this device has changed since. */
export class ShootList {
  private madeFrom: unknown[] = [];
  private shoots: readonly Shoot[] = [];
  /** Kept, so that a tap does not look through years of past shoots. */
  private recent: { all: readonly Shoot[]; since: string; shoots: Shoot[] } | undefined;

  constructor(private readonly device: Device) {}

  all(): readonly Shoot[] {
    const listed = this.device.replicas.get(SHOOT_LIST)?.tables;
    const changed = [...this.device.replay.changed].map(
      ([id, tables]) => [id, rowsOf(tables, 'shoots').get(id)] as const,
    );
    const parts = [listed, ...changed.flat()];
    if (parts.length !== this.madeFrom.length || parts.some((part, index) => part !== this.madeFrom[index])) {
      const changedIds = new Set(changed.map(([id]) => id));
      const others = listed
        ? rowsOf(listed, 'shoots')
            .all()
            .filter(({ id }) => !changedIds.has(id))
        : [];
      this.shoots = others.concat(changed.flatMap(([, shoot]) => shoot ?? []));
      this.madeFrom = parts;
    }
    return this.shoots;
  }

  get(id: string): Shoot | undefined {
    const tables = this.device.replay.changed.get(id) ?? this.device.replicas.get(SHOOT_LIST)?.tables;
    return tables && rowsOf(tables, 'shoots').get(id);
  }

  hasDaysOnlyBefore(projectId: string, instant: string): boolean {
    const days = this.all().filter((shoot) => shoot.projectId === projectId);
    return days.length > 0 && days.every(({ wrapTime }) => wrapTime < instant);
  }

  /** Today's shoots and the next few. */
  keptReady(now: number): string[] {
    const [all, since] = [this.all(), toIso(now - 3 * DAY).slice(0, 10)];
    if (all !== this.recent?.all || since !== this.recent.since)
      this.recent = { all, since, shoots: all.filter(({ date }) => date > since) };
    return shootsBySection(this.recent.shoots, now)
      .flatMap(({ section, shoots }) => (section === 'Earlier' ? [] : shoots.map(({ id }) => id)))
      .slice(0, KEPT_READY);
  }
}
