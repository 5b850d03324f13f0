import { STATUS_CODES } from 'node:http';
import { ErrorReply, groupBy, REFUSAL_STATUS, type RefusalCode } from '@shootday/core';
import type { RouteOptions } from 'fastify';
import { z } from 'zod';
import type { Download } from '../files/send-file';
import { sendFile } from '../files/send-file';

declare module 'fastify' {
  interface FastifySchema {
    /** For a route with no JSON `response`: the status of its empty reply, or the media types of its file. */
    returns?: number | readonly string[];
    /** Its refusals, beyond those that follow from its access, parameters and body. */
    refuses?: readonly RefusalCode[];
  }
}

export const ERROR_SCHEMA = z.toJSONSchema(ErrorReply, { target: 'openapi-3.0' });
const PAGE = { 'text/html': { schema: { type: 'string' } } };
const ERROR = { 'application/json': { schema: { $ref: '#/components/schemas/error' } } };

function refusalsOf({ method, config, schema = {}, bodyLimit }: RouteOptions): Set<RefusalCode> {
  const guest = config?.access === 'link' && schema.params;
  const posts = ![method].flat().includes('GET');
  const conditions: [unknown, ...RefusalCode[]][] = [
    [posts || schema.params || schema.querystring, 'invalid'],
    [Array.isArray(config?.access), 'unauthorized', 'forbidden', 'not_invited'],
    [schema.params, 'not_found'],
    [guest && config?.page, 'expired'],
    [posts, 'too_large'],
    [bodyLimit || (guest && posts), 'too_many'],
    [true, 'unavailable', ...(schema.refuses ?? [])],
  ];
  return new Set(conditions.flatMap(([holds, ...codes]) => (holds ? codes : [])));
}

/** A route's OpenAPI responses, apart from a JSON success. */
export function otherReplies(route: RouteOptions): Record<number, object> {
  const { returns, response } = route.schema ?? {};
  const page = route.config?.page;
  const replies: Record<number, object> = {};
  if (typeof returns === 'number') {
    replies[returns] = { description: STATUS_CODES[returns], type: 'null' };
  } else if (returns) {
    const file = { schema: { type: 'string', format: 'binary' } };
    replies[200] = { description: 'The file', content: Object.fromEntries(returns.map((type) => [type, file])) };
  } else if (page && !response) {
    replies[200] = { description: 'The page', content: PAGE };
  }
  for (const [status, codes] of groupBy(refusalsOf(route), (code) => REFUSAL_STATUS[code]))
    replies[status] = { description: codes.join(', '), content: page ? PAGE : ERROR };
  return replies;
}

/** A route that `returns` a file has its handler return a `Download`, and one that `returns` 204, nothing. */
export function replyAsDeclared(route: RouteOptions): void {
  const { handler, schema: { returns } = {} } = route;
  if (returns !== 204 && !Array.isArray(returns)) return;
  route.handler = async function (request, reply) {
    const file = await handler.call(this, request, reply);
    return returns === 204 ? reply.code(204).send() : sendFile(reply, file as Download);
  };
}
