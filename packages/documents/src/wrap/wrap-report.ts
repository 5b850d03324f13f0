import {
  clockChangeNote,
  type Day,
  dayLabel,
  daySummary,
  formatDate,
  isolate,
  keyCounts,
  keyTimes,
  line,
  memberName,
  REPORT_COPY_LABELS,
  type ReportCopy,
  type SceneProgress,
  type Shoot,
  type Workspace,
  type WrapReport,
} from '@shootday/core';
import { coverageSection } from '../coverage/report-section';
import { deadlinesSection } from '../deadlines/report-section';
import {
  type Content,
  figures,
  html,
  masthead,
  type Paperwork,
  paperClock,
  paperMoment,
  paperwork,
  tableSection,
} from '../layout';
import { budgetSections, clientChangesSection } from './budget-sections';
import { delaysSection, incidentsSection, progressSection, shotsSection } from './day-sections';
import { peopleSections, releasesSection } from './people-sections';
import { CHART_CSS, planAgainstActual } from './plan-against-actual';
import type { ReportContext } from './report-context';

const CSS = `${CHART_CSS}
.sheet .aside { margin-top: 3px; font-size: 8px; }
.sheet .sum { margin-top: 3px; }
.sheet .counts { margin-top: 6px; }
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
  const zone = `Times are set time (${shoot.timeZone}). ${clockChangeNote(day) ?? ''}`.trim();
  if (!report) return `A preview: the day may still change. ${zone}`;
  const replaces =
    report.number > 1 ? ` The day was reopened after report ${report.number - 1}, and this one replaces it.` : '';
  return `Locked ${paperMoment(workspace.settings, shoot)(report.lockedAt)} by ${isolate(memberName(workspace, report.lockedBy))}.${replaces} ${zone}`;
}

/** All that stays inside the production. */
function ownSections(context: ReportContext, report: WrapReport | undefined): Content {
  const { workspace, day } = context;
  return [
    coverageSection(workspace, day),
    delaysSection(context),
    incidentsSection(context),
    deadlinesSection(workspace, day),
    tableSection('Warnings overridden at the lock', report?.overrides ?? [], [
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
  const summary = daySummary(day);
  const kind = line(settings.name, 'Daily production report', copy !== 'full' && REPORT_COPY_LABELS[copy]);
  const body = [
    masthead(kind, shoot, reportName(report), line(formatDate(shoot.date, 'long'), dayLabel(shoot))),
    figures(keyTimes(summary, context.clock)),
    html`<div class="counts">${figures(keyCounts(summary))}</div><p class="aside">${provenance(context, report)}</p>`,
    progress && progressSection(context, progress),
    planAgainstActual(context),
    shotsSection(context),
    copy === 'client' && clientChangesSection(context),
    copy === 'full' && ownSections(context, report),
  ];
  return paperwork(settings, wrapReportTitle(shoot, report, copy), body, CSS);
}
