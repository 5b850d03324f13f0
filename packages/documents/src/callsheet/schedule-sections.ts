import {
  type Block,
  blockTitle,
  carriedFrom,
  contactOf,
  count,
  type Day,
  dayLabel,
  ELEMENT_LABELS,
  formatDate,
  formatMinutes,
  formatPages,
  generalCall,
  groupBy,
  isBackground,
  line,
  moveBetween,
  orderedBlocks,
  pagesText,
  placeOf,
  sum,
  type WorkspaceSettings,
  zoneName,
} from '@shootday/core';
import { type Column, type Content, html, multiline, paperClock, tableSection } from '../layout';
import { appearsIn, castList } from './cast';
import { sheetTime } from './sheet-time';

/** Where a block is. A move also says whom to ring at the other end, which is never the main location's contact. */
export function whereabouts(day: Day, block: Block): string {
  if (block.type === 'wrap') return '';
  const place = placeOf(day, block)?.name;
  if (block.type !== 'travel') return place ?? '';
  const contact = contactOf(day, block);
  return line(place && `To ${place}`, contact?.name, contact?.phone);
}

export const isMealOrMove = ({ type }: Block): boolean => type === 'lunch' || type === 'travel';

function castColumn(day: Day): Column<Block> {
  const cast = castList(day);
  const background = day.bookings.all().filter(isBackground);
  function cell(block: Block): string {
    const numbers = cast.flatMap((booking) => (appearsIn(booking, block) ? [booking.castNumber] : []));
    const { cast: characters = [], castNumbers } = block;
    const unbooked = characters.filter((_, index) =>
      castNumbers ? !numbers.includes(castNumbers[index]) : numbers.length === 0,
    );
    const extras = background.filter((booking) => appearsIn(booking, block)).length;
    return line([...numbers, ...unbooked].join(', '), extras > 0 && count(extras, 'extra'));
  }
  return { head: 'Cast', width: 3.5, optional: true, cell };
}

function sceneColumns(settings: WorkspaceSettings, day: Day): Column<Block>[] {
  const clock = sheetTime(settings, day.shoot);
  const title = (block: Block): Content =>
    block.type === 'scene'
      ? html`<b>${line(blockTitle(block), carriedFrom(block.carriedFromDates))}</b>`
      : blockTitle(block);
  return [
    { head: 'Time', width: 2.5, cell: ({ plannedStart }) => html`<b>${clock(plannedStart)}</b>` },
    { head: 'Length', width: 2, cell: ({ plannedMinutes }) => plannedMinutes > 0 && formatMinutes(plannedMinutes) },
    { head: 'Scene', width: 1.7, optional: true, cell: ({ sceneNumber }) => sceneNumber },
    { head: 'What', width: 9, cell: (block) => [title(block), block.notes && html`<p>${multiline(block.notes)}</p>`] },
    { head: 'I/E', width: 2, optional: true, cell: ({ setting }) => setting },
    { head: 'D/N', width: 2, optional: true, cell: ({ timeOfDay }) => timeOfDay },
    { head: 'Pages', width: 1.7, optional: true, cell: ({ pageEighths }) => !!pageEighths && formatPages(pageEighths) },
    { head: 'Where', width: 5, optional: true, cell: (block) => whereabouts(day, block) },
    castColumn(day),
  ];
}

export function scheduleSection(settings: WorkspaceSettings, day: Day): Content {
  const blocks = orderedBlocks(day).flatMap((block, at, all) =>
    [moveBetween(day, all[at - 1], block) ?? [], block].flat(),
  );
  const eighths = sum(blocks, ({ pageEighths = 0 }) => pageEighths);
  const heading = line('Schedule', zoneName(day.shoot.timeZone), eighths > 0 && pagesText(eighths));
  return tableSection(heading, blocks, sceneColumns(settings, day), (block) => isMealOrMove(block) && 'banner');
}

export function elementsSection(day: Day): Content {
  const needs = orderedBlocks(day).flatMap((block) =>
    (block.elements ?? []).map((element) => ({ ...element, scene: block.sceneNumber || blockTitle(block) })),
  );
  const withScenes = (alike: typeof needs): string =>
    [...groupBy(alike, ({ name }) => name)]
      .map(([name, uses]) => `${name} (${uses.map(({ scene }) => scene).join(', ')})`)
      .join(' · ');
  return tableSection(
    'What the scenes need (scene numbers in brackets)',
    [...groupBy(needs, ({ kind }) => kind)],
    [
      { head: 'Department', width: 1, cell: ([kind]) => html`<b>${ELEMENT_LABELS[kind]}</b>` },
      { head: 'Needs', width: 6, cell: ([, alike]) => withScenes(alike) },
    ],
  );
}

export function nextDaySection(settings: WorkspaceSettings, next: Day): Content {
  const { shoot } = next;
  const call = paperClock(settings, shoot)(generalCall(next));
  const heading = line('Next day', formatDate(shoot.date), dayLabel(shoot), call && `Planned call ${call}`);
  const scenes = orderedBlocks(next).filter(({ type }) => type === 'scene');
  return tableSection(heading, scenes, sceneColumns(settings, next)) || html`<p class="label notes">${heading}</p>`;
}
