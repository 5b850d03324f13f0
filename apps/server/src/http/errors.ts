import { type ErrorReply, REFUSAL_STATUS, Refusal, validate } from '@shootday/core';
import { messagePage } from '@shootday/documents';
import type { FastifyError, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import type { App } from '../services';
import { MEGABYTE, notJson } from './bodies';
import { sendPage } from './send-page';

export function validateWithZod(app: App): void {
  app.setValidatorCompiler<z.ZodType>(({ schema }) => (input) => {
    try {
      return { value: validate(schema, input ?? {}) };
    } catch (error) {
      return { error: error as Error };
    }
  });
  // Reply schemas document the API. Replies are built from records that were checked when they were written.
  app.setSerializerCompiler(() => JSON.stringify);
}

function asRefusal(
  error: FastifyError | Refusal,
  { method, routeOptions: { bodyLimit } }: FastifyRequest,
): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 415 && method === 'POST') return notJson();
  if (error.statusCode === 413) {
    const max = bodyLimit < MEGABYTE ? `${bodyLimit / 1024} kB` : `${bodyLimit / MEGABYTE} MB`;
    return new Refusal('too_large', `That request is too large. It may be at most ${max}.`);
  }
  return error.statusCode && error.statusCode < 500 ? new Refusal('invalid', error.message) : undefined;
}

export function answerErrors(app: App): void {
  app.setErrorHandler<FastifyError | Refusal>((error, request, reply) => {
    const refusal = asRefusal(error, request);
    if (!refusal) request.log.error({ err: error }, 'request failed');
    const { code, message, reasons } =
      refusal ?? new Refusal('unavailable', 'The server could not do that just now. Try again.');
    reply.code(REFUSAL_STATUS[code]);
    if (request.routeOptions.config.page)
      return sendPage(reply, messagePage(code === 'expired' ? 'This link has expired' : 'That did not work', message));
    return reply.send({ code, message, reasons } satisfies ErrorReply);
  });
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found', 'There is nothing at this address.');
  });
}
