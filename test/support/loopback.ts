import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

export const HANG = Symbol('never answers');

/** An HTTP server on loopback. `answer(request, bytes)` gives `[status, json, headers]`, or HANG. */
export async function startLoopback(answer) {
  const server = createServer(async (request, response) => {
    const reply = await answer(request, await buffer(request));
    if (reply === HANG) return;
    const [status, json, headers] = reply;
    response.writeHead(status, { 'content-type': 'application/json', ...headers }).end(JSON.stringify(json));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
