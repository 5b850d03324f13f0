import type { FastifyReply } from 'fastify';
import { setGuestPagePolicy } from './security-headers';

export function sendPage(reply: FastifyReply, page: string): FastifyReply {
  setGuestPagePolicy(reply, page);
  return reply.type('text/html; charset=utf-8').send(page);
}
