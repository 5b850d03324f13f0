import type { JobKind } from '@shootday/core';
import type { WorkspaceLog } from '../sync/workspace-log';

export interface JobHandler<Payload = never> {
  kind: string;
  /** It may run more than once, so it must be safe to repeat. A `Refusal` or a refused mail is final; any other error is retried. */
  run(payload: Payload, workspaceLog: WorkspaceLog): Promise<void>;
  /** Shows why its mail has not gone, while it is still being tried. */
  delayed?(payload: Payload, workspaceLog: WorkspaceLog, reason: string): Promise<void>;
  /** Makes a final failure visible to someone. */
  giveUp?(payload: Payload, workspaceLog: WorkspaceLog, reason: string): Promise<void>;
}

export function handleJob<Payload>(kind: JobKind<Payload>, handler: Omit<JobHandler<Payload>, 'kind'>): JobHandler {
  return { ...handler, kind: kind.name };
}
