import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

// npm prepares a checkout for each `npx shootday` too, which must not install or build under a server that is running.
if (process.env.npm_command !== 'exec' || !existsSync('dist/cli.js')) {
  await import('./install.mjs');
  process.exitCode = spawnSync('tsx scripts/build.ts', { stdio: 'inherit', shell: true }).status ?? 1;
}
