import { ErrorReply, Refusal, SECOND, SERVER_TIME_HEADER, WORKSPACE_HEADER } from '@shootday/core';
import ky, { HTTPError, type KyInstance, type Options } from 'ky';

export interface ApiOptions {
  serverUrl: string;
  token?: string;
  workspaceId?: string;
  fetch?: typeof fetch;
  /** Told the server's clock with each reply, and how long the reply took. */
  onServerTime?(serverTime: number, roundTrip: number): void;
}

export const NO_CONNECTION = 'This needs a connection. Try again when you have signal.';

/** Calls the server. Every failure is a `Refusal`: the server's own, or `unavailable` when it could not answer. */
export class Api {
  private readonly http: KyInstance;

  constructor(private readonly options: ApiOptions) {
    const { serverUrl, token, workspaceId, fetch } = options;
    this.http = ky.create({
      prefixUrl: serverUrl,
      timeout: 20 * SECOND,
      retry: { limit: 1, delay: () => 100 },
      headers: { authorization: token && `Bearer ${token}`, [WORKSPACE_HEADER]: workspaceId },
      ...(fetch && { fetch }),
    });
  }

  get<T>(path: string, searchParams?: Record<string, string | undefined>): Promise<T> {
    return this.call(path, { searchParams });
  }

  post<T>(path: string, json: unknown = {}): Promise<T> {
    return this.call(path, { method: 'post', json });
  }

  delete<T>(path: string): Promise<T> {
    return this.call(path, { method: 'delete' });
  }

  /** The server hands out its signed URLs as paths, since a device may know it by another name. */
  url(path: string): string {
    return this.options.serverUrl + path;
  }

  /** Asks a route for the short-lived address of a file. */
  async signedUrl(path: string): Promise<string> {
    return this.url((await this.get<{ url: string }>(path)).url);
  }

  private async call<T>(path: string, options: Options): Promise<T> {
    const sentAt = performance.now();
    try {
      const response = await this.http(path, options);
      const serverTime = Number(response.headers.get(SERVER_TIME_HEADER));
      if (serverTime) this.options.onServerTime?.(serverTime, performance.now() - sentAt);
      return response.status === 204 ? (undefined as T) : await response.json<T>();
    } catch (error) {
      // A captive portal or a proxy also answers with error statuses, but never in our words.
      const reply =
        error instanceof HTTPError
          ? ErrorReply.safeParse(await error.response.json().catch(() => undefined)).data
          : undefined;
      throw reply ? new Refusal(reply.code, reply.message, reply.reasons) : new Refusal('unavailable', NO_CONNECTION);
    }
  }
}
