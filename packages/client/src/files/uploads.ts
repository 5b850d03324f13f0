import { bytesOfDataUri, type DocumentRef, Refusal, sortBy } from '@shootday/core';
import type { Api } from '../api/api';
import type { Store, StoreTransaction } from '../store/store';
import { KEPT_FOR_A_RESTORE_MS } from '../sync/acknowledged';

// The bytes have a bucket of their own, so that listing the uploads does not read them.
const ENTRIES = 'uploads';
const CONTENT = 'upload-content';

interface Upload {
  file: DocumentRef;
  /** When the server gave its final answer. */
  sentAt?: number;
}

export async function markAllUnsent(tx: StoreTransaction): Promise<void> {
  for (const { file } of await tx.list<Upload>(ENTRIES)) await tx.put(ENTRIES, file.sha256, { file });
}

/** The files that were made on this device, and their way to the server. */
export class Uploads {
  /** The SHA-256 of each file that the server does not have yet. */
  waiting: ReadonlySet<string> = new Set();

  constructor(
    private readonly store: Store,
    private readonly api: Api,
    private readonly now: () => number,
    private readonly onChange: () => void,
  ) {}

  open(): Promise<void> {
    return this.forgetSent(this.now() - KEPT_FOR_A_RESTORE_MS);
  }

  async add(file: DocumentRef, uri: string): Promise<void> {
    await this.change((tx) => Promise.all([tx.put(ENTRIES, file.sha256, { file }), tx.put(CONTENT, file.sha256, uri)]));
  }

  read({ sha256 }: DocumentRef): Promise<string | undefined> {
    return this.store.transact((tx) => tx.get<string>(CONTENT, sha256));
  }

  /** Smallest first, so that a photo on a weak signal never holds up a signature. What fails stays waiting. */
  async send(): Promise<void> {
    const unsent = await this.change(async () => undefined);
    for (const { file } of sortBy(unsent, (upload) => upload.file.size)) {
      if (!(await this.upload(file))) continue;
      await this.change((tx) => tx.put(ENTRIES, file.sha256, { file, sentAt: this.now() }));
    }
  }

  async forgetSent(before = Number.POSITIVE_INFINITY): Promise<void> {
    await this.change(async (tx) => {
      for (const { file, sentAt } of await tx.list<Upload>(ENTRIES))
        if (sentAt !== undefined && sentAt < before)
          await Promise.all([tx.delete(ENTRIES, file.sha256), tx.delete(CONTENT, file.sha256)]);
    });
  }

  /** Resolves to whether the server gave its final answer. */
  private async upload(file: DocumentRef): Promise<boolean> {
    try {
      const { url } = await this.api.post<{ url: string }>('uploads', file);
      await this.api.putBytes(url, bytesOfDataUri((await this.read(file)) ?? ''), file.contentType);
      return true;
    } catch (error) {
      // The server has noted that it is no image, and tells whoever needs to know. Sending it again would not help.
      return error instanceof Refusal && error.code === 'blocked';
    }
  }

  /** Returns the unsent uploads as the disk has them: another tab may have added some. */
  private async change(work: (tx: StoreTransaction) => Promise<unknown>): Promise<Upload[]> {
    const unsent = await this.store.transact(async (tx) => {
      await work(tx);
      return (await tx.list<Upload>(ENTRIES)).filter(({ sentAt }) => sentAt === undefined);
    });
    const hashes = unsent.map(({ file }) => file.sha256);
    if (hashes.join() !== [...this.waiting].join()) {
      this.waiting = new Set(hashes);
      this.onChange();
    }
    return unsent;
  }
}
