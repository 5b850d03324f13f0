import { type ActorRole, notAllowed, WORKSPACE_HEADER } from '@shootday/core';
import { requireProjectOf } from '../members/chosen-projects';
import { bearerToken, identify } from '../members/sessions';
import type { App, Caller, Services } from '../services';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call the route: members with these roles, whoever holds its signed link, or anyone. */
    access?: readonly ActorRole[] | 'link' | 'public';
    /** It answers people with pages, so its errors are pages too. */
    page?: boolean;
  }
  interface FastifyRequest {
    /** Set on routes whose `access` lists roles. */
    caller: Caller;
  }
}

/** No route is open by accident: one that does not state its `access` stops the server from starting. */
export function guardRoutes(app: App, services: Services): void {
  app.decorateRequest('caller');
  app.addHook('onRoute', ({ config, method, url }) => {
    if (!config?.access) throw new Error(`${method} ${url} does not say who may call it.`);
  });
  app.addHook('onRequest', async (request) => {
    const { url, config } = request.routeOptions;
    const { access } = config;
    if (typeof access === 'string') return;
    const token = bearerToken(request);
    // The write path checks membership again as it commits, so it may start from the cache.
    const cached = url === '/actions';
    request.caller = await identify(services, token, request.headers[WORKSPACE_HEADER]?.toString(), { cached });
    if (!access?.includes(request.caller.member.role)) throw notAllowed();
  });
  app.addHook<{ Params: { id: string } }>('preHandler', async ({ routeOptions, caller, params }) => {
    if (routeOptions.url?.startsWith('/shoots/:id')) await requireProjectOf(caller, params.id);
  });
}
