import { randomInt } from 'node:crypto';
import getPort from 'get-port';

/** Below the ports that the system hands out, so nothing takes it before a server listens, or while one restarts. */
export const freePort = () =>
  getPort({ host: '127.0.0.1', port: Array.from({ length: 50 }, () => randomInt(11_000, 30_000)) });
