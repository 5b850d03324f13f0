import type { Client } from '@shootday/client';
import { MAX_PUSH_CLAIMS, messageOf, type PushClaim, SECOND } from '@shootday/core';
import pLimit from 'p-limit';
import { notifier } from '../platform/notifications';
import { pushService } from '../platform/push';

// An alert waits no longer than this for the server's word. After that the phone shows it.
const CLAIM_WITHIN_MS = 2 * SECOND;

/** This device's push: registering it, and agreeing with the server on which of the two shows each message. */
export class DevicePush {
  private static readonly all = new WeakMap<Client, DevicePush>();
  private readonly inTurn = pLimit(1);
  /** What the server has yet to hear: a claim, or nothing for a release. */
  private readonly unsent = new Map<string, PushClaim | undefined>();
  private registering: Promise<string | undefined> | undefined;

  private constructor(private readonly client: Client) {}

  static of(client: Client): DevicePush {
    const push = DevicePush.all.get(client) ?? new DevicePush(client);
    DevicePush.all.set(client, push);
    return push;
  }

  /** Registers the device, unless it has been. Resolves to why push is off, or to nothing if it is on. */
  async connect(): Promise<string | undefined> {
    await this.tellServer();
    this.registering ??= this.register().catch(messageOf);
    const problem = await this.registering;
    if (problem) this.registering = undefined;
    return problem;
  }

  /** Resolves to why the test did not go, if it did not. */
  async sendTest(): Promise<string | undefined> {
    this.registering = undefined;
    return (await this.connect()) ?? (await this.client.api.post<{ problem?: string }>('push/test')).problem;
  }

  /** Whether the app should show this message, since the server has not pushed it. */
  async claim(key: string, scheduled?: PushClaim['scheduled']): Promise<boolean> {
    return !(await this.tellServer([key, { key, scheduled }])).includes(key);
  }

  async release(key: string): Promise<void> {
    await this.tellServer([key, undefined]);
  }

  private async register(): Promise<string | undefined> {
    if (pushService.obstacle) return pushService.obstacle;
    if ((await notifier.permission()) !== 'granted') return 'Notifications are not allowed.';
    const { api } = this.client;
    const { publicKey } = await api.get<{ publicKey?: string }>('push/key');
    if (!publicKey) return 'This server sends no push.';
    await api.post('push/device', await pushService.subscribe(publicKey));
    return undefined;
  }

  /** Resolves to the claimed keys that the server had pushed already. */
  private tellServer(news?: [key: string, claim: PushClaim | undefined]): Promise<string[]> {
    return this.inTurn(async () => {
      if (pushService.obstacle) return [];
      if (news) this.unsent.set(...news);
      const keys = [...this.unsent.keys()].slice(-MAX_PUSH_CLAIMS);
      if (keys.length === 0 || this.client.connection === 'offline') return [];
      const claims = {
        claim: keys.flatMap((key) => this.unsent.get(key) ?? []),
        release: keys.filter((key) => !this.unsent.get(key)),
      };
      const api = this.client.api.with({ deadline: CLAIM_WITHIN_MS });
      const reply = await api.post<{ pushed: string[] }>('push/claims', claims).catch(() => undefined);
      if (reply) this.unsent.clear();
      return reply?.pushed ?? [];
    });
  }
}
