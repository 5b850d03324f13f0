import { promisify } from 'node:util';
import {
  COMMON_SCOPES,
  HEARTBEAT_MS,
  Id,
  idOfScope,
  type LiveMessage,
  LiveRequest,
  OUTBOX,
  SHOOT_LIST,
  validate,
  viewOf,
} from '@shootday/core';
import pLimit from 'p-limit';
import { checkJsonShape } from '../http/json-shape';
import { requireProtocol } from '../http/protocol';
import { notePresence } from '../members/presence';
import { identify } from '../members/sessions';
import type { App, Caller, Services } from '../services';
import { cursorAt } from './delta';
import { Actions, submitActions } from './submit-actions';
import { tellStale, type Viewer } from './subscribers';

const MAX_MESSAGES_WAITING = 20;
const MAX_BYTES_UNSENT = 16 * 1024 * 1024;
const HEARTBEAT = JSON.stringify({ type: 'heartbeat' } satisfies LiveMessage);

/** The scopes that moved between the device's last pull and its joining. */
async function staleScopes(
  { workspaceLog }: Caller,
  viewer: Viewer,
  cursors: LiveRequest['cursors'],
): Promise<string[]> {
  const stale: string[] = [];
  for (const scope of viewer.scopes) {
    const { version } = scope === SHOOT_LIST || scope === OUTBOX ? workspaceLog : await workspaceLog.scope(scope);
    if (cursors[scope] !== cursorAt({ epoch: workspaceLog.cache.cursorEpoch, view: viewer.view }, version))
      stale.push(scope);
  }
  return stale;
}

/** The token comes in the socket's first message, since a browser cannot set a header and an address gets logged. */
export function liveRoute(app: App, services: Services): void {
  const schema = {
    summary: 'A WebSocket of changes. Send {token, cursors}, then any {actions}; receive deltas and results.',
    returns: 101,
  };
  const parseJson = promisify(app.getDefaultJsonParser('error', 'error'));
  app.get('/live', { websocket: true, config: { access: 'link' }, schema }, (socket, request) => {
    const inTurn = pLimit(1);
    let caller: Caller | undefined;
    let following: LiveRequest | undefined;
    let leave: (() => void) | undefined;
    let answered = true;
    const close = (): void => socket.terminate();
    const send = (message: string | Buffer): void =>
      socket.bufferedAmount > MAX_BYTES_UNSENT ? close() : socket.send(message, { binary: false });

    async function hear(bytes: Buffer): Promise<void> {
      checkJsonShape(bytes);
      const message = (await parseJson(request, bytes.toString())) as object;
      const acts = 'actions' in message;
      if (!acts || !following) following = validate(LiveRequest, message);
      requireProtocol(following.protocol);
      caller = await identify(services, following.token, following.workspaceId, { cached: true });
      if (!acts) return follow(caller, following);
      const results = await submitActions(caller, validate(Actions, message));
      send(JSON.stringify({ type: 'results', results, serverTime: services.clock() } satisfies LiveMessage));
    }

    async function follow(caller: Caller, { cursors }: LiveRequest): Promise<void> {
      if (socket.readyState !== socket.OPEN) return;
      const viewer: Viewer = {
        memberId: caller.member.id,
        signIn: caller.signIn,
        role: caller.member.role,
        view: viewOf(caller.member.role),
        scopes: new Set(
          Object.keys(cursors).filter(
            (scope) => COMMON_SCOPES.includes(scope) || Id.safeParse(idOfScope(scope)).success,
          ),
        ),
        send,
        close,
      };
      leave?.();
      leave = caller.workspaceLog.cache.subscribers.join(viewer);
      await caller.workspaceLog.catchUp();
      tellStale(viewer, await staleScopes(caller, viewer, cursors));
    }

    // After a restart every device connects at once, and their beats must not stay together.
    const heartbeat = setInterval(
      () => {
        if (!caller || !answered) return close();
        answered = false;
        socket.ping();
        socket.send(HEARTBEAT);
      },
      HEARTBEAT_MS * (1 + Math.random() / 5),
    );

    // On any failure the device falls back to HTTP, which tells it what is wrong.
    socket.on('message', (bytes: Buffer) =>
      inTurn.pendingCount >= MAX_MESSAGES_WAITING ? close() : void inTurn(hear, bytes).catch(close),
    );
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
