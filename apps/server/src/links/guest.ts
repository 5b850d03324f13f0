import type { Actor } from '@shootday/core';
import type { FastifyRequest } from 'fastify';

/** What a guest's token opens: one record, until it expires or the record's generation moves on. */
export interface GuestLink {
  workspaceId: string;
  shootId: string;
  recordId: string;
  generation: number;
  expiresAt: number;
}

/** A guest is known only by the record that their link opens. */
export function guestOf({ recordId }: GuestLink): Actor {
  return { id: recordId, role: 'guest' };
}

/** Where a guest's answer came from, for the record. */
export function originOf({ ip, headers }: FastifyRequest): Record<'ipAddress' | 'browser', string> {
  return { ipAddress: ip.slice(0, 100), browser: (headers['user-agent'] ?? 'Not given').slice(0, 500) };
}
