import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { WORKSPACE_HEADER } from '@shootday/core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { COMPANY, MEMBERS } from '../../support/plans';
import { startSite } from '../../support/site';
import { everythingIn, FREELANCER, idsIn, OUTSIDER, REMOVED, stageProduction } from './production';
import { LETS_IN, ROLES } from './roles';
import { ROUTES } from './route-table';

let site;
let staged;
const served = new Set();
const replies = new Set();

beforeAll(async () => {
  function listRoutes({ fastify }) {
    fastify.addHook('onRoute', ({ method, url }) => {
      for (const each of [method].flat()) served.add(`${each === 'HEAD' ? 'GET' : each} ${url}`);
    });
    fastify.addHook('onResponse', async ({ method, routeOptions: { url, config } }, reply) => {
      const [type] = String(reply.getHeader('content-type') ?? '').split(';');
      if (config?.access)
        replies.add([method.toLowerCase(), url.replace(/:(\w+)/g, '{$1}'), reply.statusCode, type].join(' '));
    });
  }
  subscribe('fastify.initialization', listRoutes);
  site = await startSite({ samples: async () => [] });
  unsubscribe('fastify.initialization', listRoutes);
  staged = await stageProduction(site);
});
afterAll(() => site.close());

const under = (heading) => ROUTES[heading].match(/[A-Z]+ \S+/g);
const FOR_MEMBERS = Object.entries(LETS_IN).flatMap(([heading, roles]) =>
  under(heading).map((route) => ({ route, roles })),
);

/** A call that succeeds for those who may make it, as `[method, path, body]`. */
function callOf(route, own = {}) {
  const [method, pattern] = route.split(' ');
  const shootId = /wrap-reports|lock/.test(route) ? staged.lockedId : staged.dayId;
  const ids = idsIn(shootId);
  const params = {
    id: { 'budget-changes': ids.change, projects: idsIn('workspace').project }[pattern.split('/')[1]] ?? shootId,
    memberId: MEMBERS.shooterA.id,
    bookingId: ids.booking,
    locationId: ids.location,
    releaseId: method === 'GET' ? ids.signed : ids.release,
    reportId: staged.reportId,
    sha256: staged.file.sha256,
    name: 'budget.csv',
    file: 'resolve.csv',
  };
  const records = [{ collection: 'contacts', id: idsIn('workspace').contact }];
  const body = method === 'POST' ? { ...staged.file, actions: [], decision: 'approved', records, ...own } : undefined;
  return [method, `${pattern.replace(/:(\w+)/g, (_, name) => params[name])}?search=SECRET`, body];
}

async function send([method, path, body], headers = {}) {
  const reply = await fetch(site.url + path, {
    method,
    headers: { ...headers, ...(body && { 'content-type': 'application/json' }) },
    body: JSON.stringify(body),
  });
  return { status: reply.status, headers: reply.headers, text: await reply.text() };
}

test('every route has an entry, and those of the API are in its OpenAPI document', async () => {
  const { paths } = (await site.call(undefined, 'GET', '/openapi.json')).body;
  for (const route of [...under('linkHolders'), ...FOR_MEMBERS.map((row) => row.route)]) {
    const [method, path] = route.split(' ');
    expect.soft(paths[path.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()]?.summary, route).toBeDefined();
  }
  expect(Object.keys(ROUTES).flatMap(under).sort()).toEqual([...served].sort());
});

test('the wrong role, another workspace, a removed member and nobody learn nothing and change nothing', async () => {
  const untouched = await everythingIn(site);
  const bearer = async (who) => ({ authorization: `Bearer ${(await site.session(who)).token}` });
  const [ownerClaims, [head, , outsiderSeal]] = [
    (await site.session('owner')).token.split('.')[1],
    (await site.session(OUTSIDER)).token.split('.'),
  ];
  const unsigned = Buffer.from('{"alg":"none"}').toString('base64url');
  const strangers = [
    [401, {}],
    [401, { authorization: `Bearer ${head}.${ownerClaims}.${outsiderSeal}` }],
    [401, { authorization: `Bearer ${unsigned}.${ownerClaims}.` }],
    [403, await bearer(REMOVED)],
    [403, { ...(await bearer(OUTSIDER)), [WORKSPACE_HEADER]: site.workspaceId }],
  ];

  for (const { route, roles } of FOR_MEMBERS) {
    const call = callOf(route);
    for (const [status, headers] of strangers) expect.soft((await send(call, headers)).status, route).toBe(status);
    for (const [role, who] of Object.entries(ROLES))
      if (!roles.includes(role)) expect.soft((await site.call(who, ...call)).status, `${role}: ${route}`).toBe(403);
    for (const who of [OUTSIDER, 'shooterB', FREELANCER]) {
      const { status, text } = await send(call, await bearer(who));
      expect
        .soft(text, `${who}: ${route}`)
        .not.toMatch(who === FREELANCER ? /SECRET(?! list| preset)|Wedding/ : /SECRET|Wedding/);
      if (route.includes(':')) expect.soft([403, 404], `${who}: ${route}`).toContain(status);
    }
  }
  expect(await everythingIn(site)).toEqual(untouched);
});

test('a link opens its own routes and no other, and not once it is altered', async () => {
  const tokenFrom = async (route) => (await site.call('owner', ...callOf(route))).body.url.split('/').pop();
  const tokens = {
    'GET /files/': await tokenFrom('GET /uploads/:sha256'),
    'PUT /files/': await tokenFrom('POST /uploads'),
    ' /callsheets/': await tokenFrom('GET /shoots/:id/callsheet/pdf'),
    ' /call/': await tokenFrom('GET /shoots/:id/bookings/:bookingId/call-link'),
    ' /card/': await tokenFrom('GET /shoots/:id/time-cards/:bookingId/link'),
    ' /r/': await tokenFrom('POST /shoots/:id/releases/:releaseId/qr'),
    ' /o/': await tokenFrom('GET /budget-changes/:id/client-link'),
    ' /live': (await site.session('owner')).token,
  };
  const untouched = await everythingIn(site);
  const body = { answer: 'confirm', saw: staged.newId, id: staged.newId };
  for (const route of under('linkHolders').filter((each) => each.includes(':token'))) {
    const [method, path] = route.replace(':attachmentId', idsIn(staged.dayId).attachment).split(' ');
    const open = (token) => send([method, path.replace(':token', token), method === 'GET' ? undefined : body]);
    for (const [opens, token] of Object.entries(tokens)) {
      const altered = token.replace(/(?<=^.{40})./, (letter) => (letter === 'A' ? 'B' : 'A'));
      expect.soft([403, 404], route).toContain((await open(route.includes(opens) ? altered : token)).status);
      if (route.includes(opens) && method === 'GET') expect.soft((await open(token)).status, route).toBe(200);
    }
  }
  const [, link] = (await site.call('owner', 'POST', '/auth/phone-link')).body.url.split('#link=');
  const founding = { ...COMPANY, link, ownerName: 'Rex', email: OUTSIDER };
  expect((await send(['POST', '/workspaces', founding])).status).toBe(410);
  expect(await everythingIn(site)).toEqual(untouched);
});

test('no page may run a script that is not ours, and a guest’s page may do nothing but its job', async () => {
  const policyOf = async (path) => (await send(['GET', path])).headers.get('content-security-policy').split(';');
  const { url } = (await site.call('ad', ...callOf('GET /shoots/:id/bookings/:bookingId/call-link'))).body;
  const guestPages = [new URL(url).pathname, '/r/wrong'];
  for (const path of ['/plan/', '/app/', '/nowhere', ...guestPages])
    expect(await policyOf(path)).toEqual(
      expect.arrayContaining(["script-src 'self'", "object-src 'none'", "base-uri 'none'", "form-action 'self'"]),
    );
  for (const path of guestPages) {
    expect(await policyOf(path)).toEqual(expect.arrayContaining(["default-src 'none'", "frame-ancestors 'none'"]));
    expect((await policyOf(path)).join()).not.toContain('unsafe');
    expect((await send(['GET', path])).headers.get('referrer-policy')).toBe('no-referrer');
  }
});

test('over plain HTTP, no header asks a browser for HTTPS', async () => {
  const { headers } = await send(['GET', '/app/']);
  expect([...headers].join()).not.toMatch(/strict-transport|upgrade-insecure|opener-policy|agent-cluster/);
});

test('a guest’s link takes only so many posts', async () => {
  const body = { answer: 'confirm', saw: staged.newId };
  for (const [route, most] of [
    ['GET /shoots/:id/bookings/:bookingId/call-link', 30],
    ['POST /shoots/:id/releases/:releaseId/qr', 40],
    ['GET /budget-changes/:id/client-link', 30],
  ]) {
    await site.database.limits.deleteMany({});
    const { pathname } = new URL((await site.call('owner', ...callOf(route))).body.url);
    const replies = await Promise.all(Array.from({ length: most + 2 }, () => send(['POST', pathname, body])));
    expect(
      replies.filter(({ status }) => status === 429),
      route,
    ).toHaveLength(2);
  }
});

test('each role gets what is theirs, and a shooter nothing more', async () => {
  for (const { route, roles } of FOR_MEMBERS)
    for (const role of roles) {
      const { status, body } = await site.call(ROLES[role], ...callOf(route, { expoToken: 'ExpoPushToken[a]' }));
      const cameSecond = role === 'producer' && route.endsWith('/decision');
      expect.soft(cameSecond ? [409] : [200, 204], `${role}: ${route}`).toContain(status);
      if (role === 'shooter') expect.soft(JSON.stringify(body), route).not.toMatch(/SECRET|@example/);
    }
});

test('the OpenAPI document has each route’s one success, and every reply that the tests above drew', async () => {
  const { paths } = (await site.call(undefined, 'GET', '/openapi.json')).body;
  const documented = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).flatMap(([method, { responses }]) => {
      expect
        .soft(
          Object.keys(responses).filter((status) => status < '400'),
          path,
        )
        .toHaveLength(1);
      return Object.entries(responses).flatMap(([status, { content = { '': null } }]) =>
        Object.keys(content).map((type) => [method, path, status, type].join(' ')),
      );
    }),
  );
  expect(documented).toEqual(expect.arrayContaining(['post /auth/code 204 ', 'post /call/{token} 303 ']));
  expect([...replies].filter((reply) => !documented.includes(reply))).toEqual([]);
});
