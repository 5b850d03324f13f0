import {
  type Board,
  type BoardStrip,
  castNumbersOf,
  charactersIn,
  dateIn,
  dayBreakLine,
  elementLines,
  formatDate,
  formatMinutes,
  formatPages,
  isolate,
  line,
  type Project,
  projectDayName,
  STRIP_COLOURS,
  stripboard,
  stripColour,
  type Workspace,
} from '@shootday/core';
import {
  type Column,
  type Content,
  columnsInUse,
  html,
  masthead,
  multiline,
  type Paperwork,
  paperwork,
  tableSection,
} from '../layout';

export function projectPaper(
  workspace: Workspace,
  { details }: Project,
  kind: string,
  body: Content,
  detail?: string,
): Paperwork {
  const name = workspace.projects.get(details.id)?.name;
  return paperwork(workspace.settings, `${kind}: ${name}`, [
    masthead(workspace.settings.name, { title: name, billing: details }, kind, detail),
    body,
  ]);
}

/** A schedule is printed many times, and the crew must tell the latest. */
const asOf = ({ settings }: Workspace, now: number): string => `As of ${formatDate(dateIn(now, settings.timeZone))}`;

function byDay({ days, owed, unscheduled }: Board, columns: Column<BoardStrip>[]): Content {
  const strips = [...days.flatMap((each) => each.strips), ...owed, ...unscheduled];
  if (strips.length === 0) return html`<p>The project has no scenes yet.</p>`;
  const used = columnsInUse(strips, columns);
  return [
    days.map((each) => tableSection(line(projectDayName(each.day), dayBreakLine(each)), each.strips, used)),
    tableSection('Owed', owed, used),
    tableSection('Unscheduled', unscheduled, used),
  ];
}

function stripColumns(project: Project, cast: Column<BoardStrip>): Column<BoardStrip>[] {
  return [
    { head: 'Sc.', width: 1.4, cell: ({ scene, isPart }) => html`<b>${scene.number}</b>${isPart && ' pt'}` },
    {
      head: 'I/E, D/N',
      width: 2.6,
      optional: true,
      cell: ({ scene }) =>
        (scene.setting ?? scene.timeOfDay) &&
        html`<p style="background:${STRIP_COLOURS[stripColour(scene)]}">${scene.setting} ${scene.timeOfDay}</p>`,
    },
    {
      head: 'Set',
      width: 9,
      cell: ({ scene: { title = '', synopsis } }) =>
        html`<p><b>${isolate(title)}</b></p>${synopsis && html`<p>${multiline(synopsis)}</p>`}`,
    },
    {
      head: 'Location',
      width: 3.5,
      optional: true,
      cell: ({ scene }) => project.projectLocations.get(scene.locationId)?.name,
    },
    cast,
    { head: 'Pages', width: 1.6, right: true, cell: ({ pageEighths }) => pageEighths > 0 && formatPages(pageEighths) },
    { head: 'Time', width: 1.8, right: true, cell: ({ minutes }) => formatMinutes(minutes) },
  ];
}

export function oneLinerPaperwork(workspace: Workspace, project: Project, now: number): Paperwork {
  const columns = stripColumns(project, {
    head: 'Cast',
    width: 3,
    optional: true,
    cell: (strip) => castNumbersOf(project, [strip]).join(', '),
  });
  return projectPaper(workspace, project, 'One-liner', byDay(stripboard(project, now), columns), asOf(workspace, now));
}

export function shootingSchedulePaperwork(workspace: Workspace, project: Project, now: number): Paperwork {
  const lines = (texts: string[]): Content => texts.length > 0 && multiline(texts.join('\n'));
  const columns = stripColumns(project, {
    head: 'Cast',
    width: 4,
    optional: true,
    cell: ({ scene }) => lines(charactersIn(project, scene).map(({ number, name }) => `${number} ${isolate(name)}`)),
  }).concat({ head: 'Elements', width: 6, optional: true, cell: ({ scene }) => lines(elementLines(scene.elements)) });
  return projectPaper(
    workspace,
    project,
    'Shooting schedule',
    byDay(stripboard(project, now), columns),
    asOf(workspace, now),
  );
}
