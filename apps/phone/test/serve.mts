// Run as a process of its own, since Jest's phone presets cannot load the server. It stops when its parent does.
import startMongod from '../../../test/support/mongod';
import { startPushServices } from '../../../test/support/push-services';
import { startSite } from '../../../test/support/site';

const stopMongod = await startMongod();
const push = await startPushServices();
const site = await startSite({ now: Date.now(), push: push.services });
process.on('message', async ([method, ...args]) => {
  const result = await site[method](...args);
  process.send({ result: method === 'mailTo' ? { subject: result.subject, text: result.text } : result });
});
process.on('disconnect', () => site.close().then(push.close).then(stopMongod));
process.send({ result: site.url });
