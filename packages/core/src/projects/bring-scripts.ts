import { defineDayInProjectTrigger, formerProject, unlessRemoved } from './in-project';

/** A scene that comes from another project, with its day or as a copy, brings its text, unless it has one here. */
export const bringScripts = {
  ...defineDayInProjectTrigger(['shoots', 'blocks'], (within, changes) => {
    const { scenes, sceneScripts } = within.project;
    const left = formerProject(within, changes);
    for (const { collection, before, after } of changes) {
      if (collection !== 'blocks') continue;
      const { copyOf, sceneId = '' } = after;
      const scene = scenes.get(sceneId);
      const script =
        copyOf && !left && !unlessRemoved(before)
          ? within.context.project(copyOf.projectId)?.sceneScripts.get(copyOf.sceneId)
          : left?.sceneScripts.get(before?.sceneId);
      if (script && scene && ((left && scene.fromDay) || !sceneScripts.get(sceneId)))
        sceneScripts.put({ id: sceneId, text: script.text });
      // The copy was undone.
      if (copyOf && !scene && within.context.undone.length > 0 && sceneScripts.get(sceneId))
        sceneScripts.remove(sceneId);
    }
  }),
  perAction: true,
};
