import {
  ErrorReply,
  MINUTE,
  outdated,
  PROTOCOL,
  PROTOCOL_HEADER,
  Refusal,
  SECOND,
  SERVER_TIME_HEADER,
  WORKSPACE_HEADER,
  ZONE_TABLE_HEADER,
} from '@shootday/core';
import ky, { HTTPError, type KyInstance, type Options } from 'ky';

export interface ApiOptions {
  serverUrl: string;
  token?: string;
  workspaceId?: string;
  fetch?: typeof fetch;
  /** Told the server's clock with each reply, and how long the reply took. */
  onServerTime?(serverTime: number, roundTrip: number): void;
  onZoneTable?(version: string): void;
  /** How long a call may take, with its reply's body. */
  deadline?: number;
}

const HEADERS_MS = 20 * SECOND;
export const TRANSFER_MS = 3 * MINUTE;

export const NO_CONNECTION = 'This needs a connection. Try again when you have signal.';

/** Calls the server. Every failure is a `Refusal`: the server's own, or `unavailable` when it could not answer. */
export class Api {
  private readonly http: KyInstance;

  constructor(private readonly options: ApiOptions) {
    const { serverUrl, token, workspaceId, fetch } = options;
    this.http = ky.create({
      prefixUrl: serverUrl,
      timeout: HEADERS_MS,
      retry: { limit: 1, delay: () => 100 },
      headers: {
        authorization: token && `Bearer ${token}`,
        [WORKSPACE_HEADER]: workspaceId,
        [PROTOCOL_HEADER]: String(PROTOCOL),
      },
      ...(fetch && { fetch }),
    });
  }

  with(options: Partial<ApiOptions>): Api {
    return new Api({ ...this.options, ...options });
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

  /** Reads a signed URL, or a route that answers with a file. With `json`, it posts. */
  getBytes(path: string, json?: unknown): Promise<Uint8Array<ArrayBuffer>> {
    const options = { method: json === undefined ? 'get' : 'post', json, timeout: TRANSFER_MS };
    return this.call(path, options, async (response) => new Uint8Array(await response.arrayBuffer()));
  }

  /** Asks a route for a file's signed URL, and reads it. */
  async getSigned(path: string, searchParams?: Record<string, string | undefined>): Promise<Uint8Array<ArrayBuffer>> {
    return this.getBytes((await this.get<{ url: string }>(path, searchParams)).url);
  }

  putBytes(path: string, bytes: Uint8Array, contentType: string): Promise<void> {
    const body = bytes as Uint8Array<ArrayBuffer>;
    return this.call(path, {
      method: 'put',
      body,
      headers: { 'content-type': contentType },
      timeout: TRANSFER_MS,
      retry: 0,
    });
  }

  private async call<T>(
    path: string,
    options: Options,
    read = (response: Response): Promise<T> => response.json(),
  ): Promise<T> {
    const request = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    // ky's timeout ends with the headers, and on Android an abort may leave the reading of a body unsettled.
    const overdue = new Promise<never>((_, reject) => {
      timer = setTimeout(
        () => {
          reject(new Refusal('unavailable', NO_CONNECTION));
          request.abort();
        },
        options.timeout || this.options.deadline || 2 * HEADERS_MS,
      );
    });
    try {
      return await Promise.race([this.exchange(path, { ...options, signal: request.signal }, read), overdue]);
    } finally {
      clearTimeout(timer);
    }
  }

  private async exchange<T>(path: string, options: Options, read: (response: Response) => Promise<T>): Promise<T> {
    const sentAt = performance.now();
    try {
      const response = await this.http(path.replace(/^\//, ''), options);
      const serverTime = Number(response.headers.get(SERVER_TIME_HEADER));
      const server = Number(response.headers.get(PROTOCOL_HEADER));
      if (serverTime && server !== PROTOCOL) throw outdated({ app: PROTOCOL, server });
      if (serverTime) this.options.onServerTime?.(serverTime, performance.now() - sentAt);
      const zoneTable = response.headers.get(ZONE_TABLE_HEADER);
      if (zoneTable) this.options.onZoneTable?.(zoneTable);
      return response.status === 204 ? (undefined as T) : await read(response);
    } catch (error) {
      if (error instanceof Refusal) throw error;
      // A captive portal or a proxy also answers with error statuses, but never in our words.
      const reply =
        error instanceof HTTPError
          ? ErrorReply.safeParse(await error.response.json().catch(() => undefined)).data
          : undefined;
      if (reply) throw new Refusal(reply.code, reply.message, reply.reasons);
      if (error instanceof HTTPError && error.response.status === 413)
        throw new Refusal('too_large', 'That is larger than the proxy in front of the server lets through.');
      throw new Refusal('unavailable', NO_CONNECTION);
    }
  }
}
