import { serveByCommand, startSiteForCommand } from './serve-by-command';
import { test as base } from './server-test';

export const test = base.extend({
  /** The usual site, served by `shootday start` at debug level with a 512 MB heap. */
  async site({ folder }, use) {
    const site = await startSiteForCommand();
    await site.stop();
    const env = { LOG_LEVEL: 'debug', NODE_OPTIONS: '--max-old-space-size=512' };
    const command = await serveByCommand(site, folder, site.options.port, env);
    await use(Object.assign(site, { command }));
    await command.stop();
    await site.close();
  },
});
