import { Refusal } from '@shootday/core';
import type { FastifyRequest } from 'fastify';
import pLimit from 'p-limit';
import type { App } from '../services';
import { checkJsonShape } from './json-shape';

export const MEGABYTE = 1024 * 1024;
/** What a route takes unless it says otherwise. A body of this size never waits. */
export const SMALL_BODY_BYTES = 64 * 1024;
const MAX_BYTES_IN_HAND = 384 * MEGABYTE;
const MAX_BYTES_PER_SENDER = 96 * MEGABYTE;

/** Limits the bytes of request bodies held at once, in all and for each sender. */
function limitBufferedBytes(app: App): void {
  const bySender = new Map<string, number>();
  let inAll = 0;
  function count(sender: string, bytes: number): void {
    inAll += bytes;
    const theirs = (bySender.get(sender) ?? 0) + bytes;
    if (theirs > 0) bySender.set(sender, theirs);
    else bySender.delete(sender);
  }

  app.addHook('preParsing', (request, reply, payload, done) => {
    const { headers } = request;
    const declared = headers['transfer-encoding'] ? Number.POSITIVE_INFINITY : Number(headers['content-length'] ?? 0);
    const bytes = declared > SMALL_BODY_BYTES ? Math.min(declared, request.routeOptions.bodyLimit) : 0;
    if (bytes <= SMALL_BODY_BYTES || reply.raw.destroyed) return done(null, payload);
    const sender = request.caller?.member.id ?? request.ip;
    if (inAll + bytes > MAX_BYTES_IN_HAND || (bySender.get(sender) ?? 0) + bytes > MAX_BYTES_PER_SENDER)
      return done(new Refusal('too_many', 'Too many large requests are under way. Try again in a moment.'));
    count(sender, bytes);
    reply.raw.once('close', () => count(sender, -bytes));
    done(null, payload);
  });
}

/** A large body is parsed only when its turn comes, and keeps the turn until it has been answered. */
function parseJsonInTurn(app: App): void {
  const parseText = app.getDefaultJsonParser('error', 'error');
  const [mediumTurns, largeTurns] = [pLimit(4), pLimit(1)];
  const endTurn = new WeakMap<FastifyRequest, () => void>();

  app.addContentTypeParser<Buffer>('application/json', { parseAs: 'buffer' }, (request, bytes, done) => {
    if (bytes.length === 0) return done(null, undefined);
    try {
      checkJsonShape(bytes);
    } catch (refusal) {
      return done(refusal as Refusal);
    }
    const parse = (): void => void parseText(request, bytes.toString(), done);
    if (bytes.length <= SMALL_BODY_BYTES) return parse();
    void (bytes.length > MEGABYTE ? largeTurns : mediumTurns)(
      () =>
        new Promise<void>((resolve) => {
          endTurn.set(request, resolve);
          parse();
        }),
    );
  });
  // Not when the connection closes: a request is still worked on after its sender has gone.
  app.addHook('onSend', (request, _, payload, done) => {
    endTurn.get(request)?.();
    done(null, payload);
  });
}

/** Guests' pages post forms. Anywhere else a form is a script that forgot its content type, and is told so. */
function parseForms(app: App): void {
  app.addContentTypeParser<string>('application/x-www-form-urlencoded', { parseAs: 'string' }, (request, form, done) =>
    request.routeOptions.config.page || form === ''
      ? done(null, Object.fromEntries(new URLSearchParams(form)))
      : done(notJson()),
  );
}

export function notJson(): Refusal {
  return new Refusal('invalid', 'The body must be JSON, sent with “content-type: application/json”.');
}

export function readBodies(app: App): void {
  app.removeAllContentTypeParsers();
  limitBufferedBytes(app);
  parseJsonInTurn(app);
  parseForms(app);
}
