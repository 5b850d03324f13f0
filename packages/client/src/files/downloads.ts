import { DAY, type DocumentRef, toDataUri } from '@shootday/core';
import type { Api } from '../api/api';
import type { Store } from '../store/store';

const ENTRIES = 'downloads';
const CONTENT = 'download-content';
const KEPT_MS = 14 * DAY;

interface Download {
  sha256: string;
  fetchedAt: number;
}

/** Copies of the server's files, kept so that they show without signal. */
export class Downloads {
  private readonly held = new Set<string>();
  private erased = false;

  constructor(
    private readonly store: Store,
    private readonly api: Api,
    private readonly now: () => number,
  ) {}

  /** Old copies go, unless they are still wanted. */
  open(wanted: ReadonlySet<string>): Promise<void> {
    return this.store.transact(async (tx) => {
      for (const { sha256, fetchedAt } of await tx.list<Download>(ENTRIES)) {
        if (wanted.has(sha256) || fetchedAt > this.now() - KEPT_MS) this.held.add(sha256);
        else await Promise.all([tx.delete(ENTRIES, sha256), tx.delete(CONTENT, sha256)]);
      }
    });
  }

  has({ sha256 }: DocumentRef): boolean {
    return this.held.has(sha256);
  }

  read({ sha256 }: DocumentRef): Promise<string | undefined> {
    return this.store.transact((tx) => tx.get<string>(CONTENT, sha256));
  }

  async fetch({ sha256, contentType }: DocumentRef, shootId?: string): Promise<string> {
    const uri = toDataUri(await this.api.getSigned(`uploads/${sha256}`, { shootId }), contentType);
    if (this.erased) return uri;
    await this.store.transact((tx) =>
      Promise.all([tx.put(ENTRIES, sha256, { sha256, fetchedAt: this.now() }), tx.put(CONTENT, sha256, uri)]),
    );
    this.held.add(sha256);
    return uri;
  }

  async erase(): Promise<void> {
    this.erased = true;
    this.held.clear();
    await this.store.transact((tx) => Promise.all([tx.clear(ENTRIES), tx.clear(CONTENT)]));
  }
}
