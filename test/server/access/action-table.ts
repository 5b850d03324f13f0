// Written from the access rules, and never from the server's own tables: a new action must be added here.

import { deriveId, projectScope } from '@shootday/core';

export const SCENES = [{ title: 'Vows', minutes: 5, shots: [{ label: 'Rings', plannedMinutes: 5, mustGet: true }] }];

/** Only a guest's page or the server's own jobs send these. */
export const NO_MEMBER_SENDS = `
  budgetChange.answer callsheet.answer callsheet.markOpened callsheet.recordDelivery member.add workspace.create
  budgetChange.noteMail member.endSignIn callsheet.recordBounce location.recordLookUp weather.record
  callsheet.recordText callsheet.recordReply release.noteReply workspace.noteTextProvider
  announcement.recordDelivery announcement.recordReply
  budgetChange.noteClientMail expense.send timeCard.answer timeCard.recordDelivery
  person.eraseFromDay person.eraseFromWorkspace shoot.forgetSample shoot.markSample
  release.attachPdf release.noteMail release.rejectSignature release.resume release.signByLink
  callsheet.recordTestFailure member.noteInvitation restore.apply restore.hold
  clip.matchAll wrapReport.fail wrapReport.attachPdfs wrapReport.noteDelivery`.match(/\S+/g);

/**
 * Each action under those who may send it, with arguments that apply. `ids` are the day's records and `workspace` the
 * workspace's. `$on` names another scope, and `$after` an action that must come first.
 */
export function actionTable({ ids, workspace, members, dayId, otherId, lockedId, newId, file, at, ...staged }) {
  const edit = (id, set) => ({ id, set });
  const inProject = (args) => ({ ...args, $on: projectScope(workspace.project) });
  return {
    owners: {
      'workspace.edit': edit(staged.workspaceId, { name: 'New' }),
      'member.invite': { id: newId, email: 'new@example.test', role: 'owner' },
      'shooter.invite': { id: ids.booking, by: 'mail' },
      'member.edit': edit(members.shooterA.id, { role: 'owner' }),
      'member.inviteAgain member.remove member.signOut': { id: members.shooterC.id },
    },
    producers: {
      'budgetCategory.add': { id: newId, name: 'New' },
      'budgetCategory.addStarterSet': { set: 'simple' },
      'budgetCategory.edit': edit(ids.category, { planned: 1 }),
      'budgetCategory.remove': { id: ids.emptyCategory },
      'budgetChange.decide': { id: ids.change, decision: 'approved' },
      'budgetChange.reverse': { id: ids.decided },
      'budgetChange.mailClient': { id: ids.decided, personId: deriveId(dayId, ids.client) },
      'budgetLine.add': { id: newId, category: 'New' },
      'budgetLine.edit': edit(ids.category, { rate: 1 }),
      'budgetLine.remove': { id: ids.category },
      'budgetLine.moveToProject': inProject({ shootId: workspace.day }),
      'projectCategory.add': inProject({ id: newId, name: 'New' }),
      'projectCategory.remove': inProject({ id: newId, $after: 'projectCategory.add' }),
      'projectCategory.edit': edit(ids.category, { name: 'New' }),
      'float.add': inProject({ id: newId, personId: workspace.person, amount: 1 }),
      'float.edit': edit(ids.float, { amount: 9 }),
      'float.topUp float.return float.remove': { id: ids.float, amount: 1 },
      'expense.accept expense.decline': { id: ids.receipt, categoryId: ids.category },
      'expense.repay': { repaid: [] },
      'timeCard.send timeCard.approve deadlines.fillOvertimeRate': { ids: [ids.worker] },
      'timeCard.withdrawApproval': { id: ids.worker, $after: 'timeCard.approve' },
      'releaseTerms.set': { kind: 'adult', text: 'I allow the filming, and I am owed nothing for it.' },
      'shoot.lock': { overrideWarnings: true, $on: lockedId },
      'person.merge': inProject({ id: workspace.person, intoId: workspace.otherPerson }),
      'person.split': inProject({ id: workspace.person, newId, shootIds: [workspace.day] }),
      'shoot.reopen': { $on: lockedId },
      'shoot.discard shoot.remove': { $on: newId, $after: 'shoot.create' },
      'heldAction.apply heldAction.dismiss': { id: staged.heldId, $on: lockedId, $after: 'shoot.reopen' },
      'wrapReport.send': { id: staged.reportId, to: 'new@example.test', copy: 'full', $on: lockedId },
    },
    staff: {
      'shoot.create': { title: 'New', date: '2026-10-20', wrapTime: '2026-10-21T01:00:00Z', $on: newId },
      'shoot.duplicate': { fromShootId: dayId, date: '2026-10-20', $on: newId },
      'shoot.edit': edit(dayId, { type: 'production' }),
      'shoot.archive shoot.restore schedule.sortByTime deadlines.usePreset': {},
      'shoot.setProject': { projectId: workspace.project, $on: workspace.day },
      'shoot.rescue': { loseShotIds: [ids.shot], $after: 'shoot.edit' },
      'deadlines.edit': edit(dayId, { graceMinutes: 3 }),
      'deadlinePreset.save': { name: 'New', limits: { ageBands: [] } },
      'deadlinePreset.remove': { id: staged.presetId },
      'location.add place.add project.add': { id: newId, name: 'New' },
      'location.edit': edit(ids.location, { name: 'New' }),
      'location.remove': { id: ids.location },
      'block.add': { id: newId, locationId: ids.location },
      'block.edit block.retime': edit(ids.laterBlock, { plannedMinutes: 7 }),
      'block.correctTimes': edit(ids.block, { actualEnd: at }),
      'block.start block.remove': { id: ids.laterBlock },
      'block.moveUp': { id: newId, $after: 'block.add' },
      'block.record': { id: ids.laterBlock, start: at },
      'block.end': { id: ids.block },
      'block.extend': { id: ids.block, minutes: 5 },
      'schedule.reorder schedule.takeOut': { ids: [ids.laterBlock] },
      'plan.moveScenes': { ids: [ids.laterBlock], toShootId: otherId },
      'plan.moveShots': { ids: [ids.shot], toShootId: otherId },
      'shot.edit': edit(ids.shot, { label: 'New' }),
      'shot.start shot.moveOn shot.drop shot.remove': { id: ids.shot },
      'shot.move': { id: ids.shot, blockId: ids.block },
      'shot.extend': { id: ids.shot, minutes: 5 },
      'shot.carryOver': { id: ids.shot, toShootId: otherId },
      'shot.bringBack': { id: ids.carried },
      'shot.assign': { id: ids.shot, shooterId: members.shooterB.id },
      'shot.share': { ids: [ids.shot], shooterId: members.shooterB.id },
      'shot.assignMany': { shots: [{ id: ids.shot, shooterId: members.shooterB.id }] },
      'shotList.add': { id: newId, name: 'New', scenes: SCENES },
      'shotList.remove': { id: workspace.shotList },
      'take.roll': { id: newId, shotId: ids.shot },
      'take.cut take.approve take.mark': { id: ids.take },
      'take.flag': { id: ids.take, flag: 'pickup' },
      'camera.add': { id: newId, name: 'New' },
      'camera.carryOn': { fromShootId: dayId, $on: workspace.day },
      'camera.edit': edit(ids.camera, { name: 'New' }),
      'camera.remove camera.changeCard camera.sitOut camera.setCounter': { id: ids.camera, clip: 'C0002' },
      'camera.correctTake': { id: ids.camera, takeId: ids.take },
      'clip.addMany': { clips: [{ id: newId, name: 'New', camera: 'A', startedAt: at, seconds: 5 }] },
      'clip.removeMany clip.setCamera': { ids: [ids.clip], camera: 'New' },
      'clip.match': { id: ids.clip, takeId: ids.take },
      'take.edit': edit(ids.take, { note: 'New' }),
      'booking.add': { id: newId, personName: 'New', locationId: ids.location, blockIds: [ids.block] },
      'booking.edit booking.correct booking.replace': edit(ids.booking, { role: 'New' }),
      'booking.merge booking.keepApart': { id: ids.booking, otherId: newId, $after: 'booking.add' },
      'shooter.add shooter.remove': { id: members.shooterB.id },
      'booking.correctTimes': edit(ids.booking, { checkedInAt: at }),
      'booking.checkIn booking.cancelCheckIn booking.markAbsent booking.remove': { id: ids.booking },
      'booking.checkOut addressBook.remember': { ids: [ids.booking], $after: 'booking.checkIn' },
      'import.check': { seenIds: [] },
      'callsheet.send callsheet.sendTest callsheet.remind callsheet.retry': { to: 'everyone' },
      'callsheet.callOff callsheet.putBackOn': {},
      'callsheet.confirmByPhone': { id: ids.booking },
      'callsheet.markTexted': { id: staged.send?.id, textId: staged.send?.text.id },
      'announcement.send': { text: 'New' },
      'announcement.markTexted': { id: staged.receiptId },
      'callsheet.moveCalls': { minutes: 30, bookingIds: [ids.booking] },
      'callsheet.withdrawMessage': { id: staged.messageId },
      'booking.resetCall': { id: ids.booking },
      'attachment.add': { id: newId, name: 'New', file, bookingIds: [ids.booking] },
      'attachment.edit': edit(ids.attachment, { name: 'New' }),
      'attachment.remove': { id: ids.attachment },
      'callsheet.note': { kind: 'general', text: 'New' },
      'release.add release.showQr': { id: newId, bookingId: ids.booking, takeId: ids.take },
      'release.invite': { id: newId, bookingId: ids.booking, email: 'new@example.test' },
      'release.sign': {
        id: newId,
        bookingId: ids.booking,
        signerName: 'A',
        terms: 'A',
        consent: true,
        signature: file,
      },
      'release.markTexted': { id: ids.release, generation: 0 },
      'release.remove': { id: ids.release },
      'release.confirmSigner': { id: ids.signed, samePerson: false },
      'release.sendCopy': { id: ids.signed, email: 'new@example.test' },
      'release.void': { id: ids.signed, reason: 'New' },
      'budgetChange.request': { id: newId, categoryId: ids.category, amount: 1, reason: 'New' },
      'budgetChange.withdraw budgetChange.mailAgain': { id: newId, $after: 'budgetChange.request' },
      'expense.add': { id: newId, categoryId: ids.category, floatId: ids.float, amount: 1 },
      'expense.remove': { id: newId, $after: 'expense.add' },
      'expense.edit': { ...edit(newId, { amount: 2 }), $after: 'expense.add' },
      'booking.logBreaks': { ids: [ids.booking], meals: [] },
      'delay.add': { id: newId, minutes: 5, reason: 'client', blockId: ids.block, shotId: ids.shot },
      'delay.edit': edit(ids.delay, { minutes: 9 }),
      'delay.remove delay.discardDraft': { id: ids.delay },
      'incident.add': { id: newId, note: 'New' },
      'incident.edit': edit(ids.incident, { note: 'New' }),
      'incident.remove': { id: ids.incident },
      'contact.add': { id: newId, personName: 'New' },
      'contact.edit': edit(workspace.contact, { role: 'New' }),
      'contact.remove': { id: workspace.contact },
      'place.edit': edit(workspace.place, { name: 'New' }),
      'place.remove': { id: workspace.place },
      'project.edit': edit(workspace.project, { name: 'New' }),
      'project.remove': { id: workspace.project },
      'project.editDetails': inProject(edit(workspace.project, { client: 'New' })),
      'project.addDays': inProject({ days: [{ id: newId, date: '2026-10-20' }] }),
      'person.add character.add projectLocation.add scene.add': inProject({ id: newId, name: 'New' }),
      'person.edit person.correct person.replace': inProject(edit(workspace.person, { name: 'New' })),
      'person.remove': inProject({ id: workspace.person }),
      'person.book': inProject({ ids: [workspace.person] }),
      'character.edit': inProject(edit(workspace.character, { name: 'New' })),
      'character.remove': inProject({ id: workspace.character }),
      'projectLocation.edit': inProject(edit(workspace.place, { name: 'New' })),
      'projectLocation.addForSets': inProject({}),
      'projectLocation.remove': inProject({ id: workspace.place }),
      'scene.edit': inProject(edit(workspace.scene, { synopsis: 'New' })),
      'scene.remove scene.move scene.cast': inProject({ id: workspace.scene, toShootId: workspace.day, cast: ['New'] }),
      'scene.setScript scene.tag scene.untag': inProject({
        id: workspace.scene,
        text: 'New',
        kind: 'prop',
        name: 'New',
      }),
      'scene.reorder': inProject({ ids: [workspace.scene] }),
      'scene.split': inProject({
        id: workspace.scene,
        fromShootId: workspace.day,
        toShootId: workspace.otherDay,
        $after: 'scene.move',
      }),
      'schedule.orderScenes schedule.retime cast.standDown': { sceneIds: [], starts: [] },
      'project.checkUnchanged': inProject({ days: [], scenes: [] }),
      'sceneShot.add': inProject({ id: newId, sceneId: workspace.scene, label: 'New' }),
      'sceneShot.edit': inProject(edit(workspace.shot, { label: 'New' })),
      'sceneShot.remove': inProject({ id: workspace.shot }),
    },
    everyone: {
      'shot.add': { id: newId, blockId: ids.block, label: 'New' },
      'shot.finish': { id: ids.shot },
      'shot.reopen': { id: ids.done },
      'shot.note': { id: ids.shot, notes: 'New' },
      'announcement.acknowledge': { id: newId },
      'member.setPushToken': { pushToken: 'New' },
    },
  };
}

/** Anyone may send these, which are tried around every action above. */
export const WRAPPERS = ['batch', 'undo', 'retime'];

/** Status, decisions, authorship, file keys and where a record belongs. */
export const NOBODY_TYPES = `
  _id workspaceId shootId version removed broughtBack sample status lockedAt lockedBy archived discarded unroundedAmounts
  shooterIds authUserId uninvited personIds sharedWithIds textProvider textedBy textByHand acknowledgedAt misaddressed
  signInGeneration endedSignInIds approved extraMinutes doneBy doneAt carriedToShootId checkInCancelledAt requestedBy decidedBy decidedAt
  correctsId notedBy witness signedAt receivedAt method ipAddress linkGeneration voidedBy erasedAt confirmedBy
  addedBy repaid corrections overageNumber clientMail isClient billing
  replacesId acceptedFor copyTo signatureKey guardianSignatureKey photoKey pdfKey pdfSha256`.match(/\S+/g);
