import { createHash } from 'node:crypto';
import { IncomingMessage, type OutgoingHttpHeaders, ServerResponse } from 'node:http';
import { Socket } from 'node:net';
import helmet from 'helmet';
import type { App } from '../services';

const POLICY = 'content-security-policy';
const NOTHING = "default-src 'none'; frame-ancestors 'none'";
const OWN_SCRIPTS =
  "script-src 'self'; img-src 'self' data: blob:; form-action 'self'; base-uri 'none'; object-src 'none'";
// React Native for Web writes its styles into the page, and the apps show paperwork in frames of their own.
const APPS = `default-src 'self'; frame-ancestors 'self'; ${OWN_SCRIPTS}; connect-src 'self' data: blob:; style-src 'self' 'unsafe-inline'`;

/** A guest's page may use our scripts and the one style sheet in its head. */
export function guestPagePolicy(page: string): OutgoingHttpHeaders {
  const css = /<style>(.*?)<\/style>/s.exec(page)?.[1] ?? '';
  const hash = createHash('sha256').update(css).digest('base64');
  return { [POLICY]: `${NOTHING}; ${OWN_SCRIPTS}; connect-src 'self'; style-src 'sha256-${hash}'` };
}

/** Helmet's headers never vary, so it runs once and not for every request. */
function helmetHeaders(secure: boolean): OutgoingHttpHeaders {
  const response = new ServerResponse(new IncomingMessage(new Socket()));
  const setHeaders = helmet({
    contentSecurityPolicy: false,
    strictTransportSecurity: secure,
    crossOriginOpenerPolicy: secure,
    originAgentCluster: secure,
  });
  setHeaders(response.req, response, () => undefined);
  return response.getHeaders();
}

export function sendSecurityHeaders(app: App, publicUrl: string): void {
  const forBrowsers = { ...helmetHeaders(publicUrl.startsWith('https:')), [POLICY]: APPS };
  // A browser never opens an address that needs a token as a page, so the rest would be dead weight.
  const forData = { [POLICY]: NOTHING, 'x-content-type-options': 'nosniff' };
  app.addHook('onRequest', (request, reply, done) => {
    reply.headers(request.headers.authorization?.startsWith('Bearer ') ? forData : forBrowsers);
    done();
  });
}
