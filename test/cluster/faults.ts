import { rm } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { temporaryFolder } from '../support/command';
import { runFaults } from './run-faults';

/** With this, the log no longer notices a repeated action. */
const BUG = { '_id: documentId(workspaceId, result.id)': '_id: String(Math.random())' };

const { values } = parseArgs({
  options: {
    actions: { type: 'string', default: '100000' },
    seed: { type: 'string', default: '1' },
    bug: { type: 'boolean' },
  },
});
const folder = await temporaryFolder();
const result = await runFaults({
  folder,
  actions: Number(values.actions),
  seed: Number(values.seed),
  replacements: values.bug ? BUG : {},
}).finally(() => rm(folder, { recursive: true }));
console.log({ ...result, seconds: Math.round(process.uptime()) });
process.exit(result.problems.length > 0 ? 1 : 0);
