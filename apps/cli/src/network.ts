import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { sortBy } from '@shootday/core';
import ipaddr from 'ipaddr.js';

/** The address that a phone on the same Wi-Fi can reach. Bridges and tunnels come last. */
export function lanAddress(): string {
  const candidates = Object.entries(networkInterfaces()).flatMap(([name, addresses = []]) =>
    addresses
      .filter(({ family, internal }) => family === 'IPv4' && !internal)
      .map(({ address }) => ({ name, address })),
  );
  const [best] = sortBy(candidates, ({ name }) =>
    Number(/^(docker|br-|veth|virbr|vmnet|vbox|u?tun|tap|wg|tailscale|vEthernet)/i.test(name)),
  );
  if (!best)
    throw new Error('--lan needs a network, and this computer is on none. Join the Wi-Fi that the phones use.');
  return best.address;
}

/** Fails before the slow parts of a start, with what to do about it. */
export async function requireFreePort(host: string, port: number): Promise<void> {
  const probe = createServer().listen(port, host);
  try {
    await once(probe, 'listening');
  } catch (error) {
    const why =
      (error as NodeJS.ErrnoException).code === 'EADDRINUSE'
        ? 'is already in use, perhaps by another Shootday. Stop that program, or'
        : 'may not be opened by this user, so';
    throw new Error(`Port ${port} ${why} choose another port: --port ${port < 1024 ? 4700 : port + 10}`);
  }
  await once(probe.close(), 'close');
}

/** Whether an address can be reached from the internet, as far as its name tells. */
export function isPublic(url: string): boolean {
  const host = new URL(url).hostname.replace(/[[\]]/g, '');
  return ipaddr.isValid(host)
    ? ipaddr.process(host).range() === 'unicast'
    : host.includes('.') && !/\.(local|localhost|lan|internal|home\.arpa)$/.test(host);
}
