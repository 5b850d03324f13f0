import type { FastifyServerOptions } from 'fastify';

/** Only what is listed is logged, so that a token or a person's details cannot ride along. */
export function loggerOptions(level: string): FastifyServerOptions['logger'] {
  return {
    level,
    serializers: {
      // Addresses hold guests' tokens and searches, so a request is logged by its route alone.
      req: (request) => ({ method: request.method, url: request.routeOptions.url }),
      // A driver's error carries the document or the bytes that it failed on.
      err: ({ name, message, code, stack = '' }) => ({ type: name, message, code, stack }),
    },
    // The WebSocket plugin logs the address of an upgrade that it turns away.
    redact: { paths: ['path'], remove: true },
  };
}
