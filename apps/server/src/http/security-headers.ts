import { createHash } from 'node:crypto';
import helmet from '@fastify/helmet';
import type { FastifyReply } from 'fastify';
import type { App } from '../services';

const [SELF, NONE] = [["'self'"], ["'none'"]];
const OWN_FILES = [...SELF, 'data:', 'blob:'];
const OWN_SCRIPTS = { scriptSrc: SELF, imgSrc: OWN_FILES, formAction: SELF, baseUri: NONE, objectSrc: NONE };
const GUEST_PAGES = { ...OWN_SCRIPTS, defaultSrc: NONE, frameAncestors: NONE, connectSrc: SELF };
// React Native for Web writes its styles into the page, and the apps show paperwork in frames of their own.
const APPS = {
  ...OWN_SCRIPTS,
  defaultSrc: SELF,
  frameAncestors: SELF,
  connectSrc: OWN_FILES,
  styleSrc: [...SELF, "'unsafe-inline'"],
};
// A worker has a policy of its own, so only the one that reads footage may compile WebAssembly.
const FOOTAGE_WORKER = /^\/plan\/assets\/footage-worker-[\w-]+\.js$/;
const WITH_WASM = { useDefaults: false, directives: { ...APPS, scriptSrc: [...SELF, "'wasm-unsafe-eval'"] } };
// A browser never shows the reply to a request with a token as a page, so it needs no other headers.
const API_HEADERS = {
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'x-content-type-options': 'nosniff',
};

/** A guest's page may use our scripts and the one style sheet in its head. */
export function setGuestPagePolicy(reply: FastifyReply, page: string): void {
  const css = /<style>(.*?)<\/style>/s.exec(page)?.[1] ?? '';
  const styleSrc = [`'sha256-${createHash('sha256').update(css).digest('base64')}'`];
  reply.helmet({ contentSecurityPolicy: { useDefaults: false, directives: { ...GUEST_PAGES, styleSrc } } });
}

export async function sendSecurityHeaders(app: App, publicUrl: string): Promise<void> {
  const secure = publicUrl.startsWith('https:');
  await app.register(helmet, {
    global: false,
    contentSecurityPolicy: { useDefaults: false, directives: APPS },
    strictTransportSecurity: secure,
    crossOriginOpenerPolicy: secure,
    originAgentCluster: secure,
  });
  app.addHook('onRequest', (request, reply, done) => {
    if (request.headers.authorization?.startsWith('Bearer ')) reply.headers(API_HEADERS);
    else if (FOOTAGE_WORKER.test(request.url)) reply.helmet({ contentSecurityPolicy: WITH_WASM });
    else reply.helmet();
    done();
  });
}
