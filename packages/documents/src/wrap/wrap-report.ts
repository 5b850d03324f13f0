import {
  clockChangeNote,
  type Day,
  dayLabel,
  formatDate,
  isolate,
  line,
  memberName,
  REPORT_COPY_LABELS,
  type ReportCopy,
  type SceneProgress,
  type Shoot,
  type Workspace,
  type WrapReport,
  zoneName,
} from '@shootday/core';
import { coverageSection } from '../coverage/report-section';
import { deadlinesSection } from '../deadlines/report-section';
import {
  type Content,
  factTable,
  figures,
  html,
  masthead,
  type Paperwork,
  paperClock,
  paperMoment,
  paperwork,
  section,
  tableSection,
} from '../layout';
import { budgetSections, clientChangesSection } from './budget-sections';
import { delaysSection, incidentsSection, shotsSection } from './day-sections';
import { peopleSections, releasesSection } from './people-sections';
import { CHART_CSS, planAgainstActual } from './plan-against-actual';
import type { ReportContext } from './report-context';
import { type ReportSummary, reportSummary } from './summary';

const CSS = `${CHART_CSS}
.sheet .aside { margin-top: 3px; font-size: 8px; }
.sheet .sum { margin-top: 3px; }
.sheet .headline { margin: 6px 0 8px; font-size: 13px; font-weight: 700; }
.sheet .counts { margin-top: 4px; }
.sheet td .label { font-size: 7.5px; letter-spacing: 0.2px; }
`;

/** Without a report, it is the preview of a day that is not locked. */
function reportName(report: WrapReport | undefined): string {
  return `Wrap report${report ? (report.number > 1 ? ` ${report.number}` : '') : ' preview'}`;
}

export function wrapReportTitle(shoot: Shoot, report: WrapReport | undefined, copy: ReportCopy = 'full'): string {
  const whose = copy === 'full' ? '' : ` (${REPORT_COPY_LABELS[copy].toLowerCase()})`;
  return `${reportName(report)}${whose}: ${shoot.title}, ${formatDate(shoot.date)}`;
}

function provenance({ workspace, day }: ReportContext, report: WrapReport | undefined): string {
  const { shoot } = day;
  const zone = `Times are local to the set (${zoneName(shoot.timeZone)}). ${clockChangeNote(day) ?? ''}`.trim();
  if (!report) return `A preview: the day may still change. ${zone}`;
  const replaces =
    report.number > 1 ? ` The day was reopened after report ${report.number - 1}, and this one replaces it.` : '';
  return `Locked ${paperMoment(workspace.settings, shoot)(report.lockedAt)} by ${isolate(memberName(workspace, report.lockedBy))}.${replaces} ${zone}`;
}

function summarySections({ headline, times, scenes, shots, money, owed }: ReportSummary): Content {
  const work = [scenes, shots].filter(({ length }) => length > 0);
  return [
    html`<p class="headline">${headline}</p>`,
    times.length > 0 && figures(times),
    work.length > 0 &&
      section(
        'What was shot',
        work.map((facts) => html`<div class="counts">${figures(facts)}</div>`),
      ),
    money.length > 0 && section('Money', figures(money)),
    section('Still owed', owed.length > 0 ? factTable(owed) : html`<p>No scene or shot is left from this day.</p>`),
  ];
}

/** All that stays inside the production. */
function ownSections(context: ReportContext, report: WrapReport | undefined): Content {
  const { workspace, day } = context;
  return [
    coverageSection(workspace, day),
    delaysSection(context),
    incidentsSection(context),
    deadlinesSection(workspace, day),
    tableSection('Still open when the day was locked', report?.overrides ?? [], [
      { head: 'Warning', width: 1, cell: (warning) => warning },
    ]),
    budgetSections(context),
    releasesSection(context, report?.lockedAt),
    peopleSections(context),
  ];
}

/** The daily production report. */
export function wrapReportPaperwork(
  workspace: Workspace,
  day: Day,
  report: WrapReport | undefined,
  copy: ReportCopy = 'full',
  progress: SceneProgress | undefined = report?.progress,
): Paperwork {
  const { settings } = workspace;
  const { shoot } = day;
  const context = { workspace, day, clock: paperClock(settings, shoot) };
  const kind = line(settings.name, 'Daily production report', copy !== 'full' && REPORT_COPY_LABELS[copy]);
  const body = [
    masthead(kind, shoot, reportName(report), line(formatDate(shoot.date, 'long'), dayLabel(shoot))),
    html`<p class="aside">${provenance(context, report)}</p>`,
    summarySections(reportSummary(context, copy, progress)),
    planAgainstActual(context),
    shotsSection(context),
    copy === 'client' && clientChangesSection(context),
    copy === 'full' && ownSections(context, report),
  ];
  return paperwork(settings, wrapReportTitle(shoot, report, copy), body, CSS);
}
