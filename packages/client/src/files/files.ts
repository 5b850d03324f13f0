import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import {
  type DocumentRef,
  FileRef,
  isPdf,
  MAX_UPLOAD_BYTES,
  MINUTE,
  PDF,
  Refusal,
  SECOND,
  toDataUri,
} from '@shootday/core';
import pLimit from 'p-limit';
import type { Api } from '../api/api';
import type { Store } from '../store/store';
import { Downloads } from './downloads';
import { Uploads } from './uploads';

const LOOK_AGAIN_MS = 3 * SECOND;
const ASK_AGAIN_MS = MINUTE / 2;

interface Retry {
  failures: number;
  at: number;
}

const AT_ONCE: Retry = { failures: 0, at: 0 };

function backOff({ failures }: Retry, now: number): Retry {
  return { failures: failures + 1, at: now + Math.min(ASK_AGAIN_MS, SECOND * 2 ** (failures + 1)) };
}

export interface WantedFile {
  file: DocumentRef;
  shootId?: string;
}

interface FilesOptions {
  store: Store;
  api: Api;
  now(): number;
  online(): boolean;
  /** What must show offline without having been looked at. */
  wanted(): WantedFile[];
  onChange(): void;
}

function describe(bytes: Uint8Array, kind: string): Omit<FileRef, 'contentType'> {
  if (bytes.length > MAX_UPLOAD_BYTES)
    throw new Refusal('too_large', `${kind} must be at most ${MAX_UPLOAD_BYTES / 2 ** 20} MB.`);
  return { sha256: bytesToHex(sha256(bytes)), size: bytes.length };
}

/** Images and PDFs. Each goes to the device's disk first, and travels apart from the action that names it. */
export class Files {
  private readonly uploads: Uploads;
  private readonly downloads: Downloads;
  private readonly sending = pLimit(1);
  private readonly fetching = pLimit(1);
  private readonly fetchRetries = new Map<string, Retry>();
  private sendRetry = AT_ONCE;
  private timer: ReturnType<typeof setInterval> | undefined;

  constructor(private readonly options: FilesOptions) {
    const { store, api, now, onChange } = options;
    this.uploads = new Uploads(store, api, now, onChange);
    this.downloads = new Downloads(store, api, now);
  }

  async open(): Promise<void> {
    await this.uploads.open();
    await this.downloads.open(new Set(this.options.wanted().map(({ file }) => file.sha256)));
  }

  /** From now on it sends and fetches by itself. */
  start(): void {
    this.timer ??= setInterval(() => {
      if (this.sending.activeCount === 0 && this.options.now() >= this.sendRetry.at) void this.send();
      if (this.fetching.activeCount === 0) void this.fetchAhead();
    }, LOOK_AGAIN_MS);
  }

  stop(): void {
    clearInterval(this.timer);
    this.timer = undefined;
  }

  /** Unsent files always stay. */
  async erase({ keepSent }: { keepSent: boolean }): Promise<void> {
    this.stop();
    await this.downloads.erase();
    if (!keepSent) await this.uploads.forgetSent();
  }

  /** The SHA-256 of each file that has not reached the server. */
  get waiting(): ReadonlySet<string> {
    return this.uploads.waiting;
  }

  /** Whether it opens with no signal. */
  holds(file: DocumentRef): boolean {
    return this.downloads.has(file) || this.waiting.has(file.sha256);
  }

  /** Keeps an image and queues its upload. Put what it returns in an action. */
  async add(bytes: Uint8Array, contentType: string): Promise<FileRef> {
    const file = FileRef.safeParse({ ...describe(bytes, 'An image'), contentType }).data;
    if (!file) throw new Refusal('invalid', 'That file is not a JPEG, PNG or WebP image.');
    return this.queue(file, bytes);
  }

  async addPdf(bytes: Uint8Array): Promise<DocumentRef> {
    if (!isPdf(bytes)) throw new Refusal('invalid', 'That file is not a PDF.');
    return this.queue({ ...describe(bytes, 'A PDF'), contentType: PDF }, bytes);
  }

  private async queue<Ref extends DocumentRef>(file: Ref, bytes: Uint8Array): Promise<Ref> {
    await this.uploads.add(file, toDataUri(bytes, file.contentType));
    if (this.timer) void this.send();
    return file;
  }

  /** The image as a data URI, from the device if it is there. Otherwise it needs a connection, and may throw a `Refusal`. */
  async uri(file: DocumentRef, shootId?: string): Promise<string> {
    return (await this.downloads.read(file)) ?? (await this.uploads.read(file)) ?? this.downloads.fetch(file, shootId);
  }

  /** It never throws: what could not be sent stays in `waiting`. */
  send(): Promise<void> {
    const { online, now } = this.options;
    return this.sending(async () => {
      if (!online()) return;
      await this.uploads.send().catch(() => undefined);
      this.sendRetry = this.waiting.size > 0 ? backOff(this.sendRetry, now()) : AT_ONCE;
    });
  }

  fetchAhead(): Promise<void> {
    const { wanted, online, now, onChange } = this.options;
    return this.fetching(async () => {
      for (const { file, shootId } of wanted()) {
        const retry = this.fetchRetries.get(file.sha256) ?? AT_ONCE;
        if (!online() || now() < retry.at || this.holds(file)) continue;
        this.fetchRetries.set(file.sha256, backOff(retry, now()));
        // Its own device may not have uploaded it yet.
        await this.downloads.fetch(file, shootId).then(onChange, () => undefined);
      }
    });
  }
}
