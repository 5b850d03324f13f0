import { deriveId } from '../records/ids';
import { sortBy } from '../records/lists';
import type { Day, Workspace } from '../records/scopes';
import type { Shoot } from '../shoots/shoot';
import { fold } from '../text';
import type { AgeBand, DeadlinePreset, DeadlineRules, Limits } from './rules';

export const presetIdOf = (name: string): string => deriveId('deadline preset', fold(name));

const band = (fromAge: number, hours: number, earliest: string, latest: string): AgeBand => ({
  fromAge,
  onSiteMinutes: hours * 60,
  earliest,
  latest,
});
const preset = (name: string, limits: Limits): DeadlinePreset => ({ id: presetIdOf(name), name, limits });

// From public summaries, not from the contracts or statutes. They warn, and claim no compliance.
const CALIFORNIA = {
  ageBands: Object.entries({ 0: 2, 0.5: 4, 2: 6, 6: 8, 9: 9, 16: 10 })
    .map(([age, hours]) => band(Number(age), hours, '05:00', '22:00'))
    .sort((a, b) => a.fromAge - b.fromAge),
  minorMealMinutes: 30,
};
const ENGLAND = {
  ageBands: [band(0, 5, '07:00', '22:00'), band(5, 8, '07:00', '23:00'), band(9, 9.5, '07:00', '23:00')],
};

const US_CREW = preset('US crew', { firstMealMinutes: 360, nextMealMinutes: 360, restMinutes: 600, ...CALIFORNIA });
const US_CAST = preset('US cast', { ...US_CREW.limits, restMinutes: 720 });
const UK_COMMERCIALS = preset('UK commercials', {
  firstMealMinutes: 330,
  nextMealMinutes: 330,
  restMinutes: 660,
  ...ENGLAND,
});
// Shooters at an event eat in turns, so no meal is due.
const EVENTS = preset('Events', { restMinutes: 600, ...CALIFORNIA });

/** The built-in presets, as the workspace has edited them, and its own. */
export function presetsOf(workspace: Workspace): DeadlinePreset[] {
  const builtIn = [US_CREW, US_CAST, UK_COMMERCIALS, EVENTS].filter(({ id }) => !workspace.deadlinePresets.get(id));
  return sortBy([...builtIn, ...workspace.deadlinePresets.all()], ({ name }) => fold(name));
}

export function usualPreset({ type, timeZone }: Shoot): DeadlinePreset {
  return type === 'event' ? EVENTS : timeZone.startsWith('Europe/') ? UK_COMMERCIALS : US_CREW;
}

export function rulesOf({ shoot, deadlineRules }: Day): DeadlineRules {
  const { name, limits } = usualPreset(shoot);
  return (
    deadlineRules.get(shoot.id) ?? {
      id: shoot.id,
      presetName: name,
      ...limits,
      mealPeriodMinutes: 30,
      overtimePeriodMinutes: 15,
    }
  );
}
