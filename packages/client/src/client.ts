import {
  type Actor,
  asDay,
  asProject,
  asWorkspace,
  BRIEF_PULL_LENGTH,
  COMMON_SCOPES,
  type Day,
  type Envelope,
  idFromBytes,
  memoize,
  type Notice,
  OUTBOX,
  type Project,
  projectScope,
  Refusal,
  rowsOf,
  type Shoot,
  type Step,
  scopeOf,
  type Tables,
  UPGRADES,
  type Upgrade,
  WORKSPACE,
  type Workspace,
} from '@shootday/core';
import { Api, NO_CONNECTION } from './api/api';
import { Files } from './files/files';
import { wantedFiles } from './files/wanted-files';
import { History, type Receipt, receiptOf } from './history';
import { membershipOf, type Session } from './members/session';
import { discardDrafts } from './releases/signing-drafts';
import { ShootList } from './shoots/shoot-list';
import type { Store } from './store/store';
import { upgradeStore } from './store/upgrade-store';
import { forgetAcknowledged } from './sync/acknowledged';
import { followEpoch } from './sync/after-restore';
import { type Clash, clashesIn, overruling } from './sync/apply-again';
import { Device } from './sync/device';
import { envelopeOf } from './sync/envelope';
import type { SocketFactory } from './sync/live-socket';
import type { NotApplied } from './sync/queue';
import { ScopesInUse } from './sync/scopes-in-use';
import { ServerClock } from './sync/server-clock';
import { loadZoneTable } from './sync/server-zones';
import { type Connection, SyncLoop } from './sync/sync-loop';
import type { Waiting } from './sync/waiting';

const NONE: readonly never[] = [];

export interface ClientOptions {
  session: Session;
  store: Store;
  randomBytes(length: number): Uint8Array;
  deviceNow?(): number;
  fetch?: typeof fetch;
  upgrades?: readonly Upgrade[];
  /** For a phone, which starts without a large address book or years of past shoots. */
  brief?: boolean;
}

// Every shoot has a wrap block, so tables without one are only the outline of a shoot that was never downloaded.
const dayOf = memoize((tables: Tables) => (tables.blocks.where('type', 'wrap').length > 0 ? asDay(tables) : undefined));
const projectOf = memoize(asProject);
const workspaceOf = memoize(asWorkspace);
const unsentOf = memoize((waiting: readonly Waiting[]) => waiting.filter(({ version }) => version === undefined));

/** One person's view of one workspace on one device. Reading never waits, and nothing waits for the network. */
export class Client {
  readonly api: Api;
  readonly session: Session;
  readonly store: Store;
  readonly files: Files;
  readonly history = new History(
    (step, reversesGuess) => this.send(step, undefined, reversesGuess),
    () => this.now(),
    (id) => this.notApplied.some(({ action, status }) => action.id === id && status === 'refused'),
  );
  private readonly clock: ServerClock;
  private readonly device: Device;
  private readonly list: ShootList;
  private readonly inUse: ScopesInUse;
  private readonly sync: SyncLoop;
  private readonly listeners = new Set<() => void>();

  private constructor(private readonly options: ClientOptions) {
    const { session, store, fetch, deviceNow = () => Date.now() } = options;
    const onChange = (): void => {
      for (const listener of this.listeners) listener();
    };
    this.session = session;
    this.store = store;
    this.clock = new ServerClock(store, deviceNow);
    const onServerTime = (time: number, roundTrip: number): void => this.clock.measure(time, roundTrip);
    this.api = new Api({ ...session, fetch, onServerTime });
    this.device = new Device(store, membershipOf(session), onChange, (scope) => this.inUse.isUnfollowed(scope));
    this.list = new ShootList(this.device);
    this.inUse = new ScopesInUse(store, this.device, this.list, () => this.now());
    this.sync = new SyncLoop(
      {
        api: this.api,
        device: this.device,
        session,
        onChange,
        onServerTime,
        wanted: () => [...COMMON_SCOPES, ...this.inUse.all()],
      },
      options.brief,
    );
    const daysInUse = (): Day[] => this.shootsInUse().flatMap((id) => this.day(id) ?? []);
    this.files = new Files({
      store,
      api: this.api,
      onChange,
      now: () => this.now(),
      online: () => this.connection === 'online',
      wanted: () => wantedFiles(this.workspace(), daysInUse()),
    });
  }

  /** Opens from the disk alone. */
  static async open(options: ClientOptions): Promise<Client> {
    const client = new Client(options);
    await upgradeStore(client.store, options.upgrades ?? UPGRADES);
    await Promise.all([client.clock.load(), loadZoneTable(client.store)]);
    await followEpoch(client.store, membershipOf(client.session).epoch, client.now());
    await client.device.open();
    await client.device.load(client.inUse.all());
    await client.files.open();
    await client.inUse.dropPast();
    return client;
  }

  /** Keeps the device in sync from now on. */
  connect(openSocket: SocketFactory = (url) => new WebSocket(url)): void {
    this.sync.start(openSocket);
    this.files.start();
  }

  refresh(): Promise<void> {
    return this.sync.refresh();
  }

  /** For what needs the server to have all that was done here. It throws a `Refusal` with no connection. */
  async flush(): Promise<void> {
    await this.refresh();
    if (this.connection !== 'online') throw new Refusal('unavailable', NO_CONNECTION);
  }

  async close(): Promise<void> {
    this.files.stop();
    await this.sync.stop();
    await this.store.close();
  }

  /** For signing out. The queue, "Not applied" and unsent files stay, for this person's next sign-in. */
  async eraseShootData(): Promise<void> {
    // A restore ends all sign-ins, and what this device sent lately may then be the only copy.
    const expired = this.connection === 'expired';
    await this.files.erase({ keepSent: expired });
    if (!expired) await discardDrafts(this.store);
    await this.sync.stop();
    await this.device.erase();
    if (!expired) await this.store.transact(forgetAcknowledged);
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Fetches a shoot's or a project's latest records, and follows them until the returned function is called. */
  watch(scope: string): () => void {
    const scopes = this.inUse.withProjects([scope]);
    const unwatch = this.inUse.watch(scope);
    void this.device.load(scopes);
    this.sync.nudge(scopes);
    return unwatch;
  }

  get connection(): Connection {
    return this.sync.connection;
  }

  get outdated(): string | undefined {
    return this.sync.outdated;
  }

  get mayLackEarlierShoots(): boolean {
    return this.sync.brief && this.shoots().length >= BRIEF_PULL_LENGTH;
  }

  fetchEarlierShoots(): Promise<void> {
    this.sync.brief = false;
    return this.flush();
  }

  get actor(): Actor {
    return this.device.actor;
  }

  /** Actions that the server has not answered yet. */
  get waiting(): readonly Waiting[] {
    return unsentOf(this.device.queue.waiting);
  }

  get notApplied(): readonly NotApplied[] {
    return this.device.queue.notApplied;
  }

  now(): number {
    return this.clock.now();
  }

  newId(): string {
    return idFromBytes(this.options.randomBytes(16));
  }

  day(shootId: string): Day | undefined {
    const tables = this.device.replay.tables(shootId);
    return tables && dayOf(tables);
  }

  project(projectId: string | undefined): Project | undefined {
    const tables = projectId ? this.device.replay.tables(projectScope(projectId)) : undefined;
    return tables && projectOf(tables);
  }

  isGone(scope: string): boolean {
    return this.sync.gone.has(scope);
  }

  /** Undefined until the first pull. */
  workspace(): Workspace | undefined {
    const tables = this.device.replay.tables(WORKSPACE);
    return tables && workspaceOf(tables);
  }

  notices(): readonly Notice[] {
    const tables = this.device.replay.tables(OUTBOX);
    return tables ? rowsOf(tables, 'notices').all() : NONE;
  }

  shoots(): readonly Shoot[] {
    return this.list.all();
  }

  shootsInUse(): string[] {
    return this.inUse.shoots();
  }

  /** Applies an action here at once and queues it for the server. It throws a `Refusal` if the action cannot apply. */
  async dispatch(step: Step, id?: string): Promise<Receipt> {
    const receipt = await this.send(step, id);
    this.history.record(receipt);
    return receipt;
  }

  /** The days as an action would leave them. Dispatched with the same id, it gives their new records the same ids. */
  daysAfter(step: Step, id: string): (shootId: string) => Day | undefined {
    const { outcome, tables } = this.device.replay.tryOut(envelopeOf(step, id, this.now()), this.actor);
    if (outcome.refusal) throw outcome.refusal;
    return (shootId) => dayOf(tables(shootId));
  }

  private async send(step: Step, id = this.newId(), reversesGuess = false): Promise<Receipt> {
    const action = envelopeOf(step, id, this.clock.stamp());
    const { summary, trace, isGuess } = await this.device.dispatch(action, reversesGuess);
    this.sync.nudge();
    return { ...receiptOf(action, summary, trace), isGuess };
  }

  /** "Apply mine again": the same change at its own time, over the values that stand now. */
  async applyAgain(entry: NotApplied): Promise<void> {
    await this.device.load(this.inUse.withProjects([scopeOf(entry.action)]));
    const again = overruling(entry, this.newId());
    const { refusal, changes, jobs } = this.device.replay.tryOut(again, this.actor).outcome;
    if (!refusal && changes.length + jobs.length === 0)
      throw new Refusal('blocked', 'Applying it again would change nothing now.');
    await this.device.dispatch(again);
    await this.dismiss(entry.key);
    this.sync.nudge();
  }

  /** What was typed in a refused change, beside what stands in its place. */
  clashes(entry: NotApplied): Clash[] {
    if (entry.code !== 'conflict') return [];
    const again = overruling(entry, entry.action.id);
    this.device.replay.tryOut(again, this.actor);
    return clashesIn(again);
  }

  keepApplied(action: Envelope, version: number): Promise<void> {
    return this.device.keepApplied(action, version);
  }

  dismiss(key: string): Promise<void> {
    return this.device.dismiss(key);
  }
}
