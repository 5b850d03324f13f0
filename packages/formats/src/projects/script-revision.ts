import {
  charactersIn,
  defined,
  deriveId,
  fold,
  minutesForPages,
  orderedScenes,
  type Project,
  type Scene,
  type Step,
  sceneName,
  scriptParagraphs,
  step,
} from '@shootday/core';
import { characterIn } from '../files/screenplay';
import type { Table } from '../files/table';
import type { Reading } from '../import/reading';
import { saveSteps } from '../planning/plan-sheet';
import { pairScenes, type WrittenScene } from './pair-scenes';

export interface SceneChange {
  id: string;
  kinds: ('Added' | 'Changed' | 'Renumbered' | 'Omitted' | 'Restored')[];
  name: string;
  /** Its name before, if that differs. */
  was?: string;
  /** Some or all of it has been shot. */
  isShot?: boolean;
  steps: Step[];
}

/** A shooting script keeps the number of a scene that was cut, under this heading. */
const OMITTED = /^\(?(scene )?omit(ted)?\)?\.?$/i;

export function scenesIn({ scripts = [] }: Table, { rows, sources }: Reading): WrittenScene[] {
  const scenes = rows.map(
    ({ sceneNumber: number, set: title, notes: synopsis, setting, timeOfDay, pageEighths, cast = [] }, index) => ({
      ...(defined({ number, title, synopsis, setting, timeOfDay, pageEighths }) as Partial<Scene>),
      cast: cast as string[],
      text: scripts[sources[index] ?? -1] ?? '',
    }),
  );
  return scenes.filter((_, index) => !OMITTED.test(String(rows[index]?.sceneLabel)));
}

const isShot = ({ strips }: Project, { id }: Scene): boolean =>
  strips.where('sceneId', id).some(({ progress }) => progress === 'shot' || progress === 'begun');

/** A first draft counts from 1. After that, a scene that is put in after 2 is 2A, so that no other number moves. */
function withNumbers(
  written: WrittenScene[],
  known: Map<WrittenScene, Scene>,
  taken: Set<string | undefined>,
): string[] {
  let previous = '0';
  return written.map((scene) => {
    const base = Number.parseInt(previous, 10) || 0;
    let number = scene.number ?? known.get(scene)?.number;
    for (let letter = 0; !number; letter++) {
      const next =
        letter === 0
          ? String(base + 1)
          : `${base}${'Z'.repeat((letter - 1) / 26)}${String.fromCharCode(65 + ((letter - 1) % 26))}`;
      if (!taken.has(next)) number = next;
    }
    taken.add(number);
    previous = number;
    return number;
  });
}

function revise(
  project: Project,
  scene: Scene,
  { cast, text, synopsis, pageEighths, ...heading }: WrittenScene,
): SceneChange {
  const { id } = scene;
  const oldText = project.sceneScripts.get(id)?.text;
  const isEstimate = scene.minutes === minutesForPages(scene.pageEighths, project.details);
  const length = text !== oldText && {
    pageEighths,
    minutes: isEstimate ? minutesForPages(pageEighths, project.details) : undefined,
  };
  const wanted = defined({
    ...heading,
    ...length,
    synopsis: scene.synopsis ?? synopsis,
    omitted: scene.omitted && false,
  });
  const differs = (a: unknown, b: unknown): boolean => fold(String(a)) !== fold(String(b));
  const set = Object.fromEntries(
    Object.entries(wanted).filter(([field, value]) => differs(scene[field as keyof Scene], value)),
  );
  const steps = saveSteps('scene', id, set);
  if (text !== oldText) {
    // Those who never spoke were added by hand, and stay.
    const spoke = scriptParagraphs(oldText ?? '').flatMap((paragraph) =>
      paragraph.kind === 'character' ? fold(characterIn(paragraph.text)) : [],
    );
    const silent = charactersIn(project, scene).flatMap(({ name }) => (spoke.includes(fold(name)) ? [] : name));
    steps.push(step('scene.setScript', { id, text }), step('scene.cast', { id, cast: [...cast, ...silent] }));
  }
  const [name, was] = [sceneName({ ...scene, ...set }), sceneName(scene)];
  const isChanged = text !== oldText || Object.keys(set).some((field) => field !== 'number' && field !== 'omitted');
  const kinds = [
    ...(scene.omitted ? ['Restored' as const] : []),
    ...(isChanged ? ['Changed' as const] : []),
    ...('number' in set ? ['Renumbered' as const] : []),
  ];
  return { id, kinds, name, was: was === name ? undefined : was, isShot: isShot(project, scene), steps };
}

/** What a screenplay would change in a project. Scenes are known by their words, so they keep their days and shots. */
export function scriptRevision(
  project: Project,
  written: WrittenScene[],
  draftId: string,
): { changes: SceneChange[]; order: string[] } {
  const scenes = orderedScenes(project);
  const known = pairScenes(written, scenes, ({ id }) => project.sceneScripts.get(id)?.text);
  const numbers = withNumbers(written, known, new Set([...scenes, ...written].map(({ number }) => number)));
  const locations = new Map(scenes.map(({ title = '', locationId }) => [fold(title), locationId]));
  const kept = written.map((scene, index): SceneChange => {
    const numbered = { ...scene, number: numbers[index] };
    const earlier = known.get(scene);
    if (earlier) return revise(project, earlier, numbered);
    const [id, { text, ...fields }] = [deriveId(draftId, index), numbered];
    const locationId = locations.get(fold(fields.title ?? ''));
    return {
      id,
      kinds: ['Added'],
      name: sceneName(fields),
      steps: [step('scene.add', { ...fields, id, locationId }), step('scene.setScript', { id, text })],
    };
  });
  const ids = new Set(kept.map(({ id }) => id));
  const omitted = scenes
    .filter((scene) => !ids.has(scene.id) && !scene.omitted && project.sceneScripts.get(scene.id))
    .map(
      (scene): SceneChange => ({
        id: scene.id,
        kinds: ['Omitted'],
        name: sceneName(scene),
        isShot: isShot(project, scene),
        steps: saveSteps('scene', scene.id, { omitted: true }),
      }),
    );
  return { changes: [...kept.filter(({ kinds }) => kinds.length > 0), ...omitted], order: [...ids] };
}
