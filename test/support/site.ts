import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { SYSTEM, step, toIso, toMs } from '@shootday/core';
import { connectDatabase, diskStorage, Keys, smtpMailer, startServer } from '@shootday/server';
import { simpleParser } from 'mailparser';
import { startSmtpSink } from '../../apps/cli/dev/inbox/smtp-sink';
import { grantsFor } from '../../apps/server/src/members/grants';
import { openSession } from '../../apps/server/src/members/sessions';
import { Printer } from '../../apps/server/src/pdf/printer';
import { freePort } from './free-port';
import { startLookUps } from './look-ups';
import { describeShoot, MEMBERS, named, workspaceSteps } from './plans';

/** Starting the PDF engine takes longer than most tests, so each test process keeps one. */
const printer = new Printer(resolve('dist'));

/** Making collections is slow, so each test process keeps one database and empties it. */
async function emptyDatabase(name) {
  const database = await connectDatabase(process.env.TEST_MONGODB_URL.replace(/\/\w*\?/, `/${name}?`));
  const collections = (await database.db.collections()).filter(({ collectionName }) => collectionName !== 'migrations');
  await Promise.all(collections.map((collection) => collection.deleteMany({})));
  return database;
}

/** A real SMTP server. Set `answer` to a function of the address that returns a status code to fail with. */
export async function startPostOffice() {
  const post = { mails: [], answer: () => undefined };
  const sink = await startSmtpSink(async (raw) => post.mails.push(await simpleParser(raw)), {
    async onRcptTo({ address }, _, done) {
      const responseCode = await post.answer(address);
      done(
        responseCode && Object.assign(new Error(responseCode >= 500 ? 'No such user' : 'Try later'), { responseCode }),
      );
    },
  });
  return Object.assign(post, sink);
}

/** The real server on a real mongod and SMTP, with one workspace of MEMBERS and a clock that a test can move. */
export async function startSite({
  now = '2026-10-14T06:00:00-07:00',
  name = `test${process.env.VITEST_POOL_ID ?? process.env.TEST_PARALLEL_INDEX ?? 0}`,
  ...overrides
} = {}) {
  const [database, post, folder, port] = await Promise.all([
    emptyDatabase(name),
    startPostOffice(),
    mkdtemp(join(tmpdir(), 'shootday-files-')),
    freePort(),
  ]);
  let offset = toMs(now) - Date.now();
  const url = `http://127.0.0.1:${port}`;
  const clock = () => Date.now() + offset;
  const mailer = smtpMailer({ url: post.smtpUrl, from: 'Shootday <shootday@example.test>' }, resolve('dist'));
  const lookUps = await startLookUps(clock);
  const options = {
    host: '127.0.0.1',
    port,
    publicUrl: url,
    database,
    mailer,
    printer,
    localMail: false,
    lookUps: lookUps.services,
    storage: diskStorage(folder),
    keys: new Keys(randomUUID()),
    clock,
    builtDir: resolve('dist'),
    logLevel: 'error',
    ...overrides,
  };
  let server = await startServer(options);
  const workspaceId = randomUUID();
  const workspaceLog = () => server.services.workspaceLogs.of(workspaceId);
  await workspaceLog().perform(SYSTEM, step('batch', { actions: workspaceSteps(workspaceId) }));
  const sessions = new Map();

  const site = {
    url,
    workspaceId,
    database,
    options,
    post,
    lookUps,
    sessions,
    now: clock,
    get server() {
      return server;
    },
    setTime(moment) {
      offset = toMs(moment) - Date.now();
    },
    /** `who` is a key of MEMBERS or a member's email. */
    async session(who) {
      if (!sessions.has(who)) {
        const email = MEMBERS[who]?.email ?? who;
        const signedIn = await openSession(server.services, { email, grants: await grantsFor(database, email) });
        sessions.set(who, { ...signedIn, serverUrl: url, workspaceId: signedIn.members[0].workspaceId });
      }
      return sessions.get(who);
    },
    /** Calls the API over HTTP, as `who` or as nobody. */
    async call(who, method, path, body) {
      const headers = {
        ...(who && { authorization: `Bearer ${(await site.session(who)).token}` }),
        ...(body && { 'content-type': 'application/json' }),
      };
      const response = await fetch(url + path, { method, headers, body: JSON.stringify(body) });
      return {
        status: response.status,
        body: await (response.headers.get('content-type')?.includes('json') ? response.json() : response.text()),
      };
    },
    /** Sends one action and returns its result, whatever that is. */
    async send(who, action) {
      const { body } = await site.call(who, 'POST', '/actions', {
        actions: [{ id: randomUUID(), at: toIso(clock()), ...action }],
      });
      return body.results?.[0] ?? body;
    },
    /** Sends one action that must apply. */
    async act(type, args = {}, { by = 'owner', ...envelope } = {}) {
      const result = await site.send(by, { type, args, ...envelope });
      if (result.status !== 'applied') throw new Error(`${type}: ${result.message}`);
      return result;
    },
    async plan(description = {}) {
      const { id, time, clock: clockOf, typed, imports } = describeShoot(description);
      const shoot = {
        id,
        time,
        clock: clockOf,
        /** The server's records now, with `block`, `shot` and `person` to find them by name. */
        async day() {
          const day = await (await server.services.workspaceLogs.current(workspaceId)).day(id);
          return { ...day, ...named(day) };
        },
        act: (type, args, { by = 'ad', at } = {}) =>
          site.act(type, args, { by, shootId: id, ...(at && { at: time(at) }) }),
      };
      await shoot.act('batch', { actions: typed });
      for (const stepsFor of imports)
        await shoot.act('batch', { actions: await stepsFor(await shoot.day()) }, { by: 'producer' });
      return shoot;
    },
    /** All the mail so far, once the jobs that are due have run. */
    async mails() {
      await server.jobs.drain();
      return post.mails;
    },
    /** Waits for a mail to this address, and returns the latest that matches. */
    async mailTo(address, subject = /./) {
      for (let tries = 0; tries < 400; tries++) {
        const mail = post.mails.findLast(
          (candidate) => candidate.to.value[0].address === address && subject.test(candidate.subject),
        );
        if (mail) return mail;
        await sleep(50);
      }
      throw new Error(`No mail matching ${subject} reached ${address}.`);
    },
    stop: () => server.close(),
    async startAgain() {
      server = await startServer(options);
    },
    async close() {
      await server.close();
      await mailer.close();
      lookUps.close();
      await Promise.all([post.close(), database.client.close(), rm(folder, { recursive: true })]);
    },
  };
  return site;
}
