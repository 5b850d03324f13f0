import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import type { Services } from '../services';

const HASHED_FILE = /[\\/](?:assets|_expo)[\\/]/;

/** Serves the planner, the phone app's browser build, and the scripts of guests' pages. */
export async function serveApps(site: FastifyInstance, { builtDir }: Services): Promise<void> {
  for (const name of ['plan', 'app', 'pages']) {
    await site.register(
      async (app) => {
        await app.register(fastifyStatic, {
          root: join(builtDir, name),
          preCompressed: true,
          cacheControl: false,
          setHeaders: (response, path) =>
            response.setHeader(
              'cache-control',
              HASHED_FILE.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
            ),
        });
        // Every view has its own address, and the app finds its way from there.
        app.setNotFoundHandler((request, reply) =>
          name !== 'pages' && !/\.\w+$/.test(request.url.replace(/\?.*/, ''))
            ? reply.code(200).sendFile('index.html')
            : reply.code(404).send(),
        );
      },
      { prefix: `/${name}` },
    );
    site.get(`/${name}`, { schema: { hide: true } }, (_, reply) => reply.redirect(`/${name}/`));
  }
  site.get('/', { schema: { hide: true } }, (request, reply) =>
    reply.redirect(request.headers['user-agent']?.includes('Mobi') ? '/app/' : '/plan/'),
  );
}
