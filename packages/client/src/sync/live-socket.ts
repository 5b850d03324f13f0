import { HEARTBEAT_MS, type LiveMessage, type LiveRequest } from '@shootday/core';

export type SocketFactory = (url: string) => WebSocket;

interface Listener {
  request(): LiveRequest;
  onMessage(message: LiveMessage): void;
  onLost(wasOpen: boolean): void;
}

/** The socket that brings changes as they happen. It only hastens sync: all works without it. */
export class LiveSocket {
  open = false;
  private socket: WebSocket | undefined;
  private following = '';
  private watchdog: ReturnType<typeof setTimeout> | undefined;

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

  close(): void {
    clearTimeout(this.watchdog);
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
    this.expectHeartbeat();
    socket.onopen = () => {
      this.open = true;
      this.follow();
    };
    socket.onmessage = ({ data }) => {
      this.expectHeartbeat();
      this.listener.onMessage(JSON.parse(data));
    };
    // A close always follows an error.
    socket.onerror = () => undefined;
    socket.onclose = () => this.lose();
  }

  // A socket that lost its signal looks open for minutes.
  private expectHeartbeat(): void {
    clearTimeout(this.watchdog);
    this.watchdog = setTimeout(() => this.lose(), HEARTBEAT_MS * 1.5);
  }

  private lose(): void {
    const wasOpen = this.open;
    this.close();
    this.listener.onLost(wasOpen);
  }
}
