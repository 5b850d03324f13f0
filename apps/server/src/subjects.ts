import { announcements } from './announcements';
import { budget } from './budget';
import { callsheet } from './callsheet';
import { deadlines } from './deadlines';
import { files } from './files';
import { footage } from './footage';
import { bounces } from './mail/bounces';
import { members } from './members';
import { payroll } from './payroll';
import { personalData } from './personal-data';
import { places } from './places';
import { planning } from './planning';
import { projects } from './projects';
import { push } from './push';
import { releases } from './releases';
import { samples } from './samples';
import { schedule } from './schedule';
import { search } from './search';
import type { Subject } from './services';
import { spending } from './spending';
import { sync } from './sync';
import { texts } from './texts';
import { wrap } from './wrap';

export const SUBJECTS: readonly Subject[] = [
  announcements,
  bounces,
  budget,
  callsheet,
  deadlines,
  files,
  footage,
  members,
  payroll,
  personalData,
  places,
  planning,
  projects,
  push,
  releases,
  samples,
  schedule,
  search,
  spending,
  sync,
  texts,
  wrap,
];
