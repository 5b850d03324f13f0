import { DAY, type Notice, sortBy, toMs } from '@shootday/core';
import type { Client } from '../client';

/** The `at` of the notice when it was last raised and last read. A notice that was replaced has a later one. */
interface Mark {
  id: string;
  raised?: string;
  read?: string;
}

const BUCKET = 'notice-marks';
const FRESH_FOR_MS = DAY;

function isDue({ kind, at }: Notice, { raised, read }: Mark): boolean {
  if (raised === at || read === at) return false;
  // While a notice of confirmations is unread, further confirmations update it without a new alert.
  return kind !== 'callsheet_confirmed' || raised === undefined || (read !== undefined && read >= raised);
}

/** What this device has done with its member's notices. It is on disk, so a restart raises nothing twice. */
export class NoticeMarks {
  private static readonly all = new WeakMap<Client, NoticeMarks>();
  private marks: ReadonlyMap<string, Mark> | undefined;
  private latest: { notices?: unknown; marks?: unknown; unread: readonly Notice[] } = { unread: [] };
  private readonly listeners = new Set<() => void>();

  private constructor(private readonly client: Client) {}

  static of(client: Client): NoticeMarks {
    const marks = NoticeMarks.all.get(client) ?? new NoticeMarks(client);
    NoticeMarks.all.set(client, marks);
    return marks;
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    const unsubscribe = this.client.subscribe(listener);
    this.listeners.add(listener);
    return () => {
      unsubscribe();
      this.listeners.delete(listener);
    };
  };

  /** The latest first, and none until the disk has been read. It keeps its identity until something changes. */
  readonly unread = (): readonly Notice[] => {
    const { marks } = this;
    const notices = this.client.notices();
    if (marks && (this.latest.notices !== notices || this.latest.marks !== marks)) {
      const unread = notices.filter(({ id, at }) => marks.get(id)?.read !== at);
      this.latest = { notices, marks, unread: sortBy(unread, ({ at }) => -toMs(at)) };
    }
    return this.latest.unread;
  };

  /** The notices to raise now, the oldest first. No later call returns them, in this tab or another. */
  claimDue(): Promise<readonly Notice[]> {
    const fresh = this.client.notices().filter(({ at }) => toMs(at) > this.client.now() - FRESH_FOR_MS);
    return this.stamp(
      'raised',
      sortBy(fresh, ({ at }) => at),
      isDue,
    );
  }

  async markRead(notices: readonly Notice[]): Promise<void> {
    await this.stamp('read', notices, ({ at }, { read }) => read !== at);
  }

  private async stamp(
    field: 'raised' | 'read',
    notices: readonly Notice[],
    needsIt: (notice: Notice, mark: Mark) => boolean,
  ): Promise<readonly Notice[]> {
    const stamped: Notice[] = [];
    this.marks = await this.client.store.transact(async (tx) => {
      const marks = new Map((await tx.list<Mark>(BUCKET)).map((mark) => [mark.id, mark]));
      for (const notice of notices) {
        const { id, at } = notice;
        const mark = marks.get(id) ?? { id };
        if (!needsIt(notice, mark)) continue;
        marks.set(id, { ...mark, [field]: at });
        stamped.push(notice);
        await tx.put(BUCKET, id, marks.get(id));
      }
      return marks;
    });
    for (const listener of this.listeners) listener();
    return stamped;
  }
}
