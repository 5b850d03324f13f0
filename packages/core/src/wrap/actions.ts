import { z } from 'zod';
import { defineAction, IdOnly } from '../actions/define-action';
import { Refusal } from '../actions/refusal';
import { membersWith } from '../members/access';
import { PRODUCERS } from '../members/roles';
import { Email } from '../records/fields';
import { wrapWarnings } from './warnings';
import { LockRequest, wrapMailJob, wrapReportJob } from './wrap-report';

export const lockShoot = defineAction({
  type: 'shoot.lock',
  allowed: PRODUCERS,
  final: true,
  afterLock: true,
  args: LockRequest,
  describe: () => 'Lock the day',
  apply(day, { overrideWarnings, sendTo }, { actor, now, office, newId, enqueue }) {
    const shootId = day.shoot.id;
    if (day.shoot.status === 'locked') return;
    const overrides = wrapWarnings(day).map(({ message }) => message);
    if (overrides.length > 0 && !overrideWarnings) throw new Refusal('warnings', overrides.join(' '), overrides);

    const recipients = [...new Set(sendTo ?? membersWith(office, PRODUCERS).map(({ email }) => email))];
    const number = day.wrapReports.size + 1;
    const report = day.wrapReports.add({
      id: newId('report'),
      number,
      lockedAt: now,
      lockedBy: actor.id,
      overrides,
      recipients,
      sentTo: [],
    });
    day.shoots.update(shootId, { status: 'locked', lockedAt: now });
    enqueue(wrapReportJob, { shootId, reportId: report.id });
  },
});

export const fileWrapReport = defineAction({
  type: 'wrapReport.file',
  allowed: ['system'],
  afterLock: true,
  args: IdOnly.extend({ pdfKey: z.string() }),
  describe: () => 'File the wrap report',
  apply(day, { id, pdfKey }, { enqueue }) {
    if (day.wrapReports.require(id).pdfKey) return;
    const { recipients } = day.wrapReports.update(id, { pdfKey });
    for (const to of recipients) enqueue(wrapMailJob, { shootId: day.shoot.id, reportId: id, to });
  },
});

export const markWrapReportSent = defineAction({
  type: 'wrapReport.markSent',
  allowed: ['system'],
  afterLock: true,
  args: IdOnly.extend({ to: Email }),
  describe: () => 'Send the wrap report',
  apply(day, { id, to }) {
    day.wrapReports.update(id, { sentTo: [...new Set([...day.wrapReports.require(id).sentTo, to])] });
  },
});
