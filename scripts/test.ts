import { execa } from 'execa';
import { globSync } from 'tinyglobby';
import { EXPO_ENV } from './run';
import { installTestTools } from './test-tools';

const tool = execa({ preferLocal: true, stdio: 'inherit', env: EXPO_ENV });
const inPhone = tool({ cwd: 'apps/phone' });

const STAGES: Record<string, () => Promise<unknown>> = {
  async lint() {
    await tool`biome ci --error-on-warnings`;
    await tool`knip --no-progress`;
  },
  async types() {
    for (const project of globSync('{.,apps/*,packages/*}/tsconfig.json')) await tool`tsc --project ${project}`;
  },
  async node() {
    await tool`tsx scripts/build.ts server`;
    await tool`vitest run`;
  },
  native: () => inPhone`jest`,
  async browser() {
    await tool`tsx scripts/build.ts`;
    await tool`playwright test`;
  },
  // Hermes has no compiler for Linux on Arm.
  bundles: () =>
    inPhone`expo export --platform ios --platform android --output-dir .cache/native ${process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []}`,
};

const named = process.argv.slice(2);
await installTestTools();
for (const name of named.length > 0 ? named : Object.keys(STAGES)) {
  const stage = STAGES[name];
  if (!stage) throw new Error(`There is no stage called ${name}. There are: ${Object.keys(STAGES).join(', ')}.`);
  console.log(`\n== ${name} (at ${Math.round(process.uptime())} s)`);
  await stage().catch(() => process.exit(1));
}
console.log(`\nAll passed in ${Math.round(process.uptime())} s.`);
