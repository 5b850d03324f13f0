import {
  type ActionResult,
  type Envelope,
  HEARTBEAT_MS,
  type LiveMessage,
  type LiveRequest,
  MAX_BYTES_PER_LIVE_MESSAGE,
  SECOND,
} from '@shootday/core';

export type SocketFactory = (url: string) => WebSocket;

const ANSWER_MS = 5 * SECOND;
// A character takes up to three bytes.
const MAX_CHARACTERS = MAX_BYTES_PER_LIVE_MESSAGE / 4;

interface Listener {
  request(): LiveRequest;
  onMessage(message: LiveMessage): void;
  onServerTime(serverTime: number, roundTrip: number): void;
  onLost(wasOpen: boolean): void;
}

/** The socket that carries changes both ways as they happen. It only hastens sync: all works without it. */
export class LiveSocket {
  open = false;
  private socket: WebSocket | undefined;
  private following = '';
  private watchdog: ReturnType<typeof setTimeout> | undefined;
  private asked: { at: number; resolve(results?: ActionResult[]): void } | undefined;

  constructor(
    private readonly url: string,
    private readonly connect: SocketFactory,
    private readonly listener: Listener,
  ) {}

  /** Connects if need be, and tells the server when the scopes to follow have changed. */
  follow(): void {
    if (!this.socket) {
      this.dial();
    } else if (this.open) {
      const request = this.listener.request();
      const scopes = Object.keys(request.cursors).join();
      if (scopes !== this.following) this.socket.send(JSON.stringify(request));
      this.following = scopes;
    }
  }

  /** Sends a few actions, one request at a time. With no results they must go by HTTP, where a repeat does no harm. */
  async submit(actions: Envelope[], characters: number): Promise<ActionResult[] | undefined> {
    if (!this.open || characters > MAX_CHARACTERS) return undefined;
    this.socket?.send(JSON.stringify({ actions }));
    this.expectWord(ANSWER_MS);
    return new Promise((resolve) => {
      this.asked = { at: performance.now(), resolve };
    });
  }

  close(): void {
    clearTimeout(this.watchdog);
    this.asked?.resolve();
    this.asked = undefined;
    const { socket } = this;
    this.socket = undefined;
    this.open = false;
    this.following = '';
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  private dial(): void {
    const socket = this.connect(this.url);
    this.socket = socket;
    this.expectWord();
    socket.onopen = () => {
      this.open = true;
      this.follow();
    };
    socket.onmessage = ({ data }) => this.hear(JSON.parse(data));
    // A close always follows an error.
    socket.onerror = () => undefined;
    socket.onclose = () => this.lose();
  }

  private hear(message: LiveMessage): void {
    if (message.type === 'results' && this.asked) {
      this.listener.onServerTime(message.serverTime, performance.now() - this.asked.at);
      this.asked.resolve(message.results);
      this.asked = undefined;
    }
    if (!this.asked) this.expectWord();
    this.listener.onMessage(message);
  }

  // A socket that lost its signal looks open for minutes.
  private expectWord(within = HEARTBEAT_MS * 1.5): void {
    clearTimeout(this.watchdog);
    this.watchdog = setTimeout(() => this.lose(), within);
  }

  private lose(): void {
    const wasOpen = this.open;
    this.close();
    this.listener.onLost(wasOpen);
  }
}
