import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import websocket from '@fastify/websocket';
import {
  MAX_BYTES_PER_LIVE_MESSAGE,
  MINUTE,
  PROTOCOL,
  PROTOCOL_HEADER,
  SERVER_TIME_HEADER,
  ServerInfo,
  SHIPPED_ZONE_TABLE,
  ZONE_TABLE_HEADER,
} from '@shootday/core';
import Fastify from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import * as allRoutes from '../all-routes';
import type { App, ServerOptions, Services } from '../services';
import { guardRoutes } from './access';
import { serveApps } from './apps';
import { readBodies, SMALL_BODY_BYTES } from './bodies';
import { answerErrors, validateWithZod } from './errors';
import { loggerOptions } from './logging';
import { documentApi } from './openapi';
import { requireProtocol } from './protocol';
import { replyAsDeclared } from './route-replies';
import { sendSecurityHeaders } from './security-headers';

export function createApp({ logLevel, publicUrl }: ServerOptions): App {
  return Fastify({
    logger: loggerOptions(logLevel),
    bodyLimit: SMALL_BODY_BYTES,
    requestTimeout: 5 * MINUTE,
    // Without HTTPS there is no proxy, so a private address is a client and its forwarding headers are not trusted.
    trustProxy: publicUrl.startsWith('https:') ? 'loopback, uniquelocal' : 'loopback',
    routerOptions: { maxParamLength: 2000 },
    forceCloseConnections: 'idle',
  }).withTypeProvider<ZodTypeProvider>();
}

export async function serveApi(app: App, services: Services): Promise<void> {
  const { publicUrl, localMail, samples, database, clock } = services;
  validateWithZod(app);
  answerErrors(app);
  await sendSecurityHeaders(app, publicUrl);
  readBodies(app);

  await app.register(compress, {
    globalDecompression: false,
    encodings: ['br', 'gzip'],
    // Each chunk of output is a trip to the thread pool, and a usual shoot fits in one.
    brotliOptions: { chunkSize: 64 * 1024, params: { [constants.BROTLI_PARAM_QUALITY]: 2 } },
  });
  await app.register(websocket, { options: { maxPayload: MAX_BYTES_PER_LIVE_MESSAGE } });
  await app.register(async (site) => serveApps(site, services));
  await documentApi(app);

  await app.register(async (api: App) => {
    api.addHook('onRequest', async ({ headers }) => requireProtocol(headers[PROTOCOL_HEADER]));
    guardRoutes(api, services);
    api.addHook('onRoute', replyAsDeclared);
    api.addHook('onSend', (_, reply, payload, done) => {
      reply
        .header(PROTOCOL_HEADER, PROTOCOL)
        .header(SERVER_TIME_HEADER, clock())
        .header(ZONE_TABLE_HEADER, SHIPPED_ZONE_TABLE.version)
        .header('cache-control', 'no-store');
      done(null, payload);
    });
    api.get(
      '/health',
      {
        config: { access: 'public' },
        schema: { summary: 'Answers when the server is ready', response: { 200: ServerInfo } },
      },
      async () => {
        await database.db.command({ ping: 1 });
        return {
          product: 'shootday' as const,
          protocol: PROTOCOL,
          publicUrl: services.publicUrl,
          localMail,
          samples: samples !== undefined,
        };
      },
    );
    for (const addRoutes of Object.values(allRoutes)) addRoutes(api, services);
  });
}
