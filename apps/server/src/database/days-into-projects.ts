import { randomUUID } from 'node:crypto';
import {
  type AnyRecord,
  callsheetKey,
  currentRevision,
  deriveId,
  LocationFields,
  ownProjectId,
  projectScope,
  type Step,
  SYSTEM,
  sceneFromPile,
  step,
} from '@shootday/core';
import { documentIdIn, toDocument } from '../sync/stored-records';
import { WorkspaceLog } from '../sync/workspace-log';
import type { CounterDocument, WholeDatabase } from './database';
import { NOT_REMOVED } from './database';

const LOOSE_SCENES = deriveId('unscheduled scenes');

/** Runs a step once, however often the migration is begun. */
type Once = (key: string, step: Step) => Promise<unknown>;

async function openProjects(
  { records }: WholeDatabase,
  { workspaceId, version }: CounterDocument,
): Promise<Set<unknown>> {
  const ids = await records('projects').distinct('id', { workspaceId, ...NOT_REMOVED });
  for (const id of ids) {
    const { _id, ...details } = toDocument(workspaceId, { scope: projectScope(id), record: { id }, version });
    await records('projectDetails').updateOne({ _id, workspaceId }, { $setOnInsert: details }, { upsert: true });
  }
  return new Set(ids);
}

async function moveDay(
  { records }: WholeDatabase,
  workspaceLog: WorkspaceLog,
  once: Once,
  id: string,
  projectId?: string,
): Promise<void> {
  const sent = currentRevision(await workspaceLog.day(id));
  await once(id, step('shoot.setProject', { projectId }, id));
  // Cast numbers are no reason to send a callsheet again.
  const content = callsheetKey(await workspaceLog.day(id));
  const { workspaceId } = workspaceLog;
  if (sent)
    await records('callsheetRevisions').updateOne(
      { workspaceId, _id: documentIdIn(workspaceId, id, sent.id) },
      { $set: { content } },
    );
  for (const scope of [id, projectScope(ownProjectId(id))]) workspaceLog.cache.evict(await workspaceLog.scope(scope));
}

/** The pile that the days in no project shared becomes a project of its own. */
async function moveScene(once: Once, scene: AnyRecord, projectId = LOOSE_SCENES): Promise<void> {
  if (projectId === LOOSE_SCENES)
    await once(projectId, step('project.add', { id: projectId, name: 'Unscheduled scenes' }));
  const location = LocationFields.safeParse(scene.location).data;
  const id = location && deriveId(projectId, JSON.stringify(location));
  if (location && id) await once(id, step('projectLocation.add', { ...location, id }, projectScope(projectId)));
  await once(scene.id, sceneFromPile(scene, projectId, id));
}

function fail({ err }: { err: unknown }): never {
  throw err;
}

/** Finds or makes each day's scenes, people and locations in its project, by the rules that a day typed today meets. */
export async function moveDaysIntoProjects(database: WholeDatabase): Promise<void> {
  const options = { database, clock: Date.now, log: { error: fail, warn() {} }, onJobs() {}, writer: randomUUID() };
  const pile = database.db.collection<AnyRecord>('unscheduledScenes');
  for (const counter of await database.counters.find().toArray()) {
    const mine = { workspaceId: counter.workspaceId, ...NOT_REMOVED };
    const projectIds = await openProjects(database, counter);
    const projectOf = ({ projectId }: AnyRecord): string | undefined =>
      projectIds.has(projectId) ? String(projectId) : undefined;
    const workspaceLog = new WorkspaceLog(counter.workspaceId, options, () => undefined);
    const once: Once = (key, each) => workspaceLog.perform(SYSTEM, each, deriveId('days into projects', key));
    for (const scene of await pile.find(mine, { sort: { order: 1 } }).toArray())
      await moveScene(once, scene, projectOf(scene));
    for (const shoot of await database
      .records('shoots')
      .find(mine, { sort: { date: 1, id: 1 } })
      .toArray())
      await moveDay(database, workspaceLog, once, shoot.id, projectOf(shoot));
    await workspaceLog.checkpointer.run();
  }
  await pile.drop();
}
