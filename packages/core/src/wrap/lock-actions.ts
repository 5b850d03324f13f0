import { z } from 'zod';
import { defineAction, IdOnly } from '../actions/define-action';
import { PRODUCERS } from '../members/roles';
import { Id, Instant } from '../records/fields';
import { Refusal } from '../records/refusal';
import { hasBegun } from '../schedule/going-live';
import { line } from '../text';
import { toMs } from '../time';
import { applyHeld, decideHeld, tellOfApplied } from './decide-held';
import { LockRequest } from './lock-request';
import { deliveriesFor } from './report-readers';
import { type WrapWarning, wrapWarnings } from './warnings';
import { wrapReportJob } from './wrap-report';

// These are about the lock itself, so a lock never holds them.
const BY_PRODUCER = { allowed: PRODUCERS, final: true, afterLock: true };

function refuse(code: 'blocked' | 'warnings', warnings: WrapWarning[]): never {
  const reasons = warnings.map(({ message }) => message);
  throw new Refusal(code, reasons.join(' '), reasons);
}

export const lockShoot = defineAction({
  ...BY_PRODUCER,
  type: 'shoot.lock',
  args: LockRequest.extend({
    lastHeard: z.record(Id, Instant).default({}).describe('By member. The lock route fills it in.'),
  }),
  describe: () => 'Lock the day',
  apply(day, { overrideWarnings, lastHeard, ...request }, { actor, now, workspace, newId, enqueue }) {
    const shootId = day.shoot.id;
    if (day.shoot.status === 'locked') return;
    const heard = { workspace, actorId: actor.id, now: toMs(now), lastHeard: new Map(Object.entries(lastHeard)) };
    const warnings = wrapWarnings(day, heard).filter(({ weight }) => weight !== 'reminds');
    if (warnings.some(({ weight }) => weight === 'blocks')) refuse('blocked', warnings);
    if (overrideWarnings !== true && warnings.some(({ kind }) => !(overrideWarnings || []).includes(kind)))
      refuse('warnings', warnings);

    const report = day.wrapReports.add({
      id: newId('report'),
      number: day.wrapReports.size + 1,
      lockedAt: now,
      lockedBy: actor.id,
      overrides: warnings.map(({ message }) => message),
      deliveries: deliveriesFor(workspace, day.shoot, request),
      sentTo: [],
    });
    day.shoots.update(shootId, { status: 'locked', lockedAt: now });
    enqueue(wrapReportJob, { shootId, reportId: report.id });
  },
});

export const reopenShoot = defineAction({
  ...BY_PRODUCER,
  type: 'shoot.reopen',
  args: z.object({}),
  describe: () => 'Reopen the day',
  apply(day) {
    if (day.shoot.status !== 'locked') return;
    // A report is printed from the locked day, so the day must stand still until it has been.
    if (day.wrapReports.all().some(({ pdfKey, failed }) => !pdfKey && !failed))
      throw new Refusal('blocked', 'The wrap report is still being written. Try again in a moment.');
    day.shoots.update(day.shoot.id, { status: hasBegun(day) ? 'live' : 'planned', lockedAt: undefined });
  },
});

export const applyHeldAction = defineAction({
  ...BY_PRODUCER,
  type: 'heldAction.apply',
  args: IdOnly,
  describe: (day, { id }) => `Apply “${day.heldActions.require(id).summary}”`,
  apply(day, { id }, context) {
    if (day.shoot.status === 'locked') throw new Refusal('locked', 'Reopen the day first.');
    applyHeld(day, id, context);
  },
});

export const dismissHeldAction = defineAction({
  ...BY_PRODUCER,
  type: 'heldAction.dismiss',
  args: IdOnly,
  describe: (day, { id }) => `Dismiss “${day.heldActions.require(id).summary}”`,
  apply(day, { id }, context) {
    const held = decideHeld(day, id, 'dismissed');
    if (held.actor.role !== 'guest')
      context.notify([held.actor.id], {
        kind: 'held_change_dismissed',
        shootId: day.shoot.id,
        subjectId: id,
        title: 'The producer dismissed your change',
        body: line(held.summary.slice(0, 250), day.shoot.title),
        ...(held.actor.role === 'shooter' && { fitForShooter: true }),
      });
    tellOfApplied(day, held, context);
  },
});
