import { z } from 'zod';
import { Name, oneOf } from '../records/fields';
import { groupBy } from '../records/lists';

export const ELEMENT_LABELS = { prop: 'Props', wardrobe: 'Wardrobe', vehicle: 'Vehicles', effect: 'Effects' };

/** Something that a scene needs, beside its cast. */
export const SceneElement = z.object({ kind: oneOf(['prop', 'wardrobe', 'vehicle', 'effect']), name: Name });
export type SceneElement = z.infer<typeof SceneElement>;
export const SceneElements = z.array(SceneElement).max(500, 'must be at most 500');

/** "Props: Logbook, Lamp", for each department. */
export function elementLines(elements: readonly SceneElement[] = []): string[] {
  return [...groupBy(elements, ({ kind }) => kind)].map(
    ([kind, alike]) => `${ELEMENT_LABELS[kind]}: ${alike.map(({ name }) => name).join(', ')}`,
  );
}
