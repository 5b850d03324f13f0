import { constants, setPriority } from 'node:os';
import { execa } from 'execa';
import { globSync } from 'tinyglobby';
import { EXPO_ENV } from './run';
import { installFfmpeg, installOtherBrowsers, installTestTools } from './test-tools';

const tool = execa({ preferLocal: true, stdio: 'inherit', env: EXPO_ENV });
const inPhone = tool({ cwd: 'apps/phone' });
const seconds = (): number => Math.round(process.uptime());

// By default vitest leaves a core idle, which on two cores is half of them.
const vitest = (...projects: string[]): Promise<unknown> =>
  tool`vitest run --maxWorkers 100% ${projects.map((name) => `--project=${name}`)}`;
const build = (...targets: string[]): Promise<unknown> => tool`tsx scripts/build.ts ${targets}`;

const STAGES: Record<string, () => Promise<unknown>> = {
  async lint() {
    await tool`biome ci --error-on-warnings`;
    await tool`knip --no-progress`;
    await tool`tsx scripts/floors.ts`;
  },
  async types() {
    // Each further checker would work out the same schemas again.
    for (const project of globSync('{.,apps/*,packages/*}/tsconfig.json'))
      await tool`tsc --checkers 1 --project ${project}`;
  },
  rules: () => vitest('rules'),
  server: () => build('server').then(() => vitest('server')),
  browser: () => build().then(() => tool`playwright test --project shell --project chromium`),

  native: () => build('server').then(() => inPhone`jest`),
  hosting: () => build().then(() => vitest('hosting')),
  async days() {
    await installFfmpeg();
    await build();
    await tool`playwright test --project days`;
  },
  async system() {
    await installOtherBrowsers();
    await build();
    await tool`vitest run --project long`;
  },
  // Hermes has no compiler for Linux on Arm.
  bundles: () =>
    inPhone`expo export --platform ios --platform android --output-dir .cache/native ${process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []}`,
};

async function runStages(...names: string[]): Promise<void> {
  for (const name of names) {
    const stage = STAGES[name];
    if (!stage) throw new Error(`There is no stage called ${name}. There are: ${Object.keys(STAGES).join(', ')}.`);
    console.log(`\n== ${name} (at ${seconds()} s)`);
    await stage().catch(() => process.exit(1));
  }
}

/** Runs a script on what CPU the tests leave idle, so that it cannot make one time out. It prints only a failure. */
async function inSpareTime(...script: string[]): Promise<void> {
  const running = execa('tsx', script, { preferLocal: true, all: true, reject: false });
  if (running.pid) setPriority(running.pid, constants.priority.PRIORITY_BELOW_NORMAL);
  const { failed, all } = await running;
  console.log(`\n== ${script.join(' ')} ${failed ? `failed\n${all}` : `passed (at ${seconds()} s)`}`);
  if (failed) process.exit(1);
}

async function runQuick(): Promise<void> {
  const apps = inSpareTime('scripts/build.ts');
  await runStages('lint', 'types', 'rules');
  // A server reads the apps' folders, so none starts while they are being replaced.
  await apps;
  await runStages('server', 'browser');
}

const LONG = ['native', 'bundles', 'hosting', 'days', 'system'];
const named = process.argv.slice(2).flatMap((name) => (name === 'long' ? LONG : name));
await installTestTools();
await (named.length > 0 ? runStages(...named) : runQuick());
console.log(`\nAll passed in ${seconds()} s.`);
