import { CANNOT_SIGN_IN, CodeRequest, EVERYONE, Refusal, SignedIn, TokenRequest } from '@shootday/core';
import { signInMail } from '@shootday/documents';
import { z } from 'zod';
import type { App, Services } from '../services';
import { identityOfPhone, textCode } from './phone-sign-in';
import { bearerToken, endSession, identityToPassOn, openSession } from './sessions';
import { SignIns } from './sign-ins';

export function signInRoutes(app: App, services: Services): void {
  const signIns = new SignIns(services);
  // The link is in the fragment, which reaches no server log, and only a tap on its page spends it.
  const signInUrl = (path: 'app' | 'plan', link: string): string =>
    `${services.publicUrl}/${path}/sign-in#link=${link}`;

  app.post(
    '/auth/code',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Mails a member a sign-in code and link, or texts them a code',
        returns: 204,
        refuses: ['not_invited', 'too_many', 'blocked'],
        body: CodeRequest,
      },
    },
    async ({ body, log }) => {
      function refuse(err: unknown): never {
        if (err instanceof Refusal) throw err;
        log.error({ err }, 'could not send a sign-in code');
        throw new Refusal('unavailable', CANNOT_SIGN_IN);
      }
      if (body.email) {
        const { code, link } = await signIns.request(body.email);
        const content = signInMail(code, signInUrl(body.app === 'planner' ? 'plan' : 'app', link));
        await services.mailer.send({ ...content, to: body.email, interactive: true }).catch(refuse);
      } else {
        if (!services.sms)
          throw new Refusal('blocked', 'This server sends no texts. Use your email, or ask for a new invitation.');
        const identity = await identityOfPhone(services, body.phone ?? '');
        const { code } = await signIns.request(identity.email, identity.grants);
        await textCode(services, identity, code).catch(refuse);
      }
    },
  );

  app.post(
    '/auth/token',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Spends a code or link for a session token',
        refuses: ['unauthorized', 'not_invited', 'too_many'],
        body: TokenRequest,
        response: { 200: SignedIn },
      },
    },
    async ({ body, ip }) => {
      const email = body.email ?? (body.phone && (await identityOfPhone(services, body.phone)).email);
      return openSession(services, await signIns.spend({ ...body, email }, ip));
    },
  );

  app.post(
    '/auth/phone-link',
    {
      config: { access: EVERYONE },
      schema: {
        summary: 'A one-use link that signs you in on your own phone',
        response: { 200: z.object({ url: z.string() }) },
      },
    },
    async ({ caller }) => {
      const { link } = await signIns.issue(await identityToPassOn(services, caller));
      return { url: signInUrl('app', link) };
    },
  );

  app.post(
    '/auth/sign-out',
    {
      config: { access: 'link' },
      schema: {
        summary: 'Ends the sign-in whose token, or signOutToken, is the bearer',
        returns: 204,
        refuses: ['unauthorized'],
      },
    },
    async (request) => {
      await endSession(services, bearerToken(request));
    },
  );
}
