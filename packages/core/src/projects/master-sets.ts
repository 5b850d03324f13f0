import type { Project } from '../records/scopes';
import type { Scene } from '../scenes/scene';
import { orderedScenes } from '../scenes/scene-state';

/** "MILLER HOUSE", from "MILLER HOUSE - KITCHEN". */
export function masterSetOf({ title = '' }: Scene): string {
  return title.replace(/(?:\s[-–—]+\s|,\s).*/s, '').trim();
}

export function scenesWithoutLocation(project: Project): Scene[] {
  return orderedScenes(project).filter((scene) => !scene.locationId && !scene.omitted && masterSetOf(scene));
}
