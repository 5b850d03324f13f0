import type { Model } from '../actions/action-run';
import { maySee, mayUseProject } from '../members/access';
import type { ActorRole } from '../members/roles';
import type { Notice, NoticeContent } from '../outbox/notice';
import { noticesFor } from '../outbox/notices-for';
import { reroute } from '../projects/reroute';
import { lockOf } from '../shoots/locked';
import { ACTIONS } from './actions';
import { TRIGGERS } from './triggers';

declare module '../records/model-types' {
  interface ModelTypes {
    role: ActorRole;
    notice: Notice;
    noticeContent: NoticeContent;
  }
}

export const MODEL: Model = {
  actions: ACTIONS,
  triggers: TRIGGERS,
  maySee,
  mayUseProject,
  projectIdOf: ({ shoot }) => shoot.projectId,
  lockOf,
  reroute,
  noticesFor,
};
