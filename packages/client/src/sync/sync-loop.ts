import { type LiveMessage, messageOf, PROTOCOL, Refusal, SECOND, zoneTable } from '@shootday/core';
import { type Api, TRANSFER_MS } from '../api/api';
import type { Session } from '../members/session';
import type { Device } from './device';
import { LiveSocket, type SocketFactory } from './live-socket';
import { pull, push } from './transfer';

/** `expired` needs a new sign-in. `revoked` means that the person is no longer a member. */
export type Connection = 'connecting' | 'online' | 'offline' | 'expired' | 'revoked';

const POLL_MS = 10 * SECOND;
const FIRST_DEADLINE_MS = 8 * SECOND;
const MAX_BACKOFF_MS = 15 * SECOND;

interface SyncOptions {
  api: Api;
  device: Device;
  session: Session;
  /** The scopes to keep current. */
  wanted(): string[];
  onChange(): void;
  onServerTime(serverTime: number, roundTrip: number): void;
}

/** Sends the queue, then pulls what is stale, again and again. Online means that the API answered, whatever the network claims. */
export class SyncLoop {
  connection: Connection = 'connecting';
  /** Which side to update, while that is why the device is offline. */
  outdated: string | undefined;
  /** Shoots that the server says are not there. */
  readonly gone = new Set<string>();
  private readonly current = new Set<string>();
  private live: LiveSocket | undefined;
  private running: Promise<void> | undefined;
  private again = false;
  private failures = 0;
  /** For each call. It is short so that a stall shows soon, and doubles when missed so that a slow link gets through. */
  private deadline = FIRST_DEADLINE_MS;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly options: SyncOptions,
    public brief = false,
  ) {}

  /** From now on it syncs by itself. Until then, only `refresh` syncs. */
  start(connect: SocketFactory): void {
    const { session, device, wanted, onServerTime } = this.options;
    const { token, workspaceId, serverUrl } = session;
    this.live = new LiveSocket(`${serverUrl.replace(/^http/, 'ws')}/live`, connect, {
      request: () => ({
        token,
        workspaceId,
        protocol: PROTOCOL,
        cursors: Object.fromEntries(wanted().map((scope) => [scope, device.replicas.get(scope)?.cursor ?? null])),
      }),
      onMessage: (message) => void this.hear(message),
      onServerTime,
      onLost: (wasOpen) => this.refreshIn(wasOpen ? Math.random() * SECOND : POLL_MS),
    });
    void this.refresh();
  }

  async stop(): Promise<void> {
    clearTimeout(this.timer);
    this.live?.close();
    this.live = undefined;
    this.again = false;
    await this.running;
  }

  /** Sends and pulls everything now. It never throws: `connection` tells how it went. */
  refresh(): Promise<void> {
    this.current.clear();
    return this.run();
  }

  /** There is something new to send or to pull. While offline, it waits for the next retry. */
  nudge(staleScopes: readonly string[] = []): void {
    for (const scope of staleScopes) this.current.delete(scope);
    if (this.live && (this.running || this.connection === 'online')) void this.run();
  }

  private async hear(message: LiveMessage): Promise<void> {
    if (message.type === 'stale') this.nudge(message.scopes);
    if (message.type !== 'deltas') return;
    const gaps = await this.options.device.receive(message.deltas).catch(() => Object.keys(message.deltas));
    if (gaps.length > 0) this.nudge(gaps);
  }

  private run(): Promise<void> {
    this.again = true;
    this.running ??= this.runUntilCurrent();
    return this.running;
  }

  private async runUntilCurrent(): Promise<void> {
    const started = performance.now();
    try {
      while (this.again) {
        this.again = false;
        await this.pass();
      }
      this.failures = 0;
      if (performance.now() - started < FIRST_DEADLINE_MS) this.deadline = FIRST_DEADLINE_MS;
      this.live?.follow();
      this.report('online');
    } catch (error) {
      this.current.clear();
      const code = error instanceof Refusal ? error.code : undefined;
      if (code === 'unauthorized' || code === 'not_invited') {
        this.report(code === 'unauthorized' ? 'expired' : 'revoked');
      } else {
        if (performance.now() - started > this.deadline - SECOND)
          this.deadline = Math.min(TRANSFER_MS, 2 * this.deadline);
        this.refreshIn(Math.min(MAX_BACKOFF_MS, SECOND * 2 ** this.failures++) * (0.5 + Math.random() / 2));
        this.report('offline', code === 'outdated' ? messageOf(error) : undefined);
      }
    }
  }

  private async pass(): Promise<void> {
    const { device, wanted, onChange } = this.options;
    const api = this.options.api.with({ deadline: this.deadline });
    // A server from before protocol numbers would take actions that it does not understand.
    if (this.connection !== 'online' && device.queue.waiting.length > 0) await api.get('health');
    // A refresh means that the connection is in doubt, and only HTTP fails at once.
    await push(api, device, this.current.size > 0 ? this.live : undefined);
    // What the live socket has not already brought back must be pulled.
    const unsettled = device.queue.waiting.flatMap(({ version, scopes }) => (version === undefined ? [] : scopes));
    const stale = [...new Set([...wanted().filter((scope) => !this.current.has(scope)), ...unsettled])];
    if (stale.length === 0) return;

    for (const scope of stale) this.current.add(scope);
    const zones = zoneTable();
    const { gaps, gone } = await pull(api, device, stale, this.brief);
    for (const scope of gaps) this.current.delete(scope);
    for (const scope of stale) this.gone[gone.includes(scope) ? 'add' : 'delete'](scope);
    if (gone.length > 0 || zones !== zoneTable()) onChange();
    // The list that just arrived may name more shoots to fetch.
    this.again ||= gaps.length > 0 || wanted().some((scope) => !this.current.has(scope));
  }

  private report(connection: Connection, outdated?: string): void {
    this.running = undefined;
    if (connection === this.connection && outdated === this.outdated) return;
    this.outdated = outdated;
    this.connection = connection;
    this.options.onChange();
  }

  private refreshIn(delay: number): void {
    clearTimeout(this.timer);
    if (this.live) this.timer = setTimeout(() => void this.refresh(), delay);
  }
}
