import { mkdir, rename, rm, symlink } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { startCommand } from '../support/command';
import { freePort } from '../support/free-port';
import { startPushServices } from '../support/push-services';
import { startPostOffice } from '../support/site';
import { startSmsStandIn } from '../support/sms-providers';
import { until } from '../support/until';
import { alteredBuild } from './altered-build';
import { adminCommand, startReplicaSet } from './replica-set';
import { startSwitchboard } from './switchboard';

const OUTAGE_MS = 700;

/** Two API processes over three database nodes and one files folder, with a way to break each part. Every fault mends itself. */
export async function startFragileSite(folder, replacements) {
  const [set, post] = await Promise.all([startReplicaSet(folder, 'set', 3), startPostOffice()]);
  const ports = [await freePort(), await freePort()];
  const [front, mailLine] = await Promise.all([
    startSwitchboard(ports),
    startSwitchboard([Number(new URL(post.smtpUrl).port)]),
  ]);
  const url = `http://127.0.0.1:${front.port}`;
  const data = join(folder, 'data');
  const disk = join(data, 'disk');
  async function mount(target) {
    await symlink(target, join(data, 'next'));
    await rename(join(data, 'next'), join(data, 'files'));
  }
  await mkdir(disk, { recursive: true });
  await mount(disk);

  const sms = await startSmsStandIn(url);
  const push = await startPushServices();
  // No setting lets the server post to a push service that it does not know.
  const root = await alteredBuild({
    'isWebPushEndpoint: ': `isWebPushEndpoint: ({ origin }) => origin === '${push.url}', unused: `,
    ...replacements,
  });
  const env = {
    SMS_URL: sms.accountUrl(),
    SMS_FROM: '+12135550199',
    MONGODB_URL: `mongodb://${set.hosts}/shootday?replicaSet=set`,
    SMTP_URL: `smtp://127.0.0.1:${mailLine.port}`,
    MAIL_FROM: 'shoots@example.test',
    PUBLIC_URL: url,
  };
  const startApi = (port) => until('an API process', () => startCommand(data, [], { root, env, port }));
  const apis = [await startApi(ports[0]), await startApi(ports[1])];
  let killed = 0;

  const faults = {
    async 'killed an API process'() {
      const which = killed++ % apis.length;
      await apis[which].stop('SIGKILL');
      apis[which] = await startApi(ports[which]);
    },
    'killed the primary': async () => (await set.primary()).crash().then(set.primary),
    'stepped the primary down': () =>
      until('a step down', async () => adminCommand((await set.primary()).host, { replSetStepDown: 2, force: true })),
    async 'cut connections'() {
      front.losesReplies = true;
      await sleep(OUTAGE_MS);
      front.cut();
      front.losesReplies = false;
    },
    async 'stopped mail, texts and push'() {
      push.fault = () => [503];
      sms.refuse = () => sms.tooMany;
      mailLine.open = false;
      mailLine.cut();
      await sleep(OUTAGE_MS);
      mailLine.open = true;
      sms.refuse = () => undefined;
      push.fault = () => undefined;
    },
    async 'failed disk writes'() {
      await mount('/dev/null');
      await sleep(OUTAGE_MS);
      await mount(disk);
    },
  };

  async function stop() {
    await Promise.all(apis.map((api) => api.stop('SIGKILL')));
    for (const board of [front, mailLine, sms, push]) board.close();
    await Promise.all([set.stop(), post.close(), rm(root, { recursive: true })]);
  }
  return {
    url,
    post,
    sms,
    push,
    faults,
    stop,
    databaseUrl: env.MONGODB_URL,
    setUpLink: apis[0].setUpLink.split('=')[1],
  };
}
