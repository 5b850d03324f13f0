import { once } from 'node:events';
import net from 'node:net';

/** A TCP proxy that passes each connection to the next of its ports in turn. */
export async function startSwitchboard(ports) {
  const sockets = new Set();
  let calls = 0;
  const board = {
    /** While false, it hangs up on every caller. */
    open: true,
    /** While true, a request gets through and the line then goes dead. */
    losesReplies: false,
    cut() {
      for (const socket of sockets) socket.destroy();
    },
    close() {
      server.close();
      board.cut();
    },
  };
  const server = net.createServer({ noDelay: true }, (caller) => {
    if (!board.open) return void caller.destroy();
    const callee = net.connect({ port: ports[calls++ % ports.length], host: '127.0.0.1', noDelay: true });
    callee.on('data', () => board.losesReplies && caller.destroy());
    for (const [socket, other] of [
      [caller, callee],
      [callee, caller],
    ]) {
      sockets.add(socket);
      socket
        .on('error', () => {})
        .on('close', () => sockets.delete(socket) && other.destroy())
        .pipe(other);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(board, { port: server.address().port });
}
