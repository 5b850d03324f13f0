import { defineSystemAction } from '../actions';
import { defineAction, IdOnly } from '../actions/define-action';
import { notifyAll } from '../members';
import { PRODUCERS } from '../members/roles';
import { Flag } from '../records/fields';
import { Refusal } from '../records/refusal';
import type { MutableDay } from '../records/working-copy';
import { waitingDelivery } from './report-readers';
import { Recipient, ReportDelivery, ReportFiles, wrapMailJob } from './wrap-report';

const keyOf = ({ copy, to }: Recipient): string => `${copy} ${to}`;

function putDelivery(day: MutableDay, reportId: string, delivery: ReportDelivery): void {
  const report = day.wrapReports.require(reportId);
  const deliveries = new Map([...report.deliveries, delivery].map((each) => [keyOf(each), each]));
  const sentTo = delivery.status === 'sent' ? [...new Set([...report.sentTo, delivery.to])] : report.sentTo;
  day.wrapReports.update(reportId, { deliveries: [...deliveries.values()], sentTo });
}

/** For someone who was left out, or whose address was wrong. */
export const sendWrapReport = defineAction({
  type: 'wrapReport.send',
  allowed: PRODUCERS,
  final: true,
  afterLock: true,
  args: IdOnly.extend(Recipient.shape),
  describe: (_, { to }) => `Send the wrap report to ${to}`,
  apply(day, { id, ...recipient }, { workspace, enqueue }) {
    if (!day.wrapReports.require(id).pdfKey) throw new Refusal('blocked', 'That report has no PDF yet.');
    putDelivery(day, id, waitingDelivery(workspace, day.shoot, recipient));
    enqueue(wrapMailJob, { ...recipient, shootId: day.shoot.id, reportId: id });
  },
});

export const attachReportPdfs = defineSystemAction({
  type: 'wrapReport.attachPdfs',
  args: IdOnly.extend(ReportFiles.shape),
  describe: () => 'File the wrap report',
  apply(day, { id, ...files }, { enqueue }) {
    if (day.wrapReports.require(id).pdfKey) return;
    for (const { to, copy } of day.wrapReports.update(id, files).deliveries)
      enqueue(wrapMailJob, { to, copy, shootId: day.shoot.id, reportId: id });
  },
});

export const failWrapReport = defineSystemAction({
  type: 'wrapReport.fail',
  args: IdOnly,
  describe: () => 'Give up on the wrap report',
  apply: (day, { id }) => void day.wrapReports.update(id, { failed: true }),
});

export const noteDelivery = defineSystemAction({
  type: 'wrapReport.noteDelivery',
  args: IdOnly.extend({ ...ReportDelivery.shape, bounced: Flag.optional() }),
  describe: () => 'Mail the wrap report',
  apply(day, { id, bounced, ...outcome }, context) {
    const delivery = day.wrapReports.require(id).deliveries.find((each) => keyOf(each) === keyOf(outcome));
    if (!delivery || (delivery.status === 'sent') !== !!bounced) return;
    putDelivery(day, id, { ...outcome, ...(delivery.memberId && { memberId: delivery.memberId }) });
    if (outcome.status === 'failed' || (outcome.status === 'waiting' && !delivery.reason))
      notifyAll(PRODUCERS, day, context, {
        kind: 'report_problem',
        replaces: id,
        title: 'A wrap report has not gone',
        body: day.shoot.title,
      });
  },
});
