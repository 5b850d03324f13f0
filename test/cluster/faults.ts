import assert from 'node:assert/strict';
import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { glob } from 'tinyglobby';
import { temporaryFolder } from '../support/command';
import { runFaults } from './run-faults';

/** A copy of the build whose log no longer notices a repeated action. */
async function buildWithBug() {
  const root = '.cache/with-bug';
  await rm(root, { recursive: true, force: true });
  for (const part of ['bin', 'dist']) await cp(part, `${root}/${part}`, { recursive: true });
  const sound = '_id: documentId(workspaceId, result.id)';
  for (const file of await glob(`${root}/dist/*.js`)) {
    const code = await readFile(file, 'utf8');
    if (code.includes(sound))
      return writeFile(file, code.replace(sound, '_id: String(Math.random())')).then(() => root);
  }
  assert.fail('The line to break was not found.');
}

const { values } = parseArgs({
  options: {
    actions: { type: 'string', default: '100000' },
    seed: { type: 'string', default: '1' },
    bug: { type: 'boolean' },
  },
});
const folder = await temporaryFolder();
const commandOptions = values.bug ? { root: await buildWithBug() } : {};
const result = await runFaults({
  folder,
  actions: Number(values.actions),
  seed: Number(values.seed),
  commandOptions,
}).finally(() => rm(folder, { recursive: true }));
console.log({ ...result, seconds: Math.round(process.uptime()) });
process.exit(result.problems.length > 0 ? 1 : 0);
