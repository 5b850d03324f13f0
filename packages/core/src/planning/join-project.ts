import type { Step } from '../actions/envelope';
import { step } from '../actions/step';
import { groupBy, sortBy } from '../records/lists';
import type { Workspace } from '../records/scopes';
import type { Shoot } from '../shoots/shoot';
import { DAY, toMs } from '../time';
import { shootsOfProject } from './project';

const MAX_GAP_MS = 30 * DAY;

/** The jobs that a new day might go on with, each by its latest day before that one. The nearest is first. */
export function latestDaysOfProjects(shoots: readonly Shoot[], { date, type }: Pick<Shoot, 'date' | 'type'>): Shoot[] {
  const gapTo = (shoot: Shoot): number => toMs(date) - toMs(shoot.date);
  const recent = shoots.filter(
    (shoot) => shoot.type === type && !shoot.archived && gapTo(shoot) > 0 && gapTo(shoot) <= MAX_GAP_MS,
  );
  const jobs = groupBy(sortBy(recent, gapTo), ({ id, projectId }) => projectId ?? id);
  return [...jobs.values()].flatMap((days) => days.slice(0, 1));
}

/** The days of the shoot's project in date order, or the shoot alone. */
export function daysOfProject({ projects }: Workspace, shoots: readonly Shoot[], shoot: Shoot): Shoot[] {
  const project = projects.get(shoot.projectId);
  return project ? shootsOfProject(shoots, project.id) : [shoot];
}

/**
 * Files a new day with a job's other days, making a project of them if need be, and numbers them all by date.
 * A locked day is a record, and keeps its number.
 */
export function joinProjectSteps(
  { projects }: Workspace,
  job: readonly Shoot[],
  newDay: Pick<Shoot, 'id' | 'date'>,
  newProjectId: string,
): Step[] {
  const [first] = job;
  if (!first) return [];
  const projectId = projects.get(first.projectId)?.id ?? newProjectId;
  const newProject = [
    step('project.add', { id: projectId, name: first.title }),
    step('shoot.setProject', { projectId }, first.id),
  ];

  const days: (typeof newDay & Partial<Shoot>)[] = sortBy([...job, newDay], ({ date }) => date);
  const firstNumber = first.dayNumber ?? 1;
  const dayCount = Math.max(firstNumber + job.length, ...job.map((day) => day.dayCount ?? 0));
  return [
    ...(projectId === newProjectId ? newProject : []),
    step('shoot.setProject', { projectId }, newDay.id),
    ...days.flatMap(({ id, status }, index) =>
      status === 'locked' ? [] : step('shoot.edit', { id, set: { dayNumber: firstNumber + index, dayCount } }, id),
    ),
  ];
}
