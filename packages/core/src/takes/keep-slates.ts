import { defineTrigger } from '../actions/define-trigger';

/** A shot's new label changes neither the slate in the picture nor the names of the recorder's files. */
export const keepSlates = defineTrigger({
  on: ['shots'],
  run({ takes }, changes) {
    for (const { before, after } of changes) {
      if (!before || before.label === after.label) continue;
      for (const { id, slatedAs = before.label } of takes.where('shotId', after.id))
        takes.update(id, { slatedAs: slatedAs === after.label ? undefined : slatedAs });
    }
  },
});
