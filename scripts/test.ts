import { constants, setPriority } from 'node:os';
import { execa } from 'execa';
import { globSync } from 'tinyglobby';
import { EXPO_ENV } from './run';
import { installOtherBrowsers, installTestTools } from './test-tools';

const tool = execa({ preferLocal: true, stdio: 'inherit', env: EXPO_ENV });
const inPhone = tool({ cwd: 'apps/phone' });
const seconds = (): number => Math.round(process.uptime());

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
  async node() {
    await tool`tsx scripts/build.ts server`;
    await tool`vitest run --project rules --project server`;
  },
  async native() {
    await tool`tsx scripts/build.ts server`;
    await inPhone`jest`;
  },
  async browser() {
    await tool`tsx scripts/build.ts`;
    await tool`playwright test`;
  },
  async long() {
    await tool`tsx scripts/build.ts`;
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

async function runAll(): Promise<void> {
  const apps = inSpareTime('scripts/build.ts', 'planner', 'phone');
  const bundles = apps.then(() => inSpareTime('scripts/test.ts', 'bundles'));
  await runStages('lint', 'types');
  // A server reads the apps' folders, so no test runs while they are being replaced.
  await apps;
  await runStages('node', 'native', 'browser');
  await bundles;
}

const named = process.argv.slice(2);
await installTestTools();
if (named.includes('long')) await installOtherBrowsers();
await (named.length > 0 ? runStages(...named) : runAll());
console.log(`\nAll passed in ${seconds()} s.`);
