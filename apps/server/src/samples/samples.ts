import { type Actor, type Envelope, Refusal, SYSTEM, step, type Workspace } from '@shootday/core';
import { NOT_REMOVED } from '../database/database';
import type { Storage } from '../files/storage';
import type { WorkspaceLog } from '../sync/workspace-log';

export interface SampleCast {
  now: number;
  workspace: Workspace;
  storage: Storage;
}

export interface SampleAction extends Envelope {
  actor: Actor;
}

/** Sample shoots are ordinary actions, so they are held to every rule. */
export type Samples = (cast: SampleCast) => Promise<SampleAction[]>;

export async function addSamples(
  { samples, clock, storage }: { samples?: Samples; clock(): number; storage: Storage },
  workspaceLog: WorkspaceLog,
): Promise<void> {
  if (!samples) throw new Refusal('not_found', 'This server has no sample shoots.');
  const actions = await samples({ now: clock(), storage, workspace: await workspaceLog.workspace() });
  const results = await Promise.all(actions.map(({ actor, ...action }) => workspaceLog.submit(actor, [action])));
  const failed = results.flat().findIndex(({ status }) => status !== 'applied');
  if (failed >= 0)
    throw new Error(`The sample action ${actions[failed]?.type} was refused: ${results[failed]?.[0]?.message}`);
}

export async function removeSamples(workspaceLog: WorkspaceLog): Promise<void> {
  const standing = { workspaceId: workspaceLog.workspaceId, sample: true, ...NOT_REMOVED };
  const shootIds = await (await workspaceLog.records('shoots')).distinct('id', standing);
  const { members } = await workspaceLog.workspace();
  const actions = [
    ...shootIds.map((id) => step('shoot.remove', {}, id)),
    ...members.where('sample', true).map(({ id }) => step('member.remove', { id })),
  ];
  await workspaceLog.perform(SYSTEM, step('batch', { summary: 'Remove the samples', actions }));
}
