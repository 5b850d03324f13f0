import { matchClipsJob, memoizeRows, SYSTEM, step } from '@shootday/core';
import type { JobHandler } from '../jobs/job-handler';
import { handleJob } from '../jobs/job-handler';

/** Each late take asks for the job, and the first run serves all that had come by then. */
const stateOf = memoizeRows(() => memoizeRows(() => ({ matched: false })));

export const matchLateTakes = (): JobHandler =>
  handleJob(matchClipsJob, {
    async run({ shootId }, workspaceLog) {
      const day = await workspaceLog.day(shootId);
      const state = stateOf(day.takes)(day.cameraChanges);
      if (state.matched) return;
      await workspaceLog.perform(SYSTEM, step('clip.matchAll', {}, shootId));
      state.matched = true;
    },
  });
