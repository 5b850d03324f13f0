import { charactersIn, Name, orderedScenes, SAME_SCENE, type Scene, type Step, sceneAsBlock } from '@shootday/core';
import { locationFinder } from '../planning/location-sheet';
import { given, gridColumns, type PlanSheet, removeSteps, rowOf, saveSteps } from '../planning/plan-sheet';
import { TIMES_OF_DAY } from '../planning/schedule-sheet';
import type { Column } from '../sheets/column';
import { flag } from '../sheets/flag-cells';
import { text } from '../sheets/text-cells';
import { type ProjectSource, sheetBasics } from './project-columns';

const COLUMNS: Column[] = gridColumns('script')
  .map((column) => (column.field === 'sceneLabel' ? { ...column, title: 'Set' } : column))
  .toSpliced(-1, 0, { field: 'location', title: 'Location', type: text, rule: Name, aliases: 'shooting location' })
  .concat({ field: 'omitted', title: 'Omitted', type: flag, aliases: 'omit' });

export function sceneSheet(source: ProjectSource): PlanSheet {
  const { workspace, project } = source;
  const castOf = (scene: Scene): string[] | undefined =>
    scene.characterIds && charactersIn(project, scene).map(({ name }) => name);
  return {
    ...sheetBasics(source),
    kind: 'script',
    columns: COLUMNS,
    rows: orderedScenes(project).map((scene) =>
      rowOf(scene, COLUMNS, {
        ...sceneAsBlock(scene),
        plannedMinutes: scene.minutes,
        cast: castOf(scene),
        location: project.projectLocations.get(scene.locationId)?.name,
      }),
    ),
    matchers: SAME_SCENE,
    names: {
      cast: project.characters.all().map(({ name }) => name),
      location: [...new Set([...project.projectLocations.all(), ...workspace.places.all()].map(({ name }) => name))],
      timeOfDay: TIMES_OF_DAY,
    },
    write(edits, options) {
      const steps: Step[] = [];
      const locationId = locationFinder('projectLocation', project.projectLocations, workspace, options, steps);
      for (const { id, values } of edits) {
        const {
          sceneNumber: number,
          sceneLabel: title,
          notes: synopsis,
          plannedMinutes,
          cast,
          location,
          ...same
        } = values;
        const fields = {
          ...same,
          number,
          title,
          synopsis,
          minutes: plannedMinutes ?? undefined,
          locationId: given(location, locationId),
        };
        const known = project.scenes.get(id);
        steps.push(...saveSteps('scene', id, known ? fields : { ...fields, cast }, !known && {}));
        if (known && cast !== undefined) steps.push({ type: 'scene.cast', args: { id, cast: cast ?? undefined } });
      }
      return steps;
    },
    remove: removeSteps('scene'),
  };
}
