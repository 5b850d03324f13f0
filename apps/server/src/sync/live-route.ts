import {
  HEARTBEAT_MS,
  Id,
  isShootScope,
  type LiveMessage,
  LiveRequest,
  OUTBOX,
  SHOOT_LIST,
  validate,
  viewOf,
} from '@shootday/core';
import pLimit from 'p-limit';
import { notePresence } from '../members/presence';
import { identify } from '../members/sessions';
import type { App, Caller, Services } from '../services';
import { tellStale, type Viewer } from './audience';
import { cursorAt } from './delta';

const MOST_SCOPES = 50;
const MOST_BYTES_UNSENT = 16 * 1024 * 1024;
const HEARTBEAT = JSON.stringify({ type: 'heartbeat' } satisfies LiveMessage);

/** The scopes that moved between the device's last pull and its joining. */
async function staleScopes({ ledger }: Caller, viewer: Viewer, cursors: LiveRequest['cursors']): Promise<string[]> {
  const stale: string[] = [];
  for (const scope of viewer.scopes) {
    const { version } = scope === SHOOT_LIST || scope === OUTBOX ? ledger : await ledger.scope(scope);
    if (cursors[scope] !== cursorAt({ epoch: ledger.epoch, view: viewer.view }, version)) stale.push(scope);
  }
  return stale;
}

/** The token comes in the socket's first message, since a browser cannot set a header and an address gets logged. */
export function liveRoute(app: App, services: Services): void {
  const schema = {
    summary: 'A WebSocket of changes. Send {token, cursors}; receive deltas, stale scopes and heartbeats.',
  };
  app.get('/live', { websocket: true, config: { access: 'link' }, schema }, (socket) => {
    const inTurn = pLimit(1);
    let caller: Caller | undefined;
    let leave: (() => void) | undefined;
    let answered = true;
    const close = (): void => socket.terminate();

    async function follow(text: string): Promise<void> {
      const { token, workspaceId, cursors } = validate(LiveRequest, JSON.parse(text));
      caller = await identify(services, token, workspaceId, { cached: true });
      if (socket.readyState !== socket.OPEN) return;
      const viewer: Viewer = {
        memberId: caller.member.id,
        signedInAt: caller.signedInAt,
        view: viewOf(caller.member.role),
        scopes: new Set(
          Object.keys(cursors)
            .filter((scope) => !isShootScope(scope) || Id.safeParse(scope).success)
            .slice(0, MOST_SCOPES),
        ),
        send: (message) =>
          socket.bufferedAmount > MOST_BYTES_UNSENT ? close() : socket.send(message, { binary: false }),
        close,
      };
      leave?.();
      leave = caller.ledger.audience.join(viewer);
      await caller.ledger.catchUp();
      tellStale(viewer, await staleScopes(caller, viewer, cursors));
    }

    const heartbeat = setInterval(() => {
      if (!caller || !answered) return close();
      answered = false;
      socket.ping();
      socket.send(HEARTBEAT);
    }, HEARTBEAT_MS);

    // On any failure the device falls back to a pull, which tells it what is wrong.
    socket.on('message', (data) => void inTurn(() => follow(String(data))).catch(close));
    socket.on('pong', () => {
      answered = true;
      if (caller) notePresence(services, caller);
    });
    socket.on('close', () => {
      clearInterval(heartbeat);
      leave?.();
    });
  });
}
