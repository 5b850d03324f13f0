import { Refusal } from '@shootday/core';

const ADDRESS = /^(https?:\/\/)?([\w.-]+|\[[\da-f:]+\])(:\d+)?(?:[/?#].*)?$/i;
const ON_THE_LAN = /^(localhost|[\d.]+|.+\.local)$/;

/** The server's origin, from its address as typed or from any link to it, such as the one in an invitation. */
export function serverAddress(text: string): string {
  const [, scheme, host, port = ''] = ADDRESS.exec(text.trim().toLowerCase()) ?? [];
  if (!host)
    throw new Refusal('invalid', 'Server address must look like shoots.example.com. It is in your invitation.');
  return `${scheme ?? (ON_THE_LAN.test(host) ? 'http://' : 'https://')}${host}${port}`;
}
