import type { Actor } from '@shootday/core';
import type { FastifyRequest } from 'fastify';
import type { GuestLink } from './guest-links';

/** A guest is known only by the record that their link opens. */
export function guestOf({ recordId }: GuestLink): Actor {
  return { id: recordId, role: 'guest' };
}

/** Where a guest's answer came from, for the record. */
export function originOf({ ip, headers }: Pick<FastifyRequest, 'ip' | 'headers'>): {
  ipAddress: string;
  browser: string;
} {
  return { ipAddress: ip.slice(0, 100), browser: (headers['user-agent'] ?? 'Not given').slice(0, 500) };
}
