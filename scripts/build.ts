import { createHash } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { glob } from 'tinyglobby';
import { buildPhone, buildPlanner } from './build-apps';
import { buildServer } from './build-server';

interface Target {
  name: string;
  /** Its own folders. Every target also depends on the packages. */
  sources: string[];
  build(): Promise<void>;
}

const TARGETS: Target[] = [
  { name: 'server', sources: ['apps/cli', 'apps/server'], build: buildServer },
  { name: 'planner', sources: ['apps/planner'], build: buildPlanner },
  { name: 'phone', sources: ['apps/phone'], build: buildPhone },
];

async function fingerprint({ sources }: Target): Promise<string> {
  const files = await glob([...sources, 'packages', 'scripts/build*', 'package-lock.json'], {
    ignore: ['**/node_modules', '**/test', '**/*.test.*'],
  });
  const hash = createHash('sha256');
  for (const bytes of await Promise.all(files.sort().map((file) => readFile(file)))) hash.update(bytes);
  return hash.update(files.join()).digest('hex');
}

const building = new Set<string>();
const seconds = (): number => Math.round(process.uptime());

async function buildIfChanged(target: Target): Promise<void> {
  const stamp = `dist/.built-${target.name}`;
  const wanted = await fingerprint(target);
  if ((await readFile(stamp, 'utf8').catch(() => '')) === wanted) return;
  console.error(`Building the ${target.name}…`);
  building.add(target.name);
  await writeFile(stamp, '');
  await target.build();
  await writeFile(stamp, wanted);
  building.delete(target.name);
  console.error(`Built the ${target.name} (${seconds()} s).`);
}

const named = process.argv.slice(2);
setInterval(
  () => console.error(`Still building the ${[...building].join(' and the ')} (${seconds()} s)…`),
  20_000,
).unref();
await mkdir('dist/pages', { recursive: true });
await Promise.all(TARGETS.filter(({ name }) => named.length === 0 || named.includes(name)).map(buildIfChanged)).catch(
  ({ message }: Error) => {
    console.error(message);
    process.exit(1);
  },
);
