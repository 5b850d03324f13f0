import type { SheetKind } from '../sheets/sheets';
import { budget } from './kinds/budget';
import { crew } from './kinds/crew';
import { locations } from './kinds/locations';
import { schedule } from './kinds/schedule';
import { script } from './kinds/script';
import { shots } from './kinds/shots';
import type { KindRules } from './worksheet';

export const KIND_RULES: Record<SheetKind, KindRules> = { budget, crew, locations, schedule, script, shots };
