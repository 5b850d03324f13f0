import { defineProjectTrigger, defineTrigger } from '../actions/define-trigger';
import type { Editor } from '../records/editor';
import type { StoredRecord } from '../records/fields';
import { type LocationFields, NO_PIN } from '../shoots/location';

function drop<Place extends LocationFields & StoredRecord>(
  editor: Editor<Place>,
  changes: readonly { after: Place }[],
): void {
  for (const { after } of changes)
    if (!after.removed && after.lookUp && after.lookUp.address !== after.address) editor.put({ ...after, ...NO_PIN });
}

/** A pin that was found for an address goes with that address. */
export const dropOldPins = defineTrigger({ on: ['locations'], run: (day, changes) => drop(day.locations, changes) });

export const dropOldProjectPins = defineProjectTrigger({
  on: ['projectLocations'],
  run: (project, changes) => drop(project.projectLocations, changes),
});
