import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { SECOND, sortBy } from '@shootday/core';
import ipaddr from 'ipaddr.js';

/** The address that a phone on the same Wi-Fi can reach. Bridges and tunnels come last. */
export function lanAddress(): string | undefined {
  const candidates = Object.entries(networkInterfaces()).flatMap(([name, addresses = []]) =>
    addresses
      .filter(({ family, internal }) => family === 'IPv4' && !internal)
      .map(({ address }) => ({ name, address })),
  );
  const [best] = sortBy(candidates, ({ name }) =>
    Number(/^(docker|br-|veth|virbr|vmnet|vbox|u?tun|tap|wg|tailscale|vEthernet)/i.test(name)),
  );
  return best?.address;
}

/** A laptop moves from the hotel's Wi-Fi to the set's. Between networks, the last address stands. */
export function followLanAddress(last: string, onChange: (address: string) => void): void {
  let current = last;
  setInterval(() => {
    const address = lanAddress() ?? current;
    if (address !== current) onChange(address);
    current = address;
  }, SECOND).unref();
}

export async function isListening(port: number): Promise<boolean> {
  const socket = connect(port, '127.0.0.1');
  const connected = await once(socket, 'connect').catch(() => false);
  socket.on('error', () => undefined).destroy();
  return connected !== false;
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
