import {
  approvedTake,
  blockTitle,
  DELAY_REASON_LABELS,
  editorLog,
  formatMinutes,
  INCIDENT_KIND_LABELS,
  isolate,
  line,
  memberName,
  shotOutcome,
  sortBy,
  sum,
} from '@shootday/core';
import { type Content, html, multiline, tableSection } from '../layout';
import type { ReportContext } from './report-context';

export function shotsSection({ day, clock }: ReportContext): Content {
  return tableSection('Shots', editorLog(day).shots, [
    { head: 'Scene', width: 3, cell: ({ scene }) => scene },
    {
      head: 'Shot',
      width: day.shots.all().some(({ label }) => label.length > 6) ? 5 : 1.4,
      cell: ({ shot }) => html`<b>${shot.label}</b>`,
    },
    { head: 'Description', width: 6, optional: true, cell: ({ shot }) => shot.description },
    {
      head: 'Outcome',
      width: 4,
      cell: ({ shot }) =>
        line(
          shotOutcome(shot),
          shot.addedOnSet && 'added on set',
          shot.mustGet && shot.status !== 'done' && 'must get',
        ),
    },
    { head: 'Done at', width: 1.8, optional: true, cell: ({ shot }) => shot.status === 'done' && clock(shot.doneAt) },
    {
      head: 'Takes',
      width: 1.3,
      right: true,
      optional: true,
      cell: ({ shot }) => day.takes.where('shotId', shot.id).length || '',
    },
    {
      head: 'Approved',
      width: 1.9,
      right: true,
      optional: true,
      cell: ({ shot }) => approvedTake(day, shot.id)?.number,
    },
  ]);
}

export function delaysSection({ day, clock }: ReportContext): Content {
  const delays = sortBy(day.delays.all(), ({ at }) => at);
  return tableSection(`Delays: ${formatMinutes(sum(delays, ({ minutes }) => minutes))} in all`, delays, [
    { head: 'Noted', width: 1, cell: ({ at }) => clock(at) },
    { head: 'Lost', width: 1, right: true, cell: ({ minutes }) => formatMinutes(minutes) },
    { head: 'Reason', width: 2, cell: ({ reason }) => DELAY_REASON_LABELS[reason] },
    {
      head: 'During',
      width: 2,
      optional: true,
      cell({ blockId, shotId }) {
        const block = day.blocks.get(blockId);
        return line(block && blockTitle(block), day.shots.get(shotId)?.label);
      },
    },
    { head: 'Note', width: 5, cell: ({ note }) => note },
  ]);
}

export function incidentsSection({ workspace, day, clock }: ReportContext): Content {
  return tableSection(
    'Incidents',
    sortBy(day.incidents.all(), ({ at }) => at),
    [
      { head: 'Noted', width: 1, cell: ({ at }) => clock(at) },
      { head: 'Kind', width: 1.5, cell: ({ kind }) => INCIDENT_KIND_LABELS[kind] },
      { head: 'What happened', width: 6.5, cell: ({ note }) => multiline(note) },
      { head: 'Noted by', width: 2, cell: ({ notedBy }) => isolate(memberName(workspace, notedBy)) },
    ],
  );
}
