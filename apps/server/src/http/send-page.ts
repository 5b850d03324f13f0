import type { FastifyReply } from 'fastify';
import { guestPagePolicy } from './security-headers';

export function sendPage(reply: FastifyReply, page: string): FastifyReply {
  return reply.type('text/html; charset=utf-8').headers(guestPagePolicy(page)).send(page);
}
