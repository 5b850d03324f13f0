import type { DeliveryState, JobKind } from '@shootday/core';
import type { JobDocument } from '../database/database';
import type { WorkspaceLog } from '../sync/workspace-log';
import type { NewJob } from './job-document';

export interface DeliveryOutcome extends DeliveryState {
  /** Where it went, if it left the server. A failure with this set was reported later, as a bounce is. */
  to?: string;
}

export interface TextReply {
  /** The same each time that the provider repeats it, and fit to be an action's id. */
  id: string;
  body: string;
  /** It is a bare yes, and no later text could have been meant. */
  confirms: boolean;
}

export interface JobHandler<Payload = never> {
  kind: string;
  /** It may run more than once, so it must be safe to repeat. A `Refusal` or a refused message is final; any other error is retried. */
  run(payload: Payload, workspaceLog: WorkspaceLog, job: JobDocument): Promise<void>;
  /** Makes a final failure visible to someone. */
  giveUp?(payload: Payload, workspaceLog: WorkspaceLog): Promise<void>;
  /** Shows a delivery's state on the record that it is about. */
  record?(payload: Payload, workspaceLog: WorkspaceLog, outcome: DeliveryOutcome): Promise<unknown>;
  /** Takes an answer to a text. */
  reply?(payload: Payload, workspaceLog: WorkspaceLog, reply: TextReply): Promise<unknown>;
}

export interface JobQueue {
  /** For work that follows from no action. A job is left out if one with its `_id` is waiting. */
  enqueue(workspaceId: string, jobs: readonly NewJob[], delay?: number): Promise<void>;
  handlerOf(kind: string): JobHandler | undefined;
}

export function handleJob<Payload>(kind: JobKind<Payload>, handler: Omit<JobHandler<Payload>, 'kind'>): JobHandler {
  return { ...handler, kind: kind.name };
}
