import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import formbody from '@fastify/formbody';
import helmet from '@fastify/helmet';
import websocket from '@fastify/websocket';
import { SERVER_TIME_HEADER, ServerInfo } from '@shootday/core';
import Fastify from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { App, ServerOptions, Services, Subject } from '../services';
import { guardRoutes } from './access';
import { serveApps } from './apps';
import { answerErrors, validateWithZod } from './errors';
import { documentApi } from './openapi';

export function createApp({ logLevel }: ServerOptions): App {
  return Fastify({
    // Addresses hold guests' tokens, so a request is logged by its route alone.
    logger: {
      level: logLevel,
      serializers: { req: (request) => ({ method: request.method, url: request.routeOptions.url }) },
    },
    trustProxy: 'loopback, uniquelocal',
    routerOptions: { maxParamLength: 2000 },
    forceCloseConnections: 'idle',
  }).withTypeProvider<ZodTypeProvider>();
}

export async function serveApi(app: App, services: Services, subjects: readonly Subject[]): Promise<void> {
  const { publicUrl, localMail, samples, database, clock } = services;
  const secure = publicUrl.startsWith('https:');
  validateWithZod(app);
  answerErrors(app);

  await app.register(helmet, {
    strictTransportSecurity: secure,
    crossOriginOpenerPolicy: secure,
    originAgentCluster: secure,
    contentSecurityPolicy: {
      directives: {
        'img-src': ["'self'", 'data:', 'blob:'],
        'connect-src': ["'self'", 'data:', 'blob:'],
        'font-src': ["'self'"],
        'style-src': ["'self'", "'unsafe-inline'"],
        // It would break plain HTTP on a LAN.
        'upgrade-insecure-requests': null,
      },
    },
  });
  await app.register(compress, {
    globalDecompression: false,
    encodings: ['br', 'gzip'],
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 2 } },
  });
  await app.register(formbody);
  await app.register(websocket, { options: { maxPayload: 64 * 1024 } });
  await app.register(async (site) => serveApps(site, services));
  await documentApi(app, services);

  await app.register(async (api: App) => {
    guardRoutes(api, services);
    api.addHook('onSend', (_, reply, payload, done) => {
      reply.header(SERVER_TIME_HEADER, clock()).header('cache-control', 'no-store');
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
        return { product: 'shootday' as const, publicUrl, localMail, samples: samples !== undefined };
      },
    );
    for (const subject of subjects) subject.routes?.(api, services);
  });
}
