import { SECOND } from '@shootday/core';
import type { App } from '../services';

// Docker waits ten seconds before it kills a process.
const GRACE_MS = 7 * SECOND;

/** Answers the requests in hand. Neither a kept-alive connection nor a stalled upload holds it up. */
export async function closeApp(app: App): Promise<void> {
  const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
  try {
    await app.close();
  } finally {
    clearInterval(sweep);
    clearTimeout(deadline);
  }
}
