import { files } from './files';
import { members } from './members';
import { samples } from './samples';
import { schedule } from './schedule';
import type { Subject } from './services';
import { sync } from './sync';
import { wrap } from './wrap';

// biome-ignore format: one a line
export const SUBJECTS: readonly Subject[] = [
  files,
  members,
  samples,
  schedule,
  sync,
  wrap,
];
