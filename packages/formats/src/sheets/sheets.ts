import { budget } from './columns/budget';
import { crew } from './columns/crew';
import { locations } from './columns/locations';
import { schedule } from './columns/schedule';
import { script } from './columns/script';
import { shots } from './columns/shots';

/** The columns of each kind of sheet. They serve its import, its grid and its export alike. */
export const SHEETS = { crew, shots, schedule, budget, locations, script };

export type SheetKind = keyof typeof SHEETS;

export const KIND_TITLES: Record<SheetKind, string> = {
  crew: 'People',
  shots: 'Shots',
  schedule: 'Schedule',
  budget: 'Budget',
  locations: 'Locations',
  script: 'Scenes',
};
