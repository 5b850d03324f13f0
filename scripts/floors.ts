// Fails if an import in core points at a folder that is not below its own.
import { readFileSync } from 'node:fs';
import { posix } from 'node:path';
import { globSync } from 'tinyglobby';
import ts from 'typescript';

const GROUND = ['text', 'time', 'money'];
const ENGINE = ['records', 'actions', 'sync', 'upgrades'];
const SUBJECTS = [
  'files',
  'deliveries',
  'members',
  'outbox',
  'shoots',
  'check-in',
  'schedule',
  'people',
  'scenes',
  'takes',
  'footage',
  'time-cards',
  'coverage',
  'planning',
  'deadlines',
  'budget',
  'places',
  'weather',
  'attachments',
  'callsheet',
  'announcements',
  'releases',
  'bookings',
  'projects',
  'arranging',
  'payroll',
  'spending',
  'wrap',
  'readiness',
  'search',
  'personal-data',
  'restore',
];
const TOP = ['model', 'rescue', 'permissions', 'index.ts'];
const ORDER = [...GROUND, ...ENGINE, ...SUBJECTS, ...TOP];

const CORE = 'packages/core/src';
const floorOf = (file: string): number => ORDER.indexOf(file.split('/')[0] ?? '');

function faultsIn(file: string): string[] {
  if (floorOf(file) < 0) return [`${file} is on no floor. Give its folder a place in scripts/floors.ts.`];
  return ts
    .preProcessFile(readFileSync(`${CORE}/${file}`, 'utf8'))
    .importedFiles.map(({ fileName }) => fileName)
    .filter(
      (path) => path.startsWith('.') && floorOf(posix.join(posix.dirname(file), path, 'index.ts')) > floorOf(file),
    )
    .map((path) => `${file} imports ${path}, which is above it. Move what they share down.`);
}

const faults = globSync('**/*.ts', { cwd: CORE }).flatMap(faultsIn);
for (const fault of faults) console.error(fault);
process.exitCode = faults.length > 0 ? 1 : 0;
