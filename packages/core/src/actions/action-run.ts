import { deriveId } from '../records/ids';
import { pick } from '../records/lists';
import type { ModelTypes } from '../records/model-types';
import { noSuchProject, noSuchShoot, notAllowed, Refusal } from '../records/refusal';
import { type Day, projectScope, WORKSPACE, type Workspace } from '../records/scopes';
import type { Change, MutableDay, WorkingCopy, Writer } from '../records/working-copy';
import { checkChange } from './check-change';
import type { ActionContext, Actor, World } from './context';
import type { Action } from './define-action';
import type { Trigger } from './define-trigger';
import type { Envelope, Step } from './envelope';
import { refuseConflict, type Values, withEmptyAs } from './field-changes';
import { type Job, jobOf } from './jobs';
import { validate } from './validate';

type Notice = ModelTypes['notice'];

/** All that the engine is told of the subjects. */
export interface Model {
  actions: ReadonlyMap<string, Action>;
  /** They run in this order, and each sees what those before it wrote. */
  triggers: readonly Trigger[];
  maySee(actor: Actor, workspace: Workspace, day: Day): boolean;
  mayUseProject(actor: Actor, workspace: Workspace, projectId: string): boolean;
  projectIdOf(day: Day): string | undefined;
  /** Deals with an action whose record has left its day. It may give the step to run in its place. */
  reroute(day: MutableDay, action: Step, context: ActionContext): Step | undefined;
  /** Why the day cannot change, if it cannot. */
  lockOf(day: Day): Refusal | undefined;
  noticesFor(
    memberIds: readonly string[],
    content: ModelTypes['noticeContent'],
    cause: { actionId: string; actor: Actor; now: string },
  ): Notice[];
}

export interface RunOptions {
  actor: Actor;
  now: string;
  /** This is the device where the action starts: write what it sees into each step's `was`. */
  onDevice?: boolean;
}

/** One action as it runs, with the steps inside it and all that they ask for. */
export class ActionRun {
  summary: string | undefined;
  final = false;
  undoWith: Step | undefined;
  announced = false;
  erases = false;
  undoes: string[] = [];
  jobs: Job[] = [];
  notices: Notice[] = [];
  readonly used = new Set<string>();
  private readonly workingCopies = new Map<string, WorkingCopy>();
  private readonly writer: Writer = { isTrigger: false, collections: new Set() };

  constructor(
    private readonly model: Model,
    private readonly world: World,
    private readonly options: RunOptions,
  ) {}

  /** `within` is the action that this one is a part of. */
  perform(action: Envelope, actor: Actor, within?: Envelope): void {
    const outermost = within === undefined;
    const rules = this.model.actions.get(action.type);
    if (!rules) throw new Refusal('invalid', `There is no action called “${action.type}”.`);
    if (rules.onProject && action.projectId && !action.shootId) {
      this.perform({ ...action, type: rules.onProject }, actor, within);
      return;
    }
    if (!rules.allowed.includes(actor.role)) throw notAllowed();
    const args = validate(rules.args, action.args) as Values;
    if (rules.permits?.(actor, args, this.workingCopy(WORKSPACE).editors) === false) throw notAllowed();
    const state = this.stateFor(action, actor, rules);
    const context = this.context(action, actor);
    const elsewhere = rules.scope === 'shoot' && this.model.reroute(state, { ...action, args }, context);
    if (elsewhere) {
      this.perform({ ...elsewhere, id: action.id, at: action.at }, actor, within);
      return;
    }

    try {
      if (outermost) this.summary = rules.describe(state, args);
    } finally {
      // The lock outranks a record that is missing, which may itself be waiting among the held actions.
      if (rules.scope === 'shoot' && !rules.afterLock) this.refuseLocked(state);
    }
    if (outermost && rules.undoWith) this.undoWith = { ...rules.undoWith(args), shootId: action.shootId };
    if (rules.final) this.final = true;
    if (rules.announced) this.announced = true;
    if (rules.erases) this.erases = true;
    if (rules.seen && args.was) refuseConflict(args.was as Values, rules.seen(state, args), rules.wants?.(args));
    else if (rules.seen && this.options.onDevice) action.args.was = withEmptyAs(null, rules.seen(state, args));

    if (rules.observed && this.options.onDevice)
      for (const [field, value] of Object.entries(rules.observed(state, args, context))) {
        args[field] ??= value;
        action.args[field] = args[field];
      }

    rules.apply(state, args, context);
    if (outermost || this.model.actions.get(within.type)?.steps) this.runTriggers(context, outermost);
    // A batch runs validated copies of its steps, and those are the ones that gained a `was`.
    if (this.options.onDevice && rules.steps) action.args[rules.steps] = args[rules.steps];
  }

  context(action: Envelope, actor: Actor): ActionContext {
    const { now } = this.options;
    let steps = 0;
    return {
      actor,
      now,
      at: action.at,
      shootId: action.shootId,
      workspace: this.workingCopy(WORKSPACE).editors,
      newId: (name) => deriveId(action.id, name),
      trace: (actionId) => this.world.trace(actionId),
      markUndone: (actionId, { summary, announced = false }) => {
        if (this.undoes.includes(actionId) || this.world.isUndone?.(actionId))
          throw new Refusal('blocked', `“${summary}” has already been undone.`);
        this.undoes.push(actionId);
        this.announced ||= announced;
      },
      day: (shootId, { evenLocked, evenRemoved } = {}) => {
        const day = evenRemoved ? this.workingCopy(shootId).editors : this.open(shootId, actor);
        if (!evenLocked) this.refuseLocked(day);
        return day;
      },
      project: (projectId, { evenEmpty } = {}) => {
        const project = projectId === undefined ? undefined : this.workingCopy(projectScope(projectId));
        return evenEmpty || project?.root?.size ? project?.editors : undefined;
      },
      openDays: (ids) => {
        const shootIds = [...new Set(ids)];
        this.world.expect?.(shootIds);
        const days = shootIds.map((shootId) => this.workingCopy(shootId).editors);
        return days.filter((day) => day.shoot && !this.model.lockOf(day));
      },
      scopes: () => [...this.workingCopies.values()],
      run: (step) =>
        this.perform(
          {
            ...step,
            ...(!step.shootId && !step.projectId && pick(action, ['shootId', 'projectId'])),
            id: `${action.id}/${steps++}`,
            at: action.at,
          },
          actor,
          action,
        ),
      runAs: (author, earlier) => this.perform(earlier, author, action),
      enqueue: (kind, payload) => {
        this.jobs.push(jobOf(kind, payload));
      },
      notify: (memberIds, content) => {
        this.notices.push(...this.model.noticesFor(memberIds, content, { actionId: action.id, actor, now }));
      },
    };
  }

  /** Checks all that was written and makes it stand. */
  keep(): Change[] {
    for (const workingCopy of this.workingCopies.values()) {
      for (const change of workingCopy.changes()) checkChange(this.world, change);
      workingCopy.touch(this.options.now);
    }
    const changes: Change[] = [];
    for (const workingCopy of this.workingCopies.values()) {
      for (const change of workingCopy.changes()) changes.push(change);
      workingCopy.keep();
    }
    return changes;
  }

  rollBack(): void {
    for (const workingCopy of this.workingCopies.values()) workingCopy.rollBack();
    this.jobs = [];
    this.notices = [];
  }

  private runTriggers(actionContext: ActionContext, last: boolean): void {
    const undone = this.undoes.flatMap((actionId) => this.world.trace(actionId) ?? []);
    const context = { announced: this.announced, erases: this.erases, undone, ...actionContext };
    this.writer.isTrigger = true;
    try {
      for (const trigger of this.model.triggers) {
        if ((trigger.perAction && !last) || !trigger.on.some((name) => this.writer.collections.has(name))) continue;
        for (const workingCopy of [...this.workingCopies.values()]) {
          const changes: Change[] = [];
          for (const change of trigger.perAction ? workingCopy.changes() : workingCopy.recent.values())
            if ((trigger.on as readonly string[]).includes(change.collection)) changes.push(change);
          if (changes.length > 0 && (workingCopy.root?.size || trigger.evenRemoved))
            trigger.run(workingCopy.editors, changes as unknown as Parameters<Trigger['run']>[1], context);
        }
      }
    } finally {
      this.writer.isTrigger = false;
    }
    for (const workingCopy of this.workingCopies.values()) workingCopy.recent.clear();
  }

  private workingCopy(scope: string): WorkingCopy {
    if (!this.writer.isTrigger) this.used.add(scope);
    const known = this.workingCopies.get(scope);
    if (known) return known;
    const workingCopy = this.world.workingCopy(scope);
    workingCopy.writer = this.writer;
    this.workingCopies.set(scope, workingCopy);
    return workingCopy;
  }

  private refuseLocked(day: Day): void {
    const lock = this.model.lockOf(day);
    if (lock) throw lock;
  }

  private stateFor({ shootId, projectId }: Envelope, actor: Actor, rules: Action): WorkingCopy['editors'] {
    const workspace = this.workingCopy(WORKSPACE).editors;
    if (rules.scope !== 'project') return rules.scope === 'shoot' ? this.open(shootId, actor, rules) : workspace;
    const id = projectId ?? (shootId && this.model.projectIdOf(this.open(shootId, actor)));
    if (!id) throw new Refusal('invalid', 'This action needs a projectId.');
    const project = this.model.mayUseProject(actor, workspace, id) ? this.workingCopy(projectScope(id)) : undefined;
    if (!project?.root?.size) throw noSuchProject();
    return project.editors;
  }

  private open(shootId: string | undefined, actor: Actor, rules?: Action): WorkingCopy['editors'] {
    if (!shootId) throw new Refusal('invalid', 'This action needs a shootId.');
    const { editors: day, root } = this.workingCopy(shootId);
    if (rules?.missingShoot === 'creates') return day;
    if (rules?.missingShoot === 'brings back') root?.bringBack(shootId);
    if (!root?.get(shootId)) throw noSuchShoot();
    if (!this.model.maySee(actor, this.workingCopy(WORKSPACE).editors, day)) throw notAllowed();
    return day;
  }
}
