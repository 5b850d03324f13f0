import { ATTACHMENT_TEXT } from '../attachments/screen-text';
import { callsheetGaps } from '../callsheet/gaps';
import { callsheetSummary } from '../callsheet/summary';
import type { Outlook } from '../deadlines';
import { findPlanProblems } from '../planning/plan-problems';
import type { Day } from '../records';
import type { Project } from '../records/scopes';
import { count, firstFew } from '../text';

export interface ChecklistItem {
  title: string;
  /** The planner's view of the day in which it is done. */
  view: string;
  /** What is still to do. Without it, the item is done. */
  todo?: string;
  /** Its view has no rows yet. */
  isEmpty?: boolean;
}

const people = (number: number): string => count(number, 'person', 'people');

/** "Give the address of Diner and 2 more". */
function forFirst(task: string, names: readonly string[]): string | undefined {
  return names[0] && `${task} ${firstFew(names, 1)}`;
}

/** What a day needs before it can be shot, in the order of the work. None of it blocks anything. */
export function dayChecklist(day: Day, { atRisk }: Outlook, project?: Project): ChecklistItem[] {
  const sheet = callsheetSummary(day);
  const gaps = callsheetGaps(day, project, sheet.people);
  const item = (title: string, view: string, ...todos: (string | false | undefined)[]): ChecklistItem => ({
    title,
    view,
    todo: todos.find(Boolean) || undefined,
  });
  const list = (title: string, view: string, { length }: readonly unknown[], add: string): ChecklistItem => ({
    ...item(title, view, length === 0 && add),
    isEmpty: length === 0,
  });

  const scenes = day.blocks.where('type', 'scene');
  const clashes = findPlanProblems(day).filter(({ kind }) => kind !== 'gap').length + atRisk.length;
  const unconfirmed = sheet.people.length - sheet.confirmed;
  return [
    list('Schedule', 'schedule', scenes, day.shoot.type === 'event' ? 'Add the timeline' : 'Add the scenes'),
    list('People', 'people', sheet.people, 'Add the people'),
    list('Locations', 'locations', day.locations.all(), 'Add a location'),
    item(
      'Address and hospital',
      'locations',
      day.locations.size === 0 && 'Give an address and the nearest hospital',
      forFirst('Give the address of', gaps.noAddress),
      forFirst('Name the nearest hospital to', gaps.noHospital),
    ),
    item(
      'Contacts',
      'people',
      forFirst('Add an actor for', gaps.uncast),
      forFirst('Give an email or phone for', gaps.unreachable),
      gaps.noKeyPhone && 'Tick a key contact who has a phone',
    ),
    item(
      'Timing',
      'schedule',
      clashes > 0 && `Fix ${count(clashes, 'timing problem')}`,
      scenes.length === 0 && 'Check the timing',
    ),
    item(
      'Callsheet',
      'callsheet',
      gaps.hasOutdatedSides && ATTACHMENT_TEXT.updateSides,
      !sheet.latest && sheet.sendTitle,
      sheet.isDraft && 'Send the changes to the callsheet',
      sheet.reach.affected > 0 && `Send the callsheet to ${people(sheet.reach.affected)}`,
    ),
    list('Shots', 'shots', day.shots.all(), 'Add the shots'),
    item(
      'Confirmations',
      'callsheet',
      !sheet.latest && 'Get everyone to confirm',
      unconfirmed > 0 && `Get ${people(unconfirmed)} to confirm`,
    ),
  ];
}
