import { SECOND } from '@shootday/core';
import type { Store } from '../store/store';

/** The device's clock, corrected by the offset that it last measured against the server. */
export class ServerClock {
  private offset = 0;
  private lastStamp = 0;

  constructor(
    private readonly store: Store,
    private readonly deviceNow: () => number,
  ) {}

  async load(): Promise<void> {
    this.offset = (await this.store.transact((tx) => tx.get<number>('device', 'clockOffset'))) ?? 0;
  }

  now(): number {
    return this.deviceNow() + this.offset;
  }

  /** The time for an action. Two quick ones never share it, so their order is never in doubt. */
  stamp(): number {
    const now = this.now();
    this.lastStamp = now <= this.lastStamp && this.lastStamp - now < SECOND ? this.lastStamp + 1 : now;
    return this.lastStamp;
  }

  measure(serverTime: number, roundTrip: number): void {
    const offset = Math.round(serverTime + roundTrip / 2 - this.deviceNow());
    // A difference within the measurement's own error would only make running timers jump.
    if (Math.abs(offset - this.offset) < Math.max(SECOND, roundTrip)) return;
    this.offset = offset;
    // If it cannot be saved, the next start measures it again.
    this.store.transact((tx) => tx.put('device', 'clockOffset', offset)).catch(() => undefined);
  }
}
