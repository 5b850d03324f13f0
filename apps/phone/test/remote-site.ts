import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

/** The real server in another process. `ask` calls a method of its site. */
export async function startRemoteSite() {
  const child = fork(join(__dirname, 'serve.mts'), { cwd: join(__dirname, '../../..'), execArgv: ['--import', 'tsx'] });
  const exited = once(child, 'exit');
  async function answer() {
    const [reply] = await Promise.race([once(child, 'message'), exited.then(() => [])]);
    if (!reply) throw new Error('The server has stopped.');
    return reply.result;
  }
  return {
    url: await answer(),
    ask(...call) {
      child.send(call);
      return answer();
    },
    async close() {
      if (child.connected) child.disconnect();
      await exited;
    },
  };
}
