import { defineDayInProjectTrigger, formerProject } from './in-project';

/** A day that moves to another project keeps its sides. A scene that the project already has a text for keeps that. */
export const bringScripts = {
  ...defineDayInProjectTrigger(['shoots', 'blocks'], (within, changes) => {
    const { scenes, sceneScripts } = within.project;
    const from = formerProject(within, changes);
    for (const { collection, before, after } of from ? changes : []) {
      if (collection !== 'blocks') continue;
      const [script, scene] = [from?.sceneScripts.get(before?.sceneId), scenes.get(after.sceneId)];
      if (script && scene && (scene.fromDay || !sceneScripts.get(scene.id)))
        sceneScripts.put({ id: scene.id, text: script.text });
    }
  }),
  perAction: true,
};
