import {
  approvedTake,
  blockTitle,
  type Day,
  dayLabel,
  daySummary,
  formatDate,
  generalCall,
  line,
  memberName,
  type Office,
  orderedBookings,
  orderedShots,
  SHOT_STATUS_LABELS,
  type Shoot,
  takesOf,
  type WrapReport,
  workBlocks,
} from '@shootday/core';
import { figures, html, isolate, type Paperwork, paperClock, paperwork, tableSection } from '../layout';

export function wrapReportTitle(shoot: Shoot, { number }: WrapReport): string {
  return `Wrap report${number > 1 ? ` ${number}` : ''}: ${shoot.title}, ${formatDate(shoot.date)}`;
}

export function wrapReportPaperwork(office: Office, day: Day, report: WrapReport): Paperwork {
  const { shoot } = day;
  const clock = paperClock(office.workspace, shoot);
  const summary = daySummary(day);
  return paperwork(office.workspace, wrapReportTitle(shoot, report), [
    html`<div class="masthead"><div><p class="label">${office.workspace.name}</p><h1>${shoot.title}</h1></div><div class="right"><p class="figure">Wrap report ${report.number}</p><p>${line(formatDate(shoot.date, 'long'), dayLabel(shoot))}</p></div></div>`,
    figures([
      ['Call', clock(generalCall(day))],
      ['First shot', clock(summary.firstShot)],
      ['Camera wrap', clock(summary.cameraWrap)],
      ['Planned wrap', clock(shoot.wrapTime)],
      ['Shots done', `${summary.shots.done.length} of ${day.shots.size}`],
      ['Takes', summary.takes],
    ]),
    tableSection('Schedule', workBlocks(day), [
      { head: 'Block', width: 4, cell: blockTitle },
      { head: 'Planned', width: 1, cell: (block) => clock(block.originalStart ?? block.plannedStart) },
      { head: 'Started', width: 1, cell: (block) => clock(block.actualStart) },
      { head: 'Ended', width: 1, cell: (block) => !block.endInferred && clock(block.actualEnd) },
    ]),
    tableSection('Shots', orderedShots(day), [
      { head: 'Shot', width: 1, cell: (shot) => shot.label },
      { head: 'Description', width: 3, optional: true, cell: (shot) => shot.description },
      { head: 'Status', width: 1, cell: (shot) => SHOT_STATUS_LABELS[shot.status] },
      { head: 'Takes', width: 1, cell: (shot) => takesOf(day, shot.id).length },
      { head: 'Approved take', width: 1, cell: (shot) => approvedTake(day, shot.id)?.number },
    ]),
    tableSection('People', orderedBookings(day), [
      { head: 'Name', width: 3, cell: (booking) => isolate(booking.personName) },
      { head: 'Role', width: 3, cell: (booking) => booking.role },
      { head: 'Call', width: 1, cell: (booking) => clock(booking.callTime) },
      { head: 'In', width: 1, cell: (booking) => clock(booking.checkedInAt) },
    ]),
    tableSection('Warnings overridden', report.overrides, [{ head: 'Warning', width: 1, cell: (warning) => warning }]),
    html`<h2>Locked</h2><p>${clock(report.lockedAt)} by ${isolate(memberName(office, report.lockedBy))}. Times are set time (${shoot.timeZone}).</p>`,
  ]);
}
