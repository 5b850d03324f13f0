import { outdatedSides } from '../attachments/sides';
import type { Day, Project } from '../records/scopes';
import { isStillToShoot } from '../scenes';
import { workBlocks } from '../schedule/running-order';
import { keyContacts } from './printed';
import type { CallRecipient } from './recipients';

/** What the sheet still lacks, by name. The day's checklist and the warnings before a send each put it in words. */
interface CallsheetGaps {
  noAddress: string[];
  noHospital: string[];
  unreachable: string[];
  /** Characters whom the day needs, and nobody plays. */
  uncast: string[];
  noKeyPhone: boolean;
  hasOutdatedSides: boolean;
}

function uncastOn(day: Day, project: Project): string[] {
  const uncast = project.characters.where('personId', undefined);
  const needed = workBlocks(day).flatMap((block) => {
    const { characterIds = [] } = project.scenes.get(block.sceneId) ?? {};
    // A name that was only typed into a day's Cast column may be a dog or a hand.
    const parts = uncast.filter(({ id, fromDay }) => !fromDay && characterIds.includes(id));
    return parts.length > 0 && isStillToShoot(day, block) ? parts : [];
  });
  return [...new Set(needed)].map(({ name }) => name);
}

export function callsheetGaps(day: Day, project: Project | undefined, people: readonly CallRecipient[]): CallsheetGaps {
  const lacking = (field: 'address' | 'hospital'): string[] =>
    day.locations.all().flatMap((location) => (location[field] ? [] : location.name));
  return {
    noAddress: lacking('address'),
    noHospital: lacking('hospital'),
    unreachable: people.flatMap(({ booking, email, textTo }) => (email || textTo ? [] : booking.personName)),
    uncast: project ? uncastOn(day, project) : [],
    noKeyPhone: !keyContacts(day).some(({ phone }) => phone),
    hasOutdatedSides: outdatedSides(day, project) !== undefined,
  };
}
