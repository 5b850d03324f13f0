import {
  BLOCK_TYPE_LABELS,
  type Block,
  blockTitle,
  type Day,
  dayLabel,
  daylight,
  formatDate,
  formatPages,
  generalCall,
  isLost,
  isolate,
  line,
  orderedBlocks,
  orderedBookings,
  placeOf,
  plannedEnd,
  planTotals,
  type Shot,
  shooterNames,
  shotsOf,
  type Workspace,
  workBlocks,
} from '@shootday/core';
import { isMealOrMove } from '../callsheet/schedule-sections';
import {
  type Column,
  type Content,
  columnsInUse,
  figures,
  html,
  masthead,
  multiline,
  type Paperwork,
  paperClock,
  paperwork,
  tableSection,
} from '../layout';

function planPaper({ settings }: Workspace, { shoot }: Day, kind: string, body: Content): Paperwork {
  const heading = masthead(settings.name, shoot, kind, line(formatDate(shoot.date, 'long'), dayLabel(shoot)));
  return paperwork(settings, `${kind}: ${shoot.title}, ${formatDate(shoot.date)}`, [heading, body]);
}

const plannedShots = (day: Day, block: Block): Shot[] => shotsOf(day, block.id).filter((shot) => !isLost(shot));

export function schedulePaperwork(workspace: Workspace, day: Day): Paperwork {
  const clock = paperClock(workspace.settings, day.shoot);
  const { sunrise, sunset } = daylight(day);
  const { scenes, pageEighths, shots } = planTotals([day]);
  const talent = orderedBookings(day).filter(({ isTalent }) => isTalent);
  // By character, so that a sheet left lying on set names no minor.
  const castOf = ({ id, cast }: Block): string[] =>
    cast ?? [...new Set(talent.flatMap(({ blockIds, role }) => (role && blockIds?.includes(id) ? role : [])))];

  return planPaper(workspace, day, 'Schedule', [
    figures([
      ['Crew call', clock(generalCall(day))],
      ['Wrap', clock(day.shoot.wrapTime)],
      ['Sunrise', clock(sunrise)],
      ['Sunset', clock(sunset)],
      ['Scenes', scenes],
      ['Pages', pageEighths ? formatPages(pageEighths) : ''],
      ['Shots', shots],
    ]),
    tableSection(
      'The day',
      orderedBlocks(day),
      [
        { head: 'Start', width: 8, cell: (block) => html`<b>${clock(block.plannedStart)}</b>` },
        { head: 'End', width: 8, cell: (block) => block.type !== 'wrap' && clock(plannedEnd(block)) },
        { head: 'Sc.', width: 5, optional: true, cell: (block) => block.sceneNumber },
        {
          head: 'What',
          width: 28,
          cell(block) {
            const kind = block.type !== 'scene' && BLOCK_TYPE_LABELS[block.type];
            const terms = line(
              kind !== blockTitle(block) && kind,
              block.fixed && 'Fixed time',
              block.mustEndBy && `Must end by ${clock(block.mustEndBy)}`,
              block.endsBySunset && 'Must end by sunset',
            );
            return html`<p><b>${isolate(blockTitle(block))}</b></p>${[terms, block.notes].map((text) => text && html`<p>${multiline(text)}</p>`)}`;
          },
        },
        { head: 'I/E, D/N', width: 10, optional: true, cell: (block) => line(block.setting, block.timeOfDay) },
        {
          head: 'Pages',
          width: 6,
          optional: true,
          right: true,
          cell: (block) => !!block.pageEighths && formatPages(block.pageEighths),
        },
        { head: 'Cast', width: 18, optional: true, cell: (block) => castOf(block).map(isolate).join(', ') },
        {
          head: 'Shots',
          width: 6,
          optional: true,
          right: true,
          cell: (block) => plannedShots(day, block).length || '',
        },
        { head: 'Location', width: 13, optional: true, cell: (block) => placeOf(day, block)?.name },
      ],
      (block) => isMealOrMove(block) && 'banner',
    ),
  ]);
}

/** `frames` holds each storyboard frame as a data URI, by its shot's id. */
export function shotListPaperwork(
  workspace: Workspace,
  day: Day,
  frames: ReadonlyMap<string, string | undefined>,
): Paperwork {
  const clock = paperClock(workspace.settings, day.shoot);
  const columns: Column<Shot>[] = [
    {
      head: 'Shot',
      width: 12,
      cell: (shot) => html`<p><b>${isolate(shot.label)}</b></p>${shot.mustGet && html`<p class="label">Must get</p>`}`,
    },
    {
      head: 'Frame',
      width: 18,
      optional: true,
      cell: ({ id }) =>
        frames.get(id) &&
        html`<img alt="" src="${frames.get(id)}" style="display:block;width:96px;height:54px;object-fit:contain">`,
    },
    {
      head: 'Description',
      width: 34,
      cell: (shot) =>
        [shot.description, shot.people, shot.notes, shot.lastChance && `Last chance ${clock(shot.lastChance)}`].map(
          (text) => text && html`<p>${multiline(text)}</p>`,
        ),
    },
    { head: 'Size', width: 7, optional: true, cell: (shot) => shot.size },
    { head: 'Movement', width: 11, optional: true, cell: (shot) => shot.movement },
    { head: 'Lens', width: 8, optional: true, cell: (shot) => shot.lens },
    {
      head: 'Shooter',
      width: 12,
      optional: true,
      cell: (shot) => shot.shooterId && shooterNames(workspace, day, shot),
    },
    { head: 'Min', width: 5, right: true, cell: (shot) => shot.plannedMinutes },
    { head: 'Done', width: 6, cell: () => '' },
  ];
  const used = columnsInUse(day.shots.all(), columns);
  const scenes = workBlocks(day).map((block) => {
    const { sceneNumber, setting, timeOfDay, plannedStart } = block;
    const heading = line(
      `${clock(plannedStart)}–${clock(plannedEnd(block))}`,
      sceneNumber && `Sc. ${sceneNumber}`,
      isolate(blockTitle(block)),
      setting,
      timeOfDay,
    );
    return tableSection(heading, plannedShots(day, block), used);
  });
  return planPaper(workspace, day, 'Shot list', scenes.some(Boolean) ? scenes : html`<p>No shots are planned.</p>`);
}
