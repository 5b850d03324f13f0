import { randomUUID } from 'node:crypto';
import { deriveId, projectScope, step } from '@shootday/core';
import { createWorkspace } from '@shootday/server';
import { COMPANY, MEMBERS } from '../../support/plans';
import { signature, upload } from '../../support/signing';
import { SCENES } from './action-table';

export const OUTSIDER = 'rival@example.test';
/** A producer who has none of these projects. */
export const FREELANCER = 'freelancer@example.test';
export const REMOVED = 'gone@example.test';

/** `ids.shot` is the id of that scope's shot, and so on for any name. */
export const idsIn = (scope) => new Proxy({}, { get: (_, name) => deriveId(scope, name) });

/** Whatever a shooter may not be told is marked SECRET. */
async function fullDay(site, file, shooterId) {
  const shoot = await site.plan({ type: 'event', title: shooterId ? 'Wedding' : 'SECRET job' });
  const ids = idsIn(shoot.id);
  const personId = deriveId(shoot.id, ids.worker);
  const change = { categoryId: ids.category, amount: 500, reason: 'SECRET cake', payer: 'client' };
  const actions = [
    step('location.add', { id: ids.location, name: 'Barn' }),
    ...[ids.block, ids.laterBlock].map((id) => step('block.add', { id })),
    ...[ids.filmed, ids.done, ids.carried].map((id) =>
      step('shot.add', { id, blockId: ids.block, label: '1', shooterId }),
    ),
    step('shot.add', { id: ids.shot, blockId: ids.laterBlock, label: '2', shooterId }),
    step('take.roll', { id: ids.take, shotId: ids.filmed }),
    step('camera.add', { id: ids.camera, name: 'SECRET camera' }),
    step('clip.addMany', {
      clips: [{ id: ids.clip, name: 'SECRET clip', camera: 'A', startedAt: shoot.time('09:00'), seconds: 5 }],
    }),
    step('booking.add', {
      id: ids.booking,
      personName: 'SECRET guest',
      email: 'guest@example.test',
      phone: '+1 213 555 0100',
      reachBy: 'both',
    }),
    ...[ids.category, ids.emptyCategory].map((id) => step('budgetCategory.add', { id, name: `SECRET ${id}` })),
    ...[ids.change, ids.decided].map((id) => step('budgetChange.request', { ...change, id })),
    step('budgetChange.decide', { id: ids.decided, decision: 'approved' }),
    step('release.add', { id: ids.release, signerName: 'SECRET walk-on' }),
    step('release.sign', {
      id: ids.signed,
      signerName: 'SECRET signer',
      terms: 'Yes.',
      consent: true,
      signature: file,
    }),
    step('delay.add', { id: ids.delay, minutes: 5, reason: 'client', note: 'SECRET' }),
    step('incident.add', { id: ids.incident, note: 'SECRET' }),
    step('attachment.add', { id: ids.attachment, name: 'SECRET map', file }),
    step('callsheet.send', { message: 'SECRET message' }),
    step('booking.add', { id: ids.client, personName: 'SECRET client', role: 'Client', email: 'client@example.test' }),
    step('booking.add', { id: ids.worker, personName: 'SECRET worker', email: 'worker@example.test' }),
    step('booking.checkIn', { id: ids.worker }),
    step('booking.checkOut', { ids: [ids.worker] }),
    step('person.edit', { id: personId, set: { dayRate: 60_000 } }),
    step('float.add', { id: ids.float, personId, amount: 500 }),
    step('announcement.send', { text: 'SECRET news', bookingIds: [ids.booking] }),
  ];
  await shoot.act('batch', { actions }, { by: 'owner' });
  const receipt = step('expense.send', { id: ids.receipt, personId, amount: 42, note: 'SECRET' }, shoot.id);
  await site.server.services.workspaceLogs.of(site.workspaceId).perform({ id: ids.worker, role: 'guest' }, receipt);
  await shoot.act('shot.finish', { id: ids.done }, { by: shooterId ? 'shooterA' : 'ad' });
  return shoot;
}

/** A record of every kind: on shooter A's day, on a day that is not theirs, and on a locked one. */
export async function stageProduction(site) {
  const file = await upload(site, await signature());
  const day = await fullDay(site, file, MEMBERS.shooterA.id);
  const [other, locked] = [await fullDay(site, file), await fullDay(site, file, MEMBERS.shooterA.id)];
  await day.act('shot.carryOver', { id: idsIn(day.id).carried, toShootId: (await site.plan({})).id });
  await locked.act('budgetChange.decide', { id: idsIn(locked.id).change, decision: 'rejected' }, { by: 'owner' });
  await locked.act('shoot.lock', { overrideWarnings: true }, { by: 'owner' });
  const late = step('booking.checkIn', { id: idsIn(locked.id).booking }, locked.id);
  await site.send('ad', { ...late, id: idsIn(locked.id).held });

  const workspace = idsIn('workspace');
  const actions = [
    step('contact.add', { id: workspace.contact, personName: 'SECRET contact' }),
    step('place.add', { id: workspace.place, name: 'SECRET place' }),
    step('project.add', { id: workspace.project, name: 'SECRET project' }),
    ...[
      ['scene.add', { id: workspace.scene, title: 'SECRET scene' }],
      ['sceneShot.add', { id: workspace.shot, sceneId: workspace.scene, label: 'SECRET shot' }],
      ...[workspace.person, workspace.otherPerson].map((id) => ['person.add', { id, name: 'SECRET person' }]),
      ['character.add', { id: workspace.character, name: 'SECRET character' }],
      ['projectLocation.add', { id: workspace.place, name: 'SECRET place' }],
      ['project.addDays', { days: [workspace.day, workspace.otherDay].map((id) => ({ id, date: '2026-11-01' })) }],
    ].map(([type, args]) => step(type, args, projectScope(workspace.project))),
    step('member.invite', { id: workspace.freelancer, email: FREELANCER, role: 'producer', projectIds: [] }),
    step('shotList.add', { id: workspace.shotList, name: 'SECRET list', scenes: SCENES }),
    step('deadlinePreset.save', { name: 'SECRET preset', limits: { ageBands: [] } }),
    step('member.invite', { id: workspace.removed, email: REMOVED, role: 'owner' }),
  ];
  await site.act('batch', { actions });
  await site.session(REMOVED);
  await site.act('member.remove', { id: workspace.removed });
  await createWorkspace(site.server.services, { ...COMPANY, name: 'Rival', ownerName: 'Rex', email: OUTSIDER });
  await site.mails();
  return {
    file,
    dayId: day.id,
    otherId: other.id,
    lockedId: locked.id,
    newId: randomUUID(),
    reportId: (await locked.day()).wrapReports.all()[0].id,
    send: (await day.day()).callsheetSends.all()[0],
    receiptId: (await day.day()).announcementReceipts.all()[0].id,
    messageId: (await day.day()).callsheetMessages.all()[0].id,
    presetId: (await site.call('owner', 'GET', '/workspace')).body.records.deadlinePresets[0].id,
  };
}

/** Every record and job of the site's workspace. */
export async function everythingIn({ database, server, workspaceId }) {
  await server.services.workspaceLogs.of(workspaceId).checkpointer.run();
  const names = (await database.db.collections()).map(({ collectionName }) => collectionName).sort();
  const kept = names.filter((name) => !['actionLog', 'counters', 'presence'].includes(name));
  return Promise.all(kept.map((name) => database.db.collection(name).find({ workspaceId }).sort('_id').toArray()));
}
