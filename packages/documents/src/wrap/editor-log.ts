import {
  clipNames,
  clipsOfTake,
  DAY_EXPORTS,
  type Day,
  type DayExport,
  dayLabel,
  editorLog,
  exportFormat,
  FOOTAGE_EXPORTS,
  type FootageExport,
  formatDate,
  formatStopwatch,
  type LoggedShot,
  type LoggedTake,
  line,
  type Shoot,
  shotOutcome,
  takeLength,
  takeVerdict,
  type Workspace,
} from '@shootday/core';
import {
  type Column,
  type Content,
  fileName,
  html,
  masthead,
  type Paperwork,
  paperClock,
  paperwork,
  tableSection,
} from '../layout';

/** `of` is the day, or the name of the project. */
export function exportFileName(of: Shoot | string, name: DayExport | FootageExport): string {
  const subject = typeof of === 'string' ? of : `${of.date} ${of.title}`;
  return fileName(`${{ ...FOOTAGE_EXPORTS, ...DAY_EXPORTS }[name]} ${subject}`, exportFormat(name).extension);
}

export function editorLogPaperwork({ settings }: Workspace, day: Day): Paperwork {
  const { shoot } = day;
  const clock = paperClock(settings, shoot);
  const { shots, takes, owed } = editorLog(day);
  const marked = ({ take }: LoggedTake, text: Content): Content =>
    take.approved && text ? html`<b>${text}</b>` : text;
  const clipsOf = ({ take }: LoggedTake): string =>
    line(clipNames(day, take).join(', '), clipsOfTake(day, take)[0]?.timecode);
  const opensShot = new Set(takes.filter(({ shot }, index) => shot !== takes[index - 1]?.shot));
  const shotColumns: Column<LoggedShot>[] = [
    { head: 'Scene', width: 2, cell: ({ scene }) => scene },
    { head: 'Shot', width: 5, cell: ({ shot }) => html`<b>${shot.label}</b> ${shot.description}` },
    {
      head: 'Outcome',
      width: 2,
      cell: ({ shot }) =>
        line(shotOutcome(shot), shot.status === 'done' ? clock(shot.doneAt) : shot.mustGet && 'must get'),
    },
  ];
  return paperwork(settings, `Editor’s log: ${shoot.title}, ${formatDate(shoot.date)}`, [
    masthead(settings.name, shoot, 'Editor’s log', line(formatDate(shoot.date, 'long'), dayLabel(shoot))),
    takes.length > 0
      ? html`<p>Times and lengths come from the phone that logged each take, in set time. ${day.clips.size > 0 ? 'Timecode is that of each take’s first clip.' : 'They are not camera timecode.'}</p>`
      : html`<p>No takes were logged.</p>`,
    tableSection('Takes', takes, [
      { head: 'Scene', width: 2, cell: (row) => opensShot.has(row) && row.scene },
      {
        head: 'Shot',
        width: 3.6,
        cell: (row) => html`<b>${row.shot.label}</b> ${opensShot.has(row) && row.shot.description}`,
      },
      { head: 'Take', width: 0.9, right: true, cell: (row) => marked(row, row.take.number) },
      { head: 'Verdict', width: 1.7, cell: (row) => marked(row, takeVerdict(row.take)) },
      { head: 'Clips', width: 3.8, optional: true, cell: (row) => marked(row, clipsOf(row)) },
      { head: 'Phone time', width: 1.7, cell: ({ take }) => clock(take.rolledAt) },
      {
        head: 'Length',
        width: 1.2,
        right: true,
        cell: ({ take }) => take.cutAt && formatStopwatch(takeLength(take, 0)),
      },
      { head: 'Notes', width: 3, optional: true, cell: ({ notes }) => notes },
    ]),
    tableSection(
      'Done, with no takes logged',
      shots.filter(({ shot }) => shot.status === 'done' && day.takes.where('shotId', shot.id).length === 0),
      shotColumns,
    ),
    tableSection('Shots owed', owed, shotColumns),
  ]);
}
