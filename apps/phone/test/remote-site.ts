import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

/** The real server in another process. `ask` calls a method of its site. */
export async function startRemoteSite() {
  const child = fork(join(__dirname, 'serve.mts'), { cwd: join(__dirname, '../../..'), execArgv: ['--import', 'tsx'] });
  const answer = async () => (await once(child, 'message'))[0].result;
  return {
    url: await answer(),
    ask(...call) {
      child.send(call);
      return answer();
    },
    async close() {
      child.disconnect();
      await once(child, 'exit');
    },
  };
}
