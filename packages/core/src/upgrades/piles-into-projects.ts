import type { Step } from '../actions/envelope';
import type { Values } from '../actions/field-changes';
import { deriveId } from '../records/ids';
import { defined, pick } from '../records/lists';
import { defineUpgrade } from './upgrade';

const together = (...actions: Step[]): Step => ({ type: 'batch', args: { actions } });

const asScene = (fields: Values): Values =>
  defined({
    ...pick(fields, ['setting', 'timeOfDay', 'pageEighths', 'endsBySunset']),
    number: fields.sceneNumber,
    title: fields.sceneLabel,
    synopsis: fields.notes,
    minutes: fields.plannedMinutes,
  });

/** The steps that put a scene from an unscheduled pile in a project. */
export function sceneFromPile(scene: Values, projectId: string, locationId?: string): Step {
  const { id, cast, shots = [] } = scene;
  const shotSteps = (shots as Values[]).map((shot, index) => ({
    type: 'sceneShot.add',
    args: { ...shot, id: deriveId(String(id), index), sceneId: id },
  }));
  return {
    ...together({ type: 'scene.add', projectId, args: { ...asScene(scene), id, cast, locationId } }, ...shotSteps),
    projectId,
  };
}

function addScene(args: Values): Step {
  const { projectId } = args;
  if (typeof projectId === 'string') return sceneFromPile(args, projectId);
  const id = deriveId(String(args.id), 'project');
  return together({ type: 'project.add', args: { id, name: 'Unscheduled scenes' } }, sceneFromPile(args, id));
}

function editScene({ id, set, was }: Values): Step {
  const { cast } = set as Values;
  const edit = { type: 'scene.edit', args: { id, set: asScene(set as Values), was: was && asScene(was as Values) } };
  return cast === undefined ? edit : together(edit, { type: 'scene.cast', args: { id, cast: cast ?? undefined } });
}

const STEPS: Record<string, (args: Values, shootId?: string) => Step> = {
  'cast.match': () => together(),
  'unscheduledScene.add': addScene,
  'unscheduledScene.edit': editScene,
  'unscheduledScene.remove': (args) => ({ type: 'scene.remove', args }),
  'unscheduledScene.schedule': ({ id }, toShootId) => ({ type: 'scene.move', args: { id, toShootId } }),
};

/** The server moves the records, since they cross scopes. */
export const pilesIntoProjects = defineUpgrade({
  name: 'piles into projects',
  scope: 'workspace',
  collections: ['unscheduledScenes'],
  step: (step) => STEPS[step.type]?.(step.args, step.shootId) ?? step,
});
